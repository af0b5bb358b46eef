import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, StackScreen, Text } from '@/components';
import { useToday } from '@/hooks/useToday';
import { useSyncEngine } from '@/session/hooks';
import { usePagedQuery } from '@/store/useLocalQuery';

import { DueFarmerRow } from './DueFarmerRow';
import { DUE_LEAD_DAY_COUNT, listDueFarmers } from './dueQueries';

export function DueVisitsScreen(): ReactElement {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const today = useToday();
  const dueFarmers = usePagedQuery(listDueFarmers, { today });

  return (
    <StackScreen title={t('home.due.title')}>
      <PagedList
        query={dueFarmers}
        getKey={(item) => item.farmer.id}
        renderItem={(item) => <DueFarmerRow {...item} />}
        header={
          <Text variant="secondary" className="pb-1">
            {t('home.due.explanation', { dayCount: DUE_LEAD_DAY_COUNT })}
          </Text>
        }
        empty={
          <EmptyState
            illustration="done"
            title={t('home.due.emptyTitle')}
            message={t('home.due.emptyMessage')}
          />
        }
        onRefresh={engine.syncNow}
      />
    </StackScreen>
  );
}
