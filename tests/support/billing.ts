import { randomUUID } from 'node:crypto';

import { findRecord } from '@/database/rows';
import type { MemberContext } from '@/database/types';
import type { Bill, MinorUnits } from '@/domain/records';
import type { BillInput } from '@/features/bills/billSchema';
import type { PaymentInput } from '@/features/bills/paymentSchema';
import type { BillRow } from '@/features/bills/queries';

import { buildBill, buildBillLine, getDateFromToday } from './builders';

/** A bill with one line and no discount. */
export function buildBillOfTotal(
  total: MinorUnits,
  fields: Partial<Bill> & Pick<Bill, 'farmerId'>,
): Bill {
  return buildBill({ lines: [buildBillLine({ rate: total })], ...fields });
}

/** What the Bill Form submits for a new bill of 1,000.00. */
export function buildBillInput(fields: Partial<BillInput> & Pick<Bill, 'farmerId'>): BillInput {
  return {
    id: randomUUID(),
    baseOpId: null,
    consultancyId: null,
    issueDate: getDateFromToday(),
    dueDate: getDateFromToday(15),
    lines: [buildBillLine()],
    discountType: 'none',
    discountValue: '0',
    ...fields,
  };
}

export function buildPaymentInput(amount: MinorUnits): PaymentInput {
  return { id: randomUUID(), amount, method: 'cash', paidOn: getDateFromToday(), reference: '' };
}

export function readBill(context: MemberContext, billId: string): Promise<BillRow | null> {
  return findRecord(context.database, 'bill', billId);
}
