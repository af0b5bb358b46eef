import { fireEvent } from '@testing-library/react-native';

import { openSignedInApp, type TestApp } from '../../../tests/support/app';
import { buildBillOfTotal } from '../../../tests/support/billing';
import { findHeadline, getWhatsAppMessages, seedBill } from '../../../tests/support/billScreens';
import { buildFarmer, buildPayment, getDateFromToday } from '../../../tests/support/builders';
import { fetchServerRecords, seedRecords } from '../../../tests/support/seed';
import { waitUntil } from '../../../tests/support/waitUntil';

const REMIND_LABEL = 'Remind Ramesh Patil';

/** Ramesh Patil owes 1,170.00 on B-1 and 800.00 on the later B-2. Both are overdue. */
async function openAppWithDues() {
  const dueDate = getDateFromToday(-3);
  const { clinic, farmer, bill } = await seedBill({ issueDate: getDateFromToday(-30), dueDate });
  const laterBill = buildBillOfTotal(800_00, { farmerId: farmer.id, issueDate: dueDate, dueDate });
  await seedRecords(clinic.consultant, { bill: [laterBill] });
  return { app: await openSignedInApp(clinic.consultant), admin: clinic.admin, bill };
}

function openCollectDues(app: TestApp) {
  return app.press(/overdue bills/);
}

async function openFarmerAction(app: TestApp, label: string) {
  await app.pressTab('Bills');
  await app.press(/^B-1, /);
  await app.press('More actions');
  await app.press('Open farmer');
  await app.press(/^Bills, \d/);
  await app.press(label);
}

async function printDocument(app: TestApp, label: string) {
  const jobCount = app.device.printer.jobs.length;
  await app.press(label);
  await waitUntil(() => expect(app.device.printer.jobs).toHaveLength(jobCount + 1));
  return app.device.printer.jobs[jobCount]?.html;
}

