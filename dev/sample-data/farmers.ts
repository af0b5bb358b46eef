import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { formatAmount, type Dataset } from './datasets';
import { getRelativeDate } from './dates';
import { FARMER_ROWS, type FarmerKey, type FarmerRow } from './farmerRows';
import { createOp, mapValues, type MemberKey, type SampleOp } from './ops';

const LONG_VILLAGE = 'मौजे कवठे महांकाळ खुर्द (शिंदेवस्ती)';
const TREES_PER_ACRE = 300;
const VINES_PER_ACRE = 900;

export interface SampleFarmer {
  row: FarmerRow;
  id: string;
  name: string;
  village: string;
  phone: string;
  treeCount: number | null;
  cycleId: string | null;
  consultancyId: string | null;
}

export type SampleFarmers = Record<FarmerKey, SampleFarmer>;

export function isGrapeFarmer(row: FarmerRow): boolean {
  return row.crop === 'Grape' || row.crop === 'द्राक्ष';
}

export function buildFarmers(
  dataset: Dataset,
  memberIds: Record<MemberKey, string>,
): { farmers: SampleFarmers; ops: SampleOp[] } {
  const farmers = mapValues(FARMER_ROWS, (row: FarmerRow, key): SampleFarmer => {
    const phoneIndex = Object.keys(FARMER_ROWS).indexOf(row.firstPlot ?? key);
    const density = isGrapeFarmer(row) ? VINES_PER_ACRE : TREES_PER_ACRE;
    return {
      row,
      id: randomUUID(),
      name: dataset.hasLongNames ? row.longName : row.name,
      village: dataset.hasLongNames ? LONG_VILLAGE : row.village,
      // No Indian mobile number starts with 5, so a sample reminder reaches nobody.
      phone: row.hasNoPhone ? '' : String(5000012301 + phoneIndex),
      treeCount: row.acres === null ? null : row.acres * density,
      cycleId: row.dayNumber === undefined ? null : randomUUID(),
      consultancyId: row.fee === undefined ? null : randomUUID(),
    };
  });

  const ops = Object.values(farmers).flatMap((farmer) => {
    const { row } = farmer;
    return [
      createOp(row.creator, 'farmer', farmer.id, {
        name: farmer.name,
        phone: farmer.phone,
        village: farmer.village,
        crop: row.crop,
        areaAcres: row.acres?.toString() ?? null,
        treeCount: farmer.treeCount,
        notes: row.notes ?? '',
        archived: row.isArchived ?? false,
        language: row.language ?? null,
        plotName: row.plotName ?? '',
        plotGroupId: row.firstPlot ? farmers[row.firstPlot as FarmerKey].id : null,
      }),
      ...buildShareOps(farmer, memberIds),
      ...buildCycleOps(dataset, farmer),
      ...buildConsultancyOps(dataset, farmer),
    ];
  });

  return { farmers, ops };
}

function buildShareOps(
  { id, row }: SampleFarmer,
  memberIds: Record<MemberKey, string>,
): SampleOp[] {
  if (!row.sharedWith) return [];
  const share = { farmerId: id, memberId: memberIds[row.sharedWith] };
  return [createOp(row.creator, 'farmerShare', randomUUID(), share)];
}

function buildCycleOps(dataset: Dataset, { id, row, cycleId }: SampleFarmer): SampleOp[] {
  const dayNumber = row.dayNumber ?? 0;

  function buildCycleOp(entityId: string, startOffset: number, status: string): SampleOp {
    const defoliationDate = getRelativeDate(startOffset);
    const label = getSeasonLabel(row, defoliationDate);
    return createOp(row.creator, 'seasonCycle', entityId, {
      farmerId: id,
      label: dataset.hasLongNames ? `${label} (निर्यातक्षम उत्पादन हंगाम)` : label,
      crop: row.crop,
      anchorType: isGrapeFarmer(row) ? 'pruning' : 'defoliation',
      defoliationDate,
      expectedHarvestDate: getRelativeDate(startOffset + getSeasonLength(row)),
      status,
    });
  }

  const ops = Array.from({ length: row.pastCycleCount ?? 0 }, (_, index) =>
    buildCycleOp(randomUUID(), -dayNumber - 365 * (index + 1), 'closed'),
  );
  if (cycleId) ops.push(buildCycleOp(cycleId, -dayNumber, dayNumber < 0 ? 'planned' : 'active'));
  return ops;
}

function buildConsultancyOps(dataset: Dataset, farmer: SampleFarmer): SampleOp[] {
  const { row, consultancyId } = farmer;
  if (!consultancyId || row.fee === undefined) return [];

  const startOffset = -(row.dayNumber ?? 365);
  return [
    createOp(row.creator, 'consultancy', consultancyId, {
      farmerId: farmer.id,
      cycleId: farmer.cycleId,
      startDate: getRelativeDate(startOffset),
      endDate: getRelativeDate(startOffset + getSeasonLength(row)),
      fee: formatAmount(dataset, row.fee),
      visitsIncluded: row.visitsIncluded ?? null,
      status: row.consultancyStatus ?? 'active',
      notes: row.visitsIncluded ? 'Billed in instalments. Soil tests are extra.' : '',
    }),
  ];
}

function getSeasonLength(row: FarmerRow): number {
  return isGrapeFarmer(row) ? 135 : 180;
}

/** Growers name a flowering season (bahar) after the time of year in which it starts. */
function getSeasonLabel(row: FarmerRow, startDate: string): string {
  const start = dayjs(startDate);
  if (isGrapeFarmer(row)) return `Fruit pruning ${start.year()}`;
  const bahar = ['Ambe', 'Mrig', 'Hasta'][Math.floor(start.month() / 4)];
  return `${bahar} bahar ${start.year()}`;
}
