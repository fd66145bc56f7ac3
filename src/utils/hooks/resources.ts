import type {QueryClient} from '@tanstack/react-query';
import type {Resource} from '../../services/eventSocket';

/** The first element of each query key that a change to the resource outdates. */
const QUERY_KEY_ROOTS: Record<Resource, string[]> = {
  rounds: ['rounds'],
  // Rounds, referrals and the board embed members' names and photos.
  members: ['profile', 'members', 'rounds', 'referrals', 'board'],
  referrals: ['referrals'],
  board: ['board'],
};

export const ALL_RESOURCES = Object.keys(QUERY_KEY_ROOTS) as Resource[];

/** Refetches the mounted queries of `resources`, each once, and marks the others as stale. */
export function invalidateResources(
  queryClient: QueryClient,
  resources: Resource[],
): Promise<void> {
  const roots: unknown[] = resources.flatMap(
    resource => QUERY_KEY_ROOTS[resource],
  );
  return queryClient.invalidateQueries({
    predicate: query => roots.includes(query.queryKey[0]),
  });
}
