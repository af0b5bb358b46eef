import { desc, eq } from 'drizzle-orm';

import type { RecordRow } from '@/database/entities';
import { seasonCycles } from '@/database/tables/seasonCycles';
import { visits } from '@/database/tables/visits';
import type { MemberContext } from '@/database/types';
import type { CycleAnchor } from '@/domain/seasons';

export interface VisitListItem {
  visit: RecordRow<'visit'>;
  /** The cycle of visit.cycleId. */
  cycle: CycleAnchor | null;
}

interface VisitListArgs {
  owner: { farmerId: string } | { consultancyId: string };
  limit: number;
}

/** Returns the latest visit first. */
export function listVisits(
  context: MemberContext,
  { owner, limit }: VisitListArgs,
): Promise<VisitListItem[]> {
  return context.database
    .select({ visit: visits, cycle: { defoliationDate: seasonCycles.defoliationDate } })
    .from(visits)
    .leftJoin(seasonCycles, eq(seasonCycles.id, visits.cycleId))
    .where(
      'farmerId' in owner
        ? eq(visits.farmerId, owner.farmerId)
        : eq(visits.consultancyId, owner.consultancyId),
    )
    .orderBy(desc(visits.scheduledAt))
    .limit(limit);
}
