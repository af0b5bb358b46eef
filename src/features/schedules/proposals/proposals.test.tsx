import type { ScheduleTemplate, SeasonCycle } from '@/domain/records';

import {
  buildFarmer,
  buildPrescriptionLine,
  buildScheduleTemplate,
  buildSeasonCycle,
  getDateFromToday,
} from '../../../../tests/support/builders';
import {
  buildLastVisit,
  copyLastVisit,
  openVisitForm,
  saveNewVisit,
  type FarmerClinic,
} from '../../../../tests/support/scheduleScreens';
import { seedRecords } from '../../../../tests/support/seed';
import { createClinicWithFarmer } from '../../../../tests/support/visitScreens';

let clinic: FarmerClinic;

beforeEach(async () => {
  clinic = await createClinicWithFarmer();
});

function buildLine(dayCountFromToday: number, variantIndex: 0 | 1 = 0) {
  return buildPrescriptionLine({
    variantId: clinic.variants[variantIndex].id,
    scheduledDate: getDateFromToday(dayCountFromToday),
  });
}

describe('copying a visit', () => {
  async function openFormAfterVisit(lines: ReturnType<typeof buildLine>[]) {
    await seedRecords(clinic.consultant, { visit: [buildLastVisit(clinic, { lines })] });
    return openVisitForm(clinic);
  }

  test('leaves out a line that would fall before today, and says so', async () => {
    const app = await openFormAfterVisit([buildLine(-8), buildLine(-6)]);

    await app.press('Copy last visit');
    await app.findByText('1 line is left out because its date has passed.');
    await app.press('Add to schedule');

    expect((await saveNewVisit(app, clinic)).lines).toMatchObject([
      { scheduledDate: getDateFromToday(1) },
    ]);
  });

  test('flags an inactive variant and does not add it', async () => {
    await seedRecords(clinic.admin, {
      variant: [{ ...clinic.variants[0], active: false, updatedAt: new Date().toISOString() }],
    });
    const app = await openFormAfterVisit([buildLine(-7), buildLine(-7, 1)]);

    await app.press('Copy last visit');
    await app.findByText('Inactive in the catalog');
    await app.press('Add to schedule');

    expect((await saveNewVisit(app, clinic)).lines).toMatchObject([
      { variantId: clinic.variants[1].id },
    ]);
  });

  test('flags a covered day, which one press leaves out', async () => {
    const app = await openFormAfterVisit([buildLine(-7), buildLine(1)]);

    await app.press('Copy last visit');
    await app.findByText('The previous schedule covers this day');
    await app.press(/Leave out$/);
    await app.press('Add to schedule');

    expect((await saveNewVisit(app, clinic)).lines).toMatchObject([
      { scheduledDate: getDateFromToday(8) },
    ]);
  });

  test('a second time adds nothing twice', async () => {
    const app = await openFormAfterVisit([buildLine(-7)]);
    await copyLastVisit(app);

    await copyLastVisit(app);

    expect(await app.findByText('Select at least one line')).toBeOnTheScreen();
    expect(app.getByText('Already in this schedule')).toBeOnTheScreen();
  });

  test('of a farmer with another crop warns before it adds', async () => {
    const otherFarmer = buildFarmer({ name: 'Anita Shinde', crop: 'Grape' });
    const visit = buildLastVisit(clinic, { farmerId: otherFarmer.id, lines: [buildLine(-4)] });
    await seedRecords(clinic.consultant, { farmer: [otherFarmer], visit: [visit] });
    const app = await openVisitForm(clinic);

    await app.press('Copy a visit');
    await app.press(/^Anita Shinde/);
    await app.press(/Grape · 1 product$/);
    await app.findByText(/These doses are for Grape, but this farmer’s crop is Pomegranate/);
    await app.press('Add anyway');

    expect((await saveNewVisit(app, clinic)).lines).toMatchObject([
      { scheduledDate: getDateFromToday(3) },
    ]);
  });
});

describe('using a template', () => {
  /** Today is day 30 of the farmer's cycle. */
  async function openTemplatePreview(
    fields: Partial<ScheduleTemplate>,
    cycleFields: Partial<SeasonCycle> = {},
  ) {
    await seedRecords(clinic.admin, { scheduleTemplate: [buildScheduleTemplate(fields)] });
    await seedRecords(clinic.consultant, {
      seasonCycle: [buildSeasonCycle({ farmerId: clinic.farmer.id, ...cycleFields })],
    });
    const app = await openVisitForm(clinic);
    await app.press('Use template');
    await app.press(/^Flowering stage/);
    return app;
  }

  test('adds the chosen span of days, dated from the cycle', async () => {
    const lines = [29, 30, 34, 35].map((dayNumber) => {
      const { scheduledDate, ...line } = buildLine(0);
      return { ...line, dayNumber };
    });
    const app = await openTemplatePreview({ lines });

    await app.fillField('Days from the visit', '5');
    await app.press('Add to schedule');

    const visit = await saveNewVisit(app, clinic);
    expect(visit.lines.map((line) => line.scheduledDate)).toEqual([
      getDateFromToday(),
      getDateFromToday(4),
    ]);
  });

  test('explains a span without entries', async () => {
    const app = await openTemplatePreview({});
    expect(await app.findByText(/nothing on these days/)).toBeOnTheScreen();
  });

  test('explains another anchor type and another crop', async () => {
    const app = await openTemplatePreview({ crop: 'Grape', anchorType: 'pruning' });
    expect(await app.findByText(/counts days from pruning, but the season/)).toBeOnTheScreen();
    expect(app.getByText(/These doses are for Grape/)).toBeOnTheScreen();
  });

  test('compares with the farmer’s crop when the season names none', async () => {
    const app = await openTemplatePreview({ crop: 'Grape' }, { crop: '' });
    expect(await app.findByText(/but this farmer’s crop is Pomegranate/)).toBeOnTheScreen();
  });

  test('explains that it needs a season', async () => {
    const app = await openVisitForm(clinic);
    await app.press('Use template');
    expect(await app.findByText('This visit has no season')).toBeOnTheScreen();
  });

  test('offers to add the missing season', async () => {
    const app = await openVisitForm(clinic);
    await app.press('Use template');
    await app.press('Add season');
    expect(await app.findByLabelText('Season name')).toBeOnTheScreen();
  });
});
