import { and, eq, gte, isNull, ne, or } from 'drizzle-orm';

import { visits } from '@/database/tables/visits';
import type { MemberContext } from '@/database/types';
import { getVariantName } from '@/domain/catalog';
import { compareDates } from '@/domain/dates';
import { checkPreHarvestInterval } from '@/domain/preHarvest';
import type { CalendarDate, SeasonCycle } from '@/domain/records';
import { listVariantPaths } from '@/features/schedules/variantQueries';

export type CheckedCycle = Pick<SeasonCycle, 'id' | 'farmerId' | 'crop' | 'expectedHarvestDate'>;

export interface IntervalConflict {
  visitId: string;
  lineId: string;
  variantName: string;
  scheduledDate: CalendarDate;
  intervalDays: number;
  daysToHarvest: number;
}

export interface UpcomingLineCheck {
  /** The lines inside their pre-harvest interval, earliest first. */
  conflicts: IntervalConflict[];
  /** The lines that lack an interval for the crop, or that fall after the harvest. */
  uncheckedCount: number;
}

/** Checks the lines from `today` on. Visits without a cycle count, since the orchard is the same. */
export async function checkUpcomingLines(
  context: MemberContext,
  { cycle, today }: { cycle: CheckedCycle; today: CalendarDate },
): Promise<UpcomingLineCheck> {
  const upcomingVisits = await context.database
    .select({ id: visits.id, lines: visits.lines })
    .from(visits)
    .where(
      and(
        eq(visits.farmerId, cycle.farmerId),
        or(eq(visits.cycleId, cycle.id), isNull(visits.cycleId)),
        ne(visits.status, 'cancelled'),
        gte(visits.scheduleEndDate, today),
      ),
    );
  const lines = upcomingVisits
    .flatMap((visit) => visit.lines.map((line) => ({ ...line, visitId: visit.id })))
    .filter((line) => line.scheduledDate >= today)
    .sort((first, second) => compareDates(first.scheduledDate, second.scheduledDate));
  const variantIds = lines.map((line) => line.variantId);
  const variantPaths = await listVariantPaths(context.database, variantIds);

  const result: UpcomingLineCheck = { conflicts: [], uncheckedCount: 0 };
  for (const { id: lineId, visitId, variantId, scheduledDate } of lines) {
    const path = variantPaths.get(variantId);
    const intervals = path?.subProduct.preHarvestIntervals ?? [];
    const check = checkPreHarvestInterval(scheduledDate, intervals, cycle);
    if (!path || check.status === 'notChecked') {
      result.uncheckedCount += 1;
    } else if (check.status === 'inside') {
      const { intervalDays, daysToHarvest } = check;
      const variantName = getVariantName(path);
      result.conflicts.push({
        visitId,
        lineId,
        variantName,
        scheduledDate,
        intervalDays,
        daysToHarvest,
      });
    }
  }
  return result;
}
