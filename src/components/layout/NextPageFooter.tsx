import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {ActivityIndicator, View} from 'react-native';
import {usePalette} from '../../utils/hooks/usePalette';
import {t} from '../../utils/i18n';
import {Button} from '../Button';

type PagedQuery = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetchNextPageError' | 'isFetching'
> & {
  fetchNextPage: () => Promise<unknown>;
};

/** The `onEndReached` handler of a paged list. */
export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching) {
    query.fetchNextPage();
  }
}

export function NextPageFooter({query}: {query: PagedQuery}) {
  const palette = usePalette();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <View className="mt-3 min-h-11 items-center justify-center">
      {query.isFetching ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={palette.secondary}
        />
      ) : (
        <Button
          label={
            query.isFetchNextPageError
              ? t('common.tryAgain')
              : t('common.showMore')
          }
          variant="outline"
          onPress={() => loadNextPage(query)}
        />
      )}
    </View>
  );
}
