import {createContext, useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MIN_BOTTOM_MARGIN = 12;

/** The distance that a bar or button keeps from the bottom edge, clear of the home indicator. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
}

interface ContentInsets {
  top?: number;
  bottom?: number;
}

/** Set by a screen whose header, tab bar or footer changes its content's padding. */
export const ContentInsetsContext = createContext<ContentInsets>({});

/** The vertical padding that lets scrolling content clear whatever lies over it. */
export function useContentPadding(): {
  paddingTop: number;
  paddingBottom: number;
} {
  const bottomMargin = useBottomMargin();
  const {top = 0, bottom = bottomMargin} = useContext(ContentInsetsContext);
  return {paddingTop: top, paddingBottom: bottom + 12};
}
