/** Valid records with new ids. A parent's id is required; every other field has a default. */
import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { calculateBillTotals, calculateLineAmount, getBillStatus } from '@/domain/bills';
import type * as Records from '@/domain/records';

type Fields<Record, RequiredField extends keyof Record = never> = Partial<Record> &
  Pick<Record, RequiredField>;

/** Returns the local calendar date that is `dayCount` days after today. */
export function getDateFromToday(dayCount = 0): Records.CalendarDate {
  return dayjs().add(dayCount, 'day').format('YYYY-MM-DD');
}

function buildSyncedRecord(): Records.SyncedRecord {
  return { id: randomUUID(), updatedAt: new Date().toISOString(), lastOpId: null };
}

export function buildClinic(fields: Fields<Records.Clinic> = {}): Records.Clinic {
  return {
    ...buildSyncedRecord(),
    name: 'Green Valley Agri Clinic',
    logoUrl: null,
    address: 'Market Yard, Nashik',
    phone: '9822012345',
    primaryColor: '#1B5E3A',
    currency: 'INR',
    billPrefix: 'B-',
    nextBillNo: 1,
    reminderTemplate: '',
    reminderTemplateMarathi: '',
    reminderTemplateHindi: '',
    upiId: '',
    ...fields,
  };
}

export function buildMember(fields: Fields<Records.Member> = {}): Records.Member {
  const id = fields.id ?? randomUUID();
  return {
    ...buildSyncedRecord(),
    id,
    clinicId: randomUUID(),
    authUid: id,
    name: 'Vikram Pawar',
    email: `${id}@example.com`,
    role: 'consultant',
    active: true,
    ...fields,
  };
}

export function buildFarmer(fields: Fields<Records.Farmer> = {}): Records.Farmer {
  return {
    ...buildSyncedRecord(),
    clinicId: randomUUID(),
    createdBy: randomUUID(),
    name: 'Ramesh Patil',
    phone: '9876543210',
    village: 'Sangola',
    crop: 'Pomegranate',
    areaAcres: null,
    treeCount: null,
    notes: '',
    archived: false,
    language: null,
    plotName: '',
    plotGroupId: null,
    lastRemindedAt: null,
    ...fields,
  };
}

export function buildFarmerShare(
  fields: Fields<Records.FarmerShare, 'farmerId' | 'memberId'>,
): Records.FarmerShare {
  return { ...buildSyncedRecord(), ...fields };
}

export function buildSeasonCycle(
  fields: Fields<Records.SeasonCycle, 'farmerId'>,
): Records.SeasonCycle {
  return {
    ...buildSyncedRecord(),
    label: 'Hasta bahar',
    crop: 'Pomegranate',
    anchorType: 'defoliation',
    defoliationDate: getDateFromToday(-30),
    expectedHarvestDate: null,
    status: 'active',
    ...fields,
  };
}

export function buildConsultancy(
  fields: Fields<Records.Consultancy, 'farmerId'>,
): Records.Consultancy {
  return {
    ...buildSyncedRecord(),
    cycleId: null,
    createdBy: randomUUID(),
    startDate: getDateFromToday(-30),
    endDate: getDateFromToday(150),
    fee: 12_000_00,
    visitsIncluded: null,
    status: 'active',
    notes: '',
    ...fields,
  };
}

export function buildPrescriptionLine(
  fields: Fields<Records.PrescriptionLine, 'variantId'>,
): Records.PrescriptionLine {
  return {
    id: randomUUID(),
    dose: '2',
    unit: 'ml',
    doseBasis: '1L',
    method: 'spray',
    note: '',
    mixGroup: null,
    scheduledDate: getDateFromToday(),
    ...fields,
  };
}

export function buildVisit(fields: Fields<Records.Visit, 'farmerId' | 'memberId'>): Records.Visit {
  return {
    ...buildSyncedRecord(),
    consultancyId: null,
    cycleId: null,
    scheduledAt: new Date().toISOString(),
    status: 'done',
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
    ...fields,
  };
}

export function buildScheduleTemplate(
  fields: Fields<Records.ScheduleTemplate> = {},
): Records.ScheduleTemplate {
  return {
    ...buildSyncedRecord(),
    name: 'Flowering stage',
    crop: 'Pomegranate',
    anchorType: 'defoliation',
    ownerId: null,
    lines: [],
    instructions: [{ id: randomUUID(), dayNumber: 10, text: 'Remove water shoots' }],
    ...fields,
  };
}

export function buildProductType(fields: Fields<Records.ProductType> = {}): Records.ProductType {
  const clinicId = randomUUID();
  return { ...buildSyncedRecord(), clinicId, name: 'Fungicide', active: true, ...fields };
}

export function buildProduct(fields: Fields<Records.Product, 'typeId'>): Records.Product {
  return { ...buildSyncedRecord(), name: 'Mancozeb', active: true, ...fields };
}

export function buildSubProduct(
  fields: Fields<Records.SubProduct, 'productId'>,
): Records.SubProduct {
  const name = 'Mancozeb 75 WP';
  return { ...buildSyncedRecord(), name, active: true, preHarvestIntervals: [], ...fields };
}

export function buildVariant(fields: Fields<Records.Variant, 'subProductId'>): Records.Variant {
  const label = 'Leafguard';
  return { ...buildSyncedRecord(), label, packSize: '500 g', price: null, active: true, ...fields };
}

export function buildBillLine(fields: Fields<Records.BillLine> = {}): Records.BillLine {
  const line = { id: randomUUID(), description: 'Field visit', qty: '1', rate: 1000_00, ...fields };
  return { amount: calculateLineAmount(line), ...line };
}

/** The totals and the status follow from the lines, the discount and paidAmount. */
export function buildBill(fields: Fields<Records.Bill, 'farmerId'>): Records.Bill {
  const draftNumber = `DRAFT-${randomUUID().slice(0, 4).toUpperCase()}`;
  const bill = {
    ...buildSyncedRecord(),
    clinicId: randomUUID(),
    createdBy: randomUUID(),
    number: draftNumber,
    draftNumber,
    consultancyId: null,
    issueDate: getDateFromToday(),
    dueDate: getDateFromToday(15),
    lines: [buildBillLine()],
    discountType: 'none' as const,
    discountValue: '0',
    paidAmount: 0,
    ...fields,
  };
  const { subtotal, total } = calculateBillTotals(bill);
  return { subtotal, total, status: getBillStatus({ total, ...bill }), ...bill };
}

export function buildPayment(fields: Fields<Records.Payment, 'billId'>): Records.Payment {
  return {
    ...buildSyncedRecord(),
    amount: 500_00,
    paidOn: getDateFromToday(),
    method: 'cash',
    reference: '',
    recordedBy: randomUUID(),
    receiptId: null,
    ...fields,
  };
}
