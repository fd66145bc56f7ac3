import {openAdminList} from '../e2e/support/adminForms';
import {expect, getButton, getVisibleText, test} from '../e2e/support/fixtures';
import {ADMIN, getInstantInHours} from '../e2e/support/League';
import {buildGroup, getPlayer, PLAYER_NAMES} from '../e2e/support/pairings';
import {captureScreen, scrollToEnd} from './capture';
import {failRequests, stallRequests} from './states';

const LONG_NAME = 'Alexandria Wolfeschlegelsteinhausen-Montgomery de la Cruz';

test.describe('demo league', () => {
  test.use({initialLeague: 'demo'});

  test('building and posting groups', async ({signIn}) => {
    const page = await signIn(ADMIN);
    await getButton(page, 'Open your profile').click();
    await expect(getVisibleText(page, '1 to save')).toBeVisible();
    await scrollToEnd(page);
    await captureScreen(page, 'admin-menu');
    await getButton(page, /^Pairings/).click();
    await captureScreen(page, 'pairing-rounds');
    await getButton(page, /24 players in(?!.*posted)/).click();
    await expect(getVisibleText(page, '0 new introductions')).toBeVisible();
    await captureScreen(page, 'pairings-start');
    await getButton(page, '18 more').click();
    await captureScreen(page, 'pairings-picker');
    await getButton(page, 'Close').click();
    await getButton(page, 'Suggest').click();
    await expect(getVisibleText(page, '24 of 24 placed')).toBeVisible();
    const players = getButton(page, /^(?!Group|Open|Add|Place)[^,]+, [^,]+$/);
    await players.first().click();
    await captureScreen(page, 'pairings-selected');
    await getButton(page, /^Remove/).click();
    await captureScreen(page, 'pairings-draft');
    await players.first().click();
    await getButton(page, /^Group 2, /).click();
    await captureScreen(page, 'pairings-group-full');
    await getVisibleText(page, 'Groups hold up to 4.').waitFor({
      state: 'hidden',
    });
    await getButton(page, /^Deselect/).click();
    await getButton(page, 'Suggest').click();
    await captureScreen(page, 'pairings-replace-sheet');
    await getButton(page, 'Keep these groups').click();
    await getButton(page, 'Discard draft').click();
    await captureScreen(page, 'pairings-discard-sheet');
    await getButton(page, 'Keep editing').click();
    await getButton(page, 'Post pairings').click();
    await captureScreen(page, 'pairings-unassigned-sheet');
    await getButton(page, 'Post anyway').click();
    await expect(getButton(page, 'Share tee sheet')).toBeVisible();
    await captureScreen(page, 'pairings-posted');
    await page.context().setOffline(true);
    await expect(getVisibleText(page, 'Offline')).toBeVisible();
    await captureScreen(page, 'pairings-offline');
  });
});

test('long names and a conflict', async ({league, signIn}) => {
  const members = await league.addMembers([
    LONG_NAME,
    ...PLAYER_NAMES.slice(0, 2),
  ]);
  const round = await league.createRound();
  await league.setRsvps(round, members);
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Pairings');
  await getButton(page, /Willow Creek/).click();
  await getPlayer(page, LONG_NAME).click();
  await captureScreen(page, 'pairings-long-text-selected');
  await getPlayer(page, LONG_NAME).click();
  await buildGroup(
    page,
    1,
    members.map(member => member.name),
  );
  await league.postPairings(round, [members.slice(1)]);
  await expect(getButton(page, 'Post changes')).toBeVisible();
  await captureScreen(page, 'pairings-long-text-outdated');
  await getButton(page, 'Post changes').click();
  await expect(getButton(page, 'Post my draft instead')).toBeVisible();
  await captureScreen(page, 'pairings-conflict-sheet');
});

test('200 players', async ({league, signIn}) => {
  const members = await league.addMembers(
    Array.from({length: 200}, (_, index) => `Player ${index + 1}`),
  );
  await league.setRsvps(await league.createRound(), members);
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Pairings');
  await getButton(page, /Willow Creek/).click();
  await getButton(page, 'Suggest').click();
  await getButton(page, /^Player \d+, /)
    .first()
    .click();
  await scrollToEnd(page);
  await expect(getButton(page, /^Group 50, /)).toBeVisible();
  await captureScreen(page, 'pairings-200-players');
});

test('a completed round', async ({league, signIn}) => {
  const round = await league.createRound();
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Pairings');
  await getButton(page, /Willow Creek/).click();
  await league.callApi(ADMIN, `PATCH /admin/rounds/${round.id}`, {
    teeTime: getInstantInHours(-1),
    rsvpDeadline: getInstantInHours(-2),
  });
  await league.callApi(ADMIN, `PUT /admin/rounds/${round.id}/attendance`, {
    playedMemberIds: [],
  });
  await expect(
    getVisibleText(page, 'This round has been played'),
  ).toBeVisible();
  await captureScreen(page, 'pairings-completed');
});

test('states without groups', async ({league, signIn}) => {
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Pairings');
  await expect(getVisibleText(page, 'No rounds to pair')).toBeVisible();
  await captureScreen(page, 'pairing-rounds-empty');
  const round = await league.createRound();
  await stallRequests(page, /\/rsvps$/);
  await getButton(page, /Willow Creek/).click();
  await captureScreen(page, 'pairings-loading');
  await page.unrouteAll();
  await failRequests(page, /\/rsvps$/);
  await page.reload();
  await openAdminList(page, 'Pairings');
  await getButton(page, /Willow Creek/).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'pairings-error');
  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getVisibleText(page, 'No one is in yet')).toBeVisible();
  await captureScreen(page, 'pairings-no-players');
  await league.callApi(ADMIN, `POST /admin/rounds/${round.id}/cancel`);
  await expect(getVisibleText(page, 'This round was cancelled')).toBeVisible();
  await captureScreen(page, 'pairings-cancelled');
});
