import {AppText} from '../../../../components/AppText';
import {Card} from '../../../../components/Card';
import {
  getRoundStatusBadge,
  RoundSummary,
} from '../../../../components/RoundSummary';
import type {Round} from '../../../../services/types';
import {t} from '../../../../utils/i18n';

function describeTurnout({
  status,
  inCount,
  outCount,
  noResponseCount,
  playedCount,
}: Round): string {
  return status === 'completed'
    ? t('rounds.playedCount', {count: playedCount})
    : t('adminRounds.rsvpCounts', {inCount, outCount, noResponseCount});
}

interface AdminRoundCardProps {
  round: Round;
  /** Replaces the RSVP or attendance counts. */
  detail?: string;
  onPress: () => void;
}

export function AdminRoundCard({
  round,
  detail = describeTurnout(round),
  onPress,
}: AdminRoundCardProps) {
  return (
    <Card>
      <RoundSummary
        round={round}
        onPress={onPress}
        badge={
          round.status === 'scheduled' ? undefined : getRoundStatusBadge(round)
        }
        detail={
          round.status !== 'cancelled' && (
            <AppText variant="caption" color="secondary">
              {detail}
            </AppText>
          )
        }
      />
    </Card>
  );
}
