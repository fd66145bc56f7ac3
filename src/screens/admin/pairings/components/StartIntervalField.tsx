import {View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {ChipGroup} from '../../../../components/ChipGroup';
import {
  START_INTERVALS,
  type StartInterval,
} from '../../../../utils/helpers/teeSheet';
import {t} from '../../../../utils/i18n';

const OPTIONS = START_INTERVALS.map(count => ({
  value: count,
  label:
    count === 0
      ? t('teeSheet.simultaneous')
      : t('teeSheet.intervalMinutes', {count}),
}));

interface StartIntervalFieldProps {
  value: StartInterval;
  onChange: (value: StartInterval) => void;
}

export function StartIntervalField({value, onChange}: StartIntervalFieldProps) {
  return (
    <View className="gap-2">
      <AppText variant="label" color="secondary" className="px-1">
        {t('teeSheet.interval')}
      </AppText>
      <ChipGroup
        accessibilityLabel={t('teeSheet.interval')}
        options={OPTIONS}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
