import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from 'react-native-reanimated';
import {installationStorage, memberStorage} from '../../src/services/storage';
import {useConnectivityStore} from '../../src/store/connectivityStore';
import {useInstallationStore} from '../../src/store/installationStore';
import {useNotificationStore} from '../../src/store/notificationStore';
import {NOW} from './factories';
import {api} from './fakeApi';
import {FakeWebSocket} from './FakeWebSocket';

setUpTests();
// The bottom sheet library causes a Reanimated warning for each of its hooks.
configureReanimatedLogger({level: ReanimatedLogLevel.error});
Object.assign(globalThis, {WebSocket: FakeWebSocket});

beforeEach(async () => {
  jest.useFakeTimers({now: NOW});
  jest.clearAllTimers();
  api.reset();
  FakeWebSocket.instances = [];
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  useInstallationStore.setState(useInstallationStore.getInitialState());
  useNotificationStore.setState(useNotificationStore.getInitialState());
  await Promise.all([memberStorage.clear(), installationStorage.clear()]);
});
