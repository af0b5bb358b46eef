import type { MemberContext } from '@/database/types';

import { buildPrescriptionLine, buildVisit } from '../../../tests/support/builders';
import { buildCatalog } from '../../../tests/support/catalog';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { getVariantPathsById, searchAvailableVariants } from './variantQueries';

const catalog = buildCatalog();
const [leafguard, sunshield] = catalog.variant;
let context: MemberContext;

beforeEach(async () => {
  context = await openLocalContext();
  await storeRecords(context, catalog);
});

async function searchLabels(searchText = '') {
  const results = await searchAvailableVariants(context, { searchText, limit: 10 });
  return results.map(({ path }) => path.variant.label);
}

test('variants are ordered by product name', async () => {
  expect(await searchLabels()).toEqual(['Leafguard', 'Sunshield']);
});

test('a recently prescribed variant comes first', async () => {
  const lines = [buildPrescriptionLine({ variantId: sunshield.id })];
  await storeRecords(context, {
    visit: [buildVisit({ farmerId: 'farmer', memberId: context.memberId, lines })],
  });
  expect(await searchLabels()).toEqual(['Sunshield', 'Leafguard']);
});

test('recent variants keep the order of their lines', async () => {
  const lines = [sunshield, leafguard].map(({ id }) => buildPrescriptionLine({ variantId: id }));
  await storeRecords(context, {
    visit: [buildVisit({ farmerId: 'farmer', memberId: context.memberId, lines })],
  });
  expect(await searchLabels()).toEqual(['Sunshield', 'Leafguard']);
});

test('recent variants count toward the limit', async () => {
  const lines = [buildPrescriptionLine({ variantId: sunshield.id })];
  await storeRecords(context, {
    visit: [buildVisit({ farmerId: 'farmer', memberId: context.memberId, lines })],
  });
  const results = await searchAvailableVariants(context, { searchText: '', limit: 1 });
  expect(results).toMatchObject([{ path: { variant: { label: 'Sunshield' } }, isRecent: true }]);
});

test('a search matches words from different catalog levels', async () => {
  expect(await searchLabels('sunshield fungicide')).toEqual(['Sunshield']);
});

test.each(['variant', 'subProduct', 'product'] as const)(
  'an inactive %s hides the variant',
  async (entity) => {
    await storeRecords(context, { [entity]: [{ ...catalog[entity][0], active: false }] });
    expect(await searchLabels()).toEqual(['Sunshield']);
  },
);

test('an inactive variant keeps its path for old lines', async () => {
  await storeRecords(context, { variant: [{ ...leafguard, active: false }] });
  const paths = await getVariantPathsById(context, { variantIds: [leafguard.id] });
  expect(paths[leafguard.id]?.subProduct.name).toBe('Mancozeb 75 WP');
});

test('an id that the catalog lacks gives null', async () => {
  expect(await getVariantPathsById(context, { variantIds: ['unknown'] })).toEqual({
    unknown: null,
  });
});
