import {act, screen} from '@testing-library/react-native';
import {
  api,
  buildError,
  createDeferredReply,
  listRequests,
  serveLeague,
} from '../support/fakeApi';
import {serveReferrals, type ReferralLists} from '../support/fakeReferrals';
import {buildReferral, buildReferralPage} from '../support/networkingFactories';
import {advanceTime, launchSignedIn, pressControl} from '../support/renderApp';

const referral = buildReferral();
const referralPath = `/referrals/${referral.id}`;
const CONFIRM_LABEL = 'Confirm referral from Priya Nair';

async function openReferrals(lists: ReferralLists) {
  const profile = serveLeague();
  serveReferrals(lists);
  const device = await launchSignedIn(profile);
  await pressControl(/^Referrals/, 'tab');
  return device;
}

test('the tab counts the pending received referrals', async () => {
  await openReferrals({
    given: [buildReferral()],
    received: [referral, buildReferral(), buildReferral({status: 'declined'})],
  });

  expect(screen.getByRole('tab', {name: 'Referrals, 2 pending'})).toBeVisible();
});

test('a note is displayed whole', async () => {
  const note = 'Call after two. '.repeat(31).trim();
  await openReferrals({received: [buildReferral({note})]});

  expect(screen.getByText(note)).not.toHaveProp('numberOfLines');
});

test('the next page is appended', async () => {
  const profile = serveLeague();
  const nextUrl = 'https://league.example/referrals?cursor=2';
  api.onGet('/referrals').reply(200, buildReferralPage([referral], nextUrl));
  api
    .onGet(nextUrl)
    .reply(200, buildReferralPage([buildReferral({note: 'Second page'})]));
  await launchSignedIn(profile);

  await pressControl(/^Referrals/, 'tab');

  expect(await screen.findByText('Second page')).toBeVisible();
});

test('a repeated notification tap selects Received again', async () => {
  const device = await openReferrals({});
  const target = {kind: 'referral_received', roundId: null};
  act(() => device.tapNotification(target));
  await pressControl('Given', 'tab');

  act(() => device.tapNotification(target));
  await advanceTime(10);

  expect(screen.getByRole('tab', {name: 'Received'})).toBeSelected();
});

describe('Confirm', () => {
  async function confirmWithoutReply() {
    const reply = createDeferredReply();
    api.onPost(`${referralPath}/confirm`).reply(() => reply.promise);
    const device = await openReferrals({received: [referral]});
    await pressControl(CONFIRM_LABEL);
    return {device, reply};
  }

  test('shows with a haptic before the server replies', async () => {
    const {device} = await confirmWithoutReply();

    expect(screen.getByText('Confirmed')).toBeVisible();
    expect(device.haptics.playLightImpact).toHaveBeenCalledTimes(1);
  });

  test('clears the tab badge before the server replies', async () => {
    await confirmWithoutReply();

    expect(screen.queryByRole('tab', {name: /pending/})).toBeNull();
  });

  test('rolls back with the message of the server', async () => {
    const {reply} = await confirmWithoutReply();

    reply.send(404, buildError('referral_not_found', 'No longer available.'));

    expect(await screen.findByText('No longer available.')).toBeOnTheScreen();
    expect(await screen.findByText('Pending')).toBeVisible();
  });

  test('is refused offline', async () => {
    const device = await openReferrals({received: [referral]});
    act(() => device.setConnected(false));

    await pressControl(CONFIRM_LABEL);

    expect(screen.getByText("You're offline — try again.")).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeVisible();
  });
});

test('Decline is sent only after it is confirmed', async () => {
  const declinePath = `${referralPath}/decline`;
  api.onPost(declinePath).reply(() => createDeferredReply().promise);
  await openReferrals({received: [referral]});

  await pressControl('Decline referral from Priya Nair');
  expect(listRequests(`POST ${declinePath}`)).toHaveLength(0);
  await pressControl('Decline referral');

  expect(listRequests(`POST ${declinePath}`)).toHaveLength(1);
  expect(screen.getByText('Declined')).toBeVisible();
});

test('Delete removes the referral only after it is confirmed', async () => {
  api.onDelete(referralPath).reply(204);
  await openReferrals({given: [referral]});
  serveReferrals({});

  await pressControl('Delete referral to Daniel Cho');
  expect(listRequests(`DELETE ${referralPath}`)).toHaveLength(0);
  await pressControl('Delete referral');

  expect(screen.getByText('No referrals given yet')).toBeVisible();
});

test('an answered referral has no Edit or Delete', async () => {
  await openReferrals({given: [buildReferral({status: 'confirmed'})]});

  expect(screen.getByText('Confirmed')).toBeVisible();
  expect(screen.queryByRole('button', {name: /^(Edit|Delete)/})).toBeNull();
});
