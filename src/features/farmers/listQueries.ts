import { and, count, eq, sql, type SQL } from 'drizzle-orm';

import { countWhere } from '@/database/aggregates';
import { matchesSearch } from '@/database/conditions';
import type { RecordRow } from '@/database/entities';
import { findRecord } from '@/database/rows';
import { bills } from '@/database/tables/bills';
import { farmers } from '@/database/tables/farmers';
import type { MemberContext } from '@/database/types';
import type { CalendarDate, MinorUnits } from '@/domain/records';
import { sumBalances } from '@/features/bills/conditions';
import {
  getActiveCycle,
  getActiveCyclesByFarmer,
  selectDayZero,
  type CycleRow,
} from '@/features/seasons/queries';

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

const FARMERS_BY_NAME = [farmers.sortKey, farmers.id];

function matchesFarmerSearch({ searchText, isArchived }: FarmerSearch): SQL | undefined {
  return and(eq(farmers.archived, isArchived), matchesSearch(searchText, farmers.searchText));
}

export async function searchFarmers(
  context: MemberContext,
  search: FarmerSearch,
): Promise<FarmerSummary[]> {
  const rows = await context.database
    .select()
    .from(farmers)
    .where(matchesFarmerSearch(search))
    .orderBy(...FARMERS_BY_NAME)
    .limit(search.limit);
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
  const [counts] = await context.database
    .select({ totalCount: count(), archivedCount: countWhere(eq(farmers.archived, true)) })
    .from(farmers)
    .where(matchesSearch(searchText, farmers.searchText));
  const { totalCount = 0, archivedCount = 0 } = counts ?? {};
  return { activeCount: totalCount - archivedCount, archivedCount };
}

export async function hasAnyFarmer(context: MemberContext): Promise<boolean> {
  const rows = await context.database.select({ id: farmers.id }).from(farmers).limit(1);
  return rows.length > 0;
}

export type FarmerListItem = Pick<
  FarmerRow,
  'id' | 'name' | 'plotName' | 'village' | 'crop' | 'areaAcres' | 'syncStatus'
> & { dayZero: CalendarDate | null; balance: MinorUnits };

/** Runs on each keystroke, so it reads only what a row shows, in one statement. */
export function listFarmers(
  { database }: MemberContext,
  search: FarmerSearch,
): Promise<FarmerListItem[]> {
  const { id, name, plotName, village, crop, areaAcres, syncStatus } = farmers;
  const dayZero = selectDayZero(database);
  const balance = sql<MinorUnits>`${database
    .select({ balance: sumBalances() })
    .from(bills)
    .where(eq(bills.farmerId, farmers.id))}`;
  return database
    .select({ id, name, plotName, village, crop, areaAcres, syncStatus, dayZero, balance })
    .from(farmers)
    .where(matchesFarmerSearch(search))
    .orderBy(...FARMERS_BY_NAME)
    .limit(search.limit);
}
