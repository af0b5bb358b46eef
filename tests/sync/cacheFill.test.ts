import { findRecord } from '@/database/rows';
import { variants } from '@/database/tables/variants';
import { readClinicLogo } from '@/sync/mediaDownloads';
import { runWrite } from '@/sync/writer';

import { dropRequest, replyWith } from '../../dev/stand-ins/faults';
import { createTestClinic } from '../support/clinic';
import { openTestPhone, type TestPhone } from '../support/phone';
import { seedLogo, updateClinic } from '../support/seed';
import { advanceClock, startEngine, updateRecord } from './steps';

const TWELVE_HOURS_MS = 12 * 3_600_000;
const PNG_DATA_URI = /^data:image\/png;base64,iVBOR/;

async function changeLogo(phone: TestPhone): Promise<void> {
  const file = await phone.services.imagePicker.pickLogo();
  await runWrite(phone, async (writer) => {
    await writer.update('clinic', phone.clinicId, { logoUrl: await writer.addLogo(file!) });
  });
}

function getCatalogStatuses(phone: TestPhone): (number | null)[] {
  return phone.device.network.getRequests('/sync/catalog').map((request) => request.status);
}

test('a new phone has the catalog before its first pull completes', async () => {
  const clinic = await createTestClinic({ hasCatalog: true });
  const phone = await openTestPhone(clinic.consultant, { skipsFirstSync: true });
  phone.device.network.addFault('/sync/changes', dropRequest);

  await phone.sync();

  expect(await phone.database.$count(variants)).toBe(clinic.variants.length);
});

test('a refresh of an unchanged catalog gets 304', async () => {
  const phone = await openTestPhone((await createTestClinic()).consultant);

  await phone.sync();

  expect(getCatalogStatuses(phone)).toEqual([200, 304]);
});

test('the cache is refreshed on launch and after 12 hours', async () => {
  const clinic = await createTestClinic();
  const phone = await openTestPhone(clinic.consultant, { skipsFirstSync: true });
  await startEngine(phone);

  await advanceClock(phone, TWELVE_HOURS_MS - 1);
  const earlyRequestCount = getCatalogStatuses(phone).length;
  await advanceClock(phone, 1);

  expect(earlyRequestCount).toBe(1);
  expect(getCatalogStatuses(phone)).toHaveLength(2);
});

test('the cache fill does not overwrite an unsent clinic edit', async () => {
  const clinic = await createTestClinic();
  const phone = await openTestPhone(clinic.admin);
  await updateRecord(phone, 'clinic', clinic.id, { name: 'Unsent' });
  await updateClinic(clinic.admin, { name: 'From another phone' });
  phone.device.network.addFault('/sync/ops', replyWith(503));

  await phone.sync();

  expect(await findRecord(phone.database, 'clinic', clinic.id)).toMatchObject({ name: 'Unsent' });
});

test('the logo is readable offline', async () => {
  const phone = await openTestPhone((await createTestClinic({ hasLogo: true })).consultant);

  phone.device.setOnline(false);

  expect(await readClinicLogo(phone)).toMatch(PNG_DATA_URI);
});

test('a new logo replaces the previous file', async () => {
  const clinic = await createTestClinic({ hasLogo: true });
  const phone = await openTestPhone(clinic.consultant);
  const [previousFile] = phone.device.files.listDocuments();

  await seedLogo(clinic.admin);
  await phone.sync();

  expect(phone.device.files.listDocuments()).toEqual([expect.not.stringContaining(previousFile!)]);
});

test('a logo chosen offline shows at once', async () => {
  const phone = await openTestPhone((await createTestClinic()).admin);
  phone.device.setOnline(false);

  await changeLogo(phone);

  expect(await readClinicLogo(phone)).toMatch(PNG_DATA_URI);
});

test("the clinic's op waits for its logo, which then reaches other phones", async () => {
  const clinic = await createTestClinic();
  const phone = await openTestPhone(clinic.admin);
  await changeLogo(phone);
  phone.device.network.addFault('/media', replyWith(503), 1);
  await phone.sync();
  const pushesBeforeUpload = phone.device.network.getRequests('/sync/ops');

  await phone.sync();

  expect(pushesBeforeUpload).toEqual([]);
  expect(await readClinicLogo(await openTestPhone(clinic.consultant))).toMatch(PNG_DATA_URI);
});
