import type { SqliteService } from '@/services/types';

import { createDatabase } from './createDatabase';
import { applyMigrations } from './migrate';
import migrations from './migrations/bundle.json';
import type { Database } from './types';

export const SCHEMA_VERSION = migrations.length;

/**
 * FULL makes a commit survive a power loss, which the NORMAL default of some builds does not.
 * A pulled page changes more than the default 2 MB cache holds, and its inserts would otherwise
 * write their statement journals to temporary files.
 */
export const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -16000;
  PRAGMA temp_store = MEMORY;
`;

function getDatabaseName(memberId: string): string {
  return `member-${memberId}.db`;
}

/** Opens the member's database, creating and migrating it as needed. */
export async function openMemberDatabase(
  sqlite: SqliteService,
  memberId: string,
): Promise<Database> {
  const connection = await sqlite.openDatabase(getDatabaseName(memberId));
  try {
    await connection.execute(CONNECTION_PRAGMAS);
    await applyMigrations(connection, migrations);
    return await createDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export function hasMemberDatabase(sqlite: SqliteService, memberId: string): Promise<boolean> {
  return sqlite.hasDatabase(getDatabaseName(memberId));
}

/** The database must be closed. */
export function deleteMemberDatabase(sqlite: SqliteService, memberId: string): Promise<void> {
  return sqlite.deleteDatabase(getDatabaseName(memberId));
}
