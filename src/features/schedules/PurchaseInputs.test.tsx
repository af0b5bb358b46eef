import { buildPrescriptionLine, getDateFromToday } from '../../../tests/support/builders';
import {
  buildLastVisit,
  copyLastVisit,
  openVisitForm,
  saveNewVisit,
} from '../../../tests/support/scheduleScreens';
import { seedRecords } from '../../../tests/support/seed';
import { createClinicWithFarmer } from '../../../tests/support/visitScreens';

const SPRAY_VOLUMES = [{ method: 'spray' as const, litresPerAcre: '400' }];

/** The form holds 2 ml per L as a spray. The suggestions are 4.5 acres and 400 L per acre. */
async function openFormWithSuggestions() {
  const clinic = await createClinicWithFarmer({ areaAcres: '4.5', treeCount: 1350 });
  const lines = [
    buildPrescriptionLine({
      variantId: clinic.variants[0].id,
      scheduledDate: getDateFromToday(-7),
    }),
  ];
  await seedRecords(clinic.consultant, {
    visit: [buildLastVisit(clinic, { lines, waterVolumes: SPRAY_VOLUMES })],
  });
  const app = await openVisitForm(clinic);
  await copyLastVisit(app);
  await app.findByText('Spray water: 400 L per acre');
  return { app, clinic };
}

test('unconfirmed suggestions are not saved', async () => {
  const { app, clinic } = await openFormWithSuggestions();
  expect(await saveNewVisit(app, clinic)).toMatchObject({
    treatedAreaAcres: null,
    treatedTreeCount: null,
    waterVolumes: [],
  });
});

test('confirming saves only the suggestions that were shown', async () => {
  const { app, clinic } = await openFormWithSuggestions();

  await app.press('Confirm');

  expect(await saveNewVisit(app, clinic)).toMatchObject({
    treatedAreaAcres: '4.5',
    treatedTreeCount: null,
    waterVolumes: SPRAY_VOLUMES,
  });
});

test('entered figures give the total', async () => {
  const { app } = await openFormWithSuggestions();

  await app.press('Enter figures');
  await app.fillField('Treated area (acres)', '2');
  await app.press('Use 400');
  await app.press('Use these figures');

  await app.findByRole('button', { name: 'Change figures' });
  expect(await app.findByText('1.6 L')).toBeOnTheScreen();
});

test('invalid text keeps the sheet open, with its error and no stale total', async () => {
  const { app } = await openFormWithSuggestions();
  await app.press('Confirm');
  await app.press('Change figures');

  await app.fillField('Treated area (acres)', '2,5');
  await app.press('Use these figures');

  expect(await app.findByText(/^Check the comma or space/)).toBeOnTheScreen();
  expect(app.queryByText('3.6 L')).toBeNull();
});
