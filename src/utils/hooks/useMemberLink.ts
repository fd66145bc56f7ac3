import {useNavigation} from '@react-navigation/native';
import type {MemberSummary} from '../../services/types';
import {hasDirectoryEntry} from '../helpers/directory';

/** Returns a handler that opens `member`'s directory entry, or undefined if there is none. */
export function useMemberLink(member: MemberSummary): (() => void) | undefined {
  const navigation = useNavigation();
  return hasDirectoryEntry(member)
    ? () => navigation.navigate('MemberDetail', {memberId: member.id})
    : undefined;
}
