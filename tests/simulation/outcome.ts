import { expect } from 'expect';

import type { LogEntry, LogPage } from '@/api/generated/types.gen';
import { listQueueItems, type QueueItem } from '@/sync/queueItems';
import { parseChangesPage } from '@/sync/replies';

import type { SimulatedPhone } from './simulatedPhone';
import { readEntries, type SnapshotEntry } from './snapshot';

/** What one member's phone holds, and what the server shows to that member. */
export interface Outcome {
  memberId: string;
  localEntries: SnapshotEntry[];
  queueItems: QueueItem[];
  serverEntries: SnapshotEntry[];
  logEntries: LogEntry[];
}

export async function readOutcome({ app, device }: SimulatedPhone): Promise<Outcome> {
  await app.engine.stop();
  device.setOnline(true);
  const page = parseChangesPage((await app.api.get('/sync/changes?limit=2000')).data);
  const { data: log } = await app.api.get<LogPage>('/sync/log?limit=100');
  expect([page.hasMore, log.hasMore]).toEqual([false, false]);
  return {
    memberId: app.memberId,
    localEntries: await readEntries(app.database),
    queueItems: await listQueueItems(app.database),
    serverEntries: page.changes.flatMap(({ entity, record }) => (record ? { entity, record } : [])),
    logEntries: log.entries,
  };
}
