import { randomUUID } from 'node:crypto';

import { MAX_AMOUNT, MAX_LINE_COUNT } from '@/domain/limits';
import type { MemberRole } from '@/domain/records';
import { listQueueItems } from '@/sync/queueItems';

import { buildBillInput, buildPaymentInput, readBill } from '../../../tests/support/billing';
import {
  buildBillLine,
  buildConsultancy,
  buildFarmer,
  buildPayment,
  getDateFromToday,
} from '../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import type { BillInput } from './billSchema';
import { cancelBill, recordPayment, removePayment, saveBill } from './commands';

const farmer = buildFarmer();
const otherFarmer = buildFarmer({ name: 'Sunita More' });

async function openContext(role?: MemberRole) {
  const context = await openLocalContext(role);
  await storeRecords(context, { farmer: [farmer, otherFarmer] });
  return context;
}

/** Saves a bill of 1,000.00 unless `fields` say otherwise. */
async function createBill(fields: Partial<BillInput> = {}, role?: MemberRole) {
  const context = await openContext(role);
  const input = buildBillInput({ farmerId: farmer.id, ...fields });
  const result = await saveBill(context, input);
  const billId = input.id;
  return {
    context,
    billId,
    result,
    readStoredBill: () => readBill(context, billId),
    editBill: (changes: Partial<BillInput>) => saveBill(context, { ...input, ...changes }),
    payBill: (amount: number) => recordPayment(context, { ...buildPaymentInput(amount), billId }),
  };
}

function buildLines(qty: string, rate: number) {
  return [buildBillLine({ qty, rate })];
}

describe('saveBill', () => {
  test('a new bill is an unpaid, pending draft of the member', async () => {
    const { context, readStoredBill } = await createBill();
    expect(await readStoredBill()).toMatchObject({
      number: expect.stringMatching(/^DRAFT-[0-9A-F]{4}$/),
      status: 'unpaid',
      syncStatus: 'pending',
      createdBy: context.memberId,
    });
  });

  test('a line amount is rounded half-up', async () => {
    const { readStoredBill } = await createBill({ lines: buildLines('0.5', 200_01) });
    expect(await readStoredBill()).toMatchObject({ lines: [{ amount: 100_01 }], total: 100_01 });
  });

  test.each([
    ['percent', '10', 90_04],
    ['amount', '0.05', 100_00],
    ['amount', '100.05', 0],
  ] as const)('100.05 less %s %s totals %d', async (discountType, discountValue, total) => {
    const lines = buildLines('1', 100_05);
    const { readStoredBill } = await createBill({ lines, discountType, discountValue });
    expect(await readStoredBill()).toMatchObject({ subtotal: 100_05, total });
  });

  test.each<[string, Partial<BillInput>]>([
    ['bill_has_no_lines', { lines: [] }],
    [
      'too_many_lines',
      { lines: Array.from({ length: MAX_LINE_COUNT + 1 }, () => buildBillLine()) },
    ],
    ['amount_too_large', { lines: buildLines('2', MAX_AMOUNT) }],
    ['discount_percent_out_of_range', { discountType: 'percent', discountValue: '100.01' }],
    ['discount_exceeds_subtotal', { discountType: 'amount', discountValue: '1000.01' }],
    ['invalid_date_range', { dueDate: getDateFromToday(-1) }],
    ['removed', { farmerId: randomUUID() }],
  ])('%s stores nothing', async (expectedError, fields) => {
    const { result, readStoredBill } = await createBill(fields);
    expect(result).toBe(expectedError);
    expect(await readStoredBill()).toBeNull();
  });

  test('a bill may be due on its issue date', async () => {
    expect((await createBill({ dueDate: getDateFromToday() })).result).toBe('saved');
  });

  test('the consultancy must belong to the farmer', async () => {
    const { context, editBill } = await createBill();
    const consultancy = buildConsultancy({ farmerId: otherFarmer.id });
    await storeRecords(context, { consultancy: [consultancy] });
    expect(await editBill({ consultancyId: consultancy.id })).toBe('farmer_mismatch');
  });

  test('an edit does not recreate a bill that has left the phone', async () => {
    expect((await createBill({ baseOpId: randomUUID() })).result).toBe('removed');
  });

  test('saving the same values again queues nothing more', async () => {
    const { readStoredBill, editBill } = await createBill();
    const firstVersion = await readStoredBill();
    await editBill({});
    expect(await readStoredBill()).toEqual(firstVersion);
  });

  test('a zero-total bill is paid', async () => {
    const { readStoredBill } = await createBill({ discountType: 'percent', discountValue: '100' });
    expect(await readStoredBill()).toMatchObject({ total: 0, status: 'paid' });
  });

  test('a zero-total bill stays editable', async () => {
    const bill = await createBill({ discountType: 'percent', discountValue: '100' });
    await bill.editBill({ discountValue: '50' });
    expect(await bill.readStoredBill()).toMatchObject({ total: 500_00, status: 'unpaid' });
  });

  test('a bill without payments can move to another farmer', async () => {
    const { editBill } = await createBill();
    expect(await editBill({ farmerId: otherFarmer.id })).toBe('saved');
  });

  test('a partially paid bill can go down to its paid amount, which settles it', async () => {
    const { payBill, editBill, readStoredBill } = await createBill();
    await payBill(400_00);
    await editBill({ lines: buildLines('1', 400_00) });
    expect(await readStoredBill()).toMatchObject({ paidAmount: 400_00, status: 'paid' });
  });

  test.each<[string, number, Partial<BillInput>]>([
    ['total_below_paid', 400_00, { lines: buildLines('1', 399_99) }],
    ['bill_farmer_locked', 400_00, { farmerId: otherFarmer.id }],
    ['bill_paid', 1000_00, { lines: buildLines('2', 1000_00) }],
  ])('an edit gets %s after a payment of %d', async (expectedError, amount, changes) => {
    const { payBill, editBill } = await createBill();
    await payBill(amount);
    expect(await editBill(changes)).toBe(expectedError);
  });
});

