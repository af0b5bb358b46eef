import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonShape } from './Skeleton';
import { useGoBackAction } from './useGoBackAction';

export interface Query<Data> {
  /** Undefined while loading. Null when the record no longer exists. */
  data?: Data | null;
  isError?: boolean;
  refetch?: () => unknown;
}

export interface QueryStateOptions {
  skeleton?: SkeletonShape;
  /** Rendered when data is an empty array. */
  empty?: ReactNode;
  /** When it is not blank, an empty array means "no results" rather than `empty`. */
  searchText?: string;
}

interface QueryStateProps<Data> extends QueryStateOptions {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

function RemovedState(): ReactElement {
  const { t } = useTranslation();
  const goBackAction = useGoBackAction();
  return (
    <EmptyState
      illustration="removed"
      title={t('common.removed.title')}
      message={t('common.removed.message')}
      action={goBackAction}
    />
  );
}

/** Renders a query's loading, error, removed, no-results and empty states, or else its data. */
export function QueryState<Data>({
  query: { data, isError, refetch },
  skeleton = 'detail',
  empty,
  searchText = '',
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (isError) {
    return (
      <EmptyState
        illustration="error"
        title={t('common.loadFailed.title')}
        message={t('common.loadFailed.message')}
        action={refetch && { label: t('common.retry'), icon: 'refresh', onPress: refetch }}
      />
    );
  }
  if (data === undefined) return <Skeleton shape={skeleton} />;
  if (data === null) return <RemovedState />;
  const isEmpty = Array.isArray(data) && data.length === 0;
  if (isEmpty && searchText.trim() !== '') {
    return (
      <EmptyState
        isCompact
        illustration="search"
        title={t('common.noResults.title')}
        message={t('common.noResults.message', { searchText: searchText.trim() })}
      />
    );
  }
  return isEmpty && empty ? empty : children(data);
}
