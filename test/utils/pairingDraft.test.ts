import {
  buildGroups,
  collectPlayers,
  createDraft,
  resolveDraft,
} from '../../src/utils/helpers/pairingDraft';
import {
  andre,
  beth,
  buildRsvps,
  elena,
  listIds,
  withGroups,
} from '../support/adminPairings';
import {buildRound} from '../support/factories';

const round = buildRound();
const players = collectPlayers(round, buildRsvps([andre, beth]));

test('only members who are in can be assigned', () => {
  const rsvps = [
    ...buildRsvps([andre]),
    ...buildRsvps([beth], 'out'),
    ...buildRsvps([elena], null),
  ];

  expect([...collectPlayers(round, rsvps).keys()]).toEqual([andre.id]);
});

test('a posted member who is missing from the RSVPs remains a player', () => {
  expect(collectPlayers(withGroups(round, [[elena]]), []).has(elena.id)).toBe(
    true,
  );
});

test('a draft drops a withdrawn member and their emptied group', () => {
  const draft = {...createDraft(round), groups: [[elena.id], [andre.id]]};

  expect(resolveDraft(draft, round, players).groups).toEqual([[andre.id]]);
});

test('a changed draft keeps its base version after another post', () => {
  const draft = {...createDraft(round), groups: [[andre.id]]};

  expect(
    resolveDraft(draft, withGroups(round, [[beth]]), players).baseVersion,
  ).toBe(0);
});

test('a draft that equals a later post takes its version', () => {
  const postedRound = withGroups(round, [[andre, beth]]);
  const draft = {
    ...createDraft(postedRound),
    baseVersion: 0,
    groups: [listIds([beth, andre])],
  };

  expect(resolveDraft(draft, postedRound, players).baseVersion).toBe(1);
});

test.each([
  [8, ['2027-05-13T21:30:00.000Z', '2027-05-13T21:38:00.000Z']],
  [0, [null, null]],
] as const)(
  'an interval of %i minutes sets the start times',
  (startInterval, expectedTimes) => {
    const draft = {
      ...createDraft(round),
      groups: [[andre.id], [beth.id]],
      startInterval,
    };

    const groups = buildGroups(draft, round.teeTime, players);

    expect(groups.map(group => group.startTime)).toEqual(expectedTimes);
  },
);
