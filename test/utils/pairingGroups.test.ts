import {
  areGroupsEqual,
  assignPlayer,
  countIntroductions,
  swapPlayers,
  unassignPlayer,
} from '../../src/utils/helpers/pairingGroups';

const groups = [['a', 'b'], ['c'], ['d']];

describe('assignPlayer', () => {
  test('adds an unassigned member to a group', () => {
    expect(assignPlayer(groups, 'e', 1)).toEqual([
      ['a', 'b'],
      ['c', 'e'],
      ['d'],
    ]);
  });

  test('appends a group for the index after the last', () => {
    expect(assignPlayer(groups, 'a', 3)).toEqual([['b'], ['c'], ['d'], ['a']]);
  });

  test('reaches a later group when the source group empties', () => {
    expect(assignPlayer(groups, 'c', 2)).toEqual([
      ['a', 'b'],
      ['d', 'c'],
    ]);
  });
});

describe('swapPlayers', () => {
  test('exchanges members of two groups', () => {
    expect(swapPlayers(groups, 'a', 'd')).toEqual([['d', 'b'], ['c'], ['a']]);
  });

  test('replaces an assigned member with an unassigned one', () => {
    expect(swapPlayers(groups, 'e', 'b')).toEqual([['a', 'e'], ['c'], ['d']]);
  });
});

test('unassigning the only member of a group removes the group', () => {
  expect(unassignPlayer(groups, 'c')).toEqual([['a', 'b'], ['d']]);
});

describe('areGroupsEqual', () => {
  test('ignores the order within a group', () => {
    expect(areGroupsEqual(groups, [['b', 'a'], ['c'], ['d']])).toBe(true);
  });

  test('respects the order of the groups', () => {
    expect(areGroupsEqual(groups, [['a', 'b'], ['d'], ['c']])).toBe(false);
  });
});

describe('countIntroductions', () => {
  const foursome = [['a', 'b', 'c', 'd']];

  test('a foursome of strangers makes six', () => {
    expect(countIntroductions(foursome, [])).toBe(6);
  });

  test('a pair in the history does not count, in either order', () => {
    const history = [{memberIds: ['c', 'a'], sharedRoundCount: 2}];

    expect(countIntroductions(foursome, history)).toBe(5);
  });
});
