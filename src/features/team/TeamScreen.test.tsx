import { randomUUID } from 'node:crypto';

import { replyWith } from '../../../dev/stand-ins/faults';
import { openSignedInApp, type TestApp } from '../../../tests/support/app';
import { buildFarmer, buildVisit } from '../../../tests/support/builders';
import { createTestClinic, type TestAccount } from '../../../tests/support/clinic';
import { openMoreRow } from '../../../tests/support/moreScreens';
import { openTestPhone } from '../../../tests/support/phone';
import { createAccountClient, fetchServerRecords, seedRecords } from '../../../tests/support/seed';
import { readMail } from '../../../tests/support/server';
import { waitUntil } from '../../../tests/support/waitUntil';

async function openTeam(account: TestAccount) {
  const app = await openSignedInApp(account);
  await openMoreRow(app, 'Team');
  return app;
}

async function runConfirmedAction(app: TestApp, rowName: RegExp, action: string) {
  await app.press(rowName);
  await app.press(action);
  await app.findByRole('heading', { name: /\?$/ });
  await app.press(action);
}

async function submitInvitation(app: TestApp, email: string) {
  await app.press('Invite member');
  await app.fillField('Name', 'Meera Kulkarni');
  await app.fillField('Email', email);
  await app.press('Send invitation');
}

async function openTeamWithInvitation() {
  const { admin } = await createTestClinic();
  const email = `${randomUUID()}@example.com`;
  await createAccountClient(admin).post('/team/invitations', { name: 'Meera Kulkarni', email });
  return { email, app: await openTeam(admin) };
}

function findRow(app: TestApp, name: RegExp) {
  return app.findByRole('button', { name });
}

test('an admin sees each member’s role and last sync', async () => {
  const { admin, consultant } = await createTestClinic();
  await openTestPhone(consultant);

  const app = await openTeam(admin);

  expect(await findRow(app, /^Vikram Pawar, Consultant, Synced/)).toBeOnTheScreen();
  expect(await findRow(app, /^Imran Shaikh, Consultant, Has not synced yet/)).toBeOnTheScreen();
});

describe('invitations', () => {
  test('an invitation is mailed and listed', async () => {
    const app = await openTeam((await createTestClinic()).admin);
    const email = `${randomUUID()}@example.com`;

    await submitInvitation(app, email);

    expect(await findRow(app, /^Meera Kulkarni/)).toBeOnTheScreen();
    expect(await readMail(email)).toHaveLength(1);
  });

  test('a member’s email is refused', async () => {
    const { admin, consultant } = await createTestClinic();
    const app = await openTeam(admin);

    await submitInvitation(app, consultant.email);

    expect(await app.findByText('This email already has an account')).toBeOnTheScreen();
  });

  test('Invite again mails a second code', async () => {
    const { app, email } = await openTeamWithInvitation();

    await app.press(/^Meera Kulkarni/);
    await app.press('Invite again');

    await app.findByText('Invitation sent to Meera Kulkarni');
    expect(await readMail(email)).toHaveLength(2);
  });

  test('a revoked invitation leaves the list', async () => {
    const { app, email } = await openTeamWithInvitation();

    await runConfirmedAction(app, /^Meera Kulkarni/, 'Revoke invitation');

    await app.findByText('Invitation revoked');
    await waitUntil(() => expect(app.queryByText(email)).not.toBeOnTheScreen());
  });
});

describe('members', () => {
  test('a consultant becomes an admin', async () => {
    const app = await openTeam((await createTestClinic()).admin);

    await runConfirmedAction(app, /^Vikram Pawar/, 'Make admin');

    expect(await findRow(app, /^Vikram Pawar, Admin/)).toBeOnTheScreen();
  });

  test('the last admin cannot become a consultant', async () => {
    const app = await openTeam((await createTestClinic()).admin);

    await runConfirmedAction(app, /^Sneha Joshi \(you\)/, 'Make consultant');

    expect(await app.findByText(/^The clinic needs an admin/)).toBeOnTheScreen();
  });

  test('a deactivated member can be reactivated', async () => {
    const app = await openTeam((await createTestClinic()).admin);
    await runConfirmedAction(app, /^Vikram Pawar, Consultant/, 'Deactivate');

    await runConfirmedAction(app, /^Vikram Pawar, Deactivated/, 'Reactivate');

    await app.findByText('Vikram Pawar is active again');
    expect(await findRow(app, /^Vikram Pawar, Consultant/)).toBeOnTheScreen();
  });

  test('ending a member’s sessions signs their phone out', async () => {
    const { admin, consultant } = await createTestClinic();
    const lostPhone = await openTestPhone(consultant);
    const app = await openTeam(admin);

    await runConfirmedAction(app, /^Vikram Pawar/, 'Sign out of all phones');

    await app.findByText('Vikram Pawar is signed out');
    await lostPhone.sync();
    expect(lostPhone.isSessionExpired()).toBe(true);
  });

  test('a transfer moves the farmers and planned visits to a colleague', async () => {
    const { admin, consultant, colleague } = await createTestClinic();
    const farmer = buildFarmer();
    const visit = buildVisit({ farmerId: farmer.id, memberId: consultant.id, status: 'planned' });
    await seedRecords(consultant, { farmer: [farmer], visit: [visit] });
    const app = await openTeam(admin);

    await app.press(/^Vikram Pawar/);
    await app.press('Transfer farmers');
    await app.press(`Imran Shaikh, ${colleague.email}`);
    await app.press('Transfer farmers');

    expect(await app.findByText('Transferred 1 farmer and 1 planned visit')).toBeOnTheScreen();
    expect(await fetchServerRecords(colleague, 'visit')).toMatchObject([
      { memberId: colleague.id },
    ]);
  });
});

describe('the read-only list', () => {
  test('a consultant sees the members without controls', async () => {
    const app = await openTeam((await createTestClinic()).consultant);

    expect(await app.findByText('Imran Shaikh')).toBeOnTheScreen();
    expect(app.queryByRole('button', { name: /Imran Shaikh|Invite member/ })).toBeNull();
  });

  test('offline, an admin sees the stored members under a banner', async () => {
    const app = await openSignedInApp((await createTestClinic()).admin);
    app.device.setOnline(false);

    await openMoreRow(app, 'Team');

    expect(await app.findByText('Imran Shaikh')).toBeOnTheScreen();
    expect(app.getByText(/^Showing the saved list/)).toBeOnTheScreen();
  });

  test('Try again restores the controls after a server error', async () => {
    const app = await openSignedInApp((await createTestClinic()).admin);
    app.device.network.addFault('/team', replyWith(503), 1);
    await openMoreRow(app, 'Team');

    await app.press(/Try again$/);

    expect(await findRow(app, /^Imran Shaikh, Consultant/)).toBeOnTheScreen();
  });
});
