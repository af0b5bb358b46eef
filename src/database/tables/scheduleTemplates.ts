import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { zScheduleTemplate } from '@/api/generated/zod.gen';
import type { AnchorType, ScheduleTemplate } from '@/domain/records';
import { createSearchText } from '@/domain/search';

import { recordColumns } from '../columns';
import type { EntityDefinition } from '../entityDefinition';

export const scheduleTemplates = sqliteTable('scheduleTemplates', {
  ...recordColumns,
  name: text().notNull(),
  crop: text().notNull(),
  anchorType: text().$type<AnchorType>().notNull(),
  ownerId: text(),
  searchText: text().notNull(),
  lines: text({ mode: 'json' }).$type<ScheduleTemplate['lines']>().notNull(),
  instructions: text({ mode: 'json' }).$type<ScheduleTemplate['instructions']>().notNull(),
});

export const scheduleTemplateEntity: EntityDefinition<ScheduleTemplate> = {
  table: scheduleTemplates,
  apiSchema: zScheduleTemplate,
  getReferencedIds: (template) => template.lines.map((line) => line.variantId),
  derivedColumns: { searchText: ({ name, crop }) => createSearchText(name, crop) },
};
