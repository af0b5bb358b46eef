import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { zSeasonCycle } from '@/api/generated/zod.gen';
import type { AnchorType, CycleStatus, SeasonCycle } from '@/domain/records';

import { recordColumns } from '../columns';
import type { EntityDefinition } from '../entityDefinition';

export const seasonCycles = sqliteTable(
  'seasonCycles',
  {
    ...recordColumns,
    farmerId: text().notNull(),
    label: text().notNull(),
    crop: text().notNull(),
    anchorType: text().$type<AnchorType>().notNull(),
    defoliationDate: text().notNull(),
    expectedHarvestDate: text(),
    status: text().$type<CycleStatus>().notNull(),
  },
  (table) => [
    index('seasonCyclesByFarmer').on(table.farmerId, table.status),
    index('seasonCyclesByStatus').on(table.status, table.farmerId),
  ],
);

export const seasonCycleEntity: EntityDefinition<SeasonCycle> = {
  table: seasonCycles,
  apiSchema: zSeasonCycle,
  owner: { entity: 'farmer', field: 'farmerId' },
};
