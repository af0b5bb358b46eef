/** The SQL counterparts of the balance and overdue rules in '@/domain/bills'. */
import { inArray, sql, type SQL } from 'drizzle-orm';

import { bills } from '@/database/tables/bills';
import type { CalendarDate, MinorUnits } from '@/domain/records';

/** Matches a bill that has a balance. */
export function isOpen(): SQL {
  return inArray(bills.status, ['unpaid', 'partial']);
}

export function isOverdue(today: CalendarDate): SQL {
  return sql`(${isOpen()} and ${bills.dueDate} < ${today})`;
}

/** Sums the balances of the selected bills that also match `condition`. No rows give 0. */
export function sumBalances(condition: SQL = isOpen()): SQL<MinorUnits> {
  const balance = sql`${bills.total} - ${bills.paidAmount}`;
  return sql<MinorUnits>`coalesce(sum(${balance}) filter (where ${isOpen()} and ${condition}), 0)`;
}
