import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton, type IconName } from '@/components';
import type { Consultancy, ConsultancyStatus } from '@/domain/records';

import { useStatusChange, type TargetStatus } from './useStatusChange';

const NEXT_STATUSES: Record<ConsultancyStatus, TargetStatus[]> = {
  draft: ['active', 'cancelled'],
  active: ['completed', 'cancelled'],
  completed: ['active'],
  cancelled: ['active'],
};

const STATUS_ICONS: Record<TargetStatus, IconName> = {
  active: 'play-circle-outline',
  completed: 'check-circle-outline',
  cancelled: 'close-circle-outline',
};

export function ConsultancyMenu({ consultancy }: { consultancy: Consultancy }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: consultancyId, farmerId } = consultancy;
  const changeStatus = useStatusChange(consultancyId);

  return (
    <MenuButton
      title={t('consultancies.title')}
      actions={[
        {
          label: t('consultancies.edit'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('ConsultancyForm', { consultancyId }),
        },
        consultancy.status !== 'cancelled' && {
          label: t('farmers.detail.newBill'),
          icon: 'file-plus-outline',
          onPress: () => navigation.navigate('BillForm', { farmerId, consultancyId }),
        },
        ...NEXT_STATUSES[consultancy.status].map((status) => ({
          label: t(`consultancies.setStatus.${status}`),
          icon: STATUS_ICONS[status],
          isDestructive: status === 'cancelled',
          onPress: () => changeStatus(status),
        })),
      ]}
    />
  );
}
