import type {Page} from '@playwright/test';
import {
  denyPermission,
  expect,
  getButton,
  getVisibleText,
  test,
} from '../e2e/support/fixtures';
import {ADMIN, getInstantInHours} from '../e2e/support/League';
import {captureScreen, scrollToEnd} from './capture';
import {failRequests, replaceReplies, stallRequests} from './states';

function goBack(page: Page) {
  return getButton(page, 'Back').click();
}

async function captureError(page: Page, name: string) {
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, name);
}

test.describe('demo league', () => {
  test.use({initialLeague: 'demo'});

  test('a round with posted pairings', async ({signIn}) => {
    const page = await signIn(ADMIN);
    await expect(getButton(page, /Your foursome/)).toBeVisible();
    await captureScreen(page, 'rounds');
    await getButton(page, /Your foursome/).click();
    await expect(getVisibleText(page, 'New to you')).toBeVisible();
    await captureScreen(page, 'round-detail');
    await denyPermission(page, 'calendar');
    await getButton(page, 'Add to calendar').click();
    await captureScreen(page, 'calendar-denied');
    await getButton(page, 'Not now').click();
    await getButton(page, 'All groups').click();
    await captureScreen(page, 'all-groups');
  });

  test('talking points', async ({signIn}) => {
    const page = await signIn(ADMIN);
    await getButton(page, /Your foursome/).click();
    await failRequests(page, /talking-points$/);
    await getButton(page, 'Talking points').click();
    await captureError(page, 'talking-points-error');
    await page.unrouteAll();
    const heldRoute = new Promise<() => Promise<void>>(resolve =>
      page.route(/talking-points$/, route => resolve(() => route.continue()), {
        times: 1,
      }),
    );
    await getButton(page, 'Try again').click();
    const releaseRequest = await heldRoute;
    await captureScreen(page, 'talking-points-loading');
    await releaseRequest();
    await expect(getButton(page, 'Regenerate')).toBeVisible();
    await captureScreen(page, 'talking-points');
    await scrollToEnd(page);
    await captureScreen(page, 'talking-points-scrolled');
  });

  test('other rounds', async ({signIn}) => {
    const page = await signIn(ADMIN);
    await getButton(page, /Arrowleaf Ridge/)
      .first()
      .click();
    await captureScreen(page, 'round-detail-open');
    await goBack(page);
    await getButton(page, 'Past rounds').click();
    await expect(getVisibleText(page, 'You played').first()).toBeVisible();
    await captureScreen(page, 'past-rounds');
    await getButton(page, /You played/)
      .first()
      .click();
    await captureScreen(page, 'round-detail-completed');
    await goBack(page);
    await goBack(page);
    await scrollToEnd(page);
    await captureScreen(page, 'rounds-scrolled');
    await getButton(page, /Cancelled/).click();
    await captureScreen(page, 'round-detail-cancelled');
  });
});

test('first run', async ({signIn}) => {
  const page = await signIn(ADMIN);
  await expect(getButton(page, 'Add your members')).toBeVisible();
  await captureScreen(page, 'rounds-first-run');
});

test('no rounds, as a member', async ({signIn, league}) => {
  const page = await signIn(await league.addMember({name: 'Tom Becker'}));
  await expect(getVisibleText(page, 'No rounds scheduled yet')).toBeVisible();
  await captureScreen(page, 'rounds-empty');
});

test('an open round, online and offline', async ({signIn, league}) => {
  await league.createRound();
  const page = await signIn(ADMIN);
  await page.getByRole('radio', {name: "Can't make it"}).click();
  await captureScreen(page, 'rounds-open');
  await page.context().setOffline(true);
  await captureScreen(page, 'rounds-offline');
  await page.getByRole('radio', {name: "I'm in"}).click();
  await captureScreen(page, 'rounds-offline-toast');
  await getButton(page, /Willow Creek/).click();
  await captureScreen(page, 'round-detail-offline');
});

test('very long text', async ({signIn, league}) => {
  const fields = {
    courseName:
      'The Broadmoor Cheyenne Mountain Championship Golf and Country Club, East Course',
    courseAddress:
      '12345 East Cheyenne Mountain Boulevard, Clubhouse Entrance B, Colorado Springs, CO 80906',
    format: 'other',
    formatNote:
      'Two-person modified Chapman with a Stableford finish on the back nine',
    notes:
      'Check in by 3:00 at the east pavilion. Carts and range balls are included. '.repeat(
        5,
      ),
  } as const;
  const members = await league.addMembers([
    'Maximiliana Featherstonehaugh-Cholmondeley III',
    'Venkatanarasimharaju Subramaniam',
    'Bo Li',
  ]);
  await league.postPairings(await league.createRound(fields), [members]);
  await league.createRound({...fields, teeTime: getInstantInHours(240)});
  const page = await signIn(members[2]);
  await expect(getButton(page, /Your foursome/)).toBeVisible();
  await captureScreen(page, 'rounds-long-text');
  await page.getByRole('radio', {name: "Can't make it"}).first().click();
  await captureScreen(page, 'rsvp-leave-group');
  await getButton(page, 'Keep my spot').click();
  await getButton(page, /Your foursome/).click();
  await captureScreen(page, 'round-detail-long-text');
  await scrollToEnd(page);
  await expect(getVisibleText(page, 'Notes')).toBeInViewport();
  await captureScreen(page, 'round-detail-long-text-scrolled');
});

test('loading and errors', async ({openApp, signIn, league}) => {
  await league.createRound();
  const page = await openApp();
  await stallRequests(page, /^\/rounds$/);
  await signIn(ADMIN, page);
  await captureScreen(page, 'rounds-loading');
  await failRequests(page, /^\/rounds/);
  await page.reload();
  await captureError(page, 'rounds-error');
  await page.unrouteAll();
  await stallRequests(page, /^\/rounds\/past$/);
  await getButton(page, 'Try again').click();
  await getButton(page, 'Past rounds').click();
  await captureScreen(page, 'past-rounds-loading');
  await failRequests(page, /^\/rounds\/past$/);
  await page.reload();
  await getButton(page, 'Past rounds').click();
  await captureError(page, 'past-rounds-error');
  await replaceReplies(page, /^\/rounds\/past$/, {results: [], next: null});
  await getButton(page, 'Try again').click();
  await expect(getVisibleText(page, 'No past rounds yet')).toBeVisible();
  await captureScreen(page, 'past-rounds-empty');
});
