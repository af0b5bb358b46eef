import { z } from 'zod';

import { MEMBER_ROLES } from '@/domain/records';
import type { SecureStorageService } from '@/services/types';

const CREDENTIALS_KEY = 'credentials';

/** The reply of every endpoint that signs a member in, and what secure storage holds. */
export const credentialsSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  member: z.object({
    id: z.string(),
    clinicId: z.string(),
    name: z.string(),
    email: z.string(),
    role: z.enum(MEMBER_ROLES),
  }),
});

export type Credentials = z.infer<typeof credentialsSchema>;

export async function readCredentials(storage: SecureStorageService): Promise<Credentials | null> {
  const json = await storage.getItem(CREDENTIALS_KEY);
  return json === null ? null : credentialsSchema.parse(JSON.parse(json));
}

export function saveCredentials(
  storage: SecureStorageService,
  credentials: Credentials,
): Promise<void> {
  return storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(storage: SecureStorageService): Promise<void> {
  return storage.deleteItem(CREDENTIALS_KEY);
}
