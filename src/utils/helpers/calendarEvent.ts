import type {CalendarEvent} from '../../device/DeviceServices';
import type {Round} from '../../services/types';
import {t} from '../i18n';
import {findMemberGroup, getFormatLabel} from './rounds';

const ROUND_DURATION_MS = 4.5 * 60 * 60 * 1000;

export function buildCalendarEvent(
  round: Round,
  memberId: string,
): CalendarEvent {
  const start = new Date(
    findMemberGroup(round, memberId)?.startTime ?? round.teeTime,
  );
  const formatLine = t('calendar.format', {format: getFormatLabel(round)});
  return {
    title: t('calendar.eventTitle', {course: round.courseName}),
    location: [round.courseName, round.courseAddress]
      .filter(Boolean)
      .join(', '),
    notes: [formatLine, round.notes].filter(Boolean).join('\n'),
    start,
    end: new Date(start.getTime() + ROUND_DURATION_MS),
  };
}
