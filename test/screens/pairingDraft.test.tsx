import {act, screen} from '@testing-library/react-native';
import {usePairingDraftStore} from '../../src/store/pairingDraftStore';
import {endSession} from '../../src/store/sessionStore';
import {
  andre,
  beth,
  buildRsvps,
  elena,
  grace,
  henry,
  listIds,
  openPairings,
  pressPlayer,
  serveRound,
  startGroup,
  withGroups,
} from '../support/adminPairings';
import {buildMember, buildRound} from '../support/factories';
import {api, listRequests} from '../support/fakeApi';
import {
  publishRoundsChange,
  pressControl,
  typeText,
} from '../support/renderApp';

const round = buildRound();
const suggestPath = `/admin/rounds/${round.id}/pairings/suggest`;

function getGroup(name: string) {
  return screen.getByRole('button', {name});
}

test('a selected player joins the tapped group', async () => {
  await openPairings(round, [andre, beth, elena]);
  await startGroup(andre);

  await pressPlayer(beth);
  await pressControl('Place here, group 1');

  expect(getGroup('Group 1, 3:30 PM, 2 of 4')).toBeVisible();
  expect(screen.getByText('2 of 3 placed')).toBeVisible();
});

test('a full group refuses a fifth player', async () => {
  const foursome = [andre, beth, elena, grace];
  await openPairings(withGroups(round, [foursome]), [...foursome, henry]);

  await pressPlayer(henry);
  await pressControl(/^Group 1, /);

  expect(screen.getByText('Groups hold up to 4.')).toBeOnTheScreen();
  expect(screen.getByText('4 of 5 placed')).toBeVisible();
});

test('a swap updates the count of new introductions', async () => {
  await openPairings(
    withGroups(round, [
      [andre, beth],
      [elena, grace],
    ]),
    [andre, beth, elena, grace],
    [{memberIds: listIds([andre, beth]), sharedRoundCount: 1}],
  );
  expect(screen.getByText('1 new introduction')).toBeVisible();

  await pressPlayer(andre);
  await pressPlayer(elena);

  expect(screen.getByText('2 new introductions')).toBeVisible();
});

test('a removed player is no longer assigned', async () => {
  await openPairings(withGroups(round, [[andre, beth]]), [andre, beth]);

  await pressPlayer(beth);
  await pressControl('Remove Beth Lindgren from the group');

  expect(screen.getByText('1 of 2 placed')).toBeVisible();
});

test('an open slot finds one of 200 players by name', async () => {
  const others = Array.from({length: 198}, (_, index) =>
    buildMember({name: `Player ${index}`}),
  );
  await openPairings(withGroups(round, [[andre]]), [andre, ...others, henry]);

  await pressControl('Add player, group 1');
  await typeText('Search name or company', 'henry');
  await pressControl(/Henry Adams/);

  expect(getGroup('Group 1, 3:30 PM, 2 of 4')).toBeVisible();
});

describe('Suggest', () => {
  beforeEach(async () => {
    api
      .onPost(suggestPath)
      .reply(200, {groups: [{memberIds: listIds([andre, beth])}]});
    await openPairings(round, [andre, beth]);
  });

  test('fills an empty draft', async () => {
    await pressControl('Suggest');

    expect(screen.getByText('2 of 2 placed')).toBeVisible();
  });

  test('replaces an unedited suggestion without asking', async () => {
    await pressControl('Suggest');

    await pressControl('Suggest');

    expect(listRequests(`POST ${suggestPath}`)).toHaveLength(2);
  });

  test('asks before it replaces manual work', async () => {
    await startGroup(andre);

    await pressControl('Suggest');
    expect(listRequests(`POST ${suggestPath}`)).toEqual([]);
    await pressControl('Replace groups');

    expect(screen.getByText('2 of 2 placed')).toBeVisible();
  });
});

describe('a draft', () => {
  beforeEach(async () => {
    await openPairings(round, [andre, beth]);
    await startGroup(andre);
  });

  test('survives leaving the screen', async () => {
    await pressControl('Back');

    await pressControl(/Draft, not posted/);

    expect(screen.getByText('1 of 2 placed')).toBeVisible();
  });

  test('can be discarded', async () => {
    await pressControl('Discard draft');
    await pressControl('Discard');

    expect(screen.getByText('0 of 2 placed')).toBeVisible();
  });

  test('follows RSVPs that change', async () => {
    serveRound(round, buildRsvps([beth, elena, grace]));

    await publishRoundsChange();

    expect(screen.getByText('0 of 3 placed')).toBeVisible();
  });

  test('is erased at sign-out', async () => {
    expect(usePairingDraftStore.getState().draftsByRoundId).toHaveProperty(
      round.id,
    );

    await act(async () => endSession());

    expect(usePairingDraftStore.getState().draftsByRoundId).toEqual({});
  });
});

test('a round with no one in explains what to do', async () => {
  await openPairings(round, []);

  expect(screen.getByText('No one is in yet')).toBeVisible();
});

test.each([
  ['cancelled', 'This round was cancelled'],
  ['completed', 'This round has been played'],
] as const)('a %s round cannot be paired', async (status, expectedTitle) => {
  await openPairings(round, [andre]);
  serveRound({...round, status}, buildRsvps([andre]));

  await publishRoundsChange();

  expect(screen.getByText(expectedTitle)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Post pairings'})).toBeNull();
});
