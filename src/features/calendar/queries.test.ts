import type { Visit } from '@/domain/records';

import { buildFarmer, buildVisit } from '../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { setTimeZone } from '../../../tests/support/timeZone';
import { listDayVisits, listVisitDates } from './queries';

const range = { startDate: '2027-03-01', endDate: '2027-03-31' };

async function openContextWithVisits(visits: Partial<Visit>[], timeZone = 'Asia/Kolkata') {
  setTimeZone(timeZone);
  const context = await openLocalContext();
  const farmer = buildFarmer();
  const defaults = { farmerId: farmer.id, memberId: 'a', scheduledAt: '2027-03-05T06:00:00.000Z' };
  await storeRecords(context, {
    farmer: [farmer],
    visit: visits.map((fields) => buildVisit({ ...defaults, ...fields })),
  });
  return context;
}

describe('listVisitDates', () => {
  test.each([
    ['Asia/Kolkata', '2027-03-04T18:29:59.999Z', '2027-03-04'],
    ['Asia/Kolkata', '2027-03-04T18:30:00.000Z', '2027-03-05'],
    ['America/Los_Angeles', '2027-04-01T06:59:00.000Z', '2027-03-31'],
  ])('in %s, a visit at %s marks %s', async (timeZone, scheduledAt, date) => {
    const context = await openContextWithVisits([{ scheduledAt }], timeZone);
    expect(await listVisitDates(context, { range, memberId: null })).toEqual([date]);
  });

  test.each<[string, Partial<Visit>]>([
    ['a cancelled visit', { status: 'cancelled' }],
    ["a visit whose farmer hasn't arrived", { farmerId: 'missing' }],
    ['a visit outside the consultant filter', { memberId: 'b' }],
  ])('%s marks no date', async (_description, fields) => {
    const context = await openContextWithVisits([fields]);
    expect(await listVisitDates(context, { range, memberId: 'a' })).toEqual([]);
  });
});

describe('listDayVisits', () => {
  const args = { date: '2027-03-05', memberId: null, limit: 50 };

  test('lists the local day from midnight to midnight, in time order', async () => {
    const context = await openContextWithVisits([
      { id: 'last', scheduledAt: '2027-03-05T18:29:59.999Z' },
      { id: 'first', scheduledAt: '2027-03-04T18:30:00.000Z' },
      { id: 'dayBefore', scheduledAt: '2027-03-04T18:29:59.999Z' },
      { id: 'dayAfter', scheduledAt: '2027-03-05T18:30:00.000Z' },
    ]);
    const summaries = await listDayVisits(context, args);
    expect(summaries.map(({ visit }) => visit.id)).toEqual(['first', 'last']);
  });

  test('applies the consultant filter', async () => {
    const context = await openContextWithVisits([{ memberId: 'a' }, { memberId: 'b' }]);
    const summaries = await listDayVisits(context, { ...args, memberId: 'b' });
    expect(summaries).toMatchObject([{ visit: { memberId: 'b' } }]);
  });
});
