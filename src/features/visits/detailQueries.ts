import { and, asc, eq, gt } from 'drizzle-orm';

import type { RecordRow } from '@/database/entities';
import { findRecord } from '@/database/rows';
import { visits } from '@/database/tables/visits';
import type { MemberContext } from '@/database/types';
import { addDays, getLocalDate } from '@/domain/dates';
import type { CalendarDate, Farmer, SeasonCycle, Visit } from '@/domain/records';
import { getScheduleRange } from '@/domain/schedule';
import { getConsultancySummary, type ConsultancySummary } from '@/features/consultancies/queries';

import { getVisitCycle } from './visitCycle';

const DEFAULT_VISIT_INTERVAL_DAYS = 7;

export interface VisitDetail {
  visit: RecordRow<'visit'>;
  /** Null while the farmer has not arrived, or when unsent work has outlived them. */
  farmer: Farmer | null;
  cycle: SeasonCycle | null;
  consultancy: ConsultancySummary | null;
  consultantName: string;
  /** The farmer's first planned visit after this one. */
  nextVisit: Pick<Visit, 'id' | 'scheduledAt'> | null;
}

/** A visit saved before its season was added takes that season, for its pre-harvest warnings. */
function findCycle(context: MemberContext, visit: Visit): Promise<SeasonCycle | null> {
  if (visit.cycleId !== null) return findRecord(context.database, 'seasonCycle', visit.cycleId);
  const visitDate = getLocalDate(visit.scheduledAt);
  return getVisitCycle(context, { visitId: visit.id, farmerId: visit.farmerId, visitDate });
}

export async function getVisitDetail(
  context: MemberContext,
  { visitId }: { visitId: string },
): Promise<VisitDetail | null> {
  const { database } = context;
  const visit = await findRecord(database, 'visit', visitId);
  if (visit === null) return null;
  const { farmerId, consultancyId } = visit;

  const [nextVisit = null] = await database
    .select({ id: visits.id, scheduledAt: visits.scheduledAt })
    .from(visits)
    .where(
      and(
        eq(visits.farmerId, farmerId),
        gt(visits.scheduledAt, visit.scheduledAt),
        eq(visits.status, 'planned'),
      ),
    )
    .orderBy(asc(visits.scheduledAt))
    .limit(1);
  return {
    visit,
    farmer: await findRecord(database, 'farmer', farmerId),
    cycle: await findCycle(context, visit),
    consultancy: consultancyId ? await getConsultancySummary(context, { consultancyId }) : null,
    consultantName: (await findRecord(database, 'member', visit.memberId))?.name ?? '',
    nextVisit,
  };
}

/** The day after the schedule ends, or a week after a visit without one. Never before tomorrow. */
export function proposeNextVisitDate(visit: Visit, today: CalendarDate): CalendarDate {
  const range = getScheduleRange(visit);
  const date = range
    ? addDays(range.endDate, 1)
    : addDays(getLocalDate(visit.scheduledAt), DEFAULT_VISIT_INTERVAL_DAYS);
  return date > today ? date : addDays(today, 1);
}
