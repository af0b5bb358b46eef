import { and, desc, eq, isNull, or, sql } from 'drizzle-orm';

import { isAnyOf, matchesSearch } from '@/database/conditions';
import type { RecordRow } from '@/database/entities';
import { findRecord } from '@/database/rows';
import { scheduleTemplates } from '@/database/tables/scheduleTemplates';
import type { MemberContext } from '@/database/types';
import { isSameCrop } from '@/domain/crops';
import type { ScheduleTemplate } from '@/domain/records';
import { convertToTemplateSchedule } from '@/domain/scheduleShifts';

export type TemplateRow = RecordRow<'scheduleTemplate'>;
export type TemplateFilter = 'all' | 'clinic' | 'own';
export type TemplateContent = Pick<
  ScheduleTemplate,
  'crop' | 'anchorType' | 'lines' | 'instructions'
>;

export interface TemplateSearch {
  searchText: string;
  filter: TemplateFilter;
  /** Templates for this crop come first. */
  preferredCrop?: string;
  limit: number;
}

export async function searchTemplates(
  context: MemberContext,
  { searchText, filter, preferredCrop = '', limit }: TemplateSearch,
): Promise<TemplateRow[]> {
  const clinic = isNull(scheduleTemplates.ownerId);
  const own = eq(scheduleTemplates.ownerId, context.memberId);
  const ownerConditions = { all: or(clinic, own), clinic, own };
  const cropRows = await context.database
    .selectDistinct({ crop: scheduleTemplates.crop })
    .from(scheduleTemplates);
  const preferredNames = cropRows
    .map(({ crop }) => crop)
    .filter((crop) => isSameCrop(crop, preferredCrop));
  return context.database
    .select()
    .from(scheduleTemplates)
    .where(and(ownerConditions[filter], matchesSearch(searchText, scheduleTemplates.searchText)))
    .orderBy(
      desc(isAnyOf(scheduleTemplates.crop, preferredNames)),
      sql`${scheduleTemplates.name} collate nocase`,
      scheduleTemplates.id,
    )
    .limit(limit);
}

export type TemplateFormSource =
  | { type: 'stored'; template: TemplateRow }
  | { type: 'new'; content: TemplateContent }
  | { type: 'visitWithoutCycle' };

const EMPTY_CONTENT: TemplateContent = {
  crop: '',
  anchorType: 'defoliation',
  lines: [],
  instructions: [],
};

/** Returns null when the template or the source visit is gone. */
export async function getTemplateFormSource(
  { database }: MemberContext,
  { templateId, sourceVisitId }: { templateId?: string; sourceVisitId?: string },
): Promise<TemplateFormSource | null> {
  if (templateId) {
    const template = await findRecord(database, 'scheduleTemplate', templateId);
    return template && { type: 'stored', template };
  }
  if (!sourceVisitId) return { type: 'new', content: EMPTY_CONTENT };

  const visit = await findRecord(database, 'visit', sourceVisitId);
  if (visit === null) return null;
  const cycle = visit.cycleId ? await findRecord(database, 'seasonCycle', visit.cycleId) : null;
  if (cycle === null) return { type: 'visitWithoutCycle' };
  const { crop, anchorType } = cycle;
  return { type: 'new', content: { crop, anchorType, ...convertToTemplateSchedule(visit, cycle) } };
}
