import { and, eq, ne, or } from 'drizzle-orm';

import { findRecord } from '@/database/rows';
import { bills } from '@/database/tables/bills';
import { consultancies } from '@/database/tables/consultancies';
import { farmers } from '@/database/tables/farmers';
import { farmerShares } from '@/database/tables/farmerShares';
import { members } from '@/database/tables/members';
import { seasonCycles } from '@/database/tables/seasonCycles';
import { visits } from '@/database/tables/visits';
import type { DatabaseReader, MemberContext } from '@/database/types';
import { getPlotGroupId } from '@/domain/farmers';
import type { Farmer, Member } from '@/domain/records';
import { listConsultancies, type ConsultancySummary } from '@/features/consultancies/queries';

import { getFarmerSummary, type FarmerRow, type FarmerSummary } from './listQueries';

export type RecordKind = 'visits' | 'bills' | 'seasons' | 'consultancies';
export type RecordCounts = Record<RecordKind, number>;

export interface FarmerDetail extends FarmerSummary {
  linkedPlots: FarmerRow[];
  activeConsultancy: ConsultancySummary | null;
  counts: RecordCounts;
}

export interface MemberAccess {
  member: Member;
  isShared: boolean;
}

export function getFarmer(
  context: MemberContext,
  { farmerId }: { farmerId: string },
): Promise<FarmerRow | null> {
  return findRecord(context.database, 'farmer', farmerId);
}

/** Omits `farmer` itself. */
export function listLinkedPlots(
  reader: DatabaseReader,
  farmer: Pick<Farmer, 'id' | 'plotGroupId'>,
): Promise<FarmerRow[]> {
  const groupId = getPlotGroupId(farmer);
  const isInGroup = or(eq(farmers.id, groupId), eq(farmers.plotGroupId, groupId));
  return reader
    .select()
    .from(farmers)
    .where(and(isInGroup, ne(farmers.id, farmer.id)))
    .orderBy(farmers.sortKey);
}

export async function countFarmerRecords(
  reader: DatabaseReader,
  farmerId: string,
): Promise<RecordCounts> {
  return {
    visits: await reader.$count(visits, eq(visits.farmerId, farmerId)),
    bills: await reader.$count(bills, eq(bills.farmerId, farmerId)),
    seasons: await reader.$count(seasonCycles, eq(seasonCycles.farmerId, farmerId)),
    consultancies: await reader.$count(consultancies, eq(consultancies.farmerId, farmerId)),
  };
}

export async function getFarmerDetail(
  context: MemberContext,
  { farmerId }: { farmerId: string },
): Promise<FarmerDetail | null> {
  const summary = await getFarmerSummary(context, { farmerId });
  if (summary === null) return null;
  const [firstConsultancy] = await listConsultancies(context, { farmerId });
  return {
    ...summary,
    linkedPlots: await listLinkedPlots(context.database, summary.farmer),
    activeConsultancy: firstConsultancy?.consultancy.status === 'active' ? firstConsultancy : null,
    counts: await countFarmerRecords(context.database, farmerId),
  };
}

/** Returns the other farmers with this phone. Plots of the group `plotGroupId` are one person. */
export async function listFarmersWithPhone(
  context: MemberContext,
  { phone, plotGroupId }: { phone: string | null; plotGroupId: string },
): Promise<FarmerRow[]> {
  if (!phone) return [];
  const rows = await context.database
    .select()
    .from(farmers)
    .where(eq(farmers.phone, phone))
    .orderBy(farmers.sortKey);
  return rows.filter((farmer) => getPlotGroupId(farmer) !== plotGroupId);
}

/** Returns the clinic's active members by name. */
export async function listMemberAccess(
  context: MemberContext,
  { farmerId }: { farmerId: string },
): Promise<MemberAccess[]> {
  const shares = await context.database
    .select({ memberId: farmerShares.memberId })
    .from(farmerShares)
    .where(eq(farmerShares.farmerId, farmerId));
  const activeMembers = await context.database
    .select()
    .from(members)
    .where(eq(members.active, true))
    .orderBy(members.name);
  return activeMembers.map((member) => ({
    member,
    isShared: shares.some((share) => share.memberId === member.id),
  }));
}
