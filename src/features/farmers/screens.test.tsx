import { openSignedInApp } from '../../../tests/support/app';
import {
  buildBill,
  buildConsultancy,
  buildFarmer,
  buildFarmerShare,
  buildSeasonCycle,
  buildVisit,
  getDateFromToday,
} from '../../../tests/support/builders';
import { createTestClinic, type TestAccount } from '../../../tests/support/clinic';
import type { RecordSet } from '../../../tests/support/recordSet';
import { fetchServerRecords, seedRecords } from '../../../tests/support/seed';
import { waitUntil } from '../../../tests/support/waitUntil';

let admin: TestAccount;
let consultant: TestAccount;
let farmerId: string;

beforeEach(async () => {
  ({ admin, consultant } = await createTestClinic());
  const farmer = buildFarmer({ name: 'Ramesh Patil', phone: '9876543210' });
  farmerId = farmer.id;
  await seedRecords(admin, { farmer: [farmer] });
});

async function openList(records: RecordSet | null = null, account = admin) {
  if (records) await seedRecords(admin, records);
  const app = await openSignedInApp(account);
  await app.pressTab('Farmers');
  return app;
}

async function openDetail(records: RecordSet | null = null, account = admin) {
  const app = await openList(records, account);
  await app.press(/^Ramesh Patil/);
  return app;
}

async function openMenu(records: RecordSet | null = null, account = admin) {
  const app = await openDetail(records, account);
  await app.press('More actions');
  return app;
}

function buildConsultantShare() {
  return { farmerShare: [buildFarmerShare({ farmerId, memberId: consultant.id })] };
}

test('a row shows the day number and the amount due', async () => {
  const app = await openList({
    seasonCycle: [buildSeasonCycle({ farmerId, defoliationDate: getDateFromToday(-42) })],
    bill: [buildBill({ farmerId })],
  });

  expect(await app.findByRole('button', { name: /Day 42 · ₹1,000 due/ })).toBeOnTheScreen();
});

test('the form warns about a phone that another farmer has', async () => {
  const app = await openList();
  await app.press('New farmer');

  await app.fillField('Phone', '+91 98765 43210');

  expect(await app.findByText(/Ramesh Patil · Sangola has this number too/)).toBeOnTheScreen();
});

test('a farmer added from Home appears in the list', async () => {
  const app = await openSignedInApp(admin);
  await app.press('New farmer');

  await app.fillField('Name', 'Balu More');
  await app.press('Save');

  expect(await app.findByRole('radio', { name: 'Active, 2' })).toBeOnTheScreen();
});

test('the detail shows an edit after it is saved', async () => {
  const app = await openMenu();
  await app.press('Edit farmer');

  await app.fillField('Village', 'Atpadi');
  await app.press('Save');

  await app.findByRole('button', { name: 'New visit' });
  expect(await app.findByText(/^Atpadi/)).toBeOnTheScreen();
});

test('Call opens the dialler with the country code', async () => {
  const app = await openDetail();

  await app.press('Call');

  await waitUntil(() =>
    expect(app.device.sharing.events).toEqual([{ type: 'url', url: 'tel:+919876543210' }]),
  );
});

test('WhatsApp says when it is not installed', async () => {
  const app = await openDetail();
  app.device.sharing.isWhatsAppInstalled = false;

  await app.press('WhatsApp');

  expect(await app.findByText('WhatsApp is not installed on this phone')).toBeOnTheScreen();
});

test('the detail shows the outstanding balance and the overdue bills', async () => {
  const dates = { issueDate: getDateFromToday(-9), dueDate: getDateFromToday(-1) };
  const app = await openDetail({ bill: [buildBill({ farmerId, ...dates })] });

  const name = 'Outstanding · ₹1,000.00 · 1 bill overdue';
  expect(await app.findByRole('button', { name })).toBeOnTheScreen();
});

