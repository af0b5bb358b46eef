import type { Tokens } from '@/api/tokenManager';
import type { MemberRole } from '@/domain/records';

import { createNodeClient } from '../stand-ins/http';

export interface NewAccount {
  name: string;
  email: string;
  password: string;
  role: MemberRole;
}

export interface TestAccount extends NewAccount {
  /** The member's id. */
  id: string;
  clinicId: string;
  apiUrl: string;
  /** The tokens of a session that is already open. */
  tokens: Tokens;
}

export interface Mail {
  subject: string;
  body: string;
}

export interface TestServerControls {
  /** Returns the accounts in the order of `members`. */
  createClinic(clinic: { name: string; members: NewAccount[] }): Promise<TestAccount[]>;
  /** Returns the mail delivered to `email`, oldest first. */
  readMail(email: string): Promise<Mail[]>;
  /** Makes each session of the member get 401 until it refreshes. */
  expireAccessTokens(memberId: string): Promise<void>;
  /** Makes /auth/refresh answer 401 to each session of the member. */
  endSessions(memberId: string): Promise<void>;
  /** Expires every pull cursor of the clinic, as a restore does. */
  replaceSyncEpoch(clinicId: string): Promise<void>;
}

/** The client of dev/server/testing/urls.py. */
export function createTestServerControls(apiUrl: string): TestServerControls {
  const client = createNodeClient(`${apiUrl}/testing`);
  return {
    async createClinic(clinic) {
      const { data } = await client.post<TestAccount[]>('/clinics', clinic);
      return data.map((member, index) => ({ ...clinic.members[index], ...member, apiUrl }));
    },
    readMail: async (email) => (await client.get<Mail[]>('/mail', { params: { to: email } })).data,
    expireAccessTokens: (memberId) => client.post(`/members/${memberId}/expire-tokens`),
    endSessions: (memberId) => client.post(`/members/${memberId}/end-sessions`),
    replaceSyncEpoch: (clinicId) => client.post(`/clinics/${clinicId}/replace-sync-epoch`),
  };
}
