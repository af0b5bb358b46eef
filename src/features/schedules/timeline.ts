/**
 * A visit's entries have dates and a template's have day numbers. A template is edited as the
 * schedule of REFERENCE_CYCLE, so that both share the grouping, mixing and moving rules.
 */
import type { z } from 'zod';

import type { AnchorType, CalendarDate, SeasonCycle } from '@/domain/records';
import type { Schedule } from '@/domain/schedule';
import type { TemplateSchedule } from '@/domain/scheduleShifts';
import { getDateOfDayNumber, getDayNumber, type CycleAnchor } from '@/domain/seasons';
import { createIntegerSchema, dateSchema } from '@/forms/fields';

export type ScheduleCycle = Pick<
  SeasonCycle,
  'crop' | 'anchorType' | 'defoliationDate' | 'expectedHarvestDate'
>;

export type Timeline =
  { kind: 'dates'; cycle: ScheduleCycle | null } | { kind: 'dayNumbers'; anchorType: AnchorType };

export const REFERENCE_CYCLE: CycleAnchor = { defoliationDate: '2000-01-01' };

const MAX_DAY_NUMBER = 999;

/** The inverse of convertToTemplateSchedule(schedule, REFERENCE_CYCLE). */
export function convertToReferenceSchedule(template: TemplateSchedule): Schedule {
  return {
    lines: template.lines.map(({ dayNumber, ...line }) => ({
      ...line,
      scheduledDate: getDateOfDayNumber(REFERENCE_CYCLE, dayNumber),
    })),
    instructions: template.instructions.map(({ dayNumber, ...instruction }) => ({
      ...instruction,
      scheduledDate: getDateOfDayNumber(REFERENCE_CYCLE, dayNumber),
    })),
  };
}

/** Parses the `day` field of a sheet, which holds a date or a typed day number. */
export function createDaySchema(timeline: Timeline): z.ZodType<CalendarDate, string | null> {
  if (timeline.kind === 'dates') return dateSchema;
  return createIntegerSchema(-MAX_DAY_NUMBER, MAX_DAY_NUMBER).transform((dayNumber) =>
    getDateOfDayNumber(REFERENCE_CYCLE, dayNumber),
  );
}

export function formatDayInput(timeline: Timeline, date: CalendarDate): string {
  return timeline.kind === 'dates' ? date : String(getDayNumber(REFERENCE_CYCLE, date));
}
