import type { SyncFailure, SyncState } from '@/sync/syncState';

const UNSENT_WARNING_AGE_MS = 24 * 60 * 60 * 1000;

export type SyncCondition = SyncFailure | 'firstSync' | 'syncing' | 'unsent' | 'synced';

/** Returns the one condition that matters most to the member. */
export function getSyncCondition(state: SyncState): SyncCondition {
  if (state.failure === 'storage_failed') return 'storage_failed';
  if (!state.isOnline) return 'no_connection';
  if (state.failure !== null) return state.failure;
  if (state.isFirstSync) return 'firstSync';
  if (state.isSyncing) return 'syncing';
  return state.pendingCount + state.failedCount > 0 ? 'unsent' : 'synced';
}

export function hasWorkUnsentOverDay({ oldestUnsentAt }: SyncState, now: Date): boolean {
  return (
    oldestUnsentAt !== null && now.getTime() - Date.parse(oldestUnsentAt) > UNSENT_WARNING_AGE_MS
  );
}
