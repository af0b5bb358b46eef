import { getOutstandingBalance } from '@/domain/bills';
import { createFormatter } from '@/i18n/formatter';

import { loadSampleData } from '../../dev/sample-data/loadSampleData';
import { openSignedInApp } from '../support/app';
import { createTestClinic } from '../support/clinic';
import { copyLastVisit } from '../support/scheduleScreens';
import { fetchServerRecords } from '../support/seed';
import { waitUntil } from '../support/waitUntil';
import { createBill, receivePayment } from '../support/workingDay';

const TIMEOUT_MS = 480_000;
const PREVIOUS_BALANCE = 670_00;

test(
  'the sample clinic visits, bills and collects offline, and its report follows',
  async () => {
    const { admin, consultant, colleague, apiUrl } = await createTestClinic();
    await loadSampleData({ apiUrl, accounts: [admin, consultant, colleague] });
    const fetchOutstanding = async () =>
      getOutstandingBalance(await fetchServerRecords(admin, 'bill'));
    const expectedOutstanding = (await fetchOutstanding()) - PREVIOUS_BALANCE;
    const app = await openSignedInApp(admin);

    app.device.setOnline(false);
    await app.pressTab('Farmers');
    await app.fillField('Name, village or phone', 'ramesh patil');
    await app.press(/^Ramesh Patil/);
    await app.press('New visit');
    await copyLastVisit(app);
    await app.press('Save and share');
    await app.findByText(/^PDF made/);
    await app.press('Back');
    await createBill(app, '1000');
    await receivePayment(app, '1670');

    const chat = { type: 'whatsAppChat' };
    await waitUntil(() => expect(app.device.sharing.events).toMatchObject([chat, chat]));

    app.device.setOnline(true);
    await waitUntil(async () => expect(await fetchOutstanding()).toBe(expectedOutstanding));

    await app.press('Back');
    await app.press('Back');
    await app.pressTab('Reports');
    const { formatMoney } = createFormatter({ language: 'en', currency: 'INR' });
    expect(await app.findAllByText(formatMoney(expectedOutstanding))).not.toHaveLength(0);
  },
  TIMEOUT_MS,
);
