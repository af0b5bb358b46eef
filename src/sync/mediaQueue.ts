import { eq } from 'drizzle-orm';

import { mediaTransfers, type MediaTransfer } from '@/database/tables/mediaTransfers';
import type { DatabaseReader } from '@/database/types';

import { deleteMediaAfterCommit } from './mediaFiles';
import { getCurrentInstant, type WriteScope } from './scope';

type NewTransfer = Omit<typeof mediaTransfers.$inferInsert, 'queuedAt'>;

export function listVisitTransfers(
  reader: DatabaseReader,
  visitId: string,
): Promise<MediaTransfer[]> {
  return reader
    .select()
    .from(mediaTransfers)
    .where(eq(mediaTransfers.visitId, visitId))
    .orderBy(mediaTransfers.sequence);
}

/** Replaces any queued transfer of the same key. */
export async function enqueueTransfer(
  { context, transaction }: WriteScope,
  transfer: NewTransfer,
): Promise<void> {
  await transaction.delete(mediaTransfers).where(eq(mediaTransfers.mediaKey, transfer.mediaKey));
  await transaction
    .insert(mediaTransfers)
    .values({ ...transfer, queuedAt: getCurrentInstant(context) });
}

/** Removes the visit's transfers and their files, and returns their keys. */
export async function dropVisitTransfers(scope: WriteScope, visitId: string): Promise<string[]> {
  const transfers = await scope.transaction
    .delete(mediaTransfers)
    .where(eq(mediaTransfers.visitId, visitId))
    .returning();
  const mediaKeys = transfers.map((transfer) => transfer.mediaKey);
  deleteMediaAfterCommit(scope, mediaKeys);
  return mediaKeys;
}

/** Returns the photoKeys that the visit will have once its transfers are done. */
export function mergePhotoKeys(
  serverKeys: readonly string[],
  transfers: readonly Pick<MediaTransfer, 'kind' | 'mediaKey'>[],
): string[] {
  const keys = new Set(serverKeys);
  for (const { kind, mediaKey } of transfers) {
    if (kind === 'deletePhoto') keys.delete(mediaKey);
    else keys.add(mediaKey);
  }
  return [...keys];
}

/** Returns an empty list for a missing record and for one that is not a visit. */
export function getPhotoKeys(record: object | null): string[] {
  return record !== null && 'photoKeys' in record ? (record.photoKeys as string[]) : [];
}