test('an added plot links back to the first plot', async () => {
  const app = await openMenu();
  await app.press('Add another plot');
  await app.fillField('Plot name', 'East plot');
  await app.press('Save');
  await app.findByRole('heading', { name: 'Ramesh Patil · East plot' });

  await app.press('Main plot · Pomegranate');

  expect(await app.findByRole('button', { name: 'East plot' })).toBeOnTheScreen();
});

test('a new phone is offered to the farmer’s other plot', async () => {
  const plot = buildFarmer({ plotGroupId: farmerId, plotName: 'East plot', phone: '9876543210' });
  const app = await openList({ farmer: [plot] });
  await app.press(/^Ramesh Patil · East plot/);
  await app.press('More actions');
  await app.press('Edit farmer');
  await app.fillField('Phone', '9822012345');

  await app.press('Save');
  await app.press('Update all plots');

  await waitUntil(async () =>
    expect(await fetchServerRecords(admin, 'farmer')).toMatchObject([
      { phone: '9822012345' },
      { phone: '9822012345' },
    ]),
  );
});

test('the delete confirmation counts the records that go with the farmer', async () => {
  const visit = { farmerId, memberId: admin.id };
  const app = await openMenu({
    seasonCycle: [buildSeasonCycle({ farmerId })],
    consultancy: [buildConsultancy({ farmerId })],
    visit: [buildVisit(visit), buildVisit(visit)],
  });

  await app.press('Delete farmer');

  expect(await app.findByText(/1 season, 1 consultancy, 2 visits/)).toBeOnTheScreen();
});

test('a confirmed delete reaches the server', async () => {
  const app = await openMenu({ visit: [buildVisit({ farmerId, memberId: admin.id })] });

  await app.press('Delete farmer');
  await app.press('Delete');

  expect(await app.findByText('Add your first farmer')).toBeOnTheScreen();
  await waitUntil(async () => expect(await fetchServerRecords(admin, 'farmer')).toEqual([]));
});

test('a farmer with a bill is archived instead of deleted', async () => {
  const app = await openMenu({ bill: [buildBill({ farmerId })] });

  await app.press('Delete farmer');
  await app.press('Archive instead');

  await app.findByRole('button', { name: 'Restore farmer' });
  await app.press('Back');
  expect(await app.findByRole('radio', { name: 'Archived, 1' })).toBeOnTheScreen();
});

test('an archived farmer can be restored', async () => {
  const app = await openList({ farmer: [buildFarmer({ name: 'Popat Kale', archived: true })] });
  await app.press('Archived, 1');
  await app.press(/^Popat Kale/);

  await app.press('Restore farmer');

  expect(await app.findByRole('button', { name: 'New visit' })).toBeOnTheScreen();
});

test('an archived farmer is not offered a new consultancy', async () => {
  const app = await openList({ farmer: [buildFarmer({ name: 'Popat Kale', archived: true })] });
  await app.press('Archived, 1');

  await app.press(/^Popat Kale/);

  await app.findByRole('button', { name: 'Restore farmer' });
  expect(app.queryByText('Add consultancy')).toBeNull();
});

test('sharing gives a consultant the farmer', async () => {
  const app = await openMenu();

  await app.press('Share with colleagues');
  await app.press(consultant.name);

  await waitUntil(async () =>
    expect(await fetchServerRecords(consultant, 'farmer')).toMatchObject([{ id: farmerId }]),
  );
});

test('unsharing takes the farmer from a consultant after confirmation', async () => {
  const app = await openMenu(buildConsultantShare());

  await app.press('Share with colleagues');
  await app.press(consultant.name);
  await app.press('Stop sharing');

  await waitUntil(async () => expect(await fetchServerRecords(consultant, 'farmer')).toEqual([]));
});

test('a consultant cannot share or delete the farmer of a colleague', async () => {
  const app = await openMenu(buildConsultantShare(), consultant);

  await app.findByRole('button', { name: 'Edit farmer' });

  expect(app.queryByRole('button', { name: 'Share with colleagues' })).toBeNull();
  expect(app.queryByRole('button', { name: 'Delete farmer' })).toBeNull();
});
