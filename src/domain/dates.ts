/** Calendar dates are read and written in the device's time zone and never pass through UTC. */
import dayjs from 'dayjs';

import type { CalendarDate, Instant } from './records';

/** A month as YYYY-MM. */
export type CalendarMonth = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** `start` is inclusive and `end` is exclusive. */
export interface InstantRange {
  start: Instant;
  end: Instant;
}

export const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'lastSixMonths', 'financialYear'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

const DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';
const APRIL_INDEX = 3;

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && dayjs(text).format(DATE_FORMAT) === text;
}

export function getLocalDate(instant: Date | Instant): CalendarDate {
  return dayjs(instant).format(DATE_FORMAT);
}

/** Returns the start of the local day. */
export function parseCalendarDate(date: CalendarDate): Date {
  return dayjs(date).toDate();
}

/** Returns the instant on `date` that has the local hour and minute of `time`. */
export function combineDateAndTime(date: CalendarDate, time: Date | Instant): Instant {
  return dayjs(`${date}T${dayjs(time).format('HH:mm')}`).toISOString();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return dayjs(date).add(monthCount, 'month').format(DATE_FORMAT);
}

/** Negative when `endDate` is the earlier date. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  // Rounding absorbs a daylight saving change that skips midnight.
  return Math.round(dayjs(endDate).diff(startDate, 'day', true)) || 0;
}

/** A comparator for dates and for instants, earliest first. */
export function compareDates(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function isDateInRange(date: CalendarDate, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function getRangeBounds(range: DateRange): InstantRange {
  return {
    start: dayjs(range.startDate).toISOString(),
    end: dayjs(addDays(range.endDate, 1)).toISOString(),
  };
}

export function getDayBounds(date: CalendarDate): InstantRange {
  return getRangeBounds({ startDate: date, endDate: date });
}

export function getMonthRange(date: CalendarDate | CalendarMonth): DateRange {
  return {
    startDate: dayjs(date).startOf('month').format(DATE_FORMAT),
    endDate: dayjs(date).endOf('month').format(DATE_FORMAT),
  };
}

/** India's financial year runs from 1 April to 31 March. */
export function getFinancialYearRange(date: CalendarDate): DateRange {
  const startYear = dayjs(date).subtract(APRIL_INDEX, 'month').year();
  return { startDate: `${startYear}-04-01`, endDate: `${startYear + 1}-03-31` };
}

export function getPresetRange(preset: RangePreset, today: CalendarDate): DateRange {
  switch (preset) {
    case 'thisMonth':
      return getMonthRange(today);
    case 'lastMonth':
      return getMonthRange(addMonths(today, -1));
    case 'lastSixMonths':
      return { startDate: getMonthRange(addMonths(today, -5)).startDate, endDate: today };
    case 'financialYear':
      return getFinancialYearRange(today);
  }
}

/** Lists every month that the range touches. */
export function listMonths(range: DateRange): CalendarMonth[] {
  const firstMonth = dayjs(range.startDate).startOf('month');
  const monthCount = dayjs(range.endDate).diff(firstMonth, 'month') + 1;
  return Array.from({ length: monthCount }, (_, index) =>
    firstMonth.add(index, 'month').format(MONTH_FORMAT),
  );
}
