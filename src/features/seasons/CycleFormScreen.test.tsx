import { waitForElementToBeRemoved } from '@testing-library/react-native';

import { openSignedInApp } from '../../../tests/support/app';
import {
  buildFarmer,
  buildPrescriptionLine,
  buildSeasonCycle,
  buildVisit,
  getDateFromToday,
} from '../../../tests/support/builders';
import { buildCatalog } from '../../../tests/support/catalog';
import { createTestClinic } from '../../../tests/support/clinic';
import { openFarmer } from '../../../tests/support/farmerScreens';
import { seedRecords } from '../../../tests/support/seed';

/** The farmer's active cycle has one line, 5 days ahead, whose interval is 14 days. */
async function openFarmerDetail() {
  const { admin } = await createTestClinic();
  const catalog = buildCatalog();
  catalog.subProduct[0].preHarvestIntervals = [{ crop: 'Grape', days: 14 }];
  const farmer = buildFarmer({ name: 'Anita Shinde' });
  const cycle = buildSeasonCycle({
    farmerId: farmer.id,
    label: 'October pruning',
    crop: 'Grape',
    anchorType: 'pruning',
    defoliationDate: getDateFromToday(-88),
    expectedHarvestDate: getDateFromToday(40),
  });
  const line = buildPrescriptionLine({
    variantId: catalog.variant[0].id,
    scheduledDate: getDateFromToday(5),
  });
  const owner = { farmerId: farmer.id, memberId: admin.id, cycleId: cycle.id };
  const visit = buildVisit({ ...owner, lines: [line] });
  await seedRecords(admin, { ...catalog, farmer: [farmer], seasonCycle: [cycle], visit: [visit] });
  const app = await openSignedInApp(admin);
  await openFarmer(app, /^Anita Shinde/);
  return app;
}

async function advanceHarvestDate() {
  const app = await openFarmerDetail();
  await app.press(/^Current season/);
  app.device.datePicker.queueDate(getDateFromToday(10));
  await app.press('Expected harvest date');
  await app.findByText('1 upcoming product is inside its pre-harvest interval');
  return app;
}

test('the current season counts days from its anchor', async () => {
  const app = await openFarmerDetail();

  expect(await app.findByRole('button', { name: /Day 88 after pruning/ })).toBeOnTheScreen();
});

test('an earlier harvest date lists the lines that are now inside their interval', async () => {
  const app = await advanceHarvestDate();

  const name = /Leafguard.*5 days before harvest, needs 14/;
  expect(await app.findByRole('button', { name })).toBeOnTheScreen();
});

test('saving an earlier harvest date names the affected products', async () => {
  const app = await advanceHarvestDate();

  await app.press('Save');

  expect(await app.findByText(/Leafguard.*Review the schedule/)).toBeOnTheScreen();
});

test('Farmer Detail keeps the warning after the cycle is saved', async () => {
  const app = await advanceHarvestDate();

  await app.press('Save');
  await waitForElementToBeRemoved(() =>
    app.queryByText('Edit season', { includeHiddenElements: true }),
  );
  await app.press('OK');

  expect(await app.findByRole('button', { name: /Leafguard.*needs 14/ })).toBeOnTheScreen();
});

test('declining the activation keeps the form and the active cycle', async () => {
  const app = await openFarmerDetail();
  await app.press('More actions');
  await app.press('Add season');
  await app.fillField('Season name', 'April pruning');
  app.device.datePicker.queueDate(getDateFromToday());
  await app.press('Pruning date');
  await app.findByText('Today is day 0');
  await app.press('Save');

  await app.press('Cancel');

  await app.findByRole('button', { name: 'Save', busy: false });
  await app.press('Back');
  await app.press('Discard');
  expect(await app.findByRole('button', { name: /^Current season: October/ })).toBeOnTheScreen();
});
