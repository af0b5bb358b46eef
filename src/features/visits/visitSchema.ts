import { z } from 'zod';

import { formatFieldMessage } from '@/components/form/fieldMessage';
import { MAX_LINE_COUNT } from '@/domain/limits';
import type { PurchaseInputs } from '@/domain/purchases';
import { VISIT_STATUSES, VISIT_TYPES, type PrescriptionLine } from '@/domain/records';
import type { Schedule } from '@/domain/schedule';
import { createSelectionSchema, dateSchema, notesSchema, quantitySchema } from '@/forms/fields';

export const EMPTY_PURCHASE: PurchaseInputs = {
  treatedAreaAcres: null,
  treatedTreeCount: null,
  waterVolumes: [],
};

function isLineComplete({ variantId, dose, scheduledDate }: PrescriptionLine): boolean {
  return (
    variantId !== '' &&
    quantitySchema.safeParse(dose).success &&
    dateSchema.safeParse(scheduledDate).success
  );
}

const scheduleSchema = z
  .custom<Schedule>()
  .refine(({ lines }) => lines.every(isLineComplete), 'visits.form.incompleteLine')
  .refine(
    ({ lines, instructions }) => Math.max(lines.length, instructions.length) <= MAX_LINE_COUNT,
    formatFieldMessage('visits.form.tooManyLines', { max: MAX_LINE_COUNT }),
  );

export const visitSchema = z.object({
  id: z.string(),
  baseOpId: z.string().nullable(),
  isNew: z.boolean(),
  farmerId: createSelectionSchema('visits.form.farmerRequired'),
  consultancyId: z.string().nullable(),
  memberId: z.string(),
  scheduledAt: z.iso.datetime('validation.dateRequired'),
  status: z.enum(VISIT_STATUSES),
  visitType: z.enum(VISIT_TYPES),
  observations: notesSchema,
  schedule: scheduleSchema,
  purchase: z.custom<PurchaseInputs>(),
  /** Changes rather than a list, so that a save keeps the photos that another phone added. */
  photos: z.object({ addedKeys: z.array(z.string()), removedKeys: z.array(z.string()) }),
});

export type VisitFormValues = z.input<typeof visitSchema>;
export type VisitInput = z.output<typeof visitSchema>;
export type PhotoChanges = VisitInput['photos'];

export function applyPhotoChanges(
  storedKeys: readonly string[],
  { addedKeys, removedKeys }: PhotoChanges,
): string[] {
  return [...new Set([...storedKeys, ...addedKeys])].filter((key) => !removedKeys.includes(key));
}
