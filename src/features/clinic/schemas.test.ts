import { billingSchema, colorSchema, CURRENCIES, reminderSchema } from './schemas';

const BILLING_VALUES = {
  baseOpId: null,
  currency: 'INR',
  billPrefix: 'B-',
  nextBillNo: '7',
  initialBillNo: 7,
  upiId: '',
};

test.each([
  ['#1b5e3a', '#1B5E3A'],
  [' ffe14d ', '#FFE14D'],
  ['#FFF', undefined],
  ['green', undefined],
])('the colour "%s" gives %s', (text, expected) => {
  expect(colorSchema.safeParse(text).data).toBe(expected);
});

test.each(CURRENCIES)('%s has 2 decimal places', (currency) => {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });

  expect(format.resolvedOptions().maximumFractionDigits).toBe(2);
});

test.each([
  ['currency', 'JPY'],
  ['billPrefix', 'GV 27'],
  ['billPrefix', 'DRAFT-'],
  ['billPrefix', 'GREENVALLEY/2027'],
  ['nextBillNo', '0'],
  ['nextBillNo', ''],
  ['upiId', 'clinic'],
])('the %s "%s" is an error of that field', (field, text) => {
  const { error } = billingSchema.safeParse({ ...BILLING_VALUES, [field]: text });

  expect(error?.issues).toMatchObject([{ path: [field] }]);
});

test('a bill number of 16 characters is valid', () => {
  const values = { ...BILLING_VALUES, billPrefix: 'GREENVALLEY/27/' };

  expect(billingSchema.safeParse(values).success).toBe(true);
});

test('the error of a template names each unknown placeholder', () => {
  const values = { baseOpId: null, language: 'en', template: '{name} {balance} {amount}' };

  expect(reminderSchema.safeParse(values).error?.issues[0]?.message).toContain('{name}, {amount}');
});
