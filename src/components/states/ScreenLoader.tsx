import type { ReactElement } from 'react';

import { StackScreen } from '../layout/screens';
import { QueryState, type Query } from './QueryState';

interface ScreenLoaderProps<Data> {
  /** The header of the loading, error and removed states. */
  title: string;
  query: Query<Data>;
  /** Returns the whole screen, with its own header and footer. */
  children: (data: Data) => ReactElement;
}

export function ScreenLoader<Data>({
  title,
  query,
  children,
}: ScreenLoaderProps<Data>): ReactElement {
  if (query.data && !query.isError) return children(query.data);
  return (
    <StackScreen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </StackScreen>
  );
}
