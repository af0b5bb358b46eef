import { and, asc, desc, eq, gt, or, sql } from 'drizzle-orm';

import { countWhere } from '@/database/aggregates';
import { isAnyOf } from '@/database/conditions';
import { bills } from '@/database/tables/bills';
import { farmers } from '@/database/tables/farmers';
import type { DatabaseReader, MemberContext } from '@/database/types';
import { getPlotGroupId, isSameRecipient, type Recipient } from '@/domain/farmers';
import { sumAmounts } from '@/domain/money';
import type { CalendarDate, Farmer, MinorUnits } from '@/domain/records';
import { isOpen, isOverdue, sumBalances } from '@/features/bills/conditions';

export type DueOrder = 'amount' | 'age';

export interface FarmerDue {
  farmer: Recipient & Pick<Farmer, 'plotName' | 'village' | 'lastRemindedAt'>;
  overdueBalance: MinorUnits;
  overdueCount: number;
  /** Includes the bills that are not due yet, as the reminder does. */
  balance: MinorUnits;
  /** The balance of the farmer's other plots, which the reminder includes too. */
  otherPlotsBalance: MinorUnits;
  earliestDueDate: CalendarDate;
}

/** Returns the balances of the plots linked to `recipients`. An unlinked farmer reads no bills. */
function listLinkedPlotBalances(
  reader: DatabaseReader,
  recipients: Recipient[],
): Promise<{ plot: Recipient; balance: MinorUnits }[]> {
  const { id, plotGroupId, name, phone } = farmers;
  const groupIds = recipients.map(getPlotGroupId);
  const firstPlotIds = recipients.flatMap((recipient) => recipient.plotGroupId ?? []);
  const isLinked = or(isAnyOf(plotGroupId, groupIds), isAnyOf(id, firstPlotIds));
  // A cross join keeps its left table as the outer loop.
  return reader
    .select({ plot: { id, plotGroupId, name, phone }, balance: sumBalances() })
    .from(farmers)
    .crossJoin(bills)
    .where(and(eq(bills.farmerId, id), isLinked))
    .groupBy(id);
}

/** Returns the farmers who have an overdue bill, archived ones too. */
export async function listFarmerDues(
  context: MemberContext,
  { today, order, limit }: { today: CalendarDate; order: DueOrder; limit: number },
): Promise<FarmerDue[]> {
  const { id, plotGroupId, name, plotName, village, phone, lastRemindedAt } = farmers;
  const overdueBalance = sumBalances(isOverdue(today));
  const overdueCount = countWhere(isOverdue(today));
  const earliestDueDate = sql<CalendarDate>`min(${bills.dueDate})`;
  const sortTerms =
    order === 'amount'
      ? [desc(overdueBalance), asc(earliestDueDate)]
      : [asc(earliestDueDate), desc(overdueBalance)];
  const dues = await context.database
    .select({
      farmer: { id, plotGroupId, name, plotName, village, phone, lastRemindedAt },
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

  const plotBalances = await listLinkedPlotBalances(
    context.database,
    dues.map(({ farmer }) => farmer),
  );
  return dues.map((due) => {
    const otherPlots = plotBalances.filter(
      ({ plot }) => plot.id !== due.farmer.id && isSameRecipient(plot, due.farmer),
    );
    return { ...due, otherPlotsBalance: sumAmounts(otherPlots.map(({ balance }) => balance)) };
  });
}
