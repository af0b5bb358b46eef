import { findRecord } from '@/database/rows';
import type { Farmer } from '@/domain/records';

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

describe('a farmer with a linked plot', () => {
  async function openContextWithPlot(fields: Partial<Farmer> = {}) {
    const context = await openContext();
    const plot = buildFarmer({
      phone: '',
      plotName: 'East plot',
      plotGroupId: farmerId,
      ...fields,
    });
    const plotBill = buildBillOfTotal(400_00, { farmerId: plot.id, number: 'B-4' });
    await storeRecords(context, { farmer: [plot], bill: [plotBill] });
    return { context, plot };
  }

  test('one message covers the bills of both plots', async () => {
    const { context, plot } = await openContextWithPlot();
    await sendReminder(context, { farmerId: plot.id });
    expect(context.device.sharing.events).toEqual([
      { type: 'text', text: expect.stringContaining('₹1,650.50 is pending') },
    ]);
  });

  test('the other plot counts as reminded too', async () => {
    const { context, plot } = await openContextWithPlot();
    await sendReminder(context, { farmerId });
    expect(await findRecord(context.database, 'farmer', plot.id)).toMatchObject({
      lastRemindedAt: expect.any(String),
    });
  });

  test.each([{ phone: '9000000001' }, { name: 'Suresh Patil' }])(
    'a plot with %j stays out of the message',
    async (fields) => {
      const { context } = await openContextWithPlot(fields);
      await sendReminder(context, { farmerId });
      expect(context.device.sharing.events).toEqual([
        { type: 'text', text: expect.stringContaining('₹1,250.50 is pending on bill B-1, B-2 ') },
      ]);
    },
  );

  test('the reminder for one bill leaves the other plot unreminded', async () => {
    const { context, plot } = await openContextWithPlot();
    await sendReminder(context, { farmerId, billId: firstBill.id });
    expect(await findRecord(context.database, 'farmer', plot.id)).toMatchObject({
      lastRemindedAt: null,
    });
  });
});
