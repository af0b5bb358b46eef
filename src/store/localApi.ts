/** Caches reads of the phone's database. A write invalidates the reads of the tables it changed. */
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { MemberContext } from '@/database/types';

/** `args` must be JSON data. Return null, not undefined, for a record that does not exist. */
export type QueryFunction<Args, Result> = (context: MemberContext, args: Args) => Promise<Result>;

interface QueryRequest {
  queryId: number;
  args: unknown;
}

interface QueryResponse {
  request: QueryRequest;
  result: unknown;
  tableNames: string[];
}

// Redux state holds plain data, so a request names its function by its index in this array.
const queryFunctions: QueryFunction<never, unknown>[] = [];

export function getQueryId(queryFunction: QueryFunction<never, unknown>): number {
  const index = queryFunctions.indexOf(queryFunction);
  return index === -1 ? queryFunctions.push(queryFunction) - 1 : index;
}

async function runQuery(context: MemberContext, request: QueryRequest): Promise<QueryResponse> {
  const tableNames = new Set<string>();
  const database = context.database.trackReads((tableName) => tableNames.add(tableName));
  const queryFunction = queryFunctions[request.queryId] as QueryFunction<unknown, unknown>;
  const result = await queryFunction({ ...context, database }, request.args);
  return { request, result, tableNames: [...tableNames] };
}

export const localApi = createApi({
  reducerPath: 'local',
  baseQuery: fakeBaseQuery(),
  tagTypes: ['table'],
  endpoints: (build) => ({
    local: build.query<QueryResponse, QueryRequest>({
      queryFn: async (request, { extra }) => ({
        data: await runQuery(extra as MemberContext, request),
      }),
      providesTags: (response) => (response?.tableNames ?? []).map((id) => ({ type: 'table', id })),
    }),
  }),
});
