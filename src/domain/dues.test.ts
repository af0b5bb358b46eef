import { buildBill } from '../../tests/support/builders';
import { addDays } from './dates';
import { allocatePayment, summarizeDuesByAge } from './dues';
import type { Bill } from './records';

/** The total is 1,000.00. */
function buildDueBill(fields: Partial<Bill>) {
  return buildBill({ farmerId: 'a', issueDate: '2027-02-01', dueDate: '2027-03-01', ...fields });
}

describe('allocatePayment', () => {
  const bills = [
    buildDueBill({ number: 'B-10' }),
    buildDueBill({ number: 'B-9' }),
    buildDueBill({ number: 'B-11', issueDate: '2027-01-01', paidAmount: 600_00 }),
    buildDueBill({ number: 'B-1', status: 'cancelled' }),
    buildDueBill({ number: 'B-2', paidAmount: 1000_00 }),
  ];

  test('pays the oldest open bills first', () => {
    expect(allocatePayment(bills, 1500_50)).toMatchObject([
      { bill: { number: 'B-11' }, amount: 400_00, remainingBalance: 0 },
      { bill: { number: 'B-9' }, amount: 1000_00, remainingBalance: 0 },
      { bill: { number: 'B-10' }, amount: 100_50, remainingBalance: 899_50 },
    ]);
  });

  test('leaves out the bills that the amount does not reach', () => {
    expect(allocatePayment(bills, 400_00)).toHaveLength(1);
  });

  test('refuses more than the outstanding balance', () => {
    expect(allocatePayment(bills, 2400_01)).toBeNull();
  });
});

test.each([
  [0, 'notDue'],
  [1, 'days1To30'],
  [30, 'days1To30'],
  [31, 'days31To60'],
  [90, 'days61To90'],
  [91, 'over90'],
])('%d days after the due date, a balance is in %s', (dayCount, bucket) => {
  const dues = [{ dueDate: '2027-03-01', billCount: 1, balance: 750_00 }];
  const totals = summarizeDuesByAge(dues, addDays('2027-03-01', dayCount));
  expect(totals.filter((total) => total.billCount > 0)).toEqual([
    { bucket, billCount: 1, balance: 750_00 },
  ]);
});
