import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, DayTag, ListRow, SyncTag, Text, useSyncTagLabel } from '@/components';
import { getDayNumber } from '@/domain/seasons';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

import type { FarmerListItem } from './listQueries';

export function FarmerListRow({ dayZero, balance, ...farmer }: FarmerListItem): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const syncLabel = useSyncTagLabel(farmer.syncStatus);
  // A long name is cut short, so the plot leads the subtitle instead of ending the title.
  const subtitle = joinParts([
    farmer.plotName,
    farmer.village,
    farmer.crop,
    farmer.areaAcres && format.formatArea(farmer.areaAcres),
  ]);
  const dayNumber = dayZero === null ? null : getDayNumber({ defoliationDate: dayZero }, today);
  const dueText = balance > 0 ? t('farmers.due', { amount: format.formatShortMoney(balance) }) : '';
  const accessibilityLabel = joinParts([
    farmer.name,
    subtitle,
    dayNumber !== null && format.formatDayNumber(dayNumber),
    dueText,
    syncLabel,
  ]);

  return (
    <ListRow
      leading={<Avatar name={farmer.name} />}
      title={farmer.name}
      subtitle={subtitle}
      accessibilityLabel={accessibilityLabel}
      trailing={
        <>
          <SyncTag status={farmer.syncStatus} />
          {dayNumber !== null && <DayTag dayNumber={dayNumber} />}
          {dueText ? (
            <Text variant="label" className="text-right">
              {dueText}
            </Text>
          ) : null}
        </>
      }
      onPress={() => navigation.navigate('FarmerDetail', { farmerId: farmer.id })}
    />
  );
}
