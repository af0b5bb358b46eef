import { findRecord } from '@/database/rows';
import type { MemberContext } from '@/database/types';
import type { Consultancy, SeasonCycle } from '@/domain/records';
import { getFarmerSummary } from '@/features/farmers/listQueries';

export interface ConsultancyFormSource {
  editedConsultancy: Consultancy | null;
  farmerId: string | null;
  activeCycle: SeasonCycle | null;
}

/** Returns null when the consultancy or the farmer that the arguments name is gone. */
export async function getConsultancyFormSource(
  context: MemberContext,
  { consultancyId, farmerId }: { consultancyId?: string; farmerId?: string },
): Promise<ConsultancyFormSource | null> {
  const emptySource = { editedConsultancy: null, farmerId: null, activeCycle: null };
  if (consultancyId) {
    const editedConsultancy = await findRecord(context.database, 'consultancy', consultancyId);
    return editedConsultancy && { ...emptySource, editedConsultancy };
  }
  if (!farmerId) return emptySource;
  const summary = await getFarmerSummary(context, { farmerId });
  return summary && { ...emptySource, farmerId, activeCycle: summary.activeCycle };
}
