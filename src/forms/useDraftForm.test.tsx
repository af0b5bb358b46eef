/** Exercises useDraftForm and FormLoader through the Farmer Form of the real app. */
import { fireEvent } from '@testing-library/react-native';

import { deleteFarmer } from '@/features/farmers/commands';

import { openSignedInApp, type TestApp } from '../../tests/support/app';
import { buildFarmer } from '../../tests/support/builders';
import { createTestClinic, type TestAccount } from '../../tests/support/clinic';
import { waitForStoredDrafts } from '../../tests/support/drafts';
import { openFarmer } from '../../tests/support/farmerScreens';
import { openTestPhone } from '../../tests/support/phone';
import { fetchServerRecords, seedRecords } from '../../tests/support/seed';
import { waitUntil } from '../../tests/support/waitUntil';

let admin: TestAccount;

beforeEach(async () => {
  ({ admin } = await createTestClinic());
});

async function openNewForm(app: TestApp) {
  await app.pressTab('Farmers');
  await app.press('New farmer');
}

async function openEditForm(app: TestApp) {
  await openFarmer(app);
  await app.press('More actions');
  await app.press('Edit farmer');
}

async function fillNewForm() {
  const app = await openSignedInApp(admin);
  await openNewForm(app);
  await app.fillField('Name', 'Ramesh Patil');
  await app.fillField('Village', 'Sang');
  return app;
}

function waitForDrafts(app: TestApp, expectedValues: object[]) {
  const expectedDrafts = expectedValues.map((values) => ({ values }));
  return waitForStoredDrafts(app, admin, expectedDrafts);
}

async function killAndReopenNewForm(app: TestApp) {
  await waitForDrafts(app, [{ village: 'Sang' }]);
  app.restart();
  await openNewForm(app);
  await app.findByText('Your unsaved work is back');
}

test('failure case 21: pressing Save twice quickly creates one farmer', async () => {
  const app = await fillNewForm();
  const saveButton = await app.findByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  expect(await app.findByRole('radio', { name: 'Active, 1' })).toBeOnTheScreen();
  await waitUntil(async () => expect(await fetchServerRecords(admin, 'farmer')).toHaveLength(1));
});

describe('after a kill', () => {
  test('a half-filled form comes back', async () => {
    const app = await fillNewForm();

    await killAndReopenNewForm(app);

    expect(app.getByLabelText('Name')).toHaveDisplayValue('Ramesh Patil');
    expect(app.getByLabelText('Village')).toHaveDisplayValue('Sang');
  });

  test('leaving the restored form asks first', async () => {
    const app = await fillNewForm();
    await killAndReopenNewForm(app);

    await app.press('Back');

    expect(await app.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('saving the restored form deletes its draft', async () => {
    const app = await fillNewForm();
    await killAndReopenNewForm(app);

    await app.press('Save');

    await app.findByRole('button', { name: /^Ramesh Patil · Sang/ });
    await waitForDrafts(app, []);
  });
});

describe('leaving', () => {
  test('an edited form asks first, and "Keep editing" keeps the typing', async () => {
    const app = await fillNewForm();

    await app.press('Back');
    await app.press('Keep editing');

    expect(await app.findByLabelText('Name')).toHaveDisplayValue('Ramesh Patil');
  });

  test('asks after a single choice with no typing', async () => {
    const app = await openSignedInApp(admin);
    await openNewForm(app);
    await app.press('मराठी');

    await app.press('Back');

    expect(await app.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('with "Discard" deletes the draft', async () => {
    const app = await fillNewForm();
    await waitForDrafts(app, [{ village: 'Sang' }]);

    await app.press('Back');
    await app.press('Discard');

    await app.findByText('Add your first farmer');
    await waitForDrafts(app, []);
  });

  test('asks nothing once the edits are undone', async () => {
    const app = await fillNewForm();
    await app.fillField('Name', '');
    await app.fillField('Village', '');

    await app.press('Back');

    expect(await app.findByText('Add your first farmer')).toBeOnTheScreen();
  });

  test('still asks after a save has failed', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await fillNewForm();
    app.device.sqlite.failStatements(/insert into "farmers"/i);
    await app.press('Save');
    await app.findByText('That didn’t work. Please try again.');

    await app.press('Back');

    expect(await app.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('a draft that cannot be stored is reported', async () => {
  const app = await fillNewForm();
  app.device.sqlite.failStatements(/insert into "drafts"/i);

  await app.fillField('Village', 'Sangola');

  expect(await app.findByText(/could not store your typing/)).toBeOnTheScreen();
});

test('a form keeps its typing when a colleague deletes the record', async () => {
  const farmer = buildFarmer({ name: 'Ramesh Patil' });
  await seedRecords(admin, { farmer: [farmer] });
  const otherPhone = await openTestPhone(admin);
  const app = await openSignedInApp(admin);
  await openEditForm(app);
  await app.fillField('Village', 'Atpadi');

  await deleteFarmer(otherPhone, { farmerId: farmer.id });
  await otherPhone.sync();

  expect(await app.findByText(/your changes cannot be saved/)).toBeOnTheScreen();
  expect(app.getByLabelText('Village')).toHaveDisplayValue('Atpadi');
});

test('the draft of a deleted record is removed once the user has seen why', async () => {
  const farmer = buildFarmer({ name: 'Ramesh Patil' });
  await seedRecords(admin, { farmer: [farmer] });
  const otherPhone = await openTestPhone(admin);
  const app = await openSignedInApp(admin);
  await openEditForm(app);
  await app.fillField('Village', 'Atpadi');
  await waitForDrafts(app, [{ village: 'Atpadi' }]);
  await deleteFarmer(otherPhone, { farmerId: farmer.id });
  await otherPhone.sync();
  await app.findByText(/your changes cannot be saved/);
  app.restart();

  await app.press(/^Continue: /);
  await app.findByText('This is no longer here');
  await app.press('Back');

  await waitForDrafts(app, []);
});
