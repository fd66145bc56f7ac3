import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useDevice} from '../../device/DeviceContext';
import type {LocalNotification} from '../../device/DeviceServices';
import {apiClient} from '../../services/apiClient';
import {openEventSocket, type Resource} from '../../services/eventSocket';
import {
  useConnectivityStore,
  useIsOffline,
} from '../../store/connectivityStore';
import {useSessionStore} from '../../store/sessionStore';
import {createBatcher} from '../helpers/batching';
import {ALL_RESOURCES, invalidateResources} from './resources';
import {useIsForeground} from './useIsForeground';
import {leagueQueryOptions} from './useLeague';
import {profileQueryOptions} from './useProfile';

const REACHABILITY_CHECK_INTERVAL_MS = 5000;

/** Random, so that one event does not make every phone refetch at the same instant. */
function getRefetchDelayMs(): number {
  return 200 + Math.random() * 600;
}

/** Keeps the socket open while the app is online in the foreground, and acts on its events. */
export function useLiveUpdates(): void {
  const queryClient = useQueryClient();
  const {notifications} = useDevice();
  const token = useSessionStore(state => state.session?.token);
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!token || !isForeground || isOffline) {
      return;
    }
    const batcher = createBatcher<Resource>(
      resources => invalidateResources(queryClient, resources),
      getRefetchDelayMs,
    );

    async function displayNotification(notification: LocalNotification) {
      if ((await notifications.getPermission()) !== 'granted') {
        return false;
      }
      await notifications.display(notification);
      return true;
    }

    const closeSocket = openEventSocket({
      apiUrl: apiClient.getUri(),
      token,
      onReady: () => ALL_RESOURCES.forEach(batcher.addItem),
      onChange: batcher.addItem,
      onNotification: notification =>
        displayNotification(notification).catch(() => false),
      // The request's 401 signs the member out.
      onTokenRejected: () => queryClient.invalidateQueries(profileQueryOptions),
    });
    return () => {
      closeSocket();
      batcher.cancel();
    };
  }, [isForeground, isOffline, notifications, queryClient, token]);
}

/** While the server is unreachable, retries one small request; its reply refetches the rest. */
export function useReachabilityCheck(): void {
  const queryClient = useQueryClient();
  const isConnected = useConnectivityStore(state => state.isConnected);
  const isServerReachable = useConnectivityStore(
    state => state.isServerReachable,
  );
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isServerReachable || !isConnected || !isForeground) {
      return;
    }
    // Not at once: a route that fails while this one answers would be retried with no pause.
    const timer = setInterval(
      () => queryClient.prefetchQuery({...leagueQueryOptions, staleTime: 0}),
      REACHABILITY_CHECK_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      if (useConnectivityStore.getState().isServerReachable) {
        queryClient.refetchQueries({
          type: 'active',
          predicate: query => query.state.status === 'error',
        });
      }
    };
  }, [isConnected, isForeground, isServerReachable, queryClient]);
}
