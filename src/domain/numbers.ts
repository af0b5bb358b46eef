import Big from 'big.js';

import type { DecimalString } from './records';

export type NumberError = 'empty' | 'not_a_number' | 'negative' | 'bad_grouping';
export type ParsedNumber =
  { value: DecimalString; error: null } | { value: null; error: NumberError };

const DEVANAGARI_DIGITS = '०१२३४५६७८९';
const CURRENCY_MARKS = /^(?:₹|rs\.?|रु\.?)|\/-$/gi;
const NUMBER_CHARACTERS = /^(?=.*\d)[\d,]*(?:\.[\d,]*)?$/;
const GROUPED_NUMBER = /^(?:[1-9]\d?(?:,\d{2})*|[1-9]\d{0,2}(?:,\d{3})*),\d{3}(?:\.\d*)?$/;

export function convertToLatinDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)));
}

/**
 * Reads a non-negative number as a person types it: "₹ 1,24,670.50" or "२.५".
 * A comma or space between digits must be valid grouping, so "2,5" and "2 5" are never 25.
 */
export function parseTypedNumber(text: string): ParsedNumber {
  if (text.trim() === '') return { value: null, error: 'empty' };
  const compactText = convertToLatinDigits(text)
    .trim()
    .replace(CURRENCY_MARKS, '')
    .replace(/(\d)\s+(?=\d)/g, '$1,')
    .replace(/\s/g, '');
  if (/^[-−]\.?\d/.test(compactText)) return { value: null, error: 'negative' };
  if (!NUMBER_CHARACTERS.test(compactText)) return { value: null, error: 'not_a_number' };
  if (compactText.includes(',') && !GROUPED_NUMBER.test(compactText)) {
    return { value: null, error: 'bad_grouping' };
  }
  return { value: normalizeDecimal(compactText.replace(/,/g, '')), error: null };
}

/** Removes leading and trailing zeros: "02.500" gives "2.5". */
export function normalizeDecimal(value: DecimalString): DecimalString {
  return Big(value).toFixed();
}
