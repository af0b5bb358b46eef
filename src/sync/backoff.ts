import type { SyncError } from '@/database/queueColumns';

/** The delays after the first four failed attempts. After the fifth, an entry shows as failed. */
const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 120_000];

export const MAX_ATTEMPTS = RETRY_DELAYS_MS.length + 1;

/** The state of an op or a media transfer. */
export interface QueueEntry {
  attempts: number;
  isRejected: boolean;
  lastError: SyncError | null;
}

/** Returns null when `attemptCount` has reached MAX_ATTEMPTS. */
export function getRetryDelayMs(attemptCount: number): number | null {
  return RETRY_DELAYS_MS[Math.max(attemptCount - 1, 0)] ?? null;
}

/** For reads, which have no failed state and repeat at the longest delay. */
export function getUnlimitedRetryDelayMs(attemptCount: number): number {
  return getRetryDelayMs(attemptCount) ?? Math.max(...RETRY_DELAYS_MS);
}

export function hasFailed(entry: QueueEntry): boolean {
  return entry.isRejected || entry.attempts >= MAX_ATTEMPTS;
}
