import type {DeviceServices} from '../device/DeviceServices';
import {useConnectivityStore} from '../store/connectivityStore';
import {useInstallationStore} from '../store/installationStore';
import {useSessionStore, type Session} from '../store/sessionStore';
import {createQueryClient} from './queryClient';
import {persistQueries} from './queryPersistence';
import {memberStorage} from './storage';

const MEMBER_ID_KEY = 'memberId';

/** Each session has its own QueryClient, so a late reply cannot reach the next member's cache. */
async function createSession(
  device: DeviceServices,
  token: string,
  memberId: string,
): Promise<Session> {
  const queryClient = createQueryClient();
  const stopPersisting = await persistQueries(queryClient, memberId);

  async function eraseData() {
    stopPersisting();
    queryClient.clear();
    useConnectivityStore.setState({lastSyncedAt: null});
    await Promise.all([
      device.tokenStorage.clear(),
      memberStorage.clear(),
      device.notifications.clearAll(),
    ]);
  }

  return {token, queryClient, eraseData};
}

/** Stores a new sign-in. The caller activates the returned session. */
export async function storeSession(
  device: DeviceServices,
  token: string,
  memberId: string,
): Promise<Session> {
  await memberStorage.clear();
  await device.tokenStorage.write(token);
  await memberStorage.setItem(MEMBER_ID_KEY, memberId);
  return createSession(device, token, memberId);
}

async function readSession(device: DeviceServices): Promise<Session | null> {
  const [token, memberId] = await Promise.all([
    device.tokenStorage.read(),
    memberStorage.getItem(MEMBER_ID_KEY),
  ]);
  // The iOS keychain outlives an uninstall, so a token without a member id is not a session.
  return token && memberId ? createSession(device, token, memberId) : null;
}

function getLatestUpdateTime(session: Session | null): number | null {
  const queries = session?.queryClient.getQueryCache().getAll() ?? [];
  return (
    Math.max(0, ...queries.map(query => query.state.dataUpdatedAt)) || null
  );
}

/** Resumes the stored session, if there is one, without waiting for the network. */
export async function restoreSession(device: DeviceServices): Promise<void> {
  const [session] = await Promise.all([
    readSession(device).catch(error => {
      console.warn('Stored session not readable', error);
      return null;
    }),
    useInstallationStore.persist.rehydrate(),
  ]);
  useConnectivityStore.setState({lastSyncedAt: getLatestUpdateTime(session)});
  useSessionStore.setState({session, isRestored: true});
}
