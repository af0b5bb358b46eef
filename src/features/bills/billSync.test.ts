import { getFinancialYearRange } from '@/domain/dates';
import { loadStatementDocument } from '@/features/collections/documents';
import { listQueueItems } from '@/sync/queueItems';

import { buildBillInput, buildPaymentInput, readBill } from '../../../tests/support/billing';
import { buildBill, buildFarmer, buildPayment } from '../../../tests/support/builders';
import { createTestClinic } from '../../../tests/support/clinic';
import { openTestPhone } from '../../../tests/support/phone';
import { fetchServerRecords, seedRecords } from '../../../tests/support/seed';
import { cancelBill, recordPayment, removePayment, saveBill } from './commands';
import { loadBillDocument, sendReminder } from './sharing';

/** The phone holds an unpaid bill of 1,000.00, of which the admin has since received 400.00. */
async function openOutdatedPhone() {
  const { admin, consultant } = await createTestClinic();
  const farmer = buildFarmer();
  const bill = buildBill({ farmerId: farmer.id });
  await seedRecords(consultant, { farmer: [farmer], bill: [bill] });
  const phone = await openTestPhone(consultant);
  await seedRecords(admin, { payment: [buildPayment({ billId: bill.id, amount: 400_00 })] });
  return { admin, phone, bill, billId: bill.id, farmerId: farmer.id };
}

async function openPhoneWithRejectedPayment() {
  const scenario = await openOutdatedPhone();
  const input = { ...buildPaymentInput(777_00), billId: scenario.billId };
  await recordPayment(scenario.phone, input);
  await scenario.phone.sync();
  return { ...scenario, input };
}

test('a draft number becomes the real number on sync, and is kept', async () => {
  const { phone, farmerId } = await openOutdatedPhone();
  const input = buildBillInput({ farmerId });
  await saveBill(phone, input);
  const draftNumber = (await readBill(phone, input.id))?.number;
  await phone.sync();
  expect(await readBill(phone, input.id)).toMatchObject({ number: 'B-2', draftNumber });
});

test('an edit of a numbered, partially paid bill keeps its number and its payments', async () => {
  const { admin, phone, billId, farmerId } = await openOutdatedPhone();
  await phone.sync();
  const discount = { discountType: 'amount', discountValue: '100' } as const;
  await saveBill(phone, buildBillInput({ id: billId, farmerId, ...discount }));
  await phone.sync();
  expect(await fetchServerRecords(admin, 'bill')).toMatchObject([
    { number: 'B-1', total: 900_00, paidAmount: 400_00, status: 'partial' },
  ]);
});

test('a rejected payment is not on the bill PDF', async () => {
  const { phone, billId } = await openPhoneWithRejectedPayment();
  const document = await loadBillDocument(phone, { billId });
  expect(document).toMatchObject({ html: expect.stringContaining('₹600.00') });
  expect(document).toMatchObject({ html: expect.not.stringContaining('₹777.00') });
});

test('no reminder goes out while a rejected payment may be money in hand', async () => {
  const { phone, farmerId } = await openPhoneWithRejectedPayment();
  expect(await sendReminder(phone, { farmerId })).toBe('payment_rejected');
});

test('a rejected payment can be corrected to the balance', async () => {
  const { admin, phone, input } = await openPhoneWithRejectedPayment();
  await recordPayment(phone, { ...input, amount: 600_00 });
  await phone.sync();
  expect(await fetchServerRecords(admin, 'bill')).toMatchObject([{ status: 'paid' }]);
});

test('removing a rejected payment empties the queue', async () => {
  const { phone, input } = await openPhoneWithRejectedPayment();
  await removePayment(phone, { paymentId: input.id });
  expect(await listQueueItems(phone.database)).toEqual([]);
});

test('no figure goes to the farmer while the server has refused a change to a bill', async () => {
  const { phone, bill, billId, farmerId } = await openOutdatedPhone();
  await cancelBill(phone, { billId });
  await phone.sync();
  const range = getFinancialYearRange(bill.issueDate);
  expect([
    await loadBillDocument(phone, { billId }),
    await loadStatementDocument(phone, { farmerId, range }),
    await sendReminder(phone, { farmerId }),
  ]).toEqual(['bill_rejected', 'bill_rejected', 'bill_rejected']);
});

test('an edit that the server refused as below the paid amount can be corrected', async () => {
  const { admin, phone, billId, farmerId } = await openOutdatedPhone();
  const input = buildBillInput({ id: billId, farmerId, discountType: 'amount' });
  await saveBill(phone, { ...input, discountValue: '700' });
  await phone.sync();

  await saveBill(phone, { ...input, discountValue: '500' });
  await phone.sync();

  expect(await fetchServerRecords(admin, 'bill')).toMatchObject([{ total: 500_00 }]);
});
