import { sql } from 'drizzle-orm';

import type { Transaction } from './types';

const DATABASE_PAGE_BYTES = 4_096;

/**
 * The size of the write-ahead log, in database pages, at which a commit checkpoints it.
 * A pulled page changes more than the default, mostly the same index pages as the one before, so a
 * long pull writes far less with the bulk limit. Otherwise the log stays short, because a launch
 * reads all of it. Neither limit affects durability: each commit syncs the log.
 */
export const WAL_PAGE_LIMITS = { default: 1_000, bulk: 10_000 };

/** Applies from the commit of `transaction` until the next call or the connection's close. */
export async function setWalPageLimit(transaction: Transaction, pageCount: number): Promise<void> {
  await transaction.run(sql.raw(`PRAGMA wal_autocheckpoint = ${pageCount}`));
  // A checkpoint does not shrink the file. The factor leaves room for the commit that passes the limit.
  const maxFileBytes = 2 * pageCount * DATABASE_PAGE_BYTES;
  await transaction.run(sql.raw(`PRAGMA journal_size_limit = ${maxFileBytes}`));
}
