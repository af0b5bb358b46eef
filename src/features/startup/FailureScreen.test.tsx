import migrations from '@/database/migrations/bundle.json';
import * as profileCard from '@/features/more/ProfileCard';
import { runWrite } from '@/sync/writer';

import { renderApp, type TestApp } from '../../../tests/support/app';
import { buildFarmer } from '../../../tests/support/builders';
import { registerCleanup } from '../../../tests/support/cleanup';
import { createTestClinic } from '../../../tests/support/clinic';
import { openTestPhone } from '../../../tests/support/phone';

beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());

/** Returns an offline device that holds the only copy of a farmer. */
async function createDeviceWithUnsentFarmer() {
  const phone = await openTestPhone((await createTestClinic()).consultant);
  await runWrite(phone, (writer) => writer.save('farmer', buildFarmer({ name: 'Ramesh Patil' })));
  phone.device.setOnline(false);
  phone.device.restart();
  return phone.device;
}

async function findUnsentFarmer(app: TestApp) {
  await app.pressTab('Farmers');
  return app.findByRole('button', { name: /^Ramesh Patil.*Pending/ });
}

test('a failed migration is explained, and a retry finds the saved work', async () => {
  const device = await createDeviceWithUnsentFarmer();
  migrations.push('CREATE TABLE "soilTests" ("id" text);');
  registerCleanup(() => void migrations.pop());
  device.sqlite.failStatements(/soilTests/);

  const app = renderApp(device);
  expect(await app.findByText('Baagmitra couldn’t open your records')).toBeOnTheScreen();
  device.sqlite.failStatements(null);
  await app.press('Try again');

  expect(await findUnsentFarmer(app)).toBeOnTheScreen();
});

test('a render error is explained, and a retry finds the saved work', async () => {
  const app = renderApp(await createDeviceWithUnsentFarmer());
  const failingCard = jest.spyOn(profileCard, 'ProfileCard').mockImplementation(() => {
    throw new Error('ProfileCard failed to render.');
  });

  await app.pressTab('More');
  expect(await app.findByText('Something went wrong')).toBeOnTheScreen();
  failingCard.mockRestore();
  await app.press('Try again');

  expect(await findUnsentFarmer(app)).toBeOnTheScreen();
});

test('a retry reads the profile again after a failed read', async () => {
  const device = await createDeviceWithUnsentFarmer();
  device.sqlite.failStatements(/from "members"/);

  const app = renderApp(device);
  await app.findByText('Something went wrong');
  device.sqlite.failStatements(null);
  await app.press('Try again');

  expect(await findUnsentFarmer(app)).toBeOnTheScreen();
});
