import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { zConsultancy } from '@/api/generated/zod.gen';
import type { Consultancy, ConsultancyStatus } from '@/domain/records';

import { recordColumns } from '../columns';
import type { EntityDefinition } from '../entityDefinition';

export const consultancies = sqliteTable(
  'consultancies',
  {
    ...recordColumns,
    farmerId: text().notNull(),
    cycleId: text(),
    createdBy: text().notNull(),
    startDate: text().notNull(),
    endDate: text().notNull(),
    fee: integer().notNull(),
    visitsIncluded: integer(),
    status: text().$type<ConsultancyStatus>().notNull(),
    notes: text().notNull(),
  },
  (table) => [
    index('consultanciesByFarmer').on(table.farmerId, table.status),
    index('consultanciesByStatus').on(table.status, table.endDate, table.startDate),
  ],
);

export const consultancyEntity: EntityDefinition<Consultancy> = {
  table: consultancies,
  apiSchema: zConsultancy,
  owner: { entity: 'farmer', field: 'farmerId' },
  getReferencedIds: (consultancy) => [consultancy.cycleId],
  serverFields: ['createdBy'],
  amountFields: ['fee'],
};
