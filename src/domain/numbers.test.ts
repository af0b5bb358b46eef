import { parseTypedNumber } from './numbers';

test.each([
  ['250', '250'],
  [' ₹ 1,24,670.50 ', '124670.5'],
  ['124,670', '124670'],
  ['1 24 670', '124670'],
  ['Rs. 500/-', '500'],
  ['१,२५०.५', '1250.5'],
  ['.5', '0.5'],
  ['5.', '5'],
  ['007', '7'],
])('"%s" is read as %s', (text, value) => {
  expect(parseTypedNumber(text)).toEqual({ value, error: null });
});

test.each([
  [' ', 'empty'],
  ['2,5', 'bad_grouping'],
  ['2 5', 'bad_grouping'],
  ['2,50', 'bad_grouping'],
  ['0,500', 'bad_grouping'],
  ['1.250,50', 'bad_grouping'],
  ['500,', 'bad_grouping'],
  ['-5', 'negative'],
  ['1.2.3', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['1/2', 'not_a_number'],
  ['.', 'not_a_number'],
  ['₹', 'not_a_number'],
])('"%s" is refused as %s', (text, error) => {
  expect(parseTypedNumber(text)).toEqual({ value: null, error });
});
