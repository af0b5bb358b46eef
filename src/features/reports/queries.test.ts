import { getOutstandingSummary } from '@/features/bills/queries';

import {
  buildPrescriptionLine,
  buildSubProduct,
  buildVariant,
} from '../../../tests/support/builders';
import { buildCatalog } from '../../../tests/support/catalog';
import { storeRecords } from '../../../tests/support/localContext';
import { MARCH, openReportContext, type ReportRecords } from '../../../tests/support/reports';
import { setTimeZone } from '../../../tests/support/timeZone';
import type { ReportFilter } from './conditions';
import { getReport } from './queries';

const today = '2027-04-10';
const filter: ReportFilter = { range: MARCH, memberId: null };
const BOUNDARY_DATES = [
  ['2027-02-28', 0],
  ['2027-03-01', 1],
  ['2027-03-31', 1],
  ['2027-04-01', 0],
] as const;

async function getFigures(records: ReportRecords, memberId: string | null = null) {
  const context = await openReportContext(records);
  return (await getReport(context, { filter: { ...filter, memberId }, today })).figures;
}

test('every figure is zero without records', async () => {
  expect(new Set(Object.values(await getFigures({})))).toEqual(new Set([0]));
});

describe('visits done', () => {
  test.each([
    ['Asia/Kolkata', '2027-02-28T18:29:59.999Z', 0],
    ['Asia/Kolkata', '2027-02-28T18:30:00.000Z', 1],
    ['Asia/Kolkata', '2027-03-31T18:29:59.999Z', 1],
    ['Asia/Kolkata', '2027-03-31T18:30:00.000Z', 0],
    ['America/Los_Angeles', '2027-03-01T07:59:00.000Z', 0],
    ['America/Los_Angeles', '2027-04-01T06:59:00.000Z', 1],
  ])('in %s, a visit at %s counts %d in March', async (timeZone, scheduledAt, visitCount) => {
    setTimeZone(timeZone);
    expect((await getFigures({ visits: [{ scheduledAt }] })).visits).toBe(visitCount);
  });

  test('excludes planned and cancelled visits', async () => {
    const figures = await getFigures({ visits: [{ status: 'planned' }, { status: 'cancelled' }] });
    expect(figures.visits).toBe(0);
  });

  test('counts phone advice apart', async () => {
    const figures = await getFigures({ visits: [{}, {}, { visitType: 'call' }] });
    expect(figures).toMatchObject({ visits: 2, calls: 1 });
  });
});

describe('active consultancies', () => {
  test.each([
    ['2027-01-01', '2027-02-28', 0],
    ['2027-01-01', '2027-03-01', 1],
    ['2027-01-01', '2027-06-30', 1],
    ['2027-03-31', '2027-06-30', 1],
    ['2027-04-01', '2027-06-30', 0],
  ])('the period %s to %s counts %d in March', async (startDate, endDate, expectedCount) => {
    const figures = await getFigures({ consultancies: [{ startDate, endDate }] });
    expect(figures.consultancies).toBe(expectedCount);
  });

  test.each(['draft', 'completed', 'cancelled'] as const)('excludes status %s', async (status) => {
    expect((await getFigures({ consultancies: [{ status }] })).consultancies).toBe(0);
  });
});

describe('bills', () => {
  test.each(BOUNDARY_DATES)('a bill issued on %s counts %d in March', async (issueDate, factor) => {
    expect((await getFigures({ bills: [{ issueDate }] })).billed).toBe(factor * 1000_00);
  });

  test('a cancelled bill counts in no figure', async () => {
    const figures = await getFigures({ bills: [{ status: 'cancelled', dueDate: '2027-03-20' }] });
    expect(figures).toMatchObject({ billed: 0, outstanding: 0, overdue: 0, allTimeOutstanding: 0 });
  });

  test("outstanding is today's balance, after a payment later than the range", async () => {
    const figures = await getFigures({ bills: [{ paidAmount: 300_50 }] });
    expect(figures).toMatchObject({ billed: 1000_00, collected: 0, outstanding: 699_50 });
  });

  test('an older bill counts only in the all-time outstanding', async () => {
    const figures = await getFigures({
      bills: [{ issueDate: '2026-06-01', dueDate: '2026-07-01' }],
    });
    expect(figures).toMatchObject({ outstanding: 0, overdue: 0, allTimeOutstanding: 1000_00 });
  });

  test('the all-time outstanding equals the figure of Home and Bills', async () => {
    const context = await openReportContext({
      bills: [{ paidAmount: 250_00 }, { issueDate: '2026-06-01' }, { farmerId: 'missing' }],
    });
    const { figures } = await getReport(context, { filter, today });
    const { balance } = await getOutstandingSummary(context, { today });
    expect([figures.allTimeOutstanding, balance]).toEqual([1750_00, 1750_00]);
  });

  test.each([
    ['2027-04-09', 999_99, 1],
    ['2027-04-10', 0, 0],
    ['2027-04-09', 1000_00, 0],
  ])('due %s with %d paid is %d overdue on 10 April', async (dueDate, paidAmount, billCount) => {
    expect((await getFigures({ bills: [{ dueDate, paidAmount }] })).overdue).toBe(billCount);
  });
});

