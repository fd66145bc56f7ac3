import {useMemo} from 'react';
import {AppText} from '../../components/AppText';
import {RowCardSlice} from '../../components/Card';
import {ChipGroup} from '../../components/ChipGroup';
import {SearchField} from '../../components/fields/SearchField';
import {ScreenList} from '../../components/layout/ScreenList';
import {TabScreen} from '../../components/layout/TabScreen';
import {QueryContent} from '../../components/QueryContent';
import {getIndustryLabel} from '../../utils/helpers/memberDisplay';
import {useDirectory} from '../../utils/hooks/useDirectory';
import {t} from '../../utils/i18n';
import {DirectoryEmptyState} from './components/DirectoryEmptyState';
import {DirectoryRow} from './components/DirectoryRow';
import {DirectorySkeleton} from './components/DirectorySkeletons';
import {useDirectoryFilter} from './useDirectoryFilter';

export function DirectoryScreen() {
  const directoryQuery = useDirectory();
  const filter = useDirectoryFilter(directoryQuery.data);
  const {searchText, industries, industry, setIndustry, matches} = filter;

  // Memoized, so a keystroke does not render the chips.
  const industryChips = useMemo(
    () => (
      <ChipGroup
        accessibilityLabel={t('directory.industryFilter')}
        options={[
          {value: null, label: t('directory.allIndustries')},
          ...industries.map(value => ({value, label: getIndustryLabel(value)})),
        ]}
        value={industry}
        onChange={setIndustry}
      />
    ),
    [industries, industry, setIndustry],
  );

  const controls = Boolean(directoryQuery.data?.length) && (
    <>
      <SearchField
        placeholder={t('memberSearch.placeholder')}
        value={searchText}
        onChange={filter.setSearchText}
      />
      {industryChips}
    </>
  );

  return (
    <TabScreen title={t('tabs.directory')} controls={controls}>
      <QueryContent
        query={directoryQuery}
        skeleton={<DirectorySkeleton />}
        errorTitle={t('directory.errorTitle')}>
        {() => (
          <ScreenList
            data={matches}
            scrollResetKey={`${industry} ${searchText}`}
            keyExtractor={entry => entry.id}
            renderItem={({item, index}) => (
              <RowCardSlice index={index} rowCount={matches.length}>
                <DirectoryRow entry={item} />
              </RowCardSlice>
            )}
            ListHeaderComponent={
              <AppText
                aria-live="polite"
                variant="label"
                color="secondary"
                className="px-1 pb-2">
                {t('directory.memberCount', {count: matches.length})}
              </AppText>
            }
            onRefresh={directoryQuery.refetch}
            emptyState={<DirectoryEmptyState filter={filter} />}
          />
        )}
      </QueryContent>
    </TabScreen>
  );
}
