/** Document inputs with fixed dates, shared by the tests and the screenshots. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { BillDocumentInput } from '@/documents/billDocument';
import type { DocumentInput } from '@/documents/context';
import type { ReceiptDocumentInput } from '@/documents/receiptDocument';
import type { StatementDocumentInput } from '@/documents/statementDocument';
import type { VisitDocumentInput } from '@/documents/visitDocument';
import type { VariantPath } from '@/domain/catalog';
import { addDays, getFinancialYearRange } from '@/domain/dates';
import type { Language, PrescriptionLine, Visit } from '@/domain/records';
import { createStatement } from '@/domain/statements';

import * as builders from '../support/builders';

const LOGO_PATH = join(__dirname, '../../dev/sample-data/images/logo.png');
const FARMER_ID = 'farmer';

const TEXTS = {
  en: {
    farmer: {
      name: 'Ramesh Patil',
      village: 'Sangola',
      crop: 'Pomegranate',
      plotName: 'East plot',
    },
    observations: 'Thrips on the new flush in the eastern rows.\nFlowering is even.',
    note: 'Spray in the evening',
    instruction: 'Remove water shoots and irrigate for 2 hours.',
  },
  mr: {
    farmer: { name: 'किरण शिंदे', village: 'सांगोला', crop: 'द्राक्ष', plotName: '' },
    observations: 'पूर्वेकडील ओळींत नवीन पालवीवर फुलकिडे. फुलधारणा एकसारखी आहे.',
    note: 'संध्याकाळी फवारा',
    instruction: 'वांझ फुटी काढा आणि 2 तास पाणी द्या.',
  },
  hi: {
    farmer: { name: 'लक्ष्मण यादव', village: 'बड़वानी', crop: 'अनार', plotName: '' },
    observations: 'पूर्व की कतारों में नई पत्तियों पर थ्रिप्स। फूल एक समान आए हैं।',
    note: 'शाम को छिड़काव करें',
    instruction: 'फालतू शाखाएँ हटाएँ और 2 घंटे सिंचाई करें।',
  },
};

function buildDocumentInput(language: Language): DocumentInput {
  return {
    clinic: builders.buildClinic({ address: 'Market Yard Road, Sangola', upiId: 'clinic@example' }),
    farmer: builders.buildFarmer({
      ...TEXTS[language].farmer,
      areaAcres: '4.5',
      treeCount: 1350,
      language,
    }),
    appLanguage: 'en',
    logoDataUri: `data:image/png;base64,${readFileSync(LOGO_PATH, 'base64')}`,
  };
}

function buildVariantPath(name: string, packSize: string, crop: string, days: number): VariantPath {
  const productType = builders.buildProductType();
  const product = builders.buildProduct({ typeId: productType.id, name });
  const preHarvestIntervals = [{ crop, days }];
  const subProduct = builders.buildSubProduct({ productId: product.id, name, preHarvestIntervals });
  const variant = builders.buildVariant({ subProductId: subProduct.id, label: name, packSize });
  return { productType, product, subProduct, variant };
}

export function buildLine(fields: Partial<PrescriptionLine> = {}): PrescriptionLine {
  const defaults = { variantId: 'spinetoram', scheduledDate: '2027-03-05', dose: '1' };
  return builders.buildPrescriptionLine({ ...defaults, ...fields });
}

/** Three lines a day. Line N has the notes "Start N" and "End N" on separate text lines. */
export function buildManyLines(lineCount: number): PrescriptionLine[] {
  return Array.from({ length: lineCount }, (_, index) =>
    buildLine({
      variantId: index % 2 === 0 ? 'neem' : 'calcium',
      scheduledDate: addDays('2027-03-05', Math.floor(index / 3)),
      mixGroup: index % 3 === 2 ? null : 1,
      note: `Start ${index + 1}\nEnd ${index + 1}`,
    }),
  );
}

