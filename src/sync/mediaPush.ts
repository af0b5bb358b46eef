/** Sends the media queue, one transfer at a time and apart from the op queue. */
import { and, eq, exists, isNull, not, or } from 'drizzle-orm';

import { ApiError } from '@/api/errors';
import { zMediaKey } from '@/api/generated/zod.gen';
import { mediaTransfers, type MediaTransfer } from '@/database/tables/mediaTransfers';
import { serverCopies } from '@/database/tables/serverCopies';
import { syncOps } from '@/database/tables/syncOps';
import type { DatabaseReader } from '@/database/types';

import { countAttempt, getNextRetryDelayMs, isDue, markRejected, type QueueEntry } from './backoff';
import { deleteMediaAfterCommit, getMediaPath } from './mediaFiles';
import { getPhotoKeys, mergePhotoKeys } from './mediaQueue';
import { PARENT_MISSING } from './opQueue';
import { reconcileTransfer } from './reconcile';
import { validateReply } from './replies';
import { isCountedFailure, isRefusal, type SyncRuntime } from './runtime';
import { getCurrentTime, runInScope, type WriteScope } from './scope';
import { findServerCopy, updateServerCopy } from './serverCopies';

/** Enough for a photo of 400 KB at 12 kbit/s. */
const UPLOAD_TIMEOUT_MS = 300_000;
const REFUSAL_STATUSES = [400, 403, 404, 409, 415];

/** Leaves out the transfers of a visit whose create or delete the server has not answered. */
async function listReadyTransfers(reader: DatabaseReader): Promise<MediaTransfer[]> {
  const createOrDeleteOps = reader
    .select({ id: syncOps.id })
    .from(syncOps)
    .where(
      and(
        eq(syncOps.entityId, mediaTransfers.visitId),
        or(isNull(serverCopies.record), eq(syncOps.kind, 'delete')),
      ),
    );
  const rows = await reader
    .select({ transfer: mediaTransfers })
    .from(mediaTransfers)
    .leftJoin(
      serverCopies,
      and(eq(serverCopies.entity, 'visit'), eq(serverCopies.entityId, mediaTransfers.visitId)),
    )
    .where(and(isNull(serverCopies.deletedWithId), not(exists(createOrDeleteOps))))
    .orderBy(mediaTransfers.sequence);
  return rows.map((row) => row.transfer);
}

/** A repeated upload ends as "deleted" when a colleague has removed the photo meanwhile. */
type TransferOutcome = 'stored' | 'deleted';

async function uploadFile(runtime: SyncRuntime, transfer: MediaTransfer): Promise<TransferOutcome> {
  const { context, api, signal } = runtime;
  const { files, network } = context.services;
  const { mediaKey, visitId } = transfer;
  const path = getMediaPath(context.memberId, mediaKey, visitId === null ? 'logo' : 'full');
  if (!(await files.hasFile(path))) {
    throw new ApiError(404, 'file_missing', null, `The file ${path} does not exist.`);
  }

  const form = new FormData();
  form.append('id', mediaKey);
  if (visitId === null) form.append('purpose', 'logo');
  else form.append('visitId', visitId);
  const [name, mimeType] =
    visitId === null ? ['logo.png', 'image/png'] : ['photo.jpg', 'image/jpeg'];
  await network.appendFile(form, 'file', { uri: files.getUri(path), name, mimeType });

  const reply = await api.post<unknown>('/media', form, {
    // Without it, axios labels the form as URL-encoded on React Native.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
  });
  return validateReply(zMediaKey, reply.data).isDeleted ? 'deleted' : 'stored';
}

async function sendTransfer(
  runtime: SyncRuntime,
  transfer: MediaTransfer,
): Promise<TransferOutcome> {
  if (transfer.kind !== 'deletePhoto') return uploadFile(runtime, transfer);
  await runtime.api.delete(`/media/${transfer.mediaKey}`, {
    signal: runtime.signal,
    validateStatus: (status) => status === 204 || status === 404,
  });
  return 'deleted';
}

async function completeTransfer(
  scope: WriteScope,
  transfer: MediaTransfer,
  outcome: TransferOutcome,
): Promise<void> {
  const { transaction } = scope;
  await transaction.delete(mediaTransfers).where(eq(mediaTransfers.sequence, transfer.sequence));
  if (outcome === 'deleted') deleteMediaAfterCommit(scope, [transfer.mediaKey]);
  if (transfer.visitId === null) return;

  const reference = { entity: 'visit', entityId: transfer.visitId } as const;
  const visit = (await findServerCopy(transaction, reference))?.record;
  if (visit) {
    const kind = outcome === 'deleted' ? 'deletePhoto' : 'uploadPhoto';
    const photoKeys = mergePhotoKeys(getPhotoKeys(visit), [{ ...transfer, kind }]);
    const record = { ...visit, photoKeys };
    await updateServerCopy(transaction, reference, { record });
  }
  await reconcileTransfer(scope, transfer);
}

async function failTransfer(
  scope: WriteScope,
  transfer: MediaTransfer,
  error: ApiError,
): Promise<void> {
  const changes: Partial<QueueEntry> =
    isRefusal(error, REFUSAL_STATUSES) && error.code !== PARENT_MISSING
      ? markRejected(error)
      : countAttempt(transfer, error, getCurrentTime(scope.context));
  await scope.transaction
    .update(mediaTransfers)
    .set(changes)
    .where(eq(mediaTransfers.sequence, transfer.sequence));
  await reconcileTransfer(scope, transfer);
}

/**
 * Sends transfers until none is due, and calls `onTransferStored` after each success.
 * Returns the delay until the next retry, or null when none is planned.
 */
export async function pushMedia(
  runtime: SyncRuntime,
  onTransferStored: () => void,
): Promise<number | null> {
  const { context, replyMutex } = runtime;
  while (runtime.canSend()) {
    const transfers = await listReadyTransfers(context.database);
    const nowTime = getCurrentTime(context);
    const transfer = transfers.find((entry) => isDue(entry, nowTime));
    if (transfer === undefined) return getNextRetryDelayMs(transfers, nowTime);

    let outcome: TransferOutcome;
    try {
      outcome = await sendTransfer(runtime, transfer);
    } catch (error) {
      if (!isCountedFailure(runtime, error)) throw error;
      await runInScope(context, (scope) => failTransfer(scope, transfer, error));
      continue;
    }
    // The mutex lets an older reply about the visit be stored first.
    await replyMutex.runExclusive(() =>
      runInScope(context, (scope) => completeTransfer(scope, transfer, outcome)),
    );
    onTransferStored();
  }
  return null;
}
