import {screen} from '@testing-library/react-native';
import type {Round} from '../../src/services/types';
import {openAdminRounds} from '../support/adminRoster';
import {buildMember, buildPostedRound} from '../support/factories';
import {
  api,
  buildError,
  listRequestBodies,
  listRequests,
} from '../support/fakeApi';
import {
  confirmAction,
  advanceTime,
  pressControl,
  typeText,
} from '../support/renderApp';

const QUERY_RETRY_DELAY_MS = 1000;

const daniel = buildMember();
const ines = buildMember({name: 'Inés Muñoz'});
const round = buildPostedRound([daniel]);
const roundPath = `/admin/rounds/${round.id}`;

function serveRsvps(inesResponse: 'in' | null) {
  api.onGet(`${roundPath}/rsvps`).reply(200, [
    {member: daniel, response: 'in'},
    {member: ines, response: inesResponse},
  ]);
}

async function openRound(fields: Partial<Round> = {}) {
  await openAdminRounds([{...round, ...fields}]);
  await pressControl(/Willow Creek/);
}

beforeEach(() => serveRsvps(null));

test('a filter lists the members with that response', async () => {
  await openRound();

  await pressControl('No reply 1', 'radio');

  expect(screen.getByText('Inés Muñoz')).toBeOnTheScreen();
  expect(screen.queryByText('Daniel Cho')).toBeNull();
});

test('the search ignores accents', async () => {
  await openRound();

  await typeText('Search name or company', 'ines munoz');

  expect(screen.getByText('Inés Muñoz')).toBeOnTheScreen();
  expect(screen.queryByText('Daniel Cho')).toBeNull();
});

test("setting a member's RSVP updates the counts", async () => {
  const rsvpPath = `${roundPath}/rsvps/${ines.id}`;
  api.onPut(rsvpPath).reply(200, round);
  await openRound();
  serveRsvps('in');
  await pressControl(/Inés Muñoz/);

  await pressControl('Mark as in');

  expect(listRequestBodies(`PUT ${rsvpPath}`)).toEqual([{response: 'in'}]);
  expect(screen.getByRole('radio', {name: 'In 2'})).toBeOnTheScreen();
});

test('a refused RSVP shows the message of the server', async () => {
  const message = "That member isn't active in the league.";
  api
    .onPut(`${roundPath}/rsvps/${ines.id}`)
    .reply(404, buildError('member_not_found', message));
  await openRound();
  await pressControl(/Inés Muñoz/);

  await pressControl('Mark as in');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('the sheet of a grouped member warns that "out" leaves the group', async () => {
  await openRound();

  await pressControl(/Daniel Cho/);

  expect(screen.getByText(/takes them out of Group 1/)).toBeOnTheScreen();
});

test('RSVPs that failed to load can be retried', async () => {
  api.onGet(`${roundPath}/rsvps`).reply(500);
  await openRound();
  await advanceTime(QUERY_RETRY_DELAY_MS);
  serveRsvps(null);

  await pressControl('Try again');

  expect(await screen.findByText('Inés Muñoz')).toBeOnTheScreen();
});

test('cancelling asks first, and counts the players to be told', async () => {
  await openRound();

  await pressControl('Cancel round');

  expect(screen.getByText(/tell the 1 player who's in/)).toBeOnTheScreen();
  expect(listRequests(`POST ${roundPath}/cancel`)).toEqual([]);
});

test('a confirmed cancellation marks the round as cancelled', async () => {
  const cancelledRound = {...round, status: 'cancelled'};
  api.onPost(`${roundPath}/cancel`).reply(200, cancelledRound);
  await openRound();
  api.onGet('/rounds').reply(200, [cancelledRound]);

  await confirmAction('Cancel round');

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

const ACTION_LABELS = ['Edit round', 'Pairings', 'Attendance', 'Cancel round'];
const PAST_TEE_TIME = '2027-05-10T14:00:00Z';

test.each<[Partial<Round>, string[]]>([
  [{status: 'scheduled'}, ['Edit round', 'Pairings', 'Cancel round']],
  [{teeTime: PAST_TEE_TIME}, ACTION_LABELS],
  [{status: 'completed', teeTime: PAST_TEE_TIME}, ['Edit round', 'Attendance']],
  [{status: 'cancelled'}, []],
])('a round with %j offers %j', async (fields, expectedLabels) => {
  await openRound(fields);

  const labels = ACTION_LABELS.filter(name =>
    screen.queryByRole('button', {name}),
  );

  expect(labels).toEqual(expectedLabels);
});
