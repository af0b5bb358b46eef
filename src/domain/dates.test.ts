import fc from 'fast-check';

import {
  addDays,
  combineDateAndTime,
  countDaysBetween,
  getDayBounds,
  getLocalDate,
  getPresetRange,
  isCalendarDate,
  listMonths,
} from './dates';

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-3-5', false],
  ['', false],
])('isCalendarDate("%s") is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-02-28', 1, '2027-03-01'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s plus %d days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.integer({ min: -800, max: 800 }), (offset, dayCount) => {
      const date = addDays('2026-01-01', offset);
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});

test.each([0, 23])('an instant at hour %d has its local date', (hour) => {
  expect(getLocalDate(new Date(2027, 11, 31, hour, 10).toISOString())).toBe('2027-12-31');
});

test('a day runs from local midnight to the next local midnight', () => {
  expect(getDayBounds('2027-03-14')).toEqual({
    start: new Date(2027, 2, 14).toISOString(),
    end: new Date(2027, 2, 15).toISOString(),
  });
});

test('a date takes the local time of another instant', () => {
  expect(combineDateAndTime('2027-07-01', new Date(2027, 0, 5, 9, 30, 45))).toBe(
    new Date(2027, 6, 1, 9, 30).toISOString(),
  );
});

test.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastMonth', '2027-01-10', '2026-12-01', '2026-12-31'],
  ['lastSixMonths', '2027-03-05', '2026-10-01', '2027-03-05'],
  ['financialYear', '2027-03-31', '2026-04-01', '2027-03-31'],
  ['financialYear', '2027-04-01', '2027-04-01', '2028-03-31'],
] as const)('%s on %s runs from %s to %s', (preset, today, startDate, endDate) => {
  expect(getPresetRange(preset, today)).toEqual({ startDate, endDate });
});

test('listMonths includes the partial months at both ends', () => {
  const months = listMonths({ startDate: '2026-11-30', endDate: '2027-01-01' });
  expect(months).toEqual(['2026-11', '2026-12', '2027-01']);
});
