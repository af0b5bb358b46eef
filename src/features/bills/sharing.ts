import { and, eq } from 'drizzle-orm';

import { isAnyOf } from '@/database/conditions';
import { findRecord } from '@/database/rows';
import { payments } from '@/database/tables/payments';
import type { DatabaseReader, MemberContext } from '@/database/types';
import { createBillDocument } from '@/documents/billDocument';
import type { PdfDocument } from '@/documents/context';
import { loadDocumentBase } from '@/documents/loadDocumentBase';
import { createReminderText } from '@/documents/reminderText';
import { sendWhatsAppText } from '@/documents/sharing';
import { getConsultancySummary } from '@/features/consultancies/queries';
import { getLanguage } from '@/i18n/language';
import { runWrite } from '@/sync/writer';

import { getBillDetail } from './detailQueries';
import { hasRejectedBill, listOpenBills } from './queries';

/** "bill_rejected": the server holds other figures than this phone, so none may go out. */
export type SharingError = 'removed' | 'bill_rejected';

export async function loadBillDocument(
  context: MemberContext,
  { billId }: { billId: string },
): Promise<PdfDocument | SharingError> {
  const detail = await getBillDetail(context, { billId });
  const base = detail && (await loadDocumentBase(context, { farmerId: detail.farmer.id }));
  if (!detail || !base) return 'removed';
  const { bill, paymentEntries } = detail;
  if (bill.isRejected) return 'bill_rejected';

  const { consultancyId } = bill;
  const summary = consultancyId ? await getConsultancySummary(context, { consultancyId }) : null;
  return createBillDocument({
    ...base,
    bill,
    payments: paymentEntries.map(({ payment }) => payment).filter(({ isRejected }) => !isRejected),
    seasonLabel: summary?.cycleLabel,
  });
}

/** A rejected payment may be money that the farmer did hand over, so nobody asks for it again. */
async function hasRejectedPayment(reader: DatabaseReader, billIds: string[]): Promise<boolean> {
  const isRejected = and(isAnyOf(payments.billId, billIds), eq(payments.isRejected, true));
  return (await reader.$count(payments, isRejected)) > 0;
}

export interface ReminderArgs {
  farmerId: string;
  /** Without it, one message covers all the farmer's open bills. */
  billId?: string;
}

/** Opens the message in WhatsApp or the share sheet, and stores when the farmer was reminded. */
export async function sendReminder(
  context: MemberContext,
  { farmerId, billId }: ReminderArgs,
): Promise<'opened' | 'nothing_due' | 'payment_rejected' | SharingError> {
  const clinic = await findRecord(context.database, 'clinic', context.clinicId);
  const farmer = await findRecord(context.database, 'farmer', farmerId);
  if (clinic === null || farmer === null) return 'removed';
  if (await hasRejectedBill(context.database, farmerId)) return 'bill_rejected';

  const openBills = await listOpenBills(context.database, farmerId);
  const bills = openBills.filter((bill) => billId === undefined || bill.id === billId);
  if (bills.length === 0) return 'nothing_due';
  const billIds = bills.map((bill) => bill.id);
  if (await hasRejectedPayment(context.database, billIds)) return 'payment_rejected';

  const text = createReminderText({ clinic, farmer, bills, appLanguage: getLanguage() });
  await sendWhatsAppText(context.services, farmer.phone, text);
  await runWrite(context, (writer) => writer.markReminded(farmerId));
  return 'opened';
}
