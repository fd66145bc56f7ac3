import axios, {type AxiosError} from 'axios';
import {useConnectivityStore} from '../store/connectivityStore';
import {endSession, useSessionStore} from '../store/sessionStore';
import {t} from '../utils/i18n';
import {showErrorToast} from '../utils/toasts';
import {createOfflineError, toApiError} from './ApiError';

export const TIMEOUT_MS = 10_000;

/** Every request goes through this client, and every failure leaves it as an ApiError. */
export const apiClient = axios.create({timeout: TIMEOUT_MS});

function getAuthorization(): string | undefined {
  const {session} = useSessionStore.getState();
  return session ? `Bearer ${session.token}` : undefined;
}

apiClient.interceptors.request.use(
  config => {
    config.headers.Authorization = getAuthorization();
    return config;
  },
  null,
  // Reads the token when the request is made, so a request never carries a later session's token.
  {synchronous: true},
);

apiClient.interceptors.response.use(
  response => {
    useConnectivityStore.setState({
      isServerReachable: true,
      lastSyncedAt: Date.now(),
    });
    return response;
  },
  (error: AxiosError) => {
    useConnectivityStore.setState({
      isServerReachable: error.response !== undefined,
    });
    const sentAuthorization = error.config?.headers?.Authorization;
    if (
      error.response?.status === 401 &&
      sentAuthorization &&
      sentAuthorization === getAuthorization()
    ) {
      endSession();
      showErrorToast(t('errors.signedOut'));
    }
    throw toApiError(error);
  },
);

/** Refuses a write while the phone has no network. Writes are never queued. */
export function assertConnected(): void {
  if (!useConnectivityStore.getState().isConnected) {
    throw createOfflineError();
  }
}
