import { and, eq, sql } from 'drizzle-orm';

import { getBillStatus } from '@/domain/bills';

import { isAnyOf } from './conditions';
import { bills } from './tables/bills';
import { payments } from './tables/payments';
import type { Transaction } from './types';

/**
 * Sets each bill's paidAmount to the sum of its payment rows that are not rejected, so that a
 * payment counts once whether it is pending, synced, or already included in a pulled bill.
 */
export async function updateBillBalances(
  transaction: Transaction,
  billIds: readonly string[],
): Promise<void> {
  const rows = await transaction
    .select({
      id: bills.id,
      total: bills.total,
      status: bills.status,
      storedPaidAmount: bills.paidAmount,
      paidAmount: sql<number>`coalesce(sum(${payments.amount}), 0)`,
    })
    .from(bills)
    .leftJoin(payments, and(eq(payments.billId, bills.id), eq(payments.isRejected, false)))
    .where(isAnyOf(bills.id, billIds))
    .groupBy(bills.id);

  const updates = rows
    .filter((row) => row.paidAmount !== row.storedPaidAmount || getBillStatus(row) !== row.status)
    .map((row) => [row.id, row.paidAmount, getBillStatus(row)]);
  if (updates.length === 0) return;

  await transaction
    .update(bills)
    .set({ paidAmount: sql`updates.value ->> 1`, status: sql`updates.value ->> 2` })
    .from(sql`json_each(${JSON.stringify(updates)}) as updates`)
    .where(eq(bills.id, sql`updates.value ->> 0`));
}
