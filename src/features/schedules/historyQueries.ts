/** Reads of earlier visits. Each is bounded by one farmer or by a fixed number of visits. */
import { and, desc, eq, gte, isNotNull, lt, ne, sql, type SQL } from 'drizzle-orm';

import { containsText } from '@/database/conditions';
import { farmers } from '@/database/tables/farmers';
import { seasonCycles } from '@/database/tables/seasonCycles';
import { visits } from '@/database/tables/visits';
import type { DatabaseReader, MemberContext } from '@/database/types';
import { getDayBounds, getLocalDate } from '@/domain/dates';
import { getFarmerDisplayName } from '@/domain/farmers';
import type { CalendarDate, PrescriptionLine } from '@/domain/records';
import type { Schedule } from '@/domain/schedule';

const RECENT_VISIT_COUNT = 100;
export const DOSE_HISTORY_VISIT_COUNT = 4000;

export interface PastSchedule extends Schedule {
  visitId: string;
  visitDate: CalendarDate;
  farmerName: string;
  crop: string;
}

export interface LastPrescription extends Omit<PastSchedule, keyof Schedule> {
  line: PrescriptionLine;
}

interface HistoryScope {
  /** The visit being edited, whose stored lines may be the ones under correction. */
  excludedVisitId: string | null;
}

/** Only a done visit counts as prescribed: a planned one is a draft. */
function isPrescribed({ excludedVisitId }: HistoryScope): SQL | undefined {
  return and(
    eq(visits.status, 'done'),
    isNotNull(visits.scheduleEndDate),
    excludedVisitId === null ? undefined : ne(visits.id, excludedVisitId),
  );
}

function isAmongLatestVisits(reader: DatabaseReader, visitCount: number): SQL {
  const oldestInstant = reader
    .select({ scheduledAt: visits.scheduledAt })
    .from(visits)
    .where(eq(visits.status, 'done'))
    .orderBy(desc(visits.scheduledAt))
    .limit(1)
    .offset(visitCount - 1);
  return gte(visits.scheduledAt, sql`coalesce(${oldestInstant}, '')`);
}

async function selectPastSchedules(
  reader: DatabaseReader,
  condition: SQL | undefined,
  limit: number,
): Promise<PastSchedule[]> {
  const rows = await reader
    .select({
      visitId: visits.id,
      scheduledAt: visits.scheduledAt,
      lines: visits.lines,
      instructions: visits.instructions,
      farmer: { name: farmers.name, plotName: farmers.plotName, crop: farmers.crop },
      cycleCrop: seasonCycles.crop,
    })
    .from(visits)
    .innerJoin(farmers, eq(farmers.id, visits.farmerId))
    .leftJoin(seasonCycles, eq(seasonCycles.id, visits.cycleId))
    .where(condition)
    .orderBy(desc(visits.scheduledAt))
    .limit(limit);
  return rows.map(({ scheduledAt, farmer, cycleCrop, ...schedule }) => ({
    ...schedule,
    visitDate: getLocalDate(scheduledAt),
    farmerName: getFarmerDisplayName(farmer),
    crop: cycleCrop || farmer.crop,
  }));
}

/** Returns the variants of the latest visits, the most recently prescribed first. */
export async function listRecentVariantIds({ database }: MemberContext): Promise<string[]> {
  const rows = await database
    .select({ lines: visits.lines })
    .from(visits)
    .where(and(eq(visits.status, 'done'), isAmongLatestVisits(database, RECENT_VISIT_COUNT)))
    .orderBy(desc(visits.scheduledAt))
    .limit(RECENT_VISIT_COUNT);
  return [...new Set(rows.flatMap((row) => row.lines.map((line) => line.variantId)))];
}

/** Returns null when none of the latest DOSE_HISTORY_VISIT_COUNT done visits has the variant. */
export async function getLastPrescription(
  { database }: MemberContext,
  { variantId, ...scope }: HistoryScope & { variantId: string },
): Promise<LastPrescription | null> {
  const condition = and(
    isPrescribed(scope),
    isAmongLatestVisits(database, DOSE_HISTORY_VISIT_COUNT),
    containsText(visits.lines, variantId),
  );
  const [pastSchedule] = await selectPastSchedules(database, condition, 1);
  if (!pastSchedule) return null;
  const { lines, instructions, ...source } = pastSchedule;
  const line = lines.filter((candidate) => candidate.variantId === variantId).at(-1);
  return line ? { ...source, line } : null;
}

export interface FarmerScope extends HistoryScope {
  farmerId: string | null;
}

/** Returns a farmer's schedules up to and including `endDate`, the latest first. */
export async function listPastSchedules(
  { database }: MemberContext,
  { farmerId, endDate, limit, ...scope }: FarmerScope & { endDate: CalendarDate; limit: number },
): Promise<PastSchedule[]> {
  if (farmerId === null) return [];
  const condition = and(
    eq(visits.farmerId, farmerId),
    lt(visits.scheduledAt, getDayBounds(endDate).end),
    isPrescribed(scope),
  );
  return selectPastSchedules(database, condition, limit);
}

/**
 * Merges the farmer's schedules that have not ended by `today`. The latest alone is not enough:
 * one line of phone advice would hide the field visit's schedule before it.
 */
export async function getRunningSchedule(
  { database }: MemberContext,
  { farmerId, today, ...scope }: FarmerScope & { today: CalendarDate },
): Promise<Schedule> {
  if (farmerId === null) return { lines: [], instructions: [] };
  const rows = await database
    .select({ lines: visits.lines, instructions: visits.instructions })
    .from(visits)
    .where(
      and(eq(visits.farmerId, farmerId), gte(visits.scheduleEndDate, today), isPrescribed(scope)),
    );
  return {
    lines: rows.flatMap((row) => row.lines),
    instructions: rows.flatMap((row) => row.instructions),
  };
}
