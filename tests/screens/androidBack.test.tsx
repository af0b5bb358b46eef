import { pressAndroidBack } from '../support/androidBack';
import { openSignedInApp } from '../support/app';
import { createTestClinic } from '../support/clinic';

async function openNewForm(name: string) {
  const { admin } = await createTestClinic();
  const app = await openSignedInApp(admin);
  await app.press(name);
  return app;
}

test('closes a sheet and keeps the screen behind it', async () => {
  const app = await openNewForm('New bill');
  await app.press('Farmer');
  await app.findByRole('button', { name: 'Close' });

  await pressAndroidBack();

  expect(await app.findByRole('heading', { name: 'New bill' })).toBeOnTheScreen();
});

test('asks before leaving an edited form', async () => {
  const app = await openNewForm('New farmer');
  await app.fillField('Name', 'Ramesh Patil');

  await pressAndroidBack();

  expect(await app.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('answers that question with "Keep editing"', async () => {
  const app = await openNewForm('New farmer');
  await app.fillField('Name', 'Ramesh Patil');
  await pressAndroidBack();
  await app.findByText('Discard your changes?');

  await pressAndroidBack();

  expect(await app.findByLabelText('Name')).toHaveDisplayValue('Ramesh Patil');
});

test('leaves an unedited form', async () => {
  const app = await openNewForm('New farmer');
  await app.findByLabelText('Name');

  await pressAndroidBack();

  expect(await app.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
