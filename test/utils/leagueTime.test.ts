import {
  countDaysUntil,
  formatDay,
  formatRelativeInstant,
  formatTimeWithZone,
  getLeagueDate,
} from '../../src/utils/helpers/leagueTime';
import {NOW} from '../support/factories';

const timeZone = 'America/Denver';
const clock = {now: NOW, timeZone};

test('a tee time is shown in league time', () => {
  const teeTime = '2027-06-10T22:30:00Z';

  expect(formatDay(getLeagueDate(teeTime, timeZone), clock)).toBe(
    'Thu, Jun 10',
  );
  expect(formatTimeWithZone(teeTime, timeZone)).toBe('4:30 PM MT');
});

test.each(['2027-03-11T15:00:00Z', '2027-03-18T14:00:00Z'])(
  '%s is 8:00 AM across the clock change',
  teeTime => {
    expect(formatTimeWithZone(teeTime, timeZone)).toBe('8:00 AM MT');
  },
);

test('a date of another year carries its year', () => {
  expect(formatDay('2026-12-31', clock)).toBe('Thu, Dec 31, 2026');
});

test('days are counted from league midnight', () => {
  expect(
    countDaysUntil('2027-05-11', {
      now: new Date('2027-05-11T05:59:00Z'),
      timeZone,
    }),
  ).toBe(1);
});

test.each([
  ['2027-05-09T23:00:00Z', 'yesterday, 5:00 PM'],
  ['2027-05-11T05:00:00Z', 'today, 11:00 PM'],
  ['2027-05-11T23:00:00Z', 'tomorrow, 5:00 PM'],
  ['2027-05-18T23:00:00Z', 'Tue, May 18, 5:00 PM'],
])('%s reads as "%s"', (instant, expectedText) => {
  expect(formatRelativeInstant(instant, clock)).toBe(expectedText);
});
