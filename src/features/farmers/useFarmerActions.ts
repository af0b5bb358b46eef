import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '@/components';
import { getFarmerDisplayName } from '@/domain/farmers';
import type { Farmer } from '@/domain/records';
import { useMemberContext } from '@/session/hooks';

import { deleteFarmer, setFarmerArchived } from './commands';
import { countFarmerRecords } from './detailQueries';

const DELETED_KINDS = ['seasons', 'consultancies', 'visits'] as const;

/** Each action asks what it must ask, runs its command and reports the result. */
interface FarmerActions {
  archiveFarmer: () => Promise<void>;
  restoreFarmer: () => Promise<void>;
  requestDeletion: () => Promise<void>;
}

export function useFarmerActions(farmer: Farmer): FarmerActions {
  const { t } = useTranslation();
  const context = useMemberContext();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const farmerId = farmer.id;
  const name = getFarmerDisplayName(farmer);

  async function setArchived(isArchived: boolean): Promise<void> {
    await setFarmerArchived(context, { farmerId, isArchived });
    showToast(t(isArchived ? 'farmers.archive.archived' : 'farmers.archive.restored'));
  }

  async function archiveFarmer(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('farmers.archive.title', { name }),
      message: t('farmers.archive.message'),
      confirmLabel: t('farmers.archive.action'),
    });
    if (isConfirmed) await setArchived(true);
  }

  async function offerArchiving(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('farmers.delete.blockedTitle'),
      message: t('farmers.delete.blockedMessage', { name }),
      confirmLabel: t(farmer.archived ? 'common.ok' : 'farmers.delete.archiveInstead'),
      cancelLabel: farmer.archived ? null : undefined,
    });
    if (isConfirmed && !farmer.archived) await setArchived(true);
  }

  async function requestDeletion(): Promise<void> {
    const counts = await countFarmerRecords(context.database, farmerId);
    if (counts.bills > 0) return offerArchiving();
    const records = DELETED_KINDS.filter((kind) => counts[kind] > 0)
      .map((kind) => t(`farmers.delete.${kind}`, { count: counts[kind] }))
      .join(', ');
    const isConfirmed = await confirm({
      title: t('farmers.delete.title', { name }),
      message: records
        ? t('farmers.delete.messageWithRecords', { records })
        : t('farmers.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // A bill can arrive from another phone while the dialog is open.
    if ((await deleteFarmer(context, { farmerId })) === 'farmer_has_bills') return offerArchiving();
    showToast(t('farmers.delete.deleted'));
    navigation.goBack();
  }

  return { archiveFarmer, restoreFarmer: () => setArchived(false), requestDeletion };
}
