import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { TextField } from '@/components';
import { createIntegerSchema } from '@/forms/fields';

import { Stepper } from './Stepper';

interface DayCountOptions {
  label: string;
  hint?: string;
  initialDayCount: number;
  min: number;
  max: number;
}

interface DayCountField {
  /** Null while the typed text is invalid. */
  dayCount: number | null;
  field: ReactElement;
}

/** A number of days that drives a live preview. Its error shows as the user types. */
export function useDayCountField(options: DayCountOptions): DayCountField {
  const { label, hint, initialDayCount, min, max } = options;
  const dayCountSchema = createIntegerSchema(min, max);
  const { control, setValue } = useForm({
    mode: 'onChange',
    resolver: zodResolver(z.object({ dayCount: dayCountSchema })),
    defaultValues: { dayCount: String(initialDayCount) },
  });
  const dayCount = dayCountSchema.safeParse(useWatch({ control, name: 'dayCount' })).data ?? null;

  function handleStep(step: number): void {
    const nextDayCount = Math.min(Math.max((dayCount ?? 0) + step, min), max);
    setValue('dayCount', String(nextDayCount), { shouldValidate: true });
  }

  const field = (
    <Stepper label={label} hint={hint} onStep={handleStep}>
      <TextField
        control={control}
        name="dayCount"
        kind={min < 0 ? 'signed' : 'integer'}
        label={label}
        isLabelHidden
      />
    </Stepper>
  );
  return { dayCount, field };
}
