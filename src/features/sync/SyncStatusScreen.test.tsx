import { getMediaPath } from '@/sync/mediaFiles';
import { runWrite } from '@/sync/writer';

import { replyWith } from '../../../dev/stand-ins/faults';
import { renderApp } from '../../../tests/support/app';
import { buildFarmer, buildVisit } from '../../../tests/support/builders';
import { createTestClinic } from '../../../tests/support/clinic';
import { storeRecords } from '../../../tests/support/localContext';
import { openMoreRow } from '../../../tests/support/moreScreens';
import { openTestPhone, type TestPhone } from '../../../tests/support/phone';
import { fetchServerRecords, seedRecords } from '../../../tests/support/seed';
import { replaceSyncEpoch } from '../../../tests/support/server';
import { waitUntil } from '../../../tests/support/waitUntil';
import {
  addPhoto,
  openPhoneWithFarmer,
  rejectSecondPayment,
  saveRecord,
  saveVisitWithPhoto,
  updateRecord,
} from '../../../tests/sync/steps';

const EMPTY_TITLE = 'Nothing waiting to send';

function launchApp(phone: TestPhone) {
  phone.device.restart();
  return renderApp(phone.device);
}

async function openSyncStatus(phone: TestPhone) {
  const app = launchApp(phone);
  await openMoreRow(app, /^Sync status, /);
  return app;
}

async function rejectPayment() {
  const { clinic, phone, firstPayment } = await rejectSecondPayment();
  return { clinic, firstPayment, app: await openSyncStatus(phone) };
}

async function rejectFarmerWithVisit() {
  const { clinic, phone } = await openPhoneWithFarmer();
  const farmer = buildFarmer({ name: 'Sunita More', phone: '12345' });
  await saveRecord(phone, 'farmer', farmer);
  await saveVisitWithPhoto(phone, farmer.id);
  await phone.sync();
  return { clinic, app: await openSyncStatus(phone) };
}

describe('a rejected payment', () => {
  test('names the colleague’s payment and the balance', async () => {
    const { app } = await rejectPayment();

    expect(
      await app.findByText(
        'Sneha Joshi already recorded ₹800.00 on this bill, so the balance is ₹200.00.',
      ),
    ).toBeOnTheScreen();
  });

  test('Edit payment opens it on its bill, and the correction syncs', async () => {
    const { app, clinic } = await rejectPayment();

    await app.press('Edit payment');
    await app.fillField('Amount', '200');
    await app.press('Save payment');

    await waitUntil(async () =>
      expect(await fetchServerRecords(clinic.admin, 'bill')).toMatchObject([{ status: 'paid' }]),
    );
  });

  test('Try again succeeds once the other payment is removed', async () => {
    const { app, clinic, firstPayment } = await rejectPayment();
    const adminPhone = await openTestPhone(clinic.admin);
    await runWrite(adminPhone, (writer) => writer.delete('payment', firstPayment.id));
    await adminPhone.sync();

    await app.press('Try again');

    await app.findByText(EMPTY_TITLE);
    expect(await fetchServerRecords(clinic.admin, 'payment')).toMatchObject([{ amount: 700_00 }]);
  });
});

test('Edit opens a rejected catalog item, and the correction syncs', async () => {
  const { admin, variants } = await createTestClinic({ hasCatalog: true });
  const phone = await openTestPhone(admin);
  await updateRecord(phone, 'variant', variants[0].id, { label: '' });
  await phone.sync();
  const app = await openSyncStatus(phone);

  await app.press('Edit');
  await app.fillField('Name', 'Leafguard Gold');
  await app.press('Save');

  await app.findByText(EMPTY_TITLE);
  expect(await fetchServerRecords(admin, 'variant')).toContainEqual(
    expect.objectContaining({ id: variants[0].id, label: 'Leafguard Gold' }),
  );
});

describe('a rejected farmer', () => {
  test('Edit opens the form, and the correction releases the visit', async () => {
    const { app, clinic } = await rejectFarmerWithVisit();
    await app.findByText('The phone number must have 10 digits.');

    await app.press('Edit');
    await app.fillField('Phone', '9876543210');
    await app.press('Save');

    await app.findByText(EMPTY_TITLE);
    expect(await fetchServerRecords(clinic.admin, 'visit')).toHaveLength(1);
  });

  test('Discard names the visit and photo that go with it', async () => {
    const { app } = await rejectFarmerWithVisit();

    await app.press('Discard');

    expect(
      await app.findByText(/These go with it:\sVisit · Sunita More\s1 photo · Sunita More$/),
    ).toBeOnTheScreen();
  });

  test('a confirmed Discard empties the queue', async () => {
    const { app } = await rejectFarmerWithVisit();
    await app.press('Discard');
    await app.findByText('Discard Farmer · Sunita More?');

    await app.press('Discard');

    expect(await app.findByText(EMPTY_TITLE)).toBeOnTheScreen();
  });
});

