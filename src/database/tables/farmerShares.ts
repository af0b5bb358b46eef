import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { zFarmerShare } from '@/api/generated/zod.gen';
import type { FarmerShare } from '@/domain/records';

import { recordColumns } from '../columns';
import type { EntityDefinition } from '../entityDefinition';

export const farmerShares = sqliteTable(
  'farmerShares',
  {
    ...recordColumns,
    farmerId: text().notNull(),
    memberId: text().notNull(),
  },
  (table) => [index('farmerSharesByFarmer').on(table.farmerId, table.memberId)],
);

export const farmerShareEntity: EntityDefinition<FarmerShare> = {
  table: farmerShares,
  apiSchema: zFarmerShare,
  owner: { entity: 'farmer', field: 'farmerId' },
};
