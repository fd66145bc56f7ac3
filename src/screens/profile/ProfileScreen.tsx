import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {StackScreen} from '../../components/layout/StackScreen';
import {Notice} from '../../components/Notice';
import type {StackScreenProps} from '../../navigation/types';
import {useNotificationStore} from '../../store/notificationStore';
import {describeCompany} from '../../utils/helpers/memberDisplay';
import {useLinks} from '../../utils/hooks/useLinks';
import {useProfile, useProfileQuery} from '../../utils/hooks/useProfile';
import {t} from '../../utils/i18n';
import {AdminMenu} from '../admin/AdminMenu';
import {PreferenceToggles} from './components/PreferenceToggles';
import {SignOutRow} from './components/SignOutRow';

export function ProfileScreen({navigation}: StackScreenProps<'Profile'>) {
  const profile = useProfile();
  const {refetch} = useProfileQuery();
  const {openSettings} = useLinks();
  const isNotificationDenied = useNotificationStore(
    state => state.permission === 'denied',
  );
  return (
    <StackScreen title={t('profile.title')}>
      <ScreenScrollView onRefresh={refetch}>
        <Card className="flex-row flex-wrap items-center justify-end gap-3">
          <Avatar member={profile} size={60} />
          <View className="grow basis-20">
            <AppText variant="strong" numberOfLines={3}>
              {profile.name}
            </AppText>
            <AppText variant="caption" color="secondary" numberOfLines={2}>
              {describeCompany(profile)}
            </AppText>
          </View>
          <Button
            label={t('common.edit')}
            accessibilityLabel={t('profile.editTitle')}
            icon="edit"
            variant="tonal"
            size="small"
            onPress={() => navigation.navigate('ProfileEdit')}
          />
        </Card>
        {isNotificationDenied && (
          <Notice
            tone="warning"
            icon="bell"
            message={t('profile.notificationsOff')}
            action={{label: t('common.openSettings'), onPress: openSettings}}
          />
        )}
        <PreferenceToggles />
        {profile.isAdmin && <AdminMenu />}
        <SignOutRow />
      </ScreenScrollView>
    </StackScreen>
  );
}
