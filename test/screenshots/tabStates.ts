import {expect, getButton, getVisibleText, test} from '../e2e/support/fixtures';
import {ADMIN} from '../e2e/support/League';
import {openTab} from '../e2e/support/networking';
import {captureScreen} from './capture';
import {failRequests, stallRequests} from './states';

export const LONG_NAME =
  'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz III';

/** Declares the captures `<name>-loading`, `-error` and `-offline` of a tab that fetches `path`. */
export function declareTabStateTests(name: string, tab: string, path: RegExp) {
  test(`${name} loading`, async ({openApp, signIn}) => {
    const page = await openApp();
    await stallRequests(page, path);
    await openTab(await signIn(ADMIN, page), tab);
    await expect(page.getByLabel('Loading')).toBeVisible();
    await captureScreen(page, `${name}-loading`);
  });

  test(`${name} error`, async ({openApp, signIn}) => {
    const page = await openApp();
    await failRequests(page, path);
    await openTab(await signIn(ADMIN, page), tab);
    await expect(getButton(page, 'Try again')).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });

  test(`${name} offline`, async ({signIn}) => {
    const page = await signIn(ADMIN);
    await openTab(page, tab);
    await expect(page.getByLabel('Loading')).toHaveCount(0);
    await page.context().setOffline(true);
    await expect(getVisibleText(page, 'Offline')).toBeVisible();
    await captureScreen(page, `${name}-offline`);
  });
}
