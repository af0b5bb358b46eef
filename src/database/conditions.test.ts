import type { SQL } from 'drizzle-orm';

import { buildFarmer } from '../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../tests/support/localContext';
import { containsText, isAnyOf, matchesSearch } from './conditions';
import { farmers } from './tables/farmers';

const NAMES = ['100% Organic', 'Plot_7', 'A\\B', 'गणेश पाटील'];

async function listNames(condition: SQL | undefined): Promise<string[]> {
  const context = await openLocalContext();
  await storeRecords(context, { farmer: NAMES.map((name) => buildFarmer({ name })) });
  const rows = await context.database.select().from(farmers).where(condition);
  return rows.map((row) => row.name);
}

test.each([
  ['%', '100% Organic'],
  ['_', 'Plot_7'],
  ['\\', 'A\\B'],
])('containsText matches %s literally', async (text, expectedName) => {
  expect(await listNames(containsText(farmers.name, text))).toEqual([expectedName]);
});

test('matchesSearch requires every term, in any order and script', async () => {
  expect(await listNames(matchesSearch('patil ganesh', farmers.searchText))).toEqual(['गणेश पाटील']);
});

test('matchesSearch does not filter for a blank query', async () => {
  expect(await listNames(matchesSearch(' ', farmers.searchText))).toHaveLength(NAMES.length);
});

test("isAnyOf takes more values than SQLite's parameter limit", async () => {
  const names = [...Array.from({ length: 40_000 }, (_value, index) => `${index}`), 'Plot_7'];

  expect(await listNames(isAnyOf(farmers.name, names))).toEqual(['Plot_7']);
});
