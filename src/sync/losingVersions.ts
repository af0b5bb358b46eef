import { desc, eq } from 'drizzle-orm';

import type { LogEntry } from '@/api/generated/types.gen';
import { zLogPage } from '@/api/generated/zod.gen';
import { isEntityName } from '@/database/entities';
import { findRecord } from '@/database/rows';
import { losingVersions } from '@/database/tables/losingVersions';
import type { DatabaseReader, MemberContext } from '@/database/types';
import type { EntityName, Instant, RecordsByEntity } from '@/domain/records';

import { parseRecord, validateReply } from './replies';
import type { SyncRuntime } from './runtime';
import { readSyncValue, writeSyncValue } from './syncValues';

const LOG_PAGE_SIZE = 50;
const MAX_LISTED_COUNT = 200;

export type LosingVersion = {
  [E in EntityName]: {
    opId: string;
    entity: E;
    entityId: string;
    lostAt: Instant;
    /** The member deleted `record`, and a later edit kept it. */
    isDelete: boolean;
    record: RecordsByEntity[E];
    /** Null when the record has been deleted or is no longer visible. */
    currentRecord: RecordsByEntity[E] | null;
  };
}[EntityName];

/** Returns this member's changes that lost a conflict and are not dismissed, newest first. */
export async function listLosingVersions(reader: DatabaseReader): Promise<LosingVersion[]> {
  const rows = await reader
    .select()
    .from(losingVersions)
    .where(eq(losingVersions.isDismissed, false))
    .orderBy(desc(losingVersions.lostAt))
    .limit(MAX_LISTED_COUNT);
  return Promise.all(
    rows.map(async ({ isDismissed, ...row }) => {
      const currentRecord = await findRecord(reader, row.entity, row.entityId);
      return { ...row, currentRecord } as LosingVersion;
    }),
  );
}

export function dismissLosingVersion(context: MemberContext, opId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    await transaction
      .update(losingVersions)
      .set({ isDismissed: true })
      .where(eq(losingVersions.opId, opId));
  });
}

/** Skips an entry that holds no whole record. Such a payload was kept when its op was answered. */
function convertLogEntry(entry: LogEntry): (typeof losingVersions.$inferInsert)[] {
  const { id, opId, entity, entityId, loggedAt } = entry;
  if (!isEntityName(entity)) return [];
  try {
    const record = parseRecord(entity, entry.losingVersion);
    return [{ opId: opId ?? id, entity, entityId, lostAt: loggedAt, isDelete: false, record }];
  } catch {
    return [];
  }
}

/** Returns the entries since `since`, newest first. A new phone reads only one page. */
async function fetchLogEntries(runtime: SyncRuntime, since: Instant | null): Promise<LogEntry[]> {
  const entries: LogEntry[] = [];
  let cursor: string | null = null;
  do {
    const params: object = { cursor, limit: LOG_PAGE_SIZE };
    const reply = await runtime.api.get<unknown>('/sync/log', { params, signal: runtime.signal });
    const page = validateReply(zLogPage, reply.data);
    const newEntries = page.entries.filter((entry) => since === null || entry.loggedAt >= since);
    entries.push(...newEntries);
    cursor = since !== null && newEntries.length === page.entries.length ? page.cursor : null;
  } while (cursor !== null);
  return entries;
}

/** Stores this member's synced versions that a colleague's later op replaced unseen. */
export async function fetchLosingVersions(runtime: SyncRuntime): Promise<void> {
  const { database, memberId } = runtime.context;
  const entries = await fetchLogEntries(runtime, await readSyncValue(database, 'logReadUntil'));
  const [newestEntry] = entries;
  if (newestEntry === undefined) return;

  const rows = entries
    .filter((entry) => entry.kind === 'losing_version' && entry.memberId === memberId)
    .flatMap(convertLogEntry);
  await database.transaction(async (transaction) => {
    for (const row of rows) {
      await transaction.insert(losingVersions).values(row).onConflictDoNothing();
    }
    await writeSyncValue(transaction, 'logReadUntil', newestEntry.loggedAt);
  });
}
