/** Caches the few reads that need the server. Features add them with injectEndpoints. */
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ApiClient } from '@/api/client';
import type { MemberContext } from '@/database/types';

type RequestContext = MemberContext & { api: ApiClient };
type ServerRequest = (context: RequestContext) => Promise<unknown>;

const sendRequest: BaseQueryFn<ServerRequest, unknown, string> = async (request, { extra }) => {
  try {
    return { data: await request(extra as RequestContext) };
  } catch (error) {
    return { error: String(error) };
  }
};

export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: sendRequest,
  // Colleagues change this data, so a screen that opens again starts with a new request.
  keepUnusedDataFor: 0,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
