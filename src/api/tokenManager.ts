import { z } from 'zod';

import type { NetworkService } from '@/services/types';

import { createPublicClient, type TokenManager } from './client';
import { ApiError } from './errors';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

interface TokenManagerOptions {
  network: NetworkService;
  tokens: Tokens;
  onRefreshed: (tokens: Tokens) => Promise<void>;
  /** Called only when /auth/refresh answers 401, never for a timeout or a server error. */
  onExpired: () => void;
}

export function createTokenManager(options: TokenManagerOptions): TokenManager {
  const publicClient = createPublicClient(options.network);
  let tokens = options.tokens;
  let pendingRefresh: Promise<string> | null = null;

  async function requestAccessToken(): Promise<string> {
    try {
      const reply = await publicClient.post('/auth/refresh', { refreshToken: tokens.refreshToken });
      tokens = tokensSchema.parse(reply.data);
      await options.onRefreshed(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) options.onExpired();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return {
    getAccessToken: () => tokens.accessToken,
    refreshAccessToken(rejectedToken) {
      if (rejectedToken !== tokens.accessToken) return Promise.resolve(tokens.accessToken);
      pendingRefresh ??= requestAccessToken();
      return pendingRefresh;
    },
  };
}
