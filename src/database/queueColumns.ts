import { integer, text } from 'drizzle-orm/sqlite-core';

/** The API's error shape. The app words it by `code`. */
export interface SyncError {
  code: string;
  field: string | null;
  message: string;
}

/** The columns that the op queue and the media queue share. */
export const queueColumns = {
  /** The sending order. A value is never reused. */
  sequence: integer().primaryKey({ autoIncrement: true }),
  queuedAt: text().notNull(),
  attempts: integer().notNull().default(0),
  /** The end of the backoff, in epoch milliseconds. */
  retryTime: integer(),
  isRejected: integer({ mode: 'boolean' }).notNull().default(false),
  lastError: text({ mode: 'json' }).$type<SyncError>(),
};
