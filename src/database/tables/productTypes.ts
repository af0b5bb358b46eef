import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { zProductType } from '@/api/generated/zod.gen';
import type { ProductType } from '@/domain/records';
import { createSearchText } from '@/domain/search';

import { recordColumns } from '../columns';
import type { EntityDefinition } from '../entityDefinition';

export const productTypes = sqliteTable('productTypes', {
  ...recordColumns,
  clinicId: text().notNull(),
  name: text().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
  searchText: text().notNull(),
});

export const productTypeEntity: EntityDefinition<ProductType> = {
  table: productTypes,
  apiSchema: zProductType,
  serverFields: ['clinicId'],
  derivedColumns: { searchText: ({ name }) => createSearchText(name) },
};