export function buildVisitInput(
  visitFields: Partial<Visit> = {},
  language: Language = 'en',
): VisitDocumentInput {
  const { farmer, observations, note, instruction } = TEXTS[language];
  const visit = builders.buildVisit({
    farmerId: FARMER_ID,
    memberId: 'member',
    scheduledAt: new Date(2027, 2, 5, 10, 30).toISOString(),
    observations,
    lines: [
      buildLine({ mixGroup: 1 }),
      buildLine({ variantId: 'neem', dose: '3', mixGroup: 1, note }),
      buildLine({
        variantId: 'calcium',
        scheduledDate: '2027-03-10',
        method: 'drench',
        dose: '5',
        unit: 'kg',
        doseBasis: 'acre',
      }),
    ],
    instructions: [{ id: 'instruction', scheduledDate: '2027-03-10', text: instruction }],
    treatedAreaAcres: '4.5',
    waterVolumes: [{ method: 'spray', litresPerAcre: '400' }],
    ...visitFields,
  });
  return {
    ...buildDocumentInput(language),
    visit,
    cycle: builders.buildSeasonCycle({
      farmerId: FARMER_ID,
      crop: farmer.crop,
      defoliationDate: '2027-01-22',
      expectedHarvestDate: '2027-07-20',
    }),
    variantPaths: new Map([
      ['spinetoram', buildVariantPath('Spinetoram 11.7 SC', '100 ml', farmer.crop, 14)],
      ['neem', buildVariantPath('Neem oil 1%', '1 L', farmer.crop, 0)],
      ['calcium', buildVariantPath('Calcium nitrate', '25 kg', farmer.crop, 0)],
    ]),
    consultantName: 'Sneha Joshi',
    nextVisitDate: '2027-03-17',
  };
}

/** 1,300.00 less 10%, with 500.00 paid unless billFields has a paidAmount of 0. */
export function buildBillInput(
  billFields: Partial<BillDocumentInput['bill']> = {},
  language: Language = 'en',
): BillDocumentInput {
  const bill = builders.buildBill({
    farmerId: FARMER_ID,
    number: 'GV-142',
    issueDate: '2027-02-13',
    dueDate: '2027-02-28',
    lines: [
      builders.buildBillLine({ qty: '2', rate: 500_00 }),
      builders.buildBillLine({ description: 'Soil report', rate: 300_00 }),
    ],
    discountType: 'percent',
    discountValue: '10',
    paidAmount: 500_00,
    ...billFields,
  });
  const amount = bill.paidAmount;
  const payment = builders.buildPayment({ billId: bill.id, amount, paidOn: '2027-02-22' });
  const payments = amount > 0 ? [payment] : [];
  return { ...buildDocumentInput(language), bill, payments, seasonLabel: 'Ambe bahar 2027' };
}

function buildSeasonFeeInput(): BillDocumentInput {
  return buildBillInput({
    number: 'GV-98',
    issueDate: '2026-11-02',
    lines: [builders.buildBillLine({ description: 'Season fee', rate: 1_25_000_00 })],
    paidAmount: 1_12_500_00,
  });
}

/** 1,13,000.00 split over two bills. */
export function buildReceiptInput(language: Language = 'en'): ReceiptDocumentInput {
  const receiptFields = { receiptId: '7c41d2', method: 'UPI', reference: '405312987765' } as const;
  return {
    ...buildDocumentInput(language),
    items: [buildBillInput(), buildSeasonFeeInput()].flatMap(({ bill, payments }) =>
      payments.map((payment) => ({ bill, payment: { ...payment, ...receiptFields } })),
    ),
    receivedByName: 'Sneha Joshi',
    outstandingBalance: 670_00,
    today: '2027-02-22',
    isProvisional: false,
  };
}

/** Opens with 1,170.00 from the previous financial year and closes with 1,840.00. */
export function buildStatementInput(language: Language = 'en'): StatementDocumentInput {
  const earlierInput = buildBillInput({ number: 'GV-7', issueDate: '2026-03-20', paidAmount: 0 });
  const billInputs = [earlierInput, buildSeasonFeeInput(), buildBillInput()];
  const statement = createStatement(
    billInputs.map(({ bill }) => bill),
    billInputs.flatMap(({ payments }) => payments),
    getFinancialYearRange('2027-02-22'),
  );
  return { ...buildDocumentInput(language), statement, isProvisional: false };
}
