import { create, isAxiosError, type AxiosInstance } from 'axios';

import type { NetworkService } from '@/services/types';

import { convertRequestError } from './errors';

/** Neither axios nor React Native on Android has a default timeout. */
const REQUEST_TIMEOUT_MS = 30_000;

export type ApiClient = AxiosInstance;

export interface TokenManager {
  getAccessToken(): string;
  /** Replaces rejectedToken. Concurrent calls share one request. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

function createHttpClient(network: NetworkService): AxiosInstance {
  return create({
    baseURL: network.apiUrl,
    adapter: network.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });
}

function throwApiError(error: unknown): never {
  throw convertRequestError(error);
}

/** Creates the client for requests without a token. It rejects with ApiError. */
export function createPublicClient(network: NetworkService): ApiClient {
  const client = createHttpClient(network);
  client.interceptors.response.use(undefined, throwApiError);
  return client;
}

/** Creates a member's client, which repeats a request once after a 401. It rejects with ApiError. */
export function createApiClient(network: NetworkService, tokens: TokenManager): ApiClient {
  const client = createHttpClient(network);
  const retryClient = createPublicClient(network);

  client.interceptors.request.use((request) => {
    request.headers.setAuthorization(`Bearer ${tokens.getAccessToken()}`);
    return request;
  });

  client.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401) return throwApiError(error);

    const request = error.response.config;
    const rejectedToken = String(request.headers.getAuthorization()).replace('Bearer ', '');
    request.headers.setAuthorization(`Bearer ${await tokens.refreshAccessToken(rejectedToken)}`);
    return retryClient.request(request);
  });

  return client;
}
