import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FormBody} from '../../components/layout/FormBody';
import {ScreenBackground} from '../../components/layout/StackScreen';
import {t} from '../../utils/i18n';
import {PhotoButton} from './components/PhotoButton';
import {PreferenceToggles} from './components/PreferenceToggles';
import {ProfileFields} from './components/ProfileFields';
import {SignOutRow} from './components/SignOutRow';
import {useProfileForm} from './useProfileForm';

/** Saving a name replaces this screen with the tabs; see MemberNavigator. */
export function ProfileSetupScreen() {
  const {form, submitForm, isSubmitting} = useProfileForm();
  return (
    <ScreenBackground glow="limeCorner">
      <FormBody
        footer={
          <Button
            label={t('profile.setupSubmit')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        }>
        <View className="-mb-2 mt-3 flex-row items-center gap-3">
          <View className="flex-1">
            <AppText
              role="heading"
              variant="display"
              maxFontSizeMultiplier={1.3}>
              {t('profile.setupTitle')}
            </AppText>
            <AppText color="secondary">{t('profile.setupSubtitle')}</AppText>
          </View>
          <PhotoButton name={form.watch('name')} />
        </View>
        <ProfileFields form={form} />
        <PreferenceToggles />
        <SignOutRow />
      </FormBody>
    </ScreenBackground>
  );
}
