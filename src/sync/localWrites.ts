/** Each function changes a row and queues its op in the caller's transaction. */
import { getDefinition, type AnyRecord, type RecordReference } from '@/database/entities';
import {
  convertRowToRecord,
  deleteRows,
  findRecord,
  pickFields,
  upsertRows,
} from '@/database/rows';
import type { SyncOp } from '@/database/tables/syncOps';
import type { EntityName } from '@/domain/records';

import { createPayload } from './apiFormat';
import { discardRecordChanges, isMissingOnServer, listChildren } from './discard';
import {
  createDeleteOp,
  createPatchOp,
  createUpsertOp,
  enqueueOp,
  isRefused,
  listOps,
} from './opQueue';
import { reconcileRecord } from './reconcile';
import { getCurrentInstant, type WriteScope } from './scope';
import { keepServerCopy, updateServerCopy } from './serverCopies';

/** Returns the edit-only fields that neither this save nor a queued op has changed. */
function listUneditedFields(
  entity: EntityName,
  record: AnyRecord,
  storedRow: object | null,
  queuedOps: SyncOp[],
): string[] {
  const fields = getDefinition(entity).getEditOnlyFields?.(record) ?? [];
  const storedValues = pickFields(storedRow ?? {}, fields);
  return fields.filter(
    (field) =>
      storedValues[field] === record[field] && !queuedOps.some((op) => field in op.payload),
  );
}

/** An undefined `baseOpId` selects the record's current lastOpId. */
export async function saveRecord(
  scope: WriteScope,
  entity: EntityName,
  input: { id: string },
  baseOpId: string | null | undefined,
): Promise<void> {
  const { context, transaction } = scope;
  const reference = { entity, entityId: input.id };
  const { serverFields = [], forwardOnlyFields = [] } = getDefinition(entity);
  const storedRow = await findRecord(transaction, entity, input.id);

  const record = convertRowToRecord(entity, {
    ...input,
    ...pickFields(storedRow ?? {}, [...serverFields, ...forwardOnlyFields]),
    updatedAt: getCurrentInstant(context),
    lastOpId: baseOpId === undefined ? (storedRow?.lastOpId ?? null) : baseOpId,
  });
  const op = createUpsertOp(scope, entity, record);

  const queuedOps = await listOps(transaction, reference);
  const isUnchanged =
    storedRow !== null &&
    JSON.stringify(createPayload(entity, storedRow)) === JSON.stringify(op.payload);
  if (isUnchanged && !queuedOps.some(isRefused)) return;
  for (const field of listUneditedFields(entity, record, storedRow, queuedOps)) {
    delete op.payload[field];
  }

  await keepServerCopy(transaction, reference);
  await enqueueOp(scope, op);
  await upsertRows(transaction, entity, [{ ...record, lastOpId: op.id }]);
  await reconcileRecord(scope, reference);
}

/** Queues a one-field payload. Does nothing when the record is gone or already has the value. */
export async function patchRecord(
  scope: WriteScope,
  reference: RecordReference,
  payload: Record<string, string>,
): Promise<void> {
  const { entity, entityId } = reference;
  const row = await findRecord(scope.transaction, entity, entityId);
  if (row === null) return;
  const record = convertRowToRecord(entity, row);
  if (Object.entries(payload).every(([field, value]) => record[field] === value)) return;

  await keepServerCopy(scope.transaction, reference);
  await enqueueOp(scope, createPatchOp(scope, entity, record, payload));
  await reconcileRecord(scope, reference);
}

/** Removes the rows under `owner`, and keeps their copies in case the server refuses the delete. */
async function deleteDescendants(
  scope: WriteScope,
  owner: RecordReference,
  deletedWithId: string,
): Promise<void> {
  for (const child of await listChildren(scope.transaction, owner)) {
    await keepServerCopy(scope.transaction, child);
    await updateServerCopy(scope.transaction, child, { deletedWithId });
    await deleteDescendants(scope, child, deletedWithId);
    await deleteRows(scope.transaction, child.entity, [child.entityId]);
  }
}

/** Does nothing when the record is gone. */
export async function deleteRecord(scope: WriteScope, reference: RecordReference): Promise<void> {
  const { transaction } = scope;
  const { entity, entityId } = reference;
  const row = await findRecord(transaction, entity, entityId);
  if (row === null) return;

  const wasRefused = (await listOps(transaction, reference)).some(isRefused);
  if (wasRefused && (await isMissingOnServer(transaction, reference))) {
    await discardRecordChanges(scope, reference);
    return;
  }

  await keepServerCopy(transaction, reference);
  await enqueueOp(scope, await createDeleteOp(scope, entity, convertRowToRecord(entity, row)));
  await deleteDescendants(scope, reference, entityId);
  await deleteRows(transaction, entity, [entityId]);
}
