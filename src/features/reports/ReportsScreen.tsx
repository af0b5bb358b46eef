import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ListRow, QueryState, ScrollContent, TabScreen } from '@/components';
import { getPresetRange, type DateRange } from '@/domain/dates';
import { ConsultantFilter } from '@/features/calendar/ConsultantFilter';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { useIsFirstSyncRunning } from '@/hooks/useIsFirstSyncRunning';
import { useToday } from '@/hooks/useToday';
import type { TabScreenProps } from '@/navigation/routes';
import { useSyncEngine } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';

import { CollectionsChart } from './CollectionsChart';
import { AmountsCard, CountCards } from './FigureCards';
import { getReport } from './queries';
import { RangeChip } from './RangeChip';
import { TopProductsCard } from './TopProductsCard';

export function ReportsScreen({ navigation }: TabScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const today = useToday();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const [selectedRange, setSelectedRange] = useState<DateRange | null>(null);
  const [memberId, setMemberId] = useState<string | null>(null);
  const range = selectedRange ?? getPresetRange('lastSixMonths', today);
  const query = useLocalQuery(getReport, { filter: { range, memberId }, today });

  return (
    <TabScreen
      title={t('tabs.Reports')}
      background="canvas"
      headerRight={
        <View className="max-w-[65%]">
          <RangeChip range={range} onChange={setSelectedRange} />
        </View>
      }
    >
      <View className="-mt-2 flex-row px-gutter pb-1">
        <ConsultantFilter memberId={memberId} onChange={setMemberId} />
      </View>
      {/* A partial first sync would give wrong totals, so the skeleton stays until it ends. */}
      <QueryState query={isFirstSyncRunning ? {} : query}>
        {(report) => (
          <ScrollContent onRefresh={engine.syncNow}>
            <SyncBanner />
            <AmountsCard {...report} />
            <CountCards {...report} />
            <CollectionsChart {...report} />
            <TopProductsCard products={report.topProducts} />
            <Card className="py-0.5">
              <ListRow
                icon="calendar-check-outline"
                tone="primary"
                title={t('reports.monthEnd.title')}
                subtitle={t('reports.monthEnd.hint')}
                hasChevron
                onPress={() => navigation.navigate('MonthEnd', { memberId })}
              />
              <ListRow
                icon="tray-arrow-up"
                tone="info"
                title={t('reports.export.title')}
                subtitle={t('reports.export.hint')}
                hasChevron
                hasDivider={false}
                onPress={() => navigation.navigate('Export')}
              />
            </Card>
          </ScrollContent>
        )}
      </QueryState>
    </TabScreen>
  );
}
