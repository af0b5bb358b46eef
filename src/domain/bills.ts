import Big from 'big.js';

import { MAX_AMOUNT } from './limits';
import { parseApiAmount, roundToMinorUnits, sumAmounts } from './money';
import type { Bill, BillLine, BillStatus, CalendarDate, MinorUnits } from './records';

export interface BillTotalsInput extends Pick<Bill, 'discountType' | 'discountValue'> {
  lines: readonly Pick<BillLine, 'qty' | 'rate'>[];
}

export interface BillTotals {
  subtotal: MinorUnits;
  discount: MinorUnits;
  total: MinorUnits;
}

type BillState = Pick<Bill, 'total' | 'paidAmount' | 'status'>;

export type BillTotalsError =
  | 'bill_has_no_lines'
  | 'amount_too_large'
  | 'discount_percent_out_of_range'
  | 'discount_exceeds_subtotal';
export type BillEditError = 'bill_cancelled' | 'bill_paid';
export type BillChangeError = BillEditError | 'total_below_paid' | 'bill_farmer_locked';
export type BillCancelError = 'bill_cancelled' | 'bill_has_payments';
export type PaymentError = 'bill_cancelled' | 'payment_not_positive' | 'payment_exceeds_balance';

export function calculateLineAmount({ qty, rate }: Pick<BillLine, 'qty' | 'rate'>): MinorUnits {
  return roundToMinorUnits(Big(qty).times(rate));
}

function calculateDiscount(bill: BillTotalsInput, subtotal: MinorUnits): MinorUnits {
  switch (bill.discountType) {
    case 'none':
      return 0;
    case 'percent':
      return roundToMinorUnits(Big(subtotal).times(bill.discountValue).div(100));
    case 'amount':
      return parseApiAmount(bill.discountValue);
  }
}

/** Rounds each line amount, then the discount. The total is never below 0. */
export function calculateBillTotals(bill: BillTotalsInput): BillTotals {
  const subtotal = sumAmounts(bill.lines.map(calculateLineAmount));
  const discount = calculateDiscount(bill, subtotal);
  return { subtotal, discount, total: Math.max(subtotal - discount, 0) };
}

export function getBillTotalsError(bill: BillTotalsInput): BillTotalsError | null {
  if (bill.lines.length === 0) return 'bill_has_no_lines';
  const { subtotal, discount } = calculateBillTotals(bill);
  if (subtotal > MAX_AMOUNT) return 'amount_too_large';
  if (bill.discountType === 'percent' && Big(bill.discountValue).gt(100)) {
    return 'discount_percent_out_of_range';
  }
  return discount > subtotal ? 'discount_exceeds_subtotal' : null;
}

/** Derives the status from the amounts. A `status` of "cancelled" is final and is kept. */
export function getBillStatus(
  bill: Pick<Bill, 'total' | 'paidAmount'> & { status?: BillStatus },
): BillStatus {
  if (bill.status === 'cancelled') return 'cancelled';
  if (bill.paidAmount >= bill.total) return 'paid';
  return bill.paidAmount > 0 ? 'partial' : 'unpaid';
}

export function getBillBalance(bill: BillState): MinorUnits {
  return bill.status === 'cancelled' ? 0 : Math.max(bill.total - bill.paidAmount, 0);
}

export function getOutstandingBalance(bills: readonly BillState[]): MinorUnits {
  return sumAmounts(bills.map(getBillBalance));
}

export function isBillOverdue(
  bill: Pick<Bill, 'status' | 'dueDate'>,
  today: CalendarDate,
): boolean {
  return (bill.status === 'unpaid' || bill.status === 'partial') && bill.dueDate < today;
}

/**
 * A zero-total bill is paid but has no payments, so it stays editable. So does a total below
 * paidAmount, which comes from an offline edit that the server refuses and its author must correct.
 */
export function getBillEditError(bill: BillState): BillEditError | null {
  if (bill.status === 'cancelled') return 'bill_cancelled';
  return bill.paidAmount > 0 && bill.paidAmount === bill.total ? 'bill_paid' : null;
}

export function getBillChangeError(
  storedBill: BillState & Pick<Bill, 'farmerId'>,
  editedBill: Pick<Bill, 'total' | 'farmerId'>,
): BillChangeError | null {
  const editError = getBillEditError(storedBill);
  if (editError !== null) return editError;
  if (storedBill.paidAmount > 0 && editedBill.farmerId !== storedBill.farmerId) {
    return 'bill_farmer_locked';
  }
  return editedBill.total < storedBill.paidAmount ? 'total_below_paid' : null;
}

export function getBillCancelError(bill: BillState): BillCancelError | null {
  if (bill.status === 'cancelled') return 'bill_cancelled';
  return bill.paidAmount > 0 ? 'bill_has_payments' : null;
}

export function getPaymentError(bill: BillState, amount: MinorUnits): PaymentError | null {
  if (bill.status === 'cancelled') return 'bill_cancelled';
  if (amount <= 0) return 'payment_not_positive';
  return amount > getBillBalance(bill) ? 'payment_exceeds_balance' : null;
}
