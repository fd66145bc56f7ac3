import {Platform} from 'react-native';

import type {DeviceServices} from '../DeviceServices';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {calendar} from './calendar';
import {haptics} from './haptics';
import {IosDateTimePicker} from './IosDateTimePicker';
import {links} from './links';
import {network} from './network';
import {notifications} from './notifications';
import {photoPicker} from './photoPicker';
import {tokenStorage} from './tokenStorage';

export {registerNotificationHandlers} from './notifications';

export const nativeDeviceServices: DeviceServices = {
  tokenStorage,
  notifications,
  calendar,
  photoPicker,
  DateTimePicker:
    Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  network,
  haptics,
  links,
};
