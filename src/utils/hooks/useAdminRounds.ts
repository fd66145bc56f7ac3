import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {Loadable} from '../../components/QueryContent';
import {
  cancelRound,
  createRound,
  createRoundSeries,
  fetchRoundRsvps,
  saveMemberRsvp,
  updateRound,
} from '../../services/adminRoundService';
import type {Round, RsvpResponse, Schemas} from '../../services/types';
import {combineQueries} from '../helpers/combineQueries';
import {invalidateResources} from './resources';
import {storeRound, usePastRounds, useUpcomingRounds} from './useRounds';

function getRsvpsQueryOptions(roundId: string) {
  return queryOptions({
    queryKey: ['rounds', 'rsvps', roundId],
    queryFn: () => fetchRoundRsvps(roundId),
  });
}

/** Every active member, sorted by name, with their response to the round. */
export function useRoundRsvps(roundId: string) {
  return useQuery(getRsvpsQueryOptions(roundId));
}

/** The uncancelled round with the latest tee time, or null if the league has none. */
export function useLatestRound(): Loadable<Round | null> {
  const query = combineQueries(useUpcomingRounds(), usePastRounds());
  if (!query.data) {
    return {...query, data: undefined};
  }
  const [upcomingRounds, pastRounds] = query.data;
  const latestRound = [...upcomingRounds]
    .reverse()
    .concat(pastRounds)
    .find(round => round.status !== 'cancelled');
  return {...query, data: latestRound ?? null};
}

/** A `weekCount` of 1 creates a single round. */
export function useCreateRounds() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({
      weekCount,
      ...fields
    }: Schemas['RoundSeriesRequest']) =>
      weekCount === 1
        ? [await createRound(fields)]
        : createRoundSeries({...fields, weekCount}),
    onSuccess: () => invalidateResources(queryClient, ['rounds']),
  });
}

export function useUpdateRound(roundId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Schemas['PatchedRoundInputRequest']) =>
      updateRound(roundId, changes),
    onSuccess: round => storeRound(queryClient, round),
  });
}

export function useCancelRound(roundId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => cancelRound(roundId),
    onSuccess: round => storeRound(queryClient, round),
  });
}

export function useSetMemberRsvp(roundId: string, memberId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (response: RsvpResponse) =>
      saveMemberRsvp(roundId, memberId, response),
    onSuccess(round, response) {
      queryClient.setQueryData(getRsvpsQueryOptions(roundId).queryKey, rsvps =>
        rsvps?.map(rsvp =>
          rsvp.member.id === memberId ? {...rsvp, response} : rsvp,
        ),
      );
      return storeRound(queryClient, round);
    },
  });
}
