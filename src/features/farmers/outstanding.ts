import { eq } from 'drizzle-orm';

import { bills } from '@/database/tables/bills';
import type { MemberContext } from '@/database/types';
import { getOutstandingBalance, isBillOverdue } from '@/domain/bills';
import type { CalendarDate, MinorUnits } from '@/domain/records';

export interface OutstandingSummary {
  balance: MinorUnits;
  overdueCount: number;
}

export async function getOutstandingSummary(
  context: MemberContext,
  { farmerId, today }: { farmerId: string; today: CalendarDate },
): Promise<OutstandingSummary> {
  const { status, total, paidAmount, dueDate } = bills;
  const rows = await context.database
    .select({ status, total, paidAmount, dueDate })
    .from(bills)
    .where(eq(bills.farmerId, farmerId));
  return {
    balance: getOutstandingBalance(rows),
    overdueCount: rows.filter((bill) => isBillOverdue(bill, today)).length,
  };
}
