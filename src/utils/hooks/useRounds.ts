import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import type {Loadable} from '../../components/QueryContent';
import {useDevice} from '../../device/DeviceContext';
import {
  fetchPastRounds,
  fetchRound,
  fetchUpcomingRounds,
  saveRsvp,
} from '../../services/roundService';
import type {Round, RsvpResponse} from '../../services/types';
import {applyRsvp} from '../helpers/rounds';
import {showErrorToast} from '../toasts';
import {invalidateResources} from './resources';

const upcomingQueryOptions = queryOptions({
  queryKey: ['rounds', 'upcoming'],
  queryFn: fetchUpcomingRounds,
});

const pastQueryOptions = infiniteQueryOptions({
  queryKey: ['rounds', 'past'],
  queryFn: ({pageParam}) => fetchPastRounds(pageParam),
  initialPageParam: null as string | null,
  getNextPageParam: page => page.next,
  select: data => data.pages.flatMap(page => page.results),
});

function getRoundQueryOptions(roundId: string) {
  return queryOptions({
    queryKey: ['rounds', 'detail', roundId],
    queryFn: () => fetchRound(roundId),
  });
}

/** Rounds from league today onward, soonest first. */
export function useUpcomingRounds() {
  return useQuery(upcomingQueryOptions);
}

/** Rounds before league today, latest first. */
export function usePastRounds() {
  return useInfiniteQuery(pastQueryOptions);
}

/** Reads an upcoming round from its list, so both always agree, and fetches any other round. */
export function useRound(roundId: string): Loadable<Round> {
  const queryClient = useQueryClient();
  const upcomingQuery = useUpcomingRounds();
  const upcomingRound = upcomingQuery.data?.find(round => round.id === roundId);
  const roundQuery = useQuery({
    ...getRoundQueryOptions(roundId),
    enabled: !upcomingRound,
    // Keeps an open form mounted when league midnight takes its round off the upcoming list.
    initialData: upcomingRound,
    initialDataUpdatedAt: 0,
  });
  if (upcomingRound) {
    return {data: upcomingRound, error: null, refetch: upcomingQuery.refetch};
  }
  const pastPages = queryClient.getQueryData(pastQueryOptions.queryKey)?.pages;
  const pastRound = pastPages
    ?.flatMap(page => page.results)
    .find(round => round.id === roundId);
  return {
    data: roundQuery.data ?? pastRound,
    error: roundQuery.error,
    refetch: roundQuery.refetch,
  };
}

/** Caches the server's reply to a write, then refetches what else the write may have changed. */
export async function storeRound(
  queryClient: QueryClient,
  round: Round,
): Promise<void> {
  // A fetch that began before the write would overwrite it with older data.
  await queryClient.cancelQueries({queryKey: ['rounds']});
  queryClient.setQueryData(upcomingQueryOptions.queryKey, rounds =>
    rounds?.map(listedRound =>
      listedRound.id === round.id ? round : listedRound,
    ),
  );
  queryClient.setQueryData(getRoundQueryOptions(round.id).queryKey, round);
  invalidateResources(queryClient, ['rounds']);
}

/**
 * Returns `savedRound` with my latest tap applied. Taps are sent in order, so the last one wins,
 * and the cache holds only what the server confirmed, so a refused tap rolls back by itself.
 */
export function useRsvp(savedRound: Round) {
  const queryClient = useQueryClient();
  const {haptics} = useDevice();
  const mutationKey = ['rsvp', savedRound.id];
  const {mutate} = useMutation({
    mutationKey,
    scope: {id: `rsvp-${savedRound.id}`},
    mutationFn: (response: RsvpResponse) => saveRsvp(savedRound.id, response),
    onMutate: haptics.playLightImpact,
    onSuccess: round => storeRound(queryClient, round),
    onError(error) {
      showErrorToast(error);
      invalidateResources(queryClient, ['rounds']);
    },
  });
  const pendingResponse = useMutationState({
    filters: {mutationKey, status: 'pending'},
    select: mutation => mutation.state.variables as RsvpResponse,
  }).at(-1);
  return {
    round: pendingResponse
      ? applyRsvp(savedRound, pendingResponse)
      : savedRound,
    sendRsvp: mutate,
  };
}
