import {act, screen} from '@testing-library/react-native';
import {memberStorage} from '../../src/services/storage';
import {buildProfile, buildRound} from '../support/factories';
import {
  api,
  buildError,
  createDeferredReply,
  listRequests,
  serveLeague,
} from '../support/fakeApi';
import {createFakeDevice, type FakeDevice} from '../support/fakeDevice';
import {
  advanceTime,
  launchApp,
  launchSignedIn,
  pressControl,
  publishRoundsChange,
  confirmAction,
  typeText,
} from '../support/renderApp';

const round = buildRound();

async function signOut() {
  await pressControl('Open your profile');
  await confirmAction('Sign out');
}

async function restartOffline(device: FakeDevice) {
  screen.unmount();
  api.reset();
  api.onAny().networkError();
  device.setConnected(false);
  await launchApp(device);
  await advanceTime(10);
}

test('requests carry the bearer token', async () => {
  const profile = serveLeague();

  await launchSignedIn(profile);

  expect(listRequests('GET /rounds')[0].headers?.Authorization).toBe(
    `Bearer token-${profile.id}`,
  );
});

test('a 401 signs the member out', async () => {
  const device = await launchSignedIn(serveLeague());
  api
    .onGet('/rounds')
    .reply(401, buildError('not_signed_in', 'Please sign in again.'));

  await publishRoundsChange();

  expect(screen.getByRole('heading', {name: 'Sign in'})).toBeVisible();
  expect(await device.tokenStorage.read()).toBeNull();
});

test.each(['timeout', 'networkError'] as const)(
  'a %s keeps the cached rounds under the Offline bar',
  async failure => {
    await launchSignedIn(serveLeague({rounds: [round]}));
    api.resetHandlers();
    api.onAny()[failure]();

    await publishRoundsChange();

    expect(screen.getByText(round.courseName)).toBeVisible();
    expect(screen.getByText('Offline')).toBeVisible();
  },
);

test('the Offline bar clears once the server answers again', async () => {
  const profile = serveLeague();
  await launchSignedIn(profile);
  api.resetHandlers();
  api.onAny().networkError();
  await publishRoundsChange();

  api.resetHandlers();
  serveLeague({profile});
  await advanceTime(5000);

  expect(screen.queryByText('Offline')).toBeNull();
});

test('a 5xx over cached rounds keeps them and asks to retry', async () => {
  await launchSignedIn(serveLeague({rounds: [round]}));
  api.onGet('/rounds').reply(502);

  await publishRoundsChange();
  await advanceTime(1500);

  expect(screen.getByText(round.courseName)).toBeVisible();
  expect(screen.getByText(/Something went wrong on our end/)).toBeOnTheScreen();
});

test('a route that gets no reply is retried with a pause', async () => {
  await launchSignedIn(serveLeague());
  api.onGet('/rounds').networkError();
  const requestCount = listRequests('GET /rounds').length;

  await publishRoundsChange();
  await advanceTime(3000);

  expect(listRequests('GET /rounds')).toHaveLength(requestCount + 1);
});

test('an offline cold start a month later shows the cached rounds', async () => {
  const laterRound = buildRound({
    date: '2027-07-01',
    teeTime: '2027-07-01T21:30:00Z',
  });
  const device = await launchSignedIn(serveLeague({rounds: [laterRound]}));
  jest.setSystemTime(new Date('2027-06-10T16:00:00Z'));

  await restartOffline(device);

  expect(screen.getByText('Thu, Jul 1')).toBeVisible();
});

test('a token left in the keychain by an earlier installation is ignored', async () => {
  const device = createFakeDevice();
  await device.tokenStorage.write('old-token');

  await launchApp(device);

  expect(screen.getByRole('heading', {name: 'Sign in'})).toBeVisible();
});

test('signing out erases the stored replies', async () => {
  await launchSignedIn(serveLeague({rounds: [round]}));

  await signOut();

  expect(await memberStorage.getAllKeys()).toEqual([]);
});

test('a reply in flight at sign-out never reaches the next member', async () => {
  const device = await launchSignedIn(serveLeague());
  const lateReply = createDeferredReply();
  api.onGet('/rounds').reply(() => lateReply.promise);
  await publishRoundsChange();
  await signOut();

  const member = serveLeague({profile: buildProfile({name: 'Tom Becker'})});
  api.onPost('/auth/code').reply(204);
  api.onPost('/auth/verify').reply(200, {token: 'second-token', member});
  await typeText('Mobile number', '3035550133');
  await pressControl('Send code');
  await typeText('6-digit code', '048213');
  await screen.findByText('No rounds scheduled yet');
  await act(async () => lateReply.send(200, [round]));
  await restartOffline(device);

  expect(screen.getByText('No rounds scheduled yet')).toBeVisible();
  expect(screen.queryByText(round.courseName)).toBeNull();
});

test('Try again after a crash discards the reply that caused it', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await launchSignedIn(serveLeague());
  api.onGet('/rounds').reply(200, [{...round, groups: null}]);
  await publishRoundsChange();
  api.onGet('/rounds').reply(200, [round]);

  await pressControl('Try again');

  expect(await screen.findByText(round.courseName)).toBeVisible();
  consoleError.mockRestore();
});
