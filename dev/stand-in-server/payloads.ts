import type { ZodType } from 'zod';

import * as schemas from '@/api/generated/zod.gen';
import type { AnyRecord } from '@/database/entities';
import type { Member } from '@/domain/records';
import { convertFromApi } from '@/sync/apiFormat';
import type { WritableEntity } from '@/sync/writer';

import { Refusal } from './refusal';

interface PayloadFormat {
  schema: ZodType<object>;
  /** The values of a new record's optional fields. */
  defaults?: object;
  lineDefaults?: object;
}

const PRODUCT_LINE_DEFAULTS = { doseBasis: null, note: '', mixGroup: null };

const FORMATS: Record<WritableEntity, PayloadFormat> = {
  clinic: { schema: schemas.zClinicRequest },
  productType: { schema: schemas.zProductTypeRequest, defaults: { active: true } },
  product: { schema: schemas.zProductRequest, defaults: { active: true } },
  subProduct: {
    schema: schemas.zSubProductRequest,
    defaults: { active: true, preHarvestIntervals: [] },
  },
  variant: {
    schema: schemas.zVariantRequest,
    defaults: { packSize: '', price: null, active: true },
  },
  farmer: {
    schema: schemas.zFarmerRequest,
    defaults: {
      phone: '',
      village: '',
      crop: '',
      areaAcres: null,
      treeCount: null,
      notes: '',
      archived: false,
      language: null,
      plotName: '',
      plotGroupId: null,
      lastRemindedAt: null,
    },
  },
  farmerShare: { schema: schemas.zFarmerShareRequest },
  seasonCycle: {
    schema: schemas.zSeasonCycleRequest,
    defaults: { crop: '', anchorType: 'defoliation', expectedHarvestDate: null },
  },
  consultancy: {
    schema: schemas.zConsultancyRequest,
    defaults: { cycleId: null, visitsIncluded: null, notes: '' },
  },
  visit: {
    schema: schemas.zVisitRequest,
    defaults: {
      consultancyId: null,
      cycleId: null,
      visitType: 'field',
      observations: '',
      lines: [],
      instructions: [],
      treatedAreaAcres: null,
      treatedTreeCount: null,
      waterVolumes: [],
      photoKeys: [],
      pdfGeneratedAt: null,
      revisedAt: null,
    },
    lineDefaults: PRODUCT_LINE_DEFAULTS,
  },
  scheduleTemplate: {
    schema: schemas.zScheduleTemplateRequest,
    defaults: { crop: '', anchorType: 'defoliation', ownerId: null, lines: [], instructions: [] },
    lineDefaults: PRODUCT_LINE_DEFAULTS,
  },
  bill: {
    schema: schemas.zBillRequest,
    defaults: { draftNumber: '', consultancyId: null, discountType: 'none', discountValue: '0' },
  },
  payment: { schema: schemas.zPaymentRequest, defaults: { reference: '', receiptId: null } },
};

export function isWritableEntity(entity: string): entity is WritableEntity {
  return entity in FORMATS;
}

/** Returns the fields that a new record has before its payload is applied. */
export function getInitialFields(entity: WritableEntity, author: Member): object {
  const { id, clinicId } = author;
  return { clinicId, createdBy: id, recordedBy: id, memberId: id, ...FORMATS[entity].defaults };
}

/** Validates API fields, drops those that the server owns and converts the amounts. */
export function parsePayload(entity: WritableEntity, apiFields: object): Partial<AnyRecord> {
  const { schema, lineDefaults } = FORMATS[entity];
  const { data, error } = schema.safeParse(apiFields);
  if (error) throw new Refusal('invalid_field', error.issues[0]?.path.join('.'));

  const fields = convertFromApi(entity, { ...data });
  if (!Array.isArray(fields.lines)) return fields;
  return { ...fields, lines: fields.lines.map((line: object) => ({ ...lineDefaults, ...line })) };
}
