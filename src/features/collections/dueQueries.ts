import { asc, desc, eq, gt, sql } from 'drizzle-orm';

import { countWhere } from '@/database/aggregates';
import { bills } from '@/database/tables/bills';
import { farmers } from '@/database/tables/farmers';
import type { MemberContext } from '@/database/types';
import type { CalendarDate, Farmer, MinorUnits } from '@/domain/records';
import { isOpen, isOverdue, sumBalances } from '@/features/bills/conditions';

export type DueOrder = 'amount' | 'age';

export interface FarmerDue {
  farmer: Pick<Farmer, 'id' | 'name' | 'plotName' | 'village' | 'phone' | 'lastRemindedAt'>;
  overdueBalance: MinorUnits;
  overdueCount: number;
  /** Includes the bills that are not due yet, as the reminder does. */
  balance: MinorUnits;
  earliestDueDate: CalendarDate;
}

/** Returns the farmers who have an overdue bill, archived ones too. */
export function listFarmerDues(
  context: MemberContext,
  { today, order, limit }: { today: CalendarDate; order: DueOrder; limit: number },
): Promise<FarmerDue[]> {
  const { id, name, plotName, village, phone, lastRemindedAt } = farmers;
  const overdueBalance = sumBalances(isOverdue(today));
  const overdueCount = countWhere(isOverdue(today));
  const earliestDueDate = sql<CalendarDate>`min(${bills.dueDate})`;
  const sortTerms =
    order === 'amount'
      ? [desc(overdueBalance), asc(earliestDueDate)]
      : [asc(earliestDueDate), desc(overdueBalance)];
  return context.database
    .select({
      farmer: { id, name, plotName, village, phone, lastRemindedAt },
      overdueBalance,
      overdueCount,
      balance: sumBalances(),
      earliestDueDate,
    })
    .from(bills)
    .innerJoin(farmers, eq(farmers.id, bills.farmerId))
    .where(isOpen())
    .groupBy(farmers.id)
    .having(gt(overdueCount, 0))
    .orderBy(...sortTerms, farmers.sortKey, farmers.id)
    .limit(limit);
}
