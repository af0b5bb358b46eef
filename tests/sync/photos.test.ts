import { findRecord } from '@/database/rows';
import { visits } from '@/database/tables/visits';
import { loadPhoto } from '@/sync/mediaDownloads';
import { getMediaPath } from '@/sync/mediaFiles';
import { countUnsentWork } from '@/sync/memberData';
import { discardItem } from '@/sync/queueActions';
import { listQueueItems } from '@/sync/queueItems';
import { runWrite } from '@/sync/writer';

import { dropReply, replyWith, truncateRequest } from '../../dev/stand-ins/faults';
import { readUri } from '../../dev/stand-ins/files';
import { buildBill, buildPayment } from '../support/builders';
import type { TestClinic } from '../support/clinic';
import { openTestPhone, type TestPhone } from '../support/phone';
import { createAccountClient, fetchServerRecords, seedPhoto } from '../support/seed';
import {
  addPhoto,
  openPhoneWithFarmer,
  readFirstQueueItem,
  saveRecord,
  saveVisitWithPhoto,
} from './steps';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

async function openPhoneWithUnsentPhoto() {
  const setup = await openPhoneWithFarmer();
  return { ...setup, ...(await saveVisitWithPhoto(setup.phone, setup.farmer.id)) };
}

async function fetchPhotoKeys(clinic: TestClinic): Promise<string[]> {
  return (await fetchServerRecords(clinic.admin, 'visit')).flatMap((visit) => visit.photoKeys);
}

async function readSignature(phone: TestPhone, photoKey: string): Promise<number[]> {
  const uri = await loadPhoto(phone, phone.api, photoKey, 'full');
  return [...readUri(uri).subarray(0, JPEG_SIGNATURE.length)];
}

test('failure case 5: a deleted visit and its photo are gone for a new phone', async () => {
  const { clinic, phone, visit, photoKey } = await openPhoneWithUnsentPhoto();
  await phone.sync();

  await runWrite(phone, (writer) => writer.delete('visit', visit.id));
  await phone.sync();

  expect(await (await openTestPhone(clinic.consultant)).database.$count(visits)).toBe(0);
  await expect(createAccountClient(clinic.admin).get(`/media/${photoKey}`)).rejects.toMatchObject({
    status: 404,
  });
  expect(phone.device.network.getRequests(`DELETE /media/${photoKey}`)).toHaveLength(1);
  expect(phone.device.files.listDocuments()).toEqual([]);
});

test('failure case 10: a payment syncs while /media answers 503', async () => {
  const { clinic, phone, farmer, photoKey } = await openPhoneWithUnsentPhoto();
  const bill = buildBill({ farmerId: farmer.id });
  await saveRecord(phone, 'bill', bill);
  phone.device.network.addFault('/media', replyWith(503));
  await phone.sync();

  await saveRecord(phone, 'payment', buildPayment({ billId: bill.id }));
  await phone.sync();

  expect(await fetchServerRecords(clinic.admin, 'payment')).toHaveLength(1);
  expect(await listQueueItems(phone.database)).toMatchObject([
    { mediaKey: photoKey, state: 'pending' },
  ]);
});

test('failure case 11: an upload cut halfway stores no key, and its retry one photo', async () => {
  const { clinic, phone, photoKey } = await openPhoneWithUnsentPhoto();
  phone.device.network.addFault('POST /media', truncateRequest, 1);
  await phone.sync();
  const keysAfterCut = await fetchPhotoKeys(clinic);

  await phone.sync();

  expect(keysAfterCut).toEqual([]);
  expect(await fetchPhotoKeys(clinic)).toEqual([photoKey]);
  expect(await readSignature(await openTestPhone(clinic.admin), photoKey)).toEqual(JPEG_SIGNATURE);
});

test('failure case 12: a queued photo uploads after the document directory moves', async () => {
  const { clinic, phone, photoKey } = await openPhoneWithUnsentPhoto();

  phone.device.files.moveDocumentDirectory();
  await (await phone.restart()).sync();

  expect(await fetchPhotoKeys(clinic)).toEqual([photoKey]);
});

test('failure case 25: an unsent photo counts as unsent work and uploads in a new session', async () => {
  const { clinic, phone, photoKey } = await openPhoneWithUnsentPhoto();
  phone.device.network.addFault('/media', replyWith(503), 1);
  await phone.sync();
  const unsentCount = await countUnsentWork(phone);
  await phone.engine.stop();
  await phone.database.close();

  await openTestPhone(clinic.consultant, { device: phone.device });

  expect(unsentCount).toBe(1);
  expect(await fetchPhotoKeys(clinic)).toEqual([photoKey]);
});

