import dayjs from 'dayjs';

import type { Farmer, Visit } from '@/domain/records';

import { openSignedInApp, type TestApp } from './app';
import { buildVisit } from './builders';
import type { TestClinic } from './clinic';
import { fetchServerRecords } from './seed';
import { openNewVisit } from './visitScreens';
import { waitUntil } from './waitUntil';

export type FarmerClinic = TestClinic & { farmer: Farmer };

/** A done visit by the consultant, seven days ago. */
export function buildLastVisit(clinic: FarmerClinic, fields: Partial<Visit>): Visit {
  return buildVisit({
    farmerId: clinic.farmer.id,
    memberId: clinic.consultant.id,
    scheduledAt: dayjs().subtract(7, 'day').toISOString(),
    ...fields,
  });
}

export async function openVisitForm(clinic: FarmerClinic): Promise<TestApp> {
  const app = await openSignedInApp(clinic.consultant);
  await openNewVisit(app);
  return app;
}

export async function copyLastVisit(app: TestApp): Promise<void> {
  await app.press('Copy last visit');
  await app.press('Add to schedule');
}

/** Enters 2.5 ml per L of Leafguard as a spray, and leaves the sheet open. */
export async function enterLeafguardLine(app: TestApp): Promise<void> {
  await app.press('Add product');
  await app.press(/Leafguard/);
  await app.fillField('Dose', '2.5');
  await app.press('ml');
  await app.press('per L');
  await app.press('Spray');
}

/** Saves the open form, and returns the visit as the server then holds it. */
export async function saveNewVisit(app: TestApp, clinic: FarmerClinic): Promise<Visit> {
  const storedVisits = await fetchServerRecords(clinic.consultant, 'visit');
  const storedIds = storedVisits.map((visit) => visit.id);
  await app.press('Save');
  let newVisits: Visit[] = [];
  await waitUntil(async () => {
    const visits = await fetchServerRecords(clinic.consultant, 'visit');
    newVisits = visits.filter((visit) => !storedIds.includes(visit.id));
    expect(newVisits).toHaveLength(1);
  });
  return newVisits[0] as Visit;
}
