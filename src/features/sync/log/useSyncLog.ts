import type { PagedQuery } from '@/components';
import { useSyncState } from '@/session/hooks';
import { serverApi } from '@/store/serverApi';

import { readReferences, type References } from '../versions/references';
import { fetchLogPage, type LoggedVersion, type LoggedVersionPage } from './requests';

const logApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    syncLog: build.infiniteQuery<
      LoggedVersionPage & { references: References },
      void,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query:
        ({ pageParam }) =>
        async ({ api, database }) => {
          const page = await fetchLogPage(api, pageParam);
          const versions = page.entries.flatMap((entry) => [entry.version, entry.keptVersion]);
          return { ...page, references: await readReferences(database, versions) };
        },
    }),
  }),
});

interface SyncLog {
  entries: PagedQuery<LoggedVersion>;
  references: References;
  /** A request failed while earlier pages are shown. */
  isIncomplete: boolean;
  isLoadingMore: boolean;
}

export function useSyncLog(): SyncLog {
  const isOnline = useSyncState((state) => state.isOnline);
  const query = logApi.useSyncLogInfiniteQuery(undefined, { skip: !isOnline });
  const pages = query.data?.pages;

  function loadMore(): void {
    if (isOnline && query.hasNextPage && !query.isFetching && !query.isError) {
      void query.fetchNextPage();
    }
  }

  return {
    entries: {
      data: pages?.flatMap((page) => page.entries),
      isError: query.isError && pages === undefined,
      refetch: () => isOnline && query.refetch(),
      loadMore,
    },
    references: {
      names: Object.assign({}, ...(pages ?? []).map((page) => page.references.names)),
      periods: Object.assign({}, ...(pages ?? []).map((page) => page.references.periods)),
    },
    isIncomplete: query.isError && pages !== undefined,
    isLoadingMore: query.isFetchingNextPage,
  };
}
