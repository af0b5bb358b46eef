import { desc, sql } from 'drizzle-orm';

import { members } from '@/database/tables/members';
import type { MemberContext } from '@/database/types';
import type { Member } from '@/domain/records';

/** Returns the active members by name, then the deactivated ones. */
export function listMembers({ database }: MemberContext): Promise<Member[]> {
  return database
    .select()
    .from(members)
    .orderBy(desc(members.active), sql`${members.name} collate nocase`, members.id);
}
