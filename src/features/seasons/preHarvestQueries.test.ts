import type { Visit } from '@/domain/records';

import {
  buildFarmer,
  buildPrescriptionLine,
  buildSeasonCycle,
  buildVisit,
} from '../../../tests/support/builders';
import { buildCatalog } from '../../../tests/support/catalog';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { checkUpcomingLines } from './preHarvestQueries';

const TODAY = '2027-06-01';
const farmer = buildFarmer();
const cycle = buildSeasonCycle({ farmerId: farmer.id, crop: 'Pomegranate' });
const catalog = buildCatalog();
catalog.subProduct[0].preHarvestIntervals = [{ crop: 'Pomegranate', days: 14 }];
const [variantWithInterval, variantWithoutInterval] = catalog.variant;

function buildLine(scheduledDate: string, variant = variantWithInterval) {
  return buildPrescriptionLine({ variantId: variant.id, scheduledDate });
}

async function checkVisit(expectedHarvestDate: string, fields: Partial<Visit>) {
  const context = await openLocalContext();
  const owner = { farmerId: farmer.id, memberId: context.memberId, cycleId: cycle.id };
  const visit = buildVisit({ ...owner, lines: [buildLine('2027-06-10')], ...fields });
  await storeRecords(context, { ...catalog, farmer: [farmer], visit: [visit] });
  return checkUpcomingLines(context, { cycle: { ...cycle, expectedHarvestDate }, today: TODAY });
}

test('a line that is a whole interval before the harvest is clear', async () => {
  expect(await checkVisit('2027-06-24', {})).toEqual({ conflicts: [], uncheckedCount: 0 });
});

test('a harvest one day earlier brings the line inside its interval', async () => {
  const { conflicts } = await checkVisit('2027-06-23', {});

  expect(conflicts).toMatchObject([
    { scheduledDate: '2027-06-10', intervalDays: 14, daysToHarvest: 13 },
  ]);
});

test('lines before today are omitted', async () => {
  const lines = [buildLine('2027-05-31'), buildLine(TODAY)];

  const { conflicts } = await checkVisit('2027-06-05', { lines });

  expect(conflicts).toMatchObject([{ scheduledDate: TODAY }]);
});

test('a visit without a cycle is checked', async () => {
  expect((await checkVisit('2027-06-15', { cycleId: null })).conflicts).toHaveLength(1);
});

test.each([
  ['a cancelled visit', { status: 'cancelled' }],
  ['a visit of another cycle', { cycleId: buildSeasonCycle({ farmerId: farmer.id }).id }],
] as const)('%s is omitted', async (_name, fields) => {
  expect((await checkVisit('2027-06-15', fields)).conflicts).toEqual([]);
});

test('a line without an interval counts as not checked', async () => {
  const lines = [buildLine('2027-06-10', variantWithoutInterval)];

  expect(await checkVisit('2027-06-15', { lines })).toEqual({ conflicts: [], uncheckedCount: 1 });
});

test('a line after the harvest counts as not checked', async () => {
  expect(await checkVisit('2027-06-09', {})).toEqual({ conflicts: [], uncheckedCount: 1 });
});
