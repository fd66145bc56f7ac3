import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {PickerField} from '../../../../components/fields/PickerField';
import {Icon} from '../../../../components/Icon';
import {Sheet} from '../../../../components/Sheet';
import {MAX_WEEK_COUNT} from '../../../../constants/limits';
import {formatDay, getLeagueDate} from '../../../../utils/helpers/leagueTime';
import {getSeriesEndDate} from '../../../../utils/helpers/roundSchedule';
import {useLeagueClock} from '../../../../utils/hooks/useLeague';
import {t} from '../../../../utils/i18n';
import {type RoundFormValues} from '../../../../utils/validation/roundSchema';

const WEEK_COUNTS = Array.from(
  {length: MAX_WEEK_COUNT},
  (_, index) => index + 1,
);

interface RepeatFieldProps {
  control: Control<RoundFormValues>;
  teeTime: string;
}

export function RepeatField({control, teeTime}: RepeatFieldProps) {
  const {field, fieldState} = useController({control, name: 'weekCount'});
  const [isOpen, setIsOpen] = useState(false);
  const clock = useLeagueClock();
  const firstDate = getLeagueDate(teeTime, clock.timeZone);

  function describeEnd(weekCount: number): string | undefined {
    const day = formatDay(getSeriesEndDate(firstDate, weekCount), clock);
    return weekCount > 1 ? t('roundForm.lastRound', {day}) : undefined;
  }

  function selectWeekCount(weekCount: number) {
    field.onChange(weekCount);
    setIsOpen(false);
  }

  function renderOption(weekCount: number) {
    const isChecked = weekCount === field.value;
    const endText = describeEnd(weekCount);
    return (
      <Pressable
        key={weekCount}
        role="radio"
        aria-checked={isChecked}
        onPress={() => selectWeekCount(weekCount)}
        className="min-h-13 flex-row items-center gap-3 border-t border-border px-1 py-2 active:opacity-60">
        <View className="flex-1">
          <AppText variant={isChecked ? 'strong' : 'body'}>
            {t('roundForm.repeatOption', {count: weekCount})}
          </AppText>
          {endText ? (
            <AppText variant="caption" color="secondary">
              {endText}
            </AppText>
          ) : null}
        </View>
        {isChecked && <Icon name="check" color="link" variant="Bold" />}
      </Pressable>
    );
  }

  return (
    <>
      <PickerField
        label={t('roundForm.repeat')}
        valueText={t('roundForm.repeatOption', {count: field.value})}
        hint={describeEnd(field.value)}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('roundForm.repeat')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t('roundForm.repeat')}>
            {WEEK_COUNTS.map(renderOption)}
          </View>
        </Sheet>
      )}
    </>
  );
}
