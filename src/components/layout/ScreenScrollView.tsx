import type {ReactNode} from 'react';
import {ScrollView, View, type ScrollViewProps} from 'react-native';
import {useContentPadding} from './insets';
import {useRefreshControl, type RefreshHandler} from './useRefreshControl';

interface ScreenScrollViewProps {
  onRefresh?: RefreshHandler;
  /** Moves the refresh spinner below a bar that floats over the content. */
  refreshOffset?: number;
  /** Scrolls with the content, outside the gutters. */
  banner?: ReactNode;
  onScroll?: ScrollViewProps['onScroll'];
  children: ReactNode;
}

export function ScreenScrollView({
  onRefresh,
  refreshOffset,
  banner,
  onScroll,
  children,
}: ScreenScrollViewProps) {
  const padding = useContentPadding();
  return (
    <ScrollView
      refreshControl={useRefreshControl(onRefresh, refreshOffset)}
      onScroll={onScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="grow">
      {banner}
      <View className="grow gap-3 px-5" style={padding}>
        {children}
      </View>
    </ScrollView>
  );
}
