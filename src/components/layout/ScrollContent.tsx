import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface ScrollContentProps {
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

/** A screen's scrolling body, with the gutter and a gap between its children. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-gutter pb-6"
    >
      {children}
    </ScrollView>
  );
}
