import { sql } from 'drizzle-orm';

import { WAL_PAGE_LIMITS } from '@/database/checkpoints';
import { findRecord } from '@/database/rows';
import { farmers } from '@/database/tables/farmers';
import { visits } from '@/database/tables/visits';
import { listQueueItems } from '@/sync/queueItems';
import { runWrite } from '@/sync/writer';

import { dropRequest, type Fault } from '../../dev/stand-ins/faults';
import { buildFarmer, buildFarmerShare, buildVisit } from '../support/builders';
import { createTestClinic } from '../support/clinic';
import { openTestPhone, type TestPhone } from '../support/phone';
import { seedRecords } from '../support/seed';
import { expireAccessTokens } from '../support/server';
import { waitUntil } from '../support/waitUntil';
import { advanceClock, openPhoneWithFarmer, readVillage, saveRecord, startEngine } from './steps';

const limitPageToTwo: Fault = (config, send) =>
  send({ ...config, params: { ...config.params, limit: 2 } });

/** Shares a farmer who has three visits with the colleague, whose phone has not pulled since. */
async function shareFarmer() {
  const { clinic, phone: ownerPhone, farmer } = await openPhoneWithFarmer();
  const visit = [1, 2, 3].map(() =>
    buildVisit({ farmerId: farmer.id, memberId: clinic.consultant.id }),
  );
  await seedRecords(clinic.consultant, { visit });
  const phone = await openTestPhone(clinic.colleague);
  const share = buildFarmerShare({ farmerId: farmer.id, memberId: clinic.colleague.id });
  await saveRecord(ownerPhone, 'farmerShare', share);
  await ownerPhone.sync();

  async function unshareFarmer() {
    await runWrite(ownerPhone, (writer) => writer.delete('farmerShare', share.id));
    await ownerPhone.sync();
  }
  return { phone, farmer, unshareFarmer };
}

function countPulls(phone: TestPhone): number {
  return phone.device.network.getRequests('/sync/changes').length;
}

test('failure case 6: sharing a farmer brings their old visits at the next pull', async () => {
  const { phone } = await shareFarmer();

  await phone.sync();

  expect(await phone.database.$count(farmers)).toBe(1);
  expect(await phone.database.$count(visits)).toBe(3);
});

test('unsharing removes the farmer and their visits', async () => {
  const { phone, unshareFarmer } = await shareFarmer();
  await phone.sync();

  await unshareFarmer();
  await phone.sync();

  expect(await phone.database.$count(farmers)).toBe(0);
  expect(await phone.database.$count(visits)).toBe(0);
});

test('an unsent visit outlives the unsharing of its farmer, with the reason', async () => {
  const { phone, farmer, unshareFarmer } = await shareFarmer();
  await phone.sync();
  const visit = buildVisit({ farmerId: farmer.id, memberId: phone.memberId });
  await saveRecord(phone, 'visit', visit);

  await unshareFarmer();
  await phone.sync();

  expect(await phone.database.select().from(visits)).toMatchObject([{ id: visit.id }]);
  expect(await listQueueItems(phone.database)).toMatchObject([
    { lastError: { code: 'farmer_not_shared' } },
  ]);
});

test('an interrupted first sync resumes from its last page after a restart', async () => {
  const clinic = await createTestClinic();
  await seedRecords(clinic.admin, { farmer: [1, 2, 3, 4, 5, 6].map(() => buildFarmer()) });
  let phone = await openTestPhone(clinic.admin, { skipsFirstSync: true });
  phone.device.network.addFault('/sync/changes', limitPageToTwo, 3);
  phone.device.network.addFault('/sync/changes', dropRequest, 1);
  await phone.sync();
  const interruptedState = phone.engine.getState();

  phone = await phone.restart();
  await phone.sync();

  expect(interruptedState).toMatchObject({
    isFirstSync: true,
    receivedCount: 6,
    remainingCount: 4,
  });
  expect(phone.engine.getState()).toMatchObject({ isFirstSync: false, receivedCount: 4 });
  expect(await phone.database.$count(farmers)).toBe(6);
});

