/** Stores what the server answered to an op. */
import { eq } from 'drizzle-orm';

import { getDefinition, type AnyRecord } from '@/database/entities';
import type { SyncError } from '@/database/queueColumns';
import { losingVersions } from '@/database/tables/losingVersions';
import type { ServerCopy } from '@/database/tables/serverCopies';
import { syncOps, type SyncOp } from '@/database/tables/syncOps';

import { countAttempt, markRejected } from './backoff';
import { deleteMediaAfterCommit } from './mediaFiles';
import { dropVisitTransfers, enqueueTransfer, getPhotoKeys } from './mediaQueue';
import { isOpOf, listOps, PARENT_MISSING } from './opQueue';
import { reconcileRecord } from './reconcile';
import { getCurrentInstant, getCurrentTime, type WriteScope } from './scope';
import { applyServerChanges } from './serverChanges';
import { findServerCopy, listCopiesDeletedWith, updateServerCopy } from './serverCopies';

export type OpResult =
  | { status: 'accepted' | 'conflict'; record: AnyRecord | null }
  | { status: 'rejected'; error: SyncError };

async function applyRejection(scope: WriteScope, op: SyncOp, error: SyncError): Promise<void> {
  const { context, transaction } = scope;
  // A later edit holds the whole record, and may already have corrected it.
  const isSuperseded = (await listOps(transaction, op)).some(
    ({ sequence, kind }) => sequence > op.sequence && kind !== 'patch',
  );
  if (isSuperseded) {
    await transaction.delete(syncOps).where(eq(syncOps.id, op.id));
  } else {
    const changes =
      error.code === PARENT_MISSING
        ? countAttempt(op, error, getCurrentTime(context))
        : markRejected(error);
    await transaction.update(syncOps).set(changes).where(eq(syncOps.id, op.id));
  }
  await reconcileRecord(scope, op);
}

/** True when the server keeps the record under another farmer than the deleted one. */
function isUnderOtherFarmer({ entity, record, deletedWithId }: ServerCopy): boolean {
  const { owner } = getDefinition(entity);
  if (record === null || owner?.entity !== 'farmer') return false;
  return (record as AnyRecord)[owner.field] !== deletedWithId;
}

/** Drops what lay under a record that the server has deleted, and clears its photos. */
async function completeDelete(scope: WriteScope, op: SyncOp): Promise<void> {
  const { transaction } = scope;
  for (const copy of await listCopiesDeletedWith(transaction, op.entityId)) {
    await transaction.delete(syncOps).where(isOpOf(copy));
    if (isUnderOtherFarmer(copy)) continue;
    await updateServerCopy(transaction, copy, { record: null });
    await dropVisitTransfers(scope, copy.entityId);
    deleteMediaAfterCommit(scope, getPhotoKeys(copy.record));
  }

  const serverRecord = (await findServerCopy(transaction, op))?.record ?? null;
  const photoKeys = new Set([
    ...getPhotoKeys(op.record),
    ...getPhotoKeys(serverRecord),
    ...(await dropVisitTransfers(scope, op.entityId)),
  ]);
  for (const mediaKey of photoKeys) await enqueueTransfer(scope, { mediaKey, kind: 'deletePhoto' });
  deleteMediaAfterCommit(scope, [...photoKeys]);
}

async function keepLosingVersion({ context, transaction }: WriteScope, op: SyncOp): Promise<void> {
  await transaction
    .insert(losingVersions)
    .values({
      opId: op.id,
      entity: op.entity,
      entityId: op.entityId,
      lostAt: getCurrentInstant(context),
      isDelete: op.kind === 'delete',
      record: op.record,
    })
    .onConflictDoNothing();
}

/** `op` may have left the queue while its request was in flight. */
export async function applyOpResult(
  scope: WriteScope,
  op: SyncOp,
  result: OpResult,
): Promise<void> {
  if (result.status === 'rejected') {
    await applyRejection(scope, op, result.error);
    return;
  }

  await scope.transaction.delete(syncOps).where(eq(syncOps.id, op.id));
  // A conflict has a null record too, once the member no longer sees the winning version.
  if (op.kind === 'delete' && result.status === 'accepted') {
    await completeDelete(scope, op);
  } else if (result.status === 'conflict' && op.kind !== 'patch') {
    await keepLosingVersion(scope, op);
  }
  await applyServerChanges(scope, [
    { entity: op.entity, entityId: op.entityId, record: result.record },
  ]);
}
