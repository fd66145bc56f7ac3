import {act, screen} from '@testing-library/react-native';
import {
  buildPostedRound,
  buildProfile,
  buildRound,
  NOW,
} from '../support/factories';
import {
  api,
  buildError,
  createDeferredReply,
  listRequestBodies,
  serveLeague,
} from '../support/fakeApi';
import {advanceTime, launchSignedIn, pressControl} from '../support/renderApp';

const round = buildRound();
const rsvpPath = `/rounds/${round.id}/rsvp`;

function getRsvpButton(name: string) {
  return screen.getByRole('radio', {name});
}

test('an RSVP shows before the server replies', async () => {
  api.onPut(rsvpPath).reply(() => createDeferredReply().promise);
  await launchSignedIn(serveLeague({rounds: [round]}));

  await pressControl("I'm in", 'radio');

  expect(getRsvpButton("I'm in")).toBeChecked();
  expect(screen.getByText(/· 1 in$/)).toBeVisible();
});

test('a refused RSVP rolls back with the message of the server', async () => {
  api.onPut(rsvpPath).reply(409, buildError('rsvp_closed', 'RSVP closed'));
  await launchSignedIn(serveLeague({rounds: [round]}));

  await pressControl("I'm in", 'radio');

  expect(await screen.findByText('RSVP closed')).toBeOnTheScreen();
  expect(getRsvpButton("I'm in")).not.toBeChecked();
});

describe('"I\'m in" then "Can\'t make it" on a slow link', () => {
  async function tapBothButtons() {
    const firstReply = createDeferredReply();
    api.onPut(rsvpPath).replyOnce(() => firstReply.promise);
    api.onPut(rsvpPath).replyOnce(() => createDeferredReply().promise);
    await launchSignedIn(serveLeague({rounds: [round]}));
    await pressControl("I'm in", 'radio');
    await pressControl("Can't make it", 'radio');
    return firstReply;
  }

  test('the second request waits for the first', async () => {
    const firstReply = await tapBothButtons();
    expect(listRequestBodies(`PUT ${rsvpPath}`)).toEqual([{response: 'in'}]);

    firstReply.send(200, {...round, myRsvp: 'in'});
    await advanceTime(10);

    expect(listRequestBodies(`PUT ${rsvpPath}`)).toEqual([
      {response: 'in'},
      {response: 'out'},
    ]);
  });

  test('the reply to the first tap does not replace the last tap', async () => {
    const firstReply = await tapBothButtons();

    firstReply.send(200, {...round, myRsvp: 'in'});
    await advanceTime(10);

    expect(getRsvpButton("Can't make it")).toBeChecked();
  });
});

test('an offline RSVP is refused and not sent later', async () => {
  const device = await launchSignedIn(serveLeague({rounds: [round]}));
  act(() => device.setConnected(false));

  await pressControl("I'm in", 'radio');
  expect(
    await screen.findByText("You're offline — try again."),
  ).toBeOnTheScreen();
  act(() => device.setConnected(true));
  await advanceTime(1000);

  expect(listRequestBodies(`PUT ${rsvpPath}`)).toEqual([]);
});

test('an open round detail disables its buttons at the deadline', async () => {
  const rsvpDeadline = new Date(NOW.getTime() + 5000).toISOString();
  await launchSignedIn(serveLeague({rounds: [buildRound({rsvpDeadline})]}));
  await pressControl(/Willow Creek/);
  expect(getRsvpButton("I'm in")).toBeEnabled();

  await advanceTime(5000);

  expect(getRsvpButton("I'm in")).toBeDisabled();
  expect(screen.getByText('RSVP closed')).toBeVisible();
});

test('the clock of the server closes RSVPs, not the clock of the phone', async () => {
  const profile = serveLeague({rounds: [round]});
  api.onGet('/league').reply(200, {
    timeZone: 'America/Denver',
    serverTime: '2027-05-12T16:00:00Z',
  });

  await launchSignedIn(profile);

  expect(screen.getByText('RSVP closed')).toBeVisible();
});

test('a cancelled round has no RSVP buttons', async () => {
  await launchSignedIn(
    serveLeague({rounds: [buildRound({status: 'cancelled'})]}),
  );

  expect(screen.getByText('Cancelled')).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('withdrawing from a posted group asks first', async () => {
  const profile = buildProfile();
  await launchSignedIn(
    serveLeague({
      profile,
      rounds: [buildPostedRound([profile], {id: round.id})],
    }),
  );

  await pressControl("Can't make it", 'radio');

  expect(screen.getByText('Give up your spot?')).toBeVisible();
  expect(listRequestBodies(`PUT ${rsvpPath}`)).toEqual([]);
});
