import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EntityName, SyncedRecord } from '@/domain/records';

/** This member's changes that lost a conflict. */
export const losingVersions = sqliteTable('losingVersions', {
  opId: text().primaryKey(),
  entity: text().$type<EntityName>().notNull(),
  entityId: text().notNull(),
  lostAt: text().notNull(),
  isDelete: integer({ mode: 'boolean' }).notNull(),
  /** The row stays, so that the next read of the server's log does not add it again. */
  isDismissed: integer({ mode: 'boolean' }).notNull().default(false),
  record: text({ mode: 'json' }).$type<SyncedRecord>().notNull(),
});
