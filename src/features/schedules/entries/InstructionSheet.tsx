import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '@/components';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/domain/limits';
import type { Instruction } from '@/domain/records';
import { createRequiredTextSchema } from '@/forms/fields';
import { useSheetForm } from '@/forms/formSheets';

import { createDaySchema, formatDayInput, type Timeline } from '../timeline';
import { DayField } from './DayField';
import { EntrySheet } from './EntrySheet';

const textSchema = createRequiredTextSchema('schedules.instruction.required', MAX_NOTES_LENGTH);

interface InstructionSheetProps {
  instruction: Instruction;
  timeline: Timeline;
  onSave: (instruction: Instruction) => void;
  /** Absent for a new instruction. */
  onRemove?: () => void;
  onClose: () => void;
}

export function InstructionSheet({
  instruction,
  timeline,
  onSave,
  onRemove,
  onClose,
}: InstructionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useSheetForm({
    schema: z.object({ text: textSchema, day: createDaySchema(timeline) }),
    defaultValues: {
      text: instruction.text,
      day: formatDayInput(timeline, instruction.scheduledDate),
    },
  });
  return (
    <EntrySheet
      title={t(onRemove ? 'schedules.instruction.editTitle' : 'schedules.instruction.add')}
      entryName={instruction.text.slice(0, MAX_NAME_LENGTH)}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(({ text, day }) =>
        onSave({ id: instruction.id, text, scheduledDate: day }),
      )}
      onRemove={onRemove}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="text"
        kind="multiline"
        label={t('schedules.instruction.label')}
        placeholder={t('schedules.instruction.placeholder')}
      />
      <DayField control={control} name="day" timeline={timeline} />
    </EntrySheet>
  );
}
