import type { ParseKeys } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { canUnitTakeBasis } from '@/domain/doses';
import {
  APPLICATION_METHODS,
  DOSE_BASES,
  DOSE_UNITS,
  type ApplicationMethod,
  type DoseBasis,
  type DoseUnit,
  type PrescriptionLine,
} from '@/domain/records';
import { notesSchema, quantitySchema } from '@/forms/fields';

import { createDaySchema, formatDayInput, type Timeline } from '../timeline';
import { findMixPartnerId, type LineInput } from './scheduleEdits';

export interface LineValues {
  id: string;
  variantId: string;
  dose: string;
  unit: DoseUnit | null;
  doseBasis: DoseBasis | null;
  method: ApplicationMethod | null;
  day: string | null;
  mixWithLineId: string | null;
  note: string;
}

export type LineForm = UseFormReturn<LineValues, unknown, LineInput>;

function createChoiceSchema<Value extends string>(
  values: readonly Value[],
  messageKey: ParseKeys,
): z.ZodType<Value, Value | null> {
  return z
    .literal(values)
    .nullable()
    .transform((value, context) => {
      if (value !== null) return value;
      context.addIssue(messageKey);
      return z.NEVER;
    });
}

export function createLineSchema(timeline: Timeline): z.ZodType<LineInput, LineValues> {
  return z
    .object({
      id: z.string(),
      variantId: z.string(),
      dose: quantitySchema,
      unit: createChoiceSchema(DOSE_UNITS, 'schedules.line.unitRequired'),
      doseBasis: z.enum(DOSE_BASES).nullable(),
      method: createChoiceSchema(APPLICATION_METHODS, 'schedules.line.methodRequired'),
      day: createDaySchema(timeline),
      mixWithLineId: z.string().nullable(),
      note: notesSchema,
    })
    .transform(({ day, doseBasis, ...line }) => ({
      ...line,
      scheduledDate: day,
      doseBasis: canUnitTakeBasis(line.unit) ? doseBasis : null,
    }));
}

/** No part of a dose has a default. */
export function getNewLineValues(
  { scheduledDate, ...ids }: Pick<PrescriptionLine, 'id' | 'variantId' | 'scheduledDate'>,
  timeline: Timeline,
): LineValues {
  return {
    ...ids,
    dose: '',
    unit: null,
    doseBasis: null,
    method: null,
    day: formatDayInput(timeline, scheduledDate),
    mixWithLineId: null,
    note: '',
  };
}

export function getStoredLineValues(
  line: PrescriptionLine,
  lines: PrescriptionLine[],
  timeline: Timeline,
): LineValues {
  const { scheduledDate, mixGroup, ...values } = line;
  return {
    ...values,
    day: formatDayInput(timeline, scheduledDate),
    mixWithLineId: findMixPartnerId(lines, line),
  };
}
