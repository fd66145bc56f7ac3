import {useWatch, type FieldValues} from 'react-hook-form';
import {View, type TextInputProps} from 'react-native';
import {formatTypedPhone} from '../../utils/helpers/phoneNumbers';
import {t} from '../../utils/i18n';
import {AppText} from '../AppText';
import {TextField, type ControllerProps} from './TextField';

interface PhoneFieldProps extends Pick<
  TextInputProps,
  'autoComplete' | 'onSubmitEditing'
> {
  hint?: string;
  isInvalid?: boolean;
}

function CountryPrefix() {
  return (
    <View className="border-r border-border pr-2.5">
      <AppText variant="strong">{t('signIn.countryPrefix')}</AppText>
    </View>
  );
}

/** A US number by default. A number that starts with "+" carries its own country code. */
export function PhoneField<Values extends FieldValues, Output = Values>(
  props: PhoneFieldProps & ControllerProps<Values, string, Output>,
) {
  const text: string = useWatch({control: props.control, name: props.name});
  return (
    <TextField
      label={t('signIn.phoneLabel')}
      inputMode="tel"
      autoComplete="off"
      formatText={formatTypedPhone}
      prefix={text.startsWith('+') ? null : <CountryPrefix />}
      {...props}
    />
  );
}
