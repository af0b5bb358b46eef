import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { zSubProduct } from '@/api/generated/zod.gen';
import type { PreHarvestInterval, SubProduct } from '@/domain/records';
import { createSearchText } from '@/domain/search';

import { recordColumns } from '../columns';
import type { EntityDefinition } from '../entityDefinition';

export const subProducts = sqliteTable(
  'subProducts',
  {
    ...recordColumns,
    productId: text().notNull(),
    name: text().notNull(),
    active: integer({ mode: 'boolean' }).notNull(),
    preHarvestIntervals: text({ mode: 'json' }).$type<PreHarvestInterval[]>().notNull(),
    searchText: text().notNull(),
  },
  (table) => [index('subProductsByProduct').on(table.productId)],
);

export const subProductEntity: EntityDefinition<SubProduct> = {
  table: subProducts,
  apiSchema: zSubProduct,
  owner: { entity: 'product', field: 'productId' },
  derivedColumns: { searchText: ({ name }) => createSearchText(name) },
};
