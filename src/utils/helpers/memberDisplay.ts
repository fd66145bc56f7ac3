import {AVATAR_COLORS} from '../../constants/theme';
import type {Industry, MemberSummary} from '../../services/types';
import {t} from '../i18n';

type NamedMember = Pick<MemberSummary, 'name'>;

function splitWords(name: string): string[] {
  return name.split(/\s+/).filter(Boolean);
}

export function getDisplayName({name}: NamedMember): string {
  return name || t('common.unnamedMember');
}

export function getFirstName(member: NamedMember): string {
  return splitWords(member.name)[0] ?? getDisplayName(member);
}

const NAME_SUFFIX_PATTERN = /,.*|\s(Jr|Sr|II|III|IV)\.?$/;

/** Takes the first and last word before any suffix, so "Elena Ruiz, CPA" gives "ER". */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = splitWords(
    name.replace(NAME_SUFFIX_PATTERN, ''),
  );
  const initials = [firstWord, otherWords.at(-1) ?? ''].map(
    word => Array.from(word)[0] ?? '',
  );
  return initials.join('').toUpperCase();
}

export function getAvatarColor(memberId: string): string | undefined {
  return AVATAR_COLORS[parseInt(memberId.slice(-6), 16) % AVATAR_COLORS.length];
}

export function getIndustryLabel(industry: Industry): string {
  return t(`industries.${industry}`);
}

/** Returns the company, or the industry of a member without one. */
export function describeCompany({company, industry}: MemberSummary): string {
  return company || getIndustryLabel(industry);
}

/** Returns "Walker Wealth · Financial Services". */
export function describeBusiness({company, industry}: MemberSummary): string {
  return [company, getIndustryLabel(industry)].filter(Boolean).join(' · ');
}

/** Returns "VP, Summit Commercial Lending", or '' for a member with neither. */
export function describePosition({title, company}: MemberSummary): string {
  return [title, company].filter(Boolean).join(', ');
}
