import { z } from 'zod';

import { formatFieldMessage } from '@/components/form/fieldMessage';
import { ANCHOR_TYPES, type AnchorType, type Member } from '@/domain/records';
import type { Schedule } from '@/domain/schedule';
import { convertToTemplateSchedule } from '@/domain/scheduleShifts';
import { createRequiredTextSchema } from '@/forms/fields';

import { convertToReferenceSchedule, REFERENCE_CYCLE } from '../timeline';
import type { TemplateInput } from './commands';
import type { TemplateContent, TemplateRow } from './queries';

export interface TemplateValues {
  id: string;
  baseOpId: string | null;
  isNew: boolean;
  name: string;
  crop: string;
  anchorType: AnchorType;
  ownerId: string | null;
  /** Dated from REFERENCE_CYCLE. */
  schedule: Schedule;
}

export const templateSchema: z.ZodType<TemplateInput, TemplateValues> = z
  .object({
    id: z.string(),
    baseOpId: z.string().nullable(),
    isNew: z.boolean(),
    name: createRequiredTextSchema('schedules.templates.form.nameRequired'),
    crop: createRequiredTextSchema('schedules.templates.form.cropRequired'),
    anchorType: z.enum(ANCHOR_TYPES),
    ownerId: z.string().nullable(),
    // The editor's sheets have validated each entry.
    schedule: z
      .custom<Schedule>()
      .refine(
        ({ lines, instructions }) => lines.length + instructions.length > 0,
        formatFieldMessage('schedules.templates.form.entriesRequired'),
      ),
  })
  .transform(({ schedule, ...template }) => ({
    ...template,
    ...convertToTemplateSchedule(schedule, REFERENCE_CYCLE),
  }));

function getContentValues(
  content: TemplateContent,
): Pick<TemplateValues, 'crop' | 'anchorType' | 'schedule'> {
  const { crop, anchorType } = content;
  return { crop, anchorType, schedule: convertToReferenceSchedule(content) };
}

/** A new template starts as the member's own, so that none reaches the clinic by accident. */
export function getNewTemplateValues(
  id: string,
  member: Pick<Member, 'id'>,
  content: TemplateContent,
): TemplateValues {
  return {
    ...getContentValues(content),
    id,
    baseOpId: null,
    isNew: true,
    name: '',
    ownerId: member.id,
  };
}

export function getStoredTemplateValues(template: TemplateRow): TemplateValues {
  const { id, lastOpId, name, ownerId } = template;
  return { ...getContentValues(template), id, baseOpId: lastOpId, isNew: false, name, ownerId };
}
