import { z } from 'zod';

import { formatFieldMessage } from '@/components/form/fieldMessage';
import { getBillPrefixError, type BillPrefixError } from '@/domain/billNumbers';
import { isHexColor } from '@/domain/colors';
import { MAX_BILL_NUMBER_LENGTH } from '@/domain/limits';
import { LANGUAGES } from '@/domain/records';
import { findUnknownPlaceholders } from '@/domain/reminders';
import { isUpiId } from '@/domain/upi';
import {
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  notesSchema,
  phoneSchema,
  shortTextSchema,
} from '@/forms/fields';

/** Amounts are stored in hundredths, so each of these has 2 decimal places in ISO 4217. */
export const CURRENCIES = [
  'INR',
  'NPR',
  'BDT',
  'LKR',
  'AED',
  'KES',
  'ZAR',
  'AUD',
  'USD',
  'EUR',
  'GBP',
] as const;

/** Keeps the address within the header of a PDF. */
const MAX_ADDRESS_LENGTH = 300;
const MAX_BILL_NO = 999_999_999;

const baseOpId = z.string().nullable();

/** Gives "#RRGGBB". The "#" is optional in the input. */
export const colorSchema = z
  .string()
  .transform((text) => `#${text.trim().replace(/^#/, '').toUpperCase()}`)
  .refine(isHexColor, formatFieldMessage('clinic.errors.color'));

export const profileSchema = z.object({
  baseOpId,
  name: createRequiredTextSchema('clinic.errors.nameRequired'),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  phone: phoneSchema,
  primaryColor: colorSchema,
});

export const billNoSchema = createIntegerSchema(1, MAX_BILL_NO);

export function formatPrefixError(error: BillPrefixError): string {
  return formatFieldMessage(`clinic.errors.${error}`, { max: MAX_BILL_NUMBER_LENGTH });
}

export const billingSchema = z
  .object({
    baseOpId,
    currency: z
      .string()
      .pipe(z.enum(CURRENCIES, formatFieldMessage('validation.selectionRequired'))),
    billPrefix: z.string().trim(),
    nextBillNo: billNoSchema,
    /** nextBillNo when the form opened. The admin changed the number only if the two differ. */
    initialBillNo: z.number(),
    upiId: shortTextSchema.refine(
      (upiId) => upiId === '' || isUpiId(upiId),
      formatFieldMessage('clinic.errors.upiId'),
    ),
  })
  .superRefine(({ billPrefix, nextBillNo }, context) => {
    const error = getBillPrefixError(billPrefix, nextBillNo);
    if (error === null) return;
    context.addIssue({ code: 'custom', path: ['billPrefix'], message: formatPrefixError(error) });
  });

export const reminderSchema = z.object({
  baseOpId,
  language: z.enum(LANGUAGES),
  template: notesSchema.superRefine((template, context) => {
    const placeholders = findUnknownPlaceholders(template).join(', ');
    if (placeholders === '') return;
    context.addIssue(formatFieldMessage('clinic.errors.unknownPlaceholder', { placeholders }));
  }),
});

export type ProfileInput = z.output<typeof profileSchema>;
export type BillingValues = z.input<typeof billingSchema>;
export type BillingInput = z.output<typeof billingSchema>;
export type ReminderTemplateInput = z.output<typeof reminderSchema>;
