import type { ZodObject } from 'zod';

import { openLocalContext } from '../../tests/support/localContext';
import { ENTITY_NAMES, getDefinition, getRecordFields } from './entities';
import { findRecord } from './rows';

test.each(ENTITY_NAMES)("the %s table has exactly the fields of the API's record", (entity) => {
  const { shape } = getDefinition(entity).apiSchema as unknown as ZodObject;

  expect(getRecordFields(entity).sort()).toEqual(Object.keys(shape).sort());
});

test.each(ENTITY_NAMES)('the migrations create every column of the %s table', async (entity) => {
  const { database } = await openLocalContext();

  expect(await findRecord(database, entity, 'missing')).toBeNull();
});
