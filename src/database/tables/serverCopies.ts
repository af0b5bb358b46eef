import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EntityName, SyncedRecord } from '@/domain/records';

/** The server's latest version of each record that has unsent work on this phone. */
export const serverCopies = sqliteTable(
  'serverCopies',
  {
    entity: text().$type<EntityName>().notNull(),
    entityId: text().notNull(),
    /** The id of the owner whose unsent delete removed this record's row. */
    deletedWithId: text(),
    /** Null when the server does not have the record or does not show it to this member. */
    record: text({ mode: 'json' }).$type<SyncedRecord>(),
  },
  (table) => [
    primaryKey({ columns: [table.entity, table.entityId] }),
    index('serverCopiesByDeletedOwner').on(table.deletedWithId),
  ],
);

export type ServerCopy = typeof serverCopies.$inferSelect;
