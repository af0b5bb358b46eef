import { useState } from 'react';

import { getQueryId, localApi, type QueryFunction } from './localApi';
import { useIsScreenFocused } from './useIsScreenFocused';

const PAGE_SIZE = 50;

export interface LocalQuery<Result> {
  /** Undefined while loading. */
  data: Result | undefined;
  isError: boolean;
  refetch: () => unknown;
}

export interface PagedLocalQuery<Item> extends LocalQuery<Item[]> {
  loadMore: () => void;
}

interface QueryOptions {
  /** Keeps the result of the previous args while the next one loads, as for a search. */
  keepsPreviousData?: boolean;
}

/**
 * Runs a module-level query function, and again after each write to a table that it read.
 * On a screen that is out of focus it keeps its result and waits until the screen returns.
 */
export function useLocalQuery<Result>(query: QueryFunction<void, Result>): LocalQuery<Result>;
export function useLocalQuery<Args, Result>(
  query: QueryFunction<Args, Result>,
  args: NoInfer<Args>,
  options?: QueryOptions,
): LocalQuery<Result>;
export function useLocalQuery<Args, Result>(
  query: QueryFunction<Args, Result>,
  args?: Args,
  { keepsPreviousData = false }: QueryOptions = {},
): LocalQuery<Result> {
  const request = { queryId: getQueryId(query), args };
  const isFocused = useIsScreenFocused();
  const { response, isError, refetch } = localApi.useLocalQuery(request, {
    skip: !isFocused,
    selectFromResult: (state) => ({ response: state.data, isError: state.isError }),
  });

  const isUsable =
    keepsPreviousData || JSON.stringify(response?.request) === JSON.stringify(request);
  return {
    data: isUsable ? (response?.result as Result | undefined) : undefined,
    isError,
    refetch,
  };
}

/** Runs a list query with a `limit` that grows on loadMore and resets when args change. */
export function usePagedQuery<Args extends { limit: number }, Item>(
  query: QueryFunction<Args, Item[]>,
  args: NoInfer<Omit<Args, 'limit'>>,
): PagedLocalQuery<Item> {
  const argsKey = JSON.stringify(args);
  const [page, setPage] = useState({ argsKey, limit: PAGE_SIZE });
  const limit = page.argsKey === argsKey ? page.limit : PAGE_SIZE;
  const result = useLocalQuery(query, { ...args, limit } as Args, { keepsPreviousData: true });

  function loadMore(): void {
    if (result.data?.length === limit) setPage({ argsKey, limit: limit + PAGE_SIZE });
  }

  return { ...result, loadMore };
}
