import { and, desc, eq, sql } from 'drizzle-orm';

import { findRecord } from '@/database/rows';
import { visits } from '@/database/tables/visits';
import type { MemberContext } from '@/database/types';
import type { PurchaseInputs } from '@/domain/purchases';

/** The farmer's area and tree count, and the volumes of their last done visit that has any. */
export async function getPurchaseSuggestions(
  { database }: MemberContext,
  { farmerId }: { farmerId: string | null },
): Promise<PurchaseInputs | null> {
  const farmer = farmerId === null ? null : await findRecord(database, 'farmer', farmerId);
  if (farmer === null) return null;
  const [lastVisit] = await database
    .select({ waterVolumes: visits.waterVolumes })
    .from(visits)
    .where(
      and(
        eq(visits.farmerId, farmer.id),
        eq(visits.status, 'done'),
        sql`json_array_length(${visits.waterVolumes}) > 0`,
      ),
    )
    .orderBy(desc(visits.scheduledAt))
    .limit(1);
  return {
    treatedAreaAcres: farmer.areaAcres,
    treatedTreeCount: farmer.treeCount === 0 ? null : farmer.treeCount,
    waterVolumes: lastVisit?.waterVolumes ?? [],
  };
}
