import { fireEvent } from '@testing-library/react-native';

import { writeSyncValue } from '@/sync/syncValues';

import { openSignedInApp, renderApp, type TestApp } from '../../../tests/support/app';
import {
  findHeadline,
  openBillDetail,
  seedBill,
  submitPayment,
} from '../../../tests/support/billScreens';
import { buildBillLine, buildPayment } from '../../../tests/support/builders';
import { createTestDevice } from '../../../tests/support/device';
import { openTestPhone } from '../../../tests/support/phone';
import { fetchServerRecords, seedRecords } from '../../../tests/support/seed';
import { setTimeZone } from '../../../tests/support/timeZone';
import { waitUntil } from '../../../tests/support/waitUntil';

const BALANCE_CAPTION = 'Balance from Ramesh Patil';
const PAID_CAPTION = 'Paid by Ramesh Patil';

async function removePayment(app: TestApp, amount: string) {
  await app.press(`Actions for the payment of ${amount}`);
  await app.press('Remove payment');
  await app.press('Remove');
}

async function pressMenuAction(app: TestApp, label: string) {
  await app.press('More actions');
  await app.press(label);
}

test('a full cash payment takes 3 taps from Bill Detail', async () => {
  const scenario = await seedBill();
  const app = await openBillDetail(scenario);
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await app.press('Record payment');
  await app.press('Full balance');
  await app.press('Save payment');

  expect(pressSpy).toHaveBeenCalledTimes(3);
  await waitUntil(async () =>
    expect(await fetchServerRecords(scenario.clinic.admin, 'payment')).toMatchObject([
      { amount: 1170_00, method: 'cash' },
    ]),
  );
});

test('failure case 15: 670.20 settles 1,170.30, and removing both payments reopens it', async () => {
  const fields = { lines: [buildBillLine({ rate: 1170_30 })], discountValue: '0' };
  const scenario = await seedBill(fields, [{ amount: 500_10 }]);
  const fetchBills = () => fetchServerRecords(scenario.clinic.admin, 'bill');
  const app = await openBillDetail(scenario);

  await submitPayment(app, '670.20');
  expect(await findHeadline(app, PAID_CAPTION, '₹1,170.30')).toBeOnTheScreen();
  await waitUntil(async () => expect(await fetchBills()).toMatchObject([{ status: 'paid' }]));

  await removePayment(app, '₹500.10');
  await removePayment(app, '₹670.20');
  expect(await findHeadline(app, BALANCE_CAPTION, '₹1,170.30')).toBeOnTheScreen();
  expect(app.getByText('Unpaid')).toBeOnTheScreen();
  await waitUntil(async () => expect(await fetchBills()).toMatchObject([{ status: 'unpaid' }]));
});

test('failure case 16: a bill turns overdue at midnight in Asia/Kolkata without a restart', async () => {
  setTimeZone('Asia/Kolkata');
  const { clinic } = await seedBill({ issueDate: '2027-03-01', dueDate: '2027-03-10' });
  const device = createTestDevice({ apiUrl: clinic.apiUrl });
  device.clock.freeze();
  device.clock.setNow('2027-03-10T23:59:00+05:30');
  const app = await openSignedInApp(clinic.consultant, device);
  await app.pressTab('Bills');
  expect(await app.findByRole('radio', { name: 'Overdue, 0' })).toBeOnTheScreen();

  await device.clock.advance(11 * 60_000);

  expect(await app.findByRole('radio', { name: 'Overdue, 1' })).toBeOnTheScreen();
  expect(await app.findByText('1 day overdue')).toBeOnTheScreen();
});

