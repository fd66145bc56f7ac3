import {act, screen} from '@testing-library/react-native';
import {buildDirectoryEntry, buildMember} from '../support/factories';
import {
  api,
  createDeferredReply,
  listRequests,
  serveLeague,
} from '../support/fakeApi';
import {serveReferrals} from '../support/fakeReferrals';
import {FakeWebSocket} from '../support/FakeWebSocket';
import {buildBoard, buildReferral} from '../support/networkingFactories';
import {advanceTime, launchSignedIn, pressControl} from '../support/renderApp';

const BOARD_COUNT = 4;

test.each([
  ['Directory', 'Inés Muñoz'],
  ['Referrals', 'Dentist buying a building'],
  ['League Board', 'Tom Becker'],
])('%s shows offline without having been opened', async (tab, expectedText) => {
  const profile = serveLeague({
    directory: [buildDirectoryEntry({name: 'Inés Muñoz'})],
  });
  serveReferrals({
    given: [buildReferral({contactDescription: 'Dentist buying a building'})],
  });
  api
    .onGet('/board')
    .reply(200, buildBoard([[buildMember({name: 'Tom Becker'}), 1]]));
  const device = await launchSignedIn(profile);
  api.resetHandlers();
  api.onAny().networkError();
  act(() => device.setConnected(false));

  await pressControl(tab, 'tab');

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('the boards are fetched only after the rounds', async () => {
  const profile = serveLeague();
  const roundsReply = createDeferredReply();
  api.onGet('/rounds').reply(() => roundsReply.promise);
  await launchSignedIn(profile);
  expect(listRequests('GET /board')).toHaveLength(0);

  roundsReply.send(200, []);
  await advanceTime(10);

  expect(listRequests('GET /board')).toHaveLength(BOARD_COUNT);
});

test('changed boards are fetched again within five minutes', async () => {
  await launchSignedIn(serveLeague());

  FakeWebSocket.getLatest().receiveFrame({type: 'changed', resource: 'board'});
  await advanceTime(5 * 60_000);

  expect(listRequests('GET /board')).toHaveLength(2 * BOARD_COUNT);
});
