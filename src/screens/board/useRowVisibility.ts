import type {FlashListRef} from '@shopify/flash-list';
import {useRef, useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import type {RankingRow} from '../../services/boardService';

type RankingListRef = FlashListRef<RankingRow>;

/** The list's header, the index of a list row, or null for a row that the list does not have. */
export type RowPosition = 'header' | number | null;

/** Returns the distance from the top of the list's content to the row's center. */
function getRowCenter(
  list: RankingListRef,
  position: RowPosition,
): number | undefined {
  const headerHeight = list.getFirstItemOffset();
  if (position === 'header') {
    return headerHeight / 2;
  }
  const layout = position === null ? undefined : list.getLayout(position);
  return layout && headerHeight + layout.y + layout.height / 2;
}

/**
 * Tracks whether the center of the row at `position` is on screen. FlashList's viewability cannot
 * tell, since it counts the bottom `coveredHeight` points, under the tab bar, as visible.
 */
export function useRowVisibility(position: RowPosition, coveredHeight: number) {
  const listRef = useRef<RankingListRef>(null);
  const scrollOffsetRef = useRef(0);
  const [isCenterVisible, setIsCenterVisible] = useState(true);

  function measureRow() {
    const list = listRef.current;
    const center = list ? getRowCenter(list, position) : undefined;
    return list && center !== undefined
      ? {center, visibleHeight: list.getWindowSize().height - coveredHeight}
      : undefined;
  }

  function updateVisibility() {
    const measurement = measureRow();
    if (measurement) {
      const y = measurement.center - scrollOffsetRef.current;
      setIsCenterVisible(y >= 0 && y <= measurement.visibleHeight);
    }
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    updateVisibility();
  }

  // scrollToIndex ignores the list's bottom padding, and leaves the last row under the tab bar.
  function scrollToRow() {
    const measurement = measureRow();
    if (measurement) {
      const offset = measurement.center - measurement.visibleHeight / 2;
      listRef.current?.scrollToOffset({offset: Math.max(0, offset)});
    }
  }

  return {
    isVisible: position !== null && isCenterVisible,
    scrollToRow,
    listProps: {
      ref: listRef,
      onScroll: handleScroll,
      onCommitLayoutEffect: updateVisibility,
    },
  };
}
