import { findRecord } from '@/database/rows';
import { farmers } from '@/database/tables/farmers';
import { syncOps } from '@/database/tables/syncOps';
import { visits } from '@/database/tables/visits';
import type { MemberContext } from '@/database/types';

import {
  buildBill,
  buildBillLine,
  buildFarmer,
  buildPayment,
  buildVisit,
} from '../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../tests/support/localContext';
import { runWrite } from './writer';

function listOps({ database }: MemberContext) {
  return database.select().from(syncOps).orderBy(syncOps.sequence);
}

async function openContextWithBill() {
  const context = await openLocalContext();
  const bill = buildBill({ farmerId: 'farmer', number: 'B-7' });
  await storeRecords(context, { bill: [bill] });
  return { context, bill };
}

test('a saved record is pending and names its op', async () => {
  const context = await openLocalContext();
  const farmer = buildFarmer();

  await runWrite(context, (writer) => writer.save('farmer', farmer));

  const [op] = await listOps(context);
  expect(await findRecord(context.database, 'farmer', farmer.id)).toMatchObject({
    syncStatus: 'pending',
    lastOpId: op?.id,
  });
});

test.each(['syncOps', 'farmers'])('nothing is saved when %s cannot be written', async (table) => {
  const context = await openLocalContext();
  context.device.sqlite.failStatements(new RegExp(`insert into "${table}"`));

  const write = runWrite(context, (writer) => writer.save('farmer', buildFarmer()));

  await expect(write).rejects.toThrow();
  expect(await context.database.$count(farmers)).toBe(0);
  expect(await listOps(context)).toEqual([]);
});

test('saving one new id twice yields one record and one op', async () => {
  const context = await openLocalContext();
  const farmer = buildFarmer();
  const saveFarmer = () => runWrite(context, (writer) => writer.save('farmer', farmer));

  await Promise.all([saveFarmer(), saveFarmer()]);

  expect(await context.database.$count(farmers)).toBe(1);
  expect(await listOps(context)).toHaveLength(1);
});

test('a second edit queues behind the first and is based on it', async () => {
  const context = await openLocalContext();
  const farmer = buildFarmer({ village: 'Sangola' });
  await runWrite(context, (writer) => writer.save('farmer', farmer));

  await runWrite(context, (writer) => writer.update('farmer', farmer.id, { village: 'Atpadi' }));

  const [firstOp, secondOp] = await listOps(context);
  expect(firstOp?.payload).toMatchObject({ village: 'Sangola' });
  expect(secondOp).toMatchObject({ baseOpId: firstOp?.id, payload: { village: 'Atpadi' } });
});

test("an op keeps the form's baseOpId when a pull has changed the record since", async () => {
  const context = await openLocalContext();
  const farmer = buildFarmer({ lastOpId: 'pulled-op' });
  await storeRecords(context, { farmer: [farmer] });

  await runWrite(context, (writer) =>
    writer.save('farmer', { ...farmer, village: 'Atpadi' }, { baseOpId: 'form-op' }),
  );

  expect(await listOps(context)).toMatchObject([{ baseOpId: 'form-op' }]);
});

test('a payload holds amounts as decimal strings', async () => {
  const context = await openLocalContext();
  const bill = buildBill({ farmerId: 'farmer', lines: [buildBillLine({ rate: 1170_05 })] });

  await runWrite(context, (writer) => writer.save('bill', bill));

  expect(await listOps(context)).toMatchObject([
    { payload: { total: '1170.05', lines: [{ rate: '1170.05' }] } },
  ]);
});

test("a form that was opened on a draft does not undo the bill's number", async () => {
  const { context, bill } = await openContextWithBill();
  const formValues = { ...bill, number: bill.draftNumber, dueDate: '2099-01-01' };

  await runWrite(context, (writer) => writer.save('bill', formValues));

  expect(await findRecord(context.database, 'bill', bill.id)).toMatchObject({ number: 'B-7' });
});

test("a read inside the write sees the bill's new balance", async () => {
  const { context, bill } = await openContextWithBill();

  const row = await runWrite(context, async (writer) => {
    await writer.save('payment', buildPayment({ billId: bill.id, amount: 500_00 }));
    return writer.find('bill', bill.id);
  });

  expect(row).toMatchObject({ paidAmount: 500_00, status: 'partial' });
});

test('deleting a payment lowers the paid amount', async () => {
  const { context, bill } = await openContextWithBill();
  const payment = buildPayment({ billId: bill.id });
  await storeRecords(context, { payment: [payment] });

  await runWrite(context, (writer) => writer.delete('payment', payment.id));

  expect(await findRecord(context.database, 'bill', bill.id)).toMatchObject({
    paidAmount: 0,
    status: 'unpaid',
  });
});

test('cancelling a bill twice queues one one-field payload', async () => {
  const { context, bill } = await openContextWithBill();

  await runWrite(context, (writer) => writer.cancelBill(bill.id));
  await runWrite(context, (writer) => writer.cancelBill(bill.id));

  expect((await listOps(context)).map((op) => op.payload)).toEqual([{ status: 'cancelled' }]);
});

test('an edit does not undo pdfGeneratedAt', async () => {
  const context = await openLocalContext();
  const visit = buildVisit({ farmerId: 'farmer', memberId: context.memberId });
  await storeRecords(context, { visit: [visit] });
  await runWrite(context, (writer) => writer.markPdfGenerated(visit.id));

  await runWrite(context, (writer) => writer.save('visit', { ...visit, observations: 'Thrips' }));

  expect(await findRecord(context.database, 'visit', visit.id)).toMatchObject({
    pdfGeneratedAt: expect.any(String),
  });
});

test('deleting a farmer removes their visits with one op', async () => {
  const context = await openLocalContext();
  const farmer = buildFarmer();
  const visit = buildVisit({ farmerId: farmer.id, memberId: context.memberId });
  await storeRecords(context, { farmer: [farmer], visit: [visit] });

  await runWrite(context, (writer) => writer.delete('farmer', farmer.id));

  expect(await context.database.$count(visits)).toBe(0);
  expect(await listOps(context)).toMatchObject([{ entity: 'farmer', kind: 'delete' }]);
});
