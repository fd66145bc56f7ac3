import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {toApiError} from '../../services/ApiError';
import {
  fetchPairHistory,
  fetchSuggestion,
  postPairings,
} from '../../services/pairingService';
import type {Round, Schemas} from '../../services/types';
import {discardDraft} from '../../store/pairingDraftStore';
import {t} from '../i18n';
import {showErrorToast, showSuccessToast} from '../toasts';
import {invalidateResources} from './resources';
import {storeRound} from './useRounds';

/** The pairs of "in" members who have shared a round this season. */
export function usePairHistory(roundId: string) {
  return useQuery({
    queryKey: ['rounds', 'pairHistory', roundId],
    queryFn: () => fetchPairHistory(roundId),
  });
}

export function useSuggestGroups(roundId: string) {
  return useMutation({
    mutationFn: () => fetchSuggestion(roundId),
    onError: showErrorToast,
  });
}

export function isPairingsConflict(error: Error | null): boolean {
  return toApiError(error).code === 'pairings_changed';
}

/** A refusal keeps the draft. The caller displays a conflict; other errors become a toast. */
export function usePostPairings({id: roundId, status}: Round) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (pairings: Schemas['PairingsRequest']) =>
      postPairings(roundId, pairings),
    async onSuccess(round) {
      showSuccessToast(
        status === 'scheduled' ? t('pairings.posted') : t('pairings.reposted'),
      );
      await storeRound(queryClient, round);
      discardDraft(roundId);
    },
    async onError(error) {
      const refetch = invalidateResources(queryClient, ['rounds']);
      if (isPairingsConflict(error)) {
        // Resolving the conflict needs the round's current groups and `pairingsVersion`.
        await refetch;
      } else {
        showErrorToast(error);
      }
    },
  });
}
