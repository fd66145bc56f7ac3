import type {MemberSummary} from '../../services/types';

// Letters that Unicode normalization does not reduce to a base letter.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/** Removes case, accents, invisible marks and punctuation, so "O’Brien" matches "obrien". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|[\u200b-\u200f\u202a-\u202e]|['’‘`.,()]/g, '')
    .replace(/[øłđıßæœ]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[-–—]/g, ' ');
}

function getNameAndCompany(member: MemberSummary): string {
  return `${member.name} ${member.company}`;
}

/** Indexes `members` once. The result returns those whose text contains every searched word. */
export function createMemberSearch<Member extends MemberSummary>(
  members: Member[],
  getSearchableText: (member: Member) => string = getNameAndCompany,
): (searchText: string) => Member[] {
  const entries = members.map(member => ({
    member,
    text: normalizeSearchText(getSearchableText(member)),
  }));
  return searchText => {
    const words = normalizeSearchText(searchText).split(/\s+/);
    return entries
      .filter(({text}) => words.every(word => text.includes(word)))
      .map(({member}) => member);
  };
}
