/** The steps of a clinic's first day, each through the screens that its user sees. */
import { renderApp, type TestApp } from './app';
import { fillLine } from './billScreens';
import { getDateFromToday } from './builders';
import { createTestDevice } from './device';
import { openMoreRow } from './moreScreens';
import { readMailedCode } from './server';

/** Starts and ends on Home. */
export async function setUpClinic(app: TestApp): Promise<void> {
  await app.press(/^Add your clinic’s details/);
  await app.press('Edit clinic details');
  await app.fillField('Address', 'Market Yard Road, Sangola');
  await app.press('Save');
  await app.press('Edit bill settings');
  await app.fillField('UPI ID', 'greenvalley@bank');
  await app.press('Save');
  await app.findByRole('heading', { name: 'Clinic settings' });
  await app.press('Back');

  await app.press(/^Add your products/);
  await app.press('New product');
  await app.fillField('Product name', 'Neem oil');
  await app.fillField('Type', 'Biological');
  await app.press('Save');
  await app.findByRole('heading', { name: 'Catalog' });
  await app.press('Back');
}

/** Returns the app of the invited consultant, signed in. */
export async function inviteConsultant(
  adminApp: TestApp,
  apiUrl: string,
  email: string,
): Promise<TestApp> {
  await openMoreRow(adminApp, 'Team');
  await adminApp.press('Invite member');
  await adminApp.fillField('Name', 'Meera Kulkarni');
  await adminApp.fillField('Email', email);
  await adminApp.press('Send invitation');
  await adminApp.findByText('Invitation sent to Meera Kulkarni');
  await adminApp.press('Back');

  const app = renderApp(createTestDevice({ apiUrl }));
  await app.press('I have an invitation code');
  await app.fillField('Email', email);
  await app.fillField('6-digit code', await readMailedCode(email));
  await app.fillField('New password', 'monsoon-orchard');
  await app.press('Join and sign in');
  await app.findByText('Namaste, Meera');
  return app;
}

/** Gives the consultant Ramesh Patil, who owes 2,000.00. Balu Gaikwad, who owes 750.00, is not theirs. */
export async function importFarmers(app: TestApp, consultantEmail: string): Promise<void> {
  const rows = [
    'Name,Phone,Crop,Area,Consultant email,Opening balance,Balance date',
    `Ramesh Patil,9876543210,Pomegranate,4.5,${consultantEmail},2000,31/03/2021`,
    'Balu Gaikwad,9822012345,Grape,2,,750,31/03/2021',
  ];
  await app.pressTab('Home');
  await app.press(/^Add your farmers/);
  await app.press('Import from a spreadsheet');
  app.device.documentPicker.queueFile('Farmers.csv', rows.join('\n'));
  await app.press('Choose a file');
  await app.press('Import 2 farmers');
  await app.findByText('2 farmers imported');
  await app.press('Done');
}

/** Starts and ends on Farmer Detail, as do the steps below. Today becomes day 42. */
export async function startSeason(app: TestApp): Promise<void> {
  await app.press('Start');
  await app.fillField('Season name', 'Ambe bahar');
  app.device.datePicker.queueDate(getDateFromToday(-42));
  await app.press('Defoliation date');
  await app.findByText('Today is day 42');
  await app.press('Save');
  await app.findByRole('button', { name: /^Current season: Ambe bahar/ });
}

/** Prescribes 200 ml of Neem oil per acre, with a photo. */
export async function recordAndShareVisit(app: TestApp): Promise<void> {
  await app.press('New visit');
  await app.fillField('Observations', 'Thrips on the new flush');
  await app.press('Add product');
  await app.press(/^Neem oil/);
  await app.fillField('Dose', '200');
  await app.press('ml');
  await app.press('per acre');
  await app.press('Spray');
  await app.press('Add to schedule');
  await app.press('Confirm');
  await app.press('Camera');
  await app.findByRole('button', { name: 'Photo 1' });
  await app.press('Save and share');
  await app.findByText(/^PDF made/);
  await app.press('Back');
}

export async function createBill(app: TestApp, rate: string): Promise<void> {
  await app.press('New bill');
  await fillLine(app, { description: 'Field visit', qty: '1', rate });
  await app.press('Save bill');
  await app.findByRole('heading', { name: /^DRAFT-/ });
  await app.press('Back');
}

export async function receivePayment(app: TestApp, amount: string): Promise<void> {
  await app.press(/^Outstanding/);
  await app.press('Receive payment');
  await app.fillField('Amount', amount);
  await app.press('Save payment');
  await app.press('Share receipt');
}
