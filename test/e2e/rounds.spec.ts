import type {Page} from '@playwright/test';
import {
  denyPermission,
  expect,
  getBanners,
  getButton,
  getVisibleText,
  test,
} from './support/fixtures';
import {ADMIN, getInstantInHours} from './support/League';

async function openRoundDetail(page: Page) {
  await getButton(page, /Willow Creek Golf Club/).click();
  await expect(getButton(page, 'Add to calendar')).toBeVisible();
}

test('check 3: RSVP before the deadline', async ({signIn, league}) => {
  const round = await league.createRound({rsvpDeadline: getInstantInHours(24)});
  const page = await signIn(ADMIN);
  await openRoundDetail(page);

  await page.getByRole('radio', {name: "I'm in"}).click();
  await expect(page.getByLabel('In: 1')).toBeVisible();
  await page.getByRole('radio', {name: "Can't make it"}).click();

  await expect(page.getByLabel('In: 0')).toBeVisible();
  await expect(page.getByLabel('Out: 1')).toBeVisible();
  await expect
    .poll(() => league.callApi(ADMIN, `GET /admin/rounds/${round.id}/rsvps`))
    .toEqual([expect.objectContaining({response: 'out'})]);
});

test('check 4: RSVP after the deadline', async ({signIn, league}) => {
  await league.createRound({rsvpDeadline: getInstantInHours(-1)});
  const page = await signIn(ADMIN);

  await openRoundDetail(page);

  await expect(getVisibleText(page, 'RSVP closed')).toBeVisible();
  await expect(page.getByRole('radio', {name: "I'm in"})).toBeDisabled();
  await expect(page.getByRole('radio', {name: "Can't make it"})).toBeDisabled();
});

test('check 10: talking points rate limit', async ({signIn, league}) => {
  const [member, partner] = await league.addMembers([
    'Daniel Cho',
    'Priya Nair',
  ]);
  await league.callApi(partner, 'PATCH /me', {
    company: 'Nair & Fields Law',
    bio: 'Estate planning for families.',
  });
  await league.postPairings(await league.createRound(), [[member, partner]]);
  const page = await signIn(member);
  await openRoundDetail(page);

  await getButton(page, 'Talking points').click();
  await expect(page.getByRole('listitem').nth(2)).toBeVisible();
  for (const remainingCount of [2, 1, 0]) {
    await getButton(page, 'Regenerate').click();
    await expect(
      getVisibleText(page, `${remainingCount} of 3 left today`),
    ).toBeVisible();
  }
  await getButton(page, 'Regenerate').click();

  await expect(page.getByRole('alert')).toContainText(/3 .*today|limit/);
});

test('check 11: calendar denied', async ({signIn, league}) => {
  await league.createRound();
  const page = await signIn(ADMIN);
  await denyPermission(page, 'calendar');
  await openRoundDetail(page);

  await getButton(page, 'Add to calendar').click();

  await expect(
    getVisibleText(page, 'Allow calendar access in Settings'),
  ).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(getBanners(page, 'Calendar')).toHaveCount(0);
});

test('a phone in Tokyo shows the tee time in league time', async ({
  signIn,
  league,
}) => {
  await league.createRound({teeTime: '2094-06-10T22:30:00Z'});

  const page = await signIn(ADMIN);

  await expect(getButton(page, /Thu, Jun 10.*4:30 PM MT/)).toBeVisible();
});

test('a sheet that was dismissed by its backdrop opens again', async ({
  signIn,
  league,
}) => {
  await league.createRound();
  const page = await signIn(ADMIN);
  await denyPermission(page, 'calendar');
  await openRoundDetail(page);
  await getButton(page, 'Add to calendar').click();
  await expect(getButton(page, 'Not now')).toBeInViewport({ratio: 1});

  await getButton(page, 'Close').click({position: {x: 100, y: 100}});
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Add to calendar').click();

  await expect(page.getByRole('dialog')).toBeVisible();
});