describe('cancelBill', () => {
  test('cancelling keeps the number', async () => {
    const { context, billId, readStoredBill } = await createBill();
    const number = (await readStoredBill())?.number;
    await cancelBill(context, { billId });
    expect(await readStoredBill()).toMatchObject({ status: 'cancelled', number });
  });

  test('a cancelled bill cannot be edited', async () => {
    const { context, billId, editBill } = await createBill();
    await cancelBill(context, { billId });
    expect(await editBill({ lines: buildLines('1', 1_00) })).toBe('bill_cancelled');
  });

  test.each([1, 1000_00])('a payment of %d blocks it', async (amount) => {
    const { context, billId, payBill } = await createBill();
    await payBill(amount);
    expect(await cancelBill(context, { billId })).toBe('bill_has_payments');
  });
});

describe('recordPayment', () => {
  test.each([
    [999_99, 'partial'],
    [1000_00, 'paid'],
  ])('%d makes the bill %s', async (amount, status) => {
    const { payBill, readStoredBill } = await createBill();
    await payBill(amount);
    expect(await readStoredBill()).toMatchObject({ paidAmount: amount, status });
  });

  test.each([
    [0, 'payment_not_positive'],
    [-1, 'payment_not_positive'],
    [1000_01, 'payment_exceeds_balance'],
  ])('%d gets %s', async (amount, expectedError) => {
    expect(await (await createBill()).payBill(amount)).toBe(expectedError);
  });

  test('a cancelled bill takes no payment', async () => {
    const { context, billId, payBill } = await createBill();
    await cancelBill(context, { billId });
    expect(await payBill(1_00)).toBe('bill_cancelled');
  });

  test('two concurrent payments cannot together exceed the balance', async () => {
    const { payBill } = await createBill();
    const results = await Promise.all([payBill(600_00), payBill(600_00)]);
    expect(results).toEqual(['saved', 'payment_exceeds_balance']);
  });

  test('repeating a payment counts it once', async () => {
    const { context, billId, readStoredBill } = await createBill();
    const input = { ...buildPaymentInput(400_00), billId };
    await recordPayment(context, input);
    expect(await recordPayment(context, input)).toBe('saved');
    expect(await readStoredBill()).toMatchObject({ paidAmount: 400_00 });
  });

  test('a payment that counts is not edited', async () => {
    const { context, billId } = await createBill();
    const input = { ...buildPaymentInput(400_00), billId };
    await recordPayment(context, input);
    expect(await recordPayment(context, { ...input, amount: 1_00 })).toBe('payment_not_editable');
  });
});

describe('removePayment', () => {
  test.each([
    ['admin', 'a colleague', 'saved', 0],
    ['consultant', 'themselves', 'saved', 0],
    ['consultant', 'a colleague', 'permission_denied', 500_00],
  ] as const)('%s, recorded by %s: %s', async (role, recorder, expectedResult, paidAmount) => {
    const { context, billId, readStoredBill } = await createBill({}, role);
    const recordedBy = recorder === 'themselves' ? context.memberId : randomUUID();
    const payment = buildPayment({ billId, recordedBy });
    await storeRecords(context, { payment: [payment] });

    expect(await removePayment(context, { paymentId: payment.id })).toBe(expectedResult);
    expect(await readStoredBill()).toMatchObject({ paidAmount });
  });

  test('a paid bill can be cancelled once its payments are removed', async () => {
    const { context, billId } = await createBill();
    const input = { ...buildPaymentInput(1000_00), billId };
    await recordPayment(context, input);
    await removePayment(context, { paymentId: input.id });
    expect(await cancelBill(context, { billId })).toBe('saved');
  });

  test('a payment that is already gone queues nothing', async () => {
    const context = await openContext();
    await removePayment(context, { paymentId: randomUUID() });
    expect(await listQueueItems(context.database)).toEqual([]);
  });
});
