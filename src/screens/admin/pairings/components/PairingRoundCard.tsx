import {AppText} from '../../../../components/AppText';
import type {BadgeProps} from '../../../../components/Badge';
import {Card} from '../../../../components/Card';
import {
  getRoundStatusBadge,
  RoundSummary,
} from '../../../../components/RoundSummary';
import type {Round} from '../../../../services/types';
import {usePairingDraftStore} from '../../../../store/pairingDraftStore';
import {getRsvpState} from '../../../../utils/helpers/rounds';
import {isPairingDue} from '../../../../utils/helpers/roundTasks';
import {countAssignedPlayers} from '../../../../utils/helpers/teeSheet';
import {useLeagueClock} from '../../../../utils/hooks/useLeague';
import {t} from '../../../../utils/i18n';

function getBadge(round: Round, hasDraft: boolean, now: Date): BadgeProps {
  if (hasDraft) {
    return {label: t('pairings.states.draft'), tone: 'info'};
  }
  if (isPairingDue(round, now)) {
    return {label: t('pairings.states.due'), tone: 'warning'};
  }
  return round.status === 'scheduled' && getRsvpState(round, now) === 'open'
    ? {label: t('pairings.states.open')}
    : getRoundStatusBadge(round);
}

function describePlayers(round: Round): string {
  const inCount = t('pairings.inCount', {count: round.inCount});
  const count = round.inCount - countAssignedPlayers(round);
  return round.status === 'pairings_posted' && count > 0
    ? `${inCount} · ${t('pairings.unassignedCount', {count})}`
    : inCount;
}

interface PairingRoundCardProps {
  round: Round;
  onPress: () => void;
}

export function PairingRoundCard({round, onPress}: PairingRoundCardProps) {
  const {now} = useLeagueClock(round.rsvpDeadline);
  const hasDraft = usePairingDraftStore(
    state => state.draftsByRoundId[round.id] !== undefined,
  );
  return (
    <Card>
      <RoundSummary
        round={round}
        detail={
          <AppText variant="caption" color="secondary">
            {describePlayers(round)}
          </AppText>
        }
        badge={getBadge(round, hasDraft, now)}
        onPress={onPress}
      />
    </Card>
  );
}
