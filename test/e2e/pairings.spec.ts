import {openAdminList} from './support/adminForms';
import type {Round} from '../../src/services/types';
import {
  expect,
  getBanners,
  getButton,
  getVisibleText,
  test,
} from './support/fixtures';
import {ADMIN, type League} from './support/League';
import {buildGroup, getPlayer, PLAYER_NAMES} from './support/pairings';

const FOURSOME = PLAYER_NAMES.slice(0, 4);
const TWOSOME = PLAYER_NAMES.slice(4);

async function createRoundWithPlayers(league: League) {
  const members = await league.addMembers(PLAYER_NAMES);
  const round = await league.createRound();
  await league.setRsvps(round, members);
  return {round, members};
}

function fetchRound(league: League, {id}: Round) {
  return league.callApi<Round>(ADMIN, `GET /rounds/${id}`);
}

async function fetchGroupNames(league: League, round: Round) {
  const {groups} = await fetchRound(league, round);
  return groups.map(group => group.members.map(member => member.name));
}

test('check 5: posting pairings', async ({league, signIn}) => {
  // Seven phones sign in.
  test.slow();
  const {round, members} = await createRoundWithPlayers(league);
  const phones = [];
  for (const member of members) {
    const memberPage = await signIn(member);
    await expect
      .poll(() => league.callApi(member, 'GET /me'))
      .toMatchObject({pushRegistered: true});
    phones.push({name: member.name, memberPage});
  }
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Pairings');
  await getButton(page, /Willow Creek/).click();

  await buildGroup(page, 1, FOURSOME);
  await buildGroup(page, 2, TWOSOME);
  await getButton(page, 'Post pairings').click();

  await expect(getButton(page, 'Share tee sheet')).toBeVisible();
  expect((await fetchRound(league, round)).status).toBe('pairings_posted');
  expect(await fetchGroupNames(league, round)).toEqual([FOURSOME, TWOSOME]);
  for (const {name, memberPage} of phones) {
    const group = FOURSOME.includes(name) ? FOURSOME : TWOSOME;
    for (const partnerName of group.filter(other => other !== name)) {
      await expect(getButton(memberPage, /Your foursome/)).toContainText(
        partnerName.split(' ')[0],
      );
    }
    await expect(getBanners(memberPage, 'Notification')).toHaveText([
      /Pairings posted/,
    ]);
  }
});

test('check 6: oversized group', async ({league, signIn}) => {
  await createRoundWithPlayers(league);
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Pairings');
  await getButton(page, /Willow Creek/).click();
  await buildGroup(page, 1, FOURSOME);

  await getPlayer(page, 'Henry Adams').click();
  await getButton(page, /^Group 1, /).click();

  await expect(getVisibleText(page, 'Groups hold up to 4.')).toBeVisible();
  await expect(getVisibleText(page, '4 of 6 placed')).toBeVisible();
});

test('a conflicting post keeps the draft, which can then replace the posted groups', async ({
  league,
  signIn,
}) => {
  const {round, members} = await createRoundWithPlayers(league);
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Pairings');
  await getButton(page, /Willow Creek/).click();
  await buildGroup(page, 1, FOURSOME);
  await buildGroup(page, 2, TWOSOME);
  await league.postPairings(round, [members.slice(0, 3), members.slice(3)]);

  await getButton(page, 'Post changes').click();
  await getButton(page, 'Post my draft instead').click();

  await expect(getButton(page, 'Share tee sheet')).toBeVisible();
  expect(await fetchGroupNames(league, round)).toEqual([FOURSOME, TWOSOME]);
});

test('suggested groups are posted and shared as a tee sheet', async ({
  league,
  signIn,
}) => {
  await createRoundWithPlayers(league);
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Pairings');
  await getButton(page, /Willow Creek/).click();

  await getButton(page, 'Suggest').click();
  await expect(getVisibleText(page, '6 new introductions')).toBeVisible();
  await getButton(page, 'Post pairings').click();
  await getButton(page, 'Share tee sheet').click();

  await expect(getBanners(page, 'Share')).toHaveText([
    /Willow Creek Golf Club.*6 players.*Group 1.*Group 2/s,
  ]);
});
