import { and, asc, desc, eq } from 'drizzle-orm';

import { isAnyOf } from '@/database/conditions';
import type { RecordRow } from '@/database/entities';
import { seasonCycles } from '@/database/tables/seasonCycles';
import type { DatabaseReader, MemberContext } from '@/database/types';

export type CycleRow = RecordRow<'seasonCycle'>;

/** Until the next sync a farmer may have two active cycles. The later edit, which wins, is first. */
export function listActiveCycles(
  reader: DatabaseReader,
  farmerIds: readonly string[],
): Promise<CycleRow[]> {
  return reader
    .select()
    .from(seasonCycles)
    .where(and(isAnyOf(seasonCycles.farmerId, farmerIds), eq(seasonCycles.status, 'active')))
    .orderBy(desc(seasonCycles.updatedAt));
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
