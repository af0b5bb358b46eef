import { buildProduct, buildProductType } from '../../../tests/support/builders';
import { buildCatalog } from '../../../tests/support/catalog';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { setItemActive } from './commands';
import { getItemName } from './levels';
import { listCatalogRows } from './treeQueries';

async function openTree() {
  const context = await openLocalContext();
  const catalog = buildCatalog();
  catalog.productType[0].clinicId = context.clinicId;
  await storeRecords(context, catalog);

  function listRows(args: Partial<Parameters<typeof listCatalogRows>[1]> = {}) {
    return listCatalogRows(context, { searchText: '', expansion: {}, limit: 50, ...args });
  }
  async function listNames(args?: Parameters<typeof listRows>[0]) {
    return (await listRows(args)).map(getItemName);
  }
  return { context, catalog, listRows, listNames };
}

test('the tree starts with the types and their products', async () => {
  const { listNames } = await openTree();

  expect(await listNames()).toEqual(['Fungicide', 'Mancozeb', 'Sulphur']);
});

test('each row counts its children', async () => {
  const { listRows } = await openTree();

  expect((await listRows()).map((row) => row.childCount)).toEqual([2, 1, 1]);
});

test('an expanded product shows its sub-products and variants', async () => {
  const { catalog, listNames } = await openTree();

  const names = await listNames({ expansion: { [catalog.product[0].id]: true } });

  expect(names).toEqual(['Fungicide', 'Mancozeb', 'Mancozeb 75 WP', 'Leafguard', 'Sulphur']);
});

test('a collapsed type hides its products', async () => {
  const { catalog, listNames } = await openTree();

  const names = await listNames({ expansion: { [catalog.productType[0].id]: false } });

  expect(names).toEqual(['Fungicide']);
});

test.each([
  ['a product', 'sulphur'],
  ['a sub-product', '80 wg'],
  ['a variant', 'sunshield'],
  ['a pack size', '1 kg'],
  ['words from two levels', 'sunshield fungicide'],
])('a search for %s shows the whole path', async (_case, searchText) => {
  const { listNames } = await openTree();

  const names = await listNames({ searchText });

  expect(names).toEqual(['Fungicide', 'Sulphur', 'Sulphur 80 WG', 'Sunshield']);
});

test.each(['leafguard sunshield', '%'])('a search for "%s" finds nothing', async (searchText) => {
  const { listNames } = await openTree();

  expect(await listNames({ searchText })).toEqual([]);
});

test('a search finds a product that has no sub-product', async () => {
  const { context, catalog, listNames } = await openTree();
  const product = buildProduct({ typeId: catalog.productType[0].id, name: 'Captan' });
  await storeRecords(context, { product: [product] });

  expect(await listNames({ searchText: 'captan' })).toEqual(['Fungicide', 'Captan']);
});

test('a Latin search finds a Devanagari name', async () => {
  const { context, catalog, listNames } = await openTree();
  const product = buildProduct({ typeId: catalog.productType[0].id, name: 'गंधक' });
  await storeRecords(context, { product: [product] });

  expect(await listNames({ searchText: 'gandhak' })).toEqual(['Fungicide', 'गंधक']);
});

test('a page is the start of the whole tree', async () => {
  const { context, listNames } = await openTree();
  const type = buildProductType({ clinicId: context.clinicId, name: 'insecticide' });
  const product = ['Abamectin', 'Acephate', 'Azadirachtin'].map((name) =>
    buildProduct({ typeId: type.id, name }),
  );
  await storeRecords(context, { productType: [type], product });

  expect(await listNames({ limit: 3 })).toEqual(['Fungicide', 'Mancozeb', 'Sulphur']);
});

test('a row names the inactive item that hides it', async () => {
  const { context, catalog, listRows } = await openTree();
  await setItemActive(context, { level: 'product', id: catalog.product[0].id, active: false });

  const rows = await listRows({ searchText: 'leafguard' });

  expect(rows.map((row) => row.inactiveAncestorName)).toEqual([null, null, 'Mancozeb', 'Mancozeb']);
});
