/** Reads and writes the rows of any entity. Features write through '@/sync/writer' instead. */
import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { EntityName, SyncedRecord } from '@/domain/records';

import { updateBillBalances } from './billBalances';
import type { SyncColumns } from './columns';
import { isAnyOf } from './conditions';
import {
  getDefinition,
  getRecordFields,
  type AnyRecord,
  type ChildEntity,
  type RecordRow,
} from './entities';
import { updateMissingFarmers } from './missingFarmers';
import type { DatabaseReader, Transaction } from './types';

const SYNCED: SyncColumns = { syncStatus: 'synced', isRejected: false };

/** For each entity that affects a bill's balance, the field that holds the bill's id. */
const BILL_ID_FIELDS: Partial<Record<EntityName, string>> = { bill: 'id', payment: 'billId' };
/** For each entity that affects missingFarmers, the field that holds the farmer's id. */
const FARMER_ID_FIELDS: Partial<Record<EntityName, string>> = { farmer: 'id', bill: 'farmerId' };

export function pickFields(source: object, fields: readonly string[]): Record<string, unknown> {
  const values = source as Record<string, unknown>;
  return Object.fromEntries(
    fields.filter((field) => field in values).map((field) => [field, values[field]]),
  );
}

/** Drops the locally computed columns from a row. */
export function convertRowToRecord(entity: EntityName, row: SyncedRecord): AnyRecord {
  return pickFields(row, getRecordFields(entity)) as AnyRecord;
}

export async function findRecord<E extends EntityName>(
  reader: DatabaseReader,
  entity: E,
  id: string,
): Promise<RecordRow<E> | null> {
  const { table } = getDefinition(entity);
  const [row] = await reader.select().from(table).where(eq(table.id, id));
  return (row as RecordRow<E> | undefined) ?? null;
}

export async function listRecords<E extends EntityName>(
  reader: DatabaseReader,
  entity: E,
  ids: readonly string[],
): Promise<RecordRow<E>[]> {
  const { table } = getDefinition(entity);
  const rows: unknown[] = await reader.select().from(table).where(isAnyOf(table.id, ids));
  return rows as RecordRow<E>[];
}

export async function listChildIds(
  reader: DatabaseReader,
  child: ChildEntity,
  ownerIds: readonly string[],
): Promise<string[]> {
  const { table } = getDefinition(child.entity);
  const rows = await reader
    .select({ id: sql<string>`${table.id}` })
    .from(table)
    .where(isAnyOf(child.ownerColumn, ownerIds));
  return rows.map((row) => row.id);
}

/** Updates the stored values that are computed from several rows. */
async function updateDerivedData(
  transaction: Transaction,
  entity: EntityName,
  records: readonly SyncedRecord[],
): Promise<void> {
  const listIds = (field: string) => records.map((record) => String((record as AnyRecord)[field]));
  const billIdField = BILL_ID_FIELDS[entity];
  if (billIdField) await updateBillBalances(transaction, listIds(billIdField));
  const farmerIdField = FARMER_ID_FIELDS[entity];
  if (farmerIdField) await updateMissingFarmers(transaction, listIds(farmerIdField));
}

/**
 * Inserts or overwrites rows in one statement with one JSON parameter. Drizzle's
 * `insert().values()` binds each value, which blocks the JavaScript thread on a pulled page.
 */
export async function upsertRows(
  transaction: Transaction,
  entity: EntityName,
  records: readonly SyncedRecord[],
  syncColumns: SyncColumns = SYNCED,
): Promise<void> {
  if (records.length === 0) return;
  const { table, derivedColumns } = getDefinition(entity);
  const columns = getTableColumns(table);
  const names = Object.keys(columns);

  const valueGetters = names.map((name): ((record: AnyRecord) => unknown) => {
    if (name === 'syncStatus' || name === 'isRejected') return () => syncColumns[name];
    // A server copy that was stored before a migration lacks the fields that it added.
    const defaultValue: unknown = columns[name]?.default;
    return derivedColumns?.[name] ?? ((record) => (name in record ? record[name] : defaultValue));
  });
  const rows = records.map((record) =>
    valueGetters.map((getValue) => getValue(record as AnyRecord)),
  );

  const columnList = names.map((name) => `"${name}"`).join(', ');
  const valueList = names.map((_name, index) => `value ->> ${index}`).join(', ');
  const assignments = names
    .filter((name) => name !== 'id')
    .map((name) => `"${name}" = excluded."${name}"`)
    .join(', ');
  // OFFSET stops SQLite from flattening the subquery, which would parse each row once per column.
  // The parser needs a WHERE clause between FROM and ON CONFLICT.
  const parsedRows = sql`select jsonb(value) as value from json_each(${JSON.stringify(rows)}) limit -1 offset 0`;
  await transaction.run(
    sql`insert into ${table} (${sql.raw(columnList)})
        select ${sql.raw(valueList)} from (${parsedRows}) where true
        on conflict (id) do update set ${sql.raw(assignments)}`,
  );
  await updateDerivedData(transaction, entity, records);
}

/** Returns the deleted rows. */
export async function deleteRows(
  transaction: Transaction,
  entity: EntityName,
  ids: readonly string[],
): Promise<SyncedRecord[]> {
  if (ids.length === 0) return [];
  const { table } = getDefinition(entity);
  const rows = await transaction.delete(table).where(isAnyOf(table.id, ids)).returning();
  await updateDerivedData(transaction, entity, rows);
  return rows;
}
