import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, DayTag, SyncTag, Tag, Text } from '@/components';
import type { CycleStatus } from '@/domain/records';
import { getDayNumber } from '@/domain/seasons';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { Tone } from '@/theme/tones';

import type { CycleRow } from './queries';

const STATUS_TONES: Record<CycleStatus, Tone> = {
  planned: 'info',
  active: 'primary',
  closed: 'neutral',
};

export function CycleCard({ cycle }: { cycle: CycleRow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const isActive = cycle.status === 'active';
  const statusLabel = t(`common.cycleStatus.${cycle.status}`);
  const dates = joinParts([
    t(`seasons.anchorOn.${cycle.anchorType}`, { date: format.formatDate(cycle.defoliationDate) }),
    cycle.expectedHarvestDate &&
      t('seasons.harvestOn', { date: format.formatDate(cycle.expectedHarvestDate) }),
  ]);

  return (
    <Card
      variant={isActive ? 'highlighted' : 'outlined'}
      className="gap-1"
      accessibilityLabel={`${cycle.label}, ${statusLabel}, ${dates}`}
      onPress={() =>
        navigation.navigate('CycleForm', { farmerId: cycle.farmerId, cycleId: cycle.id })
      }
    >
      <View className="flex-row items-start justify-between gap-3">
        <Text variant="strong" numberOfLines={2} className="flex-1">
          {joinParts([cycle.label, cycle.crop])}
        </Text>
        <Tag label={statusLabel} tone={STATUS_TONES[cycle.status]} />
      </View>
      <Text variant="secondary">{dates}</Text>
      {(isActive || cycle.syncStatus !== 'synced') && (
        <View className="mt-1 flex-row gap-2">
          {isActive && <DayTag dayNumber={getDayNumber(cycle, today)} />}
          <SyncTag status={cycle.syncStatus} />
        </View>
      )}
    </Card>
  );
}
