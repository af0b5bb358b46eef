import { and, eq, type SQL } from 'drizzle-orm';

import { getDefinition, type AnyRecord, type RecordReference } from '@/database/entities';
import { syncOps, type OpKind, type SyncOp } from '@/database/tables/syncOps';
import type { DatabaseReader } from '@/database/types';
import type { EntityName } from '@/domain/records';

import { createPayload } from './apiFormat';
import type { QueueEntry } from './backoff';
import { getCurrentInstant, type WriteScope } from './scope';
import { readSyncValue } from './syncValues';

/** The server's code for an op whose parent has not arrived. The op stays queued. */
export const PARENT_MISSING = 'parent_missing';
/** The phone's code for synced work that a restored server no longer has. */
export const LOST_IN_RESTORE = 'lost_in_restore';

type NewOp = typeof syncOps.$inferInsert;

export function isOpOf({ entity, entityId }: RecordReference): SQL | undefined {
  return and(eq(syncOps.entityId, entityId), eq(syncOps.entity, entity));
}

export function listOps(reader: DatabaseReader, reference: RecordReference): Promise<SyncOp[]> {
  return reader.select().from(syncOps).where(isOpOf(reference)).orderBy(syncOps.sequence);
}

/** True when the server is known not to have applied the entry, so it may be replaced. */
export function isRefused(entry: QueueEntry): boolean {
  return entry.isRejected || entry.lastError?.code === PARENT_MISSING;
}

function getParentIds(entity: EntityName, record: AnyRecord): string[] {
  const { owner, getReferencedIds } = getDefinition(entity);
  const ids = [owner && record[owner.field], ...(getReferencedIds?.(record) ?? [])];
  return [...new Set(ids.filter((id) => typeof id === 'string'))];
}

function createOp(
  { context }: WriteScope,
  entity: EntityName,
  record: AnyRecord,
  kind: OpKind,
): Omit<NewOp, 'payload'> {
  const now = getCurrentInstant(context);
  return {
    id: context.services.createId(),
    entity,
    entityId: record.id,
    kind,
    queuedAt: now,
    updatedAt: now,
    baseOpId: record.lastOpId,
    parentIds: [],
    record,
  };
}

export function createUpsertOp(scope: WriteScope, entity: EntityName, record: AnyRecord): NewOp {
  return {
    ...createOp(scope, entity, record, 'upsert'),
    parentIds: getParentIds(entity, record),
    payload: createPayload(entity, record),
  };
}

export function createPatchOp(
  scope: WriteScope,
  entity: EntityName,
  record: AnyRecord,
  payload: Record<string, string>,
): NewOp {
  return { ...createOp(scope, entity, { ...record, ...payload }, 'patch'), payload };
}

/** A farmer's delete carries the cursor, so that the server can detect changes made since. */
export async function createDeletePayload(
  reader: DatabaseReader,
  entity: EntityName,
): Promise<NewOp['payload']> {
  return entity === 'farmer' ? { cursor: await readSyncValue(reader, 'cursor') } : {};
}

export async function createDeleteOp(
  scope: WriteScope,
  entity: EntityName,
  record: AnyRecord,
): Promise<NewOp> {
  const payload = await createDeletePayload(scope.transaction, entity);
  return { ...createOp(scope, entity, record, 'delete'), payload };
}

/**
 * Appends `op`, because an op that was sent may have been applied and is immutable. Once the
 * server has refused one of the record's ops, an upsert or delete replaces them all instead.
 */
export async function enqueueOp({ transaction }: WriteScope, op: NewOp): Promise<void> {
  const queuedOps = await listOps(transaction, op);
  const [firstOp] = queuedOps;
  if (firstOp === undefined || op.kind === 'patch' || !queuedOps.some(isRefused)) {
    await transaction.insert(syncOps).values(op);
    return;
  }

  await transaction.delete(syncOps).where(isOpOf(op));
  await transaction.insert(syncOps).values({
    ...op,
    sequence: firstOp.sequence,
    queuedAt: firstOp.queuedAt,
    baseOpId: firstOp.baseOpId,
  });
}
