import {useController, type Control} from 'react-hook-form';
import {ChipGroup} from '../../../../components/ChipGroup';
import {FieldFrame} from '../../../../components/fields/FieldFrame';
import {TextField} from '../../../../components/fields/TextField';
import {t} from '../../../../utils/i18n';
import {
  ROUND_FORMATS,
  type RoundFormValues,
} from '../../../../utils/validation/roundSchema';

const OPTIONS = ROUND_FORMATS.map(value => ({
  value,
  label: t(`formats.${value}`),
}));

export function FormatFields({control}: {control: Control<RoundFormValues>}) {
  const {field} = useController({control, name: 'format'});
  const label = t('roundDetail.format');
  return (
    <>
      <FieldFrame label={label}>
        <ChipGroup
          accessibilityLabel={label}
          isWrapped
          options={OPTIONS}
          value={field.value}
          onChange={field.onChange}
        />
      </FieldFrame>
      <TextField
        control={control}
        name="formatNote"
        label={t('roundForm.formatNote')}
        placeholder={
          field.value === 'other'
            ? t('roundForm.otherFormatPlaceholder')
            : t('roundForm.formatNotePlaceholder')
        }
        isOptional
        enterKeyHint="done"
      />
    </>
  );
}
