import { randomUUID } from 'node:crypto';

import { findRecord } from '@/database/rows';
import type { MemberRole } from '@/domain/records';
import { searchAvailableVariants } from '@/features/schedules/variantQueries';
import { countUnsentWork } from '@/sync/memberData';

import { buildFarmer, buildSeasonCycle, buildVariant } from '../../../tests/support/builders';
import { buildCatalog } from '../../../tests/support/catalog';
import { createTestClinic } from '../../../tests/support/clinic';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { openTestPhone } from '../../../tests/support/phone';
import {
  addProductWithVariant,
  saveProduct,
  saveProductType,
  saveSubProduct,
  saveVariant,
  setItemActive,
} from './commands';
import { countAvailableVariants, listProductTypes, listSeasonCrops } from './queries';
import { subProductSchema, type NewProductInput } from './schemas';

type Context = Parameters<typeof setItemActive>[0];

async function openCatalogContext(role?: MemberRole) {
  const context = await openLocalContext(role);
  const catalog = buildCatalog();
  catalog.productType[0].clinicId = context.clinicId;
  await storeRecords(context, catalog);
  return { context, catalog };
}

function buildNewProduct(fields: Partial<NewProductInput> = {}): NewProductInput {
  return {
    id: randomUUID(),
    name: 'Captan',
    typeName: 'Fungicide',
    subProductName: '',
    label: '',
    packSize: '',
    price: null,
    preHarvestIntervals: [],
    ...fields,
  };
}

async function listAvailablePaths(context: Context, searchText = '') {
  const results = await searchAvailableVariants(context, { searchText, limit: 50 });
  return results.map(({ path }) => path);
}

describe('a new product', () => {
  test('gives its name to the levels that are left out', async () => {
    const { context } = await openCatalogContext();

    await addProductWithVariant(context, buildNewProduct());

    expect(await listAvailablePaths(context, 'captan')).toMatchObject([
      { subProduct: { name: 'Captan' }, variant: { label: 'Captan' } },
    ]);
  });

  test('joins an existing type whatever the case of its name', async () => {
    const { context } = await openCatalogContext();

    await addProductWithVariant(context, buildNewProduct({ typeName: 'FUNGICIDE' }));

    expect(await listProductTypes(context)).toHaveLength(1);
  });

  test('is refused under an inactive type', async () => {
    const { context, catalog } = await openCatalogContext();
    const { id } = catalog.productType[0];
    await setItemActive(context, { level: 'productType', id, active: false });

    expect(await addProductWithVariant(context, buildNewProduct())).toBe('type_inactive');
  });

  test('with a taken name writes nothing', async () => {
    const { context } = await openCatalogContext();

    const result = await addProductWithVariant(context, buildNewProduct({ name: 'mancozeb' }));

    expect([result, await countUnsentWork(context)]).toEqual(['duplicate_name', 0]);
  });

  test('failure case 21: saved twice has one variant', async () => {
    const { context } = await openCatalogContext();
    const input = buildNewProduct();

    await Promise.all([
      addProductWithVariant(context, input),
      addProductWithVariant(context, input),
    ]);

    expect(await listAvailablePaths(context, 'captan')).toHaveLength(1);
  });

  test('reaches a consultant with all four levels', async () => {
    const { admin, consultant } = await createTestClinic();
    const phone = await openTestPhone(admin);
    const preHarvestIntervals = [{ crop: 'Grape', days: 60 }];
    const fields = {
      subProductName: '50 WP',
      label: 'Capsafe',
      price: 350_50,
      preHarvestIntervals,
    };

    await addProductWithVariant(phone, buildNewProduct(fields));
    await phone.sync();

    expect(await listAvailablePaths(await openTestPhone(consultant))).toMatchObject([
      {
        productType: { name: 'Fungicide' },
        product: { name: 'Captan' },
        subProduct: { name: '50 WP', preHarvestIntervals },
        variant: { label: 'Capsafe', price: 350_50 },
      },
    ]);
  });
});

