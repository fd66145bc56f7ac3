import {ConfirmSheet} from '../../../components/ConfirmSheet';
import type {Referral} from '../../../services/types';
import {getFirstName} from '../../../utils/helpers/memberDisplay';
import {
  useAnswerReferral,
  useDeleteReferral,
} from '../../../utils/hooks/useReferrals';
import {t} from '../../../utils/i18n';

interface RemovalSheetProps {
  referral: Referral;
  onClose: () => void;
}

export function DeclineSheet({referral, onClose}: RemovalSheetProps) {
  const answerReferral = useAnswerReferral();
  const name = getFirstName(referral.giver);
  return (
    <ConfirmSheet
      icon="close"
      tone="danger"
      title={t('referrals.declineTitle')}
      message={t('referrals.declineMessage', {name})}
      confirmLabel={t('referrals.declineConfirm')}
      onConfirm={() => answerReferral({...referral, status: 'declined'})}
      onClose={onClose}
    />
  );
}

export function DeleteSheet({referral, onClose}: RemovalSheetProps) {
  const deleteReferral = useDeleteReferral();
  const name = getFirstName(referral.receiver);
  return (
    <ConfirmSheet
      icon="trash"
      tone="danger"
      title={t('referrals.deleteTitle')}
      message={t('referrals.deleteMessage', {name})}
      confirmLabel={t('referrals.deleteConfirm')}
      cancelLabel={t('referrals.deleteCancel')}
      onConfirm={() => deleteReferral(referral.id)}
      onClose={onClose}
    />
  );
}
