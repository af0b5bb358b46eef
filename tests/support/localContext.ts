import { openMemberDatabase } from '@/database/memberDatabase';
import { upsertRows } from '@/database/rows';
import type { MemberContext } from '@/database/types';
import type { MemberRole } from '@/domain/records';

import { buildClinic, buildMember } from './builders';
import { createTestDevice, type TestDevice } from './device';
import { flattenRecords, type RecordSet } from './recordSet';

/** Stores records as if they had been pulled, so that nothing is queued. */
export function storeRecords(context: MemberContext, records: RecordSet): Promise<void> {
  return context.database.transaction(async (transaction) => {
    for (const { entity, record } of flattenRecords(records)) {
      await upsertRows(transaction, entity, [record]);
    }
  });
}

/** Opens a member's database that holds only the clinic and the member. It needs no server. */
export async function openLocalContext(
  role: MemberRole = 'admin',
): Promise<MemberContext & { device: TestDevice }> {
  const device = createTestDevice();
  const { services } = device;
  const clinic = buildClinic();
  const member = buildMember({ clinicId: clinic.id, role });
  const database = await openMemberDatabase(services.sqlite, member.id);
  const context = { database, services, memberId: member.id, clinicId: clinic.id, device };
  await storeRecords(context, { clinic: [clinic], member: [member] });
  return context;
}
