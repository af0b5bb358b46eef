/** The server's tests read the same vectors. */
import {
  calculateBillTotals,
  calculateLineAmount,
  getBillBalance,
  getBillStatus,
  getBillTotalsError,
  getPaymentError,
} from '@/domain/bills';
import { formatApiAmount, parseApiAmount, sumAmounts } from '@/domain/money';
import type { DiscountType } from '@/domain/records';

import vectors from './money.json';

interface BillVector {
  lines: { qty: string; rate: string }[];
  discountType: string;
  discountValue: string;
}

function parseBill({ lines, discountType, discountValue }: BillVector) {
  return {
    lines: lines.map(({ qty, rate }) => ({ qty, rate: parseApiAmount(rate) })),
    discountType: discountType as DiscountType,
    discountValue,
  };
}

function parseBillState(vector: { total: string; payments: string[] }) {
  const total = parseApiAmount(vector.total);
  const paidAmount = sumAmounts(vector.payments.map(parseApiAmount));
  return { total, paidAmount, status: getBillStatus({ total, paidAmount }) };
}

test.each(vectors.totals)('$name', (vector) => {
  const bill = parseBill(vector);
  const { subtotal, discount, total } = calculateBillTotals(bill);

  expect(vector).toMatchObject({
    lines: bill.lines.map((line) => ({ amount: formatApiAmount(calculateLineAmount(line)) })),
    subtotal: formatApiAmount(subtotal),
    discount: formatApiAmount(discount),
    total: formatApiAmount(total),
    status: getBillStatus({ total, paidAmount: 0 }),
  });
  expect(getBillTotalsError(bill)).toBeNull();
});

test.each(vectors.invalidTotals)('a bill is refused for $name', (vector) => {
  expect(getBillTotalsError(parseBill(vector))).toBe(vector.error);
});

test.each(vectors.payments)('$name', (vector) => {
  const bill = parseBillState(vector);

  expect(vector).toMatchObject({
    paidAmount: formatApiAmount(bill.paidAmount),
    balance: formatApiAmount(getBillBalance(bill)),
    status: bill.status,
  });
});

test.each(vectors.invalidPayments)('a payment is refused: $name', (vector) => {
  expect(getPaymentError(parseBillState(vector), parseApiAmount(vector.amount))).toBe(vector.error);
});
