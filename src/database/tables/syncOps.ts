import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EntityName, SyncedRecord } from '@/domain/records';

import { queueColumns } from '../queueColumns';

/** A "patch" is a one-field payload. It travels as an upsert. */
export type OpKind = 'upsert' | 'patch' | 'delete';

export const syncOps = sqliteTable(
  'syncOps',
  {
    ...queueColumns,
    id: text().notNull().unique(),
    entity: text().$type<EntityName>().notNull(),
    entityId: text().notNull(),
    kind: text().$type<OpKind>().notNull(),
    updatedAt: text().notNull(),
    baseOpId: text(),
    /** The ids of the records and files that must reach the server first. */
    parentIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    /** In the API's format, exactly as it is sent. */
    payload: text({ mode: 'json' }).$type<Record<string, unknown>>().notNull(),
    /** The local record when the op was queued, for Sync status. */
    record: text({ mode: 'json' }).$type<SyncedRecord>().notNull(),
  },
  (table) => [index('syncOpsByRecord').on(table.entityId)],
);

export type SyncOp = typeof syncOps.$inferSelect;
