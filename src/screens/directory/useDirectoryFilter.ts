import {useMemo, useState} from 'react';
import type {DirectoryEntry, Industry} from '../../services/types';
import {listMemberIndustries} from '../../utils/helpers/directory';
import {createMemberSearch} from '../../utils/helpers/memberSearch';

/** Filters `entries` by a search text and an industry. A null industry matches all. */
export function useDirectoryFilter(entries: DirectoryEntry[] | undefined) {
  const [searchText, setSearchText] = useState('');
  const [selectedIndustry, setIndustry] = useState<Industry | null>(null);
  const {industries, searchMembers} = useMemo(
    () => ({
      industries: listMemberIndustries(entries ?? []),
      searchMembers: createMemberSearch(entries ?? []),
    }),
    [entries],
  );
  // A refetch can remove the last member of the selected industry, and its chip.
  const industry = industries.find(value => value === selectedIndustry) ?? null;
  const matches = useMemo(
    () =>
      searchMembers(searchText).filter(
        entry => industry === null || entry.industry === industry,
      ),
    [industry, searchMembers, searchText],
  );
  return {
    searchText,
    setSearchText,
    industries,
    industry,
    setIndustry,
    matches,
  };
}

export type DirectoryFilter = ReturnType<typeof useDirectoryFilter>;
