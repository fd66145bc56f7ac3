import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {usePalette} from '../../utils/hooks/usePalette';

export type RefreshHandler = () => Promise<unknown>;

/** The spinner follows the member's pull only, not background refetches. */
export function useRefreshControl(
  onRefresh?: RefreshHandler,
  topOffset = 0,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const palette = usePalette();
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        onRefresh().finally(() => setIsRefreshing(false));
      }}
      progressViewOffset={topOffset}
      tintColor={palette.secondary}
      colors={[palette.link]}
      progressBackgroundColor={palette.surface}
    />
  );
}
