import './global.css';
import {NavigationContainer} from '@react-navigation/native';
import {focusManager, QueryClientProvider} from '@tanstack/react-query';
import {useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar, useColorScheme, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ErrorFallback} from './src/components/ErrorFallback';
import {SheetHost} from './src/components/SheetHost';
import {ToastHost} from './src/components/ToastHost';
import {DeviceContext} from './src/device/DeviceContext';
import type {DeviceServices} from './src/device/DeviceServices';
import {RootNavigator} from './src/navigation/RootNavigator';
import {useNavigationTheme} from './src/navigation/useNavigationTheme';
import {apiClient} from './src/services/apiClient';
import {createQueryClient} from './src/services/queryClient';
import {restoreSession} from './src/services/session';
import {
  setConnected,
  useConnectivityStore,
} from './src/store/connectivityStore';
import {useSessionStore} from './src/store/sessionStore';
import {useIsForeground} from './src/utils/hooks/useIsForeground';

const signedOutQueryClient = createQueryClient();

function SessionRoot() {
  const session = useSessionStore(state => state.session);
  const theme = useNavigationTheme();
  const isDark = useColorScheme() === 'dark';
  // The key discards every screen, sheet and navigation state of the previous session.
  return (
    <QueryClientProvider
      key={session?.token}
      client={session?.queryClient ?? signedOutQueryClient}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
        <SheetHost>
          <RootNavigator />
        </SheetHost>
      </NavigationContainer>
    </QueryClientProvider>
  );
}

/** A cached reply may be what crashed a screen, and would crash it again. */
function discardCachedReplies() {
  const {isConnected} = useConnectivityStore.getState();
  if (isConnected) {
    useSessionStore.getState().session?.queryClient.clear();
  }
}

interface AppProps {
  apiUrl: string;
  deviceServices: DeviceServices;
}

export default function App({apiUrl, deviceServices}: AppProps) {
  const isRestored = useSessionStore(state => state.isRestored);
  const isForeground = useIsForeground();

  useEffect(() => {
    apiClient.defaults.baseURL = apiUrl;
    restoreSession(deviceServices);
    return deviceServices.network.subscribe(setConnected);
  }, [apiUrl, deviceServices]);

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  // Until the session is restored, the root's brand color continues the launch screen.
  return (
    <GestureHandlerRootView>
      <View className="flex-1 bg-brand">
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <DeviceContext value={deviceServices}>
              <ErrorBoundary
                FallbackComponent={ErrorFallback}
                onReset={discardCachedReplies}>
                {isRestored && <SessionRoot />}
              </ErrorBoundary>
              <ToastHost />
            </DeviceContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  );
}
