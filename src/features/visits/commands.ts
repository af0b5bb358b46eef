import type { MemberContext } from '@/database/types';
import { getLocalDate } from '@/domain/dates';
import { MAX_PHOTO_COUNT } from '@/domain/limits';
import { canManageFarmer } from '@/domain/permissions';
import type { Farmer, Visit } from '@/domain/records';
import { hasFarmerAccess, shareFarmer } from '@/features/farmers/sharing';
import { getCurrentInstant } from '@/sync/scope';
import { runWrite, type RecordInput, type SaveOptions, type Writer } from '@/sync/writer';

import { getRevisedAt } from './revisions';
import { resolveCycleId } from './visitCycle';
import { applyPhotoChanges, type VisitInput } from './visitSchema';

export type SaveVisitResult =
  | 'saved'
  | 'removed'
  | 'farmer_removed'
  | 'consultancy_mismatch'
  | 'share_not_permitted'
  | 'too_many_photos';

type VisitFields = Omit<
  RecordInput<'visit'>,
  'cycleId' | 'revisedAt' | 'photoKeys' | 'pdfGeneratedAt'
>;

/** Saves `fields` with the cycleId and revisedAt that follow from them. */
async function writeVisit(
  writer: Writer,
  context: MemberContext,
  fields: VisitFields,
  options?: SaveOptions,
): Promise<void> {
  const storedVisit = await writer.find('visit', fields.id);
  const now = getCurrentInstant(context);
  const cycleArgs = {
    farmerId: fields.farmerId,
    visitDate: getLocalDate(fields.scheduledAt),
    today: getLocalDate(now),
  };
  const cycleId = await resolveCycleId(writer.reader, cycleArgs, storedVisit);
  const visit = { photoKeys: [], pdfGeneratedAt: null, ...fields, cycleId, revisedAt: null };
  const revisedAt = getRevisedAt(storedVisit, visit, now);
  await writer.save('visit', { ...visit, revisedAt }, options);
}

/** False for an edit that keeps the assignee, which therefore never restores a removed share. */
export function isNewAssignment(
  context: MemberContext,
  input: Pick<Visit, 'farmerId' | 'memberId' | 'status'>,
  stored: Visit | null,
): boolean {
  if (input.status !== 'planned' || input.memberId === context.memberId) return false;
  return stored?.memberId !== input.memberId || stored.farmerId !== input.farmerId;
}

async function canAssign(
  writer: Writer,
  context: MemberContext,
  farmer: Farmer,
  assigneeId: string,
): Promise<boolean> {
  const member = await writer.find('member', context.memberId);
  if (member && canManageFarmer(member, farmer)) return true;
  const assignee = await writer.find('member', assigneeId);
  return assignee !== null && hasFarmerAccess(writer.reader, assignee, farmer);
}

/** Writes nothing unless the result is "saved". */
export function saveVisit(context: MemberContext, input: VisitInput): Promise<SaveVisitResult> {
  const { baseOpId, isNew, schedule, purchase, photos, ...fields } = input;
  return runWrite(context, async (writer) => {
    const stored = await writer.find('visit', input.id);
    if (stored === null && !isNew) return 'removed';
    const farmer = await writer.find('farmer', input.farmerId);
    if (farmer === null) return 'farmer_removed';
    const consultancy = await writer.find('consultancy', input.consultancyId ?? '');
    if (consultancy && consultancy.farmerId !== farmer.id) return 'consultancy_mismatch';
    const photoCount = applyPhotoChanges(stored?.photoKeys ?? [], photos).length;
    if (photos.addedKeys.length > 0 && photoCount > MAX_PHOTO_COUNT) return 'too_many_photos';

    if (isNewAssignment(context, input, stored)) {
      if (!(await canAssign(writer, context, farmer, input.memberId))) return 'share_not_permitted';
      await shareFarmer(writer, context, farmer.id, input.memberId);
    }
    await writeVisit(writer, context, { ...fields, ...schedule, ...purchase }, { baseOpId });
    await writer.removePhotos(input.id, photos.removedKeys);
    await writer.addPhotos(input.id, photos.addedKeys);
    return 'saved';
  });
}

/** A visit that was planned for later moves to the current time. Does nothing when it is gone. */
export function markVisitDone(
  context: MemberContext,
  { visitId }: { visitId: string },
): Promise<void> {
  return runWrite(context, async (writer) => {
    const visit = await writer.find('visit', visitId);
    if (visit === null) return;
    const now = getCurrentInstant(context);
    const scheduledAt = visit.scheduledAt > now ? now : visit.scheduledAt;
    await writeVisit(writer, context, { ...visit, status: 'done', scheduledAt });
  });
}

/** Does nothing when the visit is gone. */
export function cancelVisit(
  context: MemberContext,
  { visitId }: { visitId: string },
): Promise<void> {
  return runWrite(context, async (writer) => {
    const visit = await writer.find('visit', visitId);
    if (visit) await writeVisit(writer, context, { ...visit, status: 'cancelled' });
  });
}

/** The sync engine deletes the photos once the server has accepted the delete. */
export function deleteVisit(
  context: MemberContext,
  { visitId }: { visitId: string },
): Promise<void> {
  return runWrite(context, (writer) => writer.delete('visit', visitId));
}
