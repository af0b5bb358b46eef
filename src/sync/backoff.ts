import type { SyncError } from '@/database/queueColumns';

const MAX_RETRY_DELAY_MS = 120_000;
const FIRST_RETRY_DELAYS_MS = [5_000, 30_000];

/** After this many failed attempts an entry shows "Sync failed" and waits to be requeued. */
export const MAX_ATTEMPTS = 5;

/** The state of an op or a media transfer. */
export interface QueueEntry {
  attempts: number;
  retryTime: number | null;
  isRejected: boolean;
  lastError: SyncError | null;
}

export function getRetryDelayMs(failedAttemptCount: number): number {
  return FIRST_RETRY_DELAYS_MS[failedAttemptCount - 1] ?? MAX_RETRY_DELAY_MS;
}

export function hasFailed(entry: QueueEntry): boolean {
  return entry.isRejected || entry.attempts >= MAX_ATTEMPTS;
}

function getRemainingDelayMs({ retryTime }: QueueEntry, nowTime: number): number {
  const delayMs = (retryTime ?? nowTime) - nowTime;
  // A delay past the maximum means that the phone's clock was set back.
  return delayMs > MAX_RETRY_DELAY_MS ? 0 : Math.max(delayMs, 0);
}

export function isDue(entry: QueueEntry, nowTime: number): boolean {
  return !hasFailed(entry) && getRemainingDelayMs(entry, nowTime) === 0;
}

/** Returns the time until the first backoff ends, or null when no entry is in backoff. */
export function getNextRetryDelayMs(
  entries: readonly QueueEntry[],
  nowTime: number,
): number | null {
  const delays = entries
    .filter((entry) => !hasFailed(entry))
    .map((entry) => getRemainingDelayMs(entry, nowTime))
    .filter((delayMs) => delayMs > 0);
  return delays.length > 0 ? Math.min(...delays) : null;
}

/** Returns the column values that record one more failed attempt. */
export function countAttempt(
  entry: QueueEntry,
  { code, field, message }: SyncError,
  nowTime: number,
): Partial<QueueEntry> {
  const attempts = entry.attempts + 1;
  return {
    attempts,
    retryTime: nowTime + getRetryDelayMs(attempts),
    lastError: { code, field, message },
  };
}

/** Returns the column values that record a refusal, which is not retried. */
export function markRejected({
  code,
  field,
  message,
}: SyncError): Pick<QueueEntry, 'isRejected' | 'lastError'> {
  return { isRejected: true, lastError: { code, field, message } };
}
