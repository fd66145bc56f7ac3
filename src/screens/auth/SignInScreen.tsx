import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {PhoneField} from '../../components/fields/PhoneField';
import {BrandStatusBar} from '../../components/layout/BrandStatusBar';
import {FormBody} from '../../components/layout/FormBody';
import {Notice} from '../../components/Notice';
import type {StackScreenProps} from '../../navigation/types';
import {getErrorMessage} from '../../services/ApiError';
import {useRequestCode} from '../../utils/hooks/useAuth';
import {useFormSubmit} from '../../utils/hooks/useFormSubmit';
import {t} from '../../utils/i18n';
import {signInSchema} from '../../utils/validation/signInSchema';
import {SignInHero} from './components/SignInHero';

export function SignInScreen({navigation}: StackScreenProps<'SignIn'>) {
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: {phone: ''},
  });
  const codeRequest = useRequestCode();
  const [failure, setFailure] = useState<{
    phoneText: string;
    message: string;
  }>();
  const phoneText = form.watch('phone');
  const errorMessage =
    failure?.phoneText === phoneText ? failure.message : undefined;

  const {submitForm, isSubmitting} = useFormSubmit(
    form,
    async ({phone}) => {
      setFailure(undefined);
      await codeRequest.mutateAsync(phone);
      navigation.navigate('CodeEntry', {phone});
    },
    error => setFailure({phoneText, message: getErrorMessage(error)}),
  );

  return (
    <View className="flex-1 bg-background">
      <BrandStatusBar />
      <SignInHero />
      <FormBody
        footer={
          <Button
            label={t('signIn.submit')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        }>
        <View className="mt-6 gap-1">
          <AppText role="heading" variant="title">
            {t('signIn.title')}
          </AppText>
          <AppText color="secondary">{t('signIn.subtitle')}</AppText>
        </View>
        <PhoneField
          control={form.control}
          name="phone"
          autoComplete="tel"
          isInvalid={errorMessage !== undefined}
          onSubmitEditing={submitForm}
        />
        {errorMessage !== undefined && (
          <Notice tone="danger" message={errorMessage} />
        )}
      </FormBody>
    </View>
  );
}
