import type { QueueItem } from '@/sync/queueItems';

import {
  buildBill,
  buildFarmer,
  buildPayment,
  buildSeasonCycle,
  buildVisit,
} from '../../../../tests/support/builders';
import { getEditRoute } from './editRoutes';

const farmer = buildFarmer();
const bill = buildBill({ farmerId: farmer.id });
const records = {
  farmer,
  bill,
  payment: buildPayment({ billId: bill.id }),
  seasonCycle: buildSeasonCycle({ farmerId: farmer.id }),
  visit: buildVisit({ farmerId: farmer.id, memberId: farmer.createdBy }),
};

function buildRejectedItem(entity: keyof typeof records, action: string, code: string) {
  const record = records[entity];
  const lastError = { code, field: null, message: '' };
  const item = { type: 'record', state: 'rejected', entityId: record.id };
  return { ...item, entity, action, record, lastError } as QueueItem;
}

test.each([
  ['bill', 'update', 'bill_farmer_locked'],
  ['farmer', 'update', 'farmer_not_shared'],
  ['payment', 'create', 'farmer_not_shared'],
  ['seasonCycle', 'create', 'farmer_deleted'],
] as const)('a %s %s refused with %s offers no edit', (entity, action, code) => {
  expect(getEditRoute(buildRejectedItem(entity, action, code))).toBeNull();
});

test.each([
  ['visit', 'VisitForm'],
  ['bill', 'BillForm'],
] as const)('a new %s of a deleted farmer opens %s, to choose another farmer', (entity, name) => {
  expect(getEditRoute(buildRejectedItem(entity, 'create', 'farmer_deleted'))?.name).toBe(name);
});
