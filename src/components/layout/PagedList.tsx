import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { sizes } from '@/theme/tokens';

import { QueryState, type Query, type QueryStateOptions } from '../states/QueryState';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

const BOTTOM_PADDING = 24;
const FLOATING_BUTTON_CLEARANCE = 92;

export interface PagedQuery<Item> extends Query<readonly Item[]> {
  /** Requests the next page, if one exists. */
  loadMore?: () => void;
}

interface PagedListProps<Item>
  extends QueryStateOptions, Pick<FlashListProps<Item>, 'getItemType' | 'extraData' | 'onScroll'> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  getKey: (item: Item) => string;
  /** Scrolls with the rows, and stays visible in the loading, error and empty states. */
  header?: ReactElement;
  footer?: ReactElement;
  onRefresh?: RefreshHandler;
  /** Puts a gap between the items, for cards. */
  isSpaced?: boolean;
  hasFloatingButton?: boolean;
  /** Lets a short list scroll its header out of view. */
  minContentHeight?: number;
  ref?: Ref<FlashListRef<Item>>;
}

function Gap(): ReactElement {
  return <View className="h-2.5" />;
}

export function PagedList<Item>({
  query,
  renderItem,
  getKey,
  header,
  footer,
  onRefresh,
  isSpaced = false,
  hasFloatingButton = false,
  minContentHeight,
  skeleton = isSpaced ? 'cards' : 'rows',
  empty,
  searchText,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      data={query.isError ? [] : (query.data ?? [])}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={getKey}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <View className="-mx-gutter">
          <QueryState query={query} skeleton={skeleton} empty={empty} searchText={searchText}>
            {() => null}
          </QueryState>
        </View>
      }
      ItemSeparatorComponent={isSpaced ? Gap : undefined}
      // The default anchors the first visible row, which hides a record inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        minHeight: minContentHeight,
        paddingHorizontal: sizes.gutter,
        paddingBottom: hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : BOTTOM_PADDING,
      }}
      {...listProps}
    />
  );
}
