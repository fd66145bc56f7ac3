import type {Loadable} from '../../components/QueryContent';

/** One Loadable that has data once both queries do, and refetches both. */
export function combineQueries<First, Second>(
  first: Loadable<First>,
  second: Loadable<Second>,
): Loadable<[First, Second]> {
  return {
    data:
      first.data === undefined || second.data === undefined
        ? undefined
        : [first.data, second.data],
    error: first.error ?? second.error,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}
