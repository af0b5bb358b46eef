import { deleteDatabaseAsync } from 'expo-sqlite';

import { openSqlConnection } from '@/services/sqlConnection';
import type { SqliteService } from '@/services/types';

import type { Device } from '../device';

export function createSqlite(device: Device): SqliteService {
  async function runSql<Result>(sql: string, operation: () => Promise<Result>): Promise<Result> {
    if (device.failingStatements?.test(sql)) throw new Error('database or disk is full');
    return device.trackTask(operation());
  }

  return {
    async openDatabase(name) {
      const connection = await device.trackTask(openSqlConnection(name));
      localStorage.setItem(getStorageKey(name), 'true');
      return {
        execute: (sql) => runSql(sql, () => connection.execute(sql)),
        query: (sql, parameters) => runSql(sql, () => connection.query(sql, parameters)),
        close: connection.close,
      };
    },
    hasDatabase: async (name) => localStorage.getItem(getStorageKey(name)) !== null,
    async deleteDatabase(name) {
      await deleteDatabaseAsync(name);
      localStorage.removeItem(getStorageKey(name));
    },
  };
}

/** expo-sqlite hides its files in the browser, so localStorage records which databases exist. */
function getStorageKey(name: string): string {
  return `database:${name}`;
}
