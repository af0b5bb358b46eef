import { and, eq } from 'drizzle-orm';

import { isAnyOf } from '@/database/conditions';
import { ENTITY_NAMES, type AnyRecord, type RecordReference } from '@/database/entities';
import { upsertRows } from '@/database/rows';
import { serverCopies } from '@/database/tables/serverCopies';
import { syncOps } from '@/database/tables/syncOps';
import type { DatabaseReader } from '@/database/types';
import type { EntityName } from '@/domain/records';

import { listOps, LOST_IN_RESTORE } from './opQueue';
import { reconcileRecord, removeRows } from './reconcile';
import type { WriteScope } from './scope';
import { updateServerCopy } from './serverCopies';

/** Payments come first, so that a new bill is stored with its balance and need not be updated. */
const APPLY_ORDER = new Set<EntityName>(['payment', ...ENTITY_NAMES]);

export interface ServerChange extends RecordReference {
  /** Null when the record is deleted or no longer visible. */
  record: AnyRecord | null;
}

/** Returns those of `ids` that have unsent work, and so a server copy. */
async function listCopiedIds(
  reader: DatabaseReader,
  entity: EntityName,
  ids: readonly string[],
): Promise<Set<string>> {
  const copies = await reader
    .select({ entityId: serverCopies.entityId })
    .from(serverCopies)
    .where(and(eq(serverCopies.entity, entity), isAnyOf(serverCopies.entityId, ids)));
  return new Set(copies.map((copy) => copy.entityId));
}

/** Keeps the rows that have queued ops. There is no cascade: the server removes each record. */
export async function applyRemovals(
  scope: WriteScope,
  entity: EntityName,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  const { transaction } = scope;
  const copiedIds = await listCopiedIds(transaction, entity, ids);
  const syncedIds = ids.filter((id) => !copiedIds.has(id));
  await removeRows(scope, entity, syncedIds);
  for (const entityId of copiedIds) {
    await updateServerCopy(transaction, { entity, entityId }, { record: null });
    await reconcileRecord(scope, { entity, entityId });
  }
}

/** Withdraws the offer to resend a record once another phone has resent it. */
async function dropRecoveredOps(
  { transaction }: WriteScope,
  reference: RecordReference,
  record: AnyRecord,
): Promise<void> {
  for (const op of await listOps(transaction, reference)) {
    const isRecovered = record.lastOpId !== op.baseOpId && record.updatedAt >= op.updatedAt;
    if (op.lastError?.code === LOST_IN_RESTORE && isRecovered) {
      await transaction.delete(syncOps).where(eq(syncOps.id, op.id));
    }
  }
}

async function applyRecords(
  scope: WriteScope,
  entity: EntityName,
  records: readonly AnyRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const { transaction } = scope;
  const ids = records.map((record) => record.id);
  const copiedIds = await listCopiedIds(transaction, entity, ids);
  const syncedRecords = records.filter((record) => !copiedIds.has(record.id));
  await upsertRows(transaction, entity, syncedRecords);

  for (const record of records.filter(({ id }) => copiedIds.has(id))) {
    const reference = { entity, entityId: record.id };
    await updateServerCopy(transaction, reference, { record });
    await dropRecoveredOps(scope, reference, record);
    await reconcileRecord(scope, reference);
  }
}

/** A record with unsent work gets a new server copy and keeps its row. */
export async function applyServerChanges(
  scope: WriteScope,
  changes: readonly ServerChange[],
): Promise<void> {
  for (const entity of APPLY_ORDER) {
    const entityChanges = changes.filter((change) => change.entity === entity);
    const removedIds = entityChanges
      .filter(({ record }) => !record)
      .map(({ entityId }) => entityId);
    const records = entityChanges.map(({ record }) => record).filter((record) => record !== null);
    await applyRemovals(scope, entity, removedIds);
    await applyRecords(scope, entity, records);
  }
}
