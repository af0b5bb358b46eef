import fc from 'fast-check';

import { buildBill, buildBillLine, buildPayment } from '../../tests/support/builders';
import { getOutstandingBalance } from './bills';
import { addDays } from './dates';
import { sumAmounts } from './money';
import { createStatement } from './statements';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

function buildDatedBill(issueDate: string) {
  return buildBill({ farmerId: 'farmer', issueDate });
}

test('earlier bills and payments make the opening balance', () => {
  const bill = buildDatedBill('2027-02-01');
  const payment = buildPayment({ billId: bill.id, amount: 300_00, paidOn: '2027-02-28' });
  expect(createStatement([bill], [payment], MARCH)).toMatchObject({
    openingBalance: 700_00,
    entries: [],
    closingBalance: 700_00,
  });
});

test('entries carry a running balance, with a bill before the payments of its date', () => {
  const firstBill = buildDatedBill('2027-03-01');
  const bills = [buildDatedBill('2027-04-01'), buildDatedBill('2027-03-31'), firstBill];
  const payment = buildPayment({ billId: firstBill.id, amount: 300_00, paidOn: '2027-03-31' });
  const { entries } = createStatement(bills, [payment], MARCH);
  expect(entries.map((entry) => entry.balance)).toEqual([1000_00, 2000_00, 1700_00]);
});

test("the closing balance equals the farmer's outstanding balance", () => {
  const dateArbitrary = fc.nat(89).map((dayCount) => addDays('2027-01-01', dayCount));
  const accountArbitrary = fc
    .record({
      issueDate: dateArbitrary,
      unpaidAmount: fc.nat(1_000_000),
      receipts: fc.array(
        fc.record({ amount: fc.integer({ min: 1, max: 1_000_000 }), paidOn: dateArbitrary }),
        { maxLength: 3 },
      ),
      isCancelled: fc.boolean(),
    })
    .map(({ issueDate, unpaidAmount, receipts, isCancelled }) => {
      const paidAmount = sumAmounts(receipts.map((receipt) => receipt.amount));
      const lines = [buildBillLine({ rate: paidAmount + unpaidAmount })];
      const bill = buildBill({ farmerId: 'farmer', issueDate, lines, paidAmount });
      return {
        bill: isCancelled && paidAmount === 0 ? { ...bill, status: 'cancelled' as const } : bill,
        payments: receipts.map((receipt) => buildPayment({ billId: bill.id, ...receipt })),
      };
    });

  fc.assert(
    fc.property(fc.array(accountArbitrary), dateArbitrary, (accounts, startDate) => {
      const bills = accounts.map((account) => account.bill);
      const payments = accounts.flatMap((account) => account.payments);
      const statement = createStatement(bills, payments, { ...MARCH, startDate });
      expect(statement.closingBalance).toBe(getOutstandingBalance(bills));
      expect(statement.closingBalance).toBe(
        statement.openingBalance + statement.billedAmount - statement.paidAmount,
      );
    }),
    { seed: 1 },
  );
});
