import {Linking, Platform, Share} from 'react-native';

import type {Links} from '../DeviceServices';
import {buildCallUrl, buildMapUrl, buildTextMessageUrl} from './linkUrls';

export const links: Links = {
  openSettings: () => Linking.openSettings(),
  openCall: phone => Linking.openURL(buildCallUrl(phone)),
  openTextMessage: phone => Linking.openURL(buildTextMessageUrl(phone)),
  openMap: address => Linking.openURL(buildMapUrl(address, Platform.OS)),
  async shareText(text) {
    await Share.share({message: text});
  },
};
