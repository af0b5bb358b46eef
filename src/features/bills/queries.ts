import { and, count, desc, eq, gte, inArray, not, or, sql, type SQL } from 'drizzle-orm';

import { countWhere } from '@/database/aggregates';
import { containsText, matchesSearch } from '@/database/conditions';
import type { RecordRow } from '@/database/entities';
import { bills } from '@/database/tables/bills';
import { farmers } from '@/database/tables/farmers';
import { missingFarmers } from '@/database/tables/missingFarmers';
import type { DatabaseReader, MemberContext } from '@/database/types';
import { compareBillsByAge } from '@/domain/dues';
import { BILL_STATUSES, type CalendarDate, type Farmer, type MinorUnits } from '@/domain/records';

import { isOpen, isOverdue, sumBalances } from './conditions';
import { LATEST_BILLS_FIRST } from './ordering';

const NOT_PAID_STATUSES = BILL_STATUSES.filter((status) => status !== 'paid');

export const BILL_FILTERS = ['all', 'paid', 'unpaid', 'overdue', 'partial'] as const;
export type BillFilter = (typeof BILL_FILTERS)[number];
export type BillRow = RecordRow<'bill'>;

export interface BillListItem {
  bill: BillRow;
  farmer: Pick<Farmer, 'name' | 'plotName'>;
}

export interface OutstandingSummary {
  balance: MinorUnits;
  overdueBalance: MinorUnits;
  overdueCount: number;
}

interface BillSearch {
  searchText: string;
  today: CalendarDate;
}

function matchesFilter(filter: BillFilter, today: CalendarDate): SQL | undefined {
  if (filter === 'all') return undefined;
  return filter === 'overdue' ? isOverdue(today) : eq(bills.status, filter);
}

/** A bill matches by its number or by its farmer. A condition is absent when it has no terms. */
function getSearchConditions(searchText: string): { byNumber?: SQL; byFarmer?: SQL } {
  const text = searchText.trim();
  if (text === '') return {};
  return {
    byNumber: or(containsText(bills.number, text), containsText(bills.draftNumber, text)),
    byFarmer: matchesSearch(text, farmers.searchText),
  };
}

function matchesBillSearch(searchText: string): SQL | undefined {
  const { byNumber, byFarmer } = getSearchConditions(searchText);
  return or(byNumber, byFarmer);
}

/** Matches the issue dates that the latest `limit` bills of `condition` span. */
function isInPageDates(reader: DatabaseReader, condition: SQL | undefined, limit: number): SQL {
  const pageDates = reader
    .select({ issueDate: bills.issueDate })
    .from(bills)
    .innerJoin(farmers, eq(farmers.id, bills.farmerId))
    .where(condition)
    .orderBy(desc(bills.issueDate))
    .limit(limit);
  return gte(bills.issueDate, sql`(select min("issueDate") from ${pageDates})`);
}

export function listBills(
  { database }: MemberContext,
  { filter, searchText, today, limit }: BillSearch & { filter: BillFilter; limit: number },
): Promise<BillListItem[]> {
  const condition = and(matchesFilter(filter, today), matchesBillSearch(searchText));
  // Overdue bills have two statuses, so no index orders them. Without a bound each would be read.
  const dateBound = filter === 'overdue' ? isInPageDates(database, condition, limit) : undefined;
  return database
    .select({ bill: bills, farmer: { name: farmers.name, plotName: farmers.plotName } })
    .from(bills)
    .innerJoin(farmers, eq(farmers.id, bills.farmerId))
    .where(and(condition, dateBound))
    .orderBy(...LATEST_BILLS_FIRST)
    .limit(limit);
}

/** Counts the bills that the All filter lists, without looking up the farmer of each bill. */
function selectTotalCount(reader: DatabaseReader, searchText: string): SQL<number> {
  const { byNumber, byFarmer } = getSearchConditions(searchText);
  // A cross join keeps its left table as the outer loop.
  const hiddenCount = reader
    .select({ billCount: count() })
    .from(missingFarmers)
    .crossJoin(bills)
    .where(and(eq(bills.farmerId, missingFarmers.farmerId), byNumber));
  const countByNumber = sql<number>`${reader.$count(bills, byNumber)} - ${hiddenCount}`;
  if (!byNumber || !byFarmer) return countByNumber;

  const countByFarmerOnly = reader
    .select({ billCount: count() })
    .from(farmers)
    .crossJoin(bills)
    .where(and(eq(bills.farmerId, farmers.id), byFarmer, not(byNumber)));
  return sql`${countByNumber} + ${countByFarmerOnly}`;
}

export async function countBillsByFilter(
  { database }: MemberContext,
  { searchText, today }: BillSearch,
): Promise<Record<BillFilter, number>> {
  // Paid bills are nearly all of an old clinic's bills, so they are counted as the remainder.
  const [counts] = await database
    .select({
      all: selectTotalCount(database, searchText),
      notPaid: count(),
      unpaid: countWhere(eq(bills.status, 'unpaid')),
      overdue: countWhere(isOverdue(today)),
      partial: countWhere(eq(bills.status, 'partial')),
    })
    .from(bills)
    .innerJoin(farmers, eq(farmers.id, bills.farmerId))
    .where(and(inArray(bills.status, NOT_PAID_STATUSES), matchesBillSearch(searchText)));
  const { all = 0, notPaid = 0, unpaid = 0, overdue = 0, partial = 0 } = counts ?? {};
  return { all, paid: all - notPaid, unpaid, overdue, partial };
}

export async function hasAnyBill(context: MemberContext): Promise<boolean> {
  const rows = await context.database
    .select({ id: bills.id })
    .from(bills)
    .innerJoin(farmers, eq(farmers.id, bills.farmerId))
    .limit(1);
  return rows.length > 0;
}

/** Covers bills of any date: one farmer's, or without `farmerId` all that the member sees. */
export async function getOutstandingSummary(
  context: MemberContext,
  { today, farmerId }: { today: CalendarDate; farmerId?: string },
): Promise<OutstandingSummary> {
  const [summary] = await context.database
    .select({
      balance: sumBalances(),
      overdueBalance: sumBalances(isOverdue(today)),
      overdueCount: countWhere(isOverdue(today)),
    })
    .from(bills)
    .innerJoin(farmers, eq(farmers.id, bills.farmerId))
    .where(farmerId === undefined ? isOpen() : eq(bills.farmerId, farmerId));
  return summary ?? { balance: 0, overdueBalance: 0, overdueCount: 0 };
}

/** Oldest first. */
export async function listOpenBills(reader: DatabaseReader, farmerId: string): Promise<BillRow[]> {
  const rows = await reader
    .select()
    .from(bills)
    .where(and(eq(bills.farmerId, farmerId), isOpen()));
  return rows.sort(compareBillsByAge);
}

export async function hasRejectedBill(reader: DatabaseReader, farmerId: string): Promise<boolean> {
  const isRejected = and(eq(bills.farmerId, farmerId), eq(bills.isRejected, true));
  return (await reader.$count(bills, isRejected)) > 0;
}
