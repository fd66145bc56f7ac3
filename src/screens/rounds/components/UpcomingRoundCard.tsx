import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {
  getRoundStatusBadge,
  RoundSummary,
} from '../../../components/RoundSummary';
import type {Round} from '../../../services/types';
import {getRsvpState, isUnplayed} from '../../../utils/helpers/rounds';
import {useLeagueClock} from '../../../utils/hooks/useLeague';
import {useRsvp} from '../../../utils/hooks/useRounds';
import {describeDeadline} from '../roundText';
import {RsvpButtons} from './RsvpButtons';

const NEAR_DEADLINE_MS = 7 * 24 * 60 * 60 * 1000;

interface UpcomingRoundCardProps {
  savedRound: Round;
  onPress: () => void;
}

export function UpcomingRoundCard({
  savedRound,
  onPress,
}: UpcomingRoundCardProps) {
  const {round, sendRsvp} = useRsvp(savedRound);
  const clock = useLeagueClock(round.rsvpDeadline);
  const isRsvpOpen = getRsvpState(round, clock.now) === 'open';
  const isReplyDue =
    isRsvpOpen &&
    round.myRsvp === null &&
    Date.parse(round.rsvpDeadline) - clock.now.getTime() < NEAR_DEADLINE_MS;

  const deadline = (
    <AppText
      variant={isReplyDue ? 'label' : 'caption'}
      color={isReplyDue ? 'warning' : 'secondary'}>
      {describeDeadline(round, clock)}
    </AppText>
  );

  return (
    <Card className="gap-3">
      <RoundSummary
        round={round}
        onPress={onPress}
        detail={isUnplayed(round) && deadline}
        badge={
          round.status === 'scheduled' ? undefined : getRoundStatusBadge(round)
        }
      />
      {isUnplayed(round) && (
        <RsvpButtons
          round={round}
          isDisabled={!isRsvpOpen}
          onRespond={sendRsvp}
        />
      )}
    </Card>
  );
}