describe('collected', () => {
  test.each(BOUNDARY_DATES)('a payment on %s counts %d in March', async (paidOn, factor) => {
    expect((await getFigures({ payments: [{ paidOn }] })).collected).toBe(factor * 500_00);
  });

  test('includes a payment on an older bill', async () => {
    expect(await getFigures({ payments: [{}] })).toMatchObject({ billed: 0, collected: 500_00 });
  });

  test('excludes a rejected payment', async () => {
    expect((await getFigures({ payments: [{}, { isRejected: true }] })).collected).toBe(500_00);
  });

  test('sums per month inside the range, with zero for an empty month', async () => {
    const paidDates = ['2026-12-14', '2026-12-15', '2026-12-31', '2027-02-01'];
    const context = await openReportContext({ payments: paidDates.map((paidOn) => ({ paidOn })) });
    const range = { startDate: '2026-12-15', endDate: '2027-02-10' };

    const report = await getReport(context, { filter: { ...filter, range }, today });

    expect(report.monthlyCollections).toEqual([
      { month: '2026-12', amount: 1000_00 },
      { month: '2027-01', amount: 0 },
      { month: '2027-02', amount: 500_00 },
    ]);
  });
});

describe('top products', () => {
  const catalog = buildCatalog();
  const secondFormulation = buildSubProduct({ productId: catalog.product[1].id });
  const secondSulphur = buildVariant({ subProductId: secondFormulation.id });
  const [mancozebLine, sulphurLine] = [
    buildPrescriptionLine({ variantId: catalog.variant[0].id }),
    buildPrescriptionLine({ variantId: catalog.variant[1].id }),
  ];

  async function listTopProducts(visits: ReportRecords['visits'], memberId: string | null = null) {
    const context = await openReportContext({ visits });
    await storeRecords(context, catalog);
    await storeRecords(context, { subProduct: [secondFormulation], variant: [secondSulphur] });
    return (await getReport(context, { filter: { ...filter, memberId }, today })).topProducts;
  }

  test('counts lines by product, across its variants', async () => {
    const secondSulphurLine = buildPrescriptionLine({ variantId: secondSulphur.id });
    const products = await listTopProducts([
      { lines: [mancozebLine, sulphurLine, sulphurLine] },
      { lines: [secondSulphurLine], visitType: 'call' },
    ]);
    expect(products).toMatchObject([
      { name: 'Sulphur', lineCount: 3 },
      { name: 'Mancozeb', lineCount: 1 },
    ]);
  });

  test('counts only done visits in the range', async () => {
    const products = await listTopProducts([
      { lines: [mancozebLine], status: 'planned' },
      { lines: [mancozebLine], scheduledAt: '2027-02-15T06:00:00.000Z' },
    ]);
    expect(products).toEqual([]);
  });

  test('applies the consultant filter', async () => {
    const visits = [{ lines: [mancozebLine] }, { lines: [sulphurLine], memberId: 'b' }];
    expect(await listTopProducts(visits, 'b')).toMatchObject([{ name: 'Sulphur' }]);
  });
});

describe('the consultant filter', () => {
  test('goes by who made the visit', async () => {
    expect((await getFigures({ visits: [{}, { memberId: 'b' }] }, 'b')).visits).toBe(1);
  });

  test('goes by who created the consultancy', async () => {
    const figures = await getFigures({ consultancies: [{}, { createdBy: 'b' }] }, 'b');
    expect(figures.consultancies).toBe(1);
  });

  test('goes by who created the bill', async () => {
    const figures = await getFigures({ bills: [{}, { createdBy: 'b' }] }, 'b');
    expect(figures).toMatchObject({ billed: 1000_00, allTimeOutstanding: 1000_00 });
  });

  test("goes by who recorded the payment, on a colleague's bill too", async () => {
    const figures = await getFigures({ payments: [{}, { recordedBy: 'b', amount: 70_00 }] }, 'b');
    expect(figures.collected).toBe(70_00);
  });
});
