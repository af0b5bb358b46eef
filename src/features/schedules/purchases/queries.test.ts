import { buildFarmer, buildVisit } from '../../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../../tests/support/localContext';
import { getPurchaseSuggestions } from './queries';

test('the suggestions are the farmer’s figures and their last done visit’s volumes', async () => {
  const context = await openLocalContext();
  const farmer = buildFarmer({ areaAcres: '4.5', treeCount: 1350 });
  const buildSprayVisit = (day: string, litresPerAcre: string, fields = {}) =>
    buildVisit({
      farmerId: farmer.id,
      memberId: context.memberId,
      scheduledAt: `2027-03-${day}T06:00:00.000Z`,
      waterVolumes: [{ method: 'spray', litresPerAcre }],
      ...fields,
    });
  await storeRecords(context, {
    farmer: [farmer],
    visit: [
      buildSprayVisit('01', '300'),
      buildSprayVisit('02', '400'),
      buildSprayVisit('03', '500', { waterVolumes: [] }),
      buildSprayVisit('04', '600', { status: 'cancelled' }),
      buildSprayVisit('05', '700', { farmerId: 'other' }),
    ],
  });

  expect(await getPurchaseSuggestions(context, { farmerId: farmer.id })).toEqual({
    treatedAreaAcres: '4.5',
    treatedTreeCount: 1350,
    waterVolumes: [{ method: 'spray', litresPerAcre: '400' }],
  });
});

test('a tree count of 0 is no suggestion, since the purchase form refuses it', async () => {
  const context = await openLocalContext();
  const farmer = buildFarmer({ treeCount: 0 });
  await storeRecords(context, { farmer: [farmer] });

  const suggestions = await getPurchaseSuggestions(context, { farmerId: farmer.id });

  expect(suggestions?.treatedTreeCount).toBeNull();
});
