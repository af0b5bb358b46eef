import type { MemberContext } from '@/database/types';
import type { PdfDocument } from '@/documents/context';
import { loadDocumentBase } from '@/documents/loadDocumentBase';
import { createReceiptDocument } from '@/documents/receiptDocument';
import { createStatementDocument } from '@/documents/statementDocument';
import { getLocalDate } from '@/domain/dates';
import { hasRejectedBill } from '@/features/bills/queries';
import type { SharingError } from '@/features/bills/sharing';

import { getFarmerStatement, getReceipt, type StatementArgs } from './queries';

export async function loadReceiptDocument(
  context: MemberContext,
  args: { receiptId: string },
): Promise<PdfDocument | SharingError> {
  const receipt = await getReceipt(context, args);
  if (receipt === null || receipt.items.length === 0) return 'removed';
  const base = await loadDocumentBase(context, { farmerId: receipt.farmer.id });
  if (base === null) return 'removed';
  if (await hasRejectedBill(context.database, receipt.farmer.id)) return 'bill_rejected';
  const today = getLocalDate(context.services.clock.getNow());
  return createReceiptDocument({ ...base, ...receipt, today });
}

export async function loadStatementDocument(
  context: MemberContext,
  args: StatementArgs,
): Promise<PdfDocument | SharingError> {
  const farmerStatement = await getFarmerStatement(context, args);
  const base = await loadDocumentBase(context, args);
  if (farmerStatement === null || base === null) return 'removed';
  if (await hasRejectedBill(context.database, args.farmerId)) return 'bill_rejected';
  return createStatementDocument({ ...base, ...farmerStatement });
}
