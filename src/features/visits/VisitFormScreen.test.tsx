import { fireEvent } from '@testing-library/react-native';

import * as scheduleEditorModule from '@/features/schedules/ScheduleEditor';

import { openSignedInApp, type TestApp } from '../../../tests/support/app';
import {
  buildConsultancy,
  buildFarmer,
  buildPrescriptionLine,
  buildVisit,
  getDateFromToday,
} from '../../../tests/support/builders';
import type { TestAccount } from '../../../tests/support/clinic';
import { waitForStoredDrafts } from '../../../tests/support/drafts';
import { fetchServerRecords, seedRecords } from '../../../tests/support/seed';
import {
  createClinicWithFarmer,
  openNewVisit,
  openVisitOfToday,
} from '../../../tests/support/visitScreens';
import { waitUntil } from '../../../tests/support/waitUntil';

async function openForm() {
  const clinic = await createClinicWithFarmer();
  const app = await openSignedInApp(clinic.consultant);
  await openNewVisit(app);
  return { ...clinic, app };
}

async function openFormWithUsedAllowance() {
  const clinic = await createClinicWithFarmer();
  const { consultant, farmer } = clinic;
  const consultancy = buildConsultancy({ farmerId: farmer.id, visitsIncluded: 1 });
  const link = { farmerId: farmer.id, memberId: consultant.id, consultancyId: consultancy.id };
  await seedRecords(consultant, { consultancy: [consultancy], visit: [buildVisit(link)] });
  const app = await openSignedInApp(consultant);
  await openNewVisit(app);
  return { ...clinic, consultancy, app };
}

function waitForServerVisits(account: TestAccount, expectedVisits: object[]) {
  return waitUntil(async () =>
    expect(await fetchServerRecords(account, 'visit')).toMatchObject(expectedVisits),
  );
}

async function takePhoto(app: TestApp) {
  await app.press('Camera');
  await app.findByRole('button', { name: 'Photo 1' });
}

test('failure case 21: pressing Save twice quickly stores one visit', async () => {
  const { app, consultant } = await openForm();
  const saveButton = app.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await app.findByRole('button', { name: 'Share PDF' });
  await waitUntil(() => expect(app.queryByText('Pending')).not.toBeOnTheScreen());
  expect(await fetchServerRecords(consultant, 'visit')).toHaveLength(1);
});

test('a visit without a farmer is not saved', async () => {
  const { consultant } = await createClinicWithFarmer();
  const app = await openSignedInApp(consultant);
  await app.press('New visit');

  await app.press('Save');

  expect(await app.findByRole('alert')).toHaveTextContent(/Choose a farmer/);
});

test('"Save and share" opens the share sheet when WhatsApp is not installed', async () => {
  const { app } = await openForm();
  app.device.sharing.isWhatsAppInstalled = false;

  await app.press('Save and share');

  await waitUntil(() => expect(app.device.sharing.events).toMatchObject([{ type: 'files' }]));
});

test('a future date makes the visit planned', async () => {
  const { app } = await openForm();
  app.device.datePicker.queueDate(getDateFromToday(3));

  await app.press('Date');

  expect(await app.findByRole('radio', { name: 'Planned', checked: true })).toBeOnTheScreen();
});

test('a used allowance warns, and the visit still saves', async () => {
  const { app, consultant, consultancy } = await openFormWithUsedAllowance();
  expect(await app.findByText('No included visits left')).toBeOnTheScreen();

  await app.press('Save');

  const linkedVisit = { consultancyId: consultancy.id };
  await waitForServerVisits(consultant, [linkedVisit, linkedVisit]);
});

test('phone advice gets no allowance warning', async () => {
  const { app } = await openFormWithUsedAllowance();
  await app.findByText('No included visits left');

  await app.press('Phone advice');

  expect(await app.findByText(/does not use an included visit/)).toBeOnTheScreen();
  expect(app.queryByText('No included visits left')).toBeNull();
});

test('changing the farmer replaces the consultancy and clears the purchase inputs', async () => {
  const { consultant, farmer } = await createClinicWithFarmer();
  const otherFarmer = buildFarmer({ name: 'Sunita More' });
  const consultancy = buildConsultancy({ farmerId: farmer.id });
  const otherConsultancy = buildConsultancy({ farmerId: otherFarmer.id });
  const link = { farmerId: farmer.id, memberId: consultant.id, consultancyId: consultancy.id };
  await seedRecords(consultant, {
    farmer: [otherFarmer],
    consultancy: [consultancy, otherConsultancy],
    visit: [buildVisit({ ...link, treatedAreaAcres: '4.5' })],
  });
  const app = await openSignedInApp(consultant);
  await openVisitOfToday(app);
  await app.press('Edit');

  await app.press('Farmer');
  await app.press(/^Sunita More/);
  await app.findByText(/0 visits/);
  await app.press('Save');

  await waitForServerVisits(consultant, [
    { farmerId: otherFarmer.id, consultancyId: otherConsultancy.id, treatedAreaAcres: null },
  ]);
});

