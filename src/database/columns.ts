import { integer, text, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';

/** "failed" covers a rejected op and one that used up its attempts. */
export type SyncStatus = 'synced' | 'pending' | 'failed';

/** The sync layer keeps these columns current, so a list shows badges without a join. */
export interface SyncColumns {
  syncStatus: SyncStatus;
  /** The server refused the record's local version. A rejected payment counts in no sum. */
  isRejected: boolean;
}

export const recordColumns = {
  id: text().primaryKey(),
  updatedAt: text().notNull(),
  lastOpId: text(),
  syncStatus: text().$type<SyncStatus>().notNull().default('synced'),
  isRejected: integer({ mode: 'boolean' }).notNull().default(false),
};

export type RecordTable = SQLiteTable & Record<keyof typeof recordColumns, SQLiteColumn>;
