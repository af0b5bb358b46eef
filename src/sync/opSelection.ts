/** Decides which queued ops may be sent, and how many fit in a request. */
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';

import { mediaTransfers } from '@/database/tables/mediaTransfers';
import { serverCopies } from '@/database/tables/serverCopies';
import { syncOps, type SyncOp } from '@/database/tables/syncOps';
import type { DatabaseReader } from '@/database/types';
import { MAX_OPS_PER_REQUEST, MAX_REQUEST_BYTES } from '@/domain/limits';

import { isDue } from './backoff';
import { PARENT_MISSING } from './opQueue';

const BATCH_LIMITS = { opCount: MAX_OPS_PER_REQUEST, byteCount: MAX_REQUEST_BYTES / 4 };
/** For ops that have failed before, in case the link is too slow for a whole batch. */
const RETRY_LIMITS = { opCount: 25, byteCount: 32_000 };

export interface OpSummary extends Omit<SyncOp, 'payload' | 'record'> {
  byteCount: number;
  /** The server does not have the op's record. */
  isCreate: boolean;
}

export function listOpSummaries(reader: DatabaseReader): Promise<OpSummary[]> {
  const { payload, record, ...columns } = getTableColumns(syncOps);
  return reader
    .select({
      ...columns,
      byteCount: sql<number>`length(cast(${payload} as blob))`,
      isCreate: isNull(serverCopies.record).mapWith(Boolean),
    })
    .from(syncOps)
    .leftJoin(
      serverCopies,
      and(eq(serverCopies.entity, syncOps.entity), eq(serverCopies.entityId, syncOps.entityId)),
    )
    .orderBy(syncOps.sequence);
}

export async function listUnsentLogoKeys(reader: DatabaseReader): Promise<string[]> {
  const transfers = await reader
    .select({ mediaKey: mediaTransfers.mediaKey })
    .from(mediaTransfers)
    .where(eq(mediaTransfers.kind, 'uploadLogo'));
  return transfers.map((transfer) => transfer.mediaKey);
}

/**
 * Returns, in order, the ops that wait for nothing outside the result. An op may follow its
 * parent's create in one request, because the server answers parent_missing if that fails.
 * An op in backoff stays in the result, so that a later op never overtakes it.
 */
export function selectSendableOps(
  ops: readonly OpSummary[],
  unsentLogoKeys: readonly string[],
  nowTime: number,
): OpSummary[] {
  const createdIds = ops.filter((op) => op.isCreate).map((op) => op.entityId);
  const unacceptedIds = new Set([...createdIds, ...unsentLogoKeys]);
  const selectedIds = new Set<string>();
  const blockedIds = new Set<string>();

  function isBlocked(op: OpSummary): boolean {
    if (op.isRejected || blockedIds.has(op.entityId)) return true;
    if (op.parentIds.some((id) => unacceptedIds.has(id) && !selectedIds.has(id))) return true;
    if (op.lastError?.code !== PARENT_MISSING || isDue(op, nowTime)) return false;
    return ![op.entityId, ...op.parentIds].some((id) => selectedIds.has(id));
  }

  const sendableOps: OpSummary[] = [];
  for (const op of ops) {
    if (isBlocked(op)) {
      blockedIds.add(op.entityId);
    } else {
      selectedIds.add(op.entityId);
      sendableOps.push(op);
    }
  }
  return sendableOps;
}

/** Returns the first ops that fit in one request, and always at least one. */
export function takeBatch(sendableOps: readonly OpSummary[]): OpSummary[] {
  const limits = sendableOps[0]?.lastError ? RETRY_LIMITS : BATCH_LIMITS;
  const batch: OpSummary[] = [];
  let byteCount = 0;
  for (const op of sendableOps.slice(0, limits.opCount)) {
    byteCount += op.byteCount;
    if (batch.length > 0 && byteCount > limits.byteCount) break;
    batch.push(op);
  }
  return batch;
}
