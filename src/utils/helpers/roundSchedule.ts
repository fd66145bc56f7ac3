import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import type {Round} from '../../services/types';
import {
  countDaysUntil,
  getLeagueDate,
  isPast,
  type Instant,
  type LeagueClock,
} from './leagueTime';

export type RoundSchedule = Pick<Round, 'teeTime' | 'rsvpDeadline'>;

const DAYS_PER_WEEK = 7;
const DEFAULT_TEE_TIME = '15:30';
const DEFAULT_DEADLINE_TIME = '17:00';
const DEFAULT_DEADLINE_LEAD_DAYS = 2;

function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** `date` is `YYYY-MM-DD` and `time` is `HH:mm`, both in `timeZone`. Returns a UTC ISO string. */
function buildInstant(date: string, time: string, timeZone: string): string {
  return fromZonedTime(`${date}T${time}`, timeZone).toISOString();
}

function getClockTime(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'HH:mm');
}

/** Joins the league date of `dateSource` and the league hour and minute of `timeSource`. */
export function combineDateAndTime(
  dateSource: Instant,
  timeSource: Instant,
  timeZone: string,
): string {
  return buildInstant(
    getLeagueDate(dateSource, timeZone),
    getClockTime(timeSource, timeZone),
    timeZone,
  );
}

/** Keeps the league clock time across daylight saving changes. */
function addLeagueDays(
  instant: Instant,
  dayCount: number,
  timeZone: string,
): string {
  return buildInstant(
    addCalendarDays(getLeagueDate(instant, timeZone), dayCount),
    getClockTime(instant, timeZone),
    timeZone,
  );
}

export function isDeadlineAfterTeeTime({
  teeTime,
  rsvpDeadline,
}: RoundSchedule): boolean {
  return Date.parse(rsvpDeadline) > Date.parse(teeTime);
}

/** Moves the deadline of `original` by as many days as its tee time, but never past `teeTime`. */
function shiftDeadline(
  original: RoundSchedule,
  teeTime: string,
  clock: LeagueClock,
): string {
  const {timeZone} = clock;
  const dayCount =
    countDaysUntil(getLeagueDate(teeTime, timeZone), clock) -
    countDaysUntil(getLeagueDate(original.teeTime, timeZone), clock);
  const rsvpDeadline = addLeagueDays(original.rsvpDeadline, dayCount, timeZone);
  return isDeadlineAfterTeeTime({teeTime, rsvpDeadline})
    ? teeTime
    : rsvpDeadline;
}

/** The deadline for a moved `teeTime`. RSVPs that were open stay open until the tee time. */
export function getFollowingDeadline(
  original: RoundSchedule,
  teeTime: string,
  clock: LeagueClock,
): string {
  const rsvpDeadline = shiftDeadline(original, teeTime, clock);
  const wouldCloseRsvps =
    !isPast(original.rsvpDeadline, clock.now) &&
    isPast(rsvpDeadline, clock.now) &&
    !isPast(teeTime, clock.now);
  return wouldCloseRsvps ? teeTime : rsvpDeadline;
}

/** The first week after `latestRound` whose RSVPs would be open, or else a week from today. */
export function suggestSchedule(
  latestRound: RoundSchedule | null,
  clock: LeagueClock,
): RoundSchedule {
  const {now, timeZone} = clock;
  if (!latestRound) {
    const date = addCalendarDays(getLeagueDate(now, timeZone), DAYS_PER_WEEK);
    const deadlineDate = addCalendarDays(date, -DEFAULT_DEADLINE_LEAD_DAYS);
    return {
      teeTime: buildInstant(date, DEFAULT_TEE_TIME, timeZone),
      rsvpDeadline: buildInstant(deadlineDate, DEFAULT_DEADLINE_TIME, timeZone),
    };
  }
  for (let dayCount = DAYS_PER_WEEK; ; dayCount += DAYS_PER_WEEK) {
    const teeTime = addLeagueDays(latestRound.teeTime, dayCount, timeZone);
    const rsvpDeadline = shiftDeadline(latestRound, teeTime, clock);
    if (!isPast(rsvpDeadline, clock.now)) {
      return {teeTime, rsvpDeadline};
    }
  }
}

/** Returns the `YYYY-MM-DD` date of the last of `weekCount` weekly rounds. */
export function getSeriesEndDate(firstDate: string, weekCount: number): string {
  return addCalendarDays(firstDate, (weekCount - 1) * DAYS_PER_WEEK);
}
