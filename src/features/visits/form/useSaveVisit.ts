import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatFieldMessage, useToast } from '@/components';
import type { MemberContext } from '@/database/types';
import { MAX_PHOTO_COUNT } from '@/domain/limits';
import type { DraftForm } from '@/forms/useDraftForm';
import type { RootScreenProps } from '@/navigation/routes';

import { saveVisit, type SaveVisitResult } from '../commands';
import { useVisitSharing } from '../useVisitSharing';
import type { VisitFormValues, VisitInput } from '../visitSchema';

const FIELD_ERRORS: Record<
  Exclude<SaveVisitResult, 'saved' | 'removed'>,
  { name: keyof VisitFormValues; message: string }
> = {
  farmer_removed: { name: 'farmerId', message: formatFieldMessage('visits.form.farmerRemoved') },
  consultancy_mismatch: {
    name: 'consultancyId',
    message: formatFieldMessage('visits.form.consultancyMismatch'),
  },
  share_not_permitted: {
    name: 'memberId',
    message: formatFieldMessage('visits.form.assigneeHasNoAccess'),
  },
  too_many_photos: {
    name: 'photos',
    message: formatFieldMessage('visits.photos.limit', { max: MAX_PHOTO_COUNT }),
  },
};

/** Returns the press handlers of "Save" and "Save and share". A failure keeps the form as it is. */
export function useSaveVisit({
  form,
  handleSave,
}: DraftForm<VisitFormValues, VisitInput>): Record<'save' | 'saveAndShare', () => Promise<void>> {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'VisitForm'>['navigation']>();
  const showToast = useToast();
  const { sharePdf } = useVisitSharing();

  async function trySave(input: VisitInput, saveContext: MemberContext): Promise<boolean> {
    try {
      const result = await saveVisit(saveContext, input);
      if (result === 'saved') return true;
      if (result === 'removed') {
        showToast(t('errors.recordRemoved'), 'danger');
      } else {
        const { name, message } = FIELD_ERRORS[result];
        form.setError(name, { message }, { shouldFocus: true });
      }
    } catch (error) {
      console.error('saveVisit failed', error);
      showToast(t('visits.form.saveFailed'), 'danger');
    }
    return false;
  }

  async function submitVisit(
    input: VisitInput,
    saveContext: MemberContext,
    sharesPdf: boolean,
  ): Promise<void> {
    if (!(await trySave(input, saveContext))) return;
    showToast(t('visits.form.saved'));
    const isOpenedFromDetail = navigation.getState().routes.at(-2)?.name === 'VisitDetail';
    if (isOpenedFromDetail || (input.status === 'planned' && !sharesPdf)) navigation.goBack();
    else navigation.replace('VisitDetail', { visitId: input.id });
    if (sharesPdf) await sharePdf({ visitId: input.id });
  }

  return {
    save: handleSave((input, saveContext) => submitVisit(input, saveContext, false)),
    saveAndShare: handleSave((input, saveContext) => submitVisit(input, saveContext, true)),
  };
}
