import { z } from 'zod';

import { formatFieldMessage } from '@/components/form/fieldMessage';
import { isSameCrop } from '@/domain/crops';
import {
  allowEmpty,
  amountSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  shortTextSchema,
} from '@/forms/fields';

const MAX_INTERVAL_DAYS = 365;

const nameSchema = createRequiredTextSchema('catalog.errors.nameRequired');
const typeNameSchema = createRequiredTextSchema('catalog.errors.typeRequired');

const intervalsSchema = z
  .array(
    z.object({
      crop: createRequiredTextSchema('catalog.errors.cropRequired'),
      days: createIntegerSchema(0, MAX_INTERVAL_DAYS),
    }),
  )
  .superRefine((intervals, context) => {
    const message = formatFieldMessage('catalog.errors.duplicateCrop');
    intervals.forEach(({ crop }, index) => {
      if (intervals.findIndex((interval) => isSameCrop(interval.crop, crop)) < index) {
        context.addIssue({ code: 'custom', path: [index, 'crop'], message });
      }
    });
  });

const itemSchema = z.object({ id: z.string(), baseOpId: z.string().nullable() });
const packFields = { packSize: shortTextSchema, price: allowEmpty(amountSchema) };

export const productTypeSchema = itemSchema.extend({ name: nameSchema });

export const productSchema = itemSchema.extend({ name: nameSchema, typeName: typeNameSchema });

export const subProductSchema = itemSchema.extend({
  productId: z.string(),
  name: nameSchema,
  preHarvestIntervals: intervalsSchema,
});

export const variantSchema = itemSchema.extend({
  subProductId: z.string(),
  label: nameSchema,
  ...packFields,
});

/** A product with its first sub-product and variant, whose names may be empty. */
export const newProductSchema = z.object({
  id: z.string(),
  name: nameSchema,
  typeName: typeNameSchema,
  subProductName: shortTextSchema,
  label: shortTextSchema,
  ...packFields,
  preHarvestIntervals: intervalsSchema,
});

export type ProductTypeInput = z.output<typeof productTypeSchema>;
export type ProductInput = z.output<typeof productSchema>;
export type SubProductInput = z.output<typeof subProductSchema>;
export type VariantInput = z.output<typeof variantSchema>;
export type NewProductInput = z.output<typeof newProductSchema>;
