import {useState} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {
  getFollowingDeadline,
  type RoundSchedule,
} from '../../../utils/helpers/roundSchedule';
import {useLeagueClock} from '../../../utils/hooks/useLeague';
import type {RoundFormValues} from '../../../utils/validation/roundSchema';

/** The tee time and the RSVP deadline, which follows the tee time until the admin sets it. */
export function useRoundSchedule({
  control,
  getValues,
  trigger,
}: UseFormReturn<RoundFormValues>) {
  const teeTime = useController({control, name: 'teeTime'});
  const deadline = useController({control, name: 'rsvpDeadline'});
  const [initialSchedule] = useState<RoundSchedule>(() => getValues());
  const [isDeadlineFollowing, setIsDeadlineFollowing] = useState(true);
  const clock = useLeagueClock();

  function setTeeTime(instant: string) {
    teeTime.field.onChange(instant);
    if (isDeadlineFollowing) {
      deadline.field.onChange(
        getFollowingDeadline(initialSchedule, instant, clock),
      );
    }
    trigger('rsvpDeadline');
  }

  function setDeadline(instant: string) {
    setIsDeadlineFollowing(false);
    deadline.field.onChange(instant);
    trigger('rsvpDeadline');
  }

  return {
    teeTime: teeTime.field.value,
    teeTimeError: teeTime.fieldState.error?.message,
    setTeeTime,
    deadline: deadline.field.value,
    deadlineError: deadline.fieldState.error?.message,
    setDeadline,
    isDeadlineFollowing,
  };
}

export type RoundScheduleState = ReturnType<typeof useRoundSchedule>;
