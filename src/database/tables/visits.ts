import { isNotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { zVisit } from '@/api/generated/zod.gen';
import type { CalendarDate, Visit } from '@/domain/records';

import { recordColumns } from '../columns';
import type { EntityDefinition } from '../entityDefinition';

export const visits = sqliteTable(
  'visits',
  {
    ...recordColumns,
    farmerId: text().notNull(),
    consultancyId: text(),
    cycleId: text(),
    memberId: text().notNull(),
    scheduledAt: text().notNull(),
    status: text().$type<Visit['status']>().notNull(),
    visitType: text().$type<Visit['visitType']>().notNull(),
    treatedAreaAcres: text(),
    treatedTreeCount: integer(),
    pdfGeneratedAt: text(),
    revisedAt: text(),
    /** The date of the last line or instruction, or null when the visit has none. */
    scheduleEndDate: text(),
    /** Includes the photos that this phone has not uploaded yet. */
    photoKeys: text({ mode: 'json' }).$type<Visit['photoKeys']>().notNull(),
    waterVolumes: text({ mode: 'json' }).$type<Visit['waterVolumes']>().notNull(),
    observations: text().notNull(),
    instructions: text({ mode: 'json' }).$type<Visit['instructions']>().notNull(),
    lines: text({ mode: 'json' }).$type<Visit['lines']>().notNull(),
  },
  (table) => [
    // The last two columns cover the list of farmers who are due for a visit.
    index('visitsByFarmer').on(
      table.farmerId,
      table.scheduledAt,
      table.status,
      table.scheduleEndDate,
    ),
    // Covers the calendar's dots and the report counts.
    index('visitsByTime').on(table.scheduledAt, table.status, table.visitType, table.memberId),
    index('visitsByConsultancy')
      .on(table.consultancyId, table.scheduledAt)
      .where(isNotNull(table.consultancyId)),
  ],
);

function getScheduleEndDate({ lines, instructions }: Visit): CalendarDate | null {
  const dates = [...lines, ...instructions].map((entry) => entry.scheduledDate);
  return dates.sort().pop() ?? null;
}

export const visitEntity: EntityDefinition<Visit> = {
  table: visits,
  apiSchema: zVisit,
  owner: { entity: 'farmer', field: 'farmerId' },
  getReferencedIds: (visit) => [
    visit.consultancyId,
    visit.cycleId,
    ...visit.lines.map((line) => line.variantId),
  ],
  serverFields: ['photoKeys'],
  forwardOnlyFields: ['pdfGeneratedAt'],
  // A team transfer reassigns planned visits.
  getEditOnlyFields: (visit) => (visit.status === 'planned' ? ['memberId'] : []),
  derivedColumns: { scheduleEndDate: getScheduleEndDate },
};
