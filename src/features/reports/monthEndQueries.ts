import { and, count, desc, eq, gt, inArray, sql } from 'drizzle-orm';

import { sumColumn } from '@/database/aggregates';
import { bills } from '@/database/tables/bills';
import { consultancies } from '@/database/tables/consultancies';
import { farmers } from '@/database/tables/farmers';
import { members } from '@/database/tables/members';
import { payments } from '@/database/tables/payments';
import type { DatabaseReader, MemberContext } from '@/database/types';
import { summarizeDuesByAge, type AgeBucketTotal } from '@/domain/dues';
import { groupBy } from '@/domain/groupBy';
import { sumAmounts } from '@/domain/money';
import {
  PAYMENT_METHODS,
  type CalendarDate,
  type MinorUnits,
  type PaymentMethod,
} from '@/domain/records';
import { sumBalances } from '@/features/bills/conditions';
import { matchesMember } from '@/features/calendar/conditions';
import { selectUnbilledAmount } from '@/features/consultancies/queries';

import { isCollectedPayment, isOpenBill, type ReportFilter } from './conditions';

export interface MemberCollection {
  memberId: string;
  memberName: string | null;
  total: MinorUnits;
  /** Only the methods that the member received, cash first. */
  methods: { method: PaymentMethod; amount: MinorUnits }[];
}

export interface MonthEnd {
  collections: MemberCollection[];
  /** Today's balances of bills of any date. */
  duesByAge: AgeBucketTotal[];
  unbilledTotal: MinorUnits;
}

export interface UnbilledFee {
  consultancyId: string;
  farmerId: string;
  name: string;
  plotName: string;
  fee: MinorUnits;
  unbilledAmount: MinorUnits;
}

async function listMemberCollections(
  reader: DatabaseReader,
  filter: ReportFilter,
): Promise<MemberCollection[]> {
  const rows = await reader
    .select({
      memberId: payments.recordedBy,
      memberName: members.name,
      method: payments.method,
      amount: sumColumn(payments.amount),
    })
    .from(payments)
    .innerJoin(bills, eq(bills.id, payments.billId))
    .innerJoin(farmers, eq(farmers.id, bills.farmerId))
    .leftJoin(members, eq(members.id, payments.recordedBy))
    .where(isCollectedPayment(filter))
    .groupBy(payments.recordedBy, payments.method)
    .orderBy(members.name);
  return [...groupBy(rows, (row) => row.memberId)].map(([memberId, memberRows]) => ({
    memberId,
    memberName: memberRows[0]?.memberName ?? null,
    total: sumAmounts(memberRows.map((row) => row.amount)),
    methods: PAYMENT_METHODS.flatMap((method) =>
      memberRows.filter((row) => row.method === method).map(({ amount }) => ({ method, amount })),
    ),
  }));
}

async function listDuesByAge(
  reader: DatabaseReader,
  memberId: string | null,
  today: CalendarDate,
): Promise<AgeBucketTotal[]> {
  const totals = await reader
    .select({ dueDate: bills.dueDate, billCount: count(), balance: sumBalances() })
    .from(bills)
    .innerJoin(farmers, eq(farmers.id, bills.farmerId))
    .where(isOpenBill(memberId))
    .groupBy(bills.dueDate);
  return summarizeDuesByAge(totals, today);
}

/** A fee is agreed once its consultancy is active or completed, whatever its period. */
function selectUnbilledFees(reader: DatabaseReader, memberId: string | null) {
  const unbilledAmount = selectUnbilledAmount(reader);
  return reader
    .select({
      consultancyId: consultancies.id,
      farmerId: consultancies.farmerId,
      name: farmers.name,
      plotName: farmers.plotName,
      fee: consultancies.fee,
      unbilledAmount: unbilledAmount.as('unbilledAmount'),
    })
    .from(consultancies)
    .innerJoin(farmers, eq(farmers.id, consultancies.farmerId))
    .where(
      and(
        inArray(consultancies.status, ['active', 'completed']),
        matchesMember(consultancies.createdBy, memberId),
        gt(unbilledAmount, 0),
      ),
    )
    .as('unbilledFees');
}

/** Returns the largest unbilled amount first. */
export function listUnbilledFees(
  { database }: MemberContext,
  { memberId, limit }: { memberId: string | null; limit: number },
): Promise<UnbilledFee[]> {
  const fees = selectUnbilledFees(database, memberId);
  return database
    .select()
    .from(fees)
    .orderBy(desc(fees.unbilledAmount), fees.name, fees.consultancyId)
    .limit(limit);
}

export async function getMonthEnd(
  { database }: MemberContext,
  { filter, today }: { filter: ReportFilter; today: CalendarDate },
): Promise<MonthEnd> {
  const fees = selectUnbilledFees(database, filter.memberId);
  const [collections, duesByAge, [unbilled]] = await Promise.all([
    listMemberCollections(database, filter),
    listDuesByAge(database, filter.memberId, today),
    database.select({ total: sql<MinorUnits | null>`sum(${fees.unbilledAmount})` }).from(fees),
  ]);
  return { collections, duesByAge, unbilledTotal: unbilled?.total ?? 0 };
}
