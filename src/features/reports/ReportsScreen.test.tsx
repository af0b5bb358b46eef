import { openSignedInApp } from '../../../tests/support/app';
import {
  buildBill,
  buildConsultancy,
  buildFarmer,
  buildPayment,
} from '../../../tests/support/builders';
import { createTestClinic } from '../../../tests/support/clinic';
import { seedRecords } from '../../../tests/support/seed';

/** The admin billed 1,000 and collected 500 today, and billed 1,000 on 10 May 2020. */
async function openReports() {
  const { admin } = await createTestClinic();
  const farmer = buildFarmer({ name: 'Ramesh Patil' });
  const farmerId = farmer.id;
  const bill = buildBill({ farmerId });
  await seedRecords(admin, {
    farmer: [farmer],
    consultancy: [buildConsultancy({ farmerId, fee: 12_000_00 })],
    bill: [bill, buildBill({ farmerId, issueDate: '2020-05-10', dueDate: '2020-05-25' })],
    payment: [buildPayment({ billId: bill.id })],
  });
  const app = await openSignedInApp(admin);
  await app.pressTab('Reports');
  return app;
}

test('a figure opens the records behind it', async () => {
  const app = await openReports();
  await app.press('Collected, ₹500.00');
  expect(await app.findByLabelText(/^Ramesh Patil · ₹500.00 · Today · Cash/)).toBeOnTheScreen();
});

test('a preset changes the figures', async () => {
  const app = await openReports();

  await app.press('Period: Last 6 months');
  await app.press(/^Last month/);

  expect(await app.findByLabelText('Billed, ₹0.00')).toBeOnTheScreen();
});

test('a period without payments shows a message instead of the chart', async () => {
  const app = await openReports();

  await app.press('Period: Last 6 months');
  await app.press(/^Last month/);

  expect(await app.findByText('No payments were recorded in this period.')).toBeOnTheScreen();
});

test('the chart shows zero for the months without payments', async () => {
  const app = await openReports();
  expect(await app.findAllByLabelText(/^\w+ \d{4}, ₹0.00$/)).toHaveLength(5);
});

test('a custom range changes the figures', async () => {
  const app = await openReports();
  await app.press('Period: Last 6 months');

  app.device.datePicker.queueDate('2020-05-10');
  await app.press('From');
  await app.findByText('10 May 2020');
  await app.press('Apply');

  expect(await app.findByLabelText('Billed, ₹2,000.00')).toBeOnTheScreen();
});

test("the consultant filter leaves out the admin's own figures", async () => {
  const app = await openReports();

  await app.press('Consultant: All consultants');
  await app.press(/^Vikram Pawar/);

  expect(await app.findByLabelText('Collected, ₹0.00')).toBeOnTheScreen();
});

test('Month end shows the cash that each member collected', async () => {
  const app = await openReports();
  await app.press(/^Month end/);
  expect(await app.findByLabelText('Sneha Joshi, ₹500.00, Cash ₹500.00')).toBeOnTheScreen();
});

test('Month end says so when no bill has a balance', async () => {
  const app = await openSignedInApp((await createTestClinic()).admin);
  await app.pressTab('Reports');

  await app.press(/^Month end/);

  expect(await app.findByText('No bill has a balance.')).toBeOnTheScreen();
});

test('billing a fee from Month end clears it', async () => {
  const app = await openReports();
  await app.press(/^Month end/);

  await app.press('Bill the fee of Ramesh Patil');
  await app.press(/^Save/);
  await app.findByText('Record payment');
  await app.press('Back');

  expect(await app.findByText('Every agreed fee has been billed.')).toBeOnTheScreen();
});
