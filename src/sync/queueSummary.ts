import { count, sql } from 'drizzle-orm';

import { mediaTransfers } from '@/database/tables/mediaTransfers';
import { syncOps } from '@/database/tables/syncOps';
import type { DatabaseReader } from '@/database/types';
import type { Instant } from '@/domain/records';

import { MAX_ATTEMPTS } from './backoff';

export interface QueueSummary {
  /** Records and media transfers that wait to be sent. A record counts once for all its ops. */
  pendingCount: number;
  /** Those that were rejected, used up their attempts or await Resend. */
  failedCount: number;
  oldestUnsentAt: Instant | null;
}

export async function readQueueSummary(reader: DatabaseReader): Promise<QueueSummary> {
  const isFailed = sql`"isRejected" or "attempts" >= ${MAX_ATTEMPTS}`;
  const [summary] = await reader
    .select({
      itemCount: count(),
      failedCount: sql<number>`coalesce(sum("isFailed"), 0)`,
      oldestUnsentAt: sql<Instant | null>`min("queuedAt")`,
    })
    .from(
      sql`(select max(${isFailed}) as "isFailed", min("queuedAt") as "queuedAt"
           from ${syncOps} group by "entityId"
           union all select ${isFailed}, "queuedAt" from ${mediaTransfers})`,
    );
  const { itemCount = 0, failedCount = 0, oldestUnsentAt = null } = summary ?? {};
  return { pendingCount: itemCount - failedCount, failedCount, oldestUnsentAt };
}
