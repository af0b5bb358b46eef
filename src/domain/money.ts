import Big from 'big.js';

import { AMOUNT_DECIMAL_PLACES } from './limits';
import type { DecimalString, MinorUnits } from './records';

export const DEFAULT_CURRENCY = 'INR';

const MINOR_UNITS_PER_MAJOR_UNIT = 100;
const CURRENCY_SYMBOLS: Record<string, string> = { INR: '₹', USD: '$', EUR: '€', GBP: '£' };

const INDIAN_GROUP_BOUNDARY = /\B(?=(\d{2})*\d{3}$)/g;
const WESTERN_GROUP_BOUNDARY = /\B(?=(\d{3})+$)/g;

const INDIAN_SCALES = [
  { suffix: 'Cr', size: 10_000_000 },
  { suffix: 'L', size: 100_000 },
  { suffix: 'K', size: 1_000 },
];
const WESTERN_SCALES = [
  { suffix: 'M', size: 1_000_000 },
  { suffix: 'K', size: 1_000 },
];

/** Rounds half-up to whole minor units. */
export function roundToMinorUnits(minorUnits: Big): MinorUnits {
  return minorUnits.round(0, Big.roundHalfUp).toNumber();
}

/** "1170.00" gives 117000. */
export function parseApiAmount(text: DecimalString): MinorUnits {
  return roundToMinorUnits(Big(text).times(MINOR_UNITS_PER_MAJOR_UNIT));
}

/** 117000 gives "1170.00". */
export function formatApiAmount(amount: MinorUnits): DecimalString {
  return Big(amount).div(MINOR_UNITS_PER_MAJOR_UNIT).toFixed(AMOUNT_DECIMAL_PLACES);
}

/** The text that an amount field starts with: "1170" or "1170.50". */
export function formatAmountInput(amount: MinorUnits): string {
  return formatApiAmount(amount).replace(/\.00$/, '');
}

export function sumAmounts(amounts: readonly MinorUnits[]): MinorUnits {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/** "124670.5" gives "1,24,670.5". */
export function groupDigits(value: DecimalString, currency = DEFAULT_CURRENCY): string {
  const boundary = currency === DEFAULT_CURRENCY ? INDIAN_GROUP_BOUNDARY : WESTERN_GROUP_BOUNDARY;
  return value.replace(/\d+/, (integerDigits) => integerDigits.replace(boundary, ','));
}

export function getCurrencySymbol(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? `${currency}\u00A0`;
}

function formatPrefix(amount: MinorUnits, currency: string): string {
  return (amount < 0 ? '−' : '') + getCurrencySymbol(currency);
}

/** 12467000 gives "₹1,24,670.00". */
export function formatMoney(amount: MinorUnits, currency = DEFAULT_CURRENCY): string {
  return formatPrefix(amount, currency) + groupDigits(formatApiAmount(Math.abs(amount)), currency);
}

/** Omits the decimals of a whole amount: "₹1,24,670", but "₹670.50". */
export function formatShortMoney(amount: MinorUnits, currency = DEFAULT_CURRENCY): string {
  return formatMoney(amount, currency).replace(/\.00$/, '');
}

/** A rounded label for charts: "₹950", "₹12.5K", "₹1.2L", "₹3Cr". */
export function formatCompactMoney(amount: MinorUnits, currency = DEFAULT_CURRENCY): string {
  const majorUnits = Big(formatApiAmount(Math.abs(amount)));
  const scales = currency === DEFAULT_CURRENCY ? INDIAN_SCALES : WESTERN_SCALES;
  // Selecting by the rounded value makes 99,990 read "1L" instead of "100K".
  const scale = scales.find(({ size }) => majorUnits.prec(3).gte(size));
  const label = scale
    ? majorUnits.div(scale.size).round(1).toFixed() + scale.suffix
    : majorUnits.toFixed(0);
  return formatPrefix(amount, currency) + label;
}
