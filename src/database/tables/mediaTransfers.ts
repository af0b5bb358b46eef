import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { queueColumns } from '../queueColumns';

export type TransferKind = 'uploadPhoto' | 'uploadLogo' | 'deletePhoto';

/** The media queue. */
export const mediaTransfers = sqliteTable(
  'mediaTransfers',
  {
    ...queueColumns,
    mediaKey: text().notNull().unique(),
    kind: text().$type<TransferKind>().notNull(),
    /** Null for a logo and for the photos of a deleted visit. */
    visitId: text(),
  },
  (table) => [index('mediaTransfersByVisit').on(table.visitId)],
);

export type MediaTransfer = typeof mediaTransfers.$inferSelect;
