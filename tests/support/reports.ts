/** Records for the report queries. By default each is member "a"'s, and inside MARCH. */
import { eq } from 'drizzle-orm';

import { payments } from '@/database/tables/payments';
import type { MemberContext } from '@/database/types';
import type { Bill, Consultancy, Payment, Visit } from '@/domain/records';

import {
  buildBill,
  buildBillLine,
  buildConsultancy,
  buildFarmer,
  buildMember,
  buildPayment,
  buildVisit,
} from './builders';
import { openLocalContext, storeRecords } from './localContext';

export const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

export interface ReportRecords {
  visits?: Partial<Visit>[];
  consultancies?: Partial<Consultancy>[];
  /** The default total is 1,000.00. A paidAmount becomes a payment in April. */
  bills?: Partial<Bill>[];
  /** The default amount is 500.00, on a bill of the year before that has no balance. */
  payments?: (Partial<Payment> & { isRejected?: boolean })[];
}

export async function openReportContext(records: ReportRecords): Promise<MemberContext> {
  const context = await openLocalContext();
  const farmer = buildFarmer();
  const owner = { farmerId: farmer.id, createdBy: 'a' };
  const oldBill = buildBill({
    ...owner,
    issueDate: '2026-01-01',
    lines: [buildBillLine({ rate: 0 })],
  });
  const scheduledAt = '2027-03-15T06:00:00.000Z';
  const billDates = { issueDate: '2027-03-15', dueDate: '2027-12-31' };
  const bills = (records.bills ?? []).map((fields) =>
    buildBill({ ...owner, ...billDates, ...fields }),
  );
  const laterPayments = bills
    .filter((bill) => bill.paidAmount > 0)
    .map((bill) =>
      buildPayment({ billId: bill.id, amount: bill.paidAmount, paidOn: '2027-04-05' }),
    );
  const paymentRows = (records.payments ?? []).map(({ isRejected, ...fields }) => ({
    isRejected,
    payment: buildPayment({ billId: oldBill.id, recordedBy: 'a', paidOn: '2027-03-15', ...fields }),
  }));

  await storeRecords(context, {
    member: [buildMember({ id: 'a', name: 'Asha' }), buildMember({ id: 'b', name: 'Bharat' })],
    farmer: [farmer],
    visit: (records.visits ?? []).map((fields) =>
      buildVisit({ farmerId: farmer.id, memberId: 'a', scheduledAt, ...fields }),
    ),
    consultancy: (records.consultancies ?? []).map((fields) =>
      buildConsultancy({ ...owner, ...MARCH, ...fields }),
    ),
    bill: [oldBill, ...bills],
    payment: [...laterPayments, ...paymentRows.map((row) => row.payment)],
  });
  await context.database.transaction(async (transaction) => {
    for (const { payment } of paymentRows.filter((row) => row.isRejected)) {
      await transaction
        .update(payments)
        .set({ isRejected: true })
        .where(eq(payments.id, payment.id));
    }
  });
  return context;
}
