import {
  combineDateAndTime,
  getFollowingDeadline,
  getSeriesEndDate,
  suggestSchedule,
} from '../../src/utils/helpers/roundSchedule';
import {buildRound, NOW} from '../support/factories';

const clock = {now: NOW, timeZone: 'America/Denver'};

test('combineDateAndTime reads the date in league time and drops the seconds', () => {
  expect(
    combineDateAndTime(
      '2027-06-11T03:00:00Z',
      '2027-01-05T15:00:42Z',
      clock.timeZone,
    ),
  ).toBe('2027-06-10T14:00:00.000Z');
});

test('getSeriesEndDate counts the first round as week 1', () => {
  expect(getSeriesEndDate('2027-12-23', 3)).toBe('2028-01-06');
});

describe('suggestSchedule', () => {
  test('without a round, is a week from today', () => {
    expect(suggestSchedule(null, clock)).toEqual({
      teeTime: '2027-05-17T21:30:00.000Z',
      rsvpDeadline: '2027-05-15T23:00:00.000Z',
    });
  });

  test('keeps the weekday and clock times of a round before the clock change', () => {
    const winterRound = {
      teeTime: '2027-03-11T15:00:00Z',
      rsvpDeadline: '2027-03-10T00:00:00Z',
    };

    expect(suggestSchedule(winterRound, clock)).toEqual({
      teeTime: '2027-05-13T14:00:00.000Z',
      rsvpDeadline: '2027-05-11T23:00:00.000Z',
    });
  });

  test('skips a week whose RSVPs would be closed', () => {
    const tuesdayRound = {
      teeTime: '2027-05-04T21:30:00Z',
      rsvpDeadline: '2027-05-02T23:00:00Z',
    };

    expect(suggestSchedule(tuesdayRound, clock).teeTime).toBe(
      '2027-05-18T21:30:00.000Z',
    );
  });
});

describe('getFollowingDeadline', () => {
  const round = buildRound();

  test('keeps the clock time across a daylight saving change', () => {
    expect(getFollowingDeadline(round, '2027-11-11T22:30:00Z', clock)).toBe(
      '2027-11-10T00:00:00.000Z',
    );
  });

  test('is never after the tee time', () => {
    const sameDayRound = buildRound({rsvpDeadline: '2027-05-13T18:00:00Z'});
    const teeTime = '2027-05-13T14:00:00.000Z';

    expect(getFollowingDeadline(sameDayRound, teeTime, clock)).toBe(teeTime);
  });

  test('keeps RSVPs open for a round that moves to tomorrow', () => {
    const teeTime = '2027-05-11T21:30:00.000Z';

    expect(getFollowingDeadline(round, teeTime, clock)).toBe(teeTime);
  });

  test('does not reopen closed RSVPs when only the hour moves', () => {
    const rsvpDeadline = '2027-05-09T23:00:00.000Z';

    expect(
      getFollowingDeadline(
        buildRound({rsvpDeadline}),
        '2027-05-13T22:00:00Z',
        clock,
      ),
    ).toBe(rsvpDeadline);
  });
});
