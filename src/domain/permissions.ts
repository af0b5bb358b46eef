/** The app's counterparts of the server's permission rules. */
import type { Farmer, Member, Payment, ScheduleTemplate } from './records';

export type Actor = Pick<Member, 'id' | 'role'>;

/** Only an admin or the creator shares, unshares or deletes a farmer. */
export function canManageFarmer(member: Actor, farmer: Pick<Farmer, 'createdBy'>): boolean {
  return member.role === 'admin' || member.id === farmer.createdBy;
}

export function canRemovePayment(member: Actor, payment: Pick<Payment, 'recordedBy'>): boolean {
  return member.role === 'admin' || member.id === payment.recordedBy;
}

/** An admin manages the clinic's templates, and each member their own. */
export function canManageTemplate(
  member: Actor,
  { ownerId }: Pick<ScheduleTemplate, 'ownerId'>,
): boolean {
  return ownerId === null ? member.role === 'admin' : ownerId === member.id;
}
