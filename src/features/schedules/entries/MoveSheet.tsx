import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, ErrorText, SectionHeader } from '@/components';
import { addDays } from '@/domain/dates';
import type { Instruction, PrescriptionLine } from '@/domain/records';
import type { Schedule } from '@/domain/schedule';
import { moveScheduleEntries } from '@/domain/scheduleShifts';

import type { EntryState } from '../cards/EntryRow';
import { ScheduleCards } from '../cards/ScheduleCards';
import type { Timeline } from '../timeline';
import { useDayCountField } from '../useDayCountField';
import { useScheduleText } from '../useScheduleText';

const MAX_MOVED_DAY_COUNT = 365;

interface MoveSheetProps {
  schedule: Schedule;
  timeline: Timeline;
  onMove: (schedule: Schedule) => void;
  onClose: () => void;
}

export function MoveSheet({ schedule, timeline, onMove, onClose }: MoveSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useScheduleText();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { dayCount, field } = useDayCountField({
    label: t('schedules.move.dayCount'),
    hint: t('schedules.move.hint'),
    initialDayCount: 1,
    min: -MAX_MOVED_DAY_COUNT,
    max: MAX_MOVED_DAY_COUNT,
  });
  const entryIds = [...schedule.lines, ...schedule.instructions].map((entry) => entry.id);
  const isAllSelected = selectedIds.length === entryIds.length;

  const toggleEntry = useCallback((entryId: string) => {
    setSelectedIds((ids) =>
      ids.includes(entryId) ? ids.filter((id) => id !== entryId) : [...ids, entryId],
    );
  }, []);

  function getEntryState(entry: PrescriptionLine | Instruction): EntryState {
    const isSelected = selectedIds.includes(entry.id);
    if (!isSelected || !dayCount) return { isSelected };
    const day = formatDay(timeline, addDays(entry.scheduledDate, dayCount)).title;
    return { isSelected, notice: t('schedules.move.movesTo', { day }) };
  }

  function getError(): string | null {
    if (selectedIds.length === 0) return t('schedules.selection.required');
    return dayCount ? null : t('schedules.move.dayCountRequired');
  }
  const error = getError();

  function handleMove(): void {
    setIsSubmitted(true);
    if (error !== null || dayCount === null) return;
    onMove(moveScheduleEntries(schedule, new Set(selectedIds), dayCount));
  }

  return (
    <BottomSheet
      isOpen
      title={t('schedules.move.title')}
      onClose={onClose}
      footer={
        <View className="flex-1 gap-2">
          {isSubmitted && error !== null && <ErrorText>{error}</ErrorText>}
          <Button label={t('schedules.move.submit')} onPress={handleMove} />
        </View>
      }
    >
      {field}
      <SectionHeader
        title={t('schedules.selection.title')}
        count={selectedIds.length}
        action={{
          label: t(isAllSelected ? 'schedules.selection.clear' : 'schedules.selection.selectAll'),
          onPress: () => setSelectedIds(isAllSelected ? [] : entryIds),
        }}
      />
      <ScheduleCards
        schedule={schedule}
        timeline={timeline}
        onPressEntry={toggleEntry}
        getEntryState={getEntryState}
      />
    </BottomSheet>
  );
}
