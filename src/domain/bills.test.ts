import Big from 'big.js';
import fc from 'fast-check';

import {
  calculateBillTotals,
  getBillBalance,
  getBillCancelError,
  getBillChangeError,
  getBillEditError,
  getBillStatus,
  getPaymentError,
  isBillOverdue,
} from './bills';

const UNPAID = { total: 1170_30, paidAmount: 0, status: 'unpaid' } as const;
const PARTIAL = { total: 1170_30, paidAmount: 500_10, status: 'partial' } as const;
const PAID = { total: 1170_30, paidAmount: 1170_30, status: 'paid' } as const;
const FREE = { total: 0, paidAmount: 0, status: 'paid' } as const;
const CANCELLED = { total: 1170_30, paidAmount: 0, status: 'cancelled' } as const;

function divideHalfUp(dividend: bigint, divisor: bigint) {
  return (dividend * 2n + divisor) / (divisor * 2n);
}

test('the totals equal those of integer arithmetic', () => {
  const lineArbitrary = fc.record({ thousandths: fc.nat(1_000_000), rate: fc.nat(10_000_000) });
  fc.assert(
    fc.property(fc.array(lineArbitrary), fc.nat(10_000), (lines, basisPoints) => {
      const subtotal = lines.reduce(
        (sum, line) => sum + divideHalfUp(BigInt(line.thousandths * line.rate), 1000n),
        0n,
      );
      const discount = divideHalfUp(subtotal * BigInt(basisPoints), 10_000n);

      const totals = calculateBillTotals({
        lines: lines.map(({ thousandths, rate }) => ({
          qty: Big(thousandths).div(1000).toFixed(),
          rate,
        })),
        discountType: 'percent',
        discountValue: Big(basisPoints).div(100).toFixed(),
      });

      expect(totals).toEqual({
        subtotal: Number(subtotal),
        discount: Number(discount),
        total: Number(subtotal - discount),
      });
    }),
    { seed: 1 },
  );
});

test('the total is never below 0', () => {
  const lines = [{ qty: '1', rate: 100_00 }];
  expect(calculateBillTotals({ lines, discountType: 'amount', discountValue: '150' }).total).toBe(
    0,
  );
});

test('a cancelled bill stays cancelled', () => {
  expect(getBillStatus(CANCELLED)).toBe('cancelled');
});

test('a cancelled bill has no balance', () => {
  expect(getBillBalance(CANCELLED)).toBe(0);
});

test.each([
  ['unpaid', '2027-03-10', false],
  ['unpaid', '2027-03-11', true],
  ['partial', '2027-03-11', true],
  ['paid', '2027-03-11', false],
  ['cancelled', '2027-03-11', false],
] as const)('status %s, due 10 March, on %s: overdue is %s', (status, today, expected) => {
  expect(isBillOverdue({ status, dueDate: '2027-03-10' }, today)).toBe(expected);
});

describe.each([
  ['an unpaid', UNPAID, null, null],
  ['a partially paid', PARTIAL, null, 'bill_has_payments'],
  ['a paid', PAID, 'bill_paid', 'bill_has_payments'],
  ['a zero-total', FREE, null, null],
  ['a cancelled', CANCELLED, 'bill_cancelled', 'bill_cancelled'],
])('%s bill', (_name, bill, editError, cancelError) => {
  test(`has the edit error ${editError}`, () => {
    expect(getBillEditError(bill)).toBe(editError);
  });

  test(`has the cancel error ${cancelError}`, () => {
    expect(getBillCancelError(bill)).toBe(cancelError);
  });
});

test.each([
  [PARTIAL, { total: 500_10, farmerId: 'a' }, null],
  [PARTIAL, { total: 500_09, farmerId: 'a' }, 'total_below_paid'],
  [PARTIAL, { total: 900_00, farmerId: 'b' }, 'bill_farmer_locked'],
  [UNPAID, { total: 0, farmerId: 'b' }, null],
  [PAID, { total: 2000_00, farmerId: 'a' }, 'bill_paid'],
])('changing %j to %j gives %s', (bill, editedBill, expected) => {
  expect(getBillChangeError({ ...bill, farmerId: 'a' }, editedBill)).toBe(expected);
});

test('failure case 15: a payment of the exact balance is accepted', () => {
  expect(getPaymentError(PARTIAL, 670_20)).toBeNull();
});

test('a cancelled bill takes no payment', () => {
  expect(getPaymentError(CANCELLED, 1_00)).toBe('bill_cancelled');
});
