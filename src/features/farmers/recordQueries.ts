import { eq } from 'drizzle-orm';

import type { RecordRow } from '@/database/entities';
import { bills } from '@/database/tables/bills';
import type { MemberContext } from '@/database/types';
import { LATEST_BILLS_FIRST } from '@/features/bills/ordering';
import { listConsultancies, type ConsultancySummary } from '@/features/consultancies/queries';
import { listCycles, type CycleRow } from '@/features/seasons/queries';
import { listVisits, type VisitListItem } from '@/features/visits/listQueries';

import type { RecordKind } from './detailQueries';

export type RecordItem = { id: string } & (
  | ({ kind: 'visits' } & VisitListItem)
  | { kind: 'bills'; bill: RecordRow<'bill'> }
  | { kind: 'seasons'; cycle: CycleRow }
  | { kind: 'consultancies'; summary: ConsultancySummary }
);

interface RecordListArgs {
  kind: RecordKind;
  farmerId: string;
  /** Limits visits and bills to those linked to this consultancy. */
  consultancyId?: string;
  limit: number;
}

async function listVisitItems(
  context: MemberContext,
  { farmerId, consultancyId, limit }: RecordListArgs,
): Promise<RecordItem[]> {
  const owner = consultancyId ? { consultancyId } : { farmerId };
  const rows = await listVisits(context, { owner, limit });
  return rows.map((row) => ({ kind: 'visits', id: row.visit.id, ...row }));
}

async function listBillItems(
  context: MemberContext,
  { farmerId, consultancyId, limit }: RecordListArgs,
): Promise<RecordItem[]> {
  const rows = await context.database
    .select()
    .from(bills)
    .where(consultancyId ? eq(bills.consultancyId, consultancyId) : eq(bills.farmerId, farmerId))
    .orderBy(...LATEST_BILLS_FIRST)
    .limit(limit);
  return rows.map((bill) => ({ kind: 'bills', id: bill.id, bill }));
}

/** Returns one kind of a farmer's records, latest first. `limit` applies to visits and bills. */
export async function listFarmerRecords(
  context: MemberContext,
  args: RecordListArgs,
): Promise<RecordItem[]> {
  const { kind } = args;
  switch (kind) {
    case 'visits':
      return listVisitItems(context, args);
    case 'bills':
      return listBillItems(context, args);
    case 'seasons':
      return (await listCycles(context, args)).map((cycle) => ({ kind, id: cycle.id, cycle }));
    case 'consultancies': {
      const summaries = await listConsultancies(context, args);
      return summaries.map((summary) => ({ kind, id: summary.consultancy.id, summary }));
    }
  }
}
