import { payments } from '@/database/tables/payments';
import type { MemberContext } from '@/database/types';
import { allocatePayment } from '@/domain/dues';
import { recordPayment } from '@/features/bills/commands';
import { listOpenBills } from '@/features/bills/queries';

import { buildBillOfTotal, buildPaymentInput } from '../../../tests/support/billing';
import { buildFarmer, getDateFromToday } from '../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { receivePayment } from './commands';

const farmer = buildFarmer();
const farmerId = farmer.id;
const olderBill = buildBillOfTotal(600_50, { farmerId, issueDate: getDateFromToday(-20) });
const newerBill = buildBillOfTotal(1000_00, { farmerId, issueDate: getDateFromToday(-5) });

async function openContext() {
  const context = await openLocalContext();
  const issueDate = getDateFromToday(-40);
  const cancelledBill = buildBillOfTotal(900_00, { farmerId, issueDate, status: 'cancelled' });
  await storeRecords(context, { farmer: [farmer], bill: [newerBill, cancelledBill, olderBill] });
  return context;
}

async function previewPayment(context: MemberContext, amount: number) {
  const preview = allocatePayment(await listOpenBills(context.database, farmerId), amount);
  return { ...buildPaymentInput(amount), farmerId, preview };
}

function listPayments(context: MemberContext) {
  return context.database.select().from(payments).orderBy(payments.amount);
}

test('one amount pays the oldest open bill first, under one receipt', async () => {
  const context = await openContext();
  const input = await previewPayment(context, 1000_00);
  await receivePayment(context, input);
  expect(await listPayments(context)).toMatchObject([
    { billId: newerBill.id, amount: 399_50, receiptId: input.id },
    { billId: olderBill.id, amount: 600_50, receiptId: input.id },
  ]);
});

test.each([
  [1600_51, 'payment_exceeds_balance'],
  [0, 'payment_not_positive'],
])('%d gets %s', async (amount, expectedError) => {
  const context = await openContext();
  expect(await receivePayment(context, await previewPayment(context, amount))).toBe(expectedError);
});

test('a split that has changed since the preview is not saved', async () => {
  const context = await openContext();
  const input = await previewPayment(context, 1000_00);
  await recordPayment(context, { ...buildPaymentInput(100_00), billId: olderBill.id });
  expect(await receivePayment(context, input)).toBe('allocation_changed');
  expect(await listPayments(context)).toHaveLength(1);
});

test('a failure on the second bill saves no payment', async () => {
  const context = await openContext();
  const input = await previewPayment(context, 1000_00);
  const { createId } = context.services;
  // The first payment takes one id for itself and one for its op.
  jest
    .spyOn(context.services, 'createId')
    .mockImplementationOnce(createId)
    .mockImplementationOnce(createId)
    .mockImplementationOnce(() => {
      throw new Error('createId failed');
    });
  await expect(receivePayment(context, input)).rejects.toThrow('createId failed');
  expect(await listPayments(context)).toEqual([]);
});

test('failure case 21: repeating a received payment saves it once', async () => {
  const context = await openContext();
  const input = await previewPayment(context, 100_00);
  await Promise.all([receivePayment(context, input), receivePayment(context, input)]);
  expect(await listPayments(context)).toHaveLength(1);
});

test('another amount under a used receipt id is not reported as saved', async () => {
  const context = await openContext();
  const input = await previewPayment(context, 100_00);
  await receivePayment(context, input);
  const changedInput = { ...(await previewPayment(context, 200_00)), id: input.id };
  expect(await receivePayment(context, changedInput)).toBe('payment_not_editable');
});
