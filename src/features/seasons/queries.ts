import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';

import { isAnyOf } from '@/database/conditions';
import type { RecordRow } from '@/database/entities';
import { findRecord } from '@/database/rows';
import { farmers } from '@/database/tables/farmers';
import { seasonCycles } from '@/database/tables/seasonCycles';
import type { DatabaseReader, MemberContext } from '@/database/types';
import { groupBy } from '@/domain/groupBy';
import type { CalendarDate, Farmer } from '@/domain/records';

export type CycleRow = RecordRow<'seasonCycle'>;

const IS_ACTIVE = eq(seasonCycles.status, 'active');
/** Until the next sync a farmer may have two active cycles. The later edit, which wins, is first. */
const LATEST_EDIT_FIRST = desc(seasonCycles.updatedAt);

export function listActiveCycles(
  reader: DatabaseReader,
  farmerIds: readonly string[],
): Promise<CycleRow[]> {
  return reader
    .select()
    .from(seasonCycles)
    .where(and(isAnyOf(seasonCycles.farmerId, farmerIds), IS_ACTIVE))
    .orderBy(LATEST_EDIT_FIRST);
}

/** A field for a query on `farmers`: the defoliationDate of the active cycle, or null. */
export function selectDayZero(reader: DatabaseReader): SQL<CalendarDate | null> {
  return sql`${reader
    .select({ dayZero: seasonCycles.defoliationDate })
    .from(seasonCycles)
    .where(and(eq(seasonCycles.farmerId, farmers.id), IS_ACTIVE))
    .orderBy(LATEST_EDIT_FIRST)
    .limit(1)}`;
}

/** Omits the farmers who have no active cycle. */
export async function getActiveCyclesByFarmer(
  reader: DatabaseReader,
  farmerIds: readonly string[],
): Promise<Map<string, CycleRow>> {
  const cyclesByFarmer = groupBy(
    await listActiveCycles(reader, farmerIds),
    (cycle) => cycle.farmerId,
  );
  return new Map([...cyclesByFarmer].map(([farmerId, [cycle]]) => [farmerId, cycle]));
}

export async function getActiveCycle(
  context: MemberContext,
  { farmerId }: { farmerId: string },
): Promise<CycleRow | null> {
  const [cycle] = await listActiveCycles(context.database, [farmerId]);
  return cycle ?? null;
}

/** Returns the active cycle first, then the latest. */
export function listCycles(
  context: MemberContext,
  { farmerId }: { farmerId: string },
): Promise<CycleRow[]> {
  return context.database
    .select()
    .from(seasonCycles)
    .where(eq(seasonCycles.farmerId, farmerId))
    .orderBy(
      desc(eq(seasonCycles.status, 'active')),
      desc(seasonCycles.defoliationDate),
      asc(seasonCycles.id),
    );
}

export interface CycleFormSource {
  farmer: Farmer;
  editedCycle: CycleRow | null;
  latestCycle: CycleRow | null;
}

export async function getCycleFormSource(
  context: MemberContext,
  { farmerId, cycleId }: { farmerId: string; cycleId?: string },
): Promise<CycleFormSource | null> {
  const farmer = await findRecord(context.database, 'farmer', farmerId);
  const cycles = await listCycles(context, { farmerId });
  const editedCycle = cycles.find((cycle) => cycle.id === cycleId) ?? null;
  if (farmer === null || (cycleId && editedCycle === null)) return null;
  return { farmer, editedCycle, latestCycle: cycles[0] ?? null };
}
