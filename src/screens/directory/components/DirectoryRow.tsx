import {memo} from 'react';
import {MemberRow} from '../../../components/Row';
import type {DirectoryEntry} from '../../../services/types';
import {describeBusiness} from '../../../utils/helpers/memberDisplay';
import {useMemberLink} from '../../../utils/hooks/useMemberLink';

/** Memoized, so a keystroke does not render the rows that still match. */
export const DirectoryRow = memo(function DirectoryRowContent({
  entry,
}: {
  entry: DirectoryEntry;
}) {
  return (
    <MemberRow
      member={entry}
      subtitle={describeBusiness(entry)}
      onPress={useMemberLink(entry)}
    />
  );
});
