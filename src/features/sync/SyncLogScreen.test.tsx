import { fireEvent } from '@testing-library/react-native';

import { runWrite } from '@/sync/writer';

import { replyWith } from '../../../dev/stand-ins/faults';
import { openSignedInApp } from '../../../tests/support/app';
import { buildBill, buildPayment } from '../../../tests/support/builders';
import { createTestClinic } from '../../../tests/support/clinic';
import { openMoreRow } from '../../../tests/support/moreScreens';
import { seedRecords } from '../../../tests/support/seed';
import { waitUntil } from '../../../tests/support/waitUntil';
import { openPhoneWithFarmer } from '../../../tests/sync/steps';

/** Logs one rejected payment per amount. The bill's total is 1,000. */
async function logRejectedPayments(amounts: number[]) {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  const bill = buildBill({ farmerId: farmer.id });
  await seedRecords(clinic.consultant, { bill: [bill] });
  await phone.sync();
  await runWrite(phone, async (writer) => {
    for (const amount of amounts)
      await writer.save('payment', buildPayment({ billId: bill.id, amount }));
  });
  await phone.sync();
  return clinic;
}

test('an admin reads a consultant’s rejected payment and its reason', async () => {
  const { admin } = await logRejectedPayments([1500_00]);
  const app = await openSignedInApp(admin);
  await openMoreRow(app, 'Sync log');

  await app.press(/^Payment · ₹1,500.00 · .+, Refused, Vikram Pawar/);

  expect(await app.findByText('This payment is more than the bill’s balance.')).toBeOnTheScreen();
});

test('the end of the list requests the next page', async () => {
  const { admin } = await logRejectedPayments(Array(51).fill(1500_00));
  const app = await openSignedInApp(admin);
  await openMoreRow(app, 'Sync log');
  const [firstRow] = await app.findAllByRole('button', { name: /^Payment/ });

  fireEvent(firstRow!, 'endReached');

  await waitUntil(() =>
    expect(app.device.network.getRequests('/sync/log')).toContainEqual(
      expect.objectContaining({
        query: expect.objectContaining({ cursor: expect.any(String) }),
        status: 200,
      }),
    ),
  );
});

test('Try again loads the log after a server error', async () => {
  const app = await openSignedInApp((await createTestClinic()).admin);
  app.device.network.addFault('/sync/log', replyWith(503));
  await openMoreRow(app, 'Sync log');
  await app.findByText('Couldn’t load this');
  app.device.network.clearFaults();

  await app.press('Try again');

  expect(await app.findByText('Nothing logged')).toBeOnTheScreen();
});

test('Go back leaves the log when there is no connection', async () => {
  const app = await openSignedInApp((await createTestClinic()).admin);
  app.device.setOnline(false);
  await openMoreRow(app, 'Sync log');

  await app.press('Go back');

  expect(await app.findByRole('heading', { name: 'More' })).toBeOnTheScreen();
});

test('the log loads by itself when the connection returns', async () => {
  const app = await openSignedInApp((await createTestClinic()).admin);
  app.device.setOnline(false);
  await openMoreRow(app, 'Sync log');
  await app.findByText(/^The sync log is on the server/);

  app.device.setOnline(true);

  expect(await app.findByText('Nothing logged')).toBeOnTheScreen();
});
