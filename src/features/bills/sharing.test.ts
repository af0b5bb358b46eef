import { findRecord } from '@/database/rows';

import { buildBillOfTotal } from '../../../tests/support/billing';
import { buildFarmer, buildPayment } from '../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { sendReminder } from './sharing';

const farmer = buildFarmer({ phone: '' });
const farmerId = farmer.id;
const firstBill = buildBillOfTotal(1000_00, { farmerId, number: 'B-1' });
const secondBill = buildBillOfTotal(250_50, { farmerId, number: 'B-2' });
const paidBill = buildBillOfTotal(500_00, { farmerId, number: 'B-3' });

async function openContext() {
  const context = await openLocalContext();
  await storeRecords(context, {
    farmer: [farmer],
    bill: [firstBill, secondBill, paidBill],
    payment: [buildPayment({ billId: paidBill.id, amount: 500_00 })],
  });
  return context;
}

test('the reminder for a bill names that bill alone', async () => {
  const context = await openContext();
  await sendReminder(context, { farmerId, billId: secondBill.id });
  expect(context.device.sharing.events).toEqual([
    { type: 'text', text: expect.stringContaining('₹250.50 is pending on bill B-2 ') },
  ]);
});

test('the reminder for a farmer covers every open bill in one message', async () => {
  const context = await openContext();
  await sendReminder(context, { farmerId });
  expect(context.device.sharing.events).toEqual([
    { type: 'text', text: expect.stringContaining('₹1,250.50 is pending on bill B-1, B-2 ') },
  ]);
});

test('a reminder stores its time on the farmer', async () => {
  const context = await openContext();
  context.device.clock.freeze();
  await sendReminder(context, { farmerId });
  expect(await findRecord(context.database, 'farmer', farmerId)).toMatchObject({
    lastRemindedAt: context.device.clock.getNow().toISOString(),
  });
});

test('a paid bill gets no reminder', async () => {
  const context = await openContext();
  expect(await sendReminder(context, { farmerId, billId: paidBill.id })).toBe('nothing_due');
  expect(context.device.sharing.events).toEqual([]);
});
