import type { SqlConnection } from '@/services/types';

/** Runs `work` in a transaction, which is rolled back when `work` or the commit throws. */
export async function runInTransaction<T>(
  connection: SqlConnection,
  work: () => Promise<T>,
): Promise<T> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK fails too.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Applies the migrations past `PRAGMA user_version`, each in its own transaction. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.query('PRAGMA user_version', []);
  const storedVersion = Number(row?.[0]);
  if (storedVersion > migrations.length) {
    throw new Error(
      `The database has schema version ${storedVersion}; this app supports ${migrations.length}.`,
    );
  }

  for (let version = storedVersion + 1; version <= migrations.length; version += 1) {
    await runInTransaction(connection, () =>
      connection.execute(`${migrations[version - 1]}\nPRAGMA user_version = ${version};`),
    );
  }
}
