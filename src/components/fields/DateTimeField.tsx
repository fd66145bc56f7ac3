import {useState} from 'react';
import {useDevice} from '../../device/DeviceContext';
import type {DateTimePickerProps} from '../../device/DeviceServices';
import {useLeague} from '../../utils/hooks/useLeague';
import type {FieldFrameProps} from './FieldFrame';
import {PickerField} from './PickerField';

interface DateTimeFieldProps
  extends
    FieldFrameProps,
    Pick<DateTimePickerProps, 'mode' | 'value' | 'maximumDate'> {
  valueText: string;
  onChange: (value: Date) => void;
}

/** Picks an instant with the phone's own picker, in league time. */
export function DateTimeField({
  mode,
  value,
  maximumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps) {
  const {DateTimePicker} = useDevice();
  const {timeZone} = useLeague();
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(newValue: Date) {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={mode === 'time' ? 'clock' : 'calendar'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={fieldProps.label}
          mode={mode}
          value={value}
          maximumDate={maximumDate}
          timeZone={timeZone}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
