import {queryOptions, useQuery} from '@tanstack/react-query';
import {fetchRoundRsvps} from '../../services/adminRoundService';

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
