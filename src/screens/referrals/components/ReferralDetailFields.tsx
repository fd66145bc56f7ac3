import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {TextField} from '../../../components/fields/TextField';
import {
  REFERRAL_DESCRIPTION_MAX_LENGTH,
  REFERRAL_NOTE_MAX_LENGTH,
} from '../../../constants/limits';
import {formatTypedDollars} from '../../../utils/helpers/dollars';
import {t} from '../../../utils/i18n';
import {} from '../../../utils/validation/referralSchema';
import type {ReferralFormControl} from '../useReferralForm';
import {ReferralDateField} from './ReferralDateField';

const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

export function ReferralDetailFields({
  control,
}: {
  control: ReferralFormControl;
}) {
  // The value and the date stack on a narrow phone, and with large text.
  const columnClass =
    useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE
      ? 'w-full'
      : 'grow basis-[150px]';
  return (
    <>
      <TextField
        control={control}
        name="contactDescription"
        label={t('referralForm.description')}
        placeholder={t('referralForm.descriptionPlaceholder')}
        characterLimit={REFERRAL_DESCRIPTION_MAX_LENGTH}
        multiline
      />
      <TextField
        control={control}
        name="note"
        label={t('referralForm.note')}
        placeholder={t('referralForm.notePlaceholder')}
        characterLimit={REFERRAL_NOTE_MAX_LENGTH}
        isOptional
        multiline
      />
      <View className="flex-row flex-wrap gap-x-3 gap-y-3.5">
        <TextField
          control={control}
          name="estValueUsd"
          label={t('referralForm.value')}
          prefix={
            <AppText aria-hidden color="secondary">
              {t('referralForm.currencySymbol')}
            </AppText>
          }
          formatText={formatTypedDollars}
          inputMode="numeric"
          enterKeyHint="done"
          className={columnClass}
        />
        <ReferralDateField control={control} className={columnClass} />
      </View>
    </>
  );
}
