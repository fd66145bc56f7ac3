import {RowCard} from '../../../components/Card';
import {ConfirmedActionRow} from '../../../components/ConfirmedActionRow';
import {signOut} from '../../../utils/hooks/useAuth';
import {t} from '../../../utils/i18n';

export function SignOutRow() {
  return (
    <RowCard>
      <ConfirmedActionRow
        icon="signOut"
        tone="danger"
        label={t('profile.signOut')}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        onConfirm={signOut}
      />
    </RowCard>
  );
}
