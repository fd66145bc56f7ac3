import type {NotificationPermission} from '../DeviceServices';

/** Android 13, the first version with a notification permission prompt. */
const FIRST_API_LEVEL_WITH_PROMPT = 33;

interface AndroidNotificationState {
  apiLevel: number;
  isAuthorized: boolean;
  isChannelBlocked: boolean;
  hasRequested: boolean;
}

/** Android reports "never asked" and "denied" alike, so `hasRequested` distinguishes them. */
export function resolveAndroidPermission({
  apiLevel,
  isAuthorized,
  isChannelBlocked,
  hasRequested,
}: AndroidNotificationState): NotificationPermission {
  if (isAuthorized) {
    return isChannelBlocked ? 'denied' : 'granted';
  }
  const canPrompt = apiLevel >= FIRST_API_LEVEL_WITH_PROMPT && !hasRequested;
  return canPrompt ? 'undetermined' : 'denied';
}
