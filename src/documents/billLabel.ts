import { isDraftBill } from '@/domain/billNumbers';
import type { Bill } from '@/domain/records';

import type { Locale } from './context';

/** "GV-142", or "DRAFT-7F3A (provisional number)". */
export function getBillLabel(bill: Bill, { t }: Locale): string {
  return isDraftBill(bill) ? t('provisionalNumber', { number: bill.number }) : bill.number;
}
