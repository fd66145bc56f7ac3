import {useMemo, useState} from 'react';
import {Modal, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {MemberSummary} from '../services/types';
import {describeBusiness} from '../utils/helpers/memberDisplay';
import {createMemberSearch} from '../utils/helpers/memberSearch';
import {t} from '../utils/i18n';
import {RowCardSlice} from './Card';
import {EmptyState} from './EmptyState';
import {SearchField} from './fields/SearchField';
import {IconButton} from './IconButton';
import {ContentInsetsContext} from './layout/insets';
import {ScreenList} from './layout/ScreenList';
import {TitleBar} from './layout/TitleBar';
import {QueryContent, type Loadable} from './QueryContent';
import {MemberRow} from './Row';
import {RowListSkeleton} from './Skeleton';

interface MemberPickerProps {
  title: string;
  membersQuery: Loadable<MemberSummary[]>;
  onSelect: (member: MemberSummary) => void;
  onClose: () => void;
}

/** A full-screen searchable list that is open while it is mounted. */
export function MemberPicker({
  title,
  membersQuery,
  onSelect,
  onClose,
}: MemberPickerProps) {
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const searchMembers = useMemo(
    () => createMemberSearch(membersQuery.data ?? []),
    [membersQuery.data],
  );
  const matches = searchMembers(searchText);

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <View className="flex-1 bg-background" style={{paddingTop: insets.top}}>
        <TitleBar
          title={title}
          leading={
            <IconButton
              icon="back"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          }
        />
        <View className="px-5 pb-3">
          <SearchField
            placeholder={t('memberSearch.placeholder')}
            value={searchText}
            onChange={setSearchText}
          />
        </View>
        {/* The picker covers the footer or tab bar of the screen that opened it. */}
        <ContentInsetsContext value={{}}>
          <QueryContent
            query={membersQuery}
            skeleton={<RowListSkeleton />}
            errorTitle={t('memberSearch.errorTitle')}>
            {() => (
              <ScreenList
                data={matches}
                scrollResetKey={searchText}
                keyExtractor={member => member.id}
                onRefresh={membersQuery.refetch}
                renderItem={({item, index}) => (
                  <RowCardSlice index={index} rowCount={matches.length}>
                    <MemberRow
                      member={item}
                      subtitle={describeBusiness(item)}
                      hasChevron={false}
                      onPress={() => onSelect(item)}
                    />
                  </RowCardSlice>
                )}
                emptyState={
                  <EmptyState
                    icon="search"
                    tone="neutral"
                    title={t('memberSearch.emptyTitle')}
                    message={
                      searchText
                        ? t('memberSearch.noMatchMessage')
                        : t('memberSearch.noMembersMessage')
                    }
                  />
                }
              />
            )}
          </QueryContent>
        </ContentInsetsContext>
      </View>
    </Modal>
  );
}