test('a visit is pending until its photo has uploaded', async () => {
  const { phone, visit, photoKey } = await openPhoneWithUnsentPhoto();
  phone.device.network.addFault('/media', dropReply, 1);
  await phone.sync();
  const rowBeforeUpload = await findRecord(phone.database, 'visit', visit.id);

  await phone.sync();

  expect(rowBeforeUpload).toMatchObject({ syncStatus: 'pending', photoKeys: [photoKey] });
  expect(await findRecord(phone.database, 'visit', visit.id)).toMatchObject({
    syncStatus: 'synced',
    photoKeys: [photoKey],
  });
});

test('a photo waits for its visit', async () => {
  const { phone } = await openPhoneWithUnsentPhoto();
  phone.device.network.addFault('/sync/ops', replyWith(503));

  await phone.sync();

  expect(phone.device.network.getRequests('/media')).toEqual([]);
});

test('a failing upload does not block the next photo', async () => {
  const { clinic, phone, visit } = await openPhoneWithUnsentPhoto();
  const secondKey = await addPhoto(phone, visit.id);
  phone.device.network.addFault('/media', replyWith(503), 1);

  await phone.sync();

  expect(await fetchPhotoKeys(clinic)).toEqual([secondKey]);
});

test("a pulled visit shows a colleague's photo beside the unsent one", async () => {
  const { clinic, phone, visit, photoKey } = await openPhoneWithUnsentPhoto();
  phone.device.network.addFault('/media', replyWith(503));
  await phone.sync();

  const colleagueKey = await seedPhoto(clinic.admin, visit.id);
  await phone.sync();

  expect(await findRecord(phone.database, 'visit', visit.id)).toMatchObject({
    photoKeys: [colleagueKey, photoKey],
  });
});

test('a photo removed during its upload does not stay on the server', async () => {
  const { clinic, phone, visit, photoKey } = await openPhoneWithUnsentPhoto();
  const upload = phone.device.network.holdNext('reply', 'POST /media');
  const sync = phone.sync();

  await upload.reached;
  await runWrite(phone, (writer) => writer.removePhotos(visit.id, [photoKey]));
  upload.release();
  await sync;

  expect(await fetchPhotoKeys(clinic)).toEqual([]);
  expect(await findRecord(phone.database, 'visit', visit.id)).toMatchObject({ photoKeys: [] });
});

test('a missing file fails visibly, and Discard clears it from the visit', async () => {
  const { phone, visit, photoKey } = await openPhoneWithUnsentPhoto();
  await phone.services.files.deleteFile(getMediaPath(phone.memberId, photoKey, 'full'));
  await phone.sync();
  const item = await readFirstQueueItem(phone);

  await discardItem(phone, item);

  expect(item).toMatchObject({ state: 'rejected', lastError: { code: 'file_missing' } });
  expect(await findRecord(phone.database, 'visit', visit.id)).toMatchObject({
    syncStatus: 'synced',
    photoKeys: [],
  });
});

test('an unsent photo keeps its file when a colleague deletes the visit', async () => {
  const { clinic, phone, visit, photoKey } = await openPhoneWithUnsentPhoto();
  phone.device.network.addFault('/media', replyWith(503), 1);
  await phone.sync();
  const adminPhone = await openTestPhone(clinic.admin);
  await runWrite(adminPhone, (writer) => writer.delete('visit', visit.id));
  await adminPhone.sync();

  await phone.sync();

  expect(await listQueueItems(phone.database)).toMatchObject([{ state: 'rejected' }]);
  expect(await readSignature(phone, photoKey)).toEqual(JPEG_SIGNATURE);
});

test('a thumbnail is downloaded once', async () => {
  const { clinic, phone, photoKey } = await openPhoneWithUnsentPhoto();
  await phone.sync();
  const adminPhone = await openTestPhone(clinic.admin);

  await loadPhoto(adminPhone, adminPhone.api, photoKey, 'thumbnail');
  await loadPhoto(adminPhone, adminPhone.api, photoKey, 'thumbnail');

  expect(adminPhone.device.network.getRequests('/media')).toMatchObject([
    { query: { size: 'thumbnail' } },
  ]);
});

test("a Wi-Fi portal's page is not stored as a photo", async () => {
  const { phone } = await openPhoneWithFarmer();
  phone.device.network.addFault('/media', replyWith(200, '<html></html>'));

  const download = loadPhoto(phone, phone.api, phone.services.createId(), 'full');

  await expect(download).rejects.toMatchObject({ code: 'invalid_reply' });
  expect(phone.device.files.listDocuments()).toEqual([]);
});
