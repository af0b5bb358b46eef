import { findRecord } from '@/database/rows';
import { listDependants } from '@/sync/discard';
import { discardItem, retryItem } from '@/sync/queueActions';
import { listQueueItems } from '@/sync/queueItems';
import { runWrite } from '@/sync/writer';

import { buildBill, buildFarmer, buildPayment, buildVisit } from '../support/builders';
import { openTestPhone } from '../support/phone';
import { fetchServerRecords, seedRecords } from '../support/seed';
import {
  getSentBatches,
  openPhoneWithFarmer,
  readFirstQueueItem,
  readVillage,
  rejectSecondPayment,
  saveRecord,
  saveVisitWithPhoto,
  updateRecord,
} from './steps';

const INVALID_PHONE = '12345';

/** The admin adds a visit before the consultant's delete of the farmer arrives. */
async function rejectFarmerDelete() {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  const visit = buildVisit({ farmerId: farmer.id, memberId: phone.memberId });
  await saveRecord(phone, 'visit', visit);
  await phone.sync();
  await runWrite(phone, (writer) => writer.delete('farmer', farmer.id));
  const adminVisit = buildVisit({ farmerId: farmer.id, memberId: clinic.admin.id });
  await seedRecords(clinic.admin, { visit: [adminVisit] });
  await phone.sync();
  return { clinic, phone, farmer, visit };
}

test('a rejected payment stays visible and does not count toward its bill', async () => {
  const { phone, bill } = await rejectSecondPayment();

  expect(await readFirstQueueItem(phone)).toMatchObject({
    record: { amount: 700_00 },
    lastError: { code: 'payment_exceeds_balance' },
  });
  expect(await findRecord(phone.database, 'bill', bill.id)).toMatchObject({
    paidAmount: 800_00,
    status: 'partial',
  });
});

test('Edit replaces the rejected op with one that has a new id', async () => {
  const { clinic, phone, payment } = await rejectSecondPayment();

  await updateRecord(phone, 'payment', payment.id, { amount: 200_00 });
  await phone.sync();

  const [rejectedOp, editOp, ...otherOps] = getSentBatches(phone).flat();
  expect(otherOps).toEqual([]);
  expect(editOp?.id).not.toBe(rejectedOp?.id);
  expect(await fetchServerRecords(clinic.admin, 'bill')).toMatchObject([{ status: 'paid' }]);
});

test('Retry succeeds once the cause of the rejection is gone', async () => {
  const { clinic, phone, firstPayment } = await rejectSecondPayment();
  const adminPhone = await openTestPhone(clinic.admin);
  await runWrite(adminPhone, (writer) => writer.delete('payment', firstPayment.id));
  await adminPhone.sync();

  await retryItem(phone, await readFirstQueueItem(phone));
  await phone.sync();

  expect(await fetchServerRecords(clinic.admin, 'bill')).toMatchObject([{ paidAmount: 700_00 }]);
});

test('removing a rejected payment sends nothing', async () => {
  const { phone, payment } = await rejectSecondPayment();

  await runWrite(phone, (writer) => writer.delete('payment', payment.id));

  expect(await listQueueItems(phone.database)).toEqual([]);
  expect(await findRecord(phone.database, 'payment', payment.id)).toBeNull();
});

test("Discard restores the server's latest version", async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  await updateRecord(phone, 'farmer', farmer.id, { phone: INVALID_PHONE, village: 'Rejected' });
  await phone.sync();
  await seedRecords(clinic.admin, { farmer: [{ ...farmer, village: 'Latest' }] });
  await phone.sync();

  await discardItem(phone, await readFirstQueueItem(phone));

  expect(await findRecord(phone.database, 'farmer', farmer.id)).toMatchObject({
    village: 'Latest',
    syncStatus: 'synced',
  });
});

test('Discard removes a record that never reached the server, with its dependants', async () => {
  const { phone } = await openPhoneWithFarmer();
  const farmer = buildFarmer({ phone: INVALID_PHONE });
  await saveRecord(phone, 'farmer', farmer);
  const { visit } = await saveVisitWithPhoto(phone, farmer.id);
  await phone.sync();
  const item = await readFirstQueueItem(phone);
  const dependants = await listDependants(phone.database, {
    entity: 'farmer',
    entityId: farmer.id,
  });

  await discardItem(phone, item);

  expect(dependants).toEqual([{ entity: 'visit', entityId: visit.id }]);
  expect(await findRecord(phone.database, 'farmer', farmer.id)).toBeNull();
  expect(await findRecord(phone.database, 'visit', visit.id)).toBeNull();
  expect(await listQueueItems(phone.database)).toEqual([]);
  expect(phone.device.files.listDocuments()).toEqual([]);
});

test('Discard leaves an op that the server has not refused', async () => {
  const { phone, farmer } = await openPhoneWithFarmer();
  await updateRecord(phone, 'farmer', farmer.id, { village: 'Pending' });

  await discardItem(phone, await readFirstQueueItem(phone));

  expect(await readVillage(phone, farmer.id)).toBe('Pending');
});

test('discarding a rejected farmer delete brings back the farmer and their visits', async () => {
  const { phone, farmer, visit } = await rejectFarmerDelete();
  const item = await readFirstQueueItem(phone);

  await discardItem(phone, item);

  expect(item).toMatchObject({ action: 'delete', lastError: { code: 'farmer_changed' } });
  expect(await findRecord(phone.database, 'farmer', farmer.id)).not.toBeNull();
  expect(await findRecord(phone.database, 'visit', visit.id)).toMatchObject({
    syncStatus: 'synced',
  });
});

test('retrying a rejected farmer delete carries the current cursor', async () => {
  const { clinic, phone, visit } = await rejectFarmerDelete();

  await retryItem(phone, await readFirstQueueItem(phone));
  await phone.sync();

  expect(await fetchServerRecords(clinic.admin, 'farmer')).toEqual([]);
  expect(await findRecord(phone.database, 'visit', visit.id)).toBeNull();
});

test('discarding a rejected cancel shows the bill as the server has it', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  const bill = buildBill({ farmerId: farmer.id });
  await saveRecord(phone, 'bill', bill);
  await phone.sync();
  await runWrite(phone, (writer) => writer.cancelBill(bill.id));
  await seedRecords(clinic.admin, { payment: [buildPayment({ billId: bill.id })] });
  await phone.sync();

  await discardItem(phone, await readFirstQueueItem(phone));

  expect(await findRecord(phone.database, 'bill', bill.id)).toMatchObject({ status: 'partial' });
});
