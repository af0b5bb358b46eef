import { createApiClient, createPublicClient, type ApiClient } from '@/api/client';
import { createTokenManager } from '@/api/tokenManager';
import { openMemberDatabase } from '@/database/memberDatabase';
import type { MemberContext } from '@/database/types';
import type { Services } from '@/services/types';
import { createMemberStore, type MemberStore } from '@/store/createStore';
import { countUnsentWork, eraseMemberData } from '@/sync/memberData';
import { createSyncEngine, type SyncEngine } from '@/sync/engine';

import { deleteCredentials, saveCredentials, type Credentials } from './credentials';

/** Everything that lives from a member's sign-in to their sign-out. */
export interface MemberSession {
  /** The member as of sign-in. The members table has the current name and role. */
  member: Credentials['member'];
  context: MemberContext;
  api: ApiClient;
  store: MemberStore['store'];
  syncEngine: SyncEngine;
  /** Stops syncing and closes the database. The member stays signed in. */
  close(): Promise<void>;
  /** Forgets the tokens and keeps the member's data for their next sign-in. */
  expire(): Promise<void>;
  /** Also erases the member's data, unless some of it exists only on this phone. */
  signOut(): Promise<void>;
}

export async function openMemberSession(
  services: Services,
  credentials: Credentials,
  onExpired: () => void,
): Promise<MemberSession> {
  const { member } = credentials;
  const database = await openMemberDatabase(services.sqlite, member.id);
  const context = { database, services, memberId: member.id, clinicId: member.clinicId };
  let { refreshToken } = credentials;
  // A refresh can finish after the session has ended, when another member may be signed in.
  let isOpen = true;

  const tokens = createTokenManager({
    network: services.network,
    tokens: credentials,
    async onRefreshed(newTokens) {
      refreshToken = newTokens.refreshToken;
      if (isOpen) await saveCredentials(services.secureStorage, { member, ...newTokens });
    },
    onExpired() {
      if (isOpen) onExpired();
    },
  });
  const api = createApiClient(services.network, tokens);
  const { store, setSyncState, dispose } = createMemberStore(context, api);
  const syncEngine = createSyncEngine({ context, api, tokens, onStateChange: setSyncState });

  async function stop(): Promise<void> {
    isOpen = false;
    await syncEngine.stop();
    await dispose();
  }

  async function close(): Promise<void> {
    await stop();
    await database.close();
  }

  async function expire(): Promise<void> {
    await close();
    await deleteCredentials(services.secureStorage);
  }

  async function signOut(): Promise<void> {
    await stop();
    const unsentCount = await countUnsentWork(context).finally(() => database.close());
    await deleteCredentials(services.secureStorage);
    // Without a connection the server's session expires by itself; its tokens are gone.
    createPublicClient(services.network)
      .post('/auth/logout', { refreshToken })
      .catch(() => undefined);
    if (unsentCount === 0) await eraseMemberData(services, member.id);
  }

  return { member, context, api, store, syncEngine, close, expire, signOut };
}
