import { randomUUID } from 'node:crypto';

import { getLocalDate } from '@/domain/dates';

import { openSignedInApp, renderApp, signIn } from '../../../tests/support/app';
import {
  buildBill,
  buildFarmer,
  buildSeasonCycle,
  buildVisit,
  getDateFromToday,
} from '../../../tests/support/builders';
import { createTestClinic, type TestAccount } from '../../../tests/support/clinic';
import { createTestDevice } from '../../../tests/support/device';
import { waitForStoredDrafts } from '../../../tests/support/drafts';
import type { RecordSet } from '../../../tests/support/recordSet';
import { fetchServerRecords, seedRecords } from '../../../tests/support/seed';
import { waitUntil } from '../../../tests/support/waitUntil';

let admin: TestAccount;
let consultant: TestAccount;
let farmerId: string;

beforeEach(async () => {
  ({ admin, consultant } = await createTestClinic());
  const farmer = buildFarmer({ name: 'Ramesh Patil', phone: '9876543210' });
  farmerId = farmer.id;
  await seedRecords(admin, { farmer: [farmer] });
});

async function openHome(records: RecordSet = {}) {
  await seedRecords(admin, records);
  return openSignedInApp(admin);
}

async function openHomeWithDraft() {
  const app = await openHome();
  await app.press('New farmer');
  await app.fillField('Name', 'Sunita More');
  await waitForStoredDrafts(app, admin, [{ values: { name: 'Sunita More' } }]);
  app.restart();
  return app;
}

test("today's visit card calls the farmer", async () => {
  const app = await openHome({ visit: [buildVisit({ farmerId, memberId: admin.id })] });

  await app.press('Call Ramesh Patil');

  await waitUntil(() =>
    expect(app.device.sharing.events).toEqual([
      { type: 'url', url: expect.stringMatching(/^tel:.*9876543210$/) },
    ]),
  );
});

test('the overdue card opens the farmers to collect from', async () => {
  const dates = { issueDate: getDateFromToday(-20), dueDate: getDateFromToday(-1) };
  const app = await openHome({
    bill: [buildBill({ farmerId, ...dates }), buildBill({ farmerId })],
  });

  await app.press('1 overdue bill, ₹1,000.00 to collect, ₹2,000.00 outstanding');

  expect(await app.findByText('Ramesh Patil')).toBeOnTheScreen();
});

test('Plan opens a planned visit to the farmer who is due', async () => {
  const app = await openHome({ seasonCycle: [buildSeasonCycle({ farmerId })] });

  await app.press('Plan a visit to Ramesh Patil');
  await app.press('Save');

  await waitUntil(async () =>
    expect(await fetchServerRecords(admin, 'visit')).toMatchObject([
      { farmerId, status: 'planned' },
    ]),
  );
});

test('Plan proposes the day after the schedule ends, as Visit Detail does', async () => {
  const instructions = [{ id: randomUUID(), scheduledDate: getDateFromToday(2), text: 'Irrigate' }];
  const app = await openHome({
    seasonCycle: [buildSeasonCycle({ farmerId })],
    visit: [buildVisit({ farmerId, memberId: admin.id, instructions })],
  });

  await app.press('Plan a visit to Ramesh Patil');
  await app.press('Save');

  await waitUntil(async () => {
    const visits = await fetchServerRecords(admin, 'visit');
    expect(visits.map((visit) => getLocalDate(visit.scheduledAt))).toContain(getDateFromToday(3));
  });
});

test('a form that was open when the app was killed continues from Home', async () => {
  const app = await openHomeWithDraft();

  await app.press('Continue: Unfinished farmer · Sunita More');

  expect(await app.findByDisplayValue('Sunita More')).toBeOnTheScreen();
});

test('a draft is discarded after confirmation', async () => {
  const app = await openHomeWithDraft();

  await app.press('Discard: Unfinished farmer · Sunita More');
  await app.press('Discard');

  await app.findByText('Draft discarded');
  await waitUntil(() => expect(app.queryByText('Unfinished farmer')).not.toBeOnTheScreen());
});

test("the admin's checklist marks the steps that are complete", async () => {
  const app = await openHome();
  expect(await app.findByLabelText('Add your farmers, Done')).toBeOnTheScreen();
  expect(app.queryByLabelText('Add your products, Done')).toBeNull();
});

test('a consultant gets no checklist', async () => {
  const farmer = buildFarmer();
  const cycle = buildSeasonCycle({ farmerId: farmer.id });
  await seedRecords(consultant, { farmer: [farmer], seasonCycle: [cycle] });
  const app = await openSignedInApp(consultant);
  await app.findByText('Due for a visit');
  expect(app.queryByText('Set up your clinic')).toBeNull();
});

test('the first sync shows a skeleton instead of an empty day', async () => {
  const device = createTestDevice({ apiUrl: admin.apiUrl });
  const hold = device.network.holdNext('reply', '/sync/changes');
  const app = renderApp(device);
  await signIn(app, admin);
  await hold.reached;

  await waitUntil(() => expect(app.queryByText('No visits today')).not.toBeOnTheScreen());
  expect(app.getByLabelText('Loading')).toBeOnTheScreen();

  hold.release();
  expect(await app.findByText('No visits today')).toBeOnTheScreen();
});
