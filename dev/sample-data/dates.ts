import dayjs from 'dayjs';

import type { CalendarDate, Instant } from '@/domain/records';

/** Returns the local date dayOffset days from today. A negative dayOffset is in the past. */
export function getRelativeDate(dayOffset: number): CalendarDate {
  return dayjs().add(dayOffset, 'day').format('YYYY-MM-DD');
}

/** time is the local HH:mm. */
export function getRelativeInstant(dayOffset: number, time: string): Instant {
  return new Date(`${getRelativeDate(dayOffset)}T${time}`).toISOString();
}
