import type { MemberContext } from '@/database/types';
import { runWrite } from '@/sync/writer';

import type { CycleInput } from './cycleSchema';
import { listActiveCycles } from './queries';

/** Saving an active cycle closes the farmer's other active cycle. The caller confirms that. */
export function saveCycle(
  context: MemberContext,
  { baseOpId, ...cycle }: CycleInput,
): Promise<'saved' | 'removed'> {
  return runWrite(context, async (writer) => {
    if ((await writer.find('farmer', cycle.farmerId)) === null) return 'removed';
    if (cycle.status === 'active') {
      for (const { id } of await listActiveCycles(writer.reader, [cycle.farmerId])) {
        if (id !== cycle.id) await writer.update('seasonCycle', id, { status: 'closed' });
      }
    }
    await writer.save('seasonCycle', cycle, { baseOpId });
    return 'saved';
  });
}
