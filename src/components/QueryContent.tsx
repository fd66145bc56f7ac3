import type {ReactNode} from 'react';
import {View} from 'react-native';
import {getErrorMessage} from '../services/ApiError';
import {useAnnouncement} from '../utils/hooks/useAnnouncement';
import {t} from '../utils/i18n';
import {EmptyState} from './EmptyState';
import {useContentPadding} from './layout/insets';
import {ScreenScrollView} from './layout/ScreenScrollView';

/** The part of a TanStack Query result that a screen needs. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

interface QueryContentProps<Data> {
  query: Loadable<Data>;
  skeleton: ReactNode;
  errorTitle: string;
  /** Omitted by a screen that renders this only while it has no data. */
  children?: (data: Data) => ReactNode;
}

/** Renders data whenever there is any, even stale; otherwise the error or the skeleton. */
export function QueryContent<Data>({
  query,
  skeleton,
  errorTitle,
  children,
}: QueryContentProps<Data>) {
  const padding = useContentPadding();
  useAnnouncement(
    query.data === undefined && query.error ? errorTitle : undefined,
  );

  if (query.data !== undefined) {
    return children?.(query.data);
  }
  if (query.error) {
    return (
      <ScreenScrollView onRefresh={query.refetch}>
        <EmptyState
          icon="offline"
          tone="danger"
          title={errorTitle}
          message={getErrorMessage(query.error)}
          action={{
            label: t('common.tryAgain'),
            icon: 'retry',
            onPress: query.refetch,
          }}
        />
      </ScreenScrollView>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 gap-3 overflow-hidden px-5"
      style={padding}>
      {skeleton}
    </View>
  );
}
