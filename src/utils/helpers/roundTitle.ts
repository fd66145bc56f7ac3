import type {Round} from '../../services/types';
import {formatDate} from './leagueTime';

/** Returns "Attendance · May 6", or only `title` until `round` has loaded. */
export function appendRoundDate(
  title: string,
  round: Round | undefined,
): string {
  return round ? `${title} · ${formatDate(round.date, 'MMM d')}` : title;
}
