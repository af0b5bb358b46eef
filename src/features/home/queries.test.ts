import type { Visit } from '@/domain/records';
import { saveDraft } from '@/sync/drafts';

import { buildFarmer, buildVisit } from '../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { getTodayVisits, listUnfinishedForms } from './queries';

const farmer = buildFarmer({ name: 'Ramesh Patil' });
let context: Awaited<ReturnType<typeof openLocalContext>>;

beforeEach(async () => {
  context = await openLocalContext();
  await storeRecords(context, { farmer: [farmer] });
});

describe('getTodayVisits', () => {
  function buildVisitAt(hour: number, fields: Partial<Visit> = {}) {
    const scheduledAt = new Date(2027, 2, 5, hour).toISOString();
    return buildVisit({ farmerId: farmer.id, memberId: context.memberId, scheduledAt, ...fields });
  }

  async function getVisitsAfterStoring(visits: Visit[]) {
    await storeRecords(context, { visit: visits });
    return getTodayVisits(context, { today: '2027-03-05' });
  }

  test("orders the member's planned visits, a colleague's, then the done ones", async () => {
    const { summaries } = await getVisitsAfterStoring([
      buildVisitAt(8, { id: 'done' }),
      buildVisitAt(9, { id: 'colleague', status: 'planned', memberId: 'colleague' }),
      buildVisitAt(15, { id: 'afternoon', status: 'planned' }),
      buildVisitAt(10, { id: 'morning', status: 'planned' }),
    ]);
    const visitIds = summaries.map(({ visit }) => visit.id);
    expect(visitIds).toEqual(['morning', 'afternoon', 'colleague', 'done']);
  });

  test('omits cancelled visits', async () => {
    const result = await getVisitsAfterStoring([buildVisitAt(8, { status: 'cancelled' })]);
    expect(result).toEqual({ summaries: [], totalCount: 0 });
  });

  test('counts the visits beyond the 20 cards', async () => {
    const result = await getVisitsAfterStoring(Array.from({ length: 21 }, () => buildVisitAt(8)));
    expect([result.summaries.length, result.totalCount]).toEqual([20, 21]);
  });
});

describe('listUnfinishedForms', () => {
  test.each([
    ['the selected farmer', {}, { farmerId: farmer.id }, 'Ramesh Patil'],
    ['the farmer in its params', { farmerId: farmer.id }, {}, 'Ramesh Patil'],
    ['the typed name', {}, { name: 'Sunita' }, 'Sunita'],
    ['nothing when its farmer is gone', {}, { farmerId: 'removed' }, ''],
  ])('names a draft by %s', async (_description, params, values, subject) => {
    await saveDraft(context, 'key', { routeName: 'VisitForm', params, values });
    expect(await listUnfinishedForms(context)).toMatchObject([{ draftKey: 'key', subject }]);
  });

  test('skips a draft that it cannot parse', async () => {
    await saveDraft(context, 'key', { text: 'unknown format' });
    expect(await listUnfinishedForms(context)).toEqual([]);
  });
});
