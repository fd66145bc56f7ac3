import {StackScreen} from '../../../components/layout/StackScreen';
import {QueryContent} from '../../../components/QueryContent';
import {RoundCardsSkeleton} from '../../../components/RoundSummary';
import {RowListSkeleton, Skeleton} from '../../../components/Skeleton';
import type {StackScreenProps} from '../../../navigation/types';
import {useRound} from '../../../utils/hooks/useRounds';
import {t} from '../../../utils/i18n';
import {RoundRsvpList} from './components/RoundRsvpList';

const SKELETON = (
  <>
    <RoundCardsSkeleton cardCount={1} />
    <Skeleton className="h-40 rounded-card" />
    <RowListSkeleton />
  </>
);

export function AdminRoundScreen({route}: StackScreenProps<'AdminRound'>) {
  const roundQuery = useRound(route.params.roundId);
  return (
    <StackScreen title={t('roundDetail.manage')}>
      <QueryContent
        query={roundQuery}
        skeleton={SKELETON}
        errorTitle={t('roundDetail.errorTitle')}>
        {round => (
          <RoundRsvpList round={round} onRefreshRound={roundQuery.refetch} />
        )}
      </QueryContent>
    </StackScreen>
  );
}
