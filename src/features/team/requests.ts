import type { ApiClient } from '@/api/client';
import type {
  InviteRequest,
  Team,
  TransferRequest,
  TransferResult,
  UpdateMemberRequest,
} from '@/api/generated/types.gen';
import { zTeam, zTransferResult } from '@/api/generated/zod.gen';
import { validateReply } from '@/sync/replies';

export async function fetchTeam(api: ApiClient): Promise<Team> {
  return validateReply(zTeam, (await api.get('/team')).data);
}

export async function inviteMember(api: ApiClient, body: InviteRequest): Promise<void> {
  await api.post('/team/invitations', body);
}

export async function resendInvitation(api: ApiClient, invitationId: string): Promise<void> {
  await api.post(`/team/invitations/${invitationId}/resend`);
}

export async function revokeInvitation(api: ApiClient, invitationId: string): Promise<void> {
  await api.delete(`/team/invitations/${invitationId}`);
}

export async function updateMember(
  api: ApiClient,
  memberId: string,
  changes: UpdateMemberRequest,
): Promise<void> {
  await api.patch(`/team/members/${memberId}`, changes);
}

export async function endMemberSessions(api: ApiClient, memberId: string): Promise<void> {
  await api.delete(`/team/members/${memberId}/sessions`);
}

export async function transferWork(api: ApiClient, body: TransferRequest): Promise<TransferResult> {
  return validateReply(zTransferResult, (await api.post('/team/transfer', body)).data);
}
