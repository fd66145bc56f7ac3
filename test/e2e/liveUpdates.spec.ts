import type {Profile} from '../../src/services/types';
import {
  expect,
  getBanners,
  getButton,
  getVisibleText,
  test,
} from './support/fixtures';
import {ADMIN} from './support/League';

test('pairings and their notification arrive live on a second phone', async ({
  signIn,
  league,
}) => {
  const members = await league.addMembers(['Daniel Cho', 'Priya Nair']);
  await league.setRsvps(await league.createRound(), members);
  const memberPage = await signIn(members[0]);
  await expect(
    getVisibleText(memberPage, 'Pairings not posted yet'),
  ).toBeVisible();
  await expect
    .poll(() => league.callApi<Profile>(members[0], 'GET /me'))
    .toMatchObject({pushRegistered: true});

  const adminPage = await signIn(ADMIN);
  await getButton(adminPage, 'Open your profile').click();
  await getButton(adminPage, /^Pairings/).click();
  await getButton(adminPage, /Willow Creek/).click();
  await getButton(adminPage, /^Suggest/).click();
  await expect(getVisibleText(adminPage, '2 of 2 placed')).toBeVisible();
  await getButton(adminPage, 'Post pairings').click();

  await expect(getButton(memberPage, /Your foursome.*Priya/)).toBeVisible();
  await expect(getBanners(memberPage, 'Notification')).toContainText([
    'Pairings posted',
  ]);
});

test('tapping a pairings notification opens the round', async ({
  signIn,
  league,
}) => {
  const member = await league.addMember({name: 'Daniel Cho'});
  const page = await signIn(member);
  const round = await league.createRound();
  await expect(getVisibleText(page, 'Pairings not posted yet')).toBeVisible();
  await league.postPairings(round, [[member]]);

  await getBanners(page, 'Notification').dispatchEvent('click');

  await expect(
    page.getByRole('heading', {name: 'Willow Creek Golf Club'}),
  ).toBeVisible();
});

test('an RSVP of another member changes the count on an open screen', async ({
  signIn,
  league,
}) => {
  const member = await league.addMember({name: 'Daniel Cho'});
  const round = await league.createRound();
  const page = await signIn(ADMIN);
  await expect(getVisibleText(page, /· 0 in$/)).toBeVisible();

  await league.callApi(member, `PUT /rounds/${round.id}/rsvp`, {
    response: 'in',
  });

  await expect(getVisibleText(page, /· 1 in$/)).toBeVisible();
});
