import { addDays, getMonthRange, parseCalendarDate, type DateRange } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';

/** Monday, numbered as by Date.prototype.getDay. */
export const FIRST_WEEKDAY = 1;
const WEEK_LENGTH = 7;

function getWeekStart(date: CalendarDate): CalendarDate {
  const weekday = parseCalendarDate(date).getDay();
  return addDays(date, -((weekday - FIRST_WEEKDAY + WEEK_LENGTH) % WEEK_LENGTH));
}

export function listWeekDates(date: CalendarDate): CalendarDate[] {
  const startDate = getWeekStart(date);
  return Array.from({ length: WEEK_LENGTH }, (_, index) => addDays(startDate, index));
}

/** Returns the month of `date`, extended to whole weeks. */
export function getGridRange(date: CalendarDate): DateRange {
  const { startDate, endDate } = getMonthRange(date);
  return {
    startDate: getWeekStart(startDate),
    endDate: addDays(getWeekStart(endDate), WEEK_LENGTH - 1),
  };
}
