import {useWindowDimensions, View} from 'react-native';
import {DateTimeField} from '../../../../components/fields/DateTimeField';
import {Notice} from '../../../../components/Notice';
import {
  formatDay,
  formatTime,
  getLeagueDate,
  getTimeZoneLabel,
  isPast,
} from '../../../../utils/helpers/leagueTime';
import {combineDateAndTime} from '../../../../utils/helpers/roundSchedule';
import {useLeagueClock} from '../../../../utils/hooks/useLeague';
import {t} from '../../../../utils/i18n';
import type {RoundScheduleState} from '../useRoundSchedule';

/** Above this text scale, a date no longer fits in half of the screen's width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface ScheduleFieldProps {
  schedule: RoundScheduleState;
}

export function TeeTimeFields({schedule}: ScheduleFieldProps) {
  const {teeTime, teeTimeError, setTeeTime} = schedule;
  const clock = useLeagueClock();
  const {timeZone} = clock;
  const {fontScale} = useWindowDimensions();
  const widthClass =
    fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 'w-full' : 'grow basis-40';
  return (
    <>
      <View className="flex-row flex-wrap gap-x-3 gap-y-3.5">
        <DateTimeField
          mode="date"
          label={t('roundForm.date')}
          value={new Date(teeTime)}
          valueText={formatDay(getLeagueDate(teeTime, timeZone), clock)}
          error={teeTimeError}
          onChange={date =>
            setTeeTime(combineDateAndTime(date, teeTime, timeZone))
          }
          className={widthClass}
        />
        <DateTimeField
          mode="time"
          label={t('roundForm.teeTime')}
          labelNote={getTimeZoneLabel(timeZone)}
          value={new Date(teeTime)}
          valueText={formatTime(teeTime, timeZone)}
          onChange={time =>
            setTeeTime(combineDateAndTime(teeTime, time, timeZone))
          }
          className={widthClass}
        />
      </View>
      {isPast(teeTime, clock.now) && (
        <Notice
          tone="warning"
          icon="clock"
          message={t('roundForm.pastTeeTime')}
        />
      )}
    </>
  );
}

export function DeadlineField({schedule}: ScheduleFieldProps) {
  const {teeTime, deadline, deadlineError, setDeadline} = schedule;
  const clock = useLeagueClock();
  const {timeZone} = clock;
  const day = formatDay(getLeagueDate(deadline, timeZone), clock);

  function getHint(): string | undefined {
    if (isPast(deadline, clock.now) && !isPast(teeTime, clock.now)) {
      return t('roundForm.deadlinePassed');
    }
    return schedule.isDeadlineFollowing
      ? t('roundForm.deadlineFollows')
      : undefined;
  }

  return (
    <DateTimeField
      mode="datetime"
      label={t('roundForm.deadline')}
      labelNote={getTimeZoneLabel(timeZone)}
      value={new Date(deadline)}
      valueText={`${day}, ${formatTime(deadline, timeZone)}`}
      hint={getHint()}
      error={deadlineError}
      onChange={instant =>
        setDeadline(combineDateAndTime(instant, instant, timeZone))
      }
    />
  );
}
