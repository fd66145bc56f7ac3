import type {BadgeProps} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {CardGap} from '../../../components/layout/CardGap';
import {
  loadNextPage,
  NextPageFooter,
} from '../../../components/layout/NextPageFooter';
import {ScreenList} from '../../../components/layout/ScreenList';
import {StackScreen} from '../../../components/layout/StackScreen';
import {QueryContent} from '../../../components/QueryContent';
import {
  RoundCardsSkeleton,
  RoundSummary,
} from '../../../components/RoundSummary';
import type {StackScreenProps} from '../../../navigation/types';
import type {Round} from '../../../services/types';
import {combineQueries} from '../../../utils/helpers/combineQueries';
import {listStartedRounds} from '../../../utils/helpers/roundTasks';
import {useLeagueClock} from '../../../utils/hooks/useLeague';
import {usePastRounds, useUpcomingRounds} from '../../../utils/hooks/useRounds';
import {t} from '../../../utils/i18n';

function getBadge({status, playedCount}: Round): BadgeProps {
  return status === 'completed'
    ? {
        label: t('attendance.states.saved', {count: playedCount}),
        tone: 'success',
      }
    : {label: t('attendance.states.due'), tone: 'warning'};
}

export function AttendanceRoundsScreen({
  navigation,
}: StackScreenProps<'AttendanceRounds'>) {
  const {now} = useLeagueClock();
  const pastQuery = usePastRounds();
  const query = combineQueries(useUpcomingRounds(), pastQuery);
  return (
    <StackScreen title={t('attendance.title')}>
      <QueryContent
        query={query}
        skeleton={<RoundCardsSkeleton />}
        errorTitle={t('rounds.errorTitle')}>
        {([upcomingRounds, pastRounds]) => (
          <ScreenList
            data={listStartedRounds(upcomingRounds, pastRounds, now)}
            keyExtractor={round => round.id}
            renderItem={({item}) => (
              <Card>
                <RoundSummary
                  round={item}
                  badge={getBadge(item)}
                  onPress={() =>
                    navigation.navigate('Attendance', {roundId: item.id})
                  }
                />
              </Card>
            )}
            ItemSeparatorComponent={CardGap}
            ListFooterComponent={<NextPageFooter query={pastQuery} />}
            onEndReached={() => loadNextPage(pastQuery)}
            onRefresh={query.refetch}
            emptyState={
              !pastQuery.hasNextPage && (
                <EmptyState
                  icon="checklist"
                  title={t('attendance.noRoundsTitle')}
                  message={t('attendance.noRoundsMessage')}
                />
              )
            }
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