test('failure case 21: two quick presses of Save payment make one payment', async () => {
  const app = await openBillDetail(await seedBill());
  await app.press('Record payment');
  await app.fillField('Amount', '500');

  const saveButton = app.getByRole('button', { name: 'Save payment' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await waitUntil(() => expect(app.getAllByText(/taken by/)).toHaveLength(1));
  await waitUntil(() => expect(app.queryByText('Pending')).not.toBeOnTheScreen());
  expect(await findHeadline(app, BALANCE_CAPTION, '₹670.00')).toBeOnTheScreen();
});

test('a consultant is not offered the removal of a colleague’s payment', async () => {
  const scenario = await seedBill();
  const payment = buildPayment({ billId: scenario.bill.id });
  await seedRecords(scenario.clinic.admin, { payment: [payment] });
  const app = await openBillDetail(scenario);

  await app.press('Actions for the payment of ₹500.00');

  await app.findByText('View and share receipt');
  expect(app.queryByText('Remove payment')).not.toBeOnTheScreen();
});

describe('a payment that the server rejects', () => {
  async function openBillWithRejectedPayment() {
    const scenario = await seedBill();
    const app = await openBillDetail(scenario);
    app.device.setOnline(false);
    await submitPayment(app, '1170');
    await findHeadline(app, PAID_CAPTION, '₹1,170.00');
    const payment = buildPayment({ billId: scenario.bill.id, amount: 500_00 });
    await seedRecords(scenario.clinic.admin, { payment: [payment] });
    app.device.setOnline(true);
    await findHeadline(app, BALANCE_CAPTION, '₹670.00');
    return app;
  }

  test('stays visible as not counted', async () => {
    const app = await openBillWithRejectedPayment();
    expect(app.getByText('₹1,170.00 is not counted')).toBeOnTheScreen();
  });

  test('opens in the sheet, where it can be corrected', async () => {
    const app = await openBillWithRejectedPayment();
    await app.press('Actions for the payment of ₹1,170.00');
    await app.press('Edit payment');
    await app.findByDisplayValue('1170');

    await app.press('Full balance');
    await app.press('Save payment');

    expect(await findHeadline(app, PAID_CAPTION, '₹1,170.00')).toBeOnTheScreen();
    expect(app.queryByText('Not counted')).not.toBeOnTheScreen();
  });
});

test('a cancelled bill offers neither a payment nor a reminder', async () => {
  const app = await openBillDetail(await seedBill());
  await pressMenuAction(app, 'Cancel bill');
  await app.findByText('Cancel bill B-1?');
  await app.press('Cancel bill');

  await app.findByText('Cancelled');
  expect(app.queryByText('Record payment')).not.toBeOnTheScreen();
  expect(app.queryByText('Send reminder')).not.toBeOnTheScreen();
});

test('Cancel bill explains that the payments must go first', async () => {
  const app = await openBillDetail(await seedBill({}, [{ amount: 500_00 }]));
  await pressMenuAction(app, 'Cancel bill');
  expect(await app.findByText(/^A bill with payments cannot be cancelled/)).toBeOnTheScreen();
});

test('Share bill PDF opens the farmer’s WhatsApp chat with the current balance', async () => {
  const app = await openBillDetail(await seedBill({}, [{ amount: 500_00 }]));
  await app.press('Share bill PDF');
  await waitUntil(() =>
    expect(app.device.sharing.events).toMatchObject([
      { type: 'whatsAppChat', whatsAppNumber: '919876543210' },
    ]),
  );
  expect(app.device.printer.jobs[0]?.html).toContain('₹670.00');
});

test('Share another way opens the share sheet', async () => {
  const app = await openBillDetail(await seedBill());
  await app.press('Share another way');
  await waitUntil(() => expect(app.device.sharing.events).toMatchObject([{ type: 'files' }]));
});

test('Open chat shows the farmer’s number beside the share button, and opens it', async () => {
  const app = await openBillDetail(await seedBill());
  await app.press(/^Open chat · 98765\s43210$/);
  await waitUntil(() =>
    expect(app.device.sharing.events).toEqual([
      { type: 'url', url: 'whatsapp://send?phone=919876543210' },
    ]),
  );
});

test('a PDF that cannot be printed gets a message', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await openBillDetail(await seedBill());
  app.device.printer.isFailing = true;
  await app.press('Share bill PDF');
  expect(await app.findByText(/^The PDF could not be shared/)).toBeOnTheScreen();
});

test('no reminder goes out while the first sync is unfinished', async () => {
  const { database, device } = await openTestPhone((await seedBill()).clinic.consultant);
  await database.transaction((transaction) => writeSyncValue(transaction, 'lastSyncedAt', null));
  device.setOnline(false);
  device.restart();
  const app = renderApp(device);
  await app.pressTab('Bills');
  await app.press(/^B-1, /);

  await app.press('Send reminder');

  expect(await app.findByText(/^Your records are still arriving/)).toBeOnTheScreen();
  expect(device.sharing.events).toEqual([]);
});
