import { getChildEntities, type RecordReference } from '@/database/entities';
import { listChildIds } from '@/database/rows';
import { syncOps } from '@/database/tables/syncOps';
import type { DatabaseReader } from '@/database/types';

import { dropVisitTransfers } from './mediaQueue';
import { isOpOf } from './opQueue';
import { reconcileRecord } from './reconcile';
import type { WriteScope } from './scope';
import { findServerCopy, listCopiesDeletedWith } from './serverCopies';

export async function listChildren(
  reader: DatabaseReader,
  { entity, entityId }: RecordReference,
): Promise<RecordReference[]> {
  const children: RecordReference[] = [];
  for (const child of getChildEntities(entity)) {
    const childIds = await listChildIds(reader, child, [entityId]);
    children.push(...childIds.map((childId) => ({ entity: child.entity, entityId: childId })));
  }
  return children;
}

export async function isMissingOnServer(
  reader: DatabaseReader,
  reference: RecordReference,
): Promise<boolean> {
  return (await findServerCopy(reader, reference))?.record === null;
}

/** Returns the records whose unsent work goes too when `reference` is discarded. */
export async function listDependants(
  reader: DatabaseReader,
  reference: RecordReference,
): Promise<RecordReference[]> {
  if (!(await isMissingOnServer(reader, reference))) return [];
  const dependants: RecordReference[] = await listCopiesDeletedWith(reader, reference.entityId);
  for (const child of await listChildren(reader, reference)) {
    dependants.push(...(await listDependants(reader, child)), child);
  }
  return dependants;
}

/** Restores the server's version, or removes a record that it lacks along with its dependants. */
export async function discardRecordChanges(
  scope: WriteScope,
  reference: RecordReference,
): Promise<void> {
  const { transaction } = scope;
  for (const discarded of [...(await listDependants(transaction, reference)), reference]) {
    await transaction.delete(syncOps).where(isOpOf(discarded));
    if (await isMissingOnServer(transaction, discarded)) {
      await dropVisitTransfers(scope, discarded.entityId);
    }
    await reconcileRecord(scope, discarded);
  }
}
