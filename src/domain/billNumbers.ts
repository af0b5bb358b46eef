import { MAX_BILL_NUMBER_LENGTH } from './limits';
import type { Bill } from './records';

export type BillPrefixError = 'invalid_characters' | 'reserved_prefix' | 'number_too_long';

const DRAFT_PREFIX = 'DRAFT-';

export function formatBillNumber(billPrefix: string, billNo: number): string {
  return `${billPrefix}${billNo}`;
}

/** GST rules limit a bill number to 16 letters, digits, "-" and "/". */
export function getBillPrefixError(billPrefix: string, nextBillNo: number): BillPrefixError | null {
  if (!/^[A-Za-z0-9/-]*$/.test(billPrefix)) return 'invalid_characters';
  if (billPrefix.toUpperCase().startsWith(DRAFT_PREFIX)) return 'reserved_prefix';
  const isTooLong = formatBillNumber(billPrefix, nextBillNo).length > MAX_BILL_NUMBER_LENGTH;
  return isTooLong ? 'number_too_long' : null;
}

export function createDraftNumber(billId: string): string {
  return DRAFT_PREFIX + billId.slice(-4).toUpperCase();
}

/** True until the server assigns the real number. */
export function isDraftBill(bill: Pick<Bill, 'number' | 'draftNumber'>): boolean {
  return bill.number === bill.draftNumber;
}

/** Receipts have no counter, so the same id gives the same number on every phone. */
export function createReceiptNumber(receiptId: string): string {
  return `R-${receiptId.slice(-6).toUpperCase()}`;
}
