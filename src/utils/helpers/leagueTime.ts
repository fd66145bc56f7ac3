import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import {t} from '../i18n';

/** The server's current time and the league's IANA time zone. */
export interface LeagueClock {
  now: Date;
  timeZone: string;
}

/** A Date or an ISO 8601 string with an offset. */
export type Instant = Date | string;

// date-fns-tz's `zzz` is wrong on Hermes.
const TIME_ZONE_LABELS: Record<string, string> = {
  'America/New_York': 'ET',
  'America/Chicago': 'CT',
  'America/Denver': 'MT',
  'America/Boise': 'MT',
  'America/Phoenix': 'MST',
  'America/Los_Angeles': 'PT',
};

export function getTimeZoneLabel(timeZone: string): string {
  return TIME_ZONE_LABELS[timeZone] ?? t('time.leagueTime');
}

/** Returns `YYYY-MM-DD`. */
export function getLeagueDate(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

/** Returns "3:30 PM". */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'h:mm a');
}

/** Returns "3:30 PM MT". */
export function formatTimeWithZone(instant: Instant, timeZone: string): string {
  return `${formatTime(instant, timeZone)} ${getTimeZoneLabel(timeZone)}`;
}

/** Formats a `YYYY-MM-DD` date with a date-fns `pattern`. No time zone is involved. */
export function formatDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

export function isPast(instant: string, now: Date): boolean {
  return Date.parse(instant) <= now.getTime();
}

export function isInCurrentYear(
  date: string,
  {now, timeZone}: LeagueClock,
): boolean {
  return getLeagueDate(now, timeZone).startsWith(date.slice(0, 4));
}

function getYearSuffix(date: string, clock: LeagueClock): string {
  return isInCurrentYear(date, clock) ? '' : `, ${date.slice(0, 4)}`;
}

/** Returns "May 13", with the year if it is not the current one. */
export function formatShortDate(date: string, clock: LeagueClock): string {
  return formatDate(date, 'MMM d') + getYearSuffix(date, clock);
}

/** Returns "Thu, May 13", with the year if it is not the current one. */
export function formatDay(date: string, clock: LeagueClock): string {
  return formatDate(date, 'EEE, MMM d') + getYearSuffix(date, clock);
}

/** Counts league calendar days from today to `date`; negative for the past. */
export function countDaysUntil(
  date: string,
  {now, timeZone}: LeagueClock,
): number {
  return differenceInCalendarDays(
    parseISO(date),
    parseISO(getLeagueDate(now, timeZone)),
  );
}

/** Returns "today, 9:38 AM", "tomorrow, 5:00 PM" or "Tue, May 18, 5:00 PM". */
export function formatRelativeInstant(
  instant: Instant,
  clock: LeagueClock,
): string {
  const date = getLeagueDate(instant, clock.timeZone);
  const nearbyDays = [t('time.yesterday'), t('time.today'), t('time.tomorrow')];
  const day =
    nearbyDays[countDaysUntil(date, clock) + 1] ?? formatDay(date, clock);
  return `${day}, ${formatTime(instant, clock.timeZone)}`;
}

/** Like formatRelativeInstant, but only the time for today. */
export function formatRecentInstant(
  instant: Instant,
  clock: LeagueClock,
): string {
  const isToday =
    countDaysUntil(getLeagueDate(instant, clock.timeZone), clock) === 0;
  return isToday
    ? formatTime(instant, clock.timeZone)
    : formatRelativeInstant(instant, clock);
}
