import type { MemberContext } from '@/database/types';

import {
  buildPrescriptionLine,
  buildScheduleTemplate,
  buildSeasonCycle,
  buildVisit,
} from '../../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../../tests/support/localContext';
import { getTemplateFormSource, searchTemplates } from './queries';

let context: MemberContext;

beforeEach(async () => {
  context = await openLocalContext();
});

test.each([
  [{}, ['Bahar', 'Monsoon']],
  [{ filter: 'clinic' }, ['Bahar']],
  [{ filter: 'own' }, ['Monsoon']],
  [{ searchText: 'grape' }, ['Monsoon']],
  [{ preferredCrop: 'grape' }, ['Monsoon', 'Bahar']],
  [{ preferredCrop: 'द्राक्ष' }, ['Monsoon', 'Bahar']],
] as const)('searchTemplates with %j gives %j', async (search, expected) => {
  await storeRecords(context, {
    scheduleTemplate: [
      buildScheduleTemplate({ name: 'Monsoon', crop: 'Grape', ownerId: context.memberId }),
      buildScheduleTemplate({ name: 'Bahar' }),
      buildScheduleTemplate({ name: 'A colleague’s', ownerId: 'colleague' }),
    ],
  });
  const templates = await searchTemplates(context, {
    searchText: '',
    filter: 'all',
    limit: 10,
    ...search,
  });
  expect(templates.map((template) => template.name)).toEqual(expected);
});

test('a source visit gives the crop, the anchor and the day numbers of its cycle', async () => {
  const cycle = buildSeasonCycle({
    farmerId: 'farmer',
    crop: 'Grape',
    anchorType: 'pruning',
    defoliationDate: '2028-03-01',
  });
  const lines = [buildPrescriptionLine({ variantId: 'variant', scheduledDate: '2028-02-27' })];
  const visit = buildVisit({
    farmerId: 'farmer',
    memberId: context.memberId,
    cycleId: cycle.id,
    lines,
  });
  await storeRecords(context, { seasonCycle: [cycle], visit: [visit] });

  expect(await getTemplateFormSource(context, { sourceVisitId: visit.id })).toMatchObject({
    content: { crop: 'Grape', anchorType: 'pruning', lines: [{ dayNumber: -3, dose: '2' }] },
  });
});

test('a source visit without a cycle gives no day numbers', async () => {
  const visit = buildVisit({ farmerId: 'farmer', memberId: context.memberId });
  await storeRecords(context, { visit: [visit] });
  expect(await getTemplateFormSource(context, { sourceVisitId: visit.id })).toEqual({
    type: 'visitWithoutCycle',
  });
});
