import { eq } from 'drizzle-orm';

import { buildFarmer } from '../../tests/support/builders';
import { openLocalContext } from '../../tests/support/localContext';
import { upsertRows } from './rows';
import { farmers } from './tables/farmers';
import { visits } from './tables/visits';

test('a transaction that throws leaves nothing and notifies nobody', async () => {
  const { database } = await openLocalContext();
  const listener = jest.fn();
  database.subscribe(listener);

  const transaction = database.transaction(async (transaction) => {
    await upsertRows(transaction, 'farmer', [buildFarmer()]);
    throw new Error('refused');
  });

  await expect(transaction).rejects.toThrow('refused');
  expect(await database.$count(farmers)).toBe(0);
  expect(listener).not.toHaveBeenCalled();
});

test('a query does not see the uncommitted rows of a running transaction', async () => {
  const { database } = await openLocalContext();
  let countQuery: Promise<number> | undefined;

  const transaction = database.transaction(async (transaction) => {
    await upsertRows(transaction, 'farmer', [buildFarmer()]);
    countQuery = database.$count(farmers).then((rowCount) => rowCount);
    await transaction.select().from(farmers);
    throw new Error('refused');
  });

  await expect(transaction).rejects.toThrow('refused');
  expect(await countQuery).toBe(0);
});

test('a commit notifies once, naming only the tables whose rows changed', async () => {
  const { database } = await openLocalContext();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.transaction(async (transaction) => {
    await upsertRows(transaction, 'farmer', [buildFarmer()]);
    await upsertRows(transaction, 'farmer', [buildFarmer()]);
    await transaction.delete(visits);
  });

  expect(listener.mock.calls).toEqual([[['farmers']]]);
});

test('a failing cleanup does not fail its committed transaction', async () => {
  const { database } = await openLocalContext();

  const result = await database.transaction(async (transaction) => {
    transaction.afterCommit(() => Promise.reject(new Error('locked')));
    return 'committed';
  });

  expect(result).toBe('committed');
});

test('trackReads reports the tables of a join', async () => {
  const { database } = await openLocalContext();
  const tableNames = new Set<string>();
  const view = database.trackReads((tableName) => tableNames.add(tableName));

  await view.select().from(visits).innerJoin(farmers, eq(farmers.id, visits.farmerId));

  expect([...tableNames]).toEqual(['visits', 'farmers']);
});
