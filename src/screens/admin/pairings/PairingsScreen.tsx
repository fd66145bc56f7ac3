import type {ComponentProps} from 'react';
import {EmptyState} from '../../../components/EmptyState';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {StackScreen} from '../../../components/layout/StackScreen';
import {QueryContent} from '../../../components/QueryContent';
import type {StackScreenProps} from '../../../navigation/types';
import type {Round} from '../../../services/types';
import {combineQueries} from '../../../utils/helpers/combineQueries';
import {collectPlayers} from '../../../utils/helpers/pairingDraft';
import {isUnplayed} from '../../../utils/helpers/rounds';
import {useRoundRsvps} from '../../../utils/hooks/useAdminRounds';
import {useRound} from '../../../utils/hooks/useRounds';
import {t} from '../../../utils/i18n';
import {appendRoundDate} from '../../../utils/helpers/roundTitle';
import {DiscardDraftButton} from './components/DiscardDraftButton';
import {PairingEditor} from './components/PairingEditor';
import {PairingsSkeleton} from './components/PairingsSkeleton';

export function PairingsScreen({
  navigation,
  route,
}: StackScreenProps<'Pairings'>) {
  const {roundId} = route.params;
  const roundQuery = useRound(roundId);
  const query = combineQueries(roundQuery, useRoundRsvps(roundId));

  function getEmptyState({status}: Round): ComponentProps<typeof EmptyState> {
    if (status === 'cancelled') {
      return {
        icon: 'calendarDenied',
        tone: 'danger',
        title: t('pairings.cancelledTitle'),
        message: t('pairings.cancelledMessage'),
      };
    }
    if (status === 'completed') {
      return {
        icon: 'flag',
        title: t('pairings.completedTitle'),
        message: t('pairings.completedMessage'),
        action: {
          label: t('groups.allGroups'),
          onPress: () => navigation.navigate('AllGroups', {roundId}),
        },
      };
    }
    return {
      icon: 'group',
      title: t('pairings.noPlayersTitle'),
      message: t('pairings.noPlayersMessage'),
      action: {
        label: t('pairings.setRsvps'),
        onPress: () =>
          navigation.navigate('AdminRound', {roundId}, {pop: true}),
      },
    };
  }

  return (
    <StackScreen
      title={appendRoundDate(t('pairings.title'), roundQuery.data)}
      action={<DiscardDraftButton roundId={roundId} />}>
      <QueryContent
        query={query}
        skeleton={<PairingsSkeleton />}
        errorTitle={t('pairings.errorTitle')}>
        {([round, rsvps]) => {
          const players = collectPlayers(round, rsvps);
          return isUnplayed(round) && players.size > 0 ? (
            <PairingEditor
              round={round}
              players={players}
              onRefresh={query.refetch}
            />
          ) : (
            <ScreenScrollView onRefresh={query.refetch}>
              <EmptyState {...getEmptyState(round)} />
            </ScreenScrollView>
          );
        }}
      </QueryContent>
    </StackScreen>
  );
}
