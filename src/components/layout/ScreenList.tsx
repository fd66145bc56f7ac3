import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useEffect, useRef, type ReactNode, type RefObject} from 'react';
import {GUTTER} from '../../constants/theme';
import {ScreenScrollView} from './ScreenScrollView';
import {useContentPadding} from './insets';
import {useRefreshControl, type RefreshHandler} from './useRefreshControl';

interface ScreenListProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh' | 'ListEmptyComponent'
> {
  onRefresh?: RefreshHandler;
  /** Replaces the list, with its header, while `data` is empty. */
  emptyState?: ReactNode;
  /** The list returns to its top when this value changes, as after a new search. */
  scrollResetKey?: string;
  ref?: RefObject<FlashListRef<Item> | null>;
}

// By default every row that was ever mounted stays mounted for reuse.
const MAX_RECYCLED_ROW_COUNT = 20;

// A refetch that adds a row at the top must show it, not hold the old first row in position.
const VISIBLE_POSITION_OPTIONS = {disabled: true};

export function ScreenList<Item>({
  onRefresh,
  emptyState,
  scrollResetKey,
  ref,
  ...listProps
}: ScreenListProps<Item>) {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);

  useEffect(() => {
    listRef.current?.scrollToTop({animated: false});
  }, [listRef, scrollResetKey]);

  if (emptyState && listProps.data?.length === 0) {
    return (
      <ScreenScrollView onRefresh={onRefresh}>{emptyState}</ScreenScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      refreshControl={refreshControl}
      maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      contentContainerStyle={{paddingHorizontal: GUTTER, ...padding}}
      {...listProps}
    />
  );
}
