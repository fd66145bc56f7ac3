import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  addMember,
  fetchAdminMembers,
  importRoster,
  updateMember,
  type AdminMemberChanges,
} from '../../services/adminMemberService';
import type {MemberSummary} from '../../services/types';
import {invalidateResources} from './resources';
import {profileQueryOptions} from './useProfile';

const membersQueryOptions = queryOptions({
  queryKey: ['members', 'admin'],
  queryFn: fetchAdminMembers,
});

/** Every member, inactive and unnamed ones included, sorted by name. */
export function useAdminMembers() {
  return useQuery(membersQueryOptions);
}

/** The phone of a member with no name. The member list is fetched only for such a member. */
export function useUnnamedMemberPhone({
  id,
  name,
}: MemberSummary): string | undefined {
  const {data: members} = useQuery({...membersQueryOptions, enabled: !name});
  return name ? undefined : members?.find(member => member.id === id)?.phone;
}

export function useAddMember() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: addMember,
    onSuccess: () => invalidateResources(queryClient, ['members']),
  });
}

/**
 * An admin may edit their own row. Storing the profile closes the admin screens after a demotion,
 * and the refetch's 401 signs the app out after a change that revoked its token.
 */
export function useUpdateMember(memberId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: AdminMemberChanges) =>
      updateMember(memberId, changes),
    async onSuccess(savedMember) {
      await queryClient.cancelQueries(membersQueryOptions);
      queryClient.setQueryData(membersQueryOptions.queryKey, members =>
        members?.map(member => (member.id === memberId ? savedMember : member)),
      );
      queryClient.setQueryData(profileQueryOptions.queryKey, profile =>
        profile?.id === memberId ? savedMember : undefined,
      );
      invalidateResources(queryClient, ['members']);
    },
  });
}

export function usePreviewRoster() {
  return useMutation({
    mutationFn: (rosterText: string) =>
      importRoster({rosterText, dryRun: true}),
  });
}

export function useImportRoster() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (rosterText: string) =>
      importRoster({rosterText, dryRun: false}),
    onSuccess: () => invalidateResources(queryClient, ['members']),
  });
}
