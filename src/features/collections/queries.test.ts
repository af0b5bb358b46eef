import { allocatePayment } from '@/domain/dues';
import { getOutstandingSummary, listOpenBills } from '@/features/bills/queries';

import { buildBillOfTotal, buildPaymentInput } from '../../../tests/support/billing';
import { buildFarmer, buildPayment, getDateFromToday } from '../../../tests/support/builders';
import { createTestClinic } from '../../../tests/support/clinic';
import { openTestPhone } from '../../../tests/support/phone';
import { seedRecords } from '../../../tests/support/seed';
import { receivePayment } from './commands';
import { getFarmerStatement, getReceipt } from './queries';

const today = getDateFromToday();

/** The phone has received 1,000.00 against bills of 600.00 and 900.00, and has not synced. */
async function receiveSplitPayment() {
  const { admin, consultant } = await createTestClinic();
  const farmer = buildFarmer();
  const farmerId = farmer.id;
  const olderBill = buildBillOfTotal(600_00, { farmerId, issueDate: getDateFromToday(-20) });
  const newerBill = buildBillOfTotal(900_00, { farmerId, issueDate: getDateFromToday(-5) });
  await seedRecords(consultant, { farmer: [farmer], bill: [olderBill, newerBill] });
  const phone = await openTestPhone(consultant);
  const preview = allocatePayment(await listOpenBills(phone.database, farmerId), 1000_00);
  const input = { ...buildPaymentInput(1000_00), farmerId, preview };
  await receivePayment(phone, input);

  async function rejectOlderPart() {
    await seedRecords(admin, { payment: [buildPayment({ billId: olderBill.id, amount: 100_00 })] });
    await phone.sync();
  }
  return { phone, farmerId, receiptId: input.id, rejectOlderPart };
}

test('a receipt covers every part of the received amount', async () => {
  const { phone, receiptId } = await receiveSplitPayment();
  expect(await getReceipt(phone, { receiptId })).toMatchObject({
    items: [{ payment: { amount: 600_00 } }, { payment: { amount: 400_00 } }],
    receivedAmount: 1000_00,
    outstandingBalance: 500_00,
    receivedByName: 'Vikram Pawar',
  });
});

test('a receipt is provisional until it has synced', async () => {
  const { phone, receiptId } = await receiveSplitPayment();
  expect(await getReceipt(phone, { receiptId })).toMatchObject({ isProvisional: true });
  await phone.sync();
  expect(await getReceipt(phone, { receiptId })).toMatchObject({ isProvisional: false });
});

test('a receipt leaves out a rejected part and stays provisional', async () => {
  const { phone, receiptId, rejectOlderPart } = await receiveSplitPayment();
  await rejectOlderPart();
  expect(await getReceipt(phone, { receiptId })).toMatchObject({
    receivedAmount: 400_00,
    rejectedAmount: 600_00,
    isProvisional: true,
  });
});

test('a statement opens with the balance of the earlier bills', async () => {
  const { phone, farmerId } = await receiveSplitPayment();
  const range = { startDate: getDateFromToday(-10), endDate: today };
  expect(await getFarmerStatement(phone, { farmerId, range })).toMatchObject({
    statement: { openingBalance: 600_00, billedAmount: 900_00, paidAmount: 1000_00 },
  });
});

test('a statement closes on the outstanding balance despite a rejected payment', async () => {
  const { phone, farmerId, rejectOlderPart } = await receiveSplitPayment();
  await rejectOlderPart();
  const range = { startDate: today, endDate: today };
  const farmerStatement = await getFarmerStatement(phone, { farmerId, range });
  const { balance } = await getOutstandingSummary(phone, { today, farmerId });
  expect([farmerStatement?.statement.closingBalance, balance]).toEqual([1000_00, 1000_00]);
});
