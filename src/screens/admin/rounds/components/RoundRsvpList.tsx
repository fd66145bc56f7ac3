import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {RowCardSlice} from '../../../../components/Card';
import {ChipGroup} from '../../../../components/ChipGroup';
import {SearchField} from '../../../../components/fields/SearchField';
import {ScreenList} from '../../../../components/layout/ScreenList';
import type {RefreshHandler} from '../../../../components/layout/useRefreshControl';
import {SectionHeader} from '../../../../components/SectionHeader';
import type {Round, Schemas} from '../../../../services/types';
import {createMemberSearch} from '../../../../utils/helpers/memberSearch';
import {useRoundRsvps} from '../../../../utils/hooks/useAdminRounds';
import {
  useListFilter,
  type ListFilter,
} from '../../../../utils/hooks/useListFilter';
import {t} from '../../../../utils/i18n';
import {MemberRsvpRow} from './MemberRsvpRow';
import {MemberRsvpSheet} from './MemberRsvpSheet';
import {RoundOverview} from './RoundOverview';
import {RsvpListPlaceholder} from './RsvpListPlaceholder';

type MemberRsvp = Schemas['MemberRsvp'];

const FILTERS: ListFilter<string, MemberRsvp>[] = [
  {value: 'all', label: t('adminRounds.everyone'), isMatch: () => true},
  ...(['in', 'out', 'none'] as const).map(value => ({
    value,
    label: t(`rsvp.counts.${value}`),
    isMatch: ({response}: MemberRsvp) => (response ?? 'none') === value,
  })),
];

function createRsvpSearch(
  rsvps: MemberRsvp[],
): (searchText: string) => MemberRsvp[] {
  const searchMembers = createMemberSearch(
    rsvps.map(rsvp => ({...rsvp.member, rsvp})),
  );
  return searchText => searchMembers(searchText).map(({rsvp}) => rsvp);
}

interface RoundRsvpListProps {
  round: Round;
  onRefreshRound: RefreshHandler;
}

/** Every member's RSVP under the round's overview, which gives way to a search's results. */
export function RoundRsvpList({round, onRefreshRound}: RoundRsvpListProps) {
  const rsvpsQuery = useRoundRsvps(round.id);
  const [searchText, setSearchText] = useState('');
  const [selectedRsvp, setSelectedRsvp] = useState<MemberRsvp>();
  const searchRsvps = useMemo(
    () => createRsvpSearch(rsvpsQuery.data ?? []),
    [rsvpsQuery.data],
  );
  const {filteredItems, chipProps} = useListFilter(
    searchRsvps(searchText),
    FILTERS,
    'all',
  );
  const isSearching = searchText !== '';
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  const header = (
    <View className="gap-3 pb-3">
      {!isSearching && !isKeyboardVisible && <RoundOverview round={round} />}
      <SectionHeader title={t('adminRounds.rsvps')} />
      {rsvpsQuery.data && (
        <>
          <SearchField
            placeholder={t('memberSearch.placeholder')}
            value={searchText}
            onChange={setSearchText}
          />
          <ChipGroup
            accessibilityLabel={t('adminRounds.filterLabel')}
            {...chipProps}
          />
        </>
      )}
      {filteredItems.length === 0 && (
        <RsvpListPlaceholder
          rsvpsQuery={rsvpsQuery}
          isSearching={isSearching}
        />
      )}
    </View>
  );

  return (
    <>
      <ScreenList
        data={filteredItems}
        keyExtractor={({member}) => member.id}
        scrollResetKey={searchText}
        automaticallyAdjustKeyboardInsets
        onRefresh={() => Promise.all([onRefreshRound(), rsvpsQuery.refetch()])}
        ListHeaderComponent={header}
        renderItem={({item, index}) => (
          <RowCardSlice index={index} rowCount={filteredItems.length}>
            <MemberRsvpRow
              round={round}
              rsvp={item}
              onPress={() => setSelectedRsvp(item)}
            />
          </RowCardSlice>
        )}
      />
      {selectedRsvp && (
        <MemberRsvpSheet
          round={round}
          rsvp={selectedRsvp}
          onClose={() => setSelectedRsvp(undefined)}
        />
      )}
    </>
  );
}
