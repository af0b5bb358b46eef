import { randomUUID } from 'node:crypto';

import { buildFarmer, buildPayment } from '../support/builders';
import { fetchServerRecords, updateClinic } from '../support/seed';
import {
  buildCreate,
  buildDelete,
  buildEdit,
  pushOps,
  SERVERS,
  type Accounts,
  type ContractOp,
} from './servers';

describe.each(SERVERS)('bills on %s', (_name, createClinic) => {
  let admin: Accounts['admin'];
  let farmerOp: ContractOp;
  let billOp: ContractOp;

  function buildPaymentOp(amount: number) {
    return buildCreate('payment', buildPayment({ billId: billOp.entityId, amount }));
  }

  function buildCancelOp() {
    return buildEdit('bill', billOp.entityId, { status: 'cancelled' });
  }

  beforeEach(async () => {
    ({ admin } = await createClinic());
    await updateClinic(admin, { billPrefix: 'GV-', nextBillNo: 7 });
    farmerOp = buildCreate('farmer', buildFarmer());
    billOp = buildEdit('bill', randomUUID(), {
      farmerId: farmerOp.entityId,
      draftNumber: 'DRAFT-7K2Q',
      issueDate: '2027-02-13',
      dueDate: '2027-02-28',
      lines: [
        { id: randomUUID(), description: 'Field visit', qty: '2', rate: '500.00' },
        { id: randomUUID(), description: 'Soil report', qty: '1', rate: '300.00' },
      ],
      discountType: 'percent',
      discountValue: '10',
      total: '1.00',
    });
    await pushOps(admin, farmerOp, billOp);
  });

  test('get their number and totals from the server', async () => {
    expect(await fetchServerRecords(admin, 'bill')).toMatchObject([
      { number: 'GV-7', draftNumber: 'DRAFT-7K2Q', subtotal: 130000, total: 117000 },
    ]);
  });

  test('take no second number on a replay', async () => {
    await pushOps(admin, billOp);
    expect(await fetchServerRecords(admin, 'clinic')).toMatchObject([{ nextBillNo: 8 }]);
  });

  test('count a replayed payment once', async () => {
    const paymentOp = buildPaymentOp(50000);
    await pushOps(admin, paymentOp, paymentOp);
    expect(await fetchServerRecords(admin, 'bill')).toMatchObject([
      { paidAmount: 50000, status: 'partial' },
    ]);
  });

  test('reject a payment above the balance', async () => {
    expect(await pushOps(admin, buildPaymentOp(50000), buildPaymentOp(70000))).toMatchObject([
      { status: 'accepted' },
      { error: { code: 'payment_exceeds_balance' } },
    ]);
  });

  test('are unpaid again when their payment is removed', async () => {
    const paymentOp = buildPaymentOp(117000);
    await pushOps(admin, paymentOp, buildDelete(paymentOp));
    expect(await fetchServerRecords(admin, 'bill')).toMatchObject([
      { paidAmount: 0, status: 'unpaid' },
    ]);
  });

  test('cannot be cancelled with a payment', async () => {
    const results = await pushOps(admin, buildPaymentOp(100), buildCancelOp());
    expect(results[1]).toMatchObject({ error: { code: 'bill_has_payments' } });
  });

  test('stay cancelled after a later edit', async () => {
    const edit = buildEdit('bill', billOp.entityId, { dueDate: '2027-03-31' });
    const results = await pushOps(admin, buildCancelOp(), edit);
    expect(results[1]).toMatchObject({ status: 'conflict', record: { status: 'cancelled' } });
  });

  test('block the delete of their farmer', async () => {
    expect(await pushOps(admin, buildDelete(farmerOp))).toMatchObject([
      { error: { code: 'farmer_has_bills' } },
    ]);
  });
});
