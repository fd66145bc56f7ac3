import {useState} from 'react';
import {RowCard} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {MenuRow} from '../../../components/Row';
import {signOut} from '../../../utils/hooks/useAuth';
import {t} from '../../../utils/i18n';

export function SignOutRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RowCard>
        <MenuRow
          icon="signOut"
          color="danger"
          label={t('profile.signOut')}
          hasChevron={false}
          onPress={() => setIsConfirming(true)}
        />
      </RowCard>
      {isConfirming && (
        <ConfirmSheet
          icon="signOut"
          tone="danger"
          title={t('profile.signOutTitle')}
          message={t('profile.signOutMessage')}
          confirmLabel={t('profile.signOut')}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