test('checkpoints are deferred only until the last page of a pull', async () => {
  const phone = await openTestPhone((await createTestClinic()).admin, { skipsFirstSync: true });
  const readWalPageLimit = () => phone.database.values(sql`PRAGMA wal_autocheckpoint`);
  phone.device.network.addFault('/sync/changes', limitPageToTwo, 1);
  phone.device.network.addFault('/sync/changes', dropRequest, 1);
  await phone.sync();
  const limitAfterFirstPage = await readWalPageLimit();

  await phone.sync();

  expect(limitAfterFirstPage).toEqual([[WAL_PAGE_LIMITS.bulk]]);
  expect(await readWalPageLimit()).toEqual([[WAL_PAGE_LIMITS.default]]);
});

test('a page whose cursor cannot be stored is rolled back and pulled again', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  await seedRecords(clinic.admin, { farmer: [{ ...farmer, village: 'Atpadi' }] });
  phone.device.sqlite.failStatements(/insert into "syncValues"/);
  await phone.sync();
  const villageAfterFailure = await readVillage(phone, farmer.id);

  phone.device.sqlite.failStatements(null);
  await phone.sync();

  expect(villageAfterFailure).toBe(farmer.village);
  expect(await readVillage(phone, farmer.id)).toBe('Atpadi');
});

test('a visit that arrives before its farmer is kept', async () => {
  const clinic = await createTestClinic();
  const farmer = buildFarmer();
  const visit = buildVisit({ farmerId: farmer.id, memberId: clinic.admin.id });
  await seedRecords(clinic.admin, { farmer: [farmer], visit: [visit] });
  await seedRecords(clinic.admin, { farmer: [buildFarmer(), { ...farmer, village: 'Atpadi' }] });
  const phone = await openTestPhone(clinic.admin, { skipsFirstSync: true });
  phone.device.network.addFault('/sync/changes', limitPageToTwo);

  await phone.sync();

  expect(await findRecord(phone.database, 'visit', visit.id)).not.toBeNull();
});

test('a sync with nothing new is one request and changes no record table', async () => {
  const { phone } = await openPhoneWithFarmer();
  await startEngine(phone);
  const earlierRequestCount = phone.device.network.getRequests().length;
  const changedTableNames: string[] = [];
  phone.database.subscribe((tableNames) => changedTableNames.push(...tableNames));

  phone.device.setForeground(false);
  phone.device.setForeground(true);
  await phone.engine.waitUntilIdle();

  expect(phone.device.network.getRequests().slice(earlierRequestCount)).toMatchObject([
    { path: '/sync/changes' },
  ]);
  expect(changedTableNames).toEqual(['syncValues']);
});

test('a push is followed by one pull', async () => {
  const { phone } = await openPhoneWithFarmer();
  await startEngine(phone);
  const earlierPullCount = countPulls(phone);

  await saveRecord(phone, 'farmer', buildFarmer());
  await phone.engine.waitUntilIdle();

  expect(countPulls(phone)).toBe(earlierPullCount + 1);
});

test('a failed pull is retried after the backoff', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  await seedRecords(clinic.admin, { farmer: [{ ...farmer, village: 'Atpadi' }] });
  phone.device.network.addFault('/sync/changes', dropRequest, 1);
  await startEngine(phone);
  const { failure } = phone.engine.getState();

  await advanceClock(phone, 5_000);

  expect(failure).toBe('no_connection');
  expect(await readVillage(phone, farmer.id)).toBe('Atpadi');
});

test('a push waits until the reply of a pull in flight is stored', async () => {
  const { phone } = await openPhoneWithFarmer();
  const pull = phone.device.network.holdNext('reply', '/sync/changes');
  phone.engine.start();
  await pull.reached;

  await saveRecord(phone, 'farmer', buildFarmer());
  await waitUntil(() => expect(phone.engine.getState().pendingCount).toBe(1));
  const pushesDuringPull = phone.device.network.getRequests('/sync/ops');
  pull.release();
  await phone.engine.waitUntilIdle();

  expect(pushesDuringPull).toEqual([]);
  expect(phone.engine.getState().pendingCount).toBe(0);
});

test('live updates resume after the socket drops with an expired token', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  await startEngine(phone);
  await expireAccessTokens(clinic.consultant);
  await seedRecords(clinic.admin, { farmer: [{ ...farmer, village: 'Atpadi' }] });

  phone.device.network.setSocketsEnabled(true);

  await waitUntil(async () => {
    await phone.device.clock.advance(120_000);
    expect(await readVillage(phone, farmer.id)).toBe('Atpadi');
  });
});
