import {act, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';
import {buildRound} from '../support/factories';
import {listRequests, serveLeague} from '../support/fakeApi';
import {createFakeDevice} from '../support/fakeDevice';
import {FakeWebSocket} from '../support/FakeWebSocket';
import {advanceTime, launchSignedIn, pressControl} from '../support/renderApp';

const NOTIFICATION = {
  id: 'n1',
  kind: 'pairings_posted',
  title: 'Pairings posted',
  body: 'Group 3',
  roundId: null,
};
const ACK_FRAME = {type: 'ack', id: NOTIFICATION.id};

function createDeviceWithPermission(permission: string) {
  const device = createFakeDevice();
  device.notifications.getPermission.mockResolvedValue(permission);
  return device;
}

async function receiveFrame(frame: object) {
  FakeWebSocket.getLatest().receiveFrame(frame);
  await advanceTime();
}

async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach(listener => listener(state)));
  await advanceTime();
}

afterEach(() => {
  AppState.currentState = 'active';
});

describe('permission', () => {
  test('is requested after sign-in, and a grant registers the device', async () => {
    const device = await launchSignedIn(
      serveLeague(),
      createDeviceWithPermission('undetermined'),
    );

    expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
    expect(listRequests('PUT /me/device')).toHaveLength(1);
  });

  test('a denial unregisters the device', async () => {
    await launchSignedIn(serveLeague(), createDeviceWithPermission('denied'));

    expect(listRequests('DELETE /me/device')).toHaveLength(1);
  });

  test('a denial shows the banner in Profile until it is reversed in Settings', async () => {
    const device = await launchSignedIn(
      serveLeague(),
      createDeviceWithPermission('denied'),
    );
    await pressControl('Open your profile');
    expect(screen.getByText(/Notifications are off/)).toBeVisible();

    await setAppState('background');
    device.notifications.getPermission.mockResolvedValue('granted');
    await setAppState('active');

    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });
});

describe('a notification', () => {
  test('is displayed, then acknowledged', async () => {
    const device = await launchSignedIn(serveLeague());

    await receiveFrame({type: 'notification', ...NOTIFICATION});

    expect(device.notifications.display).toHaveBeenCalledWith(
      expect.objectContaining(NOTIFICATION),
    );
    expect(FakeWebSocket.getLatest().sentFrames).toContainEqual(ACK_FRAME);
  });

  test('that could not be displayed is not acknowledged', async () => {
    const device = await launchSignedIn(serveLeague());
    device.notifications.display.mockRejectedValue(
      new Error('Channel blocked'),
    );

    await receiveFrame({type: 'notification', ...NOTIFICATION});

    expect(FakeWebSocket.getLatest().sentFrames).not.toContainEqual(ACK_FRAME);
  });

  test('opens its round when tapped', async () => {
    const round = buildRound();
    const device = await launchSignedIn(serveLeague({rounds: [round]}));

    act(() =>
      device.tapNotification({kind: 'rsvp_reminder', roundId: round.id}),
    );

    expect(
      await screen.findByRole('heading', {name: round.courseName}),
    ).toBeVisible();
  });

  test('of a referral opens the received referrals when tapped', async () => {
    const device = await launchSignedIn(serveLeague());
    await pressControl('Open your profile');

    act(() =>
      device.tapNotification({kind: 'referral_received', roundId: null}),
    );

    expect(await screen.findByRole('tab', {name: /Received/})).toBeSelected();
  });
});

describe('the socket', () => {
  test('sends the token in its first frame and not in its URL', async () => {
    const profile = serveLeague();
    await launchSignedIn(profile);
    const socket = FakeWebSocket.getLatest();

    socket.onopen?.();

    expect(socket.url).toBe('wss://league.example/ws/events');
    expect(socket.sentFrames).toEqual([
      {type: 'authenticate', token: `token-${profile.id}`},
    ]);
  });

  test('turns a burst of events into one refetch', async () => {
    await launchSignedIn(serveLeague());
    const requestCount = listRequests('GET /rounds').length;

    for (const resource of ['rounds', 'rounds', 'members', 'rounds']) {
      await receiveFrame({type: 'changed', resource});
    }
    await advanceTime(1000);

    expect(listRequests('GET /rounds')).toHaveLength(requestCount + 1);
  });

  test('refetches after a reconnect', async () => {
    await launchSignedIn(serveLeague());
    const requestCount = listRequests('GET /rounds').length;

    FakeWebSocket.getLatest().close(1013);
    await advanceTime(1000);
    await receiveFrame({type: 'ready'});
    await advanceTime(1000);

    expect(FakeWebSocket.instances).toHaveLength(2);
    expect(listRequests('GET /rounds')).toHaveLength(requestCount + 1);
  });

  test('stays closed in the background', async () => {
    await launchSignedIn(serveLeague());

    await setAppState('background');
    await advanceTime(60_000);

    expect(FakeWebSocket.instances.map(socket => socket.readyState)).toEqual([
      3,
    ]);
  });
});
