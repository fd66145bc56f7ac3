import {EmptyState} from '../../../components/EmptyState';
import {CardGap} from '../../../components/layout/CardGap';
import {ScreenList} from '../../../components/layout/ScreenList';
import {StackScreen} from '../../../components/layout/StackScreen';
import {QueryContent} from '../../../components/QueryContent';
import {RoundCardsSkeleton} from '../../../components/RoundSummary';
import type {StackScreenProps} from '../../../navigation/types';
import {isUnplayed} from '../../../utils/helpers/rounds';
import {useUpcomingRounds} from '../../../utils/hooks/useRounds';
import {t} from '../../../utils/i18n';
import {PairingRoundCard} from './components/PairingRoundCard';

export function PairingRoundsScreen({
  navigation,
}: StackScreenProps<'PairingRounds'>) {
  const roundsQuery = useUpcomingRounds();
  return (
    <StackScreen title={t('pairings.title')}>
      <QueryContent
        query={roundsQuery}
        skeleton={<RoundCardsSkeleton />}
        errorTitle={t('rounds.errorTitle')}>
        {rounds => (
          <ScreenList
            data={rounds.filter(isUnplayed)}
            keyExtractor={round => round.id}
            renderItem={({item}) => (
              <PairingRoundCard
                round={item}
                onPress={() =>
                  navigation.navigate('Pairings', {roundId: item.id})
                }
              />
            )}
            ItemSeparatorComponent={CardGap}
            onRefresh={roundsQuery.refetch}
            emptyState={
              <EmptyState
                icon="group"
                title={t('pairings.noRoundsTitle')}
                message={t('pairings.noRoundsMessage')}
                action={{
                  label: t('pairings.scheduleRound'),
                  icon: 'calendarAdd',
                  onPress: () => navigation.navigate('AdminRoundForm', {}),
                }}
              />
            }
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
