/** Each function changes a record's media and queues the transfer in the caller's transaction. */
import { isAnyOf } from '@/database/conditions';
import { findRecord } from '@/database/rows';
import { draftPhotos } from '@/database/tables/drafts';
import type { TransferKind } from '@/database/tables/mediaTransfers';
import type { LocalFile } from '@/services/types';

import { deleteMediaAfterCommit, getMediaPath } from './mediaFiles';
import { enqueueTransfer } from './mediaQueue';
import { reconcileRecord } from './reconcile';
import type { WriteScope } from './scope';
import { keepServerCopy } from './serverCopies';

async function readPhotoKeys({ transaction }: WriteScope, visitId: string): Promise<string[]> {
  const visit = await findRecord(transaction, 'visit', visitId);
  if (visit === null) throw new Error(`No visit has visitId ${visitId}.`);
  return visit.photoKeys;
}

async function enqueuePhotoTransfers(
  scope: WriteScope,
  visitId: string,
  kind: TransferKind,
  mediaKeys: readonly string[],
): Promise<void> {
  if (mediaKeys.length === 0) return;
  const reference = { entity: 'visit', entityId: visitId } as const;
  await keepServerCopy(scope.transaction, reference);
  for (const mediaKey of mediaKeys) await enqueueTransfer(scope, { mediaKey, kind, visitId });
  await reconcileRecord(scope, reference);
}

export async function addPhotos(
  scope: WriteScope,
  visitId: string,
  mediaKeys: readonly string[],
): Promise<void> {
  const storedKeys = await readPhotoKeys(scope, visitId);
  const addedKeys = mediaKeys.filter((key) => !storedKeys.includes(key));
  await scope.transaction.delete(draftPhotos).where(isAnyOf(draftPhotos.mediaKey, addedKeys));
  await enqueuePhotoTransfers(scope, visitId, 'uploadPhoto', addedKeys);
}

/** Queues a delete even for an unsent photo, because its upload may have reached the server. */
export async function removePhotos(
  scope: WriteScope,
  visitId: string,
  mediaKeys: readonly string[],
): Promise<void> {
  const storedKeys = await readPhotoKeys(scope, visitId);
  const removedKeys = mediaKeys.filter((key) => storedKeys.includes(key));
  await enqueuePhotoTransfers(scope, visitId, 'deletePhoto', removedKeys);
  deleteMediaAfterCommit(scope, removedKeys);
}

export async function addLogo(scope: WriteScope, file: LocalFile): Promise<string> {
  const { services, memberId } = scope.context;
  const mediaKey = services.createId();
  await services.files.copyFile(file.uri, getMediaPath(memberId, mediaKey, 'logo'));
  await enqueueTransfer(scope, { mediaKey, kind: 'uploadLogo' });
  return `/media/${mediaKey}`;
}
