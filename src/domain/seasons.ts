import { addDays, countDaysBetween } from './dates';
import type { CalendarDate, SeasonCycle } from './records';

export type CycleAnchor = Pick<SeasonCycle, 'defoliationDate'>;

/** Day 0 is the cycle's defoliationDate. Earlier dates give negative numbers. */
export function getDayNumber(cycle: CycleAnchor, date: CalendarDate): number {
  return countDaysBetween(cycle.defoliationDate, date);
}

export function getDateOfDayNumber(cycle: CycleAnchor, dayNumber: number): CalendarDate {
  return addDays(cycle.defoliationDate, dayNumber);
}
