import {
  buildBill,
  buildFarmer,
  buildPayment,
  buildPrescriptionLine,
  buildVisit,
} from '../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../tests/support/localContext';
import { convertRowToRecord, findRecord } from './rows';

test('a row reads back as the record that was stored', async () => {
  const context = await openLocalContext();
  const farmer = buildFarmer({
    name: 'किरण "K" O\'Shinde 🍇',
    notes: '["not", "json"]\n',
    areaAcres: '2.500',
    phone: '0123456789',
    treeCount: 0,
    archived: true,
  });

  await storeRecords(context, { farmer: [farmer] });

  const row = await findRecord(context.database, 'farmer', farmer.id);
  expect(convertRowToRecord('farmer', row!)).toEqual(farmer);
});

test("a visit's scheduleEndDate is the date of its last line or instruction", async () => {
  const context = await openLocalContext();
  const visit = buildVisit({
    farmerId: 'farmer',
    memberId: context.memberId,
    lines: ['2027-03-10', '2027-03-05'].map((scheduledDate) =>
      buildPrescriptionLine({ variantId: 'variant', scheduledDate }),
    ),
    instructions: [{ id: 'instruction', scheduledDate: '2027-03-07', text: 'Irrigate' }],
  });

  await storeRecords(context, { visit: [visit] });

  expect(await findRecord(context.database, 'visit', visit.id)).toMatchObject({
    scheduleEndDate: '2027-03-10',
  });
});

test('a payment that arrives before its bill counts once the bill is stored', async () => {
  const context = await openLocalContext();
  const bill = buildBill({ farmerId: 'farmer' });

  await storeRecords(context, { payment: [buildPayment({ billId: bill.id, amount: bill.total })] });
  await storeRecords(context, { bill: [bill] });

  expect(await findRecord(context.database, 'bill', bill.id)).toMatchObject({
    paidAmount: bill.total,
    status: 'paid',
  });
});
