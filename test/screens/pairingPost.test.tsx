import {screen} from '@testing-library/react-native';
import {
  andre,
  beth,
  buildRsvps,
  openPairings,
  serveRound,
  startGroup,
  withGroups,
} from '../support/adminPairings';
import {buildRound} from '../support/factories';
import {api, buildError, listRequestBodies} from '../support/fakeApi';
import {pressControl} from '../support/renderApp';

const round = buildRound();
const pairingsPath = `/admin/rounds/${round.id}/pairings`;
const players = [andre, beth];
const postedRound = withGroups(round, [players]);

function listPosts() {
  return listRequestBodies(`PUT ${pairingsPath}`);
}

async function draftTwoGroups() {
  await openPairings(round, players);
  await startGroup(andre);
  await startGroup(beth);
}

test('a post sends the groups with start times at the chosen interval', async () => {
  await draftTwoGroups();
  await pressControl('12 min', 'radio');

  await pressControl('Post pairings');

  expect(listPosts()).toEqual([
    {
      pairingsVersion: 0,
      groups: [
        {memberIds: [andre.id], startTime: '2027-05-13T21:30:00.000Z'},
        {memberIds: [beth.id], startTime: '2027-05-13T21:42:00.000Z'},
      ],
    },
  ]);
});

test('a successful post ends the draft and offers the tee sheet', async () => {
  await draftTwoGroups();
  api.onPut(pairingsPath).reply(200, postedRound);
  serveRound(postedRound, buildRsvps(players));

  await pressControl('Post pairings');

  expect(screen.getByRole('button', {name: 'Share tee sheet'})).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Discard draft'})).toBeNull();
});

test('a post with an unassigned player warns first', async () => {
  await openPairings(round, players);
  await startGroup(andre);

  await pressControl('Post pairings');

  expect(screen.getByText(/^Beth Lindgren will see/)).toBeVisible();
  expect(listPosts()).toEqual([]);
});

test('a failed post shows the error and keeps the draft', async () => {
  api.onPut(pairingsPath).reply(500);
  await draftTwoGroups();

  await pressControl('Post pairings');

  expect(
    screen.getByText(/^Something went wrong on our end/),
  ).toBeOnTheScreen();
  expect(screen.getByText('2 of 2 placed')).toBeVisible();
});

describe('after a conflicting post', () => {
  beforeEach(async () => {
    await draftTwoGroups();
    api
      .onPut(pairingsPath)
      .reply(409, buildError('pairings_changed', 'The pairings changed.'));
    serveRound(postedRound, buildRsvps(players));
    await pressControl('Post pairings');
  });

  test('the draft stays on screen', async () => {
    await pressControl('Keep editing');

    expect(screen.getByRole('button', {name: /^Group 2, /})).toBeVisible();
  });

  test('the draft can be posted over the current version', async () => {
    await pressControl('Post my draft instead');

    const [refusedPost, secondPost] = listPosts();
    expect(secondPost).toEqual({...refusedPost, pairingsVersion: 1});
  });

  test('the posted pairings can replace the draft', async () => {
    await pressControl('Load the posted pairings');

    expect(
      screen.getByRole('button', {name: 'Group 1, 3:30 PM, 2 of 4'}),
    ).toBeVisible();
  });
});

describe('posted groups with a gap in their numbers', () => {
  const roundWithGap = {
    ...postedRound,
    groups: [
      {number: 1, startTime: '2027-05-13T21:30:00Z', members: [andre]},
      {number: 3, startTime: '2027-05-13T21:46:00Z', members: [beth]},
    ],
  };

  test('reopen with their numbers, times and interval', async () => {
    await openPairings(roundWithGap, players);

    expect(
      screen.getByRole('button', {name: /^Group 3, 3:46 PM/}),
    ).toBeVisible();
    expect(screen.getByRole('radio', {name: '8 min'})).toBeChecked();
  });

  test('are renumbered, with a notice, by an edit', async () => {
    await openPairings(roundWithGap, players);

    await pressControl('10 min', 'radio');

    expect(
      screen.getByRole('button', {name: /^Group 2, 3:40 PM/}),
    ).toBeVisible();
    expect(screen.getByText(/moves the later groups up/)).toBeVisible();
  });
});

test('the tee sheet goes to the share sheet', async () => {
  const device = await openPairings(postedRound, players);

  await pressControl('Share tee sheet');

  expect(device.links.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Group 1 · 3:30 PM\nAndre Walker\nBeth Lindgren'),
  );
});
