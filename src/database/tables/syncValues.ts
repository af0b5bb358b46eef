import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Single values of the sync layer, such as the pull cursor. */
export const syncValues = sqliteTable('syncValues', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
