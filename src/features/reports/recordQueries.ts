import { and, desc, eq } from 'drizzle-orm';

import { bills } from '@/database/tables/bills';
import { consultancies } from '@/database/tables/consultancies';
import { farmers } from '@/database/tables/farmers';
import { members } from '@/database/tables/members';
import { payments } from '@/database/tables/payments';
import { visits } from '@/database/tables/visits';
import type { MemberContext } from '@/database/types';
import type { CalendarDate, Consultancy, Farmer, Payment, VisitType } from '@/domain/records';
import { LATEST_BILLS_FIRST } from '@/features/bills/ordering';
import type { BillListItem } from '@/features/bills/queries';
import { selectVisitSummaries, type VisitSummary } from '@/features/calendar/queries';

import {
  isActiveConsultancy,
  isCollectedPayment,
  isDoneVisit,
  matchesBillFigure,
  type BillFigure,
  type ReportFilter,
} from './conditions';

type FarmerName = Pick<Farmer, 'name' | 'plotName'>;

interface RecordArgs {
  filter: ReportFilter;
  limit: number;
}

const farmerName = { name: farmers.name, plotName: farmers.plotName };

export function listDoneVisits(
  context: MemberContext,
  { filter, visitType, limit }: RecordArgs & { visitType: VisitType },
): Promise<VisitSummary[]> {
  return selectVisitSummaries(context.database, {
    condition: and(isDoneVisit(filter), eq(visits.visitType, visitType)),
    order: [desc(visits.scheduledAt)],
    limit,
  });
}

interface ConsultancyListItem {
  consultancy: Consultancy;
  farmer: FarmerName;
}

export function listActiveConsultancies(
  context: MemberContext,
  { filter, limit }: RecordArgs,
): Promise<ConsultancyListItem[]> {
  return context.database
    .select({ consultancy: consultancies, farmer: farmerName })
    .from(consultancies)
    .innerJoin(farmers, eq(farmers.id, consultancies.farmerId))
    .where(isActiveConsultancy(filter))
    .orderBy(farmers.sortKey, consultancies.id)
    .limit(limit);
}

export function listFigureBills(
  context: MemberContext,
  { figure, filter, today, limit }: RecordArgs & { figure: BillFigure; today: CalendarDate },
): Promise<BillListItem[]> {
  return context.database
    .select({ bill: bills, farmer: farmerName })
    .from(bills)
    .innerJoin(farmers, eq(farmers.id, bills.farmerId))
    .where(matchesBillFigure(figure, filter, today))
    .orderBy(...LATEST_BILLS_FIRST)
    .limit(limit);
}

interface PaymentListItem {
  payment: Payment;
  billNumber: string;
  farmer: FarmerName;
  memberName: string | null;
}

export function listCollectedPayments(
  context: MemberContext,
  { filter, limit }: RecordArgs,
): Promise<PaymentListItem[]> {
  return context.database
    .select({
      payment: payments,
      billNumber: bills.number,
      farmer: farmerName,
      memberName: members.name,
    })
    .from(payments)
    .innerJoin(bills, eq(bills.id, payments.billId))
    .innerJoin(farmers, eq(farmers.id, bills.farmerId))
    .leftJoin(members, eq(members.id, payments.recordedBy))
    .where(isCollectedPayment(filter))
    .orderBy(desc(payments.paidOn), payments.id)
    .limit(limit);
}
