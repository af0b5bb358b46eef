import { ENTITY_NAMES } from '@/database/entities';
import type { EntityName, RecordsByEntity, SyncedRecord } from '@/domain/records';

export type RecordSet = { [Entity in EntityName]?: RecordsByEntity[Entity][] };

/** Returns the records with each parent before its children. */
export function flattenRecords(records: RecordSet): { entity: EntityName; record: SyncedRecord }[] {
  return ENTITY_NAMES.flatMap((entity) =>
    (records[entity] ?? []).map((record) => ({ entity, record })),
  );
}
