import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { zProduct } from '@/api/generated/zod.gen';
import type { Product } from '@/domain/records';
import { createSearchText } from '@/domain/search';

import { recordColumns } from '../columns';
import type { EntityDefinition } from '../entityDefinition';

export const products = sqliteTable(
  'products',
  {
    ...recordColumns,
    typeId: text().notNull(),
    name: text().notNull(),
    active: integer({ mode: 'boolean' }).notNull(),
    searchText: text().notNull(),
  },
  (table) => [index('productsByType').on(table.typeId)],
);

export const productEntity: EntityDefinition<Product> = {
  table: products,
  apiSchema: zProduct,
  owner: { entity: 'productType', field: 'typeId' },
  derivedColumns: { searchText: ({ name }) => createSearchText(name) },
};
