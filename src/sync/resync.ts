/** A pull from the start, after a role change, a server restore or an app upgrade. */
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { isAnyOf } from '@/database/conditions';
import { ENTITY_NAMES, getDefinition } from '@/database/entities';
import { serverCopies } from '@/database/tables/serverCopies';
import { undeliveredRecords } from '@/database/tables/undeliveredRecords';
import type { DatabaseReader } from '@/database/types';
import type { EntityName } from '@/domain/records';

import { offerLostWork } from './lostWork';
import type { WriteScope } from './scope';
import { applyRemovals, type ServerChange } from './serverChanges';
import { readSyncValue, writeSyncValue, type ResyncMode } from './syncValues';

/** Bounds the rows that one removal reads into memory. */
const REMOVAL_CHUNK_SIZE = 500;

/** Forgets the cursor and notes every local record as undelivered. The queue stays. */
export async function startResync({ transaction }: WriteScope, mode: ResyncMode): Promise<void> {
  // An unfinished resync after a restore must not turn into one that removes records.
  if ((await readSyncValue(transaction, 'resyncMode')) !== 'offerResend') {
    await writeSyncValue(transaction, 'resyncMode', mode);
  }
  for (const key of ['cursor', 'clinicEtag', 'catalogEtag'] as const) {
    await writeSyncValue(transaction, key, null);
  }

  await transaction.delete(undeliveredRecords);
  for (const entity of ENTITY_NAMES) {
    const { table } = getDefinition(entity);
    await transaction.insert(undeliveredRecords).select(sql`select ${entity}, id from ${table}`);
  }
  const copiedRecords = transaction
    .select({ entity: serverCopies.entity, entityId: serverCopies.entityId })
    .from(serverCopies)
    .where(isNotNull(serverCopies.record));
  await transaction.insert(undeliveredRecords).select(copiedRecords).onConflictDoNothing();
}

/** Call before the page is applied, while the rows still hold the phone's versions. */
export async function markDelivered(
  scope: WriteScope,
  mode: ResyncMode,
  changes: readonly ServerChange[],
): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    const entityChanges = changes.filter((change) => change.entity === entity);
    if (entityChanges.length === 0) continue;
    const ids = entityChanges.map((change) => change.entityId);
    await scope.transaction
      .delete(undeliveredRecords)
      .where(and(eq(undeliveredRecords.entity, entity), isAnyOf(undeliveredRecords.entityId, ids)));

    if (mode === 'offerResend') {
      const storedChanges = entityChanges.filter((change) => change.record !== null);
      await offerLostWork(scope, entity, storedChanges);
    }
  }
}

async function listUndeliveredIds(reader: DatabaseReader, entity: EntityName): Promise<string[]> {
  const rows = await reader
    .select()
    .from(undeliveredRecords)
    .where(eq(undeliveredRecords.entity, entity));
  return rows.map((row) => row.entityId);
}

/** Call with the last page. A record that is offered for Resend has an op, so it is not removed. */
export async function finishResync(scope: WriteScope, mode: ResyncMode): Promise<void> {
  const { transaction } = scope;
  if (mode === 'offerResend') {
    for (const entity of ENTITY_NAMES) {
      const ids = await listUndeliveredIds(transaction, entity);
      const removals = ids.map((entityId) => ({ entity, entityId, record: null }));
      await offerLostWork(scope, entity, removals);
    }
  }

  for (const entity of ENTITY_NAMES) {
    const ids = await listUndeliveredIds(transaction, entity);
    for (let index = 0; index < ids.length; index += REMOVAL_CHUNK_SIZE) {
      await applyRemovals(scope, entity, ids.slice(index, index + REMOVAL_CHUNK_SIZE));
    }
  }
  await transaction.delete(undeliveredRecords);
  await writeSyncValue(transaction, 'resyncMode', null);
}
