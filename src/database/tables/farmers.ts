import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { zFarmer } from '@/api/generated/zod.gen';
import type { Farmer, Language } from '@/domain/records';
import { createSearchText } from '@/domain/search';

import { recordColumns } from '../columns';
import type { EntityDefinition } from '../entityDefinition';

export const farmers = sqliteTable(
  'farmers',
  {
    ...recordColumns,
    clinicId: text().notNull(),
    createdBy: text().notNull(),
    name: text().notNull(),
    phone: text().notNull(),
    village: text().notNull(),
    crop: text().notNull(),
    areaAcres: text(),
    treeCount: integer(),
    notes: text().notNull(),
    archived: integer({ mode: 'boolean' }).notNull(),
    language: text().$type<Language>(),
    plotName: text().notNull(),
    plotGroupId: text(),
    lastRemindedAt: text(),
    searchText: text().notNull(),
    sortKey: text().notNull(),
  },
  (table) => [
    // searchText makes the index cover a search, which then reads only the rows that match.
    index('farmersByName').on(table.archived, table.sortKey, table.id, table.searchText),
    index('farmersByPhone').on(table.phone),
    index('farmersByPlotGroup').on(table.plotGroupId),
  ],
);

export const farmerEntity: EntityDefinition<Farmer> = {
  table: farmers,
  apiSchema: zFarmer,
  serverFields: ['clinicId', 'createdBy'],
  forwardOnlyFields: ['lastRemindedAt'],
  derivedColumns: {
    searchText: ({ name, village, phone, plotName }) =>
      createSearchText(name, village, phone, plotName),
    sortKey: ({ name, plotName }) => `${name}\t${plotName}`.toLowerCase(),
  },
};
