import { ApiError } from '@/api/errors';
import { setWalPageLimit, WAL_PAGE_LIMITS } from '@/database/checkpoints';
import { SCHEMA_VERSION } from '@/database/memberDatabase';

import { parseChangesPage, type ChangesPage } from './replies';
import { finishResync, markDelivered, startResync } from './resync';
import type { SyncRuntime } from './runtime';
import { getCurrentInstant, runInScope, type WriteScope } from './scope';
import { applyServerChanges } from './serverChanges';
import { readSyncValue, writeSyncValue } from './syncValues';

export const PAGE_SIZE = 1_000;
/** Used after a failed pull, in case the page was too large for the link. */
const RETRY_PAGE_SIZE = 200;

interface PullOptions {
  isRetry: boolean;
  onPageStored: (page: ChangesPage) => void;
}

/** Stores a page with its cursor, and returns whether another page must be fetched. */
async function storePage(scope: WriteScope, page: ChangesPage): Promise<boolean> {
  const { context, transaction } = scope;
  const resyncMode = await readSyncValue(transaction, 'resyncMode');
  const pulledSchemaVersion = await readSyncValue(transaction, 'pulledSchemaVersion');
  if (pulledSchemaVersion === null) {
    await writeSyncValue(transaction, 'pulledSchemaVersion', SCHEMA_VERSION);
  }

  if (resyncMode !== null) await markDelivered(scope, resyncMode, page.changes);
  await applyServerChanges(scope, page.changes);
  await writeSyncValue(transaction, 'cursor', page.cursor);
  await setWalPageLimit(transaction, page.hasMore ? WAL_PAGE_LIMITS.bulk : WAL_PAGE_LIMITS.default);
  if (page.hasMore) return true;

  if (resyncMode !== null) await finishResync(scope, resyncMode);
  await writeSyncValue(transaction, 'lastSyncedAt', getCurrentInstant(context));

  // An upgraded app fetches the fields and entities that its predecessor skipped. It does so only
  // after its cursor was accepted, because a pull without a cursor cannot reveal a restore.
  if (pulledSchemaVersion === null || pulledSchemaVersion === SCHEMA_VERSION) return false;
  await writeSyncValue(transaction, 'pulledSchemaVersion', SCHEMA_VERSION);
  await startResync(scope, 'remove');
  return true;
}

async function pullPage(runtime: SyncRuntime, options: PullOptions): Promise<boolean> {
  const { context, api, signal } = runtime;
  const cursor = await readSyncValue(context.database, 'cursor');
  const params = { cursor, limit: options.isRetry ? RETRY_PAGE_SIZE : PAGE_SIZE };
  try {
    const page = parseChangesPage((await api.get('/sync/changes', { params, signal })).data);
    const hasMore = await runInScope(context, (scope) => storePage(scope, page));
    options.onPageStored(page);
    return hasMore;
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 410 || cursor === null) throw error;
    const mode = error.field === 'role' ? 'remove' : 'offerResend';
    await runInScope(context, (scope) => startResync(scope, mode));
    return true;
  }
}

/** Pulls to the end. The mutex is released between pages, so a long pull delays no push. */
export async function pullChanges(runtime: SyncRuntime, options: PullOptions): Promise<void> {
  let hasMore = true;
  while (hasMore && runtime.canSend()) {
    hasMore = await runtime.replyMutex.runExclusive(() => pullPage(runtime, options));
  }
}
