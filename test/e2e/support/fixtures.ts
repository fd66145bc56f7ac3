import {
  test as baseTest,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import {League, type Account, type LeagueName} from './League';

export {expect};

// Chromium logs each failed request, including the refusals that tests provoke.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

/** Ignores the screens under the top one, and the stand-ins' banners. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .locator('#root')
    .getByText(text, {exact: true})
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({visible: true});
}

/** What a stand-in displayed, such as each "Notification", "Calendar" event or "Share". */
export function getBanners(page: Page, source: string) {
  return page.locator(`#banners [data-source="${source}"]`);
}

export async function denyPermission(
  page: Page,
  name: 'calendar' | 'notification' | 'photo',
) {
  await page.evaluate(
    key => localStorage.setItem(key, 'denied'),
    `${name}Permission`,
  );
}

export async function requestCode(page: Page, phone: string) {
  await page.getByLabel('Mobile number').fill(phone);
  await getButton(page, 'Send code').click();
}

export async function enterCode(page: Page, league: League, account: Account) {
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await league.readCode(account));
  await expect(page.getByLabel('6-digit code')).toBeHidden();
}

interface Fixtures {
  /** Set with `test.use`. */
  initialLeague: LeagueName;
  league: League;
  /** Opens the app on a new phone, at the sign-in screen. */
  openApp: () => Promise<Page>;
  /** Signs `account` in on `page`, by default on a new phone. */
  signIn: (account: Account, page?: Page) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  initialLeague: ['empty', {option: true}],

  async league({request, initialLeague}, provide) {
    const league = new League(request);
    await league.reset(initialLeague);
    await provide(league);
  },

  // Naming `league` orders the reset before the first page load.
  async openApp({browser, league: _league}, provide) {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error =>
        consoleErrors.push(error.stack ?? error.message),
      );
      page.on('console', message => {
        if (
          message.type() === 'error' &&
          !NETWORK_LOG_PATTERN.test(message.text())
        ) {
          consoleErrors.push(message.text());
        }
      });
      await page.goto('/');
      // Banners would cover the header. A test taps one with `dispatchEvent('click')`.
      await page.addStyleTag({content: '#banners {display: none !important}'});
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(consoleErrors).toEqual([]);
  },

  async signIn({openApp, league}, provide) {
    await provide(async (account, openedPage) => {
      const page = openedPage ?? (await openApp());
      await requestCode(page, account.phone);
      await enterCode(page, league, account);
      return page;
    });
  },
});
