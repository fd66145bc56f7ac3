import type {
  Notifications,
  NotificationTarget,
} from '../../src/device/DeviceServices';
import {displayBanner} from '../banners';
import {isPermissionGranted} from './permissions';

const tapListeners = new Set<(target: NotificationTarget) => void>();

async function getPermission() {
  return isPermissionGranted('notification') ? 'granted' : 'denied';
}

export const notifications: Notifications = {
  getPermission,
  requestPermission: getPermission,
  async display(notification) {
    displayBanner({
      source: 'Notification',
      text: `${notification.title}\n${notification.body}`,
      onClick: () => tapListeners.forEach(listener => listener(notification)),
    });
  },
  async clearAll() {
    document
      .querySelectorAll('[data-source="Notification"]')
      .forEach(banner => banner.remove());
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
