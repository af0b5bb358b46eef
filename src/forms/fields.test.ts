import type { z } from 'zod';

import { translateFieldMessage } from '@/components/form/fieldMessage';
import { i18n } from '@/i18n';

import * as fields from './fields';

const SCHEMAS = {
  name: fields.createRequiredTextSchema(),
  notes: fields.notesSchema,
  phone: fields.phoneSchema,
  email: fields.emailSchema,
  selection: fields.createSelectionSchema(),
  date: fields.dateSchema,
  amount: fields.amountSchema,
  payment: fields.positiveAmountSchema,
  dose: fields.quantitySchema,
  area: fields.allowEmpty(fields.quantitySchema),
  count: fields.createIntegerSchema(1, 500),
  day: fields.createIntegerSchema(-60, 400),
} satisfies Record<string, z.ZodType>;

test.each([
  ['name', '  Ramesh\0 Patil ', 'Ramesh Patil'],
  ['notes', 'Good 🌱\uD83C', 'Good 🌱'],
  ['phone', '+91 81234 56789', '8123456789'],
  ['phone', ' ', ''],
  ['email', ' Asha@Example.com ', 'asha@example.com'],
  ['date', '2028-02-29', '2028-02-29'],
  ['amount', '₹ 1,170.30', 1170_30],
  ['amount', '0', 0],
  ['amount', '99,99,99,999.99', 99_999_999_999],
  ['dose', '०.२५०', '0.25'],
  ['area', '', null],
  ['count', '१२', 12],
  ['day', '-3', -3],
  ['day', '-0', 0],
] as const)('the %s field reads %j as %j', (field, text, expected) => {
  expect(SCHEMAS[field].parse(text)).toBe(expected);
});

test.each([
  ['name', ' \0 ', 'Fill in this field'],
  ['phone', '812345678', 'Enter a 10-digit number'],
  ['email', 'asha@', 'Enter an email such as name@example.com'],
  ['selection', null, 'Choose one'],
  ['date', null, 'Choose a date'],
  ['date', '2027-02-29', 'Choose a date'],
  ['amount', '', 'Enter a number'],
  ['amount', '-5', 'The number cannot be negative'],
  ['amount', '10.005', 'Use at most 2 digits after the point'],
  ['amount', '1000000000', 'Enter 99,99,99,999.99 or less'],
  ['payment', '0.00', 'Enter more than 0'],
  ['dose', '2,5', 'Check the comma or space. For decimals use a point, as in 2.5'],
  ['area', 'two', 'Use only digits, such as 250 or 2.5'],
  ['count', '1.5', 'Enter a whole number'],
  ['count', '0', 'Enter 1 or more'],
  ['day', '-61', 'Enter -60 or more'],
  ['day', '-999', 'Enter -60 or more'],
  ['day', '401', 'Enter 400 or less'],
] as const)('the %s field refuses %j with "%s"', (field, text, expected) => {
  const issue = SCHEMAS[field].safeParse(text).error?.issues[0];
  expect(translateFieldMessage(i18n.t, issue?.message ?? '')).toBe(expected);
});

test('text past the limit is refused', () => {
  const issue = fields.notesSchema.safeParse('x'.repeat(10_001)).error?.issues[0];
  expect(translateFieldMessage(i18n.t, issue?.message ?? '')).toBe('Use at most 10,000 characters');
});
