import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Card, Icon, ListRow, Text } from '@/components';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useLocalQuery } from '@/store/useLocalQuery';

import { checkUpcomingLines, type CheckedCycle, type IntervalConflict } from './preHarvestQueries';

function ConflictCard({ conflicts }: { conflicts: IntervalConflict[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Card variant="danger" className="pb-1">
      <View className="flex-row items-center gap-2">
        <Icon name="alert-outline" color="danger" />
        <Text role="alert" variant="strong" color="danger" className="flex-1">
          {t('seasons.preHarvest.inside', { count: conflicts.length })}
        </Text>
      </View>
      {conflicts.map((conflict, index) => (
        <ListRow
          key={conflict.visitId + conflict.lineId}
          title={conflict.variantName}
          subtitle={joinParts([
            format.formatShortDate(conflict.scheduledDate),
            t('seasons.preHarvest.daysToHarvest', {
              count: conflict.daysToHarvest,
              intervalDays: conflict.intervalDays,
            }),
          ])}
          hasChevron
          hasDivider={index < conflicts.length - 1}
          onPress={() => navigation.navigate('VisitDetail', { visitId: conflict.visitId })}
        />
      ))}
    </Card>
  );
}

interface PreHarvestWarningProps {
  cycle: CheckedCycle;
  showsUncheckedCount?: boolean;
}

/** Lists the upcoming lines that fall inside a pre-harvest interval of the cycle's harvest date. */
export function PreHarvestWarning({
  cycle: { id, farmerId, crop, expectedHarvestDate },
  showsUncheckedCount = false,
}: PreHarvestWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  // A whole row changes on each sync, which would reload the query and hide the warning meanwhile.
  const cycle = { id, farmerId, crop, expectedHarvestDate };
  const { data } = useLocalQuery(checkUpcomingLines, { cycle, today });
  if (!data) return null;
  return (
    <>
      {data.conflicts.length > 0 && <ConflictCard conflicts={data.conflicts} />}
      {showsUncheckedCount && data.uncheckedCount > 0 && (
        <Banner
          tone="info"
          message={t('seasons.preHarvest.notChecked', { count: data.uncheckedCount })}
        />
      )}
    </>
  );
}
