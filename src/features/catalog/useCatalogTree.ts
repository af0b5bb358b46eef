import { useState } from 'react';

import { useLocalQuery, type PagedLocalQuery } from '@/store/useLocalQuery';

import { listCatalogRows, type CatalogRow } from './treeQueries';

const PAGE_SIZE = 60;

interface CatalogTree {
  rows: PagedLocalQuery<CatalogRow>;
  searchText: string;
  /** Also restores the default expansion, so that no match stays collapsed. */
  setSearchText: (searchText: string) => void;
  setExpanded: (id: string, isExpanded: boolean) => void;
}

/** usePagedQuery would return to the first page, and lose the scroll position, on each expansion. */
export function useCatalogTree(): CatalogTree {
  const [args, setArgs] = useState({ searchText: '', expansion: {}, limit: PAGE_SIZE });
  const query = useLocalQuery(listCatalogRows, args, { keepsPreviousData: true });

  function loadMore(): void {
    if (query.data?.length === args.limit) setArgs({ ...args, limit: args.limit + PAGE_SIZE });
  }

  return {
    rows: { ...query, loadMore },
    searchText: args.searchText,
    setSearchText: (searchText) => setArgs({ searchText, expansion: {}, limit: PAGE_SIZE }),
    setExpanded: (id, isExpanded) =>
      setArgs({ ...args, expansion: { ...args.expansion, [id]: isExpanded } }),
  };
}
