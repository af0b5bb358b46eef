import { File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync } from 'expo-sqlite';

import { deleteIfPresent } from './files';
import { openSqlConnection } from './sqlConnection';
import type { SqliteService } from './types';

/** expo-sqlite's default directory, under the document directory on both platforms. */
const DATABASE_DIRECTORY = 'SQLite';

function getDatabaseFile(name: string): File {
  return new File(Paths.document, DATABASE_DIRECTORY, name);
}

export const sqlite: SqliteService = {
  openDatabase: openSqlConnection,
  hasDatabase: async (name) => getDatabaseFile(name).exists,
  async deleteDatabase(name) {
    // deleteDatabaseAsync rejects for a missing file, and leaves the write-ahead log behind.
    if (getDatabaseFile(name).exists) await deleteDatabaseAsync(name);
    deleteIfPresent(getDatabaseFile(`${name}-wal`));
    deleteIfPresent(getDatabaseFile(`${name}-shm`));
  },
};
