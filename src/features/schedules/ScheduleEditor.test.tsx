import { MAX_LINE_COUNT } from '@/domain/limits';
import type { PrescriptionLine } from '@/domain/records';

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
import {
  buildLastVisit,
  copyLastVisit,
  enterLeafguardLine,
  openVisitForm,
  saveNewVisit,
  type FarmerClinic,
} from '../../../tests/support/scheduleScreens';
import { seedRecords } from '../../../tests/support/seed';
import { createClinicWithFarmer, openVisitOfToday } from '../../../tests/support/visitScreens';

/** The last visit has one line of Leafguard per element of `lineFields`, on its own date. */
async function openFormAfterVisit(lineFields: Partial<PrescriptionLine>[]) {
  const clinic = await createClinicWithFarmer();
  const lines = lineFields.map((fields) =>
    buildPrescriptionLine({
      variantId: clinic.variants[0].id,
      scheduledDate: getDateFromToday(-7),
      ...fields,
    }),
  );
  await seedRecords(clinic.consultant, { visit: [buildLastVisit(clinic, { lines })] });
  return { clinic, app: await openVisitForm(clinic) };
}

async function createClinicWithoutCatalog(): Promise<FarmerClinic> {
  const clinic = { ...(await createTestClinic()), farmer: buildFarmer() };
  await seedRecords(clinic.consultant, { farmer: [clinic.farmer] });
  return clinic;
}

async function openStoredVisit(clinic: FarmerClinic, lines: PrescriptionLine[]) {
  const visit = buildVisit({ farmerId: clinic.farmer.id, memberId: clinic.consultant.id, lines });
  await seedRecords(clinic.consultant, { visit: [visit] });
  const app = await openSignedInApp(clinic.consultant);
  await openVisitOfToday(app);
  await app.press('Edit');
  return app;
}

test('a new line reaches the server as it was entered', async () => {
  const clinic = await createClinicWithFarmer();
  const app = await openVisitForm(clinic);

  await enterLeafguardLine(app);
  await app.press('One day more');
  await app.fillField('Note for the farmer', 'In the evening');
  await app.press('Add to schedule');

  expect((await saveNewVisit(app, clinic)).lines).toMatchObject([
    {
      variantId: clinic.variants[0].id,
      dose: '2.5',
      unit: 'ml',
      doseBasis: '1L',
      method: 'spray',
      scheduledDate: getDateFromToday(1),
      note: 'In the evening',
      mixGroup: null,
    },
  ]);
});

test('the last dose is not used without a press', async () => {
  const { app } = await openFormAfterVisit([{}]);

  await app.press('Add product');
  await app.press(/Leafguard/);
  await app.findByText('Last prescribed');
  await app.press('Add to schedule');

  expect(await app.findByText('Enter a number')).toBeOnTheScreen();
  expect(app.getByText('Choose the unit')).toBeOnTheScreen();
  expect(app.getByText('Choose how to apply it')).toBeOnTheScreen();
});

test('changing the variant clears the dose and withdraws the offer', async () => {
  const { app } = await openFormAfterVisit([{}]);
  await app.press('Add product');
  await app.press(/Leafguard/);
  await app.press(/^Use the last prescribed dose/);

  await app.press('Product');
  await app.press(/Sunshield/);

  expect(await app.findByLabelText('Dose')).toHaveDisplayValue('');
  expect(app.getByRole('radio', { name: 'ml' })).not.toBeChecked();
  expect(app.queryByText('Last prescribed')).toBeNull();
});

test('a last dose for another crop carries a warning', async () => {
  const clinic = await createClinicWithFarmer();
  const lines = [buildPrescriptionLine({ variantId: clinic.variants[0].id })];
  await seedRecords(clinic.consultant, {
    seasonCycle: [buildSeasonCycle({ farmerId: clinic.farmer.id, crop: 'Grape' })],
    visit: [buildLastVisit(clinic, { lines })],
  });
  const app = await openVisitForm(clinic);

  await app.press('Add product');
  await app.press(/Leafguard/);

  expect(await app.findByText('That was another crop. Check the dose.')).toBeOnTheScreen();
});

test('without a season, the last dose is compared with the farmer’s crop', async () => {
  const clinic = await createClinicWithFarmer();
  const grapeFarmer = buildFarmer({ name: 'Anita Shinde', crop: 'Grape' });
  const lines = [buildPrescriptionLine({ variantId: clinic.variants[0].id })];
  await seedRecords(clinic.consultant, {
    farmer: [grapeFarmer],
    visit: [buildLastVisit(clinic, { farmerId: grapeFarmer.id, lines })],
  });
  const app = await openVisitForm(clinic);

  await app.press('Add product');
  await app.press(/Leafguard/);

  expect(await app.findByText('That was another crop. Check the dose.')).toBeOnTheScreen();
});

test('a line joins a tank when the consultant mixes it', async () => {
  const { app } = await openFormAfterVisit([{}]);
  await copyLastVisit(app);
  await app.press('Add product');
  await app.press(/Sunshield/);
  await app.fillField('Dose', '3');
  await app.press('g');
  await app.press('Spray');

  await app.press(/^Mix with Mancozeb/);
  await app.press('Add to schedule');

  expect(await app.findByText('Spray · mix together')).toBeOnTheScreen();
});

