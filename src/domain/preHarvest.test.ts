import { checkPreHarvestInterval } from './preHarvest';

const INTERVALS = [{ crop: 'grape ', days: 14 }];
const CYCLE = { crop: 'Grape', expectedHarvestDate: '2027-03-20' };

test.each([
  ['2027-03-06', 'clear'],
  ['2027-03-07', 'inside'],
  ['2027-03-20', 'inside'],
  ['2027-03-21', 'notChecked'],
])('a line on %s is %s for 14 days before 20 March', (date, status) => {
  expect(checkPreHarvestInterval(date, INTERVALS, CYCLE)).toMatchObject({ status });
});

test.each([
  [null, 'noHarvestDate'],
  [{ ...CYCLE, expectedHarvestDate: null }, 'noHarvestDate'],
  [{ ...CYCLE, crop: 'Mango' }, 'noInterval'],
])('the cycle %j is not checked: %s', (cycle, reason) => {
  const check = checkPreHarvestInterval('2027-01-01', INTERVALS, cycle);
  expect(check).toEqual({ status: 'notChecked', reason });
});

test('the longest interval of a crop applies', () => {
  const intervals = [...INTERVALS, { crop: 'Grape', days: 30 }];
  expect(checkPreHarvestInterval('2027-03-01', intervals, CYCLE)).toEqual({
    status: 'inside',
    intervalDays: 30,
    daysToHarvest: 19,
  });
});

test('the longest interval applies across the names of one crop', () => {
  const intervals = [
    { crop: 'Grapes', days: 14 },
    { crop: 'अंगूर', days: 30 },
    { crop: 'Mango', days: 60 },
  ];
  const cycle = { ...CYCLE, crop: 'द्राक्ष' };
  expect(checkPreHarvestInterval('2027-03-01', intervals, cycle)).toMatchObject({
    status: 'inside',
    intervalDays: 30,
  });
});
