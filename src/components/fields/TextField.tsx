import {useState, type ReactNode} from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import {TextInput, View, type TextInputProps} from 'react-native';
import {MAX_FONT_SCALE} from '../../constants/theme';
import {usePalette} from '../../utils/hooks/usePalette';
import {t} from '../../utils/i18n';
import {FieldFrame, getFieldBoxClass, type FieldFrameProps} from './FieldFrame';

export type ControllerProps<Values extends FieldValues, Value, Output> = Pick<
  UseControllerProps<Values, FieldPathByValue<Values, Value>, Output>,
  'control' | 'name'
>;

interface TextFieldProps
  extends
    Omit<FieldFrameProps, 'error'>,
    Omit<TextInputProps, 'value' | 'onChangeText'> {
  isOptional?: boolean;
  /** Shows a character counter. Longer text is kept, and refused by the form's schema. */
  characterLimit?: number;
  prefix?: ReactNode;
  /** Marks the field as invalid while its message is displayed elsewhere. */
  isInvalid?: boolean;
  /** Rewrites the text as it is typed. */
  formatText?: (text: string, previousText: string) => string;
}

export function TextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  label,
  hint,
  className,
  labelNote,
  isOptional,
  characterLimit,
  prefix,
  isInvalid,
  formatText = text => text,
  ...inputProps
}: TextFieldProps & ControllerProps<Values, string, Output>) {
  const {field, fieldState} = useController({control, name});
  const [isFocused, setIsFocused] = useState(false);
  const palette = usePalette();
  const text: string = field.value;
  const notes = [
    labelNote,
    isOptional && t('common.optional'),
    characterLimit && `${Array.from(text).length} / ${characterLimit}`,
  ];
  const sizeClass = inputProps.multiline
    ? 'max-h-60 min-h-24 py-3 text-body'
    : 'min-h-12 py-0 text-input';

  function handleBlur() {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <FieldFrame
      label={label}
      labelNote={notes.filter(Boolean).join(' · ')}
      hint={hint}
      error={fieldState.error?.message}
      className={className}>
      <View
        className={getFieldBoxClass({
          hasError: isInvalid || fieldState.invalid,
          isFocused,
        })}>
        {prefix}
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={text}
          onChangeText={newText => field.onChange(formatText(newText, text))}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.secondary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-0 font-poppins text-foreground ${sizeClass}`}
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
}