describe('Receive payment', () => {
  test('previews the split before saving', async () => {
    const { app } = await openAppWithDues();
    await openFarmerAction(app, 'Receive payment');
    await app.fillField('Amount', '1,500');
    expect(await app.findByText('Fully paid')).toBeOnTheScreen();
    expect(app.getByText('₹330.00')).toBeOnTheScreen();
    expect(app.getByText('₹470.00 left')).toBeOnTheScreen();
  });

  test('refuses more than the farmer owes', async () => {
    const { app } = await openAppWithDues();
    await openFarmerAction(app, 'Receive payment');
    await app.fillField('Amount', '1970.01');
    await app.press('Save payment');
    expect(await app.findByText('This is more than the balance of ₹1,970.00')).toBeOnTheScreen();
  });

  test('failure case 21: two quick presses of Save payment receive the amount once', async () => {
    const { app, admin } = await openAppWithDues();
    await openFarmerAction(app, 'Receive payment');
    await app.fillField('Amount', '500');

    const saveButton = app.getByRole('button', { name: 'Save payment' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await findHeadline(app, 'Received from Ramesh Patil', '₹500.00');
    await waitUntil(() => expect(app.queryByText(/provisional/)).not.toBeOnTheScreen());
    expect(await fetchServerRecords(admin, 'payment')).toHaveLength(1);
  });

  test('the receipt PDF is provisional until the payment has synced', async () => {
    const { app } = await openAppWithDues();
    app.device.setOnline(false);
    await openFarmerAction(app, 'Receive payment');
    await app.fillField('Amount', '1500');
    await app.press('Save payment');
    expect(await printDocument(app, 'Share receipt')).toContain('This receipt is provisional');

    app.device.setOnline(true);
    await waitUntil(() => expect(app.queryByText(/provisional/)).not.toBeOnTheScreen());
    expect(await printDocument(app, 'Share receipt')).not.toContain('This receipt is provisional');
  });
});

test('the receipt of an earlier payment opens from its bill', async () => {
  const { clinic } = await seedBill({}, [{ amount: 500_00 }]);
  const app = await openSignedInApp(clinic.consultant);
  await app.pressTab('Bills');
  await app.press(/^B-1, /);
  await app.press('Actions for the payment of ₹500.00');
  await app.press('View and share receipt');
  expect(await printDocument(app, 'Share receipt')).toContain('₹500.00');
});

test('the statement PDF covers the chosen range', async () => {
  const { app } = await openAppWithDues();
  await openFarmerAction(app, 'Statement');
  await app.press(/^Period, /);
  app.device.datePicker.queueDate(getDateFromToday(-10));
  await app.press('From');
  await waitUntil(() => expect(app.device.datePicker.requests).toHaveLength(1));
  await app.press('Apply');
  await app.findByText('Bill B-2');
  await waitUntil(() => expect(app.queryByText('Bill B-1')).not.toBeOnTheScreen());

  const html = await printDocument(app, 'Share statement PDF');

  expect(html).toContain('Bill B-2');
  expect(html).not.toContain('Bill B-1');
});

describe('Collect dues', () => {
  test('one message covers all the bills of a farmer', async () => {
    const { app } = await openAppWithDues();
    await openCollectDues(app);
    await app.press(REMIND_LABEL);
    await waitUntil(() =>
      expect(getWhatsAppMessages(app)).toMatchObject([
        { text: expect.stringContaining('₹1,970.00 is pending on bill B-1, B-2') },
      ]),
    );
  });

  test('says how much of another plot the reminder includes', async () => {
    const dueDate = getDateFromToday(-3);
    const { clinic, farmer } = await seedBill({ issueDate: dueDate, dueDate });
    const plot = buildFarmer({ plotName: 'East plot', plotGroupId: farmer.id });
    const plotBill = buildBillOfTotal(400_00, { farmerId: plot.id });
    await seedRecords(clinic.consultant, { farmer: [plot], bill: [plotBill] });
    const app = await openSignedInApp(clinic.consultant);
    await app.press(/overdue bill/);
    expect(await app.findByText(/^The reminder also covers ₹400.00/)).toBeOnTheScreen();
  });

  test('shows when a farmer was last reminded', async () => {
    const { app } = await openAppWithDues();
    await openCollectDues(app);
    await app.findByText('Not reminded yet');
    await app.press(REMIND_LABEL);
    expect(await app.findByText('Reminded today')).toBeOnTheScreen();
  });

  test('syncs first, so a reminder counts a colleague’s new payment', async () => {
    const { app, admin, bill } = await openAppWithDues();
    app.device.network.setSocketsEnabled(false);
    app.device.network.dropSockets();
    const hold = app.device.network.holdNext('request', '/sync/changes');
    await seedRecords(admin, { payment: [buildPayment({ billId: bill.id, amount: 1170_00 })] });
    await openCollectDues(app);
    expect(await app.findByRole('button', { name: REMIND_LABEL })).toBeDisabled();

    hold.release();
    await app.press(REMIND_LABEL);

    await waitUntil(() =>
      expect(getWhatsAppMessages(app)).toMatchObject([
        { text: expect.stringContaining('₹800.00 is pending on bill B-2') },
      ]),
    );
  });

  test('offline, it shows how old its figures are', async () => {
    const { app } = await openAppWithDues();
    app.device.setOnline(false);
    await app.device.clock.advance(2.5 * 60 * 60_000);
    await openCollectDues(app);
    expect(await app.findByText('Last synced 2 hours ago')).toBeOnTheScreen();
  });

  test('on a weak signal it stops waiting and shows how old its figures are', async () => {
    const { app } = await openAppWithDues();
    app.device.network.holdNext('request', '/sync/changes');
    await openCollectDues(app);
    await app.findByText('Checking for new payments…');

    await app.device.clock.advance(10_000);

    expect(await app.findByText(/^Last synced/)).toBeOnTheScreen();
    expect(await app.findByRole('button', { name: REMIND_LABEL })).toBeEnabled();
  });
});
