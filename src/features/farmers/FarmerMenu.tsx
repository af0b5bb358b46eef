import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components';
import { getFarmerDisplayName } from '@/domain/farmers';
import { canManageFarmer } from '@/domain/permissions';
import type { Farmer } from '@/domain/records';
import { useCurrentMember } from '@/session/hooks';

import { ShareFarmerSheet } from './ShareFarmerSheet';
import { useFarmerActions } from './useFarmerActions';

export function FarmerMenu({ farmer }: { farmer: Farmer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = canManageFarmer(useCurrentMember(), farmer);
  const { archiveFarmer, restoreFarmer, requestDeletion } = useFarmerActions(farmer);
  const [isSharingOpen, setIsSharingOpen] = useState(false);
  const farmerId = farmer.id;

  return (
    <>
      <MenuButton
        title={getFarmerDisplayName(farmer)}
        actions={[
          {
            label: t('farmers.edit'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('FarmerForm', { farmerId }),
          },
          !farmer.archived && {
            label: t('seasons.add'),
            icon: 'sprout-outline',
            onPress: () => navigation.navigate('CycleForm', { farmerId }),
          },
          !farmer.archived && {
            label: t('consultancies.add'),
            icon: 'handshake-outline',
            onPress: () => navigation.navigate('ConsultancyForm', { farmerId }),
          },
          {
            label: t('farmers.plots.add'),
            icon: 'map-plus',
            onPress: () => navigation.navigate('FarmerForm', { plotOfFarmerId: farmerId }),
          },
          canManage && {
            label: t('farmers.sharing.title'),
            icon: 'account-multiple-plus-outline',
            onPress: () => setIsSharingOpen(true),
          },
          farmer.archived
            ? {
                label: t('farmers.archive.restore'),
                icon: 'archive-arrow-up-outline',
                onPress: restoreFarmer,
              }
            : {
                label: t('farmers.archive.action'),
                icon: 'archive-outline',
                onPress: archiveFarmer,
              },
          canManage && {
            label: t('farmers.delete.action'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: requestDeletion,
          },
        ]}
      />
      {isSharingOpen && canManage && (
        <ShareFarmerSheet farmer={farmer} onClose={() => setIsSharingOpen(false)} />
      )}
    </>
  );
}
