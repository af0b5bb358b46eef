import { parseCatalog, parseClinic } from './replies';
import type { SyncRuntime } from './runtime';
import { runInScope } from './scope';
import { applyServerChanges, type ServerChange } from './serverChanges';
import { readSyncValue, writeSyncValue } from './syncValues';

interface CachedResource {
  path: string;
  etagKey: 'clinicEtag' | 'catalogEtag';
  parse: (body: unknown) => ServerChange[];
}

const CACHED_RESOURCES: CachedResource[] = [
  { path: '/clinic', etagKey: 'clinicEtag', parse: parseClinic },
  { path: '/sync/catalog', etagKey: 'catalogEtag', parse: parseCatalog },
];

async function fetchResource(runtime: SyncRuntime, resource: CachedResource): Promise<void> {
  const { context, api, signal } = runtime;
  const etag = await readSyncValue(context.database, resource.etagKey);
  const reply = await api.get<unknown>(resource.path, {
    signal,
    headers: etag === null ? {} : { 'If-None-Match': etag },
    validateStatus: (status) => status === 200 || status === 304,
  });
  if (reply.status === 304) return;

  const changes = resource.parse(reply.data);
  const replyEtag: unknown = reply.headers.etag;
  await runInScope(context, async (scope) => {
    await applyServerChanges(scope, changes);
    const storedEtag = typeof replyEtag === 'string' ? replyEtag : null;
    await writeSyncValue(scope.transaction, resource.etagKey, storedEtag);
  });
}

/** Refreshes the clinic and the catalog. Under the mutex, a reply is never older than the rows. */
export async function fillCache(runtime: SyncRuntime): Promise<void> {
  for (const resource of CACHED_RESOURCES) {
    await runtime.replyMutex.runExclusive(() => fetchResource(runtime, resource));
  }
}
