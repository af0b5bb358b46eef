import { useSyncState } from '@/session/hooks';

/** False once the first sync stalls, so that a screen then shows the records that have arrived. */
export function useIsFirstSyncRunning(): boolean {
  return useSyncState((state) => state.isFirstSync && state.isOnline && state.failure === null);
}