test('typing in a 60-line visit does not rerender the schedule', async () => {
  const { consultant, farmer, variants } = await createClinicWithFarmer();
  const lines = Array.from({ length: 60 }, () =>
    buildPrescriptionLine({ variantId: variants[0].id }),
  );
  const visit = buildVisit({ farmerId: farmer.id, memberId: consultant.id, lines });
  await seedRecords(consultant, { visit: [visit] });
  const app = await openSignedInApp(consultant);
  const renderSpy = jest.spyOn(scheduleEditorModule, 'ScheduleEditor');
  await openVisitOfToday(app);
  await app.press('Edit');
  await app.findByText('Add product');
  await app.findAllByText(/Leafguard/);
  const renderCount = renderSpy.mock.calls.length;

  await app.fillField('Observations', 'Thrips');
  await app.fillField('Observations', 'Thrips on new flush');

  await app.findByDisplayValue('Thrips on new flush');
  expect(renderCount).toBeGreaterThan(0);
  expect(renderSpy).toHaveBeenCalledTimes(renderCount);
});

describe('photos', () => {
  test('a denied camera is explained with a link to the settings', async () => {
    const { app } = await openForm();
    app.device.imagePicker.queueResult({ status: 'denied', canAskAgain: false });

    await app.press('Camera');
    await app.press('Open settings');

    await waitUntil(() => expect(app.device.sharing.events).toEqual([{ type: 'settings' }]));
  });

  test('the visit saves without photos after access is denied', async () => {
    const { app, consultant } = await openForm();
    app.device.imagePicker.queueResult({ status: 'denied', canAskAgain: true });
    await app.press('Gallery');
    await app.press('Not now');

    await app.press('Save');

    await waitForServerVisits(consultant, [{ photoKeys: [] }]);
  });

  test('a 31st photo is refused', async () => {
    const { app } = await openForm();
    app.device.imagePicker.queuePhotos(31);
    await app.press('Gallery');
    await app.findByLabelText('Photo 30');

    await app.press('Camera');

    expect(await app.findByText('A visit holds at most 30 photos')).toBeOnTheScreen();
    expect(app.queryByLabelText('Photo 31')).toBeNull();
  });

  test('a photo removed before saving leaves no file', async () => {
    const { app } = await openForm();
    await takePhoto(app);

    await app.press('Remove photo 1');
    await app.press('Save');

    await app.findByRole('heading', { name: 'Visit' });
    await waitUntil(() => expect(app.device.files.listDocuments()).toEqual([]));
  });

  test('a draft with a photo survives a kill', async () => {
    const { app, consultant } = await openForm();
    await app.fillField('Observations', 'Thrips on new flush');
    await takePhoto(app);
    const photos = { addedKeys: [expect.any(String)] };
    await waitForStoredDrafts(app, consultant, [{ values: { photos } }]);

    app.restart();
    await openNewVisit(app);
    await app.findByDisplayValue('Thrips on new flush');
    await app.press('Save');

    await waitForServerVisits(consultant, [
      { observations: 'Thrips on new flush', photoKeys: [expect.any(String)] },
    ]);
  });

  test('a photo taken while Android destroyed the activity reopens its draft', async () => {
    const { app, consultant, farmer } = await openForm();
    const { imagePicker } = app.device;
    const takePhotoSpy = jest
      .spyOn(imagePicker, 'pickPhotos')
      .mockReturnValue(new Promise(() => {}));
    await app.press('Camera');
    await waitUntil(() => expect(takePhotoSpy).toHaveBeenCalled());

    imagePicker.addPendingImage();
    app.restart();
    await app.findByRole('button', { name: 'Photo 1' });
    await app.press('Save');

    await waitForServerVisits(consultant, [
      { farmerId: farmer.id, photoKeys: [expect.any(String)] },
    ]);
  });
});

describe('a full disk', () => {
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());

  test('refuses a photo with a clear message and keeps the form', async () => {
    const { app } = await openForm();
    await app.fillField('Observations', 'Thrips');
    app.device.files.isDiskFull = true;

    await app.press('Camera');

    expect(await app.findByText(/The photo was not added.*free some space/)).toBeOnTheScreen();
    expect(app.getByDisplayValue('Thrips')).toBeOnTheScreen();
  });

  test('refuses the save with a clear message, and the kept form saves later', async () => {
    const { app, consultant } = await openForm();
    await app.fillField('Observations', 'Thrips');
    await takePhoto(app);
    app.device.sqlite.failStatements(/insert into "visits"/i);

    await app.press('Save');

    expect(await app.findByText(/The visit is not saved.*free some space/)).toBeOnTheScreen();
    app.device.sqlite.failStatements(null);
    await app.press('Save');
    await waitForServerVisits(consultant, [
      { observations: 'Thrips', photoKeys: [expect.any(String)] },
    ]);
  });
});
