import { and, count, eq } from 'drizzle-orm';

import { isAnyOf, matchesSearch } from '@/database/conditions';
import type { RecordRow } from '@/database/entities';
import { findRecord } from '@/database/rows';
import { bills } from '@/database/tables/bills';
import { farmers } from '@/database/tables/farmers';
import type { MemberContext } from '@/database/types';
import type { MinorUnits } from '@/domain/records';
import { sumBalances } from '@/features/bills/conditions';
import { getActiveCycle, getActiveCyclesByFarmer, type CycleRow } from '@/features/seasons/queries';

export type FarmerRow = RecordRow<'farmer'>;

export interface FarmerSummary {
  farmer: FarmerRow;
  activeCycle: CycleRow | null;
}

export interface FarmerSearch {
  searchText: string;
  isArchived: boolean;
  limit: number;
}

export async function searchFarmers(
  context: MemberContext,
  { searchText, isArchived, limit }: FarmerSearch,
): Promise<FarmerSummary[]> {
  const rows = await context.database
    .select()
    .from(farmers)
    .where(and(eq(farmers.archived, isArchived), matchesSearch(searchText, farmers.searchText)))
    .orderBy(farmers.sortKey, farmers.id)
    .limit(limit);
  const farmerIds = rows.map((farmer) => farmer.id);
  const cyclesByFarmer = await getActiveCyclesByFarmer(context.database, farmerIds);
  return rows.map((farmer) => ({
    farmer,
    activeCycle: cyclesByFarmer.get(farmer.id) ?? null,
  }));
}

export async function getFarmerSummary(
  context: MemberContext,
  { farmerId }: { farmerId: string },
): Promise<FarmerSummary | null> {
  const farmer = await findRecord(context.database, 'farmer', farmerId);
  return farmer && { farmer, activeCycle: await getActiveCycle(context, { farmerId }) };
}

export async function countFarmers(
  context: MemberContext,
  { searchText }: { searchText: string },
): Promise<{ activeCount: number; archivedCount: number }> {
  const rows = await context.database
    .select({ isArchived: farmers.archived, farmerCount: count() })
    .from(farmers)
    .where(matchesSearch(searchText, farmers.searchText))
    .groupBy(farmers.archived);
  return {
    activeCount: rows.find((row) => !row.isArchived)?.farmerCount ?? 0,
    archivedCount: rows.find((row) => row.isArchived)?.farmerCount ?? 0,
  };
}

export async function hasAnyFarmer(context: MemberContext): Promise<boolean> {
  const rows = await context.database.select({ id: farmers.id }).from(farmers).limit(1);
  return rows.length > 0;
}

export interface FarmerListItem extends FarmerSummary {
  balance: MinorUnits;
}

export async function listFarmers(
  context: MemberContext,
  search: FarmerSearch,
): Promise<FarmerListItem[]> {
  const summaries = await searchFarmers(context, search);
  const farmerIds = summaries.map(({ farmer }) => farmer.id);
  const dues = await context.database
    .select({ farmerId: bills.farmerId, balance: sumBalances() })
    .from(bills)
    .where(isAnyOf(bills.farmerId, farmerIds))
    .groupBy(bills.farmerId);
  const balances = new Map(dues.map(({ farmerId, balance }) => [farmerId, balance]));
  return summaries.map((summary) => ({
    ...summary,
    balance: balances.get(summary.farmer.id) ?? 0,
  }));
}
