import { findRecord } from '@/database/rows';
import { listQueueItems } from '@/sync/queueItems';
import { runWrite } from '@/sync/writer';

import { dropReply, duplicateRequest, replyWith, type Fault } from '../../dev/stand-ins/faults';
import { buildBill, buildFarmer, buildPayment, buildVisit } from '../support/builders';
import { openTestPhone } from '../support/phone';
import { fetchServerRecords, seedRecords, updateClinic } from '../support/seed';
import { expireAccessTokens } from '../support/server';
import {
  getSentBatches,
  openPhoneWithFarmer,
  readVillage,
  saveRecord,
  updateRecord,
} from './steps';

const INVALID_PHONE = '12345';

test('failure case 1: a bill and a payment whose reply is lost are applied once', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  await updateClinic(clinic.admin, { billPrefix: 'B-', nextBillNo: 7 });
  const bill = buildBill({ farmerId: farmer.id });
  await saveRecord(phone, 'bill', bill);
  await saveRecord(phone, 'payment', buildPayment({ billId: bill.id, amount: 500_00 }));
  phone.device.network.addFault('/sync/ops', dropReply, 1);

  await phone.sync();
  await phone.sync();

  const expectedBill = { number: 'B-7', paidAmount: 500_00 };
  expect(await fetchServerRecords(clinic.admin, 'bill')).toMatchObject([expectedBill]);
  expect(await findRecord(phone.database, 'bill', bill.id)).toMatchObject(expectedBill);
  expect(await fetchServerRecords(clinic.admin, 'clinic')).toMatchObject([{ nextBillNo: 8 }]);
});

test('failure case 2: an invalid farmer is not retried and an unrelated visit syncs', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  const invalidFarmer = buildFarmer({ phone: INVALID_PHONE });
  const visit = buildVisit({ farmerId: farmer.id, memberId: phone.memberId });
  await saveRecord(phone, 'farmer', invalidFarmer);
  await saveRecord(phone, 'visit', visit);

  await phone.sync();
  await phone.sync();

  expect(await listQueueItems(phone.database)).toMatchObject([
    { entityId: invalidFarmer.id, state: 'rejected', lastError: { code: 'invalid_phone' } },
  ]);
  expect(getSentBatches(phone)).toHaveLength(1);
  expect(await fetchServerRecords(clinic.admin, 'visit')).toMatchObject([{ id: visit.id }]);
});

test('failure case 3: a bill saved offline survives a killed process with its op', async () => {
  const { phone, farmer } = await openPhoneWithFarmer();
  const bill = buildBill({ farmerId: farmer.id });
  phone.device.setOnline(false);
  await saveRecord(phone, 'bill', bill);

  const { database } = await phone.restart();

  expect(await findRecord(database, 'bill', bill.id)).toMatchObject({ syncStatus: 'pending' });
  expect(await listQueueItems(database)).toMatchObject([{ entityId: bill.id, action: 'create' }]);
});

test('failure case 4: an edit made while the create is in flight stays pending, then syncs', async () => {
  const { clinic, phone } = await openPhoneWithFarmer();
  const farmer = buildFarmer({ name: 'Kiran Shinde', village: 'Sangola' });
  await saveRecord(phone, 'farmer', farmer);
  const create = phone.device.network.holdNext('reply', '/sync/ops');
  const edit = phone.device.network.holdNext('request', '/sync/ops');
  const sync = phone.sync();

  await create.reached;
  await updateRecord(phone, 'farmer', farmer.id, { village: 'Atpadi' });
  create.release();
  await edit.reached;
  const rowAfterCreate = await findRecord(phone.database, 'farmer', farmer.id);
  edit.release();
  await sync;

  expect(rowAfterCreate).toMatchObject({ village: 'Atpadi', syncStatus: 'pending' });
  expect(await readVillage(phone, farmer.id)).toBe('Atpadi');
  const serverFarmers = await fetchServerRecords(clinic.admin, 'farmer');
  expect(serverFarmers.filter(({ name }) => name === farmer.name)).toMatchObject([
    { village: 'Atpadi' },
  ]);
});

test('failure case 23: a pending payment counts once when a pull brings its bill first', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  const bill = buildBill({ farmerId: farmer.id });
  await seedRecords(clinic.consultant, { bill: [bill] });
  await phone.sync();
  await saveRecord(phone, 'payment', buildPayment({ billId: bill.id, amount: 500_00 }));
  const withholdPayments: Fault = async (config, send) => {
    const response = await send(config);
    const page = JSON.parse(String(response.data)) as { changes: { entity: string }[] };
    const changes = page.changes.filter((change) => change.entity !== 'payment');
    return { ...response, data: { ...page, changes } };
  };
  phone.device.network.addFault('/sync/ops', dropReply);
  phone.device.network.addFault('/sync/changes', withholdPayments);

  await phone.sync();

  expect(await fetchServerRecords(clinic.admin, 'bill')).toMatchObject([{ paidAmount: 500_00 }]);
  expect(phone.engine.getState()).toMatchObject({ pendingCount: 1, receivedCount: 1 });
  expect(await findRecord(phone.database, 'bill', bill.id)).toMatchObject({ paidAmount: 500_00 });
});

