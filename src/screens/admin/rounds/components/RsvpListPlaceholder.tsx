import {View} from 'react-native';
import {EmptyState} from '../../../../components/EmptyState';
import {Notice} from '../../../../components/Notice';
import type {Loadable} from '../../../../components/QueryContent';
import {RowListSkeleton} from '../../../../components/Skeleton';
import {getErrorMessage} from '../../../../services/ApiError';
import {t} from '../../../../utils/i18n';

interface RsvpListPlaceholderProps {
  rsvpsQuery: Loadable<unknown>;
  isSearching: boolean;
}

/** The loading, error or empty state of the RSVP list, below the round's overview. */
export function RsvpListPlaceholder({
  rsvpsQuery,
  isSearching,
}: RsvpListPlaceholderProps) {
  if (rsvpsQuery.data) {
    return isSearching ? (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('memberSearch.emptyTitle')}
        message={t('adminRounds.noMatchMessage')}
      />
    ) : (
      <EmptyState
        icon="members"
        tone="neutral"
        title={t('adminRounds.emptyFilterTitle')}
        message={t('adminRounds.emptyFilterMessage')}
      />
    );
  }
  if (rsvpsQuery.error) {
    return (
      <Notice
        tone="danger"
        icon="offline"
        message={t('adminRounds.rsvpsError', {
          reason: getErrorMessage(rsvpsQuery.error),
        })}
        action={{label: t('common.tryAgain'), onPress: rsvpsQuery.refetch}}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowListSkeleton />
    </View>
  );
}
