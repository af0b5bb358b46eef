import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, EmptyState, PagedList, SectionHeader, Skeleton } from '@/components';
import type { CalendarDate } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { useIsFirstSyncRunning } from '@/hooks/useIsFirstSyncRunning';
import { useToday } from '@/hooks/useToday';
import { useSyncEngine } from '@/session/hooks';
import { useLocalQuery, usePagedQuery } from '@/store/useLocalQuery';
import { sizes } from '@/theme/tokens';

import { ConsultantFilter } from './ConsultantFilter';
import { MonthGrid } from './MonthGrid';
import { listDayVisits, listVisitDates, type VisitSummary } from './queries';
import { VisitCard } from './VisitCard';
import { WeekStrip } from './WeekStrip';
import { getGridRange } from './weeks';

interface MonthAgendaProps {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  memberId: string | null;
  onMemberChange: (memberId: string | null) => void;
}

/** The rounded top of the white panel, over the tinted zone. */
function PanelEdge(): ReactElement {
  return (
    <View className="h-5 overflow-hidden bg-canvas pt-1">
      <View className="h-12 rounded-t-sheet bg-surface" />
    </View>
  );
}

/** One month above one day's visits. The grid scrolls away and leaves the selected week. */
export function MonthAgenda({
  selectedDate,
  onSelect,
  memberId,
  onMemberChange,
}: MonthAgendaProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const format = useFormat();
  const today = useToday();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const list = useRef<FlashListRef<VisitSummary>>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [gridHeight, setGridHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const dayVisits = usePagedQuery(listDayVisits, { date: selectedDate, memberId });
  const { data: visitDates = [] } = useLocalQuery(listVisitDates, {
    range: getGridRange(selectedDate),
    memberId,
  });

  const selection = { selectedDate, visitDates, onSelect };
  /** The scroll offset at which only the grid's last row is visible. */
  const collapseOffset = gridHeight - sizes.touch;
  const newVisitAction = {
    label: t('visits.new'),
    icon: 'plus',
    onPress: () => navigation.navigate('VisitForm', { date: selectedDate }),
  } as const;

  function selectInWeek(date: CalendarDate): void {
    list.current?.scrollToOffset({ offset: collapseOffset, animated: false });
    onSelect(date);
  }

  const header = (
    <>
      <View className="-mx-gutter">
        <View
          aria-hidden={isCollapsed}
          onLayout={(event) => setGridHeight(event.nativeEvent.layout.height)}
        >
          <MonthGrid {...selection} />
        </View>
        <PanelEdge />
      </View>
      <View className="pb-1">
        <SectionHeader title={format.formatLongDate(selectedDate)} action={newVisitAction} />
        <View className="flex-row flex-wrap gap-x-2">
          <ConsultantFilter memberId={memberId} onChange={onMemberChange} />
          {selectedDate !== today && (
            <Chip
              label={t('calendar.goToToday')}
              icon="calendar-today"
              onPress={() => onSelect(today)}
            />
          )}
        </View>
      </View>
    </>
  );
  const emptyState = (
    <EmptyState
      isCompact
      illustration="calendar"
      title={t('calendar.empty')}
      action={{
        ...newVisitAction,
        label: t('calendar.newVisitOn', { date: format.formatShortDate(selectedDate) }),
      }}
    />
  );

  return (
    <View
      className="flex-1 bg-surface"
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <PagedList
        ref={list}
        query={dayVisits}
        isSpaced
        getKey={(summary) => summary.visit.id}
        renderItem={(summary) => <VisitCard summary={summary} />}
        header={header}
        empty={isFirstSyncRunning ? <Skeleton shape="cards" /> : emptyState}
        minContentHeight={viewportHeight + collapseOffset}
        onScroll={({ nativeEvent }) =>
          // The greatest offset can be a fraction of a point short of collapseOffset.
          setIsCollapsed(nativeEvent.contentOffset.y > collapseOffset - 1)
        }
        onRefresh={engine.syncNow}
      />
      {isCollapsed && (
        <View className="absolute inset-x-0 top-0">
          <WeekStrip {...selection} onSelect={selectInWeek} />
          <PanelEdge />
        </View>
      )}
    </View>
  );
}
