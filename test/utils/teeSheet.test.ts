import {
  formatTeeSheet,
  inferStartInterval,
} from '../../src/utils/helpers/teeSheet';
import {andre, beth, elena} from '../support/adminPairings';
import {buildRound} from '../support/factories';

describe('inferStartInterval', () => {
  test('is 10 minutes before the first post', () => {
    expect(inferStartInterval(buildRound())).toBe(10);
  });

  test.each([
    ['consecutive groups', 2, '2027-05-13T21:38:00Z', 8],
    ['a gap in the numbers', 3, '2027-05-13T21:54:00Z', 12],
    ['no start time', 2, null, 0],
    ['a single group', 1, '2027-05-13T21:30:00Z', 10],
    ['an interval that is not offered', 2, '2027-05-13T21:45:00Z', 10],
  ])('handles %s', (_description, number, startTime, expectedInterval) => {
    const round = buildRound({groups: [{number, startTime, members: [andre]}]});

    expect(inferStartInterval(round)).toBe(expectedInterval);
  });
});

test('the tee sheet lists the posted numbers, league times and names', () => {
  const round = buildRound({
    groups: [
      {number: 1, startTime: null, members: [andre, beth]},
      {number: 3, startTime: '2027-05-13T21:50:00Z', members: [elena]},
    ],
  });

  expect(formatTeeSheet(round, 'America/Denver').split('\n')).toEqual([
    'Willow Creek Golf Club',
    'Thursday, May 13, 2027',
    'Scramble · 3 players · All times MT',
    '',
    'Group 1 · 3:30 PM',
    'Andre Walker',
    'Beth Lindgren',
    '',
    'Group 3 · 3:50 PM',
    'Elena Ruiz',
  ]);
});
