import { Mutex } from 'async-mutex';
import { getTableName } from 'drizzle-orm';

import type { ApiClient, TokenManager } from '@/api/client';
import { mediaTransfers } from '@/database/tables/mediaTransfers';
import { syncOps } from '@/database/tables/syncOps';
import type { MemberContext } from '@/database/types';
import type { Unsubscribe } from '@/services/types';

import { fillCache } from './cacheFill';
import { subscribeToLiveUpdates } from './liveUpdates';
import { fetchLosingVersions } from './losingVersions';
import { cacheClinicLogo } from './mediaDownloads';
import { pushMedia } from './mediaPush';
import { pullChanges } from './pull';
import { pushOps } from './push';
import { requeueFailedEntries } from './queueActions';
import { readQueueSummary } from './queueSummary';
import { RetryingTask } from './retryingTask';
import type { SyncRuntime } from './runtime';
import { getCurrentTime } from './scope';
import { INITIAL_SYNC_STATE, type SyncState } from './syncState';
import { readSyncValue } from './syncValues';

const CACHE_LIFETIME_MS = 12 * 60 * 60 * 1000;
const QUEUE_TABLE_NAMES: string[] = [getTableName(syncOps), getTableName(mediaTransfers)];

export interface SyncEngineOptions {
  context: MemberContext;
  api: ApiClient;
  tokens: TokenManager;
  onStateChange: (state: SyncState) => void;
}

export interface SyncEngine {
  /** Syncs now, then after each write, reconnection, return to the foreground and live event. */
  start(): void;
  /** Aborts the requests in flight and resolves when the database is no longer in use. */
  stop(): Promise<void>;
  /**
   * Requeues what failed, pushes, pulls and refreshes the cache; photos go on afterwards.
   * It never rejects: the state reports failures. It also works without start().
   */
  syncNow(): Promise<void>;
  /** Resolves when nothing is being sent or received, photos included. */
  waitUntilIdle(): Promise<void>;
  getState(): SyncState;
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { context, api, tokens, onStateChange } = options;
  const { database, services } = context;

  let state = INITIAL_SYNC_STATE;
  let abortController = new AbortController();
  let subscriptions: Unsubscribe[] = [];
  let closeSocket: Unsubscribe | null = null;
  let isStarted = false;
  let isForeground = true;
  let isFlushRequested = false;
  /** Epoch milliseconds. Null until the cache is filled after a launch or a refresh. */
  let cacheFillTime: number | null = null;

  const runtime: SyncRuntime = {
    context,
    api,
    replyMutex: new Mutex(),
    get signal() {
      return abortController.signal;
    },
    canSend: () => state.isOnline && !abortController.signal.aborted,
  };

  function updateState(changes: Partial<SyncState>): void {
    const fields = Object.keys(changes) as (keyof SyncState)[];
    if (fields.every((field) => changes[field] === state[field])) return;
    state = { ...state, ...changes };
    onStateChange(state);
  }

  function publishTaskStatus(): void {
    const failures = tasks.map((task) => task.failure).filter((failure) => failure !== null);
    updateState({
      isSyncing: state.isOnline && networkTasks.some((task) => task.isRunning),
      failure: failures.includes('storage_failed') ? 'storage_failed' : (failures[0] ?? null),
    });
  }

  function createTask(run: (isRetry: boolean) => Promise<number | null>): RetryingTask {
    return new RetryingTask({
      clock: services.clock,
      run: async (isRetry) => (abortController.signal.aborted ? null : run(isRetry)),
      canSchedule: () => isStarted && state.isOnline,
      onStatusChange: publishTaskStatus,
    });
  }

  async function readStoredState(): Promise<null> {
    const lastSyncedAt = await readSyncValue(database, 'lastSyncedAt');
    const summary = await readQueueSummary(database);
    updateState({ ...summary, lastSyncedAt, isFirstSync: lastSyncedAt === null });
    return null;
  }

