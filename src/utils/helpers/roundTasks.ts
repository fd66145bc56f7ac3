import type {Round} from '../../services/types';
import {isPast} from './leagueTime';
import {getRsvpState, isUnplayed} from './rounds';

/** True from the RSVP deadline to the tee time of a round with players and no posted groups. */
export function isPairingDue(round: Round, now: Date): boolean {
  return (
    round.status === 'scheduled' &&
    round.inCount > 0 &&
    getRsvpState(round, now) === 'closed' &&
    !isPast(round.teeTime, now)
  );
}

export function acceptsAttendance(round: Round, now: Date): boolean {
  return round.status !== 'cancelled' && isPast(round.teeTime, now);
}

export function isAttendanceDue(round: Round, now: Date): boolean {
  return isUnplayed(round) && isPast(round.teeTime, now);
}

/** Returns the rounds that accept attendance, latest first, each once. */
export function listStartedRounds(
  upcomingRounds: Round[],
  pastRounds: Round[],
  now: Date,
): Round[] {
  // After league midnight, a cached upcoming list still holds the round that is now past.
  const roundsById = new Map(
    [...upcomingRounds, ...pastRounds].map(round => [round.id, round]),
  );
  return [...roundsById.values()]
    .filter(round => acceptsAttendance(round, now))
    .sort(
      (first, second) => Date.parse(second.teeTime) - Date.parse(first.teeTime),
    );
}
