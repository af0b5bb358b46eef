import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The unsaved values of forms. */
export const drafts = sqliteTable('drafts', {
  key: text().primaryKey(),
  updatedAt: text().notNull(),
  value: text({ mode: 'json' }).notNull(),
});

/** The photo files that belong to a draft until its visit is saved. */
export const draftPhotos = sqliteTable('draftPhotos', {
  mediaKey: text().primaryKey(),
  draftKey: text().notNull(),
});
