import type {Group, Round} from '../../services/types';
import {
  countDaysUntil,
  formatRelativeInstant,
  formatTime,
  type LeagueClock,
} from '../../utils/helpers/leagueTime';
import {getRsvpState} from '../../utils/helpers/rounds';
import {t} from '../../utils/i18n';

export function describeDaysUntil(round: Round, clock: LeagueClock): string {
  const count = countDaysUntil(round.date, clock);
  return (
    [t('time.today'), t('time.tomorrow')][count] ?? t('time.inDays', {count})
  );
}

/** Returns "RSVP by tomorrow, 5:00 PM" while RSVPs are open, and "RSVP closed" otherwise. */
export function describeDeadline(round: Round, clock: LeagueClock): string {
  if (getRsvpState(round, clock.now) !== 'open') {
    return t('rsvp.closed');
  }
  return t('rsvp.deadline', {
    deadline: formatRelativeInstant(round.rsvpDeadline, clock),
  });
}

/** Appends the group's start time, if it has one, to `title`. */
export function appendStartTime(
  title: string,
  group: Group,
  timeZone: string,
): string {
  return group.startTime
    ? `${title} · ${formatTime(group.startTime, timeZone)}`
    : title;
}

/** Explains why I have no group in `round`. */
export function describeMissingGroup(round: Round): string {
  if (round.status === 'scheduled') {
    return t('groups.notPosted');
  }
  if (round.status === 'completed') {
    return t('groups.wasNotAssigned');
  }
  return round.myRsvp === 'in'
    ? t('groups.notAssigned')
    : t('groups.notPlaying');
}
