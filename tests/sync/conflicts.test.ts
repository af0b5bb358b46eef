import { findRecord } from '@/database/rows';
import { dismissLosingVersion, listLosingVersions } from '@/sync/losingVersions';
import { runWrite } from '@/sync/writer';

import { replyWith } from '../../dev/stand-ins/faults';
import { buildBill, buildVisit } from '../support/builders';
import { openTestPhone, type TestPhone } from '../support/phone';
import { createAccountClient, fetchServerRecords, seedRecords } from '../support/seed';
import { openPhoneWithFarmer, readVillage, saveRecord, updateRecord } from './steps';

const TEN_MINUTES_MS = 10 * 60_000;
const YEAR_MS = 365 * 24 * 3_600_000;

/** Makes what the phone has saved so far ten minutes old, as the server will reckon it. */
function ageQueuedOps(phone: TestPhone): Promise<void> {
  return phone.device.clock.advance(TEN_MINUTES_MS);
}

async function editVillageAndSync(phone: TestPhone, farmerId: string, village: string) {
  await updateRecord(phone, 'farmer', farmerId, { village });
  await phone.sync();
}

test('failure case 7: an earlier edit from a clock a year ahead loses, and that phone keeps syncing', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  phone.device.clock.setNow(new Date(Date.now() + YEAR_MS));
  await updateRecord(phone, 'farmer', farmer.id, { village: 'From A' });
  await ageQueuedOps(phone);
  await editVillageAndSync(await openTestPhone(clinic.admin), farmer.id, 'From B');

  await phone.sync();
  const villageAfterConflict = await readVillage(phone, farmer.id);
  await editVillageAndSync(phone, farmer.id, 'From A again');

  expect(villageAfterConflict).toBe('From B');
  expect(await listLosingVersions(phone.database)).toMatchObject([
    { record: { village: 'From A' } },
  ]);
  expect(await fetchServerRecords(clinic.admin, 'farmer')).toMatchObject([
    { village: 'From A again' },
  ]);
});

test("failure case 22: two queued edits both lose to a colleague's later edit and are logged", async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  await updateRecord(phone, 'farmer', farmer.id, { village: 'First' });
  await updateRecord(phone, 'farmer', farmer.id, { village: 'Second' });
  await ageQueuedOps(phone);
  await editVillageAndSync(await openTestPhone(clinic.admin), farmer.id, 'From B');

  await phone.sync();

  expect(await readVillage(phone, farmer.id)).toBe('From B');
  expect(await listLosingVersions(phone.database)).toHaveLength(2);
  expect((await createAccountClient(clinic.admin).get('/sync/log')).data.entries).toMatchObject([
    { losingVersion: { village: 'Second' } },
    { losingVersion: { village: 'First' } },
  ]);
});

test('failure case 24: an offline cancel stands over a later edit that synced first', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  const bill = buildBill({ farmerId: farmer.id });
  await saveRecord(phone, 'bill', bill);
  await phone.sync();
  await runWrite(phone, (writer) => writer.cancelBill(bill.id));
  await ageQueuedOps(phone);
  const otherPhone = await openTestPhone(clinic.admin);
  await updateRecord(otherPhone, 'bill', bill.id, { dueDate: '2099-01-01' });
  await otherPhone.sync();

  await phone.sync();
  await otherPhone.sync();

  for (const { database } of [phone, otherPhone]) {
    expect(await findRecord(database, 'bill', bill.id)).toMatchObject({ status: 'cancelled' });
  }
});

test('a pull does not overwrite an unsent edit', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  await updateRecord(phone, 'farmer', farmer.id, { village: 'Unsent' });
  await editVillageAndSync(await openTestPhone(clinic.admin), farmer.id, 'From B');
  phone.device.network.addFault('/sync/ops', replyWith(503));

  await phone.sync();

  expect(phone.engine.getState().receivedCount).toBe(1);
  expect(await readVillage(phone, farmer.id)).toBe('Unsent');
});

test('a synced edit that a colleague replaced unseen is listed for its author', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  const otherPhone = await openTestPhone(clinic.admin);
  await updateRecord(phone, 'farmer', farmer.id, { village: 'From A' });
  await phone.sync();
  await editVillageAndSync(otherPhone, farmer.id, 'From B');

  await phone.sync();

  expect(await listLosingVersions(phone.database)).toMatchObject([
    { record: { village: 'From A' }, currentRecord: { village: 'From B' } },
  ]);
  expect(await listLosingVersions(otherPhone.database)).toEqual([]);
});

test('a dismissed losing version stays dismissed after the next sync', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  const otherPhone = await openTestPhone(clinic.admin);
  await editVillageAndSync(phone, farmer.id, 'From A');
  await editVillageAndSync(otherPhone, farmer.id, 'From B');
  await phone.sync();
  const [losingVersion] = await listLosingVersions(phone.database);

  await dismissLosingVersion(phone, losingVersion!.opId);
  await phone.sync();

  expect(await listLosingVersions(phone.database)).toEqual([]);
});

test('consecutive edits and one-field ops from one phone log no losing version', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  await updateRecord(phone, 'farmer', farmer.id, { village: 'First' });
  await runWrite(phone, (writer) => writer.markReminded(farmer.id));
  await editVillageAndSync(phone, farmer.id, 'Second');

  await editVillageAndSync(phone, farmer.id, 'Third');

  expect((await createAccountClient(clinic.admin).get('/sync/log')).data.entries).toEqual([]);
  expect(await fetchServerRecords(clinic.admin, 'farmer')).toMatchObject([
    { village: 'Third', lastRemindedAt: expect.any(String) },
  ]);
});

test('an edit of a visit that a colleague deleted is kept as a losing version', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  const visit = buildVisit({ farmerId: farmer.id, memberId: phone.memberId });
  await seedRecords(clinic.consultant, { visit: [visit] });
  await phone.sync();
  const otherPhone = await openTestPhone(clinic.admin);
  await runWrite(otherPhone, (writer) => writer.delete('visit', visit.id));
  await otherPhone.sync();

  await updateRecord(phone, 'visit', visit.id, { observations: 'Thrips' });
  await phone.sync();

  expect(await listLosingVersions(phone.database)).toMatchObject([
    { record: { observations: 'Thrips' }, currentRecord: null },
  ]);
});

test("a visit comes back when its delete loses to a colleague's later edit", async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  const visit = buildVisit({ farmerId: farmer.id, memberId: phone.memberId });
  await seedRecords(clinic.consultant, { visit: [visit] });
  await phone.sync();
  await runWrite(phone, (writer) => writer.delete('visit', visit.id));
  await ageQueuedOps(phone);
  const otherPhone = await openTestPhone(clinic.admin);
  await updateRecord(otherPhone, 'visit', visit.id, { observations: 'Thrips' });
  await otherPhone.sync();

  await phone.sync();

  expect(await listLosingVersions(phone.database)).toMatchObject([
    { isDelete: true, currentRecord: { observations: 'Thrips', syncStatus: 'synced' } },
  ]);
});
