import { getGridRange, listWeekDates } from './weeks';

test.each(['2027-03-29', '2027-04-01', '2027-04-04'])(
  'the week of %s runs from Monday 29 March to Sunday 4 April',
  (date) => {
    const dates = listWeekDates(date);
    expect([dates[0], dates[6]]).toEqual(['2027-03-29', '2027-04-04']);
  },
);

test('the grid range extends the month to whole weeks', () => {
  expect(getGridRange('2027-04-15')).toEqual({ startDate: '2027-03-29', endDate: '2027-05-02' });
});
