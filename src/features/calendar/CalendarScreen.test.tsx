import { fireEvent } from '@testing-library/react-native';

import { getLocalDate } from '@/domain/dates';

import { openSignedInApp } from '../../../tests/support/app';
import { buildFarmer, buildVisit } from '../../../tests/support/builders';
import { createTestClinic, type TestAccount } from '../../../tests/support/clinic';
import { fetchServerRecords, seedRecords } from '../../../tests/support/seed';
import { waitUntil } from '../../../tests/support/waitUntil';

let admin: TestAccount;
let consultant: TestAccount;

beforeEach(async () => {
  ({ admin, consultant } = await createTestClinic());
  const scheduledAt = new Date(2026, 5, 15, 10, 30).toISOString();
  for (const [account, name] of [
    [admin, 'Ramesh Patil'],
    [consultant, 'Sunita More'],
  ] as const) {
    const farmer = buildFarmer({ name });
    const visit = buildVisit({ farmerId: farmer.id, memberId: account.id, scheduledAt });
    await seedRecords(account, { farmer: [farmer], visit: [visit] });
  }
});

/** The device's date is Monday, 15 June 2026. */
async function openCalendar(account = admin) {
  const app = await openSignedInApp(account);
  app.device.clock.setNow(new Date(2026, 5, 15, 12));
  app.restart();
  await app.pressTab('Calendar');
  await app.findByText('June 2026');
  return app;
}

test('an empty day offers a new visit on that day', async () => {
  const app = await openCalendar();
  await app.press('Next month');

  await app.press('New visit on 15 Jul');
  await app.press(/^Farmer/);
  await app.press(/^Ramesh Patil/);
  await app.press('Save');

  await waitUntil(async () => {
    const visits = await fetchServerRecords(admin, 'visit');
    expect(visits.map((visit) => getLocalDate(visit.scheduledAt))).toContain('2026-07-15');
  });
});

test('"Go to today" returns from another month', async () => {
  const app = await openCalendar();
  await app.press('Previous month');
  await app.findByText('May 2026');

  await app.press('Go to today');

  expect(await app.findByLabelText('Today, Monday, 15 June, has visits')).toBeChecked();
});

test('scrolling the list collapses the month to the selected week', async () => {
  const app = await openCalendar();
  const visitCard = await app.findByText('Ramesh Patil');
  fireEvent(app.getByLabelText(/ 1 June/), 'layout', { nativeEvent: { layout: { height: 240 } } });

  fireEvent.scroll(visitCard, { nativeEvent: { contentOffset: { x: 0, y: 300 } } });

  await waitUntil(() => expect(app.getAllByRole('radio')).toHaveLength(7));
  expect(app.getByLabelText(/Sunday, 21 June/)).toBeOnTheScreen();
});

test("an admin filters the day to one consultant's visits", async () => {
  const app = await openCalendar();
  await app.findByText('Ramesh Patil');

  await app.press('Consultant: All consultants');
  await app.press(/^Vikram Pawar/);

  await app.findByLabelText('Consultant: Vikram Pawar');
  await waitUntil(() => expect(app.queryByText('Ramesh Patil')).not.toBeOnTheScreen());
  expect(await app.findByText('Sunita More')).toBeOnTheScreen();
});

test('a consultant gets no consultant filter', async () => {
  const app = await openCalendar(consultant);
  await app.findByText('Sunita More');
  expect(app.queryByText('All consultants')).toBeNull();
});
