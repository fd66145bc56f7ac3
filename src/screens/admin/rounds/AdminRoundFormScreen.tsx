import {StackScreen} from '../../../components/layout/StackScreen';
import {QueryContent} from '../../../components/QueryContent';
import type {StackScreenProps} from '../../../navigation/types';
import {useLatestRound} from '../../../utils/hooks/useAdminRounds';
import {useRound} from '../../../utils/hooks/useRounds';
import {t} from '../../../utils/i18n';
import {FormSkeleton} from '../FormSkeleton';
import {EditRoundForm} from './components/EditRoundForm';
import {NewRoundForm} from './components/NewRoundForm';

const SKELETON = <FormSkeleton fieldCount={7} />;

function NewRoundScreen() {
  return (
    <StackScreen title={t('roundForm.addTitle')}>
      <QueryContent
        query={useLatestRound()}
        skeleton={SKELETON}
        errorTitle={t('rounds.errorTitle')}>
        {latestRound => <NewRoundForm latestRound={latestRound} />}
      </QueryContent>
    </StackScreen>
  );
}

function EditRoundScreen({roundId}: {roundId: string}) {
  return (
    <StackScreen title={t('roundForm.editTitle')}>
      <QueryContent
        query={useRound(roundId)}
        skeleton={SKELETON}
        errorTitle={t('roundDetail.errorTitle')}>
        {round => <EditRoundForm round={round} />}
      </QueryContent>
    </StackScreen>
  );
}

export function AdminRoundFormScreen({
  route,
}: StackScreenProps<'AdminRoundForm'>) {
  const {roundId} = route.params;
  return roundId ? <EditRoundScreen roundId={roundId} /> : <NewRoundScreen />;
}
