import type {Industry, MemberSummary} from '../../services/types';
import {INDUSTRIES} from '../validation/fields';

export function hasDirectoryEntry({status, name}: MemberSummary): boolean {
  return status === 'active' && name !== '';
}

/** Returns the industries that have a member, in the order of INDUSTRIES. */
export function listMemberIndustries(members: MemberSummary[]): Industry[] {
  const memberIndustries = new Set(members.map(member => member.industry));
  return INDUSTRIES.filter(industry => memberIndustries.has(industry));
}
