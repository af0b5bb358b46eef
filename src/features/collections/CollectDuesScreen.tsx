import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Card,
  EmptyState,
  FilterChips,
  PagedList,
  Skeleton,
  StackScreen,
  Text,
  useGoBackAction,
} from '@/components';
import { getOutstandingSummary, type OutstandingSummary } from '@/features/bills/queries';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useServices } from '@/services/context';
import { useSyncEngine, useSyncState } from '@/session/hooks';
import { useLocalQuery, usePagedQuery } from '@/store/useLocalQuery';

import { DueCard } from './DueCard';
import { listFarmerDues, type DueOrder } from './dueQueries';
import { useFreshness, type Freshness } from './useFreshness';

function StaleFiguresBanner(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const format = useFormat();
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);
  if (lastSyncedAt === null) {
    return <Banner tone="warning" message={t('collections.dues.neverSynced')} />;
  }
  const age = format.formatTimeAgo(lastSyncedAt, clock.getNow());
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t('collections.dues.staleTitle', { age })}
      message={t('collections.dues.staleMessage', { time: format.formatDateTime(lastSyncedAt) })}
    />
  );
}

interface OverdueTotalProps {
  summary: OutstandingSummary;
  freshness: Freshness;
}

function OverdueTotal({ summary, freshness }: OverdueTotalProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card variant="gradient">
      <Text variant="secondary" color="inverse">
        {t('collections.dues.overdueBills', { count: summary.overdueCount })}
      </Text>
      <Text variant="display" color="inverse" numberOfLines={1} adjustsFontSizeToFit>
        {format.formatMoney(summary.overdueBalance)}
      </Text>
      {freshness !== 'stale' && (
        <Text variant="secondary" color="inverse" aria-live="polite">
          {t(`collections.dues.${freshness}`)}
        </Text>
      )}
    </Card>
  );
}

export function CollectDuesScreen(): ReactElement {
  const goBackAction = useGoBackAction();
  const { t } = useTranslation();
  const today = useToday();
  const engine = useSyncEngine();
  const freshness = useFreshness();
  const [order, setOrder] = useState<DueOrder>('amount');
  const dues = usePagedQuery(listFarmerDues, { today, order });
  const { data: summary } = useLocalQuery(getOutstandingSummary, { today });
  const isChecking = freshness === 'checking';

  return (
    <StackScreen title={t('collections.dues.title')}>
      <PagedList
        isSpaced
        query={dues}
        extraData={isChecking}
        getKey={(due) => due.farmer.id}
        renderItem={(due) => <DueCard due={due} canRemind={!isChecking} />}
        onRefresh={engine.syncNow}
        header={
          <View className="gap-2 pb-2">
            {freshness === 'stale' && <StaleFiguresBanner />}
            {summary !== undefined && summary.overdueCount > 0 && (
              <>
                <OverdueTotal summary={summary} freshness={freshness} />
                <FilterChips
                  accessibilityLabel={t('collections.dues.sort')}
                  options={[
                    { value: 'amount' as const, label: t('collections.dues.byAmount') },
                    { value: 'age' as const, label: t('collections.dues.byAge') },
                  ]}
                  value={order}
                  onChange={setOrder}
                />
              </>
            )}
          </View>
        }
        empty={
          isChecking ? (
            <Skeleton shape="cards" />
          ) : (
            <EmptyState
              illustration="done"
              title={t('collections.dues.emptyTitle')}
              message={t('collections.dues.emptyMessage')}
              action={goBackAction}
            />
          )
        }
      />
    </StackScreen>
  );
}
