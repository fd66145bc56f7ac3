import type {DeviceServices} from '../../src/device/DeviceServices';
import {displayBanner} from '../banners';
import {DateTimePicker} from './DateTimePicker';
import {notifications} from './notifications';
import {isPermissionGranted} from './permissions';
import {photoPicker} from './photoPicker';

export const browserDeviceServices: DeviceServices = {
  notifications,
  photoPicker,
  DateTimePicker,
  tokenStorage: {
    read: async () => localStorage.getItem('token'),
    write: async token => localStorage.setItem('token', token),
    clear: async () => localStorage.removeItem('token'),
  },
  calendar: {
    requestPermission: async () => isPermissionGranted('calendar'),
    async addEvent({title, location, notes, start, end}) {
      const period = `${start.toISOString()} to ${end.toISOString()}`;
      displayBanner({
        source: 'Calendar',
        text: [title, location, period, notes].join('\n'),
      });
      return 'saved';
    },
  },
  network: {
    subscribe(listener) {
      const reportState = () => listener(navigator.onLine);
      reportState();
      addEventListener('online', reportState);
      addEventListener('offline', reportState);
      return () => {
        removeEventListener('online', reportState);
        removeEventListener('offline', reportState);
      };
    },
  },
  haptics: {playLightImpact: () => undefined},
  links: {
    openSettings: async () =>
      displayBanner({source: 'Settings', text: 'Linkside'}),
    openCall: async text => displayBanner({source: 'Phone', text}),
    openTextMessage: async text => displayBanner({source: 'New message', text}),
    openMap: async text => displayBanner({source: 'Maps', text}),
    shareText: async text => displayBanner({source: 'Share', text}),
  },
};
