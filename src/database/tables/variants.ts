import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { zVariant } from '@/api/generated/zod.gen';
import type { Variant } from '@/domain/records';
import { createSearchText } from '@/domain/search';

import { recordColumns } from '../columns';
import type { EntityDefinition } from '../entityDefinition';

export const variants = sqliteTable(
  'variants',
  {
    ...recordColumns,
    subProductId: text().notNull(),
    label: text().notNull(),
    packSize: text().notNull(),
    price: integer(),
    active: integer({ mode: 'boolean' }).notNull(),
    searchText: text().notNull(),
  },
  (table) => [index('variantsBySubProduct').on(table.subProductId)],
);

export const variantEntity: EntityDefinition<Variant> = {
  table: variants,
  apiSchema: zVariant,
  owner: { entity: 'subProduct', field: 'subProductId' },
  amountFields: ['price'],
  derivedColumns: { searchText: ({ label, packSize }) => createSearchText(label, packSize) },
};
