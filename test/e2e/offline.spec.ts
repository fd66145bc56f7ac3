import type {Page} from '@playwright/test';
import {expect, getButton, getVisibleText, test} from './support/fixtures';
import {ADMIN} from './support/League';

test.use({initialLeague: 'demo'});

/** Serves the preview's own files from outside the browser, as a phone has its bundle installed. */
async function restartOffline(page: Page) {
  await page.route(
    url => url.pathname === '/' || url.pathname.startsWith('/preview/'),
    async route => route.fulfill({response: await route.fetch()}),
  );
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', {value: false}),
  );
  await page.context().setOffline(true);
  await page.reload();
}

test('an offline start shows everything that was cached', async ({signIn}) => {
  const page = await signIn(ADMIN);
  const boardReply = page.waitForResponse(/\/board\?/);
  await getButton(page, /Your foursome/).click();
  await getButton(page, 'Talking points').click();
  await expect(getButton(page, 'Regenerate')).toBeVisible();
  await boardReply;
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await restartOffline(page);

  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await page.getByRole('tab', {name: 'Directory'}).click();
  await expect(getButton(page, /Andre Walker/)).toBeVisible();
  await page.getByRole('tab', {name: /^Referrals, 2 pending/}).click();
  await expect(getVisibleText(page, 'Pending').first()).toBeVisible();
  await page.getByRole('tab', {name: 'League Board'}).click();
  await expect(getVisibleText(page, /^1st$/i).first()).toBeVisible();
  await page.getByRole('tab', {name: 'Rounds', exact: true}).click();
  await getButton(page, /Your foursome/).click();
  await getButton(page, 'Talking points').click();
  await expect(page.getByRole('listitem').first()).toBeVisible();
});

test('the offline bar clears by itself', async ({signIn}) => {
  const page = await signIn(ADMIN);
  await expect(getButton(page, /Your foursome/)).toBeVisible();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'Offline')).toBeVisible();

  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Offline')).toBeHidden();
});
