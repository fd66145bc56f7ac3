import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CardGap} from '../../components/layout/CardGap';
import {ScreenList} from '../../components/layout/ScreenList';
import {TabScreen} from '../../components/layout/TabScreen';
import {QueryContent} from '../../components/QueryContent';
import {SectionHeader} from '../../components/SectionHeader';
import type {TabScreenProps} from '../../navigation/types';
import type {Round} from '../../services/types';
import {getLeagueDate} from '../../utils/helpers/leagueTime';
import {splitUpcomingRounds} from '../../utils/helpers/rounds';
import {useLeagueClock} from '../../utils/hooks/useLeague';
import {useUpcomingRounds} from '../../utils/hooks/useRounds';
import {t} from '../../utils/i18n';
import {NextRoundCard} from './components/NextRoundCard';
import {NoRoundsCard} from './components/NoRoundsCard';
import {ProfileHintCard} from './components/ProfileHintCard';
import {RoundsSkeleton} from './components/RoundsSkeleton';
import {UpcomingRoundCard} from './components/UpcomingRoundCard';

export function RoundsScreen({navigation}: TabScreenProps<'Rounds'>) {
  const roundsQuery = useUpcomingRounds();
  const {now, timeZone} = useLeagueClock();
  const {nextRound, otherRounds} = splitUpcomingRounds(
    roundsQuery.data ?? [],
    getLeagueDate(now, timeZone),
  );
  const openRound = (round: Round) =>
    navigation.navigate('RoundDetail', {roundId: round.id});

  const header = (
    <View className="gap-3 pb-3">
      {nextRound ? (
        <NextRoundCard
          key={nextRound.id}
          savedRound={nextRound}
          onPress={() => openRound(nextRound)}
        />
      ) : (
        <NoRoundsCard />
      )}
      <ProfileHintCard />
      {(nextRound || otherRounds.length > 0) && (
        <SectionHeader
          title={t('rounds.upcoming')}
          action={{
            label: t('rounds.pastRounds'),
            onPress: () => navigation.navigate('PastRounds'),
          }}
        />
      )}
      {nextRound && otherRounds.length === 0 && (
        <Card>
          <AppText color="secondary">{t('rounds.noOtherRounds')}</AppText>
        </Card>
      )}
    </View>
  );

  return (
    <TabScreen title={t('tabs.rounds')}>
      <QueryContent
        query={roundsQuery}
        skeleton={<RoundsSkeleton />}
        errorTitle={t('rounds.errorTitle')}>
        {() => (
          <ScreenList
            data={otherRounds}
            keyExtractor={round => round.id}
            // The key stops a recycled card from showing the previous round's pending RSVP.
            renderItem={({item}) => (
              <UpcomingRoundCard
                key={item.id}
                savedRound={item}
                onPress={() => openRound(item)}
              />
            )}
            ItemSeparatorComponent={CardGap}
            ListHeaderComponent={header}
            onRefresh={roundsQuery.refetch}
          />
        )}
      </QueryContent>
    </TabScreen>
  );
}
