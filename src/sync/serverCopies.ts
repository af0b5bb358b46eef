import { and, eq, type SQL } from 'drizzle-orm';

import type { RecordReference } from '@/database/entities';
import { convertRowToRecord, findRecord } from '@/database/rows';
import { serverCopies, type ServerCopy } from '@/database/tables/serverCopies';
import type { DatabaseReader, Transaction } from '@/database/types';

export function isCopyOf({ entity, entityId }: RecordReference): SQL | undefined {
  return and(eq(serverCopies.entity, entity), eq(serverCopies.entityId, entityId));
}

export async function findServerCopy(
  reader: DatabaseReader,
  reference: RecordReference,
): Promise<ServerCopy | null> {
  const [copy] = await reader.select().from(serverCopies).where(isCopyOf(reference));
  return copy ?? null;
}

/** Call before changing a row: a row without a copy still holds the server's version. */
export async function keepServerCopy(
  transaction: Transaction,
  { entity, entityId }: RecordReference,
): Promise<void> {
  const row = await findRecord(transaction, entity, entityId);
  await transaction
    .insert(serverCopies)
    .values({ entity, entityId, record: row && convertRowToRecord(entity, row) })
    .onConflictDoNothing();
}

export async function updateServerCopy(
  transaction: Transaction,
  reference: RecordReference,
  changes: Partial<Pick<ServerCopy, 'record' | 'deletedWithId'>>,
): Promise<void> {
  await transaction.update(serverCopies).set(changes).where(isCopyOf(reference));
}

/** Returns the copies of the records that the unsent delete of `ownerId` removed locally. */
export function listCopiesDeletedWith(
  reader: DatabaseReader,
  ownerId: string,
): Promise<ServerCopy[]> {
  return reader.select().from(serverCopies).where(eq(serverCopies.deletedWithId, ownerId));
}
