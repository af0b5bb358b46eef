import { countDistinct, inArray } from 'drizzle-orm';

import { syncOps } from '@/database/tables/syncOps';
import type { MemberContext } from '@/database/types';

/** Counts the records whose latest change an export would lack. */
export async function countUnsentRecords({ database }: MemberContext): Promise<number> {
  const [row] = await database
    .select({ recordCount: countDistinct(syncOps.entityId) })
    .from(syncOps)
    .where(inArray(syncOps.entity, ['farmer', 'visit', 'bill', 'payment']));
  return row?.recordCount ?? 0;
}
