import {formatInTimeZone, fromZonedTime} from 'date-fns-tz';
import {useState} from 'react';
import {Button} from '../../src/components/Button';
import {Sheet} from '../../src/components/Sheet';
import type {DateTimePickerProps} from '../../src/device/DeviceServices';
import {t} from '../../src/utils/i18n';

const INPUT_STYLE = {
  padding: 12,
  borderRadius: 16,
  font: '15px Poppins-Regular',
};

export function DateTimePicker({
  title,
  mode,
  value,
  maximumDate,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [date, setDate] = useState(
    formatInTimeZone(value, timeZone, 'yyyy-MM-dd'),
  );
  const [time, setTime] = useState(formatInTimeZone(value, timeZone, 'HH:mm'));
  const maxDate =
    maximumDate && formatInTimeZone(maximumDate, timeZone, 'yyyy-MM-dd');
  const isValid = date !== '' && time !== '' && (!maxDate || date <= maxDate);
  return (
    <Sheet title={title} onClose={onCancel}>
      {mode !== 'time' && (
        <input
          type="date"
          aria-label="Picker date"
          value={date}
          max={maxDate}
          style={INPUT_STYLE}
          onChange={event => setDate(event.target.value)}
        />
      )}
      {mode !== 'date' && (
        <input
          type="time"
          aria-label="Picker time"
          value={time}
          style={INPUT_STYLE}
          onChange={event => setTime(event.target.value)}
        />
      )}
      <Button
        label={t('common.done')}
        isDisabled={!isValid}
        onPress={() => onConfirm(fromZonedTime(`${date}T${time}`, timeZone))}
      />
    </Sheet>
  );
}
