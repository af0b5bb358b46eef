import type { MemberContext } from '@/database/types';
import { parseFormDraft } from '@/forms/formDrafts';
import type { RootRoutes } from '@/navigation/routes';
import { addDraftPhoto, listDrafts, saveDraft } from '@/sync/drafts';

import { visitSchema } from '../visitSchema';

/**
 * Android may destroy the activity while the camera is open. The Visit Form stores its draft just
 * before, so a pending photo belongs to the latest draft. Returns the params that reopen that
 * form, or null when there was nothing to recover.
 */
export async function recoverPendingPhotos(
  context: MemberContext,
): Promise<RootRoutes['VisitForm'] | null> {
  const images = await context.services.imagePicker.getPendingImages();
  if (images.length === 0) return null;
  const [latestDraft] = await listDrafts(context.database);
  const draft = parseFormDraft(latestDraft?.value);
  if (!latestDraft || draft?.routeName !== 'VisitForm') return null;

  const photos = visitSchema.shape.photos.parse(draft.values.photos);
  for (const image of images) {
    photos.addedKeys.push(await addDraftPhoto(context, latestDraft.key, image));
    await saveDraft(context, latestDraft.key, { ...draft, values: { ...draft.values, photos } });
  }
  return draft.params;
}
