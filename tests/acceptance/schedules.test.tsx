import { fireEvent } from '@testing-library/react-native';

import { buildPrescriptionLine, getDateFromToday } from '../support/builders';
import { buildLastVisit, openVisitForm, saveNewVisit } from '../support/scheduleScreens';
import { seedRecords } from '../support/seed';
import { createClinicWithFarmer } from '../support/visitScreens';

const DOSAGE = { dose: '250', unit: 'g', doseBasis: '100L', method: 'drench' } as const;

async function openFormAfterPrescription() {
  const clinic = await createClinicWithFarmer();
  const variantId = clinic.variants[1].id;
  const line = buildPrescriptionLine({ ...DOSAGE, variantId, scheduledDate: getDateFromToday(-5) });
  await seedRecords(clinic.consultant, { visit: [buildLastVisit(clinic, { lines: [line] })] });
  return { clinic, variantId, app: await openVisitForm(clinic) };
}

afterEach(() => jest.restoreAllMocks());

test('a product that was prescribed before is added in 4 taps', async () => {
  const { app, clinic, variantId } = await openFormAfterPrescription();
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await app.press('Add product');
  await app.press(/Sunshield.*Used recently/);
  await app.press(/^Use the last prescribed dose, 250 g per 100 L · Drench/);
  await app.press('Add to schedule');

  expect(pressSpy).toHaveBeenCalledTimes(4);
  const { lines } = await saveNewVisit(app, clinic);
  expect(lines).toMatchObject([{ ...DOSAGE, variantId, scheduledDate: getDateFromToday() }]);
});

test('the last visit is copied in 2 taps, with its dates shifted', async () => {
  const { app, clinic, variantId } = await openFormAfterPrescription();
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await app.press('Copy last visit');
  await app.press('Add to schedule');

  expect(pressSpy).toHaveBeenCalledTimes(2);
  const { lines } = await saveNewVisit(app, clinic);
  expect(lines).toMatchObject([{ ...DOSAGE, variantId, scheduledDate: getDateFromToday(2) }]);
});
