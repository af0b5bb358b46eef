import { randomUUID } from 'node:crypto';

import type { VisitStatus } from '@/domain/records';

import type { SampleCatalog } from './catalog';
import type { ImageName } from './client';
import type { Dataset } from './datasets';
import { getRelativeDate, getRelativeInstant } from './dates';
import { isGrapeFarmer, type SampleFarmer } from './farmers';
import { createOp, type Payload, type SampleOp } from './ops';
import { buildProductLine, DEFOLIATION_STAGES, PRUNING_STAGES, type Stage } from './stages';

const VISIT_INTERVAL_DAYS = 12;
const MAX_REGULAR_VISITS = 5;
const VISIT_TIMES = ['08:30', '10:00', '11:30', '15:00', '16:30'];
const PHONE_CALL_INDEX = 2;

export interface SampleVisits {
  /** The done visits come first, the latest at index 0. */
  ops: SampleOp[];
  photos: { visitId: string; name: ImageName }[];
}

export function buildVisits(
  dataset: Dataset,
  catalog: SampleCatalog,
  farmer: SampleFarmer,
  memberId: string,
): SampleVisits {
  const { row } = farmer;
  const language = dataset.hasLongNames || /\p{Script=Devanagari}/u.test(row.name) ? 'mr' : 'en';

  function findStage(dayOffset: number): Stage {
    const stages = isGrapeFarmer(row) ? PRUNING_STAGES : DEFOLIATION_STAGES;
    const dayNumber = (row.dayNumber ?? 0) + dayOffset;
    return stages.findLast((stage) => stage.firstDayNumber <= dayNumber) ?? stages[0];
  }

  function buildFindings(dayOffset: number): Payload<'visit'> {
    const { observations, lines, instruction } = findStage(dayOffset);
    const scheduledDate = getRelativeDate(dayOffset + 1);
    return {
      observations: observations[language],
      lines: lines.map((line) => ({
        ...buildProductLine(line, catalog),
        scheduledDate: getRelativeDate(dayOffset + line.dayOffset),
      })),
      instructions: instruction
        ? [{ id: randomUUID(), scheduledDate, text: instruction[language] }]
        : [],
      treatedAreaAcres: row.acres?.toString() ?? null,
      treatedTreeCount: farmer.treeCount,
      waterVolumes: [{ method: 'spray', litresPerAcre: '400' }],
    };
  }

  function buildVisitOp(
    dayOffset: number,
    time: string,
    status: VisitStatus,
    overrides: Payload<'visit'> = {},
  ): SampleOp {
    return createOp(row.creator, 'visit', randomUUID(), {
      farmerId: farmer.id,
      consultancyId: row.consultancyStatus ? null : farmer.consultancyId,
      cycleId: farmer.cycleId,
      memberId,
      scheduledAt: getRelativeInstant(dayOffset, time),
      status,
      observations: '',
      lines: [],
      ...(status === 'done' ? buildFindings(dayOffset) : {}),
      ...overrides,
    });
  }

  const regularOps = getRegularDayOffsets(farmer).map((dayOffset, index) => {
    const time = VISIT_TIMES[(row.name.length + index) % VISIT_TIMES.length] ?? '10:00';
    return buildVisitOp(dayOffset, time, 'done', {
      visitType: index === PHONE_CALL_INDEX ? 'call' : 'field',
      pdfGeneratedAt: getRelativeInstant(dayOffset, '18:00'),
      revisedAt: index === 1 && row.hasPhotos ? getRelativeInstant(dayOffset + 1, '09:00') : null,
    });
  });
  const otherOps = (row.otherVisits ?? []).map((visit) => buildVisitOp(...visit));

  const visitId = regularOps[0]?.entityId;
  const photoNames = row.hasPhotos ? findStage(-(row.lastVisitAge ?? 0)).photos : [];
  return {
    ops: [...regularOps, ...otherOps],
    photos: visitId ? photoNames.map((name) => ({ visitId, name })) : [],
  };
}

/** Counts back from the latest visit to the start of the cycle. */
function getRegularDayOffsets({ row }: SampleFarmer): number[] {
  const { lastVisitAge, dayNumber = 0 } = row;
  if (lastVisitAge === undefined) return [];
  return Array.from(
    { length: MAX_REGULAR_VISITS },
    (_, index) => -lastVisitAge - index * VISIT_INTERVAL_DAYS,
  ).filter((dayOffset) => dayNumber + dayOffset >= 0);
}
