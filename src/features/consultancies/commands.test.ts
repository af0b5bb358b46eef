import type { Consultancy } from '@/domain/records';

import { buildConsultancy, buildFarmer, buildSeasonCycle } from '../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { saveConsultancy, setConsultancyStatus } from './commands';
import { consultancySchema, getStoredConsultancyValues } from './consultancySchema';
import { getConsultancySummary } from './queries';

const farmer = buildFarmer();

async function openContext() {
  const context = await openLocalContext();
  await storeRecords(context, { farmer: [farmer] });
  return context;
}

function buildInput(fields: Partial<Consultancy>) {
  const consultancy = buildConsultancy({ farmerId: farmer.id, ...fields });
  return consultancySchema.parse(getStoredConsultancyValues(consultancy));
}

test('the end date cannot precede the start date', () => {
  const dates = { startDate: '2027-03-05', endDate: '2027-03-04' };

  expect(() => buildInput(dates)).toThrow('consultancies.form.endBeforeStart');
});

test('a consultancy may start and end on one day', async () => {
  const input = buildInput({ startDate: '2027-03-05', endDate: '2027-03-05' });

  expect(await saveConsultancy(await openContext(), input)).toBe('saved');
});

test('the cycle must belong to the same farmer', async () => {
  const context = await openContext();
  const otherCycle = buildSeasonCycle({ farmerId: buildFarmer().id });
  await storeRecords(context, { seasonCycle: [otherCycle] });

  const result = await saveConsultancy(context, buildInput({ cycleId: otherCycle.id }));

  expect(result).toBe('farmer_mismatch');
});

test('a consultancy of a removed farmer is not saved', async () => {
  expect(await saveConsultancy(await openLocalContext(), buildInput({}))).toBe('removed');
});

test('an edit keeps a status that changed while the form was open', async () => {
  const context = await openContext();
  const input = buildInput({ status: 'active' });
  await saveConsultancy(context, input);
  await setConsultancyStatus(context, { consultancyId: input.id, status: 'completed' });

  await saveConsultancy(context, { ...input, fee: 500_00 });

  const summary = await getConsultancySummary(context, { consultancyId: input.id });
  expect(summary?.consultancy).toMatchObject({ fee: 500_00, status: 'completed' });
});
