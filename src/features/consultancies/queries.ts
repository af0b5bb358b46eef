import { and, asc, desc, eq, ne, sql, type SQL } from 'drizzle-orm';

import { sumColumn } from '@/database/aggregates';
import { isAnyOf } from '@/database/conditions';
import type { RecordRow } from '@/database/entities';
import { findRecord } from '@/database/rows';
import { bills } from '@/database/tables/bills';
import { consultancies } from '@/database/tables/consultancies';
import { seasonCycles } from '@/database/tables/seasonCycles';
import { visits } from '@/database/tables/visits';
import type { DatabaseReader, MemberContext } from '@/database/types';
import { getVisitAllowance, type VisitAllowance } from '@/domain/consultancies';
import { groupBy } from '@/domain/groupBy';
import { sumAmounts } from '@/domain/money';
import type { Farmer, MinorUnits } from '@/domain/records';

export interface ConsultancySummary {
  consultancy: RecordRow<'consultancy'>;
  cycleLabel: string | null;
  allowance: VisitAllowance;
}

async function selectSummaries(
  reader: DatabaseReader,
  condition: SQL,
  excludedVisitId?: string | null,
): Promise<ConsultancySummary[]> {
  const rows = await reader
    .select({ consultancy: consultancies, cycleLabel: seasonCycles.label })
    .from(consultancies)
    .leftJoin(seasonCycles, eq(seasonCycles.id, consultancies.cycleId))
    .where(condition)
    .orderBy(
      desc(eq(consultancies.status, 'active')),
      desc(consultancies.startDate),
      asc(consultancies.id),
    );
  const consultancyIds = rows.map((row) => row.consultancy.id);
  const { id, consultancyId, status, visitType } = visits;
  const linkedVisits = await reader
    .select({ id, consultancyId, status, visitType })
    .from(visits)
    .where(isAnyOf(consultancyId, consultancyIds));
  const visitsByConsultancy = groupBy(
    linkedVisits.filter((visit) => visit.id !== excludedVisitId),
    (visit) => visit.consultancyId,
  );
  return rows.map((row) => ({
    ...row,
    allowance: getVisitAllowance(
      row.consultancy,
      visitsByConsultancy.get(row.consultancy.id) ?? [],
    ),
  }));
}

/** Returns the active consultancies first, then the latest. */
export function listConsultancies(
  context: MemberContext,
  { farmerId }: { farmerId: string },
): Promise<ConsultancySummary[]> {
  return selectSummaries(context.database, eq(consultancies.farmerId, farmerId));
}

interface ConsultancyArgs {
  consultancyId: string;
  /** The visit being edited, which must not count against the allowance. */
  excludedVisitId?: string | null;
}

export async function getConsultancySummary(
  context: MemberContext,
  { consultancyId, excludedVisitId }: ConsultancyArgs,
): Promise<ConsultancySummary | null> {
  const condition = eq(consultancies.id, consultancyId);
  const [summary] = await selectSummaries(context.database, condition, excludedVisitId);
  return summary ?? null;
}

export async function getAllowance(
  context: MemberContext,
  args: ConsultancyArgs,
): Promise<VisitAllowance | null> {
  return (await getConsultancySummary(context, args))?.allowance ?? null;
}

/** Returns null unless the farmer has exactly one active consultancy. */
export async function getDefaultConsultancyId(
  context: MemberContext,
  { farmerId }: { farmerId: string },
): Promise<string | null> {
  const [first, second] = await context.database
    .select({ id: consultancies.id })
    .from(consultancies)
    .where(and(eq(consultancies.farmerId, farmerId), eq(consultancies.status, 'active')));
  return first && !second ? first.id : null;
}

/**
 * A field for a query on `consultancies`: the fee less its bills that are not cancelled, or 0.
 * The bills count before their discounts, so that a discount is never billed again.
 */
export function selectUnbilledAmount(reader: DatabaseReader): SQL<MinorUnits> {
  const billedSubtotal = reader
    .select({ subtotal: sumColumn(bills.subtotal) })
    .from(bills)
    .where(and(eq(bills.consultancyId, consultancies.id), ne(bills.status, 'cancelled')));
  return sql`max(${consultancies.fee} - ${billedSubtotal}, 0)`;
}

export interface ConsultancyDetail extends ConsultancySummary {
  farmer: Farmer;
  counts: { visits: number; bills: number };
  /** The sums over the linked bills that are not cancelled. */
  billedAmount: MinorUnits;
  discountAmount: MinorUnits;
  paidAmount: MinorUnits;
  unbilledAmount: MinorUnits;
}

export async function getConsultancyDetail(
  context: MemberContext,
  { consultancyId }: { consultancyId: string },
): Promise<ConsultancyDetail | null> {
  const { database } = context;
  const summary = await getConsultancySummary(context, { consultancyId });
  const farmer = summary && (await findRecord(database, 'farmer', summary.consultancy.farmerId));
  if (!summary || !farmer) return null;

  const linkedBills = await database
    .select({
      status: bills.status,
      subtotal: bills.subtotal,
      total: bills.total,
      paidAmount: bills.paidAmount,
    })
    .from(bills)
    .where(eq(bills.consultancyId, consultancyId));
  const countedBills = linkedBills.filter((bill) => bill.status !== 'cancelled');
  const subtotal = sumAmounts(countedBills.map((bill) => bill.subtotal));
  const billedAmount = sumAmounts(countedBills.map((bill) => bill.total));
  const [unbilled] = await database
    .select({ amount: selectUnbilledAmount(database) })
    .from(consultancies)
    .where(eq(consultancies.id, consultancyId));
  return {
    ...summary,
    farmer,
    counts: {
      visits: await database.$count(visits, eq(visits.consultancyId, consultancyId)),
      bills: linkedBills.length,
    },
    billedAmount,
    discountAmount: subtotal - billedAmount,
    paidAmount: sumAmounts(countedBills.map((bill) => bill.paidAmount)),
    unbilledAmount: unbilled?.amount ?? 0,
  };
}
