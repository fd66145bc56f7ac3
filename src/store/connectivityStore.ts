import {create} from 'zustand';

interface ConnectivityState {
  /** Whether the phone reports a network. */
  isConnected: boolean;
  /** Whether the latest request got a reply. A weak signal can be connected but unreachable. */
  isServerReachable: boolean;
  /** The time of the latest successful request, in milliseconds since the epoch. */
  lastSyncedAt: number | null;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isConnected: true,
  isServerReachable: true,
  lastSyncedAt: null,
}));

export function useIsOffline(): boolean {
  return useConnectivityStore(
    state => !state.isConnected || !state.isServerReachable,
  );
}

/** A new network is assumed to reach the server until a request shows otherwise. */
export function setConnected(isConnected: boolean): void {
  useConnectivityStore.setState({isConnected, isServerReachable: isConnected});
}
