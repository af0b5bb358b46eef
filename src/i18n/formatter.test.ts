import { LANGUAGES } from '@/domain/records';

import { createFormatter } from './formatter';

const format = createFormatter({ language: 'en', currency: 'INR' });
const marathiFormat = createFormatter({ language: 'mr', currency: 'INR' });

test.each(LANGUAGES)('%s names 12 months and 7 weekdays', (language) => {
  const names = createFormatter({ language, currency: 'INR' });
  const lists = [
    names.monthNames,
    names.shortMonthNames,
    names.weekdayNames,
    names.shortWeekdayNames,
  ];
  expect(lists.map((list) => list.length)).toEqual([12, 12, 7, 7]);
});

test.each([
  ['formatDate', '5 Mar 2027', '5 मार्च 2027'],
  ['formatWeekdayDate', 'Fri 5 Mar', 'शुक्र 5 मार्च'],
  ['formatLongDate', 'Friday, 5 March', 'शुक्रवार, 5 मार्च'],
  ['formatMonth', 'March 2027', 'मार्च 2027'],
] as const)('%s gives "%s" and "%s"', (method, ...expected) => {
  expect([format[method]('2027-03-05'), marathiFormat[method]('2027-03-05')]).toEqual(expected);
});

test.each([
  [0, '12:05 am', 'रात्री 12:05'],
  [9, '9:05 am', 'सकाळी 9:05'],
  [12, '12:05 pm', 'दुपारी 12:05'],
  [21, '9:05 pm', 'रात्री 9:05'],
])('hour %d is "%s" and "%s"', (hour, ...expected) => {
  const time = new Date(2027, 2, 5, hour, 5);
  expect([format.formatTime(time), marathiFormat.formatTime(time)]).toEqual(expected);
});

test.each([
  ['2027-03-05', '5 Mar 2027'],
  ['2027-03-01', '1 Mar – 5 Mar 2027'],
  ['2026-04-01', '1 Apr 2026 – 5 Mar 2027'],
])('the range from %s is "%s"', (startDate, expected) => {
  expect(format.formatDateRange({ startDate, endDate: '2027-03-05' })).toBe(expected);
});

test.each([
  ['2027-01-02', 'Today', 'today'],
  ['2027-01-01', 'Yesterday', 'yesterday'],
  ['2027-01-03', 'Tomorrow', 'tomorrow'],
  ['2027-01-05', '5 Jan', 'in 3 days'],
  ['2026-12-30', '30 Dec 2026', '3 days ago'],
])('on 2 January, %s is "%s" or "%s"', (date, ...expected) => {
  const today = '2027-01-02';
  const texts = [format.formatRelativeDate(date, today), format.formatRelativeDays(date, today)];
  expect(texts).toEqual(expected);
});

test.each([
  [-5, 'just now'],
  [5, '5 min ago'],
  [61, '1 hour ago'],
  [3 * 24 * 60, '3 days ago'],
])('%d minutes earlier is "%s"', (minuteCount, expected) => {
  const instant = new Date(2027, 0, 20, 12, -minuteCount).toISOString();
  expect(format.formatTimeAgo(instant, new Date(2027, 0, 20, 12))).toBe(expected);
});

test.each([
  ['1.000', 'ml', '1L', '1 ml per L'],
  ['0.125', 'kg', '200L', '0.125 kg per 200 L barrel'],
  ['2', 'g', null, '2 g'],
  ['20', 'ppm', '1L', '20 ppm'],
  ['4', 'per acre', null, '4 per acre'],
] as const)('the dose %s %s with the basis %s is "%s"', (dose, unit, doseBasis, expected) => {
  expect(format.formatDose({ dose, unit, doseBasis })).toBe(expected);
});

test.each([
  ['1', '1 acre'],
  ['4.50', '4.5 acres'],
])('the area %s is "%s"', (acres, expected) => {
  expect(format.formatArea(acres)).toBe(expected);
});

test.each([
  [42, 'defoliation', 'Day 42 after defoliation'],
  [0, 'pruning', 'Day 0 pruning day'],
  [-3, 'pruning', 'Day −3 before pruning'],
] as const)('day %d from %s is "%s"', (day, anchorType, expected) => {
  expect(`${format.formatDayNumber(day)} ${format.formatDayAnchor(day, anchorType)}`).toBe(
    expected,
  );
});

test('Marathi amounts use Latin digits and Indian grouping', () => {
  expect(marathiFormat.formatMoney(1_23_456_50)).toBe('₹1,23,456.50');
});
