/** Every query joins farmers, as the lists do, because a record can arrive before its farmer. */
import { and, count, desc, eq, sql, type SQL } from 'drizzle-orm';

import { countWhere, sumColumn } from '@/database/aggregates';
import { bills } from '@/database/tables/bills';
import { consultancies } from '@/database/tables/consultancies';
import { farmers } from '@/database/tables/farmers';
import { payments } from '@/database/tables/payments';
import { products } from '@/database/tables/products';
import { subProducts } from '@/database/tables/subProducts';
import { variants } from '@/database/tables/variants';
import { visits } from '@/database/tables/visits';
import type { DatabaseReader, MemberContext } from '@/database/types';
import { listMonths, type CalendarMonth } from '@/domain/dates';
import { sumAmounts } from '@/domain/money';
import type { CalendarDate, MinorUnits } from '@/domain/records';
import { isOverdue, sumBalances } from '@/features/bills/conditions';

import {
  isActiveConsultancy,
  isBilled,
  isCollectedPayment,
  isDoneVisit,
  isOpenBill,
  type Figure,
  type ReportFilter,
} from './conditions';

const TOP_PRODUCT_COUNT = 5;

interface MonthlyCollection {
  month: CalendarMonth;
  amount: MinorUnits;
}

export interface TopProduct {
  id: string;
  name: string;
  lineCount: number;
}

/** An amount in minor units, or a count, per figure. */
type Figures = Record<Figure, number>;

export interface Report {
  filter: ReportFilter;
  figures: Figures;
  monthlyCollections: MonthlyCollection[];
  topProducts: TopProduct[];
}

async function countVisits(
  reader: DatabaseReader,
  filter: ReportFilter,
): Promise<Pick<Figures, 'visits' | 'calls'>> {
  const [counts] = await reader
    .select({
      visits: countWhere(eq(visits.visitType, 'field')),
      calls: countWhere(eq(visits.visitType, 'call')),
    })
    .from(visits)
    .innerJoin(farmers, eq(farmers.id, visits.farmerId))
    .where(isDoneVisit(filter));
  return counts ?? { visits: 0, calls: 0 };
}

async function countConsultancies(reader: DatabaseReader, filter: ReportFilter): Promise<number> {
  const [counts] = await reader
    .select({ consultancyCount: count() })
    .from(consultancies)
    .innerJoin(farmers, eq(farmers.id, consultancies.farmerId))
    .where(isActiveConsultancy(filter));
  return counts?.consultancyCount ?? 0;
}

async function sumBills(
  reader: DatabaseReader,
  condition: SQL | undefined,
  today: CalendarDate,
): Promise<Pick<Figures, 'billed' | 'outstanding' | 'overdue'>> {
  const [totals] = await reader
    .select({
      billed: sumColumn(bills.total),
      outstanding: sumBalances(),
      overdue: countWhere(isOverdue(today)),
    })
    .from(bills)
    .innerJoin(farmers, eq(farmers.id, bills.farmerId))
    .where(condition);
  return totals ?? { billed: 0, outstanding: 0, overdue: 0 };
}

async function listMonthlyCollections(
  reader: DatabaseReader,
  filter: ReportFilter,
): Promise<MonthlyCollection[]> {
  const paidMonth = sql<CalendarMonth>`substr(${payments.paidOn}, 1, 7)`;
  const rows = await reader
    .select({ month: paidMonth, amount: sumColumn(payments.amount) })
    .from(payments)
    .innerJoin(bills, eq(bills.id, payments.billId))
    .innerJoin(farmers, eq(farmers.id, bills.farmerId))
    .where(isCollectedPayment(filter))
    .groupBy(paidMonth);
  const amountsByMonth = new Map(rows.map((row) => [row.month, row.amount]));
  return listMonths(filter.range).map((month) => ({
    month,
    amount: amountsByMonth.get(month) ?? 0,
  }));
}

function listTopProducts(reader: DatabaseReader, filter: ReportFilter): Promise<TopProduct[]> {
  // Grouping by variant first looks the catalog up once per variant instead of once per line.
  // json_tree parses a visit's lines once, where json_each and ->> would parse each line again.
  const variantId = sql<string>`field.atom`;
  const usage = reader
    .select({ variantId: variantId.as('variantId'), lineCount: count().as('lineCount') })
    .from(visits)
    .innerJoin(farmers, eq(farmers.id, visits.farmerId))
    .crossJoin(sql`json_tree(${visits.lines}) as field`)
    .where(and(isDoneVisit(filter), sql`field.key = 'variantId'`))
    .groupBy(variantId)
    .as('usage');
  const lineCount = sql<number>`sum(${usage.lineCount})`;
  return reader
    .select({ id: products.id, name: products.name, lineCount })
    .from(usage)
    .innerJoin(variants, eq(variants.id, usage.variantId))
    .innerJoin(subProducts, eq(subProducts.id, variants.subProductId))
    .innerJoin(products, eq(products.id, subProducts.productId))
    .groupBy(products.id)
    .orderBy(desc(lineCount), products.name)
    .limit(TOP_PRODUCT_COUNT);
}

export async function getReport(
  { database }: MemberContext,
  { filter, today }: { filter: ReportFilter; today: CalendarDate },
): Promise<Report> {
  const [visitCounts, consultancyCount, billTotals, openTotals, monthlyCollections, topProducts] =
    await Promise.all([
      countVisits(database, filter),
      countConsultancies(database, filter),
      sumBills(database, isBilled(filter), today),
      sumBills(database, isOpenBill(filter.memberId), today),
      listMonthlyCollections(database, filter),
      listTopProducts(database, filter),
    ]);
  const figures = {
    ...visitCounts,
    ...billTotals,
    consultancies: consultancyCount,
    collected: sumAmounts(monthlyCollections.map(({ amount }) => amount)),
    allTimeOutstanding: openTotals.outstanding,
  };
  return { filter, figures, monthlyCollections, topProducts };
}
