/** Schemas from the text that a user types to the value that a record stores. */
import Big from 'big.js';
import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { formatFieldMessage } from '@/components/form/fieldMessage';
import { isCalendarDate } from '@/domain/dates';
import {
  AMOUNT_DECIMAL_PLACES,
  MAX_AMOUNT,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUANTITY,
  QUANTITY_DECIMAL_PLACES,
} from '@/domain/limits';
import { formatApiAmount, groupDigits, parseApiAmount } from '@/domain/money';
import { parseTypedNumber } from '@/domain/numbers';
import { parsePhone } from '@/domain/phones';
import type { DecimalString } from '@/domain/records';

interface NumberRules {
  decimalPlaces: number;
  max: DecimalString | number;
  isZeroAllowed?: boolean;
}

/** PostgreSQL stores neither NUL nor an unpaired surrogate, and pasted text can hold both. */
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;

function reportError(
  context: z.RefinementCtx,
  messageKey: ParseKeys,
  parameters?: Record<string, string | number>,
): never {
  context.addIssue(formatFieldMessage(messageKey, parameters));
  return z.NEVER;
}

function reportTooLarge(context: z.RefinementCtx, max: DecimalString | number): never {
  return reportError(context, 'validation.tooLarge', { max: groupDigits(String(max)) });
}

/** Trimmed text that may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, ''))
    .trim()
    .max(maxLength, formatFieldMessage('validation.tooLong', { max: groupDigits(`${maxLength}`) }));
}

export function createRequiredTextSchema(
  messageKey: ParseKeys = 'validation.required',
  maxLength = MAX_NAME_LENGTH,
): z.ZodString {
  return createTextSchema(maxLength).min(1, messageKey);
}

export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);

/** Gives ten digits, or an empty string for an empty field. */
export const phoneSchema = z.string().transform((text, context) => {
  if (text.trim() === '') return '';
  return parsePhone(text) ?? reportError(context, 'validation.phone');
});

export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .pipe(z.email(formatFieldMessage('validation.email')));

/** The id that a picker selected. Null and an empty string mean no selection. */
export function createSelectionSchema(
  messageKey: ParseKeys = 'validation.selectionRequired',
): z.ZodType<string, string | null> {
  return z
    .string()
    .nullable()
    .transform((id, context) => id || reportError(context, messageKey));
}

export const dateSchema = createSelectionSchema('validation.dateRequired').refine(
  isCalendarDate,
  formatFieldMessage('validation.dateRequired'),
);

/** Extra decimal places are refused, never rounded. */
export function createDecimalSchema(rules: NumberRules): z.ZodType<DecimalString, string> {
  return z.string().transform((text, context) => {
    const { value, error } = parseTypedNumber(text);
    if (error !== null) return reportError(context, `validation.number.${error}`);
    const decimal = Big(value);
    if (decimal.eq(0) && !rules.isZeroAllowed) return reportError(context, 'validation.positive');
    if (!decimal.round(rules.decimalPlaces).eq(decimal)) {
      return reportError(context, 'validation.decimalPlaces', { max: rules.decimalPlaces });
    }
    return decimal.gt(rules.max) ? reportTooLarge(context, rules.max) : value;
  });
}

/** A dose, quantity, area or water volume above 0. */
export const quantitySchema = createDecimalSchema({
  decimalPlaces: QUANTITY_DECIMAL_PLACES,
  max: MAX_QUANTITY,
});

const AMOUNT_RULES = { decimalPlaces: AMOUNT_DECIMAL_PLACES, max: formatApiAmount(MAX_AMOUNT) };

/** Gives minor units, 0 or more. */
export const amountSchema = createDecimalSchema({ ...AMOUNT_RULES, isZeroAllowed: true }).transform(
  parseApiAmount,
);
export const positiveAmountSchema = createDecimalSchema(AMOUNT_RULES).transform(parseApiAmount);

/** Accepts a leading minus sign only when `min` is negative. */
export function createIntegerSchema(min: number, max: number): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const unsignedText = min < 0 ? text.replace(/^\s*[-−]/, '') : text;
    const { value, error } = parseTypedNumber(unsignedText);
    if (error !== null) return reportError(context, `validation.number.${error}`);
    if (value.includes('.')) return reportError(context, 'validation.wholeNumber');
    const integer = unsignedText === text ? Number(value) : 0 - Number(value);
    if (integer < min) return reportError(context, 'validation.tooSmall', { min });
    if (integer > max) return reportTooLarge(context, max);
    return integer;
  });
}

/** An empty field gives null. Any other text must pass `schema`. */
export function allowEmpty<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}
