import { openSignedInApp } from '../../../../tests/support/app';
import {
  buildPrescriptionLine,
  buildScheduleTemplate,
  buildSeasonCycle,
  buildVisit,
} from '../../../../tests/support/builders';
import type { TestAccount } from '../../../../tests/support/clinic';
import { openMoreRow } from '../../../../tests/support/moreScreens';
import { enterLeafguardLine, type FarmerClinic } from '../../../../tests/support/scheduleScreens';
import { fetchServerRecords, seedRecords } from '../../../../tests/support/seed';
import { createClinicWithFarmer, openVisitOfToday } from '../../../../tests/support/visitScreens';
import { waitUntil } from '../../../../tests/support/waitUntil';

let clinic: FarmerClinic;

beforeEach(async () => {
  clinic = await createClinicWithFarmer();
});

async function openTemplates(account: TestAccount) {
  const app = await openSignedInApp(account);
  await openMoreRow(app, /^Schedule templates/);
  return app;
}

function waitForServerTemplates(account: TestAccount, expectedTemplates: object[]) {
  return waitUntil(async () =>
    expect(await fetchServerRecords(account, 'scheduleTemplate')).toMatchObject(expectedTemplates),
  );
}

test('an admin writes a clinic template with a negative day, which a consultant receives', async () => {
  const app = await openTemplates(clinic.admin);

  await app.press('New template');
  await app.fillField('Template name', 'Before pruning');
  await app.fillField('Crop', 'Grape');
  await app.press('Pruning');
  await app.press('Whole clinic');
  await enterLeafguardLine(app);
  await app.fillField('Day number', '-5');
  await app.press('Add to schedule');
  await app.press('Save');

  await waitForServerTemplates(clinic.consultant, [
    {
      name: 'Before pruning',
      crop: 'Grape',
      anchorType: 'pruning',
      ownerId: null,
      lines: [{ dayNumber: -5, dose: '2.5', unit: 'ml', doseBasis: '1L' }],
    },
  ]);
});

test('an empty template shows each error', async () => {
  const app = await openTemplates(clinic.consultant);

  await app.press('New template');
  await app.press('Save');

  expect(await app.findByText('Enter a name')).toBeOnTheScreen();
  expect(app.getByText('Enter the crop')).toBeOnTheScreen();
  expect(app.getByText('Add at least one product or instruction')).toBeOnTheScreen();
});

test('a clinic template is read-only for a consultant', async () => {
  await seedRecords(clinic.admin, { scheduleTemplate: [buildScheduleTemplate()] });
  const app = await openTemplates(clinic.consultant);

  await app.press(/^Flowering stage/);

  expect(await app.findByText('Remove water shoots')).toBeOnTheScreen();
  expect(
    app.queryByRole('button', { name: /^(Save|Add product|Remove water shoots)$/ }),
  ).toBeNull();
});

test('an edit to an instruction of an own template syncs', async () => {
  const { consultant } = clinic;
  await seedRecords(consultant, {
    scheduleTemplate: [buildScheduleTemplate({ ownerId: consultant.id })],
  });
  const app = await openTemplates(consultant);

  await app.press(/^Flowering stage/);
  await app.press('Remove water shoots');
  await app.press('One day more');
  await app.press('Update');
  await app.press('Save');

  await waitForServerTemplates(consultant, [{ instructions: [{ dayNumber: 11 }] }]);
});

test('a template is deleted after a confirmation', async () => {
  await seedRecords(clinic.admin, { scheduleTemplate: [buildScheduleTemplate()] });
  const app = await openTemplates(clinic.admin);

  await app.press('Delete Flowering stage');
  await app.press('Delete');

  expect(await app.findByText('No templates yet')).toBeOnTheScreen();
  await waitForServerTemplates(clinic.admin, []);
});

test('a consultant saves a visit’s schedule as their own template', async () => {
  const { consultant, farmer, variants } = clinic;
  const cycle = buildSeasonCycle({ farmerId: farmer.id });
  const lines = [buildPrescriptionLine({ variantId: variants[0].id })];
  const visit = buildVisit({
    farmerId: farmer.id,
    memberId: consultant.id,
    cycleId: cycle.id,
    lines,
  });
  await seedRecords(consultant, { seasonCycle: [cycle], visit: [visit] });
  const app = await openSignedInApp(consultant);
  await openVisitOfToday(app);

  await app.press('More actions');
  await app.press('Save as template');
  await app.fillField('Template name', 'Day 30 spray');
  await app.press('Save');

  await waitForServerTemplates(consultant, [
    { crop: 'Pomegranate', ownerId: consultant.id, lines: [{ dayNumber: 30, dose: '2' }] },
  ]);
});
