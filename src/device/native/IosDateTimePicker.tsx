import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {View} from 'react-native';

import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {t} from '../../utils/i18n';
import type {DateTimePickerProps} from '../DeviceServices';

export function IosDateTimePicker({
  title,
  mode,
  value,
  maximumDate,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps): React.JSX.Element {
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet title={title} onClose={onCancel}>
      <View className="items-center">
        <DateTimePicker
          display="spinner"
          mode={mode}
          value={selectedValue}
          maximumDate={maximumDate}
          timeZoneName={timeZone}
          onValueChange={(_event, selected) => setSelectedValue(selected)}
        />
      </View>
      <Button
        label={t('common.done')}
        onPress={() => onConfirm(selectedValue)}
      />
    </Sheet>
  );
}
