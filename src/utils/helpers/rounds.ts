import type {Group, Round, RsvpResponse} from '../../services/types';
import {t} from '../i18n';
import {isPast} from './leagueTime';

export type RsvpState = 'open' | 'closed' | 'cancelled';

export function isUnplayed(round: Round): boolean {
  return round.status === 'scheduled' || round.status === 'pairings_posted';
}

export function getRsvpState(round: Round, now: Date): RsvpState {
  if (round.status === 'cancelled') {
    return 'cancelled';
  }
  return isUnplayed(round) && !isPast(round.rsvpDeadline, now)
    ? 'open'
    : 'closed';
}

export function findMemberGroup(
  round: Round,
  memberId: string,
): Group | undefined {
  return round.groups.find(group =>
    group.members.some(member => member.id === memberId),
  );
}

/** The label of an "other" format is its note, if it has one. */
export function getFormatLabel({
  format,
  formatNote,
}: Pick<Round, 'format' | 'formatNote'>): string {
  return format === 'other' && formatNote ? formatNote : t(`formats.${format}`);
}

const COUNT_FIELDS = {
  in: 'inCount',
  out: 'outCount',
  none: 'noResponseCount',
} as const;

/** Returns `round` as it will be once the server has accepted my `response`. */
export function applyRsvp(round: Round, response: RsvpResponse): Round {
  const updatedRound = {...round, myRsvp: response};
  updatedRound[COUNT_FIELDS[round.myRsvp ?? 'none']] -= 1;
  updatedRound[COUNT_FIELDS[response]] += 1;
  return updatedRound;
}

/** Picks the hero round. A cached list may hold rounds from before `today`, which are dropped. */
export function splitUpcomingRounds(
  rounds: Round[],
  today: string,
): {nextRound: Round | undefined; otherRounds: Round[]} {
  const upcomingRounds = rounds.filter(round => round.date >= today);
  const nextRound = upcomingRounds.find(isUnplayed);
  return {
    nextRound,
    otherRounds: upcomingRounds.filter(round => round !== nextRound),
  };
}
