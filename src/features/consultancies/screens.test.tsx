import type { Consultancy } from '@/domain/records';

import { openSignedInApp } from '../../../tests/support/app';
import {
  buildConsultancy,
  buildFarmer,
  buildSeasonCycle,
  buildVisit,
  getDateFromToday,
} from '../../../tests/support/builders';
import { createTestClinic, type TestAccount } from '../../../tests/support/clinic';
import { openFarmer } from '../../../tests/support/farmerScreens';
import { fetchServerRecords, seedRecords } from '../../../tests/support/seed';
import { waitUntil } from '../../../tests/support/waitUntil';

let admin: TestAccount;
let farmerId: string;
let cycleId: string;

beforeEach(async () => {
  ({ admin } = await createTestClinic());
  const farmer = buildFarmer({ name: 'Ramesh Patil' });
  const cycle = buildSeasonCycle({
    farmerId: farmer.id,
    label: 'Ambe bahar',
    expectedHarvestDate: getDateFromToday(120),
  });
  farmerId = farmer.id;
  cycleId = cycle.id;
  await seedRecords(admin, { farmer: [farmer], seasonCycle: [cycle] });
});

async function openFarmerDetail() {
  const app = await openSignedInApp(admin);
  await openFarmer(app);
  return app;
}

/** The consultancy has one done visit. */
async function openConsultancyDetail(fields: Partial<Consultancy>) {
  const consultancy = buildConsultancy({ farmerId, cycleId, ...fields });
  const visit = buildVisit({ farmerId, memberId: admin.id, consultancyId: consultancy.id });
  await seedRecords(admin, { consultancy: [consultancy], visit: [visit] });
  const app = await openFarmerDetail();
  await app.press('Consultancies, 1');
  await app.press(/^Ambe bahar, /);
  await app.findByText('Agreed fee');
  return app;
}

function waitForServerConsultancy(fields: Partial<Consultancy>) {
  return waitUntil(async () =>
    expect(await fetchServerRecords(admin, 'consultancy')).toMatchObject([fields]),
  );
}

test('a new consultancy takes the active cycle and runs to its harvest', async () => {
  const app = await openFarmerDetail();
  await app.press(/Add consultancy/);

  await app.fillField('Agreed fee', '24,000');
  await app.fillField('Visits included', '12');
  await app.press('Save');

  expect(await app.findByRole('button', { name: 'Bill the fee' })).toBeOnTheScreen();
  await waitForServerConsultancy({
    cycleId,
    endDate: getDateFromToday(120),
    fee: 24_000_00,
    visitsIncluded: 12,
  });
});

test('the farmer picker omits archived farmers', async () => {
  const others = [
    buildFarmer({ name: 'Balu More' }),
    buildFarmer({ name: 'Popat', archived: true }),
  ];
  await seedRecords(admin, { farmer: others });
  const app = await openFarmerDetail();
  await app.press(/Add consultancy/);

  await app.press('Farmer');

  await app.findByRole('button', { name: /^Balu More/ });
  expect(app.queryByRole('button', { name: /^Popat/ })).toBeNull();
});

test('a farmer created from the picker becomes the selected one', async () => {
  const app = await openFarmerDetail();
  await app.press(/Add consultancy/);
  await app.press('Farmer');
  await app.press('New farmer');

  await app.fillField('Name', 'Balu More');
  await app.press('Save');

  const value = { text: 'Balu More' };
  expect(await app.findByRole('button', { name: 'Farmer', value })).toBeOnTheScreen();
});

test('the ring shows the visits used against the visits included', async () => {
  const app = await openConsultancyDetail({ visitsIncluded: 4 });

  expect(app.getByRole('progressbar', { name: 'Visits used' })).toHaveAccessibilityValue({
    now: 25,
  });
});

test('the detail says when the allowance is reached', async () => {
  const app = await openConsultancyDetail({ visitsIncluded: 1 });

  expect(app.getByText(/Every included visit is done or planned/)).toBeOnTheScreen();
});

test('"Bill the fee" opens a bill for the fee', async () => {
  const app = await openConsultancyDetail({ fee: 24_000_00 });

  await app.press('Bill the fee');
  await app.press(/^Save/);

  await waitUntil(async () =>
    expect(await fetchServerRecords(admin, 'bill')).toMatchObject([{ farmerId, total: 24_000_00 }]),
  );
});

test('a draft becomes active from the footer', async () => {
  const app = await openConsultancyDetail({ status: 'draft' });

  await app.press('Make active');

  await waitForServerConsultancy({ status: 'active' });
});

test('a consultancy is cancelled after confirmation', async () => {
  const app = await openConsultancyDetail({});
  await app.press('More actions');
  await app.press('Cancel consultancy');
  await app.findByText('Cancel this consultancy?');

  await app.press('Cancel consultancy');

  await waitForServerConsultancy({ status: 'cancelled' });
});
