import type { MemberContext } from '@/database/types';
import type { ConsultancyStatus } from '@/domain/records';
import { runWrite } from '@/sync/writer';

import type { ConsultancyInput } from './consultancySchema';

/** `status` applies to a new consultancy only. Later changes go through setConsultancyStatus. */
export function saveConsultancy(
  context: MemberContext,
  { baseOpId, ...fields }: ConsultancyInput,
): Promise<'saved' | 'removed' | 'farmer_mismatch'> {
  return runWrite(context, async (writer) => {
    if ((await writer.find('farmer', fields.farmerId)) === null) return 'removed';
    if (fields.cycleId !== null) {
      const cycle = await writer.find('seasonCycle', fields.cycleId);
      if (cycle?.farmerId !== fields.farmerId) return 'farmer_mismatch';
    }
    const status = (await writer.find('consultancy', fields.id))?.status ?? fields.status;
    const consultancy = { ...fields, status, createdBy: context.memberId };
    await writer.save('consultancy', consultancy, { baseOpId });
    return 'saved';
  });
}

export function setConsultancyStatus(
  context: MemberContext,
  { consultancyId, status }: { consultancyId: string; status: ConsultancyStatus },
): Promise<void> {
  return runWrite(context, (writer) => writer.update('consultancy', consultancyId, { status }));
}
