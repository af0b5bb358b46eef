import { i18n } from '@/i18n';
import { runWrite } from '@/sync/writer';

import { openSignedInApp, renderApp } from '../../../tests/support/app';
import { buildFarmer } from '../../../tests/support/builders';
import { createTestClinic } from '../../../tests/support/clinic';
import { openMoreRow } from '../../../tests/support/moreScreens';
import { openTestPhone } from '../../../tests/support/phone';
import { waitUntil } from '../../../tests/support/waitUntil';

test('choosing a language translates the app', async () => {
  const app = await openSignedInApp((await createTestClinic()).consultant);

  await openMoreRow(app, 'मराठी');

  expect(await app.findByRole('button', { name: 'साइन आउट' })).toBeOnTheScreen();
});

test('the chosen language survives a restart', async () => {
  const app = await openSignedInApp((await createTestClinic()).consultant);
  await openMoreRow(app, 'हिन्दी');
  await waitUntil(() => expect(app.device.secureStorage.get('language')).toBe('hi'));
  // A new process starts in English.
  await i18n.changeLanguage('en');

  app.restart();

  expect(await app.findByRole('tab', { name: 'किसान' })).toBeOnTheScreen();
});

test('a consultant is offered neither the sync log nor the import', async () => {
  const app = await openSignedInApp((await createTestClinic()).consultant);

  await app.pressTab('More');

  await app.findByRole('button', { name: 'Sign out' });
  expect(app.queryByRole('button', { name: /^(Sync log|Import)/ })).toBeNull();
});

test('Sign out warns about unsent work', async () => {
  const phone = await openTestPhone((await createTestClinic()).consultant);
  await runWrite(phone, (writer) => writer.save('farmer', buildFarmer()));
  phone.device.setOnline(false);
  phone.device.restart();
  const app = renderApp(phone.device);

  await openMoreRow(app, 'Sign out');

  expect(await app.findByText(/^1 change has not been sent/)).toBeOnTheScreen();
});

test('a confirmed Sign out leads to Sign In', async () => {
  const app = await openSignedInApp((await createTestClinic()).consultant);
  await openMoreRow(app, 'Sign out');
  await app.findByText('Sign out?');

  await app.press('Sign out');

  expect(await app.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
