import { eq } from 'drizzle-orm';

import type { RecordRow } from '@/database/entities';
import { findRecord } from '@/database/rows';
import { members } from '@/database/tables/members';
import { payments } from '@/database/tables/payments';
import type { MemberContext } from '@/database/types';
import type { Farmer } from '@/domain/records';

import type { BillRow } from './queries';

export type PaymentRow = RecordRow<'payment'>;

export interface PaymentEntry {
  payment: PaymentRow;
  recordedByName: string | null;
}

export interface BillDetail {
  bill: BillRow;
  farmer: Farmer;
  /** Oldest first. Includes rejected payments, which bill.paidAmount does not count. */
  paymentEntries: PaymentEntry[];
}

export async function getBillDetail(
  { database }: MemberContext,
  { billId }: { billId: string },
): Promise<BillDetail | null> {
  const bill = await findRecord(database, 'bill', billId);
  const farmer = bill && (await findRecord(database, 'farmer', bill.farmerId));
  if (!bill || !farmer) return null;
  const paymentEntries = await database
    .select({ payment: payments, recordedByName: members.name })
    .from(payments)
    .leftJoin(members, eq(members.id, payments.recordedBy))
    .where(eq(payments.billId, billId))
    .orderBy(payments.paidOn, payments.updatedAt, payments.id);
  return { bill, farmer, paymentEntries };
}
