import {MutationCache, QueryClient} from '@tanstack/react-query';
import {assertConnected} from './apiClient';
import {toApiError} from './ApiError';

const STALE_TIME_MS = 30_000;

function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount === 0 && (toApiError(error).status ?? 0) >= 500;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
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
