import { createPublicClient, type ApiClient } from '@/api/client';
import type {
  ChangePasswordRequest,
  ForgotPasswordRequest,
  LoginRequest,
  RedeemCodeRequest,
} from '@/api/generated/types.gen';
import type { NetworkService } from '@/services/types';
import { credentialsSchema, type Credentials } from '@/session/credentials';

async function requestCredentials(
  network: NetworkService,
  path: string,
  body: object,
): Promise<Credentials> {
  const reply = await createPublicClient(network).post(path, body);
  return credentialsSchema.parse(reply.data);
}

export function requestSignIn(network: NetworkService, body: LoginRequest): Promise<Credentials> {
  return requestCredentials(network, '/auth/login', body);
}

export function resetPassword(
  network: NetworkService,
  body: RedeemCodeRequest,
): Promise<Credentials> {
  return requestCredentials(network, '/auth/reset', body);
}

export function acceptInvitation(
  network: NetworkService,
  body: RedeemCodeRequest,
): Promise<Credentials> {
  return requestCredentials(network, '/auth/accept-invitation', body);
}

/** Resolves alike for known and unknown addresses. */
export async function requestResetCode(
  network: NetworkService,
  body: ForgotPasswordRequest,
): Promise<void> {
  await createPublicClient(network).post('/auth/forgot', body);
}

export async function changePassword(api: ApiClient, body: ChangePasswordRequest): Promise<void> {
  await api.post('/auth/change-password', body);
}
