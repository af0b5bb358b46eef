import { useEffect, useState } from 'react';

import { useServices } from '@/services/context';
import { useSyncEngine, useSyncState } from '@/session/hooks';

/** On a weak signal the member works on with the stored figures after this long. */
const SYNC_TIMEOUT_MS = 10_000;

export type Freshness = 'checking' | 'current' | 'stale';

/** Syncs once when the screen opens, and reports whether the stored records are up to date. */
export function useFreshness(): Freshness {
  const { clock } = useServices();
  const engine = useSyncEngine();
  const [openedAt] = useState(() => clock.getNow().toISOString());
  const [isChecking, setIsChecking] = useState(true);
  const isOnline = useSyncState((state) => state.isOnline);
  const isCurrent = useSyncState(
    ({ lastSyncedAt, failure }) =>
      failure === null && lastSyncedAt !== null && lastSyncedAt >= openedAt,
  );

  useEffect(() => {
    const stopChecking = (): void => setIsChecking(false);
    void engine.syncNow().then(stopChecking);
    return clock.startTimer(stopChecking, SYNC_TIMEOUT_MS);
  }, [clock, engine]);

  if (!isOnline) return 'stale';
  if (isChecking) return 'checking';
  return isCurrent ? 'current' : 'stale';
}
