/** Exercises the sheets of a form through the Visit Form and the Template Form of the real app. */
import { openSignedInApp, type TestApp } from '../../tests/support/app';
import { killAndContinueDraft, waitForStoredDrafts } from '../../tests/support/drafts';
import {
  enterLeafguardLine,
  openVisitForm,
  saveNewVisit,
  type FarmerClinic,
} from '../../tests/support/scheduleScreens';
import { createClinicWithFarmer } from '../../tests/support/visitScreens';

const LINE_DRAFT = { sheet: { values: { dose: '2.5', method: 'spray' } } };

let clinic: FarmerClinic;

beforeEach(async () => {
  clinic = await createClinicWithFarmer();
});

async function openFormWithUnconfirmedLine(): Promise<TestApp> {
  const app = await openVisitForm(clinic);
  await enterLeafguardLine(app);
  return app;
}

async function discardSheet(app: TestApp): Promise<void> {
  await app.press('Close');
  await app.press('Discard');
}

describe('after a kill', () => {
  test('a line returns in its sheet, and joins the visit once it is confirmed', async () => {
    const app = await openFormWithUnconfirmedLine();
    await killAndContinueDraft(app, clinic.consultant, LINE_DRAFT);

    await app.press('Add to schedule');

    expect((await saveNewVisit(app, clinic)).lines).toMatchObject([
      { variantId: clinic.variants[0].id, dose: '2.5', unit: 'ml', doseBasis: '1L' },
    ]);
  });

  test('a dose returns with the variant that was chosen inside the sheet', async () => {
    const app = await openFormWithUnconfirmedLine();
    await app.press('Product');
    await app.press(/Sunshield/);
    await app.press('g');
    await app.fillField('Dose', '40');
    await killAndContinueDraft(app, clinic.consultant, { sheet: { values: { dose: '40' } } });

    await app.press('Add to schedule');

    expect((await saveNewVisit(app, clinic)).lines).toMatchObject([
      { variantId: clinic.variants[1].id, dose: '40', unit: 'g', doseBasis: null },
    ]);
  });

  test('a line that is never confirmed is not saved', async () => {
    const app = await openFormWithUnconfirmedLine();
    await killAndContinueDraft(app, clinic.consultant, LINE_DRAFT);

    await discardSheet(app);

    expect((await saveNewVisit(app, clinic)).lines).toEqual([]);
  });

  test('an unconfirmed edit leaves the confirmed dose as it was', async () => {
    const app = await openFormWithUnconfirmedLine();
    await app.press('Add to schedule');
    await app.press(/Leafguard, 2.5 ml per L/);
    await app.fillField('Dose', '25');
    await killAndContinueDraft(app, clinic.consultant, { sheet: { values: { dose: '25' } } });
    expect(await app.findByDisplayValue('25')).toBeOnTheScreen();

    await discardSheet(app);

    expect((await saveNewVisit(app, clinic)).lines).toMatchObject([{ dose: '2.5' }]);
  });

  test('a restored line survives a second kill', async () => {
    const app = await openFormWithUnconfirmedLine();
    await killAndContinueDraft(app, clinic.consultant, LINE_DRAFT);

    await killAndContinueDraft(app, clinic.consultant, LINE_DRAFT);

    expect(await app.findByDisplayValue('2.5')).toBeOnTheScreen();
  });

  test('the purchase figures return in their sheet', async () => {
    const app = await openFormWithUnconfirmedLine();
    await app.press('Add to schedule');
    await app.press('Enter figures');
    await app.fillField('Treated area (acres)', '3.25');

    await killAndContinueDraft(app, clinic.consultant, { sheet: { values: { area: '3.25' } } });

    expect(await app.findByDisplayValue('3.25')).toBeOnTheScreen();
  });

  test('an instruction of a template returns in its sheet', async () => {
    const app = await openSignedInApp(clinic.consultant);
    await app.pressTab('More');
    await app.press(/^Schedule templates/);
    await app.press('New template');
    await app.press('Add instruction');
    await app.fillField('Instruction', 'Thin the fruit');

    await killAndContinueDraft(app, clinic.consultant, {
      sheet: { values: { text: 'Thin the fruit' } },
    });

    expect(await app.findByDisplayValue('Thin the fruit')).toBeOnTheScreen();
  });
});

test('a discarded sheet of an unedited form leaves no draft', async () => {
  const app = await openFormWithUnconfirmedLine();
  await waitForStoredDrafts(app, clinic.consultant, [LINE_DRAFT]);

  await discardSheet(app);

  await waitForStoredDrafts(app, clinic.consultant, []);
});

test('a discarded sheet keeps the draft of the other fields', async () => {
  const app = await openVisitForm(clinic);
  await app.fillField('Observations', 'Leaf spots');
  await enterLeafguardLine(app);
  await waitForStoredDrafts(app, clinic.consultant, [LINE_DRAFT]);

  await discardSheet(app);

  await waitForStoredDrafts(app, clinic.consultant, [
    { values: { observations: 'Leaf spots' }, sheet: null },
  ]);
});

test('a confirmed line moves from the sheet’s values to the form’s', async () => {
  const app = await openFormWithUnconfirmedLine();

  await app.press('Add to schedule');

  await waitForStoredDrafts(app, clinic.consultant, [
    { values: { schedule: { lines: [{ dose: '2.5' }] } }, sheet: null },
  ]);
});
