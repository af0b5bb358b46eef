import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Chip, ListRow } from '@/components';
import { addDays, getLocalDate } from '@/domain/dates';
import { getFarmerDisplayName } from '@/domain/farmers';
import { getDayNumber } from '@/domain/seasons';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

import type { DueFarmer } from './dueQueries';

export function DueFarmerRow({
  farmer,
  cycle,
  scheduleEndDate,
  lastVisitAt,
}: DueFarmer): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const name = getFarmerDisplayName(farmer);

  function formatReason(): string {
    if (scheduleEndDate !== null && scheduleEndDate >= today) {
      const when = format.formatRelativeDays(scheduleEndDate, today);
      return t('home.due.scheduleEnds', { when });
    }
    if (lastVisitAt === null) return t('home.due.noVisit');
    const when = format.formatRelativeDays(getLocalDate(lastVisitAt), today);
    return t('home.due.lastVisit', { when });
  }

  function planVisit(): void {
    const date = addDays(scheduleEndDate && scheduleEndDate > today ? scheduleEndDate : today, 1);
    navigation.navigate('VisitForm', { farmerId: farmer.id, date, status: 'planned' });
  }

  return (
    <ListRow
      leading={<Avatar name={farmer.name} />}
      title={name}
      subtitle={joinParts([
        formatReason(),
        cycle && format.formatDayNumber(getDayNumber(cycle, today)),
      ])}
      action={
        <Chip
          label={t('home.due.plan')}
          accessibilityLabel={t('home.due.planFor', { name })}
          onPress={planVisit}
        />
      }
      onPress={() => navigation.navigate('FarmerDetail', { farmerId: farmer.id })}
    />
  );
}
