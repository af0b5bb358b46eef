import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '@/components';
import { MAX_PHOTO_COUNT } from '@/domain/limits';
import type { DraftForm } from '@/forms/useDraftForm';
import { useMemberContext } from '@/session/hooks';
import { addDraftPhoto } from '@/sync/drafts';

import { applyPhotoChanges, type VisitFormValues, type VisitInput } from '../visitSchema';

export type PhotoSource = 'camera' | 'gallery';

interface PhotoPicker {
  /** True until the picked photos are in the form. A save before that would lose them. */
  isAdding: boolean;
  addPhotos: (source: PhotoSource) => Promise<void>;
}

export function usePhotoPicker(
  { form, draftKey, storeDraft }: DraftForm<VisitFormValues, VisitInput>,
  storedKeys: readonly string[],
): PhotoPicker {
  const { t } = useTranslation();
  const context = useMemberContext();
  const { imagePicker, sharing } = context.services;
  const confirm = useConfirm();
  const showToast = useToast();
  const [isAdding, setIsAdding] = useState(false);

  async function explainDenial(source: PhotoSource, canAskAgain: boolean): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`visits.photos.denied.${source}`),
      message: t(`visits.photos.denied.${canAskAgain ? 'askAgain' : 'useSettings'}`),
      confirmLabel: t(canAskAgain ? 'common.retry' : 'visits.photos.denied.openSettings'),
      cancelLabel: t('visits.photos.denied.notNow'),
    });
    if (isConfirmed) await (canAskAgain ? pickPhotos(source) : sharing.openSettings());
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    const photoCount = applyPhotoChanges(storedKeys, form.getValues('photos')).length;
    if (photoCount >= MAX_PHOTO_COUNT) {
      return showToast(t('visits.photos.limit', { max: MAX_PHOTO_COUNT }), 'info');
    }
    // Android may destroy the activity while the picker is open.
    await storeDraft();
    const result = await (source === 'camera'
      ? imagePicker.takePhoto()
      : imagePicker.pickPhotos(MAX_PHOTO_COUNT - photoCount));
    if (result.status === 'cancelled') return;
    if (result.status === 'denied') return explainDenial(source, result.canAskAgain);

    for (const image of result.images) {
      const photoKey = await addDraftPhoto(context, draftKey, image);
      const { addedKeys, removedKeys } = form.getValues('photos');
      const photos = { addedKeys: [...addedKeys, photoKey], removedKeys };
      form.setValue('photos', photos, { shouldDirty: true });
    }
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    if (isAdding) return;
    setIsAdding(true);
    try {
      await pickPhotos(source);
    } catch (error) {
      console.error('pickPhotos failed', error);
      showToast(t('visits.photos.addFailed'), 'danger');
    } finally {
      setIsAdding(false);
    }
  }

  return { isAdding, addPhotos };
}
