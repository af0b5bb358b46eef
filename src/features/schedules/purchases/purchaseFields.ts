/** The purchase inputs as flat text fields. A method's field is its water volume per acre. */
import { z } from 'zod';

import { MAX_TREE_COUNT } from '@/domain/limits';
import { isWaterBasis, type PurchaseInputs } from '@/domain/purchases';
import { APPLICATION_METHODS, type Dosage } from '@/domain/records';
import { allowEmpty, createIntegerSchema, quantitySchema } from '@/forms/fields';

const PURCHASE_FIELDS = ['area', 'treeCount', ...APPLICATION_METHODS] as const;

export type PurchaseField = (typeof PURCHASE_FIELDS)[number];
/** An empty string is a missing input. */
export type PurchaseValues = Record<PurchaseField, string>;

const optionalQuantitySchema = allowEmpty(quantitySchema);

export const purchaseSchema: z.ZodType<PurchaseInputs, PurchaseValues> = z
  .object({
    area: optionalQuantitySchema,
    treeCount: allowEmpty(createIntegerSchema(1, MAX_TREE_COUNT)),
    spray: optionalQuantitySchema,
    drench: optionalQuantitySchema,
    drip: optionalQuantitySchema,
    soil: optionalQuantitySchema,
    other: optionalQuantitySchema,
  })
  .transform((values) => ({
    treatedAreaAcres: values.area,
    treatedTreeCount: values.treeCount,
    waterVolumes: APPLICATION_METHODS.flatMap((method) => {
      const litresPerAcre = values[method];
      return litresPerAcre === null ? [] : [{ method, litresPerAcre }];
    }),
  }));

export function getPurchaseValues(inputs: PurchaseInputs): PurchaseValues {
  const values: PurchaseValues = {
    area: inputs.treatedAreaAcres ?? '',
    treeCount: inputs.treatedTreeCount?.toString() ?? '',
    spray: '',
    drench: '',
    drip: '',
    soil: '',
    other: '',
  };
  for (const { method, litresPerAcre } of inputs.waterVolumes) values[method] = litresPerAcre;
  return values;
}

function listDosageFields({ unit, doseBasis, method }: Dosage): PurchaseField[] {
  if (unit === 'per acre' || doseBasis === 'acre') return ['area'];
  if (doseBasis === 'tree') return ['treeCount'];
  return isWaterBasis(doseBasis) ? ['area', method] : [];
}

/** Returns the fields that a line's total needs, and those that already hold a value. */
export function listRelevantFields(
  lines: readonly Dosage[],
  values: PurchaseValues,
): PurchaseField[] {
  const requiredFields = new Set(lines.flatMap(listDosageFields));
  return PURCHASE_FIELDS.filter((field) => requiredFields.has(field) || values[field] !== '');
}
