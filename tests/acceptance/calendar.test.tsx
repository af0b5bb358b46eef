import { openSignedInApp } from '../support/app';
import { buildFarmer, buildVisit } from '../support/builders';
import { createTestClinic } from '../support/clinic';
import { seedRecords } from '../support/seed';

test("acceptance 11: three days show dots, and tapping one lists only that day's visits", async () => {
  const { admin } = await createTestClinic();
  const daysByFarmer = { 'Ramesh Patil': 3, 'Sunita More': 10, 'Balu Gaikwad': 24 };
  for (const [name, day] of Object.entries(daysByFarmer)) {
    const farmer = buildFarmer({ name });
    const scheduledAt = new Date(2026, 5, day, 10, 30).toISOString();
    const visit = buildVisit({ farmerId: farmer.id, memberId: admin.id, scheduledAt });
    await seedRecords(admin, { farmer: [farmer], visit: [visit] });
  }
  const app = await openSignedInApp(admin);
  app.device.clock.setNow(new Date(2026, 5, 15, 12));
  app.restart();

  await app.pressTab('Calendar');

  const markedDays = await app.findAllByLabelText(/has visits$/);
  expect(markedDays.map((day) => day.props.accessibilityLabel)).toEqual([
    'Wednesday, 3 June, has visits',
    'Wednesday, 10 June, has visits',
    'Wednesday, 24 June, has visits',
  ]);

  await app.press(/10 June/);

  expect(await app.findByText('Sunita More')).toBeOnTheScreen();
  expect(app.queryByText(/Ramesh Patil|Balu Gaikwad/)).toBeNull();
});
