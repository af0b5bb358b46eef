import { openSignedInApp, renderApp, signIn } from './app';
import { createTestClinic } from './clinic';
import { createTestDevice } from './device';

test('each of two apps in one test receives only its own presses', async () => {
  const { apiUrl, admin, consultant } = await createTestClinic();
  const adminApp = renderApp(createTestDevice({ apiUrl }));
  const consultantApp = await openSignedInApp(consultant);

  await signIn(adminApp, admin);
  await adminApp.pressTab('More');
  await adminApp.press('Sign out');

  expect(await adminApp.findByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  expect(consultantApp.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('a restarted app reopens its session offline', async () => {
  const { consultant } = await createTestClinic({ hasLogo: true });
  const app = await openSignedInApp(consultant);
  app.device.setOnline(false);

  app.restart();

  expect(await app.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
});
