import {
  buildBill,
  buildFarmer,
  buildPayment,
  buildSeasonCycle,
} from '../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import type { Farmer } from '@/domain/records';

import { listFarmersWithPhone } from './detailQueries';
import { countFarmers, listFarmers, searchFarmers } from './listQueries';

const ALL_ACTIVE = { searchText: '', isArchived: false, limit: 50 };
const ramesh = buildFarmer({ name: 'Ramesh Patil', village: 'Sangola', phone: '9876543210' });
const ganesh = buildFarmer({ name: 'गणेश जाधव', village: 'पंढरपूर', phone: '9000011122' });
const anita = buildFarmer({ name: 'anita Shinde', village: 'Jat', phone: '' });
const archived = buildFarmer({ name: 'Popat Patil', phone: '', archived: true });

async function openContext(farmers: Farmer[] = [ramesh, ganesh, anita, archived]) {
  const context = await openLocalContext();
  await storeRecords(context, { farmer: farmers });
  return context;
}

async function searchNames(search: object) {
  const summaries = await searchFarmers(await openContext(), { ...ALL_ACTIVE, ...search });
  return summaries.map(({ farmer }) => farmer.name);
}

describe('searchFarmers', () => {
  test('lists the active farmers by name, ignoring case', async () => {
    expect(await searchNames({})).toEqual([anita.name, ramesh.name, ganesh.name]);
  });

  test('lists the archived farmers apart', async () => {
    expect(await searchNames({ isArchived: true })).toEqual([archived.name]);
  });

  test('stops at the limit', async () => {
    expect(await searchNames({ limit: 1 })).toEqual([anita.name]);
  });

  test.each([
    ['ganesh', ganesh.name],
    ['रमेश', ramesh.name],
    ['patil ramesh', ramesh.name],
    ['sangola', ramesh.name],
    ['1122', ganesh.name],
  ])('"%s" finds %s', async (searchText, name) => {
    expect(await searchNames({ searchText })).toEqual([name]);
  });
});

test('countFarmers counts the matches in each filter', async () => {
  const counts = await countFarmers(await openContext(), { searchText: 'patil' });

  expect(counts).toEqual({ activeCount: 1, archivedCount: 1 });
});

test('listFarmers sums the balances of the bills that are not cancelled', async () => {
  const context = await openContext([ramesh]);
  const partialBill = buildBill({ farmerId: ramesh.id });
  await storeRecords(context, {
    bill: [
      partialBill,
      buildBill({ farmerId: ramesh.id }),
      buildBill({ farmerId: ramesh.id, status: 'cancelled' }),
    ],
    payment: [buildPayment({ billId: partialBill.id, amount: 300_00 })],
  });

  expect(await listFarmers(context, ALL_ACTIVE)).toMatchObject([{ balance: 1700_00 }]);
});

test("listFarmers gives each farmer's own balance and day 0", async () => {
  const context = await openContext([anita, ramesh]);
  await storeRecords(context, {
    seasonCycle: [buildSeasonCycle({ farmerId: ramesh.id, defoliationDate: '2027-01-05' })],
    bill: [buildBill({ farmerId: ramesh.id })],
  });

  expect(await listFarmers(context, ALL_ACTIVE)).toMatchObject([
    { name: anita.name, dayZero: null, balance: 0 },
    { name: ramesh.name, dayZero: '2027-01-05', balance: 1000_00 },
  ]);
});

test('listFarmers takes day 0 from the active cycle that was edited last', async () => {
  const context = await openContext([ramesh]);
  const cycles = [
    { defoliationDate: '2027-01-01', updatedAt: '2027-02-01T00:00:00.000Z' },
    { defoliationDate: '2027-01-02', updatedAt: '2027-02-02T00:00:00.000Z' },
    {
      defoliationDate: '2027-01-03',
      updatedAt: '2027-02-03T00:00:00.000Z',
      status: 'closed' as const,
    },
  ];
  await storeRecords(context, {
    seasonCycle: cycles.map((fields) => buildSeasonCycle({ farmerId: ramesh.id, ...fields })),
  });

  expect(await listFarmers(context, ALL_ACTIVE)).toMatchObject([{ dayZero: '2027-01-02' }]);
});

describe('listFarmersWithPhone', () => {
  test('finds another farmer with the phone', async () => {
    const args = { phone: ramesh.phone, plotGroupId: anita.id };

    expect(await listFarmersWithPhone(await openContext(), args)).toMatchObject([
      { id: ramesh.id },
    ]);
  });

  test('omits the plots of the same farmer', async () => {
    const plot = buildFarmer({ phone: ramesh.phone, plotGroupId: ramesh.id });
    const args = { phone: ramesh.phone, plotGroupId: ramesh.id };

    expect(await listFarmersWithPhone(await openContext([ramesh, plot]), args)).toEqual([]);
  });
});
