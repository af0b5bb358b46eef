import { allocatePayment } from '@/domain/dues';
import type { Bill, MinorUnits, Payment } from '@/domain/records';
import { cancelBill, recordPayment, removePayment, saveBill } from '@/features/bills/commands';
import { listOpenBills } from '@/features/bills/queries';
import { receivePayment } from '@/features/collections/commands';
import { runWrite } from '@/sync/writer';

import { buildBillInput, buildPaymentInput } from '../../support/billing';
import { buildBillLine } from '../../support/builders';
import type { StepContext, StepDefinition } from './stepContext';

function chooseLines(step: StepContext): Bill['lines'] {
  const rate = step.chooseItem([1000_00, 400_00, 1170_30]);
  return [buildBillLine({ rate, description: step.text })];
}

/** Most amounts exceed half of `balance`, so that two offline phones overpay together. */
function choosePayment(step: StepContext, balance: MinorUnits) {
  const amount = Math.ceil((balance * step.chooseItem([100, 60, 60, 25])) / 100);
  return { ...buildPaymentInput(amount), id: step.createId(), reference: step.text };
}

/** Sometimes moves the bill to another farmer. */
export async function editBill(step: StepContext, bill: Bill): Promise<void> {
  const farmer = step.chooseIndex(4) === 1 ? await step.chooseRecord('farmer') : undefined;
  const farmerId = farmer?.id ?? bill.farmerId;
  const consultancyId = farmer ? null : bill.consultancyId;
  const fields = { farmerId, consultancyId, lines: chooseLines(step) };
  await saveBill(step.context, buildBillInput({ ...fields, ...(await step.openForm(bill)) }));
}

export async function editPayment(step: StepContext, payment: Payment): Promise<void> {
  const { id, billId, amount } = payment;
  await recordPayment(step.context, { ...choosePayment(step, Math.ceil(amount / 2)), id, billId });
}

export const BILLING_STEPS = {
  createBill: {
    weight: 5,
    async run(step) {
      const farmerId = (await step.chooseRecord('farmer'))?.id;
      if (!farmerId) return;
      const consultancy = await step.chooseRecord(
        'consultancy',
        (row) => row.farmerId === farmerId,
      );
      const fields = { id: step.createId(), farmerId, consultancyId: consultancy?.id ?? null };
      await saveBill(step.context, buildBillInput({ ...fields, lines: chooseLines(step) }));
    },
  },
  editBill: {
    weight: 4,
    async run(step) {
      const bill = await step.chooseRecord('bill');
      if (bill) await editBill(step, bill);
    },
  },
  cancelBill: {
    weight: 2,
    async run(step) {
      const bill = await step.chooseRecord('bill');
      if (bill) await cancelBill(step.context, { billId: bill.id });
    },
  },
  recordPayment: {
    weight: 7,
    async run(step) {
      const bill = await step.chooseRecord('bill', (row) => row.paidAmount < row.total);
      if (!bill) return;
      const payment = choosePayment(step, bill.total - bill.paidAmount);
      await recordPayment(step.context, { ...payment, billId: bill.id });
    },
  },
  receivePayment: {
    weight: 3,
    async run(step) {
      const farmerId = (await step.chooseRecord('bill'))?.farmerId;
      if (!farmerId) return;
      const bills = await listOpenBills(step.context.database, farmerId);
      const balance = bills.reduce((sum, bill) => sum + bill.total - bill.paidAmount, 0);
      if (balance <= 0) return;
      const payment = choosePayment(step, balance);
      const preview = allocatePayment(bills, payment.amount);
      await receivePayment(step.context, { ...payment, farmerId, preview });
    },
  },
  removePayment: {
    weight: 3,
    async run(step) {
      const payment = await step.chooseRecord('payment');
      if (payment) await removePayment(step.context, { paymentId: payment.id });
    },
  },
  markReminded: {
    weight: 1,
    async run(step) {
      const farmer = await step.chooseRecord('farmer');
      if (farmer) await runWrite(step.context, (writer) => writer.markReminded(farmer.id));
    },
  },
} satisfies Record<string, StepDefinition>;
