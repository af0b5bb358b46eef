import type { SeasonCycle } from '@/domain/records';

import { buildFarmer, buildSeasonCycle } from '../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { saveCycle } from './commands';
import { cycleSchema, getStoredCycleValues } from './cycleSchema';
import { getActiveCycle, listCycles } from './queries';

const farmer = buildFarmer();
const farmerId = farmer.id;
const oldCycle = buildSeasonCycle({ farmerId, label: 'Old' });

async function openContext() {
  const context = await openLocalContext();
  await storeRecords(context, { farmer: [farmer], seasonCycle: [oldCycle] });
  return context;
}

function buildInput(fields: Partial<SeasonCycle>) {
  return cycleSchema.parse(getStoredCycleValues(buildSeasonCycle({ farmerId, ...fields })));
}

test('activating a cycle closes the previous one', async () => {
  const context = await openContext();

  await saveCycle(context, buildInput({ label: 'New' }));

  expect(await listCycles(context, { farmerId })).toMatchObject([
    { label: 'New', status: 'active' },
    { label: 'Old', status: 'closed' },
  ]);
});

test('planning a cycle leaves the active one', async () => {
  const context = await openContext();

  await saveCycle(context, buildInput({ status: 'planned' }));

  expect(await getActiveCycle(context, { farmerId })).toMatchObject({ id: oldCycle.id });
});

test('activating a cycle leaves the cycle of another plot', async () => {
  const context = await openContext();
  const plot = buildFarmer({ plotGroupId: farmerId });
  await storeRecords(context, { farmer: [plot] });

  await saveCycle(context, buildInput({ farmerId: plot.id }));

  expect(await getActiveCycle(context, { farmerId })).toMatchObject({ id: oldCycle.id });
});

test('of two active cycles, the later edit counts as the active one', async () => {
  const context = await openContext();
  const laterCycle = buildSeasonCycle({ farmerId, updatedAt: '2999-01-01T00:00:00.000Z' });
  await storeRecords(context, { seasonCycle: [laterCycle] });

  expect(await getActiveCycle(context, { farmerId })).toMatchObject({ id: laterCycle.id });
});

test('a cycle of a removed farmer is not saved', async () => {
  expect(await saveCycle(await openLocalContext(), buildInput({}))).toBe('removed');
});

test('the harvest must follow the defoliation', () => {
  const dates = { defoliationDate: '2027-03-05', expectedHarvestDate: '2027-03-04' };

  expect(() => buildInput(dates)).toThrow('seasons.form.harvestTooEarly');
});
