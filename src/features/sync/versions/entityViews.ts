/** How each entity appears in Sync status and the sync log. */
import type { IconName } from '@/components';
import type { EntityName, RecordsByEntity } from '@/domain/records';
import type { en } from '@/i18n/locales/en';

import { defineEnumFormatter, valueFormatters, type ValueFormatter } from './valueFormatters';

export type FieldName = keyof typeof en.sync.fields;

interface EntityView<Field extends FieldName> {
  icon: IconName;
  /** The fields that identify a record in a list. */
  titleFields: Field[];
  /** In display order. */
  fields: Partial<Record<Field, ValueFormatter>>;
}

const { text, number, area, money, date, flag, reference, consultancy } = valueFormatters;
const scheduleFields = {
  lines: valueFormatters.productLines,
  instructions: valueFormatters.instructions,
};

const entityViews: { [E in EntityName]: EntityView<FieldName & keyof RecordsByEntity[E]> } = {
  clinic: {
    icon: 'storefront-outline',
    titleFields: [],
    fields: {
      name: text,
      address: text,
      phone: text,
      primaryColor: text,
      currency: text,
      billPrefix: text,
      nextBillNo: number,
      upiId: text,
      reminderTemplate: text,
      reminderTemplateMarathi: text,
      reminderTemplateHindi: text,
    },
  },
  member: { icon: 'account-outline', titleFields: ['name'], fields: { name: text, active: flag } },
  farmer: {
    icon: 'account-outline',
    titleFields: ['name', 'plotName'],
    fields: {
      name: text,
      plotName: text,
      phone: text,
      village: text,
      crop: text,
      areaAcres: area,
      treeCount: number,
      language: defineEnumFormatter('languageName'),
      notes: text,
      archived: flag,
    },
  },
  farmerShare: {
    icon: 'share-variant-outline',
    titleFields: ['farmerId', 'memberId'],
    fields: { farmerId: reference, memberId: reference },
  },
  seasonCycle: {
    icon: 'leaf',
    titleFields: ['label', 'farmerId'],
    fields: {
      farmerId: reference,
      label: text,
      crop: text,
      anchorType: defineEnumFormatter('anchorType'),
      defoliationDate: date,
      expectedHarvestDate: date,
      status: defineEnumFormatter('cycleStatus'),
    },
  },
  consultancy: {
    icon: 'handshake-outline',
    titleFields: ['farmerId'],
    fields: {
      farmerId: reference,
      cycleId: reference,
      startDate: date,
      endDate: date,
      fee: money,
      visitsIncluded: number,
      status: defineEnumFormatter('consultancyStatus'),
      notes: text,
    },
  },
  visit: {
    icon: 'clipboard-text-outline',
    titleFields: ['farmerId'],
    fields: {
      farmerId: reference,
      memberId: reference,
      scheduledAt: valueFormatters.instant,
      visitType: defineEnumFormatter('visitType'),
      status: defineEnumFormatter('visitStatus'),
      cycleId: reference,
      consultancyId: consultancy,
      observations: text,
      ...scheduleFields,
      treatedAreaAcres: area,
      treatedTreeCount: number,
      waterVolumes: valueFormatters.waterVolumes,
    },
  },
  scheduleTemplate: {
    icon: 'playlist-check',
    titleFields: ['name'],
    fields: {
      name: text,
      crop: text,
      anchorType: defineEnumFormatter('anchorType'),
      ...scheduleFields,
    },
  },
  productType: {
    icon: 'bottle-tonic-outline',
    titleFields: ['name'],
    fields: { name: text, active: flag },
  },
  product: {
    icon: 'bottle-tonic-outline',
    titleFields: ['name'],
    fields: { typeId: reference, name: text, active: flag },
  },
  subProduct: {
    icon: 'bottle-tonic-outline',
    titleFields: ['productId', 'name'],
    fields: {
      productId: reference,
      name: text,
      preHarvestIntervals: valueFormatters.intervals,
      active: flag,
    },
  },
  variant: {
    icon: 'bottle-tonic-outline',
    titleFields: ['subProductId', 'label'],
    fields: { subProductId: reference, label: text, packSize: text, price: money, active: flag },
  },
  bill: {
    icon: 'file-document-outline',
    titleFields: ['number', 'farmerId'],
    fields: {
      number: text,
      farmerId: reference,
      consultancyId: consultancy,
      issueDate: date,
      dueDate: date,
      lines: valueFormatters.billLines,
      discountType: defineEnumFormatter('discountType'),
      discountValue: number,
      total: money,
      status: defineEnumFormatter('billStatus'),
    },
  },
  payment: {
    icon: 'cash',
    titleFields: ['amount', 'billId'],
    fields: {
      billId: reference,
      amount: money,
      paidOn: date,
      method: defineEnumFormatter('paymentMethod'),
      reference: text,
      recordedBy: reference,
    },
  },
};

export function getEntityView(entity: EntityName): EntityView<FieldName> {
  return entityViews[entity];
}
