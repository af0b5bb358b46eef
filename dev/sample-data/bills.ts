import { randomUUID } from 'node:crypto';

import type { PaymentMethod } from '@/domain/records';

import { formatAmount, type Dataset } from './datasets';
import { getRelativeDate } from './dates';
import type { FarmerKey } from './farmerRows';
import type { SampleFarmers } from './farmers';
import { createOp, type SampleOp } from './ops';

const DAYS_UNTIL_DUE = 15;
const INSTALMENT = 'Consultancy fee, instalment';
const LONG_DESCRIPTION_SUFFIX = ' (पानगळीपासून काढणीपर्यंत प्रत्यक्ष भेटी व मार्गदर्शन)';

/** The bills that scenes refer to. "overdue" is also partially paid. */
const BILL_KEYS = ['overdue', 'partial', 'unpaid', 'paid', 'cancelled'] as const;
export type BillKey = (typeof BILL_KEYS)[number];

interface BillRow {
  key?: BillKey;
  farmer: FarmerKey;
  /** Days since the issue date. */
  age: number;
  lines: [description: string, qty: number, rupees: number][];
  discount?: [type: 'percent' | 'amount', value: number];
  /** Payments with the same receipt were received as one amount. */
  payments?: [age: number, rupees: number, method: PaymentMethod, receipt?: string][];
}

/** In the order of issue, which is the order of the bill numbers. */
// prettier-ignore
const BILL_ROWS: BillRow[] = [
  { farmer: 'popat', age: 190, lines: [[INSTALMENT, 1, 18000]], payments: [[172, 18000, 'bank']] },
  { farmer: 'shankar', age: 166, lines: [[INSTALMENT, 1, 15000]], payments: [[160, 15000, 'cheque']] },
  { farmer: 'mangal', age: 144, lines: [[INSTALMENT, 1, 9000]], payments: [[141, 5000, 'cash'], [128, 4000, 'cash']] },
  { farmer: 'tukaram', age: 126, lines: [['Field visit', 4, 500], ['Pruning demonstration', 1, 1500]], payments: [[122, 3500, 'UPI']] },
  { farmer: 'laxman', age: 110, lines: [[INSTALMENT, 1, 13500]], payments: [[104, 5000, 'cash']] },
  { farmer: 'prakash', age: 102, lines: [[INSTALMENT, 1, 21000]], discount: ['amount', 1000], payments: [[98, 20000, 'bank']] },
  { farmer: 'kiran', age: 95, lines: [[INSTALMENT, 1, 12000]], payments: [[92, 12000, 'UPI']] },
  { farmer: 'navnath', age: 80, lines: [[INSTALMENT, 1, 10500]], payments: [[76, 10500, 'UPI']] },
  { farmer: 'shankar', age: 78, lines: [[INSTALMENT, 1, 15000]], payments: [[70, 15000, 'cheque']] },
  { farmer: 'dattatray', age: 72, lines: [[INSTALMENT, 1, 9000]], payments: [[45, 9000, 'cash', 'dattatray']] },
  { farmer: 'salim', age: 68, lines: [[INSTALMENT, 1, 24000]], discount: ['percent', 5], payments: [[64, 22800, 'bank']] },
  { farmer: 'vitthal', age: 60, lines: [[INSTALMENT, 1, 24000]], payments: [[57, 24000, 'bank']] },
  { farmer: 'suresh', age: 55, lines: [[INSTALMENT, 1, 21000]], payments: [[50, 11000, 'UPI'], [33, 10000, 'UPI']] },
  { farmer: 'basavraj', age: 52, lines: [[INSTALMENT, 1, 30000], ['Water test', 2, 450]], payments: [[38, 15000, 'cheque']] },
  { farmer: 'dattatray', age: 48, lines: [['Soil report', 2, 300]], payments: [[45, 600, 'cash', 'dattatray']] },
  { farmer: 'ramesh', age: 41, lines: [[INSTALMENT, 1, 13500]], payments: [[36, 13500, 'UPI']] },
  { farmer: 'kiran', age: 37, lines: [[INSTALMENT, 1, 12000], ['Petiole test', 1, 800]] },
  { farmer: 'ganesh', age: 33, lines: [[INSTALMENT, 1, 15000]], payments: [[26, 15000, 'UPI']] },
  { key: 'cancelled', farmer: 'rohini', age: 27, lines: [[INSTALMENT, 1, 12000]] },
  { farmer: 'rohini', age: 26, lines: [[INSTALMENT, 1, 6000]], payments: [[18, 6000, 'cash']] },
  { key: 'overdue', farmer: 'ramesh', age: 20, lines: [['Field visit', 2, 500], ['Soil report', 1, 300]], discount: ['percent', 10], payments: [[11, 500, 'cash']] },
  { farmer: 'balu', age: 16, lines: [[INSTALMENT, 1, 6000]], payments: [[12, 6000, 'cash']] },
  { farmer: 'nanda', age: 15, lines: [[INSTALMENT, 1, 6000]] },
  { key: 'paid', farmer: 'vitthal', age: 10, lines: [[INSTALMENT, 1, 24000]], payments: [[4, 24000, 'bank']] },
  { key: 'partial', farmer: 'anita', age: 5, lines: [[INSTALMENT, 1, 18000]], payments: [[3, 7000, 'UPI'], [0, 5000, 'cash']] },
  { key: 'unpaid', farmer: 'sunita', age: 1, lines: [[INSTALMENT, 1, 12000]] },
];

export function buildBills(
  dataset: Dataset,
  farmers: SampleFarmers,
): { billIds: Record<BillKey, string>; ops: SampleOp[] } {
  const ids = new Map<string, string>();

  function getOrCreateId(key: string): string {
    const id = ids.get(key) ?? randomUUID();
    ids.set(key, id);
    return id;
  }

  const ops = BILL_ROWS.flatMap((row, index) => {
    const farmer = farmers[row.farmer];
    const author = farmer.row.creator;
    const billId = row.key ? getOrCreateId(row.key) : randomUUID();
    const [discountType, discount] = row.discount ?? ['none', 0];
    const isInstalment = row.lines.some(([description]) => description === INSTALMENT);

    const billOp = createOp(author, 'bill', billId, {
      farmerId: farmer.id,
      consultancyId: isInstalment ? farmer.consultancyId : null,
      issueDate: getRelativeDate(-row.age),
      dueDate: getRelativeDate(DAYS_UNTIL_DUE - row.age),
      lines: row.lines.map(([description, qty, rupees]) => ({
        id: randomUUID(),
        description: description + (dataset.hasLongNames ? LONG_DESCRIPTION_SUFFIX : ''),
        qty: String(qty),
        rate: formatAmount(dataset, rupees),
      })),
      discountType,
      discountValue: discountType === 'amount' ? formatAmount(dataset, discount) : String(discount),
    });

    if (row.key === 'cancelled') {
      return [billOp, createOp(author, 'bill', billId, { status: 'cancelled' })];
    }

    const paymentOps = (row.payments ?? []).map(([age, rupees, method, receipt]) =>
      createOp(author, 'payment', randomUUID(), {
        billId,
        amount: formatAmount(dataset, rupees),
        paidOn: getRelativeDate(-age),
        method,
        reference: method === 'cash' ? '' : String(408213 + index * 977 + age),
        receiptId: receipt ? getOrCreateId(receipt) : null,
      }),
    );
    return [billOp, ...paymentOps];
  });

  const billIds = Object.fromEntries(BILL_KEYS.map((key) => [key, getOrCreateId(key)]));
  return { billIds: billIds as Record<BillKey, string>, ops };
}
