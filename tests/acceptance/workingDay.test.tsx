import { randomUUID } from 'node:crypto';

import { renderApp, signIn } from '../support/app';
import { createTestClinic } from '../support/clinic';
import { createTestDevice } from '../support/device';
import { fetchServerRecords } from '../support/seed';
import { waitUntil } from '../support/waitUntil';
import {
  createBill,
  importFarmers,
  inviteConsultant,
  receivePayment,
  recordAndShareVisit,
  setUpClinic,
  startSeason,
} from '../support/workingDay';

const TIMEOUT_MS = 480_000;

test(
  'a new clinic works a whole day, from its setup to its report',
  async () => {
    const { admin, apiUrl } = await createTestClinic();
    const email = `${randomUUID()}@example.com`;
    const officeApp = renderApp(createTestDevice({ apiUrl }));
    await signIn(officeApp, admin);
    await setUpClinic(officeApp);
    const fieldApp = await inviteConsultant(officeApp, apiUrl, email);
    await importFarmers(officeApp, email);

    await fieldApp.pressTab('Farmers');
    await fieldApp.findByText('₹2,000 due');
    expect(fieldApp.queryByText('Balu Gaikwad')).not.toBeOnTheScreen();

    fieldApp.device.setOnline(false);
    await fieldApp.press(/^Ramesh Patil/);
    await startSeason(fieldApp);
    await recordAndShareVisit(fieldApp);
    await createBill(fieldApp, '1000');
    await receivePayment(fieldApp, '2400');

    const chat = { type: 'whatsAppChat', whatsAppNumber: '919876543210' };
    await waitUntil(() => expect(fieldApp.device.sharing.events).toMatchObject([chat, chat]));
    const [visitJob, receiptJob] = fieldApp.device.printer.jobs;
    expect(visitJob?.html).toMatch(/Market Yard Road.*Day 42.*Neem oil.*200 ml per acre.*900 ml/s);
    expect(receiptJob?.html).toMatch(/₹2,400\.00.*₹600\.00/s);

    fieldApp.device.setOnline(true);
    await waitUntil(async () =>
      expect(await fetchServerRecords(admin, 'visit')).toMatchObject([
        { status: 'done', photoKeys: [expect.any(String)] },
      ]),
    );

    await officeApp.pressTab('Reports');
    await officeApp.findByRole('button', { name: 'Collected, ₹2,400.00' });
    expect(officeApp.getByRole('button', { name: 'Billed, ₹1,000.00' })).toBeOnTheScreen();
    expect(officeApp.getByRole('button', { name: 'Outstanding, ₹600.00' })).toBeOnTheScreen();
    expect(officeApp.getByText('₹1,350.00')).toBeOnTheScreen();
    expect(officeApp.getByRole('button', { name: 'Visits done, 1' })).toBeOnTheScreen();

    await officeApp.press(/^Month end/);
    expect(
      await officeApp.findByRole('button', { name: 'Meera Kulkarni, ₹2,400.00, Cash ₹2,400.00' }),
    ).toBeOnTheScreen();
  },
  TIMEOUT_MS,
);
