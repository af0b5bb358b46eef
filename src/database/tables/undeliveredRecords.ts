import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EntityName } from '@/domain/records';

/** During a pull from the start: the local records that the server has not delivered again. */
export const undeliveredRecords = sqliteTable(
  'undeliveredRecords',
  {
    entity: text().$type<EntityName>().notNull(),
    entityId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.entityId] })],
);
