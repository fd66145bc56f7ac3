import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {useController} from 'react-hook-form';
import {DateTimeField} from '../../../components/fields/DateTimeField';
import {
  formatShortDate,
  getLeagueDate,
} from '../../../utils/helpers/leagueTime';
import {useLeagueClock} from '../../../utils/hooks/useLeague';
import {t} from '../../../utils/i18n';
import type {ReferralFormControl} from '../useReferralForm';

interface ReferralDateFieldProps {
  control: ReferralFormControl;
  className: string;
}

export function ReferralDateField({
  control,
  className,
}: ReferralDateFieldProps) {
  const {field, fieldState} = useController({control, name: 'referredOn'});
  const clock = useLeagueClock();
  const {now, timeZone} = clock;
  const today = getLeagueDate(now, timeZone);
  return (
    <DateTimeField
      label={t('referralForm.date')}
      mode="date"
      value={fromZonedTime(`${field.value}T12:00:00`, timeZone)}
      maximumDate={fromZonedTime(`${today}T23:59:59`, timeZone)}
      valueText={
        field.value === today
          ? t('referralForm.today')
          : formatShortDate(field.value, clock)
      }
      error={fieldState.error?.message}
      className={className}
      onChange={instant => field.onChange(getLeagueDate(instant, timeZone))}
    />
  );
}
