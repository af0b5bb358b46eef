import { gzipSync } from 'node:zlib';

import { PNG } from 'pngjs';

import { addDraftPhoto } from '@/sync/drafts';
import { listQueueItems } from '@/sync/queueItems';
import { runWrite } from '@/sync/writer';

import { dropReply, dropRequest, timeOut, type Fault } from '../../dev/stand-ins/faults';
import * as builders from '../support/builders';
import { createTestClinic } from '../support/clinic';
import { openTestPhone, type TestPhone } from '../support/phone';
import { fetchServerRecords } from '../support/seed';
import { advanceClock, openPhoneWithFarmer, saveRecord, startEngine } from './steps';

/** 24 kbit/s, a weak 2G link. */
const BYTES_PER_SECOND = 3_000;
const ROUND_TRIP_SECONDS = 2;
const SERVER_SECONDS_PER_OP = 0.03;
/** The link charges each upload as a 1,600 px photo, while the test sends a small image. */
const PHOTO_BYTE_COUNT = 400_000;
const SMALL_IMAGE = PNG.sync.write(new PNG({ width: 8, height: 8 }));
const MAX_RETRY_DELAY_MS = 120_000;
const MAX_BACKOFF_COUNT = 60;

/** Computes each request's duration instead of waiting, and fails one that passes its timeout. */
const simulateSlowLink: Fault = async (config, send) => {
  const body = typeof config.data === 'string' ? config.data : '';
  const byteCount = config.url === '/media' ? PHOTO_BYTE_COUNT : Buffer.byteLength(body);
  const timeoutSeconds = Number(config.timeout) / 1000;
  const uploadSeconds = ROUND_TRIP_SECONDS + byteCount / BYTES_PER_SECOND;
  if (uploadSeconds > timeoutSeconds) return timeOut(config, send);

  const reply = await send(config);
  const serverSeconds = (JSON.parse(body || '{}').ops?.length ?? 0) * SERVER_SECONDS_PER_OP;
  const downloadSeconds = gzipSync(String(reply.data)).length / BYTES_PER_SECOND;
  const isLate = uploadSeconds + serverSeconds + downloadSeconds > timeoutSeconds;
  return isLate ? timeOut(config, send) : reply;
};

/** Of every 8 requests to a path, the link loses one request and one reply. */
function createLossyLink(): Fault {
  const requestCounts = new Map<string | undefined, number>();
  return (config, send) => {
    const requestCount = (requestCounts.get(config.url) ?? 0) + 1;
    requestCounts.set(config.url, requestCount);
    const sendSlowly = () => simulateSlowLink(config, send);
    if (requestCount % 8 === 4) return dropRequest(config, sendSlowly);
    return requestCount % 8 === 0 ? dropReply(config, sendSlowly) : sendSlowly();
  };
}

/** Only the backoff timers run: the member neither reconnects nor presses Sync now. */
async function drainQueue(phone: TestPhone, link: Fault): Promise<void> {
  phone.device.network.addFault('/', link);
  await startEngine(phone);
  for (let count = 0; count < MAX_BACKOFF_COUNT; count++) {
    const { pendingCount, failure } = phone.engine.getState();
    if (pendingCount === 0 && failure === null) return;
    await advanceClock(phone, MAX_RETRY_DELAY_MS);
  }
}

/** Saves 10 ops and 4 photos: a farmer, 5 visits of 6 lines, 2 bills and their payments. */
async function saveFarmerWork(phone: TestPhone, variantId: string): Promise<void> {
  const farmer = builders.buildFarmer();
  const farmerId = farmer.id;
  await saveRecord(phone, 'farmer', farmer);
  for (const photoCount of [2, 1, 1, 0, 0]) {
    const lines = Array.from({ length: 6 }, () => builders.buildPrescriptionLine({ variantId }));
    const observations = 'पानांवर तेल्या रोगाचे डाग दिसले. '.repeat(5);
    const visit = builders.buildVisit({ farmerId, memberId: phone.memberId, lines, observations });
    const images = Array.from({ length: photoCount }, () =>
      phone.device.imagePicker.createImage(SMALL_IMAGE),
    );
    const keys = await Promise.all(images.map((image) => addDraftPhoto(phone, 'visit', image)));
    await runWrite(phone, async (writer) => {
      await writer.save('visit', visit);
      await writer.addPhotos(visit.id, keys);
    });
  }
  for (const bill of [builders.buildBill({ farmerId }), builders.buildBill({ farmerId })]) {
    await saveRecord(phone, 'bill', bill);
    await saveRecord(phone, 'payment', builders.buildPayment({ billId: bill.id }));
  }
}

test('a week of offline work, 500 ops and 200 photos, drains over a slow, lossy link', async () => {
  const { consultant, variants } = await createTestClinic({ hasCatalog: true });
  const phone = await openTestPhone(consultant);
  for (let count = 0; count < 50; count++) await saveFarmerWork(phone, variants[0].id);

  await drainQueue(phone, createLossyLink());

  const visits = await fetchServerRecords(consultant, 'visit');
  const bills = await fetchServerRecords(consultant, 'bill');
  expect({
    unsentCount: (await listQueueItems(phone.database)).length,
    visitCount: visits.length,
    photoCount: visits.flatMap((visit) => visit.photoKeys).length,
    billNumberCount: new Set(bills.map((bill) => bill.number)).size,
    paidAmount: bills.reduce((sum, bill) => sum + bill.paidAmount, 0),
  }).toEqual({
    unsentCount: 0,
    visitCount: 250,
    photoCount: 200,
    billNumberCount: 100,
    paidAmount: 100 * 500_00,
  });
}, 600_000);

test('ops that are too large to share a request drain over a slow link', async () => {
  const { phone, farmer } = await openPhoneWithFarmer();
  const fields = { farmerId: farmer.id, memberId: phone.memberId };
  for (let count = 0; count < 8; count++) {
    const visit = builders.buildVisit({ ...fields, observations: 'द'.repeat(10_000) });
    await saveRecord(phone, 'visit', visit);
  }

  await drainQueue(phone, simulateSlowLink);

  expect(phone.engine.getState()).toMatchObject({ pendingCount: 0, failedCount: 0 });
});
