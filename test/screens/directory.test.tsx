import {screen} from '@testing-library/react-native';
import type {DirectoryEntry} from '../../src/services/types';
import {
  buildDirectoryEntry,
  buildMember,
  buildPostedRound,
  buildProfile,
} from '../support/factories';
import {api, serveLeague} from '../support/fakeApi';
import {
  advanceTime,
  launchSignedIn,
  pressControl,
  typeText,
} from '../support/renderApp';

const SEARCH_LABEL = 'Search name or company';
const profile = buildProfile();
const daniel = buildDirectoryEntry({phone: '+13035550133'});
const ines = buildDirectoryEntry({
  name: 'Inés Muñoz',
  company: 'Alameda Law',
  industry: 'legal',
});

async function openDirectory(directory: DirectoryEntry[]) {
  const device = await launchSignedIn(serveLeague({profile, directory}));
  await pressControl('Directory', 'tab');
  return device;
}

async function openEntry(entry: DirectoryEntry) {
  const device = await openDirectory([entry]);
  await pressControl(new RegExp(entry.name));
  return device;
}

test.each(['ines munoz', 'alameda'])('%j finds Inés Muñoz', async text => {
  await openDirectory([daniel, ines]);

  await typeText(SEARCH_LABEL, text);

  expect(screen.getByText('Inés Muñoz')).toBeVisible();
  expect(screen.getByText('1 member')).toBeVisible();
});

test('members keep the collated order of the server', async () => {
  const names = ['Dara', 'Émile', 'Faye', 'Zane'];
  await openDirectory(names.map(name => buildDirectoryEntry({name})));

  const nameTexts = screen.getAllByText(new RegExp(names.join('|')));

  expect(nameTexts.map(text => text.props.children)).toEqual(names);
});

test('only industries with members have a chip', async () => {
  await openDirectory([daniel, ines]);

  expect(screen.getByRole('radio', {name: 'Legal'})).toBeVisible();
  expect(screen.queryByRole('radio', {name: 'Retail'})).toBeNull();
});

test('a search that the industry hides offers all industries', async () => {
  await openDirectory([daniel, ines]);
  await pressControl('Legal', 'radio');
  await typeText(SEARCH_LABEL, 'daniel');

  await pressControl('Search all industries');

  expect(screen.getByText('Daniel Cho')).toBeVisible();
});

test('a directory of 2,000 mounts only the rows near the screen', async () => {
  await openDirectory(Array.from({length: 2000}, () => buildDirectoryEntry()));

  expect(screen.getAllByText('Daniel Cho').length).toBeLessThan(30);
});

test('Try again loads a directory that failed', async () => {
  serveLeague({profile});
  api.onGet('/members').reply(500);
  await launchSignedIn(profile);
  await pressControl('Directory', 'tab');
  await advanceTime(2000);
  api.onGet('/members').reply(200, [daniel]);

  await pressControl('Try again');

  expect(screen.getByText('Daniel Cho')).toBeVisible();
});

describe('member detail', () => {
  test.each([
    ['Call', 'openCall'],
    ['Text', 'openTextMessage'],
  ] as const)('%s opens the shared number', async (label, method) => {
    const device = await openEntry(daniel);

    await pressControl(`${label} Daniel Cho`);

    expect(device.links[method]).toHaveBeenCalledWith('+13035550133');
  });

  test('an unshared number has no Call or Text', async () => {
    await openEntry(ines);

    expect(screen.queryByRole('button', {name: /^(Call|Text)/})).toBeNull();
  });

  test('my own entry has no referral, Call or Text button', async () => {
    await openEntry(buildDirectoryEntry(profile));

    expect(screen.getByRole('button', {name: 'Edit profile'})).toBeVisible();
    expect(
      screen.queryByRole('button', {name: /^(Call|Text|Log referral)/}),
    ).toBeNull();
  });

  test.each([
    [0, "You haven't played together yet"],
    [1, "You've played 1 round together"],
    [3, "You've played 3 rounds together"],
  ])('%d shared rounds read %j', async (sharedRoundCount, expectedText) => {
    await openEntry({...daniel, sharedRoundCount});

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('"Log referral" prefills the receiver', async () => {
    await openEntry(daniel);

    await pressControl('Log referral to Daniel');

    expect(screen.getByRole('button', {name: 'To: Daniel Cho'})).toBeVisible();
  });

  test('a member who left is reported as such', async () => {
    const rounds = [buildPostedRound([profile, buildMember()])];
    await launchSignedIn(serveLeague({profile, rounds}));
    await pressControl(/Your foursome/);

    await pressControl(/Daniel Cho/);

    expect(screen.getByText('No longer in the directory')).toBeVisible();
  });
});
