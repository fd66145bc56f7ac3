import {useQueryClient, type QueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useIsOffline} from '../../store/connectivityStore';
import {BOARD_METRICS, BOARD_PERIODS, getBoardQueryOptions} from './useBoard';
import {directoryQueryOptions} from './useDirectory';
import {useIsForeground} from './useIsForeground';
import {getReferralsQueryOptions, REFERRAL_DIRECTIONS} from './useReferrals';
import {useUpcomingRounds} from './useRounds';

const PREFETCH_INTERVAL_MS = 5 * 60_000;
/** Applies to a reply that no change event has invalidated. */
const PREFETCH_STALE_TIME_MS = 60 * 60_000;

function prefetchTabs(queryClient: QueryClient): void {
  const staleTime = PREFETCH_STALE_TIME_MS;
  queryClient.prefetchQuery({...directoryQueryOptions, staleTime});
  for (const direction of REFERRAL_DIRECTIONS) {
    const options = getReferralsQueryOptions(direction);
    queryClient.prefetchInfiniteQuery({...options, staleTime});
  }
  for (const metric of BOARD_METRICS) {
    for (const period of BOARD_PERIODS) {
      const options = getBoardQueryOptions(metric, period);
      queryClient.prefetchQuery({...options, staleTime});
    }
  }
}

/**
 * Caches the other tabs once the rounds have loaded. Outdated replies are refetched periodically,
 * so a change event does not make every phone fetch lists that it is not displaying.
 */
export function useOfflinePrefetch(): void {
  const queryClient = useQueryClient();
  const hasFetchedRounds = useUpcomingRounds().isFetchedAfterMount;
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!hasFetchedRounds || !isForeground || isOffline) {
      return;
    }
    prefetchTabs(queryClient);
    const timer = setInterval(
      () => prefetchTabs(queryClient),
      PREFETCH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [hasFetchedRounds, isForeground, isOffline, queryClient]);
}
