import { getVisitAllowance } from './consultancies';

const VISITS = [
  { status: 'done', visitType: 'field' },
  { status: 'planned', visitType: 'field' },
  { status: 'cancelled', visitType: 'field' },
  { status: 'done', visitType: 'call' },
] as const;

test('phone advice and cancelled visits are not counted', () => {
  const allowance = getVisitAllowance({ visitsIncluded: 3 }, VISITS);
  expect(allowance).toMatchObject({ usedCount: 1, plannedCount: 1 });
});

test.each([
  [3, false],
  [2, true],
  [null, false],
])('with one done and one planned visit of %s, isReached is %s', (visitsIncluded, expected) => {
  expect(getVisitAllowance({ visitsIncluded }, VISITS).isReached).toBe(expected);
});
