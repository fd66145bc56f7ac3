import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {fetchTalkingPoints} from '../../services/talkingPointsService';
import {showErrorToast} from '../toasts';

function getTalkingPointsQueryOptions(roundId: string) {
  return queryOptions({
    queryKey: ['talkingPoints', roundId],
    queryFn: () => fetchTalkingPoints(roundId, {regenerate: false}),
    // Reopening is free, and the group may have changed.
    staleTime: 0,
    // A 503 has already waited for the model.
    retry: false,
  });
}

export function useTalkingPoints(roundId: string) {
  return useQuery(getTalkingPointsQueryOptions(roundId));
}

export function useRegenerateTalkingPoints(roundId: string) {
  const queryClient = useQueryClient();
  const {queryKey} = getTalkingPointsQueryOptions(roundId);
  return useMutation({
    mutationFn: () => fetchTalkingPoints(roundId, {regenerate: true}),
    async onSuccess(talkingPoints) {
      await queryClient.cancelQueries({queryKey});
      queryClient.setQueryData(queryKey, talkingPoints);
    },
    onError: showErrorToast,
  });
}
