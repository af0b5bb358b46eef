/** Each figure's definition. Its total and its list of records share one condition, so they agree. */
import { and, between, eq, gte, lte, ne, type SQL } from 'drizzle-orm';

import { bills } from '@/database/tables/bills';
import { consultancies } from '@/database/tables/consultancies';
import { payments } from '@/database/tables/payments';
import { visits } from '@/database/tables/visits';
import type { DateRange } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import { isOpen, isOverdue } from '@/features/bills/conditions';
import { isVisitInRange, matchesMember } from '@/features/calendar/conditions';

export type BillFigure = 'billed' | 'outstanding' | 'overdue' | 'allTimeOutstanding';
export type Figure = BillFigure | 'collected' | 'visits' | 'calls' | 'consultancies';

export interface ReportFilter {
  range: DateRange;
  /** Who made the visit, created the bill or consultancy, or recorded the payment. Null for all. */
  memberId: string | null;
}

export function isDoneVisit({ range, memberId }: ReportFilter): SQL | undefined {
  return and(
    isVisitInRange(range),
    eq(visits.status, 'done'),
    matchesMember(visits.memberId, memberId),
  );
}

export function isActiveConsultancy({ range, memberId }: ReportFilter): SQL | undefined {
  return and(
    eq(consultancies.status, 'active'),
    gte(consultancies.endDate, range.startDate),
    lte(consultancies.startDate, range.endDate),
    matchesMember(consultancies.createdBy, memberId),
  );
}

export function isCollectedPayment({ range, memberId }: ReportFilter): SQL | undefined {
  return and(
    between(payments.paidOn, range.startDate, range.endDate),
    eq(payments.isRejected, false),
    matchesMember(payments.recordedBy, memberId),
  );
}

/** Matches open bills of any date. */
export function isOpenBill(memberId: string | null): SQL | undefined {
  return and(isOpen(), matchesMember(bills.createdBy, memberId));
}

export function isBilled({ range, memberId }: ReportFilter): SQL | undefined {
  return and(
    between(bills.issueDate, range.startDate, range.endDate),
    ne(bills.status, 'cancelled'),
    matchesMember(bills.createdBy, memberId),
  );
}

export function matchesBillFigure(
  figure: BillFigure,
  filter: ReportFilter,
  today: CalendarDate,
): SQL | undefined {
  switch (figure) {
    case 'billed':
      return isBilled(filter);
    case 'outstanding':
      return and(isBilled(filter), isOpen());
    case 'overdue':
      return and(isBilled(filter), isOverdue(today));
    case 'allTimeOutstanding':
      return isOpenBill(filter.memberId);
  }
}
