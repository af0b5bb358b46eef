import { eq, or } from 'drizzle-orm';

import { findRecord } from '@/database/rows';
import { members } from '@/database/tables/members';
import type { MemberContext } from '@/database/types';
import { canManageFarmer } from '@/domain/permissions';
import { hasFarmerAccess } from '@/features/farmers/sharing';

export interface Assignee {
  id: string;
  name: string;
  /** True when assigning a visit to this member also shares the farmer with them. */
  needsShare: boolean;
}

/**
 * Returns the active members who see the farmer, or all of them when the signed-in member may
 * share the farmer. The member `assigneeId` is always included.
 */
export async function listAssignees(
  { database, memberId }: MemberContext,
  { farmerId, assigneeId }: { farmerId: string; assigneeId: string },
): Promise<Assignee[]> {
  const farmer = await findRecord(database, 'farmer', farmerId);
  const signedInMember = await findRecord(database, 'member', memberId);
  if (farmer === null || signedInMember === null) return [];
  const canShare = canManageFarmer(signedInMember, farmer);
  const candidates = await database
    .select()
    .from(members)
    .where(or(eq(members.active, true), eq(members.id, assigneeId)))
    .orderBy(members.name);

  const assignees: Assignee[] = [];
  for (const member of candidates) {
    const hasAccess = member.id === memberId || (await hasFarmerAccess(database, member, farmer));
    if (hasAccess || canShare || member.id === assigneeId) {
      assignees.push({ id: member.id, name: member.name, needsShare: !hasAccess && canShare });
    }
  }
  return assignees;
}
