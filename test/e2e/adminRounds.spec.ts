import type {Round} from '../../src/services/types';
import {
  openAdminList,
  pickDateTime,
  pressSheetButton,
} from './support/adminForms';
import {expect, getButton, getVisibleText, test} from './support/fixtures';
import {ADMIN} from './support/League';

test('a round is created in league time', async ({league, signIn}) => {
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Rounds');
  await getButton(page, 'New round').click();
  await page.getByLabel('Course').fill('Fox Hollow');
  await pickDateTime(page, 'Date', {date: '2097-06-13'});
  await pickDateTime(page, 'Tee time', {time: '16:30'});
  await page.getByRole('radio', {name: 'Best ball'}).click();

  await getButton(page, 'Create round').click();

  await expect(
    getButton(page, /Fox Hollow.*Thu 4:30 PM · Best ball/),
  ).toBeVisible();
  const [round] = await league.callApi<Round[]>(ADMIN, 'GET /rounds');
  expect(new Date(round.teeTime)).toEqual(new Date('2097-06-13T22:30:00Z'));
  expect(new Date(round.rsvpDeadline)).toEqual(
    new Date('2097-06-11T23:00:00Z'),
  );
});

test('an edited round shows its change in the list', async ({
  league,
  signIn,
}) => {
  await league.createRound();
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Rounds');
  await getButton(page, /Willow Creek/).click();
  await getButton(page, 'Edit round').click();
  await page.getByLabel('Course').fill('Fox Hollow');
  await pickDateTime(page, 'Tee time', {time: '07:10'});

  await getButton(page, 'Save changes').click();

  await expect(getButton(page, /Fox Hollow.*RSVP by/)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Fox Hollow.*7:10 AM.*no reply/)).toBeVisible();
});

test("a cancelled round shows as cancelled in a member's open app", async ({
  league,
  signIn,
}) => {
  await league.createRound();
  const memberPage = await signIn(
    await league.addMember({name: 'Beth Lindgren'}),
  );
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Rounds');
  await getButton(page, /Willow Creek/).click();

  await getButton(page, 'Cancel round').click();
  await pressSheetButton(page, 'Cancel round');

  await expect(getVisibleText(page, 'Cancelled')).toBeVisible();
  await expect(getVisibleText(memberPage, 'Cancelled')).toBeVisible();
});

test('marking a grouped member as out takes them out of the group', async ({
  league,
  signIn,
}) => {
  const round = await league.createRound();
  const members = await league.addMembers(['Beth Lindgren', 'Daniel Cho']);
  await league.postPairings(round, [members]);
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Rounds');
  await getButton(page, /Willow Creek/).click();
  await getButton(page, /Beth Lindgren.*Group 1/).click();

  await pressSheetButton(page, 'Mark as out');

  await expect(getButton(page, /Beth Lindgren.*Out$/)).toBeVisible();
  const {groups} = await league.callApi<Round>(
    ADMIN,
    `GET /rounds/${round.id}`,
  );
  expect(groups).toMatchObject([{members: [{name: 'Daniel Cho'}]}]);
});
