import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ProgressBar, Tag, Text } from '@/components';
import type { SeasonCycle } from '@/domain/records';
import { getDayNumber } from '@/domain/seasons';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

export function CurrentSeasonCard({ cycle }: { cycle: SeasonCycle }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const dayNumber = getDayNumber(cycle, useToday());
  const { expectedHarvestDate } = cycle;
  const title = joinParts([cycle.label, cycle.crop]);
  const dayText = format.formatDayNumber(dayNumber);
  const anchorText = format.formatDayAnchor(dayNumber, cycle.anchorType);

  return (
    <Card
      variant="gradient"
      className="gap-1"
      accessibilityLabel={t('seasons.currentLabel', { title, day: `${dayText} ${anchorText}` })}
      onPress={() =>
        navigation.navigate('CycleForm', { farmerId: cycle.farmerId, cycleId: cycle.id })
      }
    >
      <View className="flex-row items-start justify-between gap-3">
        <Text variant="strong" color="inverse" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        <Tag label={t('common.cycleStatus.active')} tone="surface" />
      </View>
      <Text variant="display" color="inverse">
        {dayText}
        <Text color="inverse">{` ${anchorText}`}</Text>
      </Text>
      {expectedHarvestDate ? (
        <ProgressBar
          color="inverse"
          value={dayNumber}
          max={getDayNumber(cycle, expectedHarvestDate)}
          accessibilityLabel={t('seasons.progress')}
        />
      ) : null}
      <View className="mt-0.5 flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary" color="inverse">
          {t(`seasons.anchorOn.${cycle.anchorType}`, {
            date: format.formatShortDate(cycle.defoliationDate),
          })}
        </Text>
        <Text variant="secondary" color="inverse">
          {expectedHarvestDate
            ? t('seasons.harvestOn', { date: format.formatShortDate(expectedHarvestDate) })
            : t('seasons.noHarvestDate')}
        </Text>
      </View>
    </Card>
  );
}