test('a line is removed after a confirmation', async () => {
  const { app } = await openFormAfterVisit([{}]);
  await copyLastVisit(app);

  await app.press(/Leafguard, 2 ml per L/);
  await app.press('Remove');
  await app.findByText('Remove from the schedule?');
  await app.press('Remove');

  expect(await app.findByText(/^Nothing scheduled yet/)).toBeOnTheScreen();
});

test('an instruction needs no product', async () => {
  const clinic = await createClinicWithoutCatalog();
  const app = await openVisitForm(clinic);

  await app.press('Add instruction');
  await app.fillField('Instruction', 'Stop irrigation');
  await app.press('Add to schedule');

  expect((await saveNewVisit(app, clinic)).instructions).toMatchObject([
    { text: 'Stop irrigation', scheduledDate: getDateFromToday() },
  ]);
});

test('an empty catalog tells a consultant whom to ask', async () => {
  const app = await openVisitForm(await createClinicWithoutCatalog());
  await app.press('Add product');
  expect(await app.findByText(/^Ask your admin to add/)).toBeOnTheScreen();
});

test('only the selected lines move', async () => {
  const { app, clinic } = await openFormAfterVisit([{ dose: '1' }, { dose: '2' }, { dose: '3' }]);
  await copyLastVisit(app);

  await app.press('Move days');
  await app.press(/, 1 ml per L/);
  await app.press(/, 3 ml per L/);
  await app.fillField('Days to move by', '4');
  await app.press('Move selected');

  const { lines } = await saveNewVisit(app, clinic);
  expect(lines.map((line) => line.scheduledDate)).toEqual(
    [4, 0, 4].map((dayCount) => getDateFromToday(dayCount)),
  );
});

test('an inactive variant stays on its old line', async () => {
  const clinic = await createClinicWithFarmer();
  await seedRecords(clinic.admin, {
    variant: [{ ...clinic.variants[0], active: false, updatedAt: new Date().toISOString() }],
  });

  const app = await openStoredVisit(clinic, [
    buildPrescriptionLine({ variantId: clinic.variants[0].id }),
  ]);

  expect(
    await app.findByRole('button', { name: /Leafguard, 2 ml per L.*Inactive in the catalog/ }),
  ).toBeOnTheScreen();
});

test('a line inside its pre-harvest interval warns, and one without an interval is not checked', async () => {
  const clinic = await createClinicWithoutCatalog();
  const catalog = buildCatalog();
  catalog.subProduct[0].preHarvestIntervals = [{ crop: 'Pomegranate', days: 30 }];
  await seedRecords(clinic.admin, catalog);
  const lines = catalog.variant.map(({ id }) =>
    buildPrescriptionLine({ variantId: id, scheduledDate: getDateFromToday(-7) }),
  );
  await seedRecords(clinic.consultant, {
    seasonCycle: [
      buildSeasonCycle({ farmerId: clinic.farmer.id, expectedHarvestDate: getDateFromToday(12) }),
    ],
    visit: [buildLastVisit(clinic, { lines })],
  });
  const app = await openVisitForm(clinic);

  await copyLastVisit(app);

  expect(
    await app.findByRole('button', { name: /Leafguard.*needs 30 days, harvest is in 12 days/ }),
  ).toBeOnTheScreen();
  expect(app.getByRole('button', { name: /Sunshield.*Pre-harvest not checked/ })).toBeOnTheScreen();
});

test('editing one line of 60 renders only that line again', async () => {
  const clinic = await createClinicWithFarmer();
  const lines = Array.from({ length: 60 }, (_, index) =>
    buildPrescriptionLine({
      variantId: clinic.variants[0].id,
      dose: String(index + 1),
      scheduledDate: getDateFromToday(index % 20),
    }),
  );
  const app = await openStoredVisit(clinic, lines);
  await app.press(/Leafguard, 7 ml per L/);
  // React gives a host element a new props object each time its parent renders it.
  const listTextProps = () =>
    app
      .getAllByText(/^\d+ ml per L$|^Spray · separately$/, { includeHiddenElements: true })
      .map((text) => text.props);
  const previousProps = new Set(listTextProps());

  await app.fillField('Dose', '99');
  await app.press('Update');
  await app.findByText('99 ml per L');

  const renderedProps = listTextProps().filter((props) => !previousProps.has(props));
  expect(renderedProps.map((props) => props.children)).toEqual(['99 ml per L']);
});

test('a full schedule refuses another product', async () => {
  const clinic = await createClinicWithFarmer();
  const lines = Array.from({ length: MAX_LINE_COUNT }, () =>
    buildPrescriptionLine({ variantId: clinic.variants[0].id, mixGroup: 1 }),
  );
  const app = await openStoredVisit(clinic, lines);

  await app.press('Add product');

  expect(await app.findByText(/holds at most 300 products/)).toBeOnTheScreen();
});
