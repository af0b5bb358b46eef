import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { addDays, getLocalDate, parseCalendarDate } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import { useServices } from '@/services/context';

/** Android's timers pause in deep sleep, and the user may change the clock or the time zone. */
const MAX_CHECK_INTERVAL_MS = 60_000;

const TodayContext = createContext<CalendarDate | null>(null);

export function TodayProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock, lifecycle } = useServices();
  const [today, setToday] = useState(() => getLocalDate(clock.getNow()));

  useEffect(() => {
    let cancelTimer = (): void => undefined;

    function updateToday(): void {
      const now = clock.getNow();
      const date = getLocalDate(now);
      const msUntilMidnight = parseCalendarDate(addDays(date, 1)).getTime() - now.getTime();
      setToday(date);
      cancelTimer();
      cancelTimer = clock.startTimer(updateToday, Math.min(msUntilMidnight, MAX_CHECK_INTERVAL_MS));
    }

    updateToday();
    const unsubscribe = lifecycle.subscribe(updateToday);
    return () => {
      unsubscribe();
      cancelTimer();
    };
  }, [clock, lifecycle]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns the device's local date, which updates at midnight and on return to the foreground. */
export function useToday(): CalendarDate {
  const today = use(TodayContext);
  if (today === null) throw new Error('useToday requires a TodayProvider');
  return today;
}
