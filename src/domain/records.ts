/** The records that the app stores and syncs, in the form that screens and rules use. */

/** An amount in integer minor units (paise). The API carries it as a decimal string. */
export type MinorUnits = number;
/** A dose, quantity, area or percentage as an exact decimal string, such as "2.5". */
export type DecimalString = string;
/** A calendar date as YYYY-MM-DD. It never passes through UTC. */
export type CalendarDate = string;
/** A UTC instant in the format of Date.prototype.toISOString, so that it sorts as text. */
export type Instant = string;

export const LANGUAGES = ['en', 'mr', 'hi'] as const;
export const MEMBER_ROLES = ['admin', 'consultant'] as const;
export const ANCHOR_TYPES = ['defoliation', 'pruning'] as const;
export const CYCLE_STATUSES = ['planned', 'active', 'closed'] as const;
export const CONSULTANCY_STATUSES = ['draft', 'active', 'completed', 'cancelled'] as const;
export const VISIT_STATUSES = ['planned', 'done', 'cancelled'] as const;
export const VISIT_TYPES = ['field', 'call'] as const;
export const DOSE_UNITS = ['ml', 'g', 'kg', 'L', 'per acre', 'ppm'] as const;
export const DOSE_BASES = ['1L', '15L', '100L', '200L', 'acre', 'tree'] as const;
export const APPLICATION_METHODS = ['spray', 'drench', 'drip', 'soil', 'other'] as const;
export const DISCOUNT_TYPES = ['none', 'percent', 'amount'] as const;
export const BILL_STATUSES = ['unpaid', 'partial', 'paid', 'cancelled'] as const;
export const PAYMENT_METHODS = ['cash', 'UPI', 'bank', 'cheque'] as const;

export type Language = (typeof LANGUAGES)[number];
export type MemberRole = (typeof MEMBER_ROLES)[number];
export type AnchorType = (typeof ANCHOR_TYPES)[number];
export type CycleStatus = (typeof CYCLE_STATUSES)[number];
export type ConsultancyStatus = (typeof CONSULTANCY_STATUSES)[number];
export type VisitStatus = (typeof VISIT_STATUSES)[number];
export type VisitType = (typeof VISIT_TYPES)[number];
export type DoseUnit = (typeof DOSE_UNITS)[number];
export type DoseBasis = (typeof DOSE_BASES)[number];
export type ApplicationMethod = (typeof APPLICATION_METHODS)[number];
export type DiscountType = (typeof DISCOUNT_TYPES)[number];
export type BillStatus = (typeof BILL_STATUSES)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export interface SyncedRecord {
  id: string;
  updatedAt: Instant;
  /** The op that last wrote the record, local or pulled. */
  lastOpId: string | null;
}

export interface Clinic extends SyncedRecord {
  name: string;
  /** The logo's API path, "/media/<key>". */
  logoUrl: string | null;
  address: string;
  phone: string;
  primaryColor: string;
  currency: string;
  billPrefix: string;
  nextBillNo: number;
  /** An empty template selects the app's default text for its language. */
  reminderTemplate: string;
  reminderTemplateMarathi: string;
  reminderTemplateHindi: string;
  upiId: string;
}

export interface Member extends SyncedRecord {
  clinicId: string;
  authUid: string;
  name: string;
  email: string;
  role: MemberRole;
  active: boolean;
}

export interface Farmer extends SyncedRecord {
  clinicId: string;
  createdBy: string;
  name: string;
  /** Ten digits, or empty. */
  phone: string;
  village: string;
  crop: string;
  areaAcres: DecimalString | null;
  treeCount: number | null;
  notes: string;
  archived: boolean;
  /** The language of PDFs and reminders. Null selects the app's language. */
  language: Language | null;
  plotName: string;
  /** Set on an added plot to the first plot's id. Plots with the same `plotGroupId ?? id` are linked. */
  plotGroupId: string | null;
  lastRemindedAt: Instant | null;
}

export interface FarmerShare extends SyncedRecord {
  farmerId: string;
  memberId: string;
}

export interface SeasonCycle extends SyncedRecord {
  farmerId: string;
  label: string;
  crop: string;
  anchorType: AnchorType;
  /** Day 0, for either anchorType. */
  defoliationDate: CalendarDate;
  expectedHarvestDate: CalendarDate | null;
  status: CycleStatus;
}

