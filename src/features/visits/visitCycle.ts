import { and, asc, eq } from 'drizzle-orm';

import { findRecord } from '@/database/rows';
import { seasonCycles } from '@/database/tables/seasonCycles';
import type { DatabaseReader, MemberContext } from '@/database/types';
import { getLocalDate } from '@/domain/dates';
import type { CalendarDate, SeasonCycle, Visit } from '@/domain/records';
import { listActiveCycles } from '@/features/seasons/queries';

/** Returns the active cycle, or between seasons the first planned one. */
async function findCurrentCycle(
  reader: DatabaseReader,
  farmerId: string,
): Promise<SeasonCycle | null> {
  const [activeCycle] = await listActiveCycles(reader, [farmerId]);
  if (activeCycle) return activeCycle;
  const [plannedCycle] = await reader
    .select()
    .from(seasonCycles)
    .where(and(eq(seasonCycles.farmerId, farmerId), eq(seasonCycles.status, 'planned')))
    .orderBy(asc(seasonCycles.defoliationDate));
  return plannedCycle ?? null;
}

/**
 * A stored visit keeps its cycle, so that its day numbers survive later seasons. Only a planned
 * visit, or one without a cycle, joins the current cycle, and not when it is a past visit from
 * before that cycle's day 0.
 */
export async function resolveCycleId(
  reader: DatabaseReader,
  {
    farmerId,
    visitDate,
    today,
  }: { farmerId: string; visitDate: CalendarDate; today: CalendarDate },
  storedVisit: Visit | null,
): Promise<string | null> {
  const currentCycle = await findCurrentCycle(reader, farmerId);
  if (storedVisit?.farmerId !== farmerId) return currentCycle?.id ?? null;
  const canChangeCycle = storedVisit.status === 'planned' || storedVisit.cycleId === null;
  if (!canChangeCycle || currentCycle === null) return storedVisit.cycleId;
  const precedesCycle = visitDate < today && visitDate < currentCycle.defoliationDate;
  return precedesCycle ? storedVisit.cycleId : currentCycle.id;
}

/** Returns the cycle that saving the form would store. */
export async function getVisitCycle(
  { database, services }: MemberContext,
  args: { visitId: string; farmerId: string | null; visitDate: CalendarDate },
): Promise<SeasonCycle | null> {
  const { visitId, farmerId, visitDate } = args;
  if (farmerId === null) return null;
  const storedVisit = await findRecord(database, 'visit', visitId);
  const today = getLocalDate(services.clock.getNow());
  const cycleId = await resolveCycleId(database, { farmerId, visitDate, today }, storedVisit);
  return cycleId === null ? null : findRecord(database, 'seasonCycle', cycleId);
}
