import { and, asc, eq, exists, gte, lt, ne, sql, type SQL } from 'drizzle-orm';

import type { RecordRow } from '@/database/entities';
import { farmers } from '@/database/tables/farmers';
import { members } from '@/database/tables/members';
import { seasonCycles } from '@/database/tables/seasonCycles';
import { visits } from '@/database/tables/visits';
import type { DatabaseReader, MemberContext } from '@/database/types';
import { addDays, countDaysBetween, getDayBounds, type DateRange } from '@/domain/dates';
import type { CalendarDate, Farmer } from '@/domain/records';
import type { CycleAnchor } from '@/domain/seasons';

import { isVisitInRange, matchesMember } from './conditions';

export interface VisitSummary {
  visit: Pick<
    RecordRow<'visit'>,
    'id' | 'scheduledAt' | 'status' | 'visitType' | 'memberId' | 'syncStatus'
  >;
  farmer: Pick<Farmer, 'name' | 'plotName' | 'village' | 'crop' | 'phone'>;
  cycle: CycleAnchor | null;
  memberName: string | null;
}

export function selectVisitSummaries(
  reader: DatabaseReader,
  { condition, order, limit }: { condition: SQL | undefined; order: SQL[]; limit: number },
): Promise<VisitSummary[]> {
  const { id, scheduledAt, status, visitType, memberId, syncStatus } = visits;
  const { name, plotName, village, crop, phone } = farmers;
  return reader
    .select({
      visit: { id, scheduledAt, status, visitType, memberId, syncStatus },
      farmer: { name, plotName, village, crop, phone },
      cycle: { defoliationDate: seasonCycles.defoliationDate },
      memberName: members.name,
    })
    .from(visits)
    .innerJoin(farmers, eq(farmers.id, visits.farmerId))
    .leftJoin(seasonCycles, eq(seasonCycles.id, visits.cycleId))
    .leftJoin(members, eq(members.id, visits.memberId))
    .where(condition)
    .orderBy(...order, id)
    .limit(limit);
}

/** Returns the earliest visit first, cancelled ones included. */
export function listDayVisits(
  context: MemberContext,
  { date, memberId, limit }: { date: CalendarDate; memberId: string | null; limit: number },
): Promise<VisitSummary[]> {
  return selectVisitSummaries(context.database, {
    condition: and(
      isVisitInRange({ startDate: date, endDate: date }),
      matchesMember(visits.memberId, memberId),
    ),
    order: [asc(visits.scheduledAt)],
    limit,
  });
}

/** Lists the local dates that have a planned or done visit, with one index lookup per date. */
export async function listVisitDates(
  { database }: MemberContext,
  { range, memberId }: { range: DateRange; memberId: string | null },
): Promise<CalendarDate[]> {
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  const days = Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(range.startDate, index);
    return { date, ...getDayBounds(date) };
  });
  const dayVisits = database
    .select({ farmerId: visits.farmerId })
    .from(visits)
    .innerJoin(farmers, eq(farmers.id, visits.farmerId))
    .where(
      and(
        gte(visits.scheduledAt, sql`day.value ->> 'start'`),
        lt(visits.scheduledAt, sql`day.value ->> 'end'`),
        ne(visits.status, 'cancelled'),
        matchesMember(visits.memberId, memberId),
      ),
    );
  const rows = await database
    .select({ date: sql<CalendarDate>`day.value ->> 'date'` })
    .from(sql`json_each(${JSON.stringify(days)}) as day`)
    .where(exists(dayVisits));
  return rows.map((row) => row.date);
}
