import { buildPrescriptionLine, buildVisit } from '../../../tests/support/builders';
import { proposeNextVisitDate } from './detailQueries';

test.each([
  ['the day after the schedule ends', ['2028-02-28', '2028-02-22'], '2028-02-20', '2028-02-29'],
  ['a week after a visit without a schedule', [], '2028-02-20', '2028-02-27'],
  ['tomorrow when the schedule has ended', ['2028-02-22'], '2028-03-10', '2028-03-11'],
])('the next visit is proposed for %s', (_rule, lineDates, today, expectedDate) => {
  const visit = buildVisit({
    farmerId: 'farmer',
    memberId: 'member',
    scheduledAt: new Date(2028, 1, 20, 9).toISOString(),
    lines: lineDates.map((scheduledDate) =>
      buildPrescriptionLine({ variantId: 'variant', scheduledDate }),
    ),
  });

  expect(proposeNextVisitDate(visit, today)).toBe(expectedDate);
});
