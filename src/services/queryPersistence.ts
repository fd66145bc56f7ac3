import {experimental_createQueryPersister} from '@tanstack/query-persist-client-core';
import type {QueryClient} from '@tanstack/react-query';
import {memberStorage} from './storage';

/** Raise this when a stored reply no longer fits the screens; such rows are then refetched. */
const CACHE_FORMAT_VERSION = '1';
const MAX_AGE_MS = 365 * 24 * 60 * 60 * 1000;

/** Reads rows one by one, so a row over Android's size limit does not hide the others. */
async function readEntries(): Promise<[string, string][]> {
  const keys = await memberStorage.getAllKeys();
  const results = await Promise.allSettled(
    keys.map(key => memberStorage.getItem(key)),
  );
  return keys.flatMap((key, index) => {
    const result = results[index];
    return result?.status === 'fulfilled' && result.value
      ? [[key, result.value]]
      : [];
  });
}

/** Restores `memberId`'s stored replies, then stores each new one until the result is called. */
export async function persistQueries(
  queryClient: QueryClient,
  memberId: string,
): Promise<() => void> {
  const persister = experimental_createQueryPersister({
    storage: {
      getItem: key => memberStorage.getItem(key),
      setItem: (key, value) => memberStorage.setItem(key, value),
      removeItem: key => memberStorage.removeItem(key),
      entries: readEntries,
    },
    prefix: `query-${memberId}`,
    buster: CACHE_FORMAT_VERSION,
    maxAge: MAX_AGE_MS,
  });
  await persister.restoreQueries(queryClient);
  // Restored replies display at once, and are refetched when a screen first uses them.
  await queryClient.invalidateQueries({refetchType: 'none'});

  return queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'updated' && event.action.type === 'success') {
      persister
        .persistQuery(event.query)
        .catch(error => console.warn('Query not stored', error));
    }
  });
}
