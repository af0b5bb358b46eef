import { findRecord } from '@/database/rows';

import { dropRequest, replyWith, timeOut, type Fault } from '../../dev/stand-ins/faults';
import { buildFarmer } from '../support/builders';
import type { TestPhone } from '../support/phone';
import { endSessions } from '../support/server';
import {
  advanceClock,
  getSentBatches,
  openPhoneWithFarmer,
  readFirstQueueItem,
  saveRecord,
  startEngine,
} from './steps';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 120_000];

async function saveFarmerWithFault(fault: Fault): Promise<{ phone: TestPhone; farmerId: string }> {
  const { phone } = await openPhoneWithFarmer();
  await startEngine(phone);
  phone.device.network.addFault('/sync/ops', fault);
  const farmer = buildFarmer();
  await saveRecord(phone, 'farmer', farmer);
  await phone.engine.waitUntilIdle();
  return { phone, farmerId: farmer.id };
}

async function exhaustAttempts(phone: TestPhone): Promise<void> {
  for (const delayMs of RETRY_DELAYS_MS) await advanceClock(phone, delayMs);
}

test('a push is retried after 5 s, 30 s, 2 min and 2 min', async () => {
  const { phone } = await saveFarmerWithFault(dropRequest);

  const requestCounts = [];
  for (const delayMs of RETRY_DELAYS_MS) {
    await advanceClock(phone, delayMs - 1);
    requestCounts.push(getSentBatches(phone).length);
    await advanceClock(phone, 1);
    requestCounts.push(getSentBatches(phone).length);
  }

  expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4, 4, 5]);
});

test('after the fifth attempt the record shows as failed and is not retried', async () => {
  const { phone, farmerId } = await saveFarmerWithFault(dropRequest);

  await exhaustAttempts(phone);
  await advanceClock(phone, 3_600_000);

  expect(getSentBatches(phone)).toHaveLength(5);
  expect(await readFirstQueueItem(phone)).toMatchObject({ state: 'failed', canDiscard: false });
  expect(await findRecord(phone.database, 'farmer', farmerId)).toMatchObject({
    syncStatus: 'failed',
  });
});

test.each([
  ['a timeout', timeOut],
  ['a 429', replyWith(429)],
  ['a 503', replyWith(503)],
  ["a Wi-Fi portal's page", replyWith(200, '<html></html>')],
])('%s counts as an attempt', async (_name, fault) => {
  const { phone } = await saveFarmerWithFault(fault);

  expect(await readFirstQueueItem(phone)).toMatchObject({ state: 'pending', attempts: 1 });
});

test('a 401 does not count as an attempt', async () => {
  const { clinic, phone } = await openPhoneWithFarmer();
  await saveRecord(phone, 'farmer', buildFarmer());
  await endSessions(clinic.consultant);

  await phone.sync();

  expect(phone.isSessionExpired()).toBe(true);
  expect(await readFirstQueueItem(phone)).toMatchObject({ state: 'pending', attempts: 0 });
});

test('time spent offline does not count', async () => {
  const { phone } = await openPhoneWithFarmer();
  await startEngine(phone);
  phone.device.setOnline(false);
  await saveRecord(phone, 'farmer', buildFarmer());

  await advanceClock(phone, 3_600_000);

  expect(await readFirstQueueItem(phone)).toMatchObject({ state: 'pending', attempts: 0 });
});

test("saving another record does not use up an earlier op's attempts", async () => {
  const { phone } = await saveFarmerWithFault(dropRequest);

  await saveRecord(phone, 'farmer', buildFarmer());
  await phone.engine.waitUntilIdle();

  expect(await readFirstQueueItem(phone)).toMatchObject({ attempts: 1 });
});

test('a new op does not overtake one that has failed', async () => {
  const { phone, farmerId } = await saveFarmerWithFault(dropRequest);
  await exhaustAttempts(phone);
  phone.device.network.clearFaults();
  const laterFarmer = buildFarmer();

  await saveRecord(phone, 'farmer', laterFarmer);
  await phone.engine.waitUntilIdle();

  const sentIds = getSentBatches(phone)
    .at(-1)
    ?.map((op) => op.entityId);
  expect(sentIds).toEqual([farmerId, laterFarmer.id]);
});

test.each<[string, (phone: TestPhone) => unknown]>([
  ['reconnecting', ({ device }) => [false, true].forEach((value) => device.setOnline(value))],
  ['the foreground', ({ device }) => [false, true].forEach((value) => device.setForeground(value))],
  ['Sync now', ({ engine }) => engine.syncNow()],
])('%s sends a failed op again under the same id', async (_name, trigger) => {
  const { phone } = await saveFarmerWithFault(dropRequest);
  await exhaustAttempts(phone);
  phone.device.network.clearFaults();

  await trigger(phone);
  await phone.engine.waitUntilIdle();

  expect(phone.engine.getState()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  expect(new Set(getSentBatches(phone).map(([op]) => op?.id)).size).toBe(1);
});

test('stop cancels the retry', async () => {
  const { phone } = await saveFarmerWithFault(dropRequest);

  await phone.engine.stop();

  expect(phone.device.clock.getPendingDelays()).toEqual([]);
});
