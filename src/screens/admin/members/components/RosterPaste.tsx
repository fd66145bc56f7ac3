import type {UseFormReturn} from 'react-hook-form';
import {AppText} from '../../../../components/AppText';
import {Button} from '../../../../components/Button';
import {TextField} from '../../../../components/fields/TextField';
import {FormBody} from '../../../../components/layout/FormBody';
import {LeaveGuard} from '../../../../components/LeaveGuard';
import {useFormSubmit} from '../../../../utils/hooks/useFormSubmit';
import {t} from '../../../../utils/i18n';
import type {RosterFormValues} from '../../../../utils/validation/rosterSchema';

interface RosterPasteProps {
  form: UseFormReturn<RosterFormValues>;
  onPreview: (rosterText: string) => Promise<unknown>;
}

export function RosterPaste({form, onPreview}: RosterPasteProps) {
  const {submitForm, isSubmitting} = useFormSubmit(form, ({rosterText}) =>
    onPreview(rosterText),
  );
  return (
    <>
      <FormBody
        footer={
          <Button
            label={t('rosterImport.preview')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        }>
        <AppText color="secondary">{t('rosterImport.intro')}</AppText>
        <TextField
          control={form.control}
          name="rosterText"
          label={t('rosterImport.label')}
          placeholder={t('rosterImport.placeholder')}
          hint={t('rosterImport.hint')}
          multiline
          numberOfLines={6}
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormBody>
      <LeaveGuard hasChanges={form.formState.isDirty} isSaved={false} />
    </>
  );
}
