import type { Mutex } from 'async-mutex';

import type { ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { MemberContext } from '@/database/types';

/** What the engine hands to push, pull, the cache fill and the media queue. */
export interface SyncRuntime {
  context: MemberContext;
  api: ApiClient;
  /** Held from a request until its reply is stored, so that replies apply in order. */
  replyMutex: Mutex;
  /** Aborted when the engine stops. */
  signal: AbortSignal;
  /** False while the phone is offline and after the engine has stopped. */
  canSend(): boolean;
}

/** True for a failed request that counts as an attempt. A 401 and being offline do not. */
export function isCountedFailure(runtime: SyncRuntime, error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== 401 && runtime.canSend();
}

/** True when repeating the request cannot help. Other 4xx replies may come from a proxy. */
export function isRefusal({ status, code }: ApiError, refusalStatuses: number[]): boolean {
  if (status === 413) return true;
  return status !== null && refusalStatuses.includes(status) && code !== 'server_error';
}