test('a missing photo file is explained', async () => {
  const { phone, farmer } = await openPhoneWithFarmer();
  const { photoKey } = await saveVisitWithPhoto(phone, farmer.id);
  await phone.services.files.deleteFile(getMediaPath(phone.memberId, photoKey, 'full'));

  const app = await openSyncStatus(phone);

  expect(await app.findByText(/^The photo’s file is no longer on this phone/)).toBeOnTheScreen();
});

test('offline, the photos of a visit wait in one row', async () => {
  const { phone, farmer } = await openPhoneWithFarmer();
  const { visit } = await saveVisitWithPhoto(phone, farmer.id);
  await addPhoto(phone, visit.id);
  phone.device.setOnline(false);

  const app = await openSyncStatus(phone);

  expect(await app.findByText(`2 photos · ${farmer.name}`)).toBeOnTheScreen();
  expect(app.getByText(/^Your work is saved on this phone. Last synced/)).toBeOnTheScreen();
});

test('a queue of 500 records renders only the visible rows', async () => {
  const { phone } = await openPhoneWithFarmer();
  await runWrite(phone, async (writer) => {
    for (let index = 0; index < 500; index += 1) await writer.save('farmer', buildFarmer());
  });
  phone.device.setOnline(false);

  const app = await openSyncStatus(phone);

  expect(await app.findByText('Waiting to send (500)')).toBeOnTheScreen();
  expect(app.getAllByText('Pending').length).toBeLessThan(50);
});

test('Sync now sends an op that is in backoff', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  await updateRecord(phone, 'farmer', farmer.id, { village: 'Jat' });
  phone.device.clock.freeze();
  phone.device.network.addFault('/sync/ops', replyWith(503));
  const app = await openSyncStatus(phone);
  await app.findByText('The server has a problem. Please try again later.');
  phone.device.network.clearFaults();

  await app.press('Sync now');

  await app.findByText(EMPTY_TITLE);
  expect(await fetchServerRecords(clinic.admin, 'farmer')).toMatchObject([{ village: 'Jat' }]);
});

test('a full disk is explained', async () => {
  const { clinic, phone } = await openPhoneWithFarmer();
  await seedRecords(clinic.consultant, { farmer: [buildFarmer()] });
  phone.device.sqlite.failStatements(/insert into "farmers"/i);

  const app = await openSyncStatus(phone);

  expect(await app.findByText('This phone’s storage is full')).toBeOnTheScreen();
});

test('Resend all returns a record that a restore lost', async () => {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  await storeRecords(phone, {
    visit: [buildVisit({ farmerId: farmer.id, memberId: phone.memberId })],
  });
  await replaceSyncEpoch(clinic.admin);
  const app = await openSyncStatus(phone);

  await app.press('Resend all');

  await app.findByText(EMPTY_TITLE);
  expect(await fetchServerRecords(clinic.admin, 'visit')).toHaveLength(1);
});

describe('a replaced edit', () => {
  async function openReplacedEdit() {
    const { clinic, phone, farmer } = await openPhoneWithFarmer();
    await updateRecord(phone, 'farmer', farmer.id, { village: 'Jat' });
    // The edit stays older than the admin's after the server corrects the phone's clock.
    await phone.device.clock.advance(600_000);
    const adminPhone = await openTestPhone(clinic.admin);
    await updateRecord(adminPhone, 'farmer', farmer.id, { village: 'Mohol' });
    await adminPhone.sync();
    const app = await openSyncStatus(phone);
    await app.press(/Differs: Village$/);
    return app;
  }

  test('shows both values of the field that differs', async () => {
    const app = await openReplacedEdit();

    expect(await app.findByText('Jat')).toBeOnTheScreen();
    expect(app.getByText('Mohol')).toBeOnTheScreen();
  });

  test('Dismiss removes it from the list', async () => {
    const app = await openReplacedEdit();

    await app.press('Dismiss');

    expect(await app.findByText(EMPTY_TITLE)).toBeOnTheScreen();
  });
});

test('Home warns about work that has been unsent for over a day', async () => {
  const { phone, farmer } = await openPhoneWithFarmer();
  await updateRecord(phone, 'farmer', farmer.id, { village: 'Jat' });
  phone.device.setOnline(false);
  const app = launchApp(phone);
  await app.findByRole('button', { name: 'Sync status: 1 pending' });
  expect(app.queryByText('Work unsent for over a day')).toBeNull();

  await phone.device.clock.advance(25 * 60 * 60 * 1000);

  expect(await app.findByText('Work unsent for over a day')).toBeOnTheScreen();
});
