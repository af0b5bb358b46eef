import { isNotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { zBill } from '@/api/generated/zod.gen';
import type { Bill, BillLine, BillStatus, DiscountType } from '@/domain/records';

import { recordColumns } from '../columns';
import type { EntityDefinition } from '../entityDefinition';

export const bills = sqliteTable(
  'bills',
  {
    ...recordColumns,
    clinicId: text().notNull(),
    createdBy: text().notNull(),
    number: text().notNull(),
    draftNumber: text().notNull(),
    farmerId: text().notNull(),
    consultancyId: text(),
    issueDate: text().notNull(),
    dueDate: text().notNull(),
    discountType: text().$type<DiscountType>().notNull(),
    discountValue: text().notNull(),
    subtotal: integer().notNull(),
    total: integer().notNull(),
    paidAmount: integer().notNull(),
    status: text().$type<BillStatus>().notNull(),
    lines: text({ mode: 'json' }).$type<BillLine[]>().notNull(),
  },
  (table) => [
    // Covers a farmer's balance, and the count of the bills that match a search.
    index('billsByFarmer').on(
      table.farmerId,
      table.issueDate,
      table.number,
      table.draftNumber,
      table.status,
      table.total,
      table.paidAmount,
    ),
    index('billsByIssueDate').on(table.issueDate, table.number),
    // Orders the filtered lists, and covers the overdue and outstanding sums.
    index('billsByStatus').on(
      table.status,
      table.issueDate,
      table.dueDate,
      table.total,
      table.paidAmount,
      table.farmerId,
    ),
    // Covers the unbilled fees.
    index('billsByConsultancy')
      .on(table.consultancyId, table.status, table.subtotal)
      .where(isNotNull(table.consultancyId)),
  ],
);

export const billEntity: EntityDefinition<Bill> = {
  table: bills,
  apiSchema: zBill,
  owner: { entity: 'farmer', field: 'farmerId' },
  getReferencedIds: (bill) => [bill.consultancyId],
  serverFields: ['clinicId', 'createdBy', 'number', 'paidAmount', 'status'],
  amountFields: ['subtotal', 'total', 'paidAmount', 'lines.rate', 'lines.amount'],
};
