import { openSignedInApp, renderApp, signIn } from '../support/app';
import { buildFarmer, buildSeasonCycle, getDateFromToday } from '../support/builders';
import { createTestClinic } from '../support/clinic';
import { createTestDevice } from '../support/device';
import { openFarmer } from '../support/farmerScreens';
import { fetchServerRecords, seedRecords } from '../support/seed';
import { waitUntil } from '../support/waitUntil';

test('acceptance 1: a new admin sees the empty state and adds the first farmer', async () => {
  const { admin, apiUrl } = await createTestClinic();
  const app = renderApp(createTestDevice({ apiUrl }));
  await signIn(app, admin);
  await app.pressTab('Farmers');
  expect(await app.findByText('Add your first farmer')).toBeOnTheScreen();

  await app.press('New farmer');
  await app.fillField('Name', 'Ramesh Patil');
  await app.fillField('Phone', '98765 43210');
  await app.press('Save');

  expect(await app.findByRole('button', { name: /^Ramesh Patil/ })).toBeOnTheScreen();
  await waitUntil(async () =>
    expect(await fetchServerRecords(admin, 'farmer')).toMatchObject([
      { name: 'Ramesh Patil', phone: '9876543210' },
    ]),
  );
});

test('acceptance 2: a 9-digit phone blocks saving', async () => {
  const { admin } = await createTestClinic();
  const app = await openSignedInApp(admin);
  await app.pressTab('Farmers');
  await app.press('New farmer');

  await app.fillField('Name', 'Ramesh Patil');
  await app.fillField('Phone', '987654321');
  await app.press('Save');

  expect(await app.findByText('Enter a 10-digit number')).toBeOnTheScreen();
  await app.press('Back');
  await app.press('Discard');
  expect(await app.findByText('Add your first farmer')).toBeOnTheScreen();
});

test('acceptance 3: activating a new cycle closes the old one after confirmation', async () => {
  const { admin } = await createTestClinic();
  const farmer = buildFarmer({ name: 'Ramesh Patil' });
  const oldCycle = buildSeasonCycle({ farmerId: farmer.id, label: 'Hasta bahar' });
  await seedRecords(admin, { farmer: [farmer], seasonCycle: [oldCycle] });
  const app = await openSignedInApp(admin);
  await openFarmer(app);
  await app.press('Seasons, 1');

  await app.press('Add season');
  await app.fillField('Season name', 'Ambe bahar');
  app.device.datePicker.queueDate(getDateFromToday(-2));
  await app.press('Defoliation date');
  await app.findByText('Today is day 2');
  await app.press('Save');
  await app.press('Close and activate');

  expect(await app.findByRole('button', { name: /^Hasta bahar, Closed/ })).toBeOnTheScreen();
  expect(await app.findByRole('button', { name: /^Ambe bahar, Active/ })).toBeOnTheScreen();
  await waitUntil(async () =>
    expect(await fetchServerRecords(admin, 'seasonCycle')).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ label: 'Hasta bahar', status: 'closed' }),
        expect.objectContaining({ label: 'Ambe bahar', status: 'active' }),
      ]),
    ),
  );
});
