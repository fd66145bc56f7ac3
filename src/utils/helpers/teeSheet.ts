import type {Round} from '../../services/types';
import {t} from '../i18n';
import {formatDate, formatTime, getTimeZoneLabel} from './leagueTime';
import {getDisplayName} from './memberDisplay';
import {getFormatLabel} from './rounds';

/** Minutes between the start times of two groups. With 0, all groups start at the tee time. */
export const START_INTERVALS = [8, 10, 12, 0] as const;

export type StartInterval = (typeof START_INTERVALS)[number];

const DEFAULT_START_INTERVAL = 10;
const MINUTE_MS = 60_000;

/** Returns null if the group has no start time of its own. */
export function getStartTime(
  teeTime: string,
  startInterval: StartInterval,
  groupNumber: number,
): string | null {
  const offsetMs = (groupNumber - 1) * startInterval * MINUTE_MS;
  return startInterval === 0
    ? null
    : new Date(Date.parse(teeTime) + offsetMs).toISOString();
}

/** Divides by the group's number, not its index, because an emptied group leaves a gap. */
export function inferStartInterval({groups, teeTime}: Round): StartInterval {
  const lastGroup = groups.at(-1);
  if (!lastGroup) {
    return DEFAULT_START_INTERVAL;
  }
  if (!lastGroup.startTime) {
    return 0;
  }
  const offsetMs = Date.parse(lastGroup.startTime) - Date.parse(teeTime);
  const minutes = offsetMs / MINUTE_MS / (lastGroup.number - 1);
  return (
    START_INTERVALS.find(interval => interval === minutes) ??
    DEFAULT_START_INTERVAL
  );
}

export function countAssignedPlayers({groups}: Round): number {
  return groups.flatMap(group => group.members).length;
}

/** Returns the posted groups as plain text. */
export function formatTeeSheet(round: Round, timeZone: string): string {
  const heading = [
    round.courseName,
    formatDate(round.date, 'EEEE, MMMM d, yyyy'),
    [
      getFormatLabel(round),
      t('rounds.playedCount', {count: countAssignedPlayers(round)}),
      t('teeSheet.timeZone', {zone: getTimeZoneLabel(timeZone)}),
    ].join(' · '),
  ];
  const groups = round.groups.map(({number, startTime, members}) => [
    `${t('groups.number', {number})} · ${formatTime(startTime ?? round.teeTime, timeZone)}`,
    ...members.map(getDisplayName),
  ]);
  return [heading, ...groups].map(lines => lines.join('\n')).join('\n\n');
}
