import { and, eq } from 'drizzle-orm';

import { farmerShares } from '@/database/tables/farmerShares';
import type { DatabaseReader, MemberContext } from '@/database/types';
import { canManageFarmer, type Actor } from '@/domain/permissions';
import type { Farmer } from '@/domain/records';
import { readActor } from '@/features/team/actors';
import { runWrite, type Writer } from '@/sync/writer';

/** Throws unless the farmer exists and the signed-in member may manage it. */
export async function requireManagedFarmer(
  writer: Writer,
  context: MemberContext,
  farmerId: string,
): Promise<Farmer> {
  const farmer = await writer.find('farmer', farmerId);
  const member = await readActor(writer.reader, context.memberId);
  if (!farmer || !canManageFarmer(member, farmer)) {
    throw new Error(`Member ${context.memberId} may not manage farmer ${farmerId}.`);
  }
  return farmer;
}

/** Two offline phones can each create a share for one pair. */
function listShares(
  reader: DatabaseReader,
  farmerId: string,
  memberId: string,
): Promise<{ id: string }[]> {
  return reader
    .select({ id: farmerShares.id })
    .from(farmerShares)
    .where(and(eq(farmerShares.farmerId, farmerId), eq(farmerShares.memberId, memberId)));
}

/** True for an admin, the farmer's creator and a member with a share. */
export async function hasFarmerAccess(
  reader: DatabaseReader,
  member: Actor,
  farmer: Pick<Farmer, 'id' | 'createdBy'>,
): Promise<boolean> {
  if (canManageFarmer(member, farmer)) return true;
  return (await listShares(reader, farmer.id, member.id)).length > 0;
}

/** Does nothing when the member already has access. Throws when sharing is not permitted. */
export async function shareFarmer(
  writer: Writer,
  context: MemberContext,
  farmerId: string,
  memberId: string,
): Promise<void> {
  const farmer = await writer.find('farmer', farmerId);
  const member = await readActor(writer.reader, memberId);
  if (farmer && (await hasFarmerAccess(writer.reader, member, farmer))) return;
  await requireManagedFarmer(writer, context, farmerId);
  await writer.save('farmerShare', { id: context.services.createId(), farmerId, memberId });
}

export function setFarmerShared(
  context: MemberContext,
  { farmerId, memberId, isShared }: { farmerId: string; memberId: string; isShared: boolean },
): Promise<void> {
  return runWrite(context, async (writer) => {
    if (isShared) return shareFarmer(writer, context, farmerId, memberId);
    await requireManagedFarmer(writer, context, farmerId);
    for (const share of await listShares(writer.reader, farmerId, memberId)) {
      await writer.delete('farmerShare', share.id);
    }
  });
}
