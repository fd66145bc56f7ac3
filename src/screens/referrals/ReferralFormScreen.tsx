import {useState} from 'react';
import {Button} from '../../components/Button';
import {FormBody} from '../../components/layout/FormBody';
import {StackScreen} from '../../components/layout/StackScreen';
import {LeaveGuard} from '../../components/LeaveGuard';
import {Notice} from '../../components/Notice';
import type {StackScreenProps} from '../../navigation/types';
import type {MemberSummary} from '../../services/types';
import {getFirstName} from '../../utils/helpers/memberDisplay';
import {useDirectory} from '../../utils/hooks/useDirectory';
import {t} from '../../utils/i18n';
import {ReceiverField} from './components/ReceiverField';
import {ReferralDetailFields} from './components/ReferralDetailFields';
import {useReferralForm} from './useReferralForm';

export function ReferralFormScreen({
  navigation,
  route,
}: StackScreenProps<'ReferralForm'>) {
  const {referral, receiverId} = route.params;
  const {form, finalErrorMessage, submitForm, isSubmitting, isSaved} =
    useReferralForm(route.params);
  const directoryEntries = useDirectory().data;
  // Kept apart from the directory, which drops a member who leaves the league.
  const [receiver, setReceiver] = useState<MemberSummary | undefined>(
    () =>
      referral?.receiver ?? directoryEntries?.find(({id}) => id === receiverId),
  );

  const footer = finalErrorMessage ? (
    <>
      <Notice tone="danger" message={finalErrorMessage} />
      <Button label={t('common.close')} onPress={navigation.goBack} />
    </>
  ) : (
    <Button
      label={referral ? t('common.saveChanges') : t('referralForm.save')}
      isLoading={isSubmitting}
      onPress={submitForm}
    />
  );

  return (
    <StackScreen
      title={referral ? t('referralForm.editTitle') : t('referrals.log')}>
      <FormBody footer={footer}>
        <ReceiverField
          control={form.control}
          receiver={receiver}
          onSelect={setReceiver}
        />
        <ReferralDetailFields control={form.control} />
        {!finalErrorMessage && (
          <Notice
            message={
              receiver
                ? t('referralForm.boardHint', {name: getFirstName(receiver)})
                : t('referralForm.boardHintWithoutReceiver')
            }
          />
        )}
      </FormBody>
      <LeaveGuard
        hasChanges={form.formState.isDirty && !finalErrorMessage}
        isSaved={isSaved}
      />
    </StackScreen>
  );
}
