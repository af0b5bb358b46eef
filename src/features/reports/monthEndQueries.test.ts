import { MARCH, openReportContext, type ReportRecords } from '../../../tests/support/reports';
import { getMonthEnd, listUnbilledFees } from './monthEndQueries';

async function readMonthEnd(records: ReportRecords, memberId: string | null = null) {
  const context = await openReportContext(records);
  return getMonthEnd(context, { filter: { range: MARCH, memberId }, today: '2027-03-31' });
}

test('collections are summed by member and method, cash first', async () => {
  const { collections } = await readMonthEnd({
    payments: [{ method: 'UPI', amount: 120_50 }, {}, {}, { recordedBy: 'b', method: 'cheque' }],
  });
  expect(collections).toMatchObject([
    {
      memberName: 'Asha',
      total: 1120_50,
      methods: [
        { method: 'cash', amount: 1000_00 },
        { method: 'UPI', amount: 120_50 },
      ],
    },
    { memberName: 'Bharat', total: 500_00, methods: [{ method: 'cheque', amount: 500_00 }] },
  ]);
});

test('collections exclude rejected payments and other months', async () => {
  const monthEnd = await readMonthEnd({
    payments: [{ isRejected: true }, { paidOn: '2027-04-01' }],
  });
  expect(monthEnd.collections).toEqual([]);
});

test('dues by age sum the balances of open bills of any date', async () => {
  const { duesByAge } = await readMonthEnd({
    bills: [
      { dueDate: '2027-03-31' },
      { dueDate: '2027-03-30', paidAmount: 400_00 },
      { dueDate: '2027-03-01' },
      { dueDate: '2027-03-01', status: 'cancelled' },
      { issueDate: '2026-05-01', dueDate: '2026-06-01' },
    ],
  });
  expect(duesByAge).toEqual([
    { bucket: 'notDue', billCount: 1, balance: 1000_00 },
    { bucket: 'days1To30', billCount: 2, balance: 1600_00 },
    { bucket: 'days31To60', billCount: 0, balance: 0 },
    { bucket: 'days61To90', billCount: 0, balance: 0 },
    { bucket: 'over90', billCount: 1, balance: 1000_00 },
  ]);
});

test('the consultant filter applies to all three parts', async () => {
  const monthEnd = await readMonthEnd({ payments: [{}], bills: [{}], consultancies: [{}] }, 'b');
  expect(monthEnd).toMatchObject({ collections: [], unbilledTotal: 0 });
  expect(monthEnd.duesByAge.filter((total) => total.billCount > 0)).toEqual([]);
});

describe('unbilled fees', () => {
  test.each([
    ['active', 3000_00],
    ['completed', 3000_00],
    ['draft', 0],
    ['cancelled', 0],
  ] as const)('a consultancy with status %s adds %d', async (status, expectedTotal) => {
    const monthEnd = await readMonthEnd({ consultancies: [{ status, fee: 3000_00 }] });
    expect(monthEnd.unbilledTotal).toBe(expectedTotal);
  });

  test('are the fee less its bills that are not cancelled', async () => {
    const consultancyId = 'contract';
    const context = await openReportContext({
      consultancies: [{ id: consultancyId, fee: 3000_00 }],
      bills: [{ consultancyId }, { consultancyId }, { consultancyId, status: 'cancelled' }, {}],
    });
    expect(await listUnbilledFees(context, { memberId: null, limit: 50 })).toMatchObject([
      { consultancyId, name: 'Ramesh Patil', fee: 3000_00, unbilledAmount: 1000_00 },
    ]);
  });

  test('exclude a discount on the billed fee', async () => {
    const monthEnd = await readMonthEnd({
      consultancies: [{ id: 'discounted', fee: 1000_00 }],
      bills: [{ consultancyId: 'discounted', discountType: 'percent', discountValue: '10' }],
    });
    expect(monthEnd.unbilledTotal).toBe(0);
  });

  test('billing beyond one fee does not reduce another', async () => {
    const monthEnd = await readMonthEnd({
      consultancies: [{ id: 'exceeded', fee: 400_00 }, { fee: 3000_00 }],
      bills: [{ consultancyId: 'exceeded' }],
    });
    expect(monthEnd.unbilledTotal).toBe(3000_00);
  });
});
