import type {UseFormReturn} from 'react-hook-form';
import {IndustryField} from '../../../components/fields/IndustryField';
import {TextField} from '../../../components/fields/TextField';
import {BIO_MAX_LENGTH} from '../../../constants/limits';
import {t} from '../../../utils/i18n';
import type {ProfileFormValues} from '../../../utils/validation/profileSchema';

export function ProfileFields({
  form,
}: {
  form: UseFormReturn<ProfileFormValues>;
}) {
  const {control, setFocus} = form;
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('company')}
      />
      <TextField
        control={control}
        name="company"
        label={t('profile.company')}
        autoComplete="organization"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('title')}
      />
      <TextField
        control={control}
        name="title"
        label={t('profile.jobTitle')}
        autoComplete="organization-title"
        enterKeyHint="done"
      />
      <IndustryField control={control} name="industry" />
      <TextField
        control={control}
        name="bio"
        label={t('profile.bio')}
        placeholder={t('profile.bioPlaceholder')}
        hint={t('profile.bioHint')}
        characterLimit={BIO_MAX_LENGTH}
        multiline
      />
    </>
  );
}
