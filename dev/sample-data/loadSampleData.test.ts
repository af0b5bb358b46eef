import {
  BILL_STATUSES,
  CONSULTANCY_STATUSES,
  CYCLE_STATUSES,
  VISIT_STATUSES,
} from '@/domain/records';

import { createTestClinic } from '../../tests/support/clinic';
import { fetchServerRecords } from '../../tests/support/seed';
import { FARMER_ROWS } from './farmerRows';
import { loadSampleData } from './loadSampleData';

async function createLoadedClinic() {
  const { apiUrl, admin, consultant, colleague } = await createTestClinic();
  const options = { apiUrl, accounts: [admin, consultant, colleague] };
  await loadSampleData(options);
  return { admin, options };
}

test('the sample clinic has a record in every status', async () => {
  const { admin } = await createLoadedClinic();

  async function fetchStatuses(entity: 'bill' | 'consultancy' | 'seasonCycle' | 'visit') {
    return new Set((await fetchServerRecords(admin, entity)).map(({ status }) => status));
  }

  expect(await fetchStatuses('bill')).toEqual(new Set(BILL_STATUSES));
  expect(await fetchStatuses('consultancy')).toEqual(new Set(CONSULTANCY_STATUSES));
  expect(await fetchStatuses('seasonCycle')).toEqual(new Set(CYCLE_STATUSES));
  expect(await fetchStatuses('visit')).toEqual(new Set(VISIT_STATUSES));
});

test('a second load adds no farmer', async () => {
  const { admin, options } = await createLoadedClinic();

  await loadSampleData(options);

  expect(await fetchServerRecords(admin, 'farmer')).toHaveLength(Object.keys(FARMER_ROWS).length);
});
