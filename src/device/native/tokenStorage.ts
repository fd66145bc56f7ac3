import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {TokenStorage} from '../DeviceServices';

const SERVICE = 'com.linkside.app.session';
const ACCOUNT = 'member';

export const tokenStorage: TokenStorage = {
  async read() {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },

  async write(token) {
    const result = await setGenericPassword(ACCOUNT, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service ${SERVICE}.`);
    }
  },

  async clear() {
    await resetGenericPassword({service: SERVICE});
  },
};
