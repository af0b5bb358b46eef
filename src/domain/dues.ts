import { getBillBalance, isBillOverdue } from './bills';
import { compareDates, countDaysBetween } from './dates';
import { groupBy } from './groupBy';
import { sumAmounts } from './money';
import type { Bill, CalendarDate, MinorUnits } from './records';

export type DueBill = Pick<Bill, 'status' | 'total' | 'paidAmount' | 'dueDate'>;
export type OrderedBill = Pick<Bill, 'issueDate' | 'dueDate' | 'number'>;

export interface Allocation<PaidBill> {
  bill: PaidBill;
  amount: MinorUnits;
  remainingBalance: MinorUnits;
}

export const AGE_BUCKETS = ['notDue', 'days1To30', 'days31To60', 'days61To90', 'over90'] as const;
export type AgeBucket = (typeof AGE_BUCKETS)[number];

export interface AgeBucketTotal {
  bucket: AgeBucket;
  billCount: number;
  balance: MinorUnits;
}

/** Oldest first. Comparing lengths before text puts "GV-9" before "GV-10". */
export function compareBillsByAge(first: OrderedBill, second: OrderedBill): number {
  return (
    compareDates(first.issueDate, second.issueDate) ||
    compareDates(first.dueDate, second.dueDate) ||
    first.number.length - second.number.length ||
    first.number.localeCompare(second.number)
  );
}

/** Splits `amount` over the open bills, oldest first. Null when it exceeds their balance. */
export function allocatePayment<PaidBill extends DueBill & OrderedBill>(
  bills: readonly PaidBill[],
  amount: MinorUnits,
): Allocation<PaidBill>[] | null {
  const allocations: Allocation<PaidBill>[] = [];
  let unallocatedAmount = amount;
  for (const bill of [...bills].sort(compareBillsByAge)) {
    const balance = getBillBalance(bill);
    const share = Math.min(balance, unallocatedAmount);
    if (share <= 0) continue;
    allocations.push({ bill, amount: share, remainingBalance: balance - share });
    unallocatedAmount -= share;
  }
  return unallocatedAmount > 0 ? null : allocations;
}

/** Zero for a bill that is not overdue. */
export function countOverdueDays(
  bill: Pick<Bill, 'status' | 'dueDate'>,
  today: CalendarDate,
): number {
  return isBillOverdue(bill, today) ? countDaysBetween(bill.dueDate, today) : 0;
}

function getAgeBucket(overdueDayCount: number): AgeBucket {
  if (overdueDayCount <= 0) return 'notDue';
  if (overdueDayCount <= 30) return 'days1To30';
  if (overdueDayCount <= 60) return 'days31To60';
  return overdueDayCount <= 90 ? 'days61To90' : 'over90';
}

/** Takes the open bills' totals per due date. Returns every bucket, the empty ones too. */
export function summarizeDuesByAge(
  totals: readonly { dueDate: CalendarDate; billCount: number; balance: MinorUnits }[],
  today: CalendarDate,
): AgeBucketTotal[] {
  const totalsByBucket = groupBy(totals, ({ dueDate }) =>
    getAgeBucket(countDaysBetween(dueDate, today)),
  );
  return AGE_BUCKETS.map((bucket) => {
    const bucketTotals = totalsByBucket.get(bucket) ?? [];
    return {
      bucket,
      billCount: bucketTotals.reduce((sum, total) => sum + total.billCount, 0),
      balance: sumAmounts(bucketTotals.map((total) => total.balance)),
    };
  });
}
