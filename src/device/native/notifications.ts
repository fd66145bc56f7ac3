import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
} from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

import {t} from '../../utils/i18n';
import type {NotificationPermission, Notifications} from '../DeviceServices';
import {resolveAndroidPermission} from './androidNotificationPermission';
import {createTapDispatcher, serializeTarget} from './notificationTaps';

const CHANNEL_ID = 'league';
const SMALL_ICON_COLOR = '#2B6A35';
const HAS_REQUESTED_KEY = 'hasRequestedNotificationPermission';

// A database of its own, so that erasing the member's cache at sign-out leaves it intact.
const permissionStorage = createAsyncStorage('permissions');
const tapDispatcher = createTapDispatcher();
let hasReadInitialNotification = false;

function handleEvent({type, detail}: Event): void {
  if (type === EventType.PRESS && detail.notification) {
    tapDispatcher.dispatch(detail.notification);
  }
}

/** Must run in the entry file: Android starts the background handler without mounting the app. */
export function registerNotificationHandlers(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
}

async function dispatchInitialNotification(): Promise<void> {
  const initial = await notifee.getInitialNotification();
  if (initial) {
    tapDispatcher.dispatch(initial.notification);
  }
}

async function getPermission(): Promise<NotificationPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;

  if (Platform.OS === 'android') {
    return resolveAndroidPermission({
      apiLevel: Platform.Version,
      isAuthorized,
      isChannelBlocked: await notifee.isChannelBlocked(CHANNEL_ID),
      hasRequested:
        (await permissionStorage.getItem(HAS_REQUESTED_KEY)) !== null,
    });
  }
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return isAuthorized ? 'granted' : 'denied';
}

/** Idempotent, and a no-op on iOS. */
async function createChannel(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t('notifications.channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

export const notifications: Notifications = {
  getPermission,

  async requestPermission() {
    await notifee.requestPermission({alert: true, sound: true, badge: false});
    if (Platform.OS === 'android') {
      await permissionStorage.setItem(HAS_REQUESTED_KEY, 'true');
    }
    return getPermission();
  },

  async display({id, title, body, kind, roundId}) {
    // Without permission, displayNotification can resolve although nothing is displayed.
    const permission = await getPermission();
    if (permission !== 'granted') {
      throw new Error(
        `Cannot display notification ${id}: permission is ${permission}.`,
      );
    }
    await createChannel();
    await notifee.displayNotification({
      id,
      title,
      body,
      data: serializeTarget({kind, roundId}),
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: SMALL_ICON_COLOR,
        importance: AndroidImportance.HIGH,
        onlyAlertOnce: true,
        // Without a pressAction, a tap does not open the app.
        pressAction: {id: 'default'},
        style: {type: AndroidStyle.BIGTEXT, text: body},
      },
      ios: {sound: 'default'},
    });
  },

  clearAll: () => notifee.cancelDisplayedNotifications(),

  subscribeToTaps(listener) {
    // Android repeats the initial notification for as long as the activity lives.
    if (!hasReadInitialNotification) {
      hasReadInitialNotification = true;
      dispatchInitialNotification();
    }
    return tapDispatcher.subscribe(listener);
  },
};
