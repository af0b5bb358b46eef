import { fireEvent } from '@testing-library/react-native';

import { openSignedInApp, type TestApp } from '../../../tests/support/app';
import { buildBillOfTotal } from '../../../tests/support/billing';
import {
  fillLine,
  findHeadline,
  openBillDetail,
  seedBill,
} from '../../../tests/support/billScreens';
import { buildConsultancy, buildFarmer, getDateFromToday } from '../../../tests/support/builders';
import { createTestClinic } from '../../../tests/support/clinic';
import { waitForStoredDrafts } from '../../../tests/support/drafts';
import { fetchServerRecords, seedRecords } from '../../../tests/support/seed';
import { waitUntil } from '../../../tests/support/waitUntil';

const FIELD_VISIT = { description: 'Field visit', qty: '2', rate: '500' };

async function openNewBillForm() {
  const { consultant } = await createTestClinic({ hasCatalog: true });
  await seedRecords(consultant, { farmer: [buildFarmer()] });
  const app = await openSignedInApp(consultant);
  await app.pressTab('Bills');
  await app.press('New bill');
  await app.press('Farmer');
  await app.press(/^Ramesh Patil/);
  return { app, consultant };
}

async function openEditForm(app: TestApp) {
  await app.press('More actions');
  await app.press('Edit bill');
}

test('failure case 21: two quick presses of Save bill make one bill', async () => {
  const { app, consultant } = await openNewBillForm();
  await fillLine(app, FIELD_VISIT);

  const saveButton = app.getByRole('button', { name: 'Save bill' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await app.findByRole('heading', { name: 'B-1' });
  expect(await fetchServerRecords(consultant, 'bill')).toHaveLength(1);
});

test('a bill saved offline shows a draft number until it syncs', async () => {
  const { app } = await openNewBillForm();
  app.device.setOnline(false);
  await fillLine(app, FIELD_VISIT);
  await app.press('Save bill');
  expect(await app.findByRole('heading', { name: /^DRAFT-/ })).toBeOnTheScreen();

  app.device.setOnline(true);
  expect(await app.findByRole('heading', { name: 'B-1' })).toBeOnTheScreen();
});

test('a filled line collapses when another is added, and opens again on a press', async () => {
  const { app } = await openNewBillForm();
  await fillLine(app, FIELD_VISIT);
  await app.press('Add item');
  expect(app.queryByDisplayValue('Field visit')).not.toBeOnTheScreen();

  await app.press('Edit Field visit, ₹1,000.00');
  expect(await app.findByDisplayValue('Field visit')).toBeOnTheScreen();
});

test('removing a line keeps the other lines and updates the total', async () => {
  const app = await openBillDetail(await seedBill());
  await openEditForm(app);
  await app.press(/^Edit Field visit/);
  await app.press('Remove item 1');
  expect(await app.findByLabelText('Total ₹270.00')).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Edit Soil report, ₹300.00' })).toBeOnTheScreen();
});

test('a line takes its description and rate from the catalog', async () => {
  const { app } = await openNewBillForm();
  await app.press('From catalog');
  await app.press(/Leafguard/);
  expect(await app.findByDisplayValue(/Leafguard/)).toBeOnTheScreen();
  expect(app.getByLabelText('Total ₹350.00')).toBeOnTheScreen();
});

test('a misplaced comma gets a message and stays as typed', async () => {
  const { app } = await openNewBillForm();
  await fillLine(app, { ...FIELD_VISIT, qty: '2,5' });
  await app.press('Save bill');
  expect(await app.findByText(/^Check the comma/)).toBeOnTheScreen();
  expect(app.getByDisplayValue('2,5')).toBeOnTheScreen();
});

test('a due date before the issue date gets a message', async () => {
  const { app } = await openNewBillForm();
  await fillLine(app, FIELD_VISIT);
  app.device.datePicker.queueDate(getDateFromToday(-1));
  await app.press('Due date');
  await app.findByText('Yesterday');
  await app.press('Save bill');
  expect(await app.findByText('The due date cannot be before the issue date')).toBeOnTheScreen();
});

test('switching the discount type does not carry its value over', async () => {
  const app = await openBillDetail(await seedBill());
  await openEditForm(app);
  await app.press('Amount');
  expect(await app.findByLabelText('Total ₹1,300.00')).toBeOnTheScreen();
});

test('a partially paid bill locks its farmer', async () => {
  const app = await openBillDetail(await seedBill({}, [{ amount: 500_00 }]));
  await openEditForm(app);
  expect(await app.findByRole('button', { name: 'Farmer' })).toBeDisabled();
});

test('an edit of a partially paid bill changes its balance', async () => {
  const app = await openBillDetail(await seedBill({}, [{ amount: 500_00 }]));
  await openEditForm(app);
  await app.fillField('Discount percent', '50');
  await app.press('Save bill');
  expect(await findHeadline(app, 'Balance from Ramesh Patil', '₹150.00')).toBeOnTheScreen();
});

test('an unsaved bill returns after the app is killed', async () => {
  const { app, consultant } = await openNewBillForm();
  await fillLine(app, FIELD_VISIT);
  await app.press('Done');
  await waitForStoredDrafts(app, consultant, [{ values: { lines: [FIELD_VISIT] } }]);
  app.restart();
  await app.pressTab('Bills');
  await app.press('New bill');
  expect(await app.findByRole('button', { name: 'Edit Field visit, ₹1,000.00' })).toBeOnTheScreen();
});

test('Bill the fee prefills the part of the fee that is not billed yet', async () => {
  const clinic = await createTestClinic();
  const { consultant } = clinic;
  const farmer = buildFarmer();
  const consultancy = buildConsultancy({ farmerId: farmer.id, fee: 12_000_00 });
  const link = { farmerId: farmer.id, consultancyId: consultancy.id };
  const bill = buildBillOfTotal(4500_50, link);
  await seedRecords(consultant, { farmer: [farmer], consultancy: [consultancy], bill: [bill] });
  const app = await openBillDetail({ clinic, farmer, bill });
  await app.press('More actions');
  await app.press('Open consultancy');

  await app.press('Bill the fee');
  await app.press('Save bill');

  await waitUntil(async () =>
    expect(await fetchServerRecords(consultant, 'bill')).toContainEqual(
      expect.objectContaining({ ...link, total: 7499_50 }),
    ),
  );
});
