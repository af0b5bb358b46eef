import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './types';

export async function openSqlConnection(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);

  return {
    execute: (sql) => database.execAsync(sql),
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
