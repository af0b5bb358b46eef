import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast, type SheetAction } from '@/components';
import { useToday } from '@/hooks/useToday';
import { useMemberContext } from '@/session/hooks';

import { cancelVisit, deleteVisit, markVisitDone } from '../commands';
import { proposeNextVisitDate, type VisitDetail } from '../detailQueries';
import { useVisitSharing } from '../useVisitSharing';

export type VisitActions = Record<
  | 'start'
  | 'edit'
  | 'markDone'
  | 'sharePdf'
  | 'shareAnotherWay'
  | 'planNext'
  | 'saveAsTemplate'
  | 'cancel'
  | 'delete',
  SheetAction
>;

/** Returns every action of Visit Detail, for its footer, its body and its menu to choose from. */
export function useVisitActions({ visit, farmer }: VisitDetail): VisitActions {
  const { t } = useTranslation();
  const context = useMemberContext();
  const navigation = useNavigation();
  const today = useToday();
  const confirm = useConfirm();
  const showToast = useToast();
  const { sharePdf } = useVisitSharing();
  const visitId = visit.id;

  async function markDone(): Promise<void> {
    await markVisitDone(context, { visitId });
    showToast(t('visits.detail.markedDone'));
  }

  function planNextVisit(): void {
    const date = proposeNextVisitDate(visit, today);
    navigation.navigate('VisitForm', { farmerId: visit.farmerId, date });
  }

  async function confirmCancel(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('visits.cancel.title'),
      message: t('visits.cancel.message'),
      confirmLabel: t('visits.cancel.action'),
      cancelLabel: t('visits.cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelVisit(context, { visitId });
    showToast(t('visits.cancel.done'));
  }

  async function confirmDelete(): Promise<void> {
    const count = visit.photoKeys.length;
    const isConfirmed = await confirm({
      title: t('visits.delete.title'),
      message:
        count > 0 ? t('visits.delete.messageWithPhotos', { count }) : t('visits.delete.message'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('visits.cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteVisit(context, { visitId });
    showToast(t('visits.delete.done'));
    navigation.goBack();
  }

  return {
    start: {
      label: t('visits.start'),
      icon: 'play-circle-outline',
      onPress: () => navigation.navigate('VisitForm', { visitId, startsVisit: true }),
    },
    edit: {
      label: t('common.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('VisitForm', { visitId }),
    },
    markDone: { label: t('visits.detail.markDone'), icon: 'check', onPress: markDone },
    sharePdf: {
      label: t('visits.share.pdf'),
      icon: farmer?.phone ? 'whatsapp' : 'share-variant-outline',
      onPress: () => sharePdf({ visitId }),
    },
    shareAnotherWay: {
      label: t('visits.share.anotherWay'),
      icon: 'share-variant-outline',
      onPress: () => sharePdf({ visitId, forceShareSheet: true }),
    },
    planNext: { label: t('visits.detail.planNext'), icon: 'calendar-plus', onPress: planNextVisit },
    saveAsTemplate: {
      label: t('visits.detail.saveAsTemplate'),
      icon: 'playlist-plus',
      onPress: () => navigation.navigate('TemplateForm', { sourceVisitId: visitId }),
    },
    cancel: { label: t('visits.cancel.action'), icon: 'calendar-remove', onPress: confirmCancel },
    delete: {
      label: t('visits.delete.action'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: confirmDelete,
    },
  };
}
