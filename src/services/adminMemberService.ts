import {apiClient} from './apiClient';
import type {Schemas} from './types';

export type AdminMember = Schemas['AdminMember'];
export type AdminMemberChanges = Schemas['PatchedAdminMemberUpdateRequest'];
export type RosterRow = Schemas['RosterRow'];

export async function fetchAdminMembers(): Promise<AdminMember[]> {
  return (await apiClient.get('/admin/members')).data;
}

export async function addMember(
  fields: Schemas['AdminMemberCreateRequest'],
): Promise<AdminMember> {
  return (await apiClient.post('/admin/members', fields)).data;
}

export async function updateMember(
  memberId: string,
  changes: AdminMemberChanges,
): Promise<AdminMember> {
  return (await apiClient.patch(`/admin/members/${memberId}`, changes)).data;
}

export async function importRoster(
  request: Schemas['RosterImportRequest'],
): Promise<Schemas['RosterImport']> {
  return (await apiClient.post('/admin/members/import', request)).data;
}
