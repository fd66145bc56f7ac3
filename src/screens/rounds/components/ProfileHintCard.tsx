import {useNavigation} from '@react-navigation/native';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {useInstallationStore} from '../../../store/installationStore';
import {useProfile} from '../../../utils/hooks/useProfile';
import {t} from '../../../utils/i18n';

export function ProfileHintCard() {
  const navigation = useNavigation();
  const profile = useProfile();
  const isDismissed = useInstallationStore(
    state => state.profileHintDismissedBy === profile.id,
  );
  if (isDismissed || (profile.company && profile.bio)) {
    return null;
  }
  return (
    <View className="flex-row items-start rounded-card bg-info-soft p-1">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('ProfileEdit')}
        className="flex-1 flex-row gap-3 py-3 pl-3 active:opacity-60">
        <Icon name="userEdit" size={22} color="info" />
        <View className="flex-1">
          <AppText variant="strong" color="info">
            {t('rounds.profileHintTitle')}
          </AppText>
          <AppText variant="caption" color="info">
            {t('rounds.profileHintMessage')}
          </AppText>
        </View>
      </Pressable>
      <IconButton
        icon="close"
        variant="plain"
        accessibilityLabel={t('rounds.dismissProfileHint')}
        onPress={() =>
          useInstallationStore.setState({profileHintDismissedBy: profile.id})
        }
      />
    </View>
  );
}
