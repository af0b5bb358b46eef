import { ENTITY_NAMES, getDefinition, type AnyRecord, type RecordRow } from '@/database/entities';
import type { DatabaseReader } from '@/database/types';
import type { EntityName, RecordsByEntity } from '@/domain/records';

/** The records of a phone or of a member's view of the server, in the order of their ids. */
export type Snapshot = { [E in EntityName]: RecordsByEntity[E][] };

export interface SnapshotEntry {
  entity: EntityName;
  record: AnyRecord;
}

export async function listRows<E extends EntityName>(
  reader: DatabaseReader,
  entity: E,
): Promise<RecordRow<E>[]> {
  const { table } = getDefinition(entity);
  const rows: unknown[] = await reader.select().from(table).orderBy(table.id);
  return rows as RecordRow<E>[];
}

export function createSnapshot(entries: SnapshotEntry[]): Snapshot {
  const sortedEntries = [...entries].sort((a, b) => (a.record.id < b.record.id ? -1 : 1));
  const listRecords = (entity: EntityName) =>
    sortedEntries.filter((entry) => entry.entity === entity).map((entry) => entry.record);
  const lists = Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, listRecords(entity)]));
  return lists as unknown as Snapshot;
}

export async function readEntries(reader: DatabaseReader): Promise<SnapshotEntry[]> {
  const entries: SnapshotEntry[] = [];
  for (const entity of ENTITY_NAMES) {
    const rows = (await listRows(reader, entity)) as unknown as AnyRecord[];
    entries.push(...rows.map((record) => ({ entity, record })));
  }
  return entries;
}
