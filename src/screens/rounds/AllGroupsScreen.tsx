import {View} from 'react-native';
import {RowCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {CardGap} from '../../components/layout/CardGap';
import {ScreenBody} from '../../components/layout/ScreenBody';
import {ScreenList} from '../../components/layout/ScreenList';
import {StackScreen} from '../../components/layout/StackScreen';
import {QueryContent} from '../../components/QueryContent';
import {SectionHeader} from '../../components/SectionHeader';
import {RowListSkeleton} from '../../components/Skeleton';
import type {StackScreenProps} from '../../navigation/types';
import type {Group, Round} from '../../services/types';
import {appendRoundDate} from '../../utils/helpers/roundTitle';
import {findMemberGroup, isUnplayed} from '../../utils/helpers/rounds';
import {useLeague} from '../../utils/hooks/useLeague';
import {useProfile} from '../../utils/hooks/useProfile';
import {useRound} from '../../utils/hooks/useRounds';
import {t} from '../../utils/i18n';
import {ShareTeeSheetButton} from '../admin/pairings/ShareTeeSheetButton';
import {GroupMemberRow} from './components/GroupMemberRow';
import {appendStartTime} from './roundText';

function GroupSection({round, group}: {round: Round; group: Group}) {
  const {timeZone} = useLeague();
  const isMyGroup = findMemberGroup(round, useProfile().id) === group;
  return (
    <View className="gap-3">
      <SectionHeader
        title={appendStartTime(
          t('groups.number', {number: group.number}),
          group,
          timeZone,
        )}
      />
      <RowCard>
        {group.members.map(member => (
          <GroupMemberRow
            key={member.id}
            member={member}
            isUpcomingPartner={isMyGroup && isUnplayed(round)}
          />
        ))}
      </RowCard>
    </View>
  );
}

export function AllGroupsScreen({route}: StackScreenProps<'AllGroups'>) {
  const roundQuery = useRound(route.params.roundId);
  const {isAdmin} = useProfile();
  return (
    <StackScreen
      title={appendRoundDate(t('groups.allGroups'), roundQuery.data)}>
      <QueryContent
        query={roundQuery}
        skeleton={<RowListSkeleton />}
        errorTitle={t('roundDetail.errorTitle')}>
        {round => (
          <ScreenBody
            footer={
              isAdmin &&
              round.groups.length > 0 && <ShareTeeSheetButton round={round} />
            }>
            <ScreenList
              data={round.groups}
              keyExtractor={group => String(group.number)}
              renderItem={({item}) => (
                <GroupSection round={round} group={item} />
              )}
              ItemSeparatorComponent={CardGap}
              onRefresh={roundQuery.refetch}
              emptyState={
                <EmptyState
                  icon="group"
                  title={t('groups.notPosted')}
                  message={t('groups.emptyMessage')}
                />
              }
            />
          </ScreenBody>
        )}
      </QueryContent>
    </StackScreen>
  );
}
