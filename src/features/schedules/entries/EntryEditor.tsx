import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Card, Chip, SectionHeader, Text, useToast } from '@/components';
import { MAX_LINE_COUNT } from '@/domain/limits';
import type { CalendarDate } from '@/domain/records';
import { createEntryIdSource, type Schedule } from '@/domain/schedule';
import { useSheetState } from '@/forms/formSheets';

import { ScheduleCards } from '../cards/ScheduleCards';
import type { Timeline } from '../timeline';
import { InstructionSheet } from './InstructionSheet';
import { getNewLineValues, getStoredLineValues } from './lineSchema';
import { LineSheet } from './LineSheet';
import { MoveSheet } from './MoveSheet';
import { removeEntry, saveInstruction, saveLine } from './scheduleEdits';
import { VariantPickerSheet } from './VariantPickerSheet';

const sheetTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['picker', 'move']) }),
  z.object({ type: z.literal('newLine'), id: z.string(), variantId: z.string() }),
  z.object({ type: z.enum(['newInstruction', 'storedEntry']), id: z.string() }),
]);

type SheetTarget = z.infer<typeof sheetTargetSchema>;

interface EntryEditorProps {
  value: Schedule;
  onChange: (schedule: Schedule) => void;
  timeline: Timeline;
  /** The date of the first new entry. Each later one starts on the date of the one before it. */
  defaultDate: CalendarDate;
  /** Null in a template. */
  visitId: string | null;
  /** The crop that the doses are for. Empty when it is unknown. */
  crop: string;
  /** Chips between the heading and the cards. */
  children?: ReactNode;
}

/** Adds, edits, moves and removes the lines and instructions of a visit or a template. */
export function EntryEditor(props: EntryEditorProps): ReactElement {
  const { value: schedule, onChange, timeline, defaultDate, visitId, crop, children } = props;
  const { lines, instructions } = schedule;
  const { t } = useTranslation();
  const createId = createEntryIdSource(schedule);
  const showToast = useToast();
  const { target, openSheet, closeSheet } = useSheetState(sheetTargetSchema);
  const [lastAddition, setLastAddition] = useState({ defaultDate, date: defaultDate });
  const newEntryDate = lastAddition.defaultDate === defaultDate ? lastAddition.date : defaultDate;
  const isEmpty = lines.length + instructions.length === 0;

  const openEntry = useCallback(
    (id: string) => openSheet({ type: 'storedEntry', id }),
    [openSheet],
  );

  function openWithinLimit(entryCount: number, nextTarget: SheetTarget): void {
    if (entryCount < MAX_LINE_COUNT) openSheet(nextTarget);
    else showToast(t('schedules.limit', { max: MAX_LINE_COUNT }), 'danger');
  }

  function applyChange(nextSchedule: Schedule): void {
    onChange(nextSchedule);
    closeSheet();
  }

  function applyAddition(nextSchedule: Schedule, date: CalendarDate): void {
    setLastAddition({ defaultDate, date });
    applyChange(nextSchedule);
  }

  function renderStoredEntrySheet(entryId: string): ReactElement | null {
    const line = lines.find(({ id }) => id === entryId);
    const instruction = instructions.find(({ id }) => id === entryId);
    const sheetProps = {
      timeline,
      onRemove: () => applyChange(removeEntry(schedule, entryId)),
      onClose: closeSheet,
    };
    if (line) {
      return (
        <LineSheet
          {...sheetProps}
          key={entryId}
          defaultValues={getStoredLineValues(line, lines, timeline)}
          lines={lines}
          visitId={visitId}
          crop={crop}
          onSave={(input) => applyChange(saveLine(schedule, input))}
        />
      );
    }
    if (!instruction) return null;
    return (
      <InstructionSheet
        {...sheetProps}
        key={entryId}
        instruction={instruction}
        onSave={(input) => applyChange(saveInstruction(schedule, input))}
      />
    );
  }

  function renderSheet(sheet: SheetTarget): ReactElement | null {
    switch (sheet.type) {
      case 'picker':
        return (
          <VariantPickerSheet
            onSelect={(variantId) => openSheet({ type: 'newLine', id: createId(), variantId })}
            onClose={closeSheet}
          />
        );
      case 'newLine': {
        const { id, variantId } = sheet;
        return (
          <LineSheet
            key={id}
            defaultValues={getNewLineValues(
              { id, variantId, scheduledDate: newEntryDate },
              timeline,
            )}
            lines={lines}
            timeline={timeline}
            visitId={visitId}
            crop={crop}
            onSave={(input) => applyAddition(saveLine(schedule, input), input.scheduledDate)}
            onClose={closeSheet}
          />
        );
      }
      case 'newInstruction':
        return (
          <InstructionSheet
            key={sheet.id}
            instruction={{ id: sheet.id, scheduledDate: newEntryDate, text: '' }}
            timeline={timeline}
            onSave={(input) => applyAddition(saveInstruction(schedule, input), input.scheduledDate)}
            onClose={closeSheet}
          />
        );
      case 'storedEntry':
        return renderStoredEntrySheet(sheet.id);
      case 'move':
        return (
          <MoveSheet
            schedule={schedule}
            timeline={timeline}
            onMove={applyChange}
            onClose={closeSheet}
          />
        );
    }
  }

  return (
    <View className="gap-1.5">
      <SectionHeader
        title={t('schedules.title')}
        action={{
          label: t('schedules.line.add'),
          icon: 'plus',
          onPress: () => openWithinLimit(lines.length, { type: 'picker' }),
        }}
      />
      {children ? <View className="flex-row flex-wrap gap-x-2">{children}</View> : null}
      {isEmpty && (
        <Card variant="muted">
          <Text variant="secondary">{t(`schedules.empty.${timeline.kind}`)}</Text>
        </Card>
      )}
      <ScheduleCards schedule={schedule} timeline={timeline} onPressEntry={openEntry} />
      <View className="flex-row flex-wrap gap-x-2">
        <Chip
          icon="text-box-plus-outline"
          label={t('schedules.instruction.add')}
          onPress={() =>
            openWithinLimit(instructions.length, { type: 'newInstruction', id: createId() })
          }
        />
        {!isEmpty && (
          <Chip
            icon="calendar-arrow-right"
            label={t('schedules.move.title')}
            onPress={() => openSheet({ type: 'move' })}
          />
        )}
      </View>
      {target && renderSheet(target)}
    </View>
  );
}
