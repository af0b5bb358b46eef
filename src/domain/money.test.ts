import fc from 'fast-check';

import { MAX_AMOUNT } from './limits';
import {
  formatAmountInput,
  formatApiAmount,
  formatCompactMoney,
  formatMoney,
  formatShortMoney,
  parseApiAmount,
} from './money';

test('every amount survives the API format', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), (amount) => {
      expect(parseApiAmount(formatApiAmount(amount))).toBe(amount);
    }),
    { seed: 1 },
  );
});

test.each([
  [0, 'INR', '₹0.00'],
  [5, 'INR', '₹0.05'],
  [999_00, 'INR', '₹999.00'],
  [1_170_00, 'INR', '₹1,170.00'],
  [1_24_670_00, 'INR', '₹1,24,670.00'],
  [MAX_AMOUNT, 'INR', '₹99,99,99,999.99'],
  [-130_00, 'INR', '−₹130.00'],
  [1_234_567_50, 'USD', '$1,234,567.50'],
  [1_000_00, 'KES', 'KES\u00A01,000.00'],
])('formatMoney writes %d %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test.each([
  [1_170_00, '₹1,170'],
  [670_50, '₹670.50'],
])('formatShortMoney writes %d as %s', (amount, expected) => {
  expect(formatShortMoney(amount)).toBe(expected);
});

test.each([
  [1_000_00, '1000'],
  [670_50, '670.50'],
])('formatAmountInput writes %d as %s', (amount, expected) => {
  expect(formatAmountInput(amount)).toBe(expected);
});

test.each([
  [0, '₹0'],
  [950_00, '₹950'],
  [12_500_00, '₹12.5K'],
  [99_990_00, '₹1L'],
  [1_24_670_00, '₹1.2L'],
  [3_00_00_000_00, '₹3Cr'],
])('formatCompactMoney writes %d as %s', (amount, expected) => {
  expect(formatCompactMoney(amount)).toBe(expected);
});
