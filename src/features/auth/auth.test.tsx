import { randomUUID } from 'node:crypto';

import { dropRequest } from '../../../dev/stand-ins/faults';
import { openSignedInApp, renderApp, signIn, type TestApp } from '../../../tests/support/app';
import { createTestClinic } from '../../../tests/support/clinic';
import { createTestDevice } from '../../../tests/support/device';
import { openMoreRow } from '../../../tests/support/moreScreens';
import { openTestPhone } from '../../../tests/support/phone';
import { createAccountClient } from '../../../tests/support/seed';
import { endSessions, readMail, readMailedCode } from '../../../tests/support/server';

const NEW_PASSWORD = 'guava-harvest';

async function openSignIn() {
  const clinic = await createTestClinic();
  return { ...clinic, app: renderApp(createTestDevice({ apiUrl: clinic.apiUrl })) };
}

async function submitSignIn(app: TestApp, email: string, password: string) {
  await app.fillField('Email', email);
  await app.fillField('Password', password);
  await app.press('Sign in');
}

function findTabs(app: TestApp) {
  return app.findByRole('tab', { name: 'More' });
}

describe('Sign In', () => {
  test('a wrong password is reported and the email is kept', async () => {
    const { app, admin } = await openSignIn();

    await submitSignIn(app, admin.email, 'wrong-password');

    expect(await app.findByText('Wrong email or password')).toBeOnTheScreen();
    expect(app.getByLabelText('Email')).toHaveDisplayValue(admin.email);
  });

  test('an unreachable server is reported as no connection', async () => {
    const app = renderApp(createTestDevice());

    await submitSignIn(app, 'sneha@example.com', 'pomegranate-season');

    expect(await app.findByText('No connection')).toBeOnTheScreen();
  });

  test('empty fields are reported without a request', async () => {
    const app = renderApp(createTestDevice());

    await app.press('Sign in');

    expect(await app.findByText('Enter your password')).toBeOnTheScreen();
    expect(app.device.network.getRequests('/auth')).toEqual([]);
  });

  test('an ended session leads to Sign In with an explanation', async () => {
    const { consultant } = await createTestClinic();
    const app = await openSignedInApp(consultant);

    await endSessions(consultant);
    app.restart();

    expect(
      await app.findByText(/^Please sign in again. Your unsent work is safe/),
    ).toBeOnTheScreen();
    expect(app.getByLabelText('Email')).toHaveDisplayValue(consultant.email);
  });
});

describe('password reset', () => {
  async function requestCode() {
    const { app, consultant } = await openSignIn();
    await app.fillField('Email', consultant.email);
    await app.press('Forgot password');
    await app.press('Send code');
    await app.findByText('Check your email');
    return { app, consultant, code: await readMailedCode(consultant.email) };
  }

  async function submitReset(app: TestApp, code: string, password: string) {
    await app.fillField('6-digit code', code);
    await app.fillField('New password', password);
    await app.press('Save and sign in');
  }

  test('the mailed code sets the password and signs in', async () => {
    const { app, consultant, code } = await requestCode();

    await submitReset(app, code, NEW_PASSWORD);

    expect(await findTabs(app)).toBeOnTheScreen();
    const phone = await openTestPhone({ ...consultant, password: NEW_PASSWORD });
    expect(phone.memberId).toBe(consultant.id);
  });

  test('a wrong code is reported', async () => {
    const { app, code } = await requestCode();

    await submitReset(app, code === '000000' ? '111111' : '000000', NEW_PASSWORD);

    expect(await app.findByText('This code is wrong or has expired')).toBeOnTheScreen();
  });

  test('a common password is refused and the code stays usable', async () => {
    const { app, code } = await requestCode();
    await submitReset(app, code, 'password123');
    await app.findByText(/too easy to guess/);

    await submitReset(app, code, NEW_PASSWORD);

    expect(await findTabs(app)).toBeOnTheScreen();
  });

  test('a new code can be requested only after the countdown', async () => {
    const { app, consultant } = await requestCode();
    expect(app.queryByRole('button', { name: 'Resend code' })).toBeNull();

    await app.device.clock.advance(60_000);
    await app.press('Resend code');

    expect(await app.findByText(/^Resend in \d+ s$/)).toBeOnTheScreen();
    expect(await readMail(consultant.email)).toHaveLength(2);
  });
});

test('an invited consultant joins with the mailed code', async () => {
  const { app, admin } = await openSignIn();
  const email = `${randomUUID()}@example.com`;
  await createAccountClient(admin).post('/team/invitations', { name: 'Meera Kulkarni', email });

  await app.press('I have an invitation code');
  await app.fillField('Email', email);
  await app.fillField('6-digit code', await readMailedCode(email));
  await app.fillField('New password', NEW_PASSWORD);
  await app.press('Join and sign in');

  await app.pressTab('More');
  expect(await app.findByText('Consultant · Green Valley Agri Clinic')).toBeOnTheScreen();
});

describe('Change password', () => {
  async function submitChange(app: TestApp, currentPassword: string) {
    await openMoreRow(app, 'Change password');
    await app.fillField('Current password', currentPassword);
    await app.fillField('New password', NEW_PASSWORD);
    await app.press('Save');
  }

  test('the new password signs in', async () => {
    const { consultant, apiUrl } = await createTestClinic();
    const app = await openSignedInApp(consultant);

    await submitChange(app, consultant.password);
    await app.findByText('Password changed');

    const secondApp = renderApp(createTestDevice({ apiUrl }));
    await signIn(secondApp, { ...consultant, password: NEW_PASSWORD });
    expect(await findTabs(secondApp)).toBeOnTheScreen();
  });

  test('a wrong current password is reported', async () => {
    const app = await openSignedInApp((await createTestClinic()).consultant);

    await submitChange(app, 'wrong-password');

    expect(await app.findByText('This is not your current password')).toBeOnTheScreen();
  });

  test('a request without a connection keeps what was typed', async () => {
    const { consultant } = await createTestClinic();
    const app = await openSignedInApp(consultant);
    app.device.network.addFault('/auth/change-password', dropRequest);

    await submitChange(app, consultant.password);

    expect(await app.findByText('No connection')).toBeOnTheScreen();
    expect(app.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
  });
});
