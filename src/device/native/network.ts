import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import type {Network} from '../DeviceServices';

// By default NetInfo polls a Google URL for isInternetReachable, which the app does not read.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: Network = {
  subscribe(listener) {
    // isConnected is null while the state is unknown, which must not block requests.
    const unsubscribeFromNetInfo = NetInfo.addEventListener(state =>
      listener(state.isConnected !== false),
    );
    // iOS delivers no network change while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        NetInfo.refresh();
      }
    });

    return () => {
      unsubscribeFromNetInfo();
      appStateSubscription.remove();
    };
  },
};
