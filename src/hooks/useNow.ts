import { useEffect, useState } from 'react';

import { useServices } from '@/services/context';

const DEFAULT_INTERVAL_MS = 60_000;

/** Returns the current time, and rerenders the caller every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(
    () => clock.startTimer(() => setNow(clock.getNow()), intervalMs),
    [clock, intervalMs, now],
  );
  return now;
}