export interface Consultancy extends SyncedRecord {
  farmerId: string;
  cycleId: string | null;
  createdBy: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
  fee: MinorUnits;
  visitsIncluded: number | null;
  status: ConsultancyStatus;
  notes: string;
}

export interface Dosage {
  dose: DecimalString;
  unit: DoseUnit;
  doseBasis: DoseBasis | null;
  method: ApplicationMethod;
}

export interface ProductLine extends Dosage {
  id: string;
  variantId: string;
  note: string;
  /** Lines of one date and method with the same mixGroup go into one tank. */
  mixGroup: number | null;
}

export interface PrescriptionLine extends ProductLine {
  scheduledDate: CalendarDate;
}

export interface Instruction {
  id: string;
  scheduledDate: CalendarDate;
  text: string;
}

export interface WaterVolume {
  method: ApplicationMethod;
  litresPerAcre: DecimalString;
}

export interface Visit extends SyncedRecord {
  farmerId: string;
  consultancyId: string | null;
  cycleId: string | null;
  memberId: string;
  scheduledAt: Instant;
  status: VisitStatus;
  visitType: VisitType;
  observations: string;
  /** In entry order. */
  lines: PrescriptionLine[];
  instructions: Instruction[];
  /** The purchase list's inputs, as the consultant entered or confirmed them. */
  treatedAreaAcres: DecimalString | null;
  treatedTreeCount: number | null;
  waterVolumes: WaterVolume[];
  photoKeys: string[];
  pdfGeneratedAt: Instant | null;
  /** The last change to the printed content after the PDF was first shared. */
  revisedAt: Instant | null;
}

export interface TemplateLine extends ProductLine {
  dayNumber: number;
}

export interface TemplateInstruction {
  id: string;
  dayNumber: number;
  text: string;
}

export interface ScheduleTemplate extends SyncedRecord {
  name: string;
  crop: string;
  anchorType: AnchorType;
  /** The member whose private template this is. Null for a clinic template. */
  ownerId: string | null;
  lines: TemplateLine[];
  instructions: TemplateInstruction[];
}

export interface ProductType extends SyncedRecord {
  clinicId: string;
  name: string;
  active: boolean;
}

export interface Product extends SyncedRecord {
  typeId: string;
  name: string;
  active: boolean;
}

export interface PreHarvestInterval {
  crop: string;
  days: number;
}

export interface SubProduct extends SyncedRecord {
  productId: string;
  name: string;
  active: boolean;
  preHarvestIntervals: PreHarvestInterval[];
}

export interface Variant extends SyncedRecord {
  subProductId: string;
  label: string;
  packSize: string;
  price: MinorUnits | null;
  active: boolean;
}

export interface BillLine {
  id: string;
  description: string;
  qty: DecimalString;
  rate: MinorUnits;
  amount: MinorUnits;
}

export interface Bill extends SyncedRecord {
  clinicId: string;
  createdBy: string;
  /** Equals draftNumber until the server assigns the real number. */
  number: string;
  /** "DRAFT-xxxx", or empty for a bill that the server created. */
  draftNumber: string;
  farmerId: string;
  consultancyId: string | null;
  issueDate: CalendarDate;
  dueDate: CalendarDate;
  lines: BillLine[];
  discountType: DiscountType;
  /** A percentage or an amount in major units, by discountType, with at most 2 decimals. */
  discountValue: DecimalString;
  subtotal: MinorUnits;
  total: MinorUnits;
  paidAmount: MinorUnits;
  status: BillStatus;
}

export interface Payment extends SyncedRecord {
  billId: string;
  amount: MinorUnits;
  paidOn: CalendarDate;
  method: PaymentMethod;
  reference: string;
  recordedBy: string;
  /** Shared by the payments that one received amount was split into. */
  receiptId: string | null;
}

export interface RecordsByEntity {
  clinic: Clinic;
  member: Member;
  farmer: Farmer;
  farmerShare: FarmerShare;
  seasonCycle: SeasonCycle;
  consultancy: Consultancy;
  visit: Visit;
  scheduleTemplate: ScheduleTemplate;
  productType: ProductType;
  product: Product;
  subProduct: SubProduct;
  variant: Variant;
  bill: Bill;
  payment: Payment;
}

export type EntityName = keyof RecordsByEntity;
