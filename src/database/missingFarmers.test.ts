import { buildBill, buildFarmer } from '../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../tests/support/localContext';
import { deleteRows } from './rows';
import { missingFarmers } from './tables/missingFarmers';
import type { MemberContext } from './types';

const farmer = buildFarmer();
const bill = buildBill({ farmerId: farmer.id });

async function listMissingIds({ database }: MemberContext): Promise<string[]> {
  const rows = await database.select().from(missingFarmers);
  return rows.map((row) => row.farmerId);
}

function deleteRow({ database }: MemberContext, entity: 'farmer' | 'bill', id: string) {
  return database.transaction((transaction) => deleteRows(transaction, entity, [id]));
}

test('a farmer whose bills arrive first is missing', async () => {
  const context = await openLocalContext();

  await storeRecords(context, { bill: [bill, buildBill({ farmerId: farmer.id })] });

  expect(await listMissingIds(context)).toEqual([farmer.id]);
});

test('a farmer who arrives after their bill is no longer missing', async () => {
  const context = await openLocalContext();
  await storeRecords(context, { bill: [bill] });

  await storeRecords(context, { farmer: [farmer] });

  expect(await listMissingIds(context)).toEqual([]);
});

test('a farmer who is removed before their bill is missing', async () => {
  const context = await openLocalContext();
  await storeRecords(context, { farmer: [farmer], bill: [bill] });

  await deleteRow(context, 'farmer', farmer.id);

  expect(await listMissingIds(context)).toEqual([farmer.id]);
});

test('a missing farmer is dropped with their last bill', async () => {
  const context = await openLocalContext();
  await storeRecords(context, { bill: [bill] });

  await deleteRow(context, 'bill', bill.id);

  expect(await listMissingIds(context)).toEqual([]);
});
