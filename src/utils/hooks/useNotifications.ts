import {useBottomSheetModal} from '@gorhom/bottom-sheet';
import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDevice} from '../../device/DeviceContext';
import {registerDevice, unregisterDevice} from '../../services/profileService';
import {useIsOffline} from '../../store/connectivityStore';
import {getInstallationId} from '../../store/installationStore';
import {useNotificationStore} from '../../store/notificationStore';
import {useIsForeground} from './useIsForeground';

/** Asks for permission once, and checks it again on each return to the foreground. */
export function useNotificationPermissionCheck(): void {
  const {notifications} = useDevice();
  const isForeground = useIsForeground();

  useEffect(() => {
    async function checkPermission() {
      const permission = await notifications.getPermission();
      const {hasPrompted} = useNotificationStore.getState();
      useNotificationStore.setState({permission, hasPrompted: true});
      if (permission === 'undetermined' && !hasPrompted) {
        useNotificationStore.setState({
          permission: await notifications.requestPermission(),
        });
      }
    }
    if (isForeground) {
      checkPermission().catch(error =>
        console.warn('Notification permission not read', error),
      );
    }
  }, [isForeground, notifications]);
}

/** Keeps this phone registered exactly while it may display notifications. */
export function useDeviceRegistration(): void {
  const permission = useNotificationStore(state => state.permission);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (permission !== 'undetermined' && !isOffline) {
      const request =
        permission === 'granted'
          ? registerDevice(getInstallationId())
          : unregisterDevice();
      // Until a later attempt succeeds, the server sends texts instead.
      request.catch(() => undefined);
    }
  }, [isOffline, permission]);
}

export function useNotificationTaps(): void {
  const {notifications} = useDevice();
  const navigation = useNavigation();
  const {dismissAll: dismissSheets} = useBottomSheetModal();

  useEffect(
    () =>
      notifications.subscribeToTaps(({kind, roundId}) => {
        dismissSheets();
        if (roundId) {
          navigation.navigate('RoundDetail', {roundId});
        } else if (kind === 'referral_received') {
          navigation.navigate(
            'Tabs',
            {screen: 'Referrals', params: {direction: 'received'}},
            {pop: true},
          );
        }
      }),
    [dismissSheets, navigation, notifications],
  );
}
