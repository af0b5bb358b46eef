/** Retry, Resend and Discard. The engine notices the changed queue and sends it. */
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';

import { getDefinition, type RecordReference } from '@/database/entities';
import { mediaTransfers } from '@/database/tables/mediaTransfers';
import { syncOps } from '@/database/tables/syncOps';
import type { MemberContext } from '@/database/types';

import { hasFailed } from './backoff';
import { discardRecordChanges } from './discard';
import { deleteMediaAfterCommit } from './mediaFiles';
import { createDeletePayload, isRefused, listOps, PARENT_MISSING } from './opQueue';
import { listQueueItems, type MediaQueueItem, type QueueItem } from './queueItems';
import { reconcileRecord, reconcileTransfer } from './reconcile';
import { runInScope, type WriteScope } from './scope';

const NO_BACKOFF = { attempts: 0, retryTime: null };
const UNSENT = { ...NO_BACKOFF, isRejected: false, lastError: null };

async function retryRecord(scope: WriteScope, reference: RecordReference): Promise<void> {
  const { context, transaction } = scope;
  for (const op of await listOps(transaction, reference)) {
    if (!op.isRejected) {
      await transaction.update(syncOps).set(NO_BACKOFF).where(eq(syncOps.id, op.id));
      continue;
    }
    // The server would answer the old id with the same rejection.
    const id = context.services.createId();
    const payload =
      op.kind === 'delete' ? await createDeletePayload(transaction, op.entity) : op.payload;
    await transaction
      .update(syncOps)
      .set({ ...UNSENT, id, payload })
      .where(eq(syncOps.id, op.id));
    if (op.kind === 'upsert') {
      const { table } = getDefinition(op.entity);
      await transaction.update(table).set({ lastOpId: id }).where(eq(table.id, op.entityId));
    }
  }
  await reconcileRecord(scope, reference);
}

async function requeueItem(scope: WriteScope, item: QueueItem): Promise<void> {
  if (item.type === 'record') return retryRecord(scope, item);
  await scope.transaction
    .update(mediaTransfers)
    .set(UNSENT)
    .where(eq(mediaTransfers.mediaKey, item.mediaKey));
  await reconcileTransfer(scope, item);
}

/** Queues a failed, rejected or lost item again. */
export function retryItem(context: MemberContext, item: QueueItem): Promise<void> {
  return runInScope(context, (scope) => requeueItem(scope, item));
}

/** Queues everything that a server restore lost. */
export function resendAll(context: MemberContext): Promise<void> {
  return runInScope(context, async (scope) => {
    for (const item of await listQueueItems(scope.transaction)) {
      if (item.state === 'awaitingResend') await requeueItem(scope, item);
    }
  });
}

async function requeueOps(scope: WriteScope, condition?: SQL): Promise<void> {
  const { transaction } = scope;
  const isRetriedOp = and(gt(syncOps.attempts, 0), eq(syncOps.isRejected, false), condition);
  const ops = await transaction.select().from(syncOps).where(isRetriedOp);
  if (ops.length > 0) await transaction.update(syncOps).set(NO_BACKOFF).where(isRetriedOp);
  for (const op of ops.filter(hasFailed)) await reconcileRecord(scope, op);
}

/** Call after a reply, so that only consecutive transport failures add up to "Sync failed". */
export function resetTransportAttempts(scope: WriteScope): Promise<void> {
  return requeueOps(scope, sql`${syncOps.lastError} ->> 'code' <> ${PARENT_MISSING}`);
}

/** Ends every backoff and requeues what failed for transport reasons. Op ids stay the same. */
export function requeueFailedEntries(context: MemberContext): Promise<void> {
  return runInScope(context, async (scope) => {
    const { transaction } = scope;
    await requeueOps(scope);

    const isRetriedTransfer = and(
      gt(mediaTransfers.attempts, 0),
      eq(mediaTransfers.isRejected, false),
    );
    const transfers = await transaction.select().from(mediaTransfers).where(isRetriedTransfer);
    if (transfers.length === 0) return;
    await transaction.update(mediaTransfers).set(NO_BACKOFF).where(isRetriedTransfer);
    for (const transfer of transfers.filter(hasFailed)) await reconcileTransfer(scope, transfer);
  });
}

async function discardTransfer(scope: WriteScope, item: MediaQueueItem): Promise<void> {
  const isItem = eq(mediaTransfers.mediaKey, item.mediaKey);
  const transfers = await scope.transaction.select().from(mediaTransfers).where(isItem);
  if (!transfers.some(isRefused)) return;
  await scope.transaction.delete(mediaTransfers).where(isItem);
  deleteMediaAfterCommit(scope, [item.mediaKey]);
  await reconcileTransfer(scope, item);
}

/** Does nothing when the item has been queued again since it was listed. */
export function discardItem(context: MemberContext, item: QueueItem): Promise<void> {
  return runInScope(context, async (scope) => {
    if (item.type === 'media') return discardTransfer(scope, item);
    const ops = await listOps(scope.transaction, item);
    if (ops.some(isRefused)) await discardRecordChanges(scope, item);
  });
}
