import type {Round} from '../../services/types';
import {getRsvpState, isUnplayed} from './rounds';

function hasTeeTimePassed(round: Round, now: Date): boolean {
  return Date.parse(round.teeTime) <= now.getTime();
}

/** True from the RSVP deadline to the tee time of a round with players and no posted groups. */
export function isPairingDue(round: Round, now: Date): boolean {
  return (
    round.status === 'scheduled' &&
    round.inCount > 0 &&
    getRsvpState(round, now) === 'closed' &&
    !hasTeeTimePassed(round, now)
  );
}

export function acceptsAttendance(round: Round, now: Date): boolean {
  return round.status !== 'cancelled' && hasTeeTimePassed(round, now);
}

export function isAttendanceDue(round: Round, now: Date): boolean {
  return isUnplayed(round) && hasTeeTimePassed(round, now);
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
