import {AppText} from '../../components/AppText';
import type {BadgeProps} from '../../components/Badge';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {CardGap} from '../../components/layout/CardGap';
import {
  loadNextPage,
  NextPageFooter,
} from '../../components/layout/NextPageFooter';
import {ScreenList} from '../../components/layout/ScreenList';
import {StackScreen} from '../../components/layout/StackScreen';
import {QueryContent} from '../../components/QueryContent';
import {
  getRoundStatusBadge,
  RoundCardsSkeleton,
  RoundSummary,
} from '../../components/RoundSummary';
import type {StackScreenProps} from '../../navigation/types';
import type {Round} from '../../services/types';
import {usePastRounds} from '../../utils/hooks/useRounds';
import {t} from '../../utils/i18n';

function getBadge(round: Round): BadgeProps | undefined {
  if (round.hasPlayed) {
    return {label: t('rounds.played'), tone: 'success', icon: 'check'};
  }
  return round.status === 'cancelled' ? getRoundStatusBadge(round) : undefined;
}

export function PastRoundsScreen({navigation}: StackScreenProps<'PastRounds'>) {
  const roundsQuery = usePastRounds();

  function renderRound(round: Round) {
    const playedCount = round.status === 'completed' && (
      <AppText variant="caption" color="secondary">
        {t('rounds.playedCount', {count: round.playedCount})}
      </AppText>
    );
    return (
      <Card>
        <RoundSummary
          round={round}
          detail={playedCount}
          badge={getBadge(round)}
          onPress={() =>
            navigation.navigate('RoundDetail', {roundId: round.id})
          }
        />
      </Card>
    );
  }

  return (
    <StackScreen title={t('rounds.pastRounds')}>
      <QueryContent
        query={roundsQuery}
        skeleton={<RoundCardsSkeleton />}
        errorTitle={t('rounds.pastErrorTitle')}>
        {rounds => (
          <ScreenList
            data={rounds}
            keyExtractor={round => round.id}
            renderItem={({item}) => renderRound(item)}
            ItemSeparatorComponent={CardGap}
            ListFooterComponent={<NextPageFooter query={roundsQuery} />}
            onEndReached={() => loadNextPage(roundsQuery)}
            onRefresh={roundsQuery.refetch}
            emptyState={
              <EmptyState
                icon="flag"
                title={t('rounds.pastEmptyTitle')}
                message={t('rounds.pastEmptyMessage')}
              />
            }
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
