import { createApiClient, type ApiClient } from '@/api/client';
import { createTokenManager } from '@/api/tokenManager';
import { openMemberDatabase } from '@/database/memberDatabase';
import type { MemberContext } from '@/database/types';
import { credentialsSchema, saveCredentials, type Credentials } from '@/session/credentials';
import { createSyncEngine, type SyncEngine } from '@/sync/engine';

import { createNodeClient } from '../../dev/stand-ins/http';
import type { TestAccount } from './clinic';
import { createTestDevice, type TestDevice } from './device';

/** A signed-in member's data layer without screens. It is also their MemberContext. */
export interface TestPhone extends MemberContext {
  device: TestDevice;
  api: ApiClient;
  /** Not started, so the phone syncs only when the test calls `sync` or `engine.start`. */
  engine: SyncEngine;
  /** True once /auth/refresh has answered 401. */
  isSessionExpired(): boolean;
  /** Pushes, pulls and waits for the photo transfers. */
  sync(): Promise<void>;
  /** Kills the process and returns the phone as it opens again, before any sync. */
  restart(): Promise<TestPhone>;
}

async function openPhone(device: TestDevice, credentials: Credentials): Promise<TestPhone> {
  const { services } = device;
  const { member } = credentials;
  await saveCredentials(services.secureStorage, credentials);
  const database = await openMemberDatabase(services.sqlite, member.id);
  const context = { database, services, memberId: member.id, clinicId: member.clinicId };
  let isExpired = false;
  const tokens = createTokenManager({
    network: services.network,
    tokens: credentials,
    onRefreshed: async (newTokens) => void (credentials = { member, ...newTokens }),
    onExpired: () => (isExpired = true),
  });
  const api = createApiClient(services.network, tokens);
  const engine = createSyncEngine({ context, api, tokens, onStateChange: () => {} });
  return {
    ...context,
    device,
    api,
    engine,
    isSessionExpired: () => isExpired,
    async sync() {
      await engine.syncNow();
      await engine.waitUntilIdle();
    },
    restart() {
      device.restart();
      return openPhone(device, credentials);
    },
  };
}

/** Signs in with a new session and, unless `skipsFirstSync` is set, completes the first sync. */
export async function openTestPhone(
  account: TestAccount,
  options: { device?: TestDevice; skipsFirstSync?: boolean } = {},
): Promise<TestPhone> {
  const { apiUrl, email, password } = account;
  const { data } = await createNodeClient(apiUrl).post('/auth/login', { email, password });
  const device = options.device ?? createTestDevice({ apiUrl });
  const phone = await openPhone(device, credentialsSchema.parse(data));
  if (!options.skipsFirstSync) await phone.sync();
  return phone;
}
