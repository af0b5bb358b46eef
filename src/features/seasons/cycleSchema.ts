import { z } from 'zod';

import { ANCHOR_TYPES, CYCLE_STATUSES, type Farmer, type SeasonCycle } from '@/domain/records';
import { createRequiredTextSchema, dateSchema, shortTextSchema } from '@/forms/fields';

export const cycleSchema = z
  .object({
    id: z.string(),
    baseOpId: z.string().nullable(),
    farmerId: z.string(),
    label: createRequiredTextSchema('seasons.form.labelRequired'),
    crop: shortTextSchema,
    anchorType: z.enum(ANCHOR_TYPES),
    defoliationDate: dateSchema,
    expectedHarvestDate: dateSchema.nullable(),
    status: z.enum(CYCLE_STATUSES),
  })
  .refine(
    ({ defoliationDate, expectedHarvestDate }) =>
      expectedHarvestDate === null || expectedHarvestDate > defoliationDate,
    { path: ['expectedHarvestDate'], message: 'seasons.form.harvestTooEarly' },
  );

export type CycleFormValues = z.input<typeof cycleSchema>;
export type CycleInput = z.output<typeof cycleSchema>;

/** A farmer counts days from the same anchor each season, so `latestCycle` supplies it. */
export function getNewCycleValues(
  id: string,
  farmer: Farmer,
  latestCycle: SeasonCycle | null,
): CycleFormValues {
  return {
    id,
    baseOpId: null,
    farmerId: farmer.id,
    label: '',
    crop: farmer.crop,
    anchorType: latestCycle?.anchorType ?? 'defoliation',
    defoliationDate: null,
    expectedHarvestDate: null,
    status: 'active',
  };
}

export function getStoredCycleValues(cycle: SeasonCycle): CycleFormValues {
  return {
    id: cycle.id,
    baseOpId: cycle.lastOpId,
    farmerId: cycle.farmerId,
    label: cycle.label,
    crop: cycle.crop,
    anchorType: cycle.anchorType,
    defoliationDate: cycle.defoliationDate,
    expectedHarvestDate: cycle.expectedHarvestDate,
    status: cycle.status,
  };
}
