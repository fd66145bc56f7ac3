import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';
import {showErrorToast} from '../utils/toasts';
import {assertConnected} from './apiClient';
import {toApiError} from './ApiError';

const STALE_TIME_MS = 30_000;

function isServerError(error: Error): boolean {
  return (toApiError(error).status ?? 0) >= 500;
}

function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount === 0 && isServerError(error);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // A screen keeps its cached content after a failed refetch, so a toast reports the failure.
      onError(error, query) {
        if (
          isServerError(error) &&
          query.isActive() &&
          query.state.data !== undefined
        ) {
          showErrorToast(error);
        }
      },
    }),
    mutationCache: new MutationCache({onMutate: assertConnected}),
    defaultOptions: {
      // 'always' makes an offline request fail at once; by default it would pause unanswered.
      queries: {
        networkMode: 'always',
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        retry: shouldRetry,
      },
      mutations: {networkMode: 'always'},
    },
  });
}
