import type { ClockService, Unsubscribe } from '@/services/types';

import { getRetryDelayMs } from './backoff';
import { classifyFailure, type SyncFailure } from './syncState';

interface TaskOptions {
  clock: ClockService;
  /** Returns the delay until the task must run again, or null. A throw starts the backoff. */
  run: (isRetry: boolean) => Promise<number | null>;
  canSchedule: () => boolean;
  onStatusChange: () => void;
}

/** Runs a job one at a time. Requests that arrive during a run cause one more run. */
export class RetryingTask {
  failure: SyncFailure | null = null;
  private failureCount = 0;
  private isRequested = false;
  private activeRuns: Promise<void> | null = null;
  private cancelTimer: Unsubscribe | null = null;

  constructor(private readonly options: TaskOptions) {}

  get isRunning(): boolean {
    return this.activeRuns !== null;
  }

  request(): void {
    this.isRequested = true;
    if (this.isRunning) return;
    this.activeRuns = Promise.resolve().then(() => this.runWhileRequested());
    this.options.onStatusChange();
  }

  /** Never rejects. */
  async waitUntilIdle(): Promise<void> {
    await this.activeRuns;
  }

  cancelRetry(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  private async runWhileRequested(): Promise<void> {
    let delayMs: number | null = null;
    this.cancelRetry();
    while (this.isRequested) {
      this.isRequested = false;
      delayMs = await this.runOnce();
    }
    if (delayMs !== null && this.options.canSchedule()) {
      this.cancelTimer = this.options.clock.startTimer(() => this.request(), delayMs);
    }
    this.activeRuns = null;
    this.options.onStatusChange();
  }

  private async runOnce(): Promise<number | null> {
    try {
      const delayMs = await this.options.run(this.failureCount > 0);
      this.failure = null;
      this.failureCount = 0;
      return delayMs;
    } catch (error) {
      this.failure = classifyFailure(error);
      this.failureCount += 1;
      return getRetryDelayMs(this.failureCount);
    }
  }
}
