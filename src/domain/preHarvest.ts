import { isSameCrop } from './crops';
import { countDaysBetween } from './dates';
import type { CalendarDate, PreHarvestInterval, SeasonCycle } from './records';

export type PreHarvestCheck =
  | { status: 'inside' | 'clear'; intervalDays: number; daysToHarvest: number }
  | { status: 'notChecked'; reason: 'noHarvestDate' | 'noInterval' | 'afterHarvest' };

/** Only complete data gives "clear". A line exactly `intervalDays` before the harvest is clear. */
export function checkPreHarvestInterval(
  scheduledDate: CalendarDate,
  intervals: readonly PreHarvestInterval[],
  cycle: Pick<SeasonCycle, 'crop' | 'expectedHarvestDate'> | null,
): PreHarvestCheck {
  if (!cycle?.expectedHarvestDate) return { status: 'notChecked', reason: 'noHarvestDate' };
  const cropIntervals = intervals.filter(({ crop }) => isSameCrop(crop, cycle.crop));
  if (cropIntervals.length === 0) return { status: 'notChecked', reason: 'noInterval' };
  const daysToHarvest = countDaysBetween(scheduledDate, cycle.expectedHarvestDate);
  // The harvest may be late, so a line after the expected date is not known to be safe.
  if (daysToHarvest < 0) return { status: 'notChecked', reason: 'afterHarvest' };
  const intervalDays = Math.max(...cropIntervals.map(({ days }) => days));
  return { status: daysToHarvest < intervalDays ? 'inside' : 'clear', intervalDays, daysToHarvest };
}
