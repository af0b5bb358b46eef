import { fireEvent } from '@testing-library/react-native';

import { buildBill, buildFarmer } from '../../../tests/support/builders';
import { createTestClinic } from '../../../tests/support/clinic';
import { fetchServerRecords, seedRecords, updateClinic } from '../../../tests/support/seed';
import { openClinicSettings } from '../../../tests/support/settingsScreens';
import { waitUntil } from '../../../tests/support/waitUntil';

const TEMPLATE_LABEL = 'Message in English';

async function openSettingsForm(editLabel: string) {
  const clinic = await createTestClinic();
  await updateClinic(clinic.admin, { nextBillNo: 7 });
  const app = await openClinicSettings(clinic.admin);
  await app.press(editLabel);
  return { ...clinic, app };
}

test('a consultant reads the settings and has no edit control', async () => {
  const { consultant } = await createTestClinic({ hasLogo: true });
  const app = await openClinicSettings(consultant);

  expect(await app.findByText('B-1')).toBeOnTheScreen();
  expect(app.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
    'Back',
  ]);
});

test('details that an admin saves offline sync after reconnecting', async () => {
  const { admin, app } = await openSettingsForm('Edit clinic details');
  app.device.setOnline(false);

  await app.fillField('Clinic name', 'Krushi Seva');
  await app.fillField('Phone', '+91 98220 12345');
  await app.press('Blue');
  await app.press('Save');

  expect(await app.findByRole('heading', { name: 'Krushi Seva' })).toBeOnTheScreen();
  app.device.setOnline(true);
  await waitUntil(async () =>
    expect(await fetchServerRecords(admin, 'clinic')).toMatchObject([
      { name: 'Krushi Seva', phone: '9822012345', primaryColor: '#1D5A8F' },
    ]),
  );
});

test('a logo that an admin picks offline shows at once', async () => {
  const { admin } = await createTestClinic();
  const app = await openClinicSettings(admin);
  app.device.setOnline(false);

  await app.press('Add a logo');

  expect(await app.findAllByLabelText('Clinic logo')).toHaveLength(2);
});

test('an admin removes the logo after confirming', async () => {
  const { admin } = await createTestClinic({ hasLogo: true });
  const app = await openClinicSettings(admin);

  await app.press('Change the logo');
  await app.press('Remove the logo');
  await app.press('Remove');

  expect(await app.findByRole('button', { name: 'Add a logo' })).toBeOnTheScreen();
});

test('a lower bill number is an inline error', async () => {
  const { app } = await openSettingsForm('Edit bill settings');

  await app.fillField('Next bill number', '6');
  await app.press('Save');

  expect(await app.findByText('Enter 7 or more. The number cannot go down.')).toBeOnTheScreen();
});

test('raising the bill number first says how many numbers it skips', async () => {
  const { app } = await openSettingsForm('Edit bill settings');

  await app.fillField('Next bill number', '100');
  await app.press('Save');
  await app.findByText(/^This skips 93 bill numbers/);
  await app.press('Raise the number');

  await app.findByRole('button', { name: 'Edit bill settings' });
  expect(await app.findByText('B-100')).toBeOnTheScreen();
});

test('a new prefix saves although another phone made a bill while the form was open', async () => {
  const { admin, consultant, app } = await openSettingsForm('Edit bill settings');
  await app.fillField('Bill prefix', 'GV/');
  const farmer = buildFarmer();
  await seedRecords(consultant, { farmer: [farmer], bill: [buildBill({ farmerId: farmer.id })] });
  app.device.setForeground(false);
  app.device.setForeground(true);
  await app.findByText('GV/8');

  await app.press('Save');

  await waitUntil(async () =>
    expect(await fetchServerRecords(admin, 'clinic')).toMatchObject([
      { billPrefix: 'GV/', nextBillNo: 8 },
    ]),
  );
});

test('choosing another currency says that amounts are not converted', async () => {
  const { app } = await openSettingsForm('Edit bill settings');

  await app.press(/^Currency/);
  await app.press('Nepalese rupee (NPR)');

  expect(await app.findByText(/^Amounts are not converted/)).toBeOnTheScreen();
});

test('an unknown placeholder is an inline error as soon as it is typed', async () => {
  const { app } = await openSettingsForm('Edit the reminder');

  await app.fillField(TEMPLATE_LABEL, 'Dear {name}');

  expect(await app.findByText(/^The app cannot fill in \{name\}/)).toBeOnTheScreen();
});

test('a placeholder is inserted at the caret', async () => {
  const { app } = await openSettingsForm('Edit the reminder');
  await app.fillField(TEMPLATE_LABEL, 'Please pay  soon');
  const input = app.getByLabelText(TEMPLATE_LABEL);
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 11, end: 11 } } });

  await app.press('Balance');

  expect(await app.findByText('Please pay ₹1,170.00 soon')).toBeOnTheScreen();
});

test('the reminder is edited in the language that is selected', async () => {
  const { admin } = await createTestClinic();
  const app = await openClinicSettings(admin);
  await app.findByText('Payment reminder');
  await app.press('मराठी');

  await app.press('Edit the reminder');
  await app.fillField('Message in मराठी', 'बाकी {balance}');
  await app.press('Save');

  await waitUntil(async () =>
    expect(await fetchServerRecords(admin, 'clinic')).toMatchObject([
      { reminderTemplate: '', reminderTemplateMarathi: 'बाकी {balance}' },
    ]),
  );
});
