import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyState,
  FilterChips,
  FloatingButton,
  PagedList,
  SearchField,
  Skeleton,
  TabScreen,
  Text,
} from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useIsFirstSyncRunning } from '@/hooks/useIsFirstSyncRunning';
import { useToday } from '@/hooks/useToday';
import type { TabScreenProps } from '@/navigation/routes';
import { useSyncEngine, useSyncState } from '@/session/hooks';
import { useLocalQuery, usePagedQuery } from '@/store/useLocalQuery';

import { BillCard } from './BillCard';
import {
  BILL_FILTERS,
  countBillsByFilter,
  getOutstandingSummary,
  hasAnyBill,
  listBills,
  type BillFilter,
} from './queries';

const FILTER_LABEL_KEYS = {
  all: 'common.all',
  paid: 'common.billStatus.paid',
  unpaid: 'common.billStatus.unpaid',
  overdue: 'bills.overdue',
  partial: 'common.billStatus.partial',
} as const;

function OutstandingTotal(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: summary } = useLocalQuery(getOutstandingSummary, { today: useToday() });
  // A sum over the part of the bills that has arrived would be wrong.
  const isFirstSync = useSyncState((state) => state.isFirstSync);
  if (summary === undefined || isFirstSync) return null;
  return (
    <Text variant="secondary" className="shrink text-right">
      {t('bills.outstanding')} <Text variant="section">{format.formatMoney(summary.balance)}</Text>
    </Text>
  );
}

export function BillsScreen({ navigation }: TabScreenProps<'Bills'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const engine = useSyncEngine();
  const isFirstSync = useIsFirstSyncRunning();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<BillFilter>('all');
  const search = { searchText, today };
  const bills = usePagedQuery(listBills, { ...search, filter });
  const { data: counts } = useLocalQuery(countBillsByFilter, search, { keepsPreviousData: true });
  const { data: hasBills } = useLocalQuery(hasAnyBill);

  const newBillAction = {
    label: t('bills.new'),
    icon: 'plus',
    onPress() {
      // The new bill must be in the list when the user returns to it.
      setSearchText('');
      setFilter('all');
      navigation.navigate('BillForm', {});
    },
  } as const;

  function renderEmptyState(): ReactElement {
    if (isFirstSync || hasBills === undefined) return <Skeleton shape="cards" />;
    if (!hasBills) {
      return (
        <EmptyState
          illustration="bills"
          title={t('bills.empty.title')}
          message={t('bills.empty.message')}
          action={newBillAction}
        />
      );
    }
    if (filter === 'all') return <Skeleton shape="cards" />;
    return (
      <EmptyState
        illustration={filter === 'paid' ? 'bills' : 'done'}
        title={t(`bills.empty.${filter}`)}
        secondaryAction={{ label: t('bills.empty.showAll'), onPress: () => setFilter('all') }}
      />
    );
  }

  return (
    <TabScreen title={t('bills.title')} headerRight={hasBills && <OutstandingTotal />}>
      {hasBills && (
        <View className="gap-2 px-gutter pb-2">
          <SearchField
            placeholder={t('bills.search')}
            value={searchText}
            onChange={setSearchText}
          />
          <FilterChips
            accessibilityLabel={t('common.filter')}
            options={BILL_FILTERS.map((value) => ({
              value,
              label: t(FILTER_LABEL_KEYS[value]),
              count: counts?.[value],
            }))}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      <PagedList
        isSpaced
        hasFloatingButton
        query={bills}
        searchText={hasBills ? searchText : ''}
        getKey={(item) => item.bill.id}
        renderItem={(item) => <BillCard {...item} />}
        empty={renderEmptyState()}
        onRefresh={engine.syncNow}
      />
      {hasBills && <FloatingButton {...newBillAction} />}
    </TabScreen>
  );
}
