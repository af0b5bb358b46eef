import { eq } from 'drizzle-orm';

import type { ApiError } from '@/api/errors';
import { isAnyOf } from '@/database/conditions';
import { syncOps, type SyncOp } from '@/database/tables/syncOps';

import { countAttempt, getNextRetryDelayMs, isDue, MAX_ATTEMPTS } from './backoff';
import { applyOpResult, type OpResult } from './opResults';
import {
  listOpSummaries,
  listUnsentLogoKeys,
  selectSendableOps,
  takeBatch,
  type OpSummary,
} from './opSelection';
import { resetTransportAttempts } from './queueActions';
import { reconcileRecord } from './reconcile';
import { parseOpResults } from './replies';
import { isCountedFailure, isRefusal, type SyncRuntime } from './runtime';
import { getCurrentInstant, getCurrentTime, runInScope } from './scope';

const PUSH_TIMEOUT_MS = 60_000;

async function postOps(runtime: SyncRuntime, ops: SyncOp[]): Promise<[SyncOp, OpResult][]> {
  const body = {
    sentAt: getCurrentInstant(runtime.context),
    ops: ops.map(({ id, entity, entityId, kind, payload, updatedAt, baseOpId }) => {
      const op = kind === 'delete' ? 'delete' : 'upsert';
      return { id, entity, entityId, op, payload, updatedAt, baseOpId };
    }),
  };
  const options = { signal: runtime.signal, timeout: PUSH_TIMEOUT_MS };
  const reply = await runtime.api.post<unknown>('/sync/ops', body, options);
  return parseOpResults(reply.data, ops);
}

/** Turns a refused request into the rejection of its op, when it held only one. */
async function requestResults(runtime: SyncRuntime, ops: SyncOp[]): Promise<[SyncOp, OpResult][]> {
  try {
    return await postOps(runtime, ops);
  } catch (error) {
    if (ops.length > 1 || !isCountedFailure(runtime, error) || !isRefusal(error, [400])) {
      throw error;
    }
    return ops.map((op) => [op, { status: 'rejected', error }]);
  }
}

function sendBatch(runtime: SyncRuntime, batch: OpSummary[]): Promise<void> {
  const { context, replyMutex } = runtime;
  const opIds = batch.map((op) => op.id);
  return replyMutex.runExclusive(async () => {
    const ops = await context.database
      .select()
      .from(syncOps)
      .where(isAnyOf(syncOps.id, opIds))
      .orderBy(syncOps.sequence);
    // The member changed the queue while a pull held the mutex, so the batch is selected again.
    if (ops.length !== batch.length) return;

    const results = await requestResults(runtime, ops);
    await runInScope(context, async (scope) => {
      for (const [op, result] of results) await applyOpResult(scope, op, result);
      await resetTransportAttempts(scope);
    });
  });
}

function countFailedAttempts(
  { context }: SyncRuntime,
  ops: OpSummary[],
  error: ApiError,
): Promise<void> {
  const nowTime = getCurrentTime(context);
  return runInScope(context, async (scope) => {
    for (const op of ops) {
      const changes = countAttempt(op, error, nowTime);
      await scope.transaction.update(syncOps).set(changes).where(eq(syncOps.id, op.id));
      if (changes.attempts === MAX_ATTEMPTS) await reconcileRecord(scope, op);
    }
  });
}

/**
 * Sends the queue in batches until no op is due, and calls `onBatchStored` after each reply.
 * Returns the delay until the next retry, or null when none is planned.
 */
export async function pushOps(
  runtime: SyncRuntime,
  onBatchStored: () => void,
): Promise<number | null> {
  const { context } = runtime;
  const singlySentIds = new Set<string>();

  while (runtime.canSend()) {
    const ops = await listOpSummaries(context.database);
    const unsentLogoKeys = await listUnsentLogoKeys(context.database);
    const nowTime = getCurrentTime(context);
    const sendableOps = selectSendableOps(ops, unsentLogoKeys, nowTime);
    const dueOps = sendableOps.filter((op) => isDue(op, nowTime));
    if (dueOps.length === 0) return getNextRetryDelayMs(ops, nowTime);

    const [firstOp] = sendableOps;
    const batch = firstOp && singlySentIds.has(firstOp.id) ? [firstOp] : takeBatch(sendableOps);
    try {
      await sendBatch(runtime, batch);
      onBatchStored();
    } catch (error) {
      if (!isCountedFailure(runtime, error)) throw error;
      if (isRefusal(error, [400])) batch.forEach((op) => singlySentIds.add(op.id));
      else await countFailedAttempts(runtime, dueOps, error);
    }
  }
  return null;
}
