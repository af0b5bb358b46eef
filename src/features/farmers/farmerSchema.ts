import { z } from 'zod';

import { MAX_TREE_COUNT } from '@/domain/limits';
import { LANGUAGES, type Farmer } from '@/domain/records';
import {
  allowEmpty,
  createIntegerSchema,
  createRequiredTextSchema,
  notesSchema,
  phoneSchema,
  quantitySchema,
  shortTextSchema,
} from '@/forms/fields';

export const farmerSchema = z.object({
  id: z.string(),
  baseOpId: z.string().nullable(),
  name: createRequiredTextSchema('farmers.form.nameRequired'),
  phone: phoneSchema,
  village: shortTextSchema,
  plotName: shortTextSchema,
  crop: shortTextSchema,
  areaAcres: allowEmpty(quantitySchema),
  treeCount: allowEmpty(createIntegerSchema(0, MAX_TREE_COUNT)),
  language: z.enum(LANGUAGES).nullable(),
  notes: notesSchema,
});

export type FarmerFormValues = z.input<typeof farmerSchema>;
export type FarmerInput = z.output<typeof farmerSchema>;

/** A new plot keeps the personal details of `sourcePlot` and nothing about its orchard. */
export function getNewFarmerValues(id: string, sourcePlot?: Farmer): FarmerFormValues {
  return {
    id,
    baseOpId: null,
    name: sourcePlot?.name ?? '',
    phone: sourcePlot?.phone ?? '',
    village: sourcePlot?.village ?? '',
    language: sourcePlot?.language ?? null,
    plotName: '',
    crop: '',
    areaAcres: '',
    treeCount: '',
    notes: '',
  };
}

export function getStoredFarmerValues(farmer: Farmer): FarmerFormValues {
  return {
    ...getNewFarmerValues(farmer.id, farmer),
    baseOpId: farmer.lastOpId,
    plotName: farmer.plotName,
    crop: farmer.crop,
    areaAcres: farmer.areaAcres ?? '',
    treeCount: farmer.treeCount?.toString() ?? '',
    notes: farmer.notes,
  };
}
