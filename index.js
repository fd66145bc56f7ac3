// Must be first: it defines crypto.getRandomValues, which Hermes lacks and uuid requires.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import {
  nativeDeviceServices,
  registerNotificationHandlers,
} from './src/device/native';

/** MainActivity.kt and SceneDelegate.swift pass `apiUrl` from the build configuration. */
function Root({apiUrl}) {
  return <App apiUrl={apiUrl} deviceServices={nativeDeviceServices} />;
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => Root);
