import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildDirectoryEntry} from '../support/factories';
import {
  api,
  buildError,
  createDeferredReply,
  listRequestBodies,
  serveLeague,
} from '../support/fakeApi';
import {serveReferrals} from '../support/fakeReferrals';
import {buildReferral} from '../support/networkingFactories';
import {
  advanceTime,
  launchSignedIn,
  pressControl,
  typeText,
} from '../support/renderApp';

const DESCRIPTION_LABEL = 'Client or contact';
const VALUE_LABEL = 'Est. value (optional)';
const daniel = buildDirectoryEntry();
const referral = buildReferral({
  receiver: daniel,
  contactDescription: 'Dentist buying a building',
  estValueUsd: 25000,
});

async function openNewForm() {
  api.onPost('/referrals').reply(201, referral);
  const device = await launchSignedIn(serveLeague({directory: [daniel]}));
  await pressControl('Referrals', 'tab');
  await pressControl('Received', 'tab');
  await pressControl('Log a referral');
  return device;
}

async function fillNewForm() {
  const device = await openNewForm();
  await pressControl('To: Choose a member');
  await pressControl(/Daniel Cho/);
  await typeText(DESCRIPTION_LABEL, referral.contactDescription);
  return device;
}

async function saveAndGetBody() {
  await pressControl('Save referral');
  return listRequestBodies('POST /referrals').at(-1);
}

test('an empty form names both required fields', async () => {
  await openNewForm();

  await pressControl('Save referral');

  expect(screen.getByText('Choose a member.')).toBeVisible();
  expect(screen.getByText('Describe the client or contact.')).toBeVisible();
});

test('a saved referral shows in Given without waiting for a refetch', async () => {
  await fillNewForm();
  api.onGet('/referrals').reply(() => createDeferredReply().promise);

  await pressControl('Save referral');

  expect(screen.getByRole('tab', {name: 'Given'})).toBeSelected();
  expect(screen.getByText(referral.contactDescription)).toBeVisible();
});

test('a double tap on Save sends one request', async () => {
  await fillNewForm();
  const saveButton = screen.getByRole('button', {name: 'Save referral'});

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(10);

  expect(listRequestBodies('POST /referrals')).toHaveLength(1);
});

test('a retry after a timeout repeats the id and the text', async () => {
  await fillNewForm();
  api.onPost('/referrals').timeout();
  const firstBody = await saveAndGetBody();

  await pressControl('Save referral');

  expect(listRequestBodies('POST /referrals')).toEqual([firstBody, firstBody]);
});

test('an offline save is refused and keeps the text', async () => {
  const device = await fillNewForm();
  act(() => device.setConnected(false));

  await pressControl('Save referral');

  expect(screen.getByText("You're offline — try again.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue(referral.contactDescription)).toBeVisible();
});

test('leaving a changed form asks first', async () => {
  await fillNewForm();

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test.each([
  ['self_referral', "You can't refer yourself."],
  ['receiver_unavailable', 'That member is no longer in the league.'],
])('%s is displayed in the form', async (code, message) => {
  await fillNewForm();
  api
    .onPost('/referrals')
    .reply(400, buildError(code, message, {receiverId: [message]}));

  await pressControl('Save referral');

  expect(screen.getByRole('alert', {name: message})).toBeVisible();
});

describe('estimated value', () => {
  test.each([
    ['$25,000', 25000],
    ['', null],
  ])('%j is sent as %j', async (text, estValueUsd) => {
    await fillNewForm();

    await typeText(VALUE_LABEL, text);

    expect(await saveAndGetBody()).toMatchObject({estValueUsd});
  });

  test.each([
    ['25000.50', 'Enter whole dollars, like 25,000.'],
    ['100000001', 'Enter at most $100,000,000.'],
  ])('%j is refused with %j', async (text, message) => {
    await fillNewForm();

    await typeText(VALUE_LABEL, text);

    expect(await saveAndGetBody()).toBeUndefined();
    expect(screen.getByText(message)).toBeVisible();
  });
});

describe('date', () => {
  async function saveWithPickedDate(instant: string) {
    const device = await fillNewForm();
    await pressControl('Date: Today');
    act(() => device.confirmDateTimePicker(new Date(instant)));
    return saveAndGetBody();
  }

  test('defaults to December 31 at 18:30 league time', async () => {
    jest.setSystemTime(new Date('2027-12-31T18:30:00-07:00'));
    await fillNewForm();

    expect(await saveAndGetBody()).toMatchObject({referredOn: '2027-12-31'});
  });

  test('a picked instant is read in league time', async () => {
    expect(await saveWithPickedDate('2027-05-04T03:00:00Z')).toMatchObject({
      referredOn: '2027-05-03',
    });
  });

  test('a future date is refused', async () => {
    expect(await saveWithPickedDate('2027-05-11T18:00:00Z')).toBeUndefined();
    expect(screen.getByText("The date can't be in the future.")).toBeVisible();
  });
});

describe('editing', () => {
  const referralPath = `/referrals/${referral.id}`;

  async function editNote() {
    const profile = serveLeague();
    serveReferrals({given: [referral]});
    await launchSignedIn(profile);
    await pressControl('Referrals', 'tab');
    await pressControl('Edit referral to Daniel Cho');
    await typeText('Note', 'Call after 2.');
    await pressControl('Save changes');
  }

  test('keeps the unchanged fields', async () => {
    api.onPatch(referralPath).reply(200, referral);

    await editNote();

    expect(listRequestBodies(`PATCH ${referralPath}`)).toEqual([
      {
        receiverId: daniel.id,
        contactDescription: referral.contactDescription,
        note: 'Call after 2.',
        estValueUsd: 25000,
        referredOn: referral.referredOn,
      },
    ]);
  });

  test('referral_answered replaces Save with its message', async () => {
    const message = 'This referral was already confirmed.';
    api
      .onPatch(referralPath)
      .reply(409, buildError('referral_answered', message));

    await editNote();

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Save changes'})).toBeNull();
  });
});
