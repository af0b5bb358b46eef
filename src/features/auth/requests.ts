import { createPublicClient } from '@/api/client';
import type { NetworkService } from '@/services/types';
import { credentialsSchema, type Credentials } from '@/session/credentials';

export async function requestSignIn(
  network: NetworkService,
  body: { email: string; password: string },
): Promise<Credentials> {
  const reply = await createPublicClient(network).post('/auth/login', body);
  return credentialsSchema.parse(reply.data);
}
