import { randomUUID } from 'node:crypto';

import type { Visit } from '@/domain/records';

import {
  buildBill,
  buildBillLine,
  buildConsultancy,
  buildFarmer,
  buildPayment,
  buildVisit,
} from '../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import type { RecordSet } from '../../../tests/support/recordSet';
import { getAllowance, getConsultancyDetail, getDefaultConsultancyId } from './queries';

const farmer = buildFarmer();
const farmerId = farmer.id;
const consultancy = buildConsultancy({ farmerId, fee: 3000_00, visitsIncluded: 2 });
const consultancyId = consultancy.id;

async function openContext(records: RecordSet) {
  const context = await openLocalContext();
  await storeRecords(context, { farmer: [farmer], consultancy: [consultancy] });
  await storeRecords(context, records);
  return context;
}

function buildLinkedVisit(fields: Partial<Visit> = {}) {
  return buildVisit({ farmerId, consultancyId, memberId: randomUUID(), ...fields });
}

describe('getAllowance', () => {
  test('counts done visits as used and planned visits toward the warning', async () => {
    const context = await openContext({
      visit: [
        buildLinkedVisit(),
        buildLinkedVisit({ status: 'planned' }),
        buildLinkedVisit({ status: 'cancelled' }),
        buildLinkedVisit({ visitType: 'call' }),
        buildLinkedVisit({ consultancyId: null }),
      ],
    });

    expect(await getAllowance(context, { consultancyId })).toEqual({
      usedCount: 1,
      plannedCount: 1,
      includedCount: 2,
      isReached: true,
    });
  });

  test('omits the visit being edited', async () => {
    const editedVisit = buildLinkedVisit();
    const context = await openContext({ visit: [editedVisit, buildLinkedVisit()] });

    const allowance = await getAllowance(context, {
      consultancyId,
      excludedVisitId: editedVisit.id,
    });

    expect(allowance).toMatchObject({ usedCount: 1, isReached: false });
  });
});

describe('getDefaultConsultancyId', () => {
  test('gives the only active consultancy', async () => {
    const draft = buildConsultancy({ farmerId, status: 'draft' });
    const context = await openContext({ consultancy: [draft] });

    expect(await getDefaultConsultancyId(context, { farmerId })).toBe(consultancyId);
  });

  test('gives null when two are active', async () => {
    const context = await openContext({ consultancy: [buildConsultancy({ farmerId })] });

    expect(await getDefaultConsultancyId(context, { farmerId })).toBeNull();
  });
});

describe('getConsultancyDetail', () => {
  test('sums the linked bills that are not cancelled', async () => {
    const bill = buildBill({ farmerId, consultancyId });
    const context = await openContext({
      bill: [
        bill,
        buildBill({ farmerId, consultancyId, status: 'cancelled' }),
        buildBill({ farmerId }),
      ],
      payment: [buildPayment({ billId: bill.id, amount: 400_00 })],
    });

    expect(await getConsultancyDetail(context, { consultancyId })).toMatchObject({
      billedAmount: 1000_00,
      paidAmount: 400_00,
      unbilledAmount: 2000_00,
    });
  });

  test('does not leave a discount on the fee to be billed again', async () => {
    const lines = [buildBillLine({ rate: 3000_00 })];
    const discount = { discountType: 'percent', discountValue: '10' } as const;
    const context = await openContext({
      bill: [buildBill({ farmerId, consultancyId, lines, ...discount })],
    });

    expect(await getConsultancyDetail(context, { consultancyId })).toMatchObject({
      billedAmount: 2700_00,
      discountAmount: 300_00,
      unbilledAmount: 0,
    });
  });

  test('leaves nothing unbilled when the bills exceed the fee', async () => {
    const lines = [buildBillLine({ rate: 5000_00 })];
    const context = await openContext({ bill: [buildBill({ farmerId, consultancyId, lines })] });

    const detail = await getConsultancyDetail(context, { consultancyId });

    expect(detail?.unbilledAmount).toBe(0);
  });
});
