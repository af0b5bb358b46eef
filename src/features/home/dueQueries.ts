import { and, eq, gte, isNull, lte, max, notExists, or, sql } from 'drizzle-orm';

import { farmers } from '@/database/tables/farmers';
import { seasonCycles } from '@/database/tables/seasonCycles';
import { visits } from '@/database/tables/visits';
import type { MemberContext } from '@/database/types';
import { addDays, getDayBounds } from '@/domain/dates';
import type { CalendarDate, Farmer, Instant } from '@/domain/records';
import type { CycleAnchor } from '@/domain/seasons';
import { getActiveCyclesByFarmer } from '@/features/seasons/queries';

/** A farmer is due from this many days before the last date of their schedule. */
export const DUE_LEAD_DAY_COUNT = 3;

export interface DueFarmer {
  farmer: Pick<Farmer, 'id' | 'name' | 'plotName'>;
  cycle: CycleAnchor | null;
  scheduleEndDate: CalendarDate | null;
  lastVisitAt: Instant | null;
}

/**
 * Lists the farmers in an active season whose schedule is ending, ended or absent, with the end
 * nearest to today first. A visit planned for today or later excludes a farmer, but a missed
 * visit does not.
 */
export async function listDueFarmers(
  { database }: MemberContext,
  { today, limit }: { today: CalendarDate; limit: number },
): Promise<DueFarmer[]> {
  const isFarmersVisit = eq(visits.farmerId, farmers.id);
  const isDone = eq(visits.status, 'done');
  const upcomingVisits = database
    .select({ farmerId: visits.farmerId })
    .from(visits)
    .where(
      and(
        isFarmersVisit,
        gte(visits.scheduledAt, getDayBounds(today).start),
        eq(visits.status, 'planned'),
      ),
    );
  const scheduleEndDate = max(visits.scheduleEndDate);
  const daysFromToday = sql`abs(julianday(${scheduleEndDate}) - julianday(${today}))`;

  // A cross join keeps the active cycles as the outer loop, so past seasons' farmers are not read.
  const { id, name, plotName } = farmers;
  const rows = await database
    .select({
      farmer: { id, name, plotName },
      scheduleEndDate,
      lastVisitAt: max(visits.scheduledAt),
    })
    .from(seasonCycles)
    .crossJoin(farmers)
    .leftJoin(visits, and(isFarmersVisit, isDone))
    .where(
      and(
        eq(seasonCycles.status, 'active'),
        eq(id, seasonCycles.farmerId),
        eq(farmers.archived, false),
        notExists(upcomingVisits),
      ),
    )
    .groupBy(seasonCycles.farmerId)
    .having(or(isNull(scheduleEndDate), lte(scheduleEndDate, addDays(today, DUE_LEAD_DAY_COUNT))))
    .orderBy(sql`${daysFromToday} nulls last`, farmers.sortKey, id)
    .limit(limit);

  const farmerIds = rows.map((row) => row.farmer.id);
  const cyclesByFarmer = await getActiveCyclesByFarmer(database, farmerIds);
  return rows.map((row) => ({ ...row, cycle: cyclesByFarmer.get(row.farmer.id) ?? null }));
}
