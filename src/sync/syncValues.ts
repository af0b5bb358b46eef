import { eq } from 'drizzle-orm';

import { syncValues } from '@/database/tables/syncValues';
import type { DatabaseReader, Transaction } from '@/database/types';
import type { Instant } from '@/domain/records';

/** What becomes of the local records that a pull from the start does not deliver again. */
export type ResyncMode = 'remove' | 'offerResend';

interface SyncValues {
  cursor: string;
  /** When a pull last reached the end. Absent until the first sync completes. */
  lastSyncedAt: Instant;
  /** Present while a pull from the start is under way. */
  resyncMode: ResyncMode;
  /** The SCHEMA_VERSION of the app that last pulled from the start. */
  pulledSchemaVersion: number;
  /** The logo whose file was cached last. */
  logoKey: string;
  /** The loggedAt of the newest entry that was read from GET /sync/log. */
  logReadUntil: Instant;
  clinicEtag: string;
  catalogEtag: string;
}

export async function readSyncValue<K extends keyof SyncValues>(
  reader: DatabaseReader,
  key: K,
): Promise<SyncValues[K] | null> {
  const [row] = await reader.select().from(syncValues).where(eq(syncValues.key, key));
  return (row?.value as SyncValues[K] | undefined) ?? null;
}

/** A `value` of null removes the key. */
export async function writeSyncValue<K extends keyof SyncValues>(
  transaction: Transaction,
  key: K,
  value: SyncValues[K] | null,
): Promise<void> {
  if (value === null) {
    await transaction.delete(syncValues).where(eq(syncValues.key, key));
    return;
  }
  await transaction
    .insert(syncValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: syncValues.key, set: { value } });
}
