import {trigger} from 'react-native-haptic-feedback';

import type {Haptics} from '../DeviceServices';

export const haptics: Haptics = {
  playLightImpact: () => trigger('impactLight'),
};