  async function push(): Promise<number | null> {
    let isPullNeeded = isFlushRequested;
    try {
      if (isFlushRequested) {
        isFlushRequested = false;
        await requeueFailedEntries(context);
        mediaTask.request();
      }
      return await pushOps(runtime, () => {
        isPullNeeded = true;
        handleQueueChange();
      });
    } finally {
      if (isPullNeeded) pullTask.request();
    }
  }

  function getCacheDelayMs(): number {
    if (cacheFillTime === null) return 0;
    return Math.max(CACHE_LIFETIME_MS - Math.abs(getCurrentTime(context) - cacheFillTime), 0);
  }

  async function pull(isRetry: boolean): Promise<number | null> {
    if (!runtime.canSend()) return null;
    const isCacheDue = getCacheDelayMs() === 0;
    // On a new phone the catalog comes first, so that the member can work during the long pull.
    // Otherwise the pull does, because it must notice a restore before any row is overwritten.
    const isNewPhone = (await readSyncValue(database, 'pulledSchemaVersion')) === null;
    if (isNewPhone) await fillCache(runtime);

    if (!isRetry) updateState({ receivedCount: 0 });
    await pullChanges(runtime, {
      isRetry,
      onPageStored({ changes, remainingCount }) {
        updateState({ receivedCount: state.receivedCount + changes.length, remainingCount });
        summaryTask.request();
      },
    });
    if (!runtime.canSend()) return null;

    if (isCacheDue && !isNewPhone) await fillCache(runtime);
    await cacheClinicLogo(runtime);
    if (isCacheDue) {
      await fetchLosingVersions(runtime);
      cacheFillTime = getCurrentTime(context);
    }
    return getCacheDelayMs();
  }

  const summaryTask = createTask(readStoredState);
  const pushTask = createTask(push);
  const pullTask = createTask(pull);
  const mediaTask = createTask(() => pushMedia(runtime, handleQueueChange));
  const networkTasks = [pushTask, pullTask, mediaTask];
  const tasks = [...networkTasks, summaryTask];

  function handleQueueChange(): void {
    summaryTask.request();
    pushTask.request();
    mediaTask.request();
  }

  /** Requeues what failed, pushes, then pulls. */
  async function flush(): Promise<void> {
    isFlushRequested = true;
    summaryTask.request();
    pushTask.request();
    await pushTask.waitUntilIdle();
    await pullTask.waitUntilIdle();
    summaryTask.request();
    await summaryTask.waitUntilIdle();
  }

  function updateSocket(): void {
    if (isStarted && state.isOnline && isForeground) {
      closeSocket ??= subscribeToLiveUpdates(services, tokens, () => pullTask.request());
    } else {
      closeSocket?.();
      closeSocket = null;
    }
  }

  function handleConnectivity(isOnline: boolean): void {
    if (isOnline === state.isOnline) return;
    updateState({ isOnline });
    updateSocket();
    if (isOnline) void flush();
  }

  function handleLifecycle(isNowForeground: boolean): void {
    if (isNowForeground === isForeground) return;
    isForeground = isNowForeground;
    updateSocket();
    if (isForeground) void flush();
  }

  async function waitUntilIdle(): Promise<void> {
    while (tasks.some((task) => task.isRunning)) {
      await Promise.all(tasks.map((task) => task.waitUntilIdle()));
    }
  }

  return {
    start() {
      if (isStarted) return;
      isStarted = true;
      if (abortController.signal.aborted) abortController = new AbortController();
      subscriptions = [
        services.connectivity.subscribe(handleConnectivity),
        services.lifecycle.subscribe(handleLifecycle),
        database.subscribe((tableNames) => {
          if (tableNames.some((name) => QUEUE_TABLE_NAMES.includes(name))) handleQueueChange();
        }),
      ];
      updateSocket();
      void flush();
    },
    async stop() {
      isStarted = false;
      abortController.abort();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      updateSocket();
      tasks.forEach((task) => task.cancelRetry());
      await waitUntilIdle();
    },
    syncNow() {
      cacheFillTime = null;
      return flush();
    },
    waitUntilIdle,
    getState: () => state,
  };
}
