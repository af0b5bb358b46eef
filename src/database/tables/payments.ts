import { isNotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { zPayment } from '@/api/generated/zod.gen';
import type { Payment, PaymentMethod } from '@/domain/records';

import { recordColumns } from '../columns';
import type { EntityDefinition } from '../entityDefinition';

export const payments = sqliteTable(
  'payments',
  {
    ...recordColumns,
    billId: text().notNull(),
    amount: integer().notNull(),
    paidOn: text().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    reference: text().notNull(),
    recordedBy: text().notNull(),
    receiptId: text(),
  },
  (table) => [
    index('paymentsByBill').on(table.billId, table.isRejected, table.amount),
    index('paymentsByDate').on(table.paidOn, table.isRejected, table.amount),
    index('paymentsByReceipt').on(table.receiptId).where(isNotNull(table.receiptId)),
  ],
);

export const paymentEntity: EntityDefinition<Payment> = {
  table: payments,
  apiSchema: zPayment,
  owner: { entity: 'bill', field: 'billId' },
  serverFields: ['recordedBy'],
  amountFields: ['amount'],
};