test('a duplicated request creates each record once', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  await saveRecord(phone, 'bill', buildBill({ farmerId: farmer.id }));
  phone.device.network.addFault('/sync/ops', duplicateRequest);

  await phone.sync();

  expect(await fetchServerRecords(clinic.admin, 'bill')).toHaveLength(1);
  expect(phone.engine.getState().pendingCount).toBe(0);
});

test('ops go out in order, at most 200 in a request', async () => {
  const { phone } = await openPhoneWithFarmer();
  const farmers = Array.from({ length: 201 }, () => buildFarmer());
  await runWrite(phone, async (writer) => {
    for (const farmer of farmers) await writer.save('farmer', farmer);
  });

  await phone.sync();

  const batches = getSentBatches(phone);
  expect(batches.map((batch) => batch.length)).toEqual([200, 1]);
  expect(batches.flat().map((op) => op.entityId)).toEqual(farmers.map((farmer) => farmer.id));
});

test.each([400, 413])('after a request-level %i the ops go singly', async (status) => {
  const { phone } = await openPhoneWithFarmer();
  const [refusedFarmer, otherFarmer] = [buildFarmer(), buildFarmer()];
  await saveRecord(phone, 'farmer', refusedFarmer);
  await saveRecord(phone, 'farmer', otherFarmer);
  const error = { code: 'bad_request', field: null, message: 'Refused.' };
  phone.device.network.addFault('/sync/ops', replyWith(status, error), 2);

  await phone.sync();

  expect(getSentBatches(phone).map((batch) => batch.length)).toEqual([2, 1, 1]);
  expect(await listQueueItems(phone.database)).toMatchObject([
    { entityId: refusedFarmer.id, state: 'rejected' },
  ]);
});

test('a visit is not sent while its farmer is rejected', async () => {
  const { phone } = await openPhoneWithFarmer();
  const farmer = buildFarmer({ phone: INVALID_PHONE });
  await saveRecord(phone, 'farmer', farmer);
  await phone.sync();
  await saveRecord(phone, 'visit', buildVisit({ farmerId: farmer.id, memberId: phone.memberId }));

  await phone.sync();

  expect(getSentBatches(phone)).toHaveLength(1);
  expect(phone.engine.getState()).toMatchObject({ pendingCount: 1, failedCount: 1 });
});

test('a visit that got parent_missing follows its corrected farmer', async () => {
  const { clinic, phone } = await openPhoneWithFarmer();
  const farmer = buildFarmer({ phone: INVALID_PHONE });
  const visit = buildVisit({ farmerId: farmer.id, memberId: phone.memberId });
  await saveRecord(phone, 'farmer', farmer);
  await saveRecord(phone, 'visit', visit);
  await phone.sync();

  await updateRecord(phone, 'farmer', farmer.id, { phone: '9822012345' });
  await phone.sync();

  expect(await fetchServerRecords(clinic.admin, 'visit')).toMatchObject([{ id: visit.id }]);
  expect(await listQueueItems(phone.database)).toEqual([]);
});

test('a later edit that corrects a rejected op in the same batch supersedes it', async () => {
  const { phone } = await openPhoneWithFarmer();
  const farmer = buildFarmer({ phone: INVALID_PHONE });
  await saveRecord(phone, 'farmer', farmer);
  await updateRecord(phone, 'farmer', farmer.id, { phone: '9822012345' });

  await phone.sync();

  expect(await findRecord(phone.database, 'farmer', farmer.id)).toMatchObject({
    phone: '9822012345',
    syncStatus: 'synced',
  });
});

test('a bill shows its real number while a later edit is still queued', async () => {
  const { phone, farmer } = await openPhoneWithFarmer();
  const bill = buildBill({ farmerId: farmer.id });
  await saveRecord(phone, 'bill', bill);
  const create = phone.device.network.holdNext('reply', '/sync/ops');
  phone.device.network.addFault('/sync/ops', replyWith(503));
  const sync = phone.sync();

  await create.reached;
  await updateRecord(phone, 'bill', bill.id, { dueDate: '2099-01-01' });
  create.release();
  await sync;

  expect(await findRecord(phone.database, 'bill', bill.id)).toMatchObject({
    number: expect.not.stringContaining('DRAFT'),
    dueDate: '2099-01-01',
    syncStatus: 'pending',
  });
});

test('an expired access token is refreshed and the queue goes out', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  await updateRecord(phone, 'farmer', farmer.id, { village: 'Atpadi' });
  await expireAccessTokens(clinic.consultant);

  await phone.sync();

  expect(await readVillage(await openTestPhone(clinic.admin), farmer.id)).toBe('Atpadi');
});

test('a reply that the full disk cannot store is reported, and its op is applied once', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  await saveRecord(phone, 'bill', buildBill({ farmerId: farmer.id }));
  phone.device.sqlite.failStatements(/^\s*(insert|update|delete)/i);
  await phone.sync();
  const stateWithFullDisk = phone.engine.getState();

  phone.device.sqlite.failStatements(null);
  await phone.sync();

  expect(stateWithFullDisk).toMatchObject({ failure: 'storage_failed', pendingCount: 1 });
  expect(phone.engine.getState()).toMatchObject({ failure: null, pendingCount: 0 });
  expect(await fetchServerRecords(clinic.admin, 'bill')).toHaveLength(1);
});
