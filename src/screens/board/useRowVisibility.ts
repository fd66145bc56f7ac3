import type {FlashListRef} from '@shopify/flash-list';
import {useRef, useState} from 'react';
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
  const [isCenterVisible, setIsCenterVisible] = useState(true);

  function updateVisibility() {
    const list = listRef.current;
    const center = list ? getRowCenter(list, position) : undefined;
    if (list && center !== undefined) {
      const top = list.getAbsoluteLastScrollOffset();
      const bottom = top + list.getWindowSize().height - coveredHeight;
      setIsCenterVisible(center >= top && center <= bottom);
    }
  }

  function scrollToRow() {
    if (position === 'header') {
      listRef.current?.scrollToTop();
    } else if (position !== null) {
      listRef.current?.scrollToIndex({index: position, viewPosition: 0.4});
    }
  }

  return {
    isVisible: position !== null && isCenterVisible,
    scrollToRow,
    listProps: {
      ref: listRef,
      onScroll: updateVisibility,
      onCommitLayoutEffect: updateVisibility,
    },
  };
}
