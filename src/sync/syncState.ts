import { ApiError } from '@/api/errors';
import type { Instant } from '@/domain/records';

import type { QueueSummary } from './queueSummary';

/**
 * "storage_failed": the phone could not write, as on a full disk. "invalid_reply": the server's
 * reply does not match the API's schema. "no_connection" and "server_error": a request failed.
 */
export type SyncFailure = 'storage_failed' | 'invalid_reply' | 'no_connection' | 'server_error';

export interface SyncState extends QueueSummary {
  isOnline: boolean;
  isSyncing: boolean;
  /** When a pull last reached the end. */
  lastSyncedAt: Instant | null;
  /** True from the first launch until a pull has reached the end. */
  isFirstSync: boolean;
  /** The records that the current or latest pull has stored. */
  receivedCount: number;
  /** The server's estimate of the records that the current pull has yet to fetch. */
  remainingCount: number;
  /** Why syncing stopped, until it next succeeds. A queue entry holds its own lastError. */
  failure: SyncFailure | null;
}

export const INITIAL_SYNC_STATE: SyncState = {
  isOnline: true,
  isSyncing: false,
  pendingCount: 0,
  failedCount: 0,
  oldestUnsentAt: null,
  lastSyncedAt: null,
  isFirstSync: false,
  receivedCount: 0,
  remainingCount: 0,
  failure: null,
};

export function classifyFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return 'storage_failed';
  if (error.status === null) return 'no_connection';
  return error.code === 'invalid_reply' ? 'invalid_reply' : 'server_error';
}
