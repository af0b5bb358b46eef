import type { Farmer } from '@/domain/records';

import type { TestApp } from './app';
import { buildFarmer } from './builders';
import { createTestClinic, type TestClinic } from './clinic';
import { openFarmer } from './farmerScreens';
import { seedRecords } from './seed';

/** Creates a clinic with a catalog, whose consultant has the farmer Ramesh Patil. */
export async function createClinicWithFarmer(
  fields: Partial<Farmer> = {},
  { hasLogo = false } = {},
): Promise<TestClinic & { farmer: Farmer }> {
  const clinic = await createTestClinic({ hasCatalog: true, hasLogo });
  const farmer = buildFarmer(fields);
  await seedRecords(clinic.consultant, { farmer: [farmer] });
  return { ...clinic, farmer };
}

/** Opens the Visit Form for Ramesh Patil. */
export async function openNewVisit(app: TestApp): Promise<void> {
  await openFarmer(app);
  await app.findByRole('heading', { name: 'Farmer' });
  await app.press('New visit');
  await app.findByLabelText('Observations');
}

/** Opens Ramesh Patil's visit of today. */
export async function openVisitOfToday(app: TestApp): Promise<void> {
  await openFarmer(app);
  await app.press(/^Today · /);
  await app.findByRole('heading', { name: 'Visit' });
}
