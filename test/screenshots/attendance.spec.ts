import {openAdminList} from '../e2e/support/adminForms';
import {expect, getButton, getVisibleText, test} from '../e2e/support/fixtures';
import {ADMIN, getInstantInHours} from '../e2e/support/League';
import {captureScreen, scrollToEnd} from './capture';
import {failRequests, stallRequests} from './states';

const ATTENDANCE_PATH = /\/attendance$/;

function getPastTimes() {
  return {
    teeTime: getInstantInHours(-30),
    rsvpDeadline: getInstantInHours(-60),
  };
}

test.describe('demo league', () => {
  test.use({initialLeague: 'demo'});

  test('taking attendance', async ({signIn}) => {
    const page = await signIn(ADMIN);
    await openAdminList(page, 'Attendance');
    await expect(getButton(page, /To save$/)).toBeVisible();
    await captureScreen(page, 'attendance-rounds');
    await getButton(page, /To save$/).click();
    await page.getByRole('checkbox').nth(2).click();
    await captureScreen(page, 'attendance');
    await scrollToEnd(page);
    await getButton(page, 'Add someone who played').click();
    await captureScreen(page, 'attendance-picker');
    await getButton(page, /Maya Ortiz|Daniel Cho|Priya Nair|Tom Becker/)
      .first()
      .click();
    await page.context().setOffline(true);
    await scrollToEnd(page);
    await captureScreen(page, 'attendance-offline');
    await getButton(page, 'Back').click();
    await captureScreen(page, 'attendance-leave-sheet');
  });
});

test('a correction with long names and a former member', async ({
  league,
  signIn,
}) => {
  const members = await league.addMembers([
    'Alexandria Wolfeschlegelsteinhausen-Montgomery de la Cruz',
    'Beth Lindgren',
    'Sam Okafor',
  ]);
  const round = await league.createRound(getPastTimes());
  await league.postPairings(round, [members.slice(0, 2)]);
  await league.callApi(ADMIN, `PUT /admin/rounds/${round.id}/attendance`, {
    playedMemberIds: members.map(member => member.id),
  });
  for (const {id} of members.slice(1)) {
    await league.callApi(ADMIN, `PATCH /admin/members/${id}`, {
      status: 'inactive',
    });
  }
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Attendance');
  await getButton(page, /Willow Creek/).click();
  await expect(getVisibleText(page, 'Former member')).toBeVisible();
  await captureScreen(page, 'attendance-correction');
});

test('states without players', async ({league, signIn}) => {
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Attendance');
  await expect(getVisibleText(page, 'No rounds played yet')).toBeVisible();
  await captureScreen(page, 'attendance-rounds-empty');
  const round = await league.createRound(getPastTimes());
  await stallRequests(page, ATTENDANCE_PATH);
  await getButton(page, /Willow Creek/).click();
  await captureScreen(page, 'attendance-loading');
  await page.unrouteAll();
  await failRequests(page, ATTENDANCE_PATH);
  await page.reload();
  await openAdminList(page, 'Attendance');
  await getButton(page, /Willow Creek/).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'attendance-error');
  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getButton(page, /^Save attendance/)).toBeVisible();
  await captureScreen(page, 'attendance-no-players');
  await getButton(page, /^Save attendance/).click();
  await captureScreen(page, 'attendance-none-checked-sheet');
  await getButton(page, 'Keep editing').click();
  await league.callApi(ADMIN, `PATCH /admin/rounds/${round.id}`, {
    teeTime: getInstantInHours(72),
  });
  await expect(
    getVisibleText(page, 'Attendance opens at the tee time'),
  ).toBeVisible();
  await captureScreen(page, 'attendance-not-started');
});
