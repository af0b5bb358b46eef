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
import { isSameRecipient } from '@/domain/farmers';
import type { Bill } from '@/domain/records';
import { getConsultancySummary } from '@/features/consultancies/queries';
import { listLinkedPlots } from '@/features/farmers/detailQueries';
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
  /** Without it, one message covers all the open bills of the farmer and their linked plots. */
  billId?: string;
}

/** Opens the message in WhatsApp or the share sheet, and marks each plot in it as reminded. */
export async function sendReminder(
  context: MemberContext,
  { farmerId, billId }: ReminderArgs,
): Promise<'opened' | 'nothing_due' | 'payment_rejected' | SharingError> {
  const { database } = context;
  const clinic = await findRecord(database, 'clinic', context.clinicId);
  const farmer = await findRecord(database, 'farmer', farmerId);
  if (clinic === null || farmer === null) return 'removed';

  const linkedPlots = billId === undefined ? await listLinkedPlots(database, farmer) : [];
  const recipientPlots = [farmer, ...linkedPlots.filter((plot) => isSameRecipient(plot, farmer))];
  const openBills: Bill[] = [];
  for (const plot of recipientPlots) {
    if (await hasRejectedBill(database, plot.id)) return 'bill_rejected';
    openBills.push(...(await listOpenBills(database, plot.id)));
  }
  const bills = openBills.filter((bill) => billId === undefined || bill.id === billId);
  if (bills.length === 0) return 'nothing_due';
  const billIds = bills.map((bill) => bill.id);
  if (await hasRejectedPayment(database, billIds)) return 'payment_rejected';

  const plots = recipientPlots.filter((plot) => bills.some((bill) => bill.farmerId === plot.id));
  const text = createReminderText({ clinic, farmer, plots, bills, appLanguage: getLanguage() });
  await sendWhatsAppText(context.services, farmer.phone, text);
  await runWrite(context, async (writer) => {
    for (const plot of plots) await writer.markReminded(plot.id);
  });
  return 'opened';
}
