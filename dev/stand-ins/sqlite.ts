import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import type { SqlConnection, SqliteService, SqlValue } from '@/services/types';

import { onExit, runInProcess } from './appProcess';

const JOURNAL_SUFFIXES = ['-wal', '-shm', '-journal'];

export class SqliteStandIn {
  private failingStatements: RegExp | null = null;

  constructor(private readonly directory: string) {
    mkdirSync(directory, { recursive: true });
  }

  listDatabases(): string[] {
    return readdirSync(this.directory).filter(
      (name) => !JOURNAL_SUFFIXES.some((suffix) => name.endsWith(suffix)),
    );
  }

  /** Makes the statements that match `pattern` fail as on a full disk. Null ends the fault. */
  failStatements(pattern: RegExp | null): void {
    this.failingStatements = pattern;
  }

  createService(exitSignal: AbortSignal): SqliteService {
    const getPath = (name: string): string => join(this.directory, name);
    return {
      openDatabase: (name) => runInProcess(exitSignal, () => this.open(getPath(name), exitSignal)),
      hasDatabase: (name) => runInProcess(exitSignal, () => existsSync(getPath(name))),
      deleteDatabase: (name) =>
        runInProcess(exitSignal, () => {
          for (const suffix of ['', ...JOURNAL_SUFFIXES]) {
            rmSync(getPath(name + suffix), { force: true });
          }
        }),
    };
  }

  private open(path: string, exitSignal: AbortSignal): SqlConnection {
    const database = new Database(path);
    // better-sqlite3 enables foreign keys by default; SQLite on the phone does not.
    database.pragma('foreign_keys = OFF');
    onExit(exitSignal, () => database.close());

    const runSql = <Result>(sql: string, operation: () => Result): Promise<Result> =>
      runInProcess(exitSignal, () => {
        if (this.failingStatements?.test(sql)) throw new Error('database or disk is full');
        try {
          return operation();
        } catch (error) {
          // The addon's error class belongs to the first Jest sandbox that loaded it.
          throw new Error((error as Error).message, { cause: error });
        }
      });

    return {
      execute: (sql) => runSql(sql, () => void database.exec(sql)),
      query: (sql, parameters) =>
        runSql(sql, () => {
          const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
          if (statement.reader) return statement.raw().all(...parameters);
          statement.run(...parameters);
          return [];
        }),
      close: () => runInProcess(exitSignal, () => void database.close()),
    };
  }
}
