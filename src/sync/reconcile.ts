import type { SyncColumns } from '@/database/columns';
import { isAnyOf } from '@/database/conditions';
import { getDefinition, type RecordReference } from '@/database/entities';
import { deleteRows, findRecord, pickFields, upsertRows } from '@/database/rows';
import { mediaTransfers, type MediaTransfer } from '@/database/tables/mediaTransfers';
import { serverCopies, type ServerCopy } from '@/database/tables/serverCopies';
import type { SyncOp } from '@/database/tables/syncOps';
import type { EntityName, SyncedRecord } from '@/domain/records';

import { hasFailed, type QueueEntry } from './backoff';
import { deleteMediaAfterCommit } from './mediaFiles';
import { getPhotoKeys, listVisitTransfers, mergePhotoKeys } from './mediaQueue';
import { listOps } from './opQueue';
import type { WriteScope } from './scope';
import { findServerCopy, isCopyOf, listCopiesDeletedWith, updateServerCopy } from './serverCopies';

/** Deletes rows with their downloaded photos. A photo that awaits its upload keeps its file. */
export async function removeRows(
  scope: WriteScope,
  entity: EntityName,
  ids: readonly string[],
): Promise<void> {
  const photoKeys = (await deleteRows(scope.transaction, entity, ids)).flatMap(getPhotoKeys);
  if (photoKeys.length === 0) return;

  const transfers = await scope.transaction
    .select()
    .from(mediaTransfers)
    .where(isAnyOf(mediaTransfers.mediaKey, photoKeys));
  const unsentKeys = new Set(transfers.map((transfer) => transfer.mediaKey));
  deleteMediaAfterCommit(
    scope,
    photoKeys.filter((key) => !unsentKeys.has(key)),
  );
}

function getSyncColumns(ops: QueueEntry[], transfers: QueueEntry[]): SyncColumns {
  const entries = [...ops, ...transfers];
  const isRejected = ops.some((op) => op.isRejected);
  if (entries.length === 0) return { syncStatus: 'synced', isRejected };
  return { syncStatus: entries.some(hasFailed) ? 'failed' : 'pending', isRejected };
}

/** Returns the local row with the server's own fields, such as a bill's number, brought in. */
async function getLocalVersion(
  { transaction }: WriteScope,
  copy: ServerCopy,
  ops: SyncOp[],
): Promise<SyncedRecord | null> {
  const row = await findRecord(transaction, copy.entity, copy.entityId);
  if (row === null) return null;
  const serverValues = pickFields(copy.record ?? {}, getDefinition(copy.entity).serverFields ?? []);
  return ops
    .filter((op) => op.kind === 'patch')
    .reduce((record, op) => ({ ...record, ...op.payload }), { ...row, ...serverValues });
}

/** Brings back the records that a delete removed locally, unless the server has dropped them. */
async function releaseDeletedRecords(scope: WriteScope, ownerId: string): Promise<void> {
  for (const copy of await listCopiesDeletedWith(scope.transaction, ownerId)) {
    await updateServerCopy(scope.transaction, copy, { deletedWithId: null });
    const lastOp = (await listOps(scope.transaction, copy)).pop();
    if (lastOp !== undefined && lastOp.kind !== 'delete') {
      await upsertRows(scope.transaction, copy.entity, [lastOp.record]);
    }
    await reconcileRecord(scope, copy);
  }
}

/**
 * Makes a record's row agree with its queues. Call it after changing the record's ops, media
 * transfers or server copy. While ops are queued the row shows the local version; afterwards it
 * takes the server's. The copy goes when nothing is left to send.
 */
export async function reconcileRecord(
  scope: WriteScope,
  reference: RecordReference,
): Promise<void> {
  const { transaction } = scope;
  const { entity, entityId } = reference;
  const copy = await findServerCopy(transaction, reference);
  if (copy === null || copy.deletedWithId !== null) return;

  const ops = await listOps(transaction, reference);
  const transfers = entity === 'visit' ? await listVisitTransfers(transaction, entityId) : [];
  const record = ops.length > 0 ? await getLocalVersion(scope, copy, ops) : copy.record;

  if (record === null) {
    await removeRows(scope, entity, [entityId]);
  } else {
    const photoKeys = mergePhotoKeys(getPhotoKeys(copy.record), transfers);
    const version = entity === 'visit' ? { ...record, photoKeys } : record;
    await upsertRows(transaction, entity, [version], getSyncColumns(ops, transfers));
  }

  if (ops.length > 0) return;
  if (transfers.length === 0) await transaction.delete(serverCopies).where(isCopyOf(reference));
  await releaseDeletedRecords(scope, entityId);
}

/** Reconciles the visit that a transfer belongs to, if it has one. */
export async function reconcileTransfer(
  scope: WriteScope,
  { visitId }: Pick<MediaTransfer, 'visitId'>,
): Promise<void> {
  if (visitId !== null) await reconcileRecord(scope, { entity: 'visit', entityId: visitId });
}
