import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconLabel} from '../../../components/IconLabel';
import {Notice} from '../../../components/Notice';
import {StatRow} from '../../../components/StatRow';
import type {Round} from '../../../services/types';
import {getRsvpState} from '../../../utils/helpers/rounds';
import {useLeagueClock} from '../../../utils/hooks/useLeague';
import {useProfile} from '../../../utils/hooks/useProfile';
import {useRsvp} from '../../../utils/hooks/useRounds';
import {t} from '../../../utils/i18n';
import {describeDeadline} from '../roundText';
import {RsvpButtons} from './RsvpButtons';

export function RsvpCard({savedRound}: {savedRound: Round}) {
  const {round, sendRsvp} = useRsvp(savedRound);
  const clock = useLeagueClock(round.rsvpDeadline);
  const {isAdmin} = useProfile();
  const rsvpState = getRsvpState(round, clock.now);
  const isOpen = rsvpState === 'open';

  if (rsvpState === 'cancelled') {
    return <Notice tone="danger" message={t('roundDetail.cancelledMessage')} />;
  }
  if (round.status === 'completed') {
    const playedCount = t('rounds.playedCount', {count: round.playedCount});
    return (
      <Notice
        tone={round.hasPlayed ? 'success' : 'neutral'}
        icon="flag"
        message={
          round.hasPlayed
            ? `${t('rounds.played')} · ${playedCount}`
            : playedCount
        }
      />
    );
  }
  return (
    <Card className="gap-3">
      <StatRow
        stats={[
          {label: t('rsvp.counts.in'), count: round.inCount},
          {label: t('rsvp.counts.out'), count: round.outCount},
          {label: t('rsvp.counts.none'), count: round.noResponseCount},
        ]}
      />
      <RsvpButtons round={round} isDisabled={!isOpen} onRespond={sendRsvp} />
      <IconLabel
        icon={isOpen ? 'clock' : 'lock'}
        label={describeDeadline(round, clock)}
        className="justify-center"
      />
      {!isOpen && !isAdmin && (
        <AppText
          variant="caption"
          color="secondary"
          className="-mt-2 text-center">
          {t('rsvp.closedHint')}
        </AppText>
      )}
    </Card>
  );
}
