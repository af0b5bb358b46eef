import type { MemberContext } from '@/database/types';
import { isVariantAvailable } from '@/domain/catalog';
import type { CalendarDate } from '@/domain/records';
import type { Schedule } from '@/domain/schedule';

import {
  getRunningSchedule,
  listPastSchedules,
  type FarmerScope,
  type PastSchedule,
} from '../historyQueries';
import { listVariantPaths } from '../variantQueries';

export interface ProposalSource {
  availableVariantIds: string[];
  runningSchedule: Schedule;
}

/** Loads what a preview needs in one result, so that no entry shows before its flags. */
export async function getProposalSource(
  context: MemberContext,
  { variantIds, ...scope }: FarmerScope & { today: CalendarDate; variantIds: string[] },
): Promise<ProposalSource> {
  const paths = await listVariantPaths(context.database, variantIds);
  return {
    availableVariantIds: [...paths.values()]
      .filter(isVariantAvailable)
      .map((path) => path.variant.id),
    runningSchedule: await getRunningSchedule(context, scope),
  };
}

export async function getLastSchedule(
  context: MemberContext,
  scope: FarmerScope & { endDate: CalendarDate },
): Promise<PastSchedule | null> {
  const [lastSchedule = null] = await listPastSchedules(context, { ...scope, limit: 1 });
  return lastSchedule;
}
