import {useState} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FormBody} from '../../components/layout/FormBody';
import {ScreenBackground} from '../../components/layout/StackScreen';
import {TitleBar} from '../../components/layout/TitleBar';
import {Notice} from '../../components/Notice';
import {TextLink} from '../../components/TextLink';
import {CODE_LENGTH} from '../../constants/limits';
import type {StackScreenProps} from '../../navigation/types';
import {getErrorMessage, toApiError} from '../../services/ApiError';
import {formatPhone} from '../../utils/helpers/phoneNumbers';
import {useSignIn} from '../../utils/hooks/useAuth';
import {t} from '../../utils/i18n';
import {CodeInput} from './components/CodeInput';
import {ResendCodeLink} from './components/ResendCodeLink';

export function CodeEntryScreen({
  navigation,
  route,
}: StackScreenProps<'CodeEntry'>) {
  const {phone} = route.params;
  const [code, setCode] = useState('');
  const signIn = useSignIn(phone);

  function submitCode(completeCode: string) {
    signIn.mutate(completeCode, {
      // A wrong code is cleared for retyping; after a network failure it can be sent again.
      onError: error => toApiError(error).status === 401 && setCode(''),
    });
  }

  function clearCode() {
    setCode('');
    signIn.reset();
  }

  function changeCode(newCode: string) {
    if (signIn.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    signIn.reset();
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  return (
    <ScreenBackground glow="limeCorner">
      <TitleBar />
      <FormBody
        footer={
          <Button
            label={t('codeEntry.submit')}
            isDisabled={code.length < CODE_LENGTH}
            isLoading={signIn.isPending}
            onPress={() => submitCode(code)}
          />
        }>
        <View className="mb-3 mt-1 gap-2">
          <AppText role="heading" variant="display">
            {t('codeEntry.title')}
          </AppText>
          <AppText color="secondary">
            {t('codeEntry.subtitle', {phone: formatPhone(phone)})}
          </AppText>
        </View>
        <CodeInput
          code={code}
          hasError={signIn.isError}
          onChange={changeCode}
        />
        {signIn.isError && (
          <Notice tone="danger" message={getErrorMessage(signIn.error)} />
        )}
        <View className="mt-1.5 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-6">
          <ResendCodeLink phone={phone} onResent={clearCode} />
          <TextLink
            label={t('codeEntry.changeNumber')}
            onPress={navigation.goBack}
          />
        </View>
      </FormBody>
    </ScreenBackground>
  );
}
