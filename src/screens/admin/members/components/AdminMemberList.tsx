import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {RowCardSlice} from '../../../../components/Card';
import {ChipGroup} from '../../../../components/ChipGroup';
import {EmptyState} from '../../../../components/EmptyState';
import {SearchField} from '../../../../components/fields/SearchField';
import {ScreenList} from '../../../../components/layout/ScreenList';
import type {RefreshHandler} from '../../../../components/layout/useRefreshControl';
import {Notice} from '../../../../components/Notice';
import type {AdminMember} from '../../../../services/adminMemberService';
import {createMemberSearch} from '../../../../utils/helpers/memberSearch';
import {
  useListFilter,
  type ListFilter,
} from '../../../../utils/hooks/useListFilter';
import {t} from '../../../../utils/i18n';
import {AdminMemberRow} from './AdminMemberRow';

const FILTERS: ListFilter<
  'active' | 'notSignedIn' | 'inactive',
  AdminMember
>[] = [
  {
    value: 'active',
    label: t('adminMembers.active'),
    isMatch: member => member.status === 'active',
  },
  {
    value: 'notSignedIn',
    label: t('adminMembers.notSignedIn'),
    isMatch: member => member.status === 'active' && !member.lastSignInAt,
  },
  {
    value: 'inactive',
    label: t('adminMembers.inactive'),
    isMatch: member => member.status === 'inactive',
  },
];

interface AdminMemberListProps {
  members: AdminMember[];
  onRefresh: RefreshHandler;
}

export function AdminMemberList({members, onRefresh}: AdminMemberListProps) {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const searchMembers = useMemo(
    () => createMemberSearch(members, ({name, phone}) => `${name} ${phone}`),
    [members],
  );
  const {filteredItems, chipProps} = useListFilter(
    searchMembers(searchText),
    FILTERS,
    'active',
  );

  const emptyState = searchText ? (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('memberSearch.emptyTitle')}
      message={t('adminMembers.noMatchMessage')}
    />
  ) : (
    <EmptyState
      icon="members"
      title={t(`adminMembers.empty.${chipProps.value}.title`)}
      message={t(`adminMembers.empty.${chipProps.value}.message`)}
    />
  );
  const firstRunHint = (
    <View className="mt-3">
      <Notice icon="userAdd" message={t('adminMembers.aloneMessage')} />
    </View>
  );

  return (
    <>
      <View className="gap-3 px-5 pb-3">
        <SearchField
          placeholder={t('adminMembers.searchPlaceholder')}
          value={searchText}
          onChange={setSearchText}
        />
        <ChipGroup
          accessibilityLabel={t('adminMembers.filterLabel')}
          {...chipProps}
        />
      </View>
      <ScreenList
        data={filteredItems}
        keyExtractor={member => member.id}
        scrollResetKey={`${chipProps.value} ${searchText}`}
        onRefresh={onRefresh}
        emptyState={emptyState}
        ListFooterComponent={members.length === 1 ? firstRunHint : null}
        renderItem={({item, index}) => (
          <RowCardSlice index={index} rowCount={filteredItems.length}>
            <AdminMemberRow
              member={item}
              onPress={() =>
                navigation.navigate('AdminMemberForm', {memberId: item.id})
              }
            />
          </RowCardSlice>
        )}
      />
    </>
  );
}
