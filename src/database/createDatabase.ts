import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '@/services/types';

import { runInTransaction } from './migrate';
import type { Database, Transaction } from './types';

// Drizzle quotes every identifier and binds every value, so table names can be read from its SQL.
const WRITTEN_TABLE = /^\s*(?:insert into|update|delete from)\s+"(\w+)"/i;
const READ_TABLES = /(?:\bfrom|\bjoin|,)\s+"(\w+)"(?!\.)/gi;

function createDrizzle(query: SqlConnection['query']): SqliteRemoteDatabase {
  return drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await query(sql, parameters);
    // For "get", Drizzle expects the first row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}

/** Wraps one connection, and runs its queries and transactions one at a time in arrival order. */
export async function createDatabase(connection: SqlConnection): Promise<Database> {
  const mutex = new Mutex();
  const listeners = new Set<(changedTableNames: string[]) => void>();
  const schemaRows = await connection.query(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  const tableNames = new Set(schemaRows.flat());

  async function runTransaction<T>(work: (transaction: Transaction) => Promise<T>): Promise<T> {
    const changedTableNames = new Set<string>();
    const cleanUps: (() => Promise<void>)[] = [];

    const builder = createDrizzle(async (sql, parameters) => {
      const rows = await connection.query(sql, parameters);
      const tableName = WRITTEN_TABLE.exec(sql)?.[1];
      if (tableName !== undefined && !changedTableNames.has(tableName)) {
        const [changeCountRow] = await connection.query('SELECT changes()', []);
        if (changeCountRow?.[0] !== 0) changedTableNames.add(tableName);
      }
      return rows;
    });
    const transaction = Object.assign(builder, {
      afterCommit: (cleanUp: () => Promise<void>) => void cleanUps.push(cleanUp),
    });

    const result = await mutex.runExclusive(() =>
      runInTransaction(connection, () => work(transaction)),
    );
    if (changedTableNames.size > 0) {
      listeners.forEach((listener) => listener([...changedTableNames]));
    }
    await Promise.allSettled(cleanUps.map((cleanUp) => cleanUp()));
    return result;
  }

  function createView(onTable?: (tableName: string) => void): Database {
    const builder = createDrizzle((sql, parameters) => {
      if (onTable) {
        for (const [, name] of sql.matchAll(READ_TABLES)) {
          if (name !== undefined && tableNames.has(name)) onTable(name);
        }
      }
      return mutex.runExclusive(() => connection.query(sql, parameters));
    });
    const methods: Pick<Database, 'transaction' | 'subscribe' | 'trackReads' | 'close'> = {
      transaction: runTransaction,
      subscribe(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
      trackReads: createView,
      close: () => mutex.runExclusive(() => connection.close()),
    };
    return Object.assign(builder, methods);
  }

  return createView();
}
