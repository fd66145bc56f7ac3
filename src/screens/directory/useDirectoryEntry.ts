import type {Loadable} from '../../components/QueryContent';
import type {DirectoryEntry} from '../../services/types';
import {useDirectory} from '../../utils/hooks/useDirectory';

/** `data` is null once a current directory shows that it has no entry for `memberId`. */
export function useDirectoryEntry(
  memberId: string,
): Loadable<DirectoryEntry | null> {
  const {data, error, refetch, isFetching, isFetchedAfterMount} =
    useDirectory();
  const entry = data?.find(({id}) => id === memberId);
  // A cached directory can predate a new member.
  const isCurrent =
    data !== undefined && !error && (isFetchedAfterMount || !isFetching);
  return {data: entry ?? (isCurrent ? null : undefined), error, refetch};
}
