import { desc, eq } from 'drizzle-orm';

import { draftPhotos, drafts } from '@/database/tables/drafts';
import type { DatabaseReader, MemberContext } from '@/database/types';
import type { PickedImage } from '@/services/types';

import { deleteMediaAfterCommit, getMediaPath } from './mediaFiles';
import { getCurrentInstant, runInScope, type WriteScope } from './scope';

export type Draft = typeof drafts.$inferSelect;

/** Returns null when there is no draft. The value may come from an older app, so validate it. */
export async function readDraft(reader: DatabaseReader, key: string): Promise<unknown> {
  const [draft] = await reader.select().from(drafts).where(eq(drafts.key, key));
  return draft?.value ?? null;
}

/** Returns the most recently changed draft first. */
export function listDrafts(reader: DatabaseReader): Promise<Draft[]> {
  return reader.select().from(drafts).orderBy(desc(drafts.updatedAt));
}

export function saveDraft(context: MemberContext, key: string, value: object): Promise<void> {
  const updatedAt = getCurrentInstant(context);
  return context.database.transaction(async (transaction) => {
    await transaction
      .insert(drafts)
      .values({ key, value, updatedAt })
      .onConflictDoUpdate({ target: drafts.key, set: { value, updatedAt } });
  });
}

/**
 * Copies a picked image into the member's media directory and returns its key. The files last
 * until the draft is deleted, unless `writer.addPhotos` has attached them to a visit.
 */
export async function addDraftPhoto(
  context: MemberContext,
  draftKey: string,
  image: PickedImage,
): Promise<string> {
  const { services, memberId, database } = context;
  const mediaKey = services.createId();
  // The row comes first, so that no file exists that deleteDraft does not know.
  await database.transaction(async (transaction) => {
    await transaction.insert(draftPhotos).values({ mediaKey, draftKey });
  });
  await services.files.copyFile(image.uri, getMediaPath(memberId, mediaKey, 'full'));
  await services.files.copyFile(image.thumbnailUri, getMediaPath(memberId, mediaKey, 'thumbnail'));
  return mediaKey;
}

export async function deleteDraft(scope: WriteScope, key: string): Promise<void> {
  await scope.transaction.delete(drafts).where(eq(drafts.key, key));
  const photos = await scope.transaction
    .delete(draftPhotos)
    .where(eq(draftPhotos.draftKey, key))
    .returning();
  deleteMediaAfterCommit(
    scope,
    photos.map((photo) => photo.mediaKey),
  );
}

/** Deletes a draft and the photo files that only it holds. */
export function discardDraft(context: MemberContext, key: string): Promise<void> {
  return runInScope(context, (scope) => deleteDraft(scope, key));
}
