import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Button, type ButtonProps} from '../../../components/Button';
import type {Referral} from '../../../services/types';
import {getDisplayName} from '../../../utils/helpers/memberDisplay';
import {
  useAnswerReferral,
  useIsDeletingReferral,
} from '../../../utils/hooks/useReferrals';
import {t} from '../../../utils/i18n';

function ActionButton(props: ButtonProps) {
  return <Button variant="tonal" size="small" className="flex-1" {...props} />;
}

interface ReferralActionsProps {
  referral: Referral;
  /** Asks the member to confirm the row's destructive action: Decline or Delete. */
  onRequestRemoval: () => void;
}

export function ReceiverActions({
  referral,
  onRequestRemoval,
}: ReferralActionsProps) {
  const answerReferral = useAnswerReferral();
  const name = getDisplayName(referral.giver);
  return (
    <View className="flex-row gap-2">
      <ActionButton
        label={t('referrals.confirm')}
        accessibilityLabel={t('referrals.confirmFrom', {name})}
        variant="accent"
        onPress={() => answerReferral({...referral, status: 'confirmed'})}
      />
      <ActionButton
        label={t('referrals.decline')}
        accessibilityLabel={t('referrals.declineFrom', {name})}
        onPress={onRequestRemoval}
      />
    </View>
  );
}

export function GiverActions({
  referral,
  onRequestRemoval,
}: ReferralActionsProps) {
  const navigation = useNavigation();
  const isDeleting = useIsDeletingReferral(referral.id);
  const name = getDisplayName(referral.receiver);
  return (
    <View className="flex-row gap-2">
      <ActionButton
        label={t('common.edit')}
        accessibilityLabel={t('referrals.editTo', {name})}
        icon="edit"
        isDisabled={isDeleting}
        onPress={() => navigation.navigate('ReferralForm', {referral})}
      />
      <ActionButton
        label={t('referrals.delete')}
        accessibilityLabel={t('referrals.deleteTo', {name})}
        icon="trash"
        isLoading={isDeleting}
        onPress={onRequestRemoval}
      />
    </View>
  );
}
