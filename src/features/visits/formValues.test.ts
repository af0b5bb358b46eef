import { getLocalDate } from '@/domain/dates';

import {
  buildConsultancy,
  buildFarmer,
  buildVisit,
  getDateFromToday,
} from '../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { loadVisitFormValues } from '../../../tests/support/visits';

const farmer = buildFarmer();
const farmerId = farmer.id;

test('a new visit preselects the one active consultancy', async () => {
  const context = await openLocalContext();
  const active = buildConsultancy({ farmerId });
  const completed = buildConsultancy({ farmerId, status: 'completed' });
  await storeRecords(context, { farmer: [farmer], consultancy: [completed, active] });

  expect(await loadVisitFormValues(context, { farmerId })).toMatchObject({
    consultancyId: active.id,
  });
});

test('a new visit preselects neither of two active consultancies', async () => {
  const context = await openLocalContext();
  const consultancy = [buildConsultancy({ farmerId }), buildConsultancy({ farmerId })];
  await storeRecords(context, { farmer: [farmer], consultancy });

  expect(await loadVisitFormValues(context, { farmerId })).toMatchObject({ consultancyId: null });
});

test('a new visit for a consultancy takes its farmer', async () => {
  const context = await openLocalContext();
  const consultancy = buildConsultancy({ farmerId, status: 'draft' });
  await storeRecords(context, { farmer: [farmer], consultancy: [consultancy] });

  expect(await loadVisitFormValues(context, { consultancyId: consultancy.id })).toMatchObject({
    farmerId,
    consultancyId: consultancy.id,
  });
});

test.each([
  [-3, 'done'],
  [0, 'done'],
  [3, 'planned'],
])('a new visit %i days from today opens on that date as %s', async (dayCount, status) => {
  const date = getDateFromToday(dayCount);

  const values = await loadVisitFormValues(await openLocalContext(), { date });

  expect([getLocalDate(values.scheduledAt), values.status]).toEqual([date, status]);
});

test('starting a planned visit opens it as done, now, by the signed-in member', async () => {
  const context = await openLocalContext();
  const scheduledAt = '2031-03-05T04:00:00.000Z';
  const visit = buildVisit({ farmerId, memberId: 'colleague', status: 'planned', scheduledAt });
  await storeRecords(context, { farmer: [farmer], visit: [visit] });
  context.device.clock.freeze();

  expect(
    await loadVisitFormValues(context, { visitId: visit.id, startsVisit: true }),
  ).toMatchObject({
    status: 'done',
    memberId: context.memberId,
    scheduledAt: context.device.clock.getNow().toISOString(),
  });
});
