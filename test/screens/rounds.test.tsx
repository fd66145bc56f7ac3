import {screen} from '@testing-library/react-native';
import {
  buildDirectoryEntry,
  buildPostedRound,
  buildProfile,
  buildRound,
} from '../support/factories';
import {api, buildError, serveLeague} from '../support/fakeApi';
import {advanceTime, launchSignedIn, pressControl} from '../support/renderApp';

const profile = buildProfile();
const partner = buildDirectoryEntry();

describe('the Rounds tab', () => {
  test('shows my start time and partners once pairings are posted', async () => {
    const groups = [
      {
        number: 3,
        startTime: '2027-05-13T21:50:00Z',
        members: [partner, profile],
      },
    ];

    await launchSignedIn(
      serveLeague({profile, rounds: [buildPostedRound([], {groups})]}),
    );

    expect(screen.getByText('Your foursome · Group 3 · 3:50 PM')).toBeVisible();
    expect(screen.getByText('Daniel')).toBeVisible();
  });

  test('tells an unassigned member who is in that they have no group', async () => {
    await launchSignedIn(
      serveLeague({profile, rounds: [buildPostedRound([partner])]}),
    );

    expect(screen.getByText("You're not in a group yet")).toBeVisible();
  });

  test('points the admin of an empty league to the first steps', async () => {
    await launchSignedIn(serveLeague({profile: buildProfile({isAdmin: true})}));

    expect(
      screen.getByRole('button', {name: 'Add your members'}),
    ).toBeVisible();
  });

  test('recovers from a server error with Try again', async () => {
    serveLeague({profile});
    api.onGet('/rounds').reply(500);
    await launchSignedIn(profile);
    await advanceTime(1500);
    api.onGet('/rounds').reply(200, [buildRound()]);

    await pressControl('Try again');

    expect(screen.getByText('Thu, May 13')).toBeVisible();
  });

  test('hides the profile hint once it is dismissed', async () => {
    await launchSignedIn(
      serveLeague({profile: buildProfile({company: '', bio: ''})}),
    );

    await pressControl('Dismiss profile tip');

    expect(screen.queryByText('Finish your profile')).toBeNull();
  });
});

describe('the round detail', () => {
  async function openRound(round = buildRound(), directory = [partner]) {
    const device = await launchSignedIn(
      serveLeague({profile, rounds: [round], directory}),
    );
    await pressControl(/Willow Creek/);
    return device;
  }

  test('disables Talking points until pairings are posted', async () => {
    await openRound();

    expect(screen.getByRole('button', {name: 'Talking points'})).toBeDisabled();
  });

  test('marks only a partner whom I have never played with', async () => {
    const familiarPartner = buildDirectoryEntry({
      name: 'Tom Becker',
      sharedRoundCount: 2,
    });

    await openRound(buildPostedRound([profile, partner, familiarPartner]), [
      partner,
      familiarPartner,
    ]);

    expect(screen.getByRole('button', {name: /Daniel Cho/})).toHaveTextContent(
      /New to you/,
    );
    expect(screen.getAllByText('New to you')).toHaveLength(1);
  });

  test('reports a saved calendar event', async () => {
    await openRound();

    await pressControl('Add to calendar');

    expect(screen.getByText('Added to your calendar.')).toBeOnTheScreen();
  });

  test('reports nothing for a cancelled calendar event', async () => {
    const device = await openRound();
    device.calendar.addEvent.mockResolvedValue('cancelled');

    await pressControl('Add to calendar');

    expect(screen.queryByText('Added to your calendar.')).toBeNull();
  });

  test('opens Settings from the calendar prompt', async () => {
    const device = await openRound();
    device.calendar.requestPermission.mockResolvedValue(false);

    await pressControl('Add to calendar');
    await pressControl('Open Settings');

    expect(device.links.openSettings).toHaveBeenCalled();
  });
});

describe('talking points', () => {
  const round = buildPostedRound([profile, partner]);
  const path = `/rounds/${round.id}/talking-points`;

  async function openTalkingPoints(bullets: string[]) {
    api.onPost(path).reply(200, {
      generatedAt: '2027-05-10T15:38:00Z',
      remainingRegenerationCount: 3,
      partners: [{member: partner, bullets}],
    });
    await launchSignedIn(serveLeague({profile, rounds: [round]}));
    await pressControl(/Willow Creek/);
    await pressControl('Talking points');
  }

  test('show the generation time in league time', async () => {
    await openTalkingPoints(['Ask about lending.']);

    expect(screen.getByText(/today, 9:38 AM/)).toBeVisible();
  });

  test('say so when there is too little data', async () => {
    await openTalkingPoints([]);

    expect(
      screen.getByText('Not much on file yet — ask about their business.'),
    ).toBeVisible();
  });

  test('stay on screen when a regeneration fails', async () => {
    await openTalkingPoints(['Ask about lending.']);
    api
      .onPost(path)
      .reply(
        503,
        buildError('talking_points_unavailable', 'Please try again.'),
      );

    await pressControl('Regenerate');

    expect(screen.getByText('Please try again.')).toBeOnTheScreen();
    expect(screen.getByText('Ask about lending.')).toBeVisible();
  });
});
