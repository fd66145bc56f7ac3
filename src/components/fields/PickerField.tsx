import type {ReactNode} from 'react';
import {Keyboard, Pressable} from 'react-native';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {FieldFrame, getFieldBoxClass, type FieldFrameProps} from './FieldFrame';

interface PickerFieldProps extends FieldFrameProps {
  /** The chosen value as text, or undefined to show `placeholder`. */
  valueText: string | undefined;
  placeholder?: string;
  leading?: ReactNode;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a picker that `onPress` opens. */
export function PickerField({
  valueText,
  placeholder,
  leading,
  icon = 'chevronDown',
  onPress,
  ...frameProps
}: PickerFieldProps) {
  const text = valueText ?? placeholder;

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        aria-label={`${frameProps.label}: ${text}`}
        onPress={openPicker}
        className={`active:opacity-70 ${getFieldBoxClass({hasError: Boolean(frameProps.error)})}`}>
        {leading}
        <AppText
          color={valueText ? 'foreground' : 'secondary'}
          numberOfLines={2}
          className="min-w-0 flex-1 py-1">
          {text}
        </AppText>
        <Icon name={icon} size={18} />
      </Pressable>
    </FieldFrame>
  );
}