describe('names', () => {
  test('a second type cannot take the name of the first', async () => {
    const { context } = await openCatalogContext();
    const input = { id: randomUUID(), baseOpId: null, name: 'fungicide' };

    expect(await saveProductType(context, input)).toBe('duplicate_name');
  });

  test('a second sub-product cannot take the name of its sibling', async () => {
    const { context, catalog } = await openCatalogContext();
    const input = { ...catalog.subProduct[0], id: randomUUID(), baseOpId: null };

    expect(await saveSubProduct(context, input)).toBe('duplicate_name');
  });

  test.each([
    ['500g', 'duplicate_name'],
    ['1 kg', 'saved'],
  ])('a variant beside one of 500 g with the pack %s gives %s', async (packSize, expected) => {
    const { context, catalog } = await openCatalogContext();
    const input = { ...catalog.variant[0], id: randomUUID(), baseOpId: null, packSize };

    expect(await saveVariant(context, input)).toBe(expected);
  });

  test('a variant that two phones both added stays editable', async () => {
    const { context, catalog } = await openCatalogContext();
    const duplicate = buildVariant({ subProductId: catalog.subProduct[0].id });
    await storeRecords(context, { variant: [duplicate] });

    expect(await saveVariant(context, { ...duplicate, baseOpId: null, price: 100 })).toBe('saved');
  });
});

test('a product moves to another type on the server too', async () => {
  const { admin, consultant } = await createTestClinic({ hasCatalog: true });
  const phone = await openTestPhone(admin);
  const [path] = await listAvailablePaths(phone, 'sulphur');
  const { id, name, lastOpId } = path!.product;

  await saveProduct(phone, { id, name, baseOpId: lastOpId, typeName: 'Miticide' });
  await phone.sync();

  expect(await listAvailablePaths(await openTestPhone(consultant), 'sulphur')).toMatchObject([
    { productType: { name: 'Miticide' } },
  ]);
});

describe('deactivation', () => {
  const LEVEL_NAMES = ['productType', 'product', 'subProduct', 'variant'] as const;

  test.each(LEVEL_NAMES)('of a %s hides its variant from new lines', async (level) => {
    const { context, catalog } = await openCatalogContext();

    await setItemActive(context, { level, id: catalog[level][0].id, active: false });

    expect(await listAvailablePaths(context, 'leafguard')).toEqual([]);
  });

  test('counts only the variants that it would hide', async () => {
    const { context, catalog } = await openCatalogContext();
    await setItemActive(context, { level: 'product', id: catalog.product[0].id, active: false });

    const reference = { level: 'productType', id: catalog.productType[0].id } as const;

    expect(await countAvailableVariants(context, reference)).toBe(1);
  });

  test('is undone without reactivating a variant that was already inactive', async () => {
    const { context, catalog } = await openCatalogContext();
    const type = { level: 'productType', id: catalog.productType[0].id } as const;
    await setItemActive(context, { level: 'variant', id: catalog.variant[0].id, active: false });
    await setItemActive(context, { ...type, active: false });

    await setItemActive(context, { ...type, active: true });

    expect(await listAvailablePaths(context)).toMatchObject([{ variant: { label: 'Sunshield' } }]);
  });

  test('outlasts a form that was open', async () => {
    const { context, catalog } = await openCatalogContext();
    const [variant] = catalog.variant;
    await setItemActive(context, { level: 'variant', id: variant.id, active: false });

    await saveVariant(context, { ...variant, baseOpId: variant.lastOpId, price: 100 });

    const stored = await findRecord(context.database, 'variant', variant.id);
    expect(stored).toMatchObject({ price: 100, active: false });
  });
});

test('a consultant cannot write to the catalog', async () => {
  const { context } = await openCatalogContext('consultant');

  await expect(addProductWithVariant(context, buildNewProduct())).rejects.toThrow('role admin');
});

describe('pre-harvest intervals', () => {
  function parseIntervals(preHarvestIntervals: { crop: string; days: string }[]) {
    const fields = { id: 'id', baseOpId: null, productId: 'productId', name: '75 WP' };
    return subProductSchema.safeParse({ ...fields, preHarvestIntervals });
  }

  test.each(['', '-1', '2.5', '366'])('"%s" days are refused', (days) => {
    const { error } = parseIntervals([{ crop: 'Grape', days }]);

    expect(error?.issues).toMatchObject([{ path: ['preHarvestIntervals', 0, 'days'] }]);
  });

  test('a crop is listed once', () => {
    const { error } = parseIntervals([
      { crop: 'Grape', days: '0' },
      { crop: ' grape', days: '30' },
    ]);

    expect(error?.issues).toMatchObject([{ path: ['preHarvestIntervals', 1, 'crop'] }]);
  });

  test('the suggested crops are those of the seasons, the most frequent first', async () => {
    const context = await openLocalContext();
    const farmer = buildFarmer();
    const seasonCycle = ['Grape', 'Pomegranate', 'pomegranate', 'डाळिंब', ''].map((crop) =>
      buildSeasonCycle({ farmerId: farmer.id, crop }),
    );
    await storeRecords(context, { farmer: [farmer], seasonCycle });

    expect(await listSeasonCrops(context)).toEqual(['Pomegranate', 'Grape']);
  });
});
