import {AppText} from '../../../components/AppText';
import {RowCard} from '../../../components/Card';
import {ToggleRow} from '../../../components/ToggleRow';
import {usePreferences} from '../../../utils/hooks/useProfile';
import {t} from '../../../utils/i18n';

const TOGGLES = [
  {field: 'notifyPairings', icon: 'group'},
  {field: 'notifyRsvp', icon: 'clock'},
  {field: 'notifyReferrals', icon: 'referral'},
  {field: 'isPhoneShared', icon: 'call'},
] as const;

export function PreferenceToggles() {
  const {preferences, savePreferences} = usePreferences();
  return (
    <>
      <RowCard>
        {TOGGLES.map(({field, icon}) => (
          <ToggleRow
            key={field}
            icon={icon}
            label={t(`profile.${field}`)}
            isOn={preferences[field]}
            onChange={isOn => savePreferences({[field]: isOn})}
          />
        ))}
      </RowCard>
      <AppText variant="caption" color="secondary" className="-mt-1 px-1">
        {t('profile.deliveryHint')}
      </AppText>
    </>
  );
}
