import {
  isPairingDue,
  listStartedRounds,
} from '../../src/utils/helpers/roundTasks';
import {buildRound, NOW} from '../support/factories';

const YESTERDAY = '2027-05-09T21:30:00Z';
const closedRound = buildRound({rsvpDeadline: YESTERDAY, inCount: 4});

test('pairings are due once RSVPs have closed', () => {
  expect(isPairingDue(closedRound, NOW)).toBe(true);
});

test.each([
  ['RSVPs are open', {rsvpDeadline: '2027-05-11T23:00:00Z'}],
  ['no one is in', {inCount: 0}],
  ['they are posted', {status: 'pairings_posted'}],
  ['the round has started', {teeTime: YESTERDAY}],
] as const)('pairings are not due when %s', (_description, fields) => {
  expect(isPairingDue({...closedRound, ...fields}, NOW)).toBe(false);
});

describe('listStartedRounds', () => {
  const startedRound = buildRound({teeTime: YESTERDAY});

  test('omits future and cancelled rounds', () => {
    const cancelledRound = buildRound({
      teeTime: YESTERDAY,
      status: 'cancelled',
    });

    expect(listStartedRounds([buildRound()], [cancelledRound], NOW)).toEqual(
      [],
    );
  });

  test('lists a round that is in both lists once', () => {
    expect(listStartedRounds([startedRound], [startedRound], NOW)).toEqual([
      startedRound,
    ]);
  });

  test('sorts the latest first', () => {
    const laterRound = buildRound({teeTime: '2027-05-10T14:00:00Z'});

    expect(listStartedRounds([startedRound, laterRound], [], NOW)).toEqual([
      laterRound,
      startedRound,
    ]);
  });
});
