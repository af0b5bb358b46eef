import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Services, Unsubscribe } from '@/services/types';

/** Drizzle's read methods. A query function that takes this works inside a transaction too. */
export type DatabaseReader = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | '$count' | '$with' | 'with' | 'values'
>;

export interface Transaction
  extends DatabaseReader, Pick<SqliteRemoteDatabase, 'insert' | 'update' | 'delete' | 'run'> {
  /** Runs cleanup once the transaction has committed. A failure of `cleanUp` is ignored. */
  afterCommit(cleanUp: () => Promise<void>): void;
}

export interface Database extends DatabaseReader {
  /**
   * Runs `work` atomically. Other queries wait for it, so `work` must read through its
   * `transaction` argument: a query on the database itself would deadlock.
   */
  transaction<T>(work: (transaction: Transaction) => Promise<T>): Promise<T>;
  /** Calls `listener` once per committed transaction that changed a row. */
  subscribe(listener: (changedTableNames: string[]) => void): Unsubscribe;
  /** Returns a view of the database that reports each table that its queries read. */
  trackReads(onTable: (tableName: string) => void): Database;
  /** Waits for the queries that have started. */
  close(): Promise<void>;
}

/** The signed-in member's storage, which every query and command takes. */
export interface MemberContext {
  database: Database;
  services: Services;
  memberId: string;
  clinicId: string;
  /** The draft of the form being saved. The write that saves a record also deletes it. */
  draftKey?: string;
}
