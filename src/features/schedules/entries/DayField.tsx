import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, TextField } from '@/components';
import { addDays } from '@/domain/dates';
import { joinParts } from '@/domain/text';

import { Stepper } from '../Stepper';
import { createDaySchema, formatDayInput, type Timeline } from '../timeline';
import { useScheduleText } from '../useScheduleText';

interface DayFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  timeline: Timeline;
}

/** A date in a visit, or a day number in a template. */
export function DayField<Values extends FieldValues, Output>({
  control,
  name,
  timeline,
}: DayFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useScheduleText();
  const { field } = useController({ control, name });
  const date = createDaySchema(timeline).safeParse(field.value).data;
  const dayLabel = date ? formatDay(timeline, date) : null;

  function handleStep(dayCount: number): void {
    if (date) field.onChange(formatDayInput(timeline, addDays(date, dayCount)));
  }

  if (timeline.kind === 'dates') {
    const label = t('schedules.day.date');
    return (
      <Stepper label={joinParts([label, dayLabel?.detail])} onStep={handleStep}>
        <DateField control={control} name={name} label={label} isLabelHidden />
      </Stepper>
    );
  }
  const label = t('schedules.day.number');
  return (
    <Stepper
      label={joinParts([label, dayLabel?.detail])}
      hint={t(`schedules.day.hint.${timeline.anchorType}`)}
      onStep={handleStep}
    >
      <TextField control={control} name={name} kind="signed" label={label} isLabelHidden />
    </Stepper>
  );
}
