import { addDays, combineDateAndTime } from '@/domain/dates';
import type { Farmer, SeasonCycle, Visit } from '@/domain/records';

import { buildFarmer, buildSeasonCycle, buildVisit } from '../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { listDueFarmers } from './dueQueries';

const today = '2027-03-05';
let context: Awaited<ReturnType<typeof openLocalContext>>;

beforeEach(async () => {
  context = await openLocalContext();
});

function getInstant(dayOffset: number) {
  return combineDateAndTime(addDays(today, dayOffset), new Date(2027, 0, 1, 0, 0));
}

function buildScheduledVisit(endDayOffset: number): Partial<Visit> {
  const instruction = { id: 'a', scheduledDate: addDays(today, endDayOffset), text: 'Irrigate' };
  return { scheduledAt: getInstant(-20), instructions: [instruction] };
}

async function storeFarmer(
  visits: Partial<Visit>[],
  farmerFields: Partial<Farmer> = {},
  cycles: Partial<SeasonCycle>[] = [{}],
) {
  const farmer = buildFarmer(farmerFields);
  const farmerId = farmer.id;
  await storeRecords(context, {
    farmer: [farmer],
    seasonCycle: cycles.map((fields) => buildSeasonCycle({ farmerId, ...fields })),
    visit: visits.map((fields) => buildVisit({ farmerId, memberId: context.memberId, ...fields })),
  });
}

function listDue() {
  return listDueFarmers(context, { today, limit: 10 });
}

test.each<[string, Partial<Visit>[]]>([
  ['no visit', []],
  ['a visit without a schedule', [{ scheduledAt: getInstant(-10) }]],
  ['a schedule that has ended', [buildScheduledVisit(-5)]],
  ['a schedule that ends in 3 days', [buildScheduledVisit(3)]],
  ['a missed visit', [{ status: 'planned', scheduledAt: getInstant(-1) }]],
  ['a cancelled next visit', [{ status: 'cancelled', scheduledAt: getInstant(2) }]],
  ['a long schedule on a cancelled visit', [{ ...buildScheduledVisit(20), status: 'cancelled' }]],
])('a farmer in season with %s is due', async (_description, visits) => {
  await storeFarmer(visits);
  expect(await listDue()).toHaveLength(1);
});

test.each<[string, Partial<Visit>[]]>([
  ['a schedule that ends in 4 days', [buildScheduledVisit(4)]],
  ['an ended schedule and a running one', [buildScheduledVisit(-5), buildScheduledVisit(10)]],
  ['a visit planned today', [{ status: 'planned', scheduledAt: getInstant(0) }]],
  ['a visit planned next month', [{ status: 'planned', scheduledAt: getInstant(30) }]],
])('a farmer in season with %s is not due', async (_description, visits) => {
  await storeFarmer(visits);
  expect(await listDue()).toEqual([]);
});

test('a farmer without an active season is not due', async () => {
  await storeFarmer([], {}, [{ status: 'closed' }, { status: 'planned' }]);
  expect(await listDue()).toEqual([]);
});

test('an archived farmer is not due', async () => {
  await storeFarmer([], { archived: true });
  expect(await listDue()).toEqual([]);
});

test('a farmer with two active cycles before a sync is listed once', async () => {
  await storeFarmer([], {}, [{}, {}]);
  expect(await listDue()).toHaveLength(1);
});

test('the schedule that ends nearest to today is first, and no schedule is last', async () => {
  await storeFarmer([], { name: 'None' });
  await storeFarmer([buildScheduledVisit(-9)], { name: 'Ended' });
  await storeFarmer([buildScheduledVisit(3)], { name: 'In 3 days' });
  await storeFarmer([buildScheduledVisit(1)], { name: 'Tomorrow' });

  const names = (await listDue()).map(({ farmer }) => farmer.name);
  expect(names).toEqual(['Tomorrow', 'In 3 days', 'Ended', 'None']);
});
