import {buildCalendarEvent} from '../../src/utils/helpers/calendarEvent';
import {applyRsvp, splitUpcomingRounds} from '../../src/utils/helpers/rounds';
import {buildMember, buildRound} from '../support/factories';

test('changing an RSVP moves one member between the counts', () => {
  const round = buildRound({
    myRsvp: 'in',
    inCount: 5,
    outCount: 2,
    noResponseCount: 3,
  });

  expect(applyRsvp(round, 'out')).toMatchObject({
    inCount: 4,
    outCount: 3,
    noResponseCount: 3,
  });
});

test.each(['cancelled', 'completed'] as const)(
  'a %s round is not the next round',
  status => {
    const rounds = [buildRound({status}), buildRound()];

    expect(splitUpcomingRounds(rounds, '2027-05-13')).toEqual({
      nextRound: rounds[1],
      otherRounds: [rounds[0]],
    });
  },
);

test('a cached round from before today is dropped', () => {
  expect(splitUpcomingRounds([buildRound()], '2027-05-14')).toEqual({
    nextRound: undefined,
    otherRounds: [],
  });
});

describe('the calendar event', () => {
  const member = buildMember();

  test('holds the course, address and format, and lasts 4.5 hours from the tee time', () => {
    expect(buildCalendarEvent(buildRound(), member.id)).toEqual({
      title: 'League golf at Willow Creek Golf Club',
      location: 'Willow Creek Golf Club, 4100 Fairway Dr, Littleton',
      notes: 'Format: Scramble',
      start: new Date('2027-05-13T21:30:00Z'),
      end: new Date('2027-05-14T02:00:00Z'),
    });
  });

  test('starts at the time of my group', () => {
    const round = buildRound({
      groups: [
        {number: 3, startTime: '2027-05-13T21:50:00Z', members: [member]},
      ],
    });

    expect(buildCalendarEvent(round, member.id).start).toEqual(
      new Date('2027-05-13T21:50:00Z'),
    );
  });
});
