import { z } from 'zod';

import { AMOUNT_DECIMAL_PLACES, MAX_AMOUNT } from '@/domain/limits';
import { formatApiAmount } from '@/domain/money';
import {
  amountSchema,
  createDecimalSchema,
  createRequiredTextSchema,
  createSelectionSchema,
  dateSchema,
  quantitySchema,
} from '@/forms/fields';

const DISCOUNT_RULES = { decimalPlaces: AMOUNT_DECIMAL_PLACES, isZeroAllowed: true };

export const lineSchema = z.object({
  id: z.string(),
  description: createRequiredTextSchema('bills.form.descriptionRequired'),
  qty: quantitySchema,
  rate: amountSchema,
});

export const discountSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('none'), value: z.string().transform(() => '0') }),
  z.object({
    type: z.literal('percent'),
    value: createDecimalSchema({ ...DISCOUNT_RULES, max: 100 }),
  }),
  z.object({
    type: z.literal('amount'),
    value: createDecimalSchema({ ...DISCOUNT_RULES, max: formatApiAmount(MAX_AMOUNT) }),
  }),
]);

/** Checks each field. saveBill checks the rules between fields and against the stored bill. */
export const billSchema = z
  .object({
    id: z.string(),
    baseOpId: z.string().nullable(),
    farmerId: createSelectionSchema('farmers.choose'),
    consultancyId: z.string().nullable(),
    issueDate: dateSchema,
    dueDate: dateSchema,
    lines: z.array(lineSchema),
    discount: discountSchema,
  })
  .transform(({ discount, ...fields }) => ({
    ...fields,
    discountType: discount.type,
    discountValue: discount.value,
  }));

export type LineFormValues = z.input<typeof lineSchema>;
export type BillFormValues = z.input<typeof billSchema>;
export type BillInput = z.output<typeof billSchema>;
