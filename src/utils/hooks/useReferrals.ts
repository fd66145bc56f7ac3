import {
  infiniteQueryOptions,
  matchMutation,
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {useDevice} from '../../device/DeviceContext';
import {toApiError} from '../../services/ApiError';
import {
  answerReferral,
  createReferral,
  deleteReferral,
  fetchReferrals,
  updateReferral,
  type ReferralAnswer,
  type ReferralDirection,
  type ReferralPage,
} from '../../services/referralService';
import type {Referral} from '../../services/types';
import {
  listReferrals,
  removeReferral,
  upsertReferral,
} from '../helpers/referralPages';
import {t} from '../i18n';
import {showErrorToast, showSuccessToast} from '../toasts';
import {invalidateResources} from './resources';

export const REFERRAL_DIRECTIONS: ReferralDirection[] = ['given', 'received'];

const ANSWER_MUTATION_KEY = ['referral', 'answer'];
const CREATE_MUTATION_KEY = ['referral', 'create'];
const DELETE_MUTATION_KEY = ['referral', 'delete'];

type AnsweredReferral = Referral & {status: ReferralAnswer};

export function getReferralsQueryOptions(direction: ReferralDirection) {
  return infiniteQueryOptions({
    queryKey: ['referrals', direction],
    queryFn: ({pageParam}) => fetchReferrals(direction, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.next,
  });
}

/** Applies unsaved answers over the cache, so a refused answer rolls back by itself. */
function useReferralPages(direction: ReferralDirection) {
  const query = useInfiniteQuery(getReferralsQueryOptions(direction));
  const unsavedAnswers = useMutationState({
    filters: {mutationKey: ANSWER_MUTATION_KEY, status: 'pending'},
    select: mutation => mutation.state.variables as AnsweredReferral,
  });
  const savedPages = query.data?.pages;
  const pages = useMemo(
    () =>
      savedPages && direction === 'received'
        ? unsavedAnswers.reduce(upsertReferral, savedPages)
        : savedPages,
    [direction, savedPages, unsavedAnswers],
  );
  return {query, pages};
}

/** The loaded referrals, latest first. */
export function useReferrals(direction: ReferralDirection) {
  const {query, pages} = useReferralPages(direction);
  const data = useMemo(() => pages && listReferrals(pages), [pages]);
  return {...query, data};
}

/** The number of received referrals that await my answer. */
export function usePendingReferralCount(): number {
  return useReferralPages('received').pages?.[0]?.pendingCount ?? 0;
}

/** Caches the result of a write, then refetches the lists. */
async function updateCachedPages(
  queryClient: QueryClient,
  direction: ReferralDirection,
  updatePages: (pages: ReferralPage[]) => ReferralPage[],
): Promise<void> {
  const {queryKey} = getReferralsQueryOptions(direction);
  // A fetch that began before the write would overwrite it with older data.
  await queryClient.cancelQueries({queryKey});
  queryClient.setQueryData(
    queryKey,
    data => data && {...data, pages: updatePages(data.pages)},
  );
  invalidateResources(queryClient, ['referrals']);
}

function reportFailedWrite(queryClient: QueryClient, error: Error): void {
  showErrorToast(error);
  invalidateResources(queryClient, ['referrals']);
}

export function useAnswerReferral(): (referral: AnsweredReferral) => void {
  const queryClient = useQueryClient();
  const {haptics} = useDevice();
  return useMutation({
    mutationKey: ANSWER_MUTATION_KEY,
    mutationFn: ({id, status}: AnsweredReferral) => answerReferral(id, status),
    onMutate: () => haptics.playLightImpact(),
    async onSuccess(referral) {
      await updateCachedPages(queryClient, 'received', pages =>
        upsertReferral(pages, referral),
      );
      if (referral.status === 'confirmed') {
        invalidateResources(queryClient, ['board', 'members']);
      }
    },
    onError: error => reportFailedWrite(queryClient, error),
  }).mutate;
}

export function useSaveReferral(mode: 'create' | 'update') {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: mode === 'create' ? CREATE_MUTATION_KEY : undefined,
    mutationFn: mode === 'create' ? createReferral : updateReferral,
    onSuccess: referral =>
      updateCachedPages(queryClient, 'given', pages =>
        upsertReferral(pages, referral),
      ),
    onError(error) {
      const isReceiverGone = toApiError(error).code === 'receiver_unavailable';
      invalidateResources(queryClient, [
        isReceiverGone ? 'members' : 'referrals',
      ]);
    },
  });
}

export function useDeleteReferral(): (referralId: string) => void {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: DELETE_MUTATION_KEY,
    mutationFn: deleteReferral,
    async onSuccess(_reply, referralId) {
      await updateCachedPages(queryClient, 'given', pages =>
        removeReferral(pages, referralId),
      );
      showSuccessToast(t('referrals.deleted'));
    },
    onError: error => reportFailedWrite(queryClient, error),
  }).mutate;
}

export function useIsDeletingReferral(referralId: string): boolean {
  return useMutationState({
    filters: {mutationKey: DELETE_MUTATION_KEY, status: 'pending'},
    select: mutation => mutation.state.variables,
  }).includes(referralId);
}

/** Calls `listener` each time a new referral is saved on this phone. */
export function useReferralCreationListener(listener: () => void): void {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(event => {
        if (
          event.type === 'updated' &&
          event.action.type === 'success' &&
          matchMutation({mutationKey: CREATE_MUTATION_KEY}, event.mutation)
        ) {
          listener();
        }
      }),
    [listener, queryClient],
  );
}
