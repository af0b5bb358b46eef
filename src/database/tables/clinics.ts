import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { zClinic } from '@/api/generated/zod.gen';
import type { Clinic } from '@/domain/records';

import { recordColumns } from '../columns';
import type { EntityDefinition } from '../entityDefinition';

export const clinics = sqliteTable('clinics', {
  ...recordColumns,
  name: text().notNull(),
  logoUrl: text(),
  address: text().notNull(),
  phone: text().notNull(),
  primaryColor: text().notNull(),
  currency: text().notNull(),
  billPrefix: text().notNull(),
  nextBillNo: integer().notNull(),
  reminderTemplate: text().notNull(),
  reminderTemplateMarathi: text().notNull(),
  reminderTemplateHindi: text().notNull(),
  upiId: text().notNull(),
});

/** Returns the media key in the clinic's logoUrl, "/media/<key>". */
export function getLogoKey({ logoUrl }: Pick<Clinic, 'logoUrl'>): string | null {
  return logoUrl?.match(/^\/media\/([\w-]+)$/)?.[1] ?? null;
}

export const clinicEntity: EntityDefinition<Clinic> = {
  table: clinics,
  apiSchema: zClinic,
  getReferencedIds: (clinic) => [getLogoKey(clinic)],
};
