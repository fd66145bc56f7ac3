import {Button} from '../../components/Button';
import {FormBody} from '../../components/layout/FormBody';
import {StackScreen} from '../../components/layout/StackScreen';
import {LeaveGuard} from '../../components/LeaveGuard';
import {t} from '../../utils/i18n';
import {showSuccessToast} from '../../utils/toasts';
import {PhotoButton} from './components/PhotoButton';
import {ProfileFields} from './components/ProfileFields';
import {useProfileForm} from './useProfileForm';

export function ProfileEditScreen() {
  const {form, submitForm, isSubmitting, isSaved} = useProfileForm(() =>
    showSuccessToast(t('profile.saved')),
  );
  return (
    <StackScreen title={t('profile.editTitle')} glow="limeCorner">
      <FormBody
        footer={
          <Button
            label={t('common.saveChanges')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        }>
        <PhotoButton name={form.watch('name')} />
        <ProfileFields form={form} />
      </FormBody>
      <LeaveGuard hasChanges={form.formState.isDirty} isSaved={isSaved} />
    </StackScreen>
  );
}
