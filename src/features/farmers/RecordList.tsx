import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, FilterChips, PagedList, type Action } from '@/components';
import { BillCard } from '@/features/bills/BillCard';
import { ConsultancyCard } from '@/features/consultancies/ConsultancyCard';
import { CycleCard } from '@/features/seasons/CycleCard';
import { VisitRow } from '@/features/visits/VisitRow';
import { useSyncEngine } from '@/session/hooks';
import { usePagedQuery } from '@/store/useLocalQuery';

import type { RecordCounts, RecordKind } from './detailQueries';
import { listFarmerRecords, type RecordItem } from './recordQueries';

const ILLUSTRATIONS = {
  visits: 'calendar',
  bills: 'bills',
  seasons: 'farmers',
  consultancies: 'reports',
} as const;

function renderRecord(item: RecordItem): ReactElement {
  switch (item.kind) {
    case 'visits':
      return <VisitRow visit={item.visit} cycle={item.cycle} />;
    case 'bills':
      return <BillCard bill={item.bill} />;
    case 'seasons':
      return <CycleCard cycle={item.cycle} />;
    case 'consultancies':
      return <ConsultancyCard summary={item.summary} />;
  }
}

interface RecordListProps {
  farmerId: string;
  consultancyId?: string;
  /** Each kind that has a count gets a filter chip, in this order. */
  counts: Partial<RecordCounts>;
  kind: RecordKind;
  onKindChange: (kind: RecordKind) => void;
  /** Buttons between the chips and the records. */
  actions?: Action[];
  onScroll?: (offset: number) => void;
  /** Scrolls with the records, above the chips. */
  children: ReactNode;
}

export function RecordList({
  farmerId,
  consultancyId,
  counts,
  kind,
  onKindChange,
  actions = [],
  onScroll,
  children,
}: RecordListProps): ReactElement {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const query = usePagedQuery(listFarmerRecords, { kind, farmerId, consultancyId });
  // The query keeps the previous kind's records until the selected kind has loaded.
  const isLoaded = query.data?.[0] ? query.data[0].kind === kind : counts[kind] === 0;
  const options = (Object.keys(counts) as RecordKind[]).map((value) => ({
    value,
    label: t(`farmers.records.${value}.title`),
    count: counts[value],
  }));

  const listRef = useRef<FlashListRef<RecordItem>>(null);
  const shownKind = useRef(kind);
  const [listHeight, setListHeight] = useState(0);
  const [overviewHeight, setOverviewHeight] = useState(0);

  // The overview can fill the screen, so a change of kind brings the chips to the top.
  useEffect(() => {
    if (shownKind.current === kind) return;
    shownKind.current = kind;
    listRef.current?.scrollToOffset({ offset: overviewHeight, animated: true });
  }, [kind, overviewHeight]);

  return (
    <View className="flex-1" onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}>
      <PagedList
        ref={listRef}
        minContentHeight={overviewHeight + listHeight}
        query={{ ...query, data: isLoaded ? query.data : undefined }}
        getKey={(item) => item.id}
        getItemType={(item) => item.kind}
        renderItem={renderRecord}
        isSpaced={kind !== 'visits'}
        onRefresh={engine.syncNow}
        onScroll={(event) => onScroll?.(event.nativeEvent.contentOffset.y)}
        header={
          <View>
            <View
              className="gap-3 pb-2"
              onLayout={(event) => setOverviewHeight(event.nativeEvent.layout.height)}
            >
              {children}
            </View>
            <View className={`gap-1.5 ${kind === 'visits' ? '' : 'pb-2.5'}`}>
              <FilterChips
                accessibilityLabel={t('common.filter')}
                options={options}
                value={kind}
                onChange={onKindChange}
              />
              {actions.length > 0 && (
                <View className="flex-row gap-2.5">
                  {actions.map((action) => (
                    <Button
                      key={action.label}
                      variant="outlined"
                      size="medium"
                      className="flex-1"
                      {...action}
                    />
                  ))}
                </View>
              )}
            </View>
          </View>
        }
        empty={
          <EmptyState
            isCompact
            illustration={ILLUSTRATIONS[kind]}
            title={t(`farmers.records.${kind}.emptyTitle`)}
            message={t(`farmers.records.${kind}.emptyMessage`)}
          />
        }
      />
    </View>
  );
}
