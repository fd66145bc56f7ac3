import type {Page} from '@playwright/test';
import type {MemberSummary} from '../../src/services/types';
import {expect, test} from '../e2e/support/fixtures';
import {ADMIN} from '../e2e/support/League';
import {openTab} from '../e2e/support/networking';
import {buildMember} from '../support/factories';
import {buildBoard} from '../support/networkingFactories';
import {captureScreen, scrollToEnd} from './capture';
import {replaceReplies} from './states';
import {declareTabStateTests, LONG_NAME} from './tabStates';

const BOARD_PATH = /^\/board$/;

/** Each returns the members and counts of a board, given the signed-in member. */
const BOARDS: Record<string, (me: MemberSummary) => [MemberSummary, number][]> =
  {
    'board-empty': () => [],
    'board-two-rows': me => [
      [buildMember(), 2],
      [me, 1],
    ],
    'board-tie': me => [
      [buildMember(), 5],
      [me, 5],
      [buildMember({name: 'Grace Liu'}), 3],
    ],
    'board-long': () => [
      [buildMember({name: LONG_NAME}), 1200],
      [buildMember(), 900],
      [buildMember({name: LONG_NAME}), 800],
      [buildMember({name: LONG_NAME}), 700],
      [buildMember({name: ''}), 1],
    ],
  };

async function openBoard(page: Page) {
  await openTab(page, 'League Board');
  await expect(page.getByLabel(/You, \d+ referral/).first()).toBeVisible();
}

test.describe('demo league', () => {
  test.use({initialLeague: 'demo'});

  declareTabStateTests('board', 'League Board', BOARD_PATH);

  test('league board', async ({signIn}) => {
    const page = await signIn(ADMIN);
    await openBoard(page);
    await captureScreen(page, 'board');
    await page.getByLabel(/^Your standing/).click();
    await captureScreen(page, 'board-my-row');
    await page.getByRole('tab', {name: 'Rounds Played'}).click();
    await scrollToEnd(page);
    await captureScreen(page, 'board-scrolled');
  });
});

for (const [name, listEntries] of Object.entries(BOARDS)) {
  test(name, async ({league, openApp, signIn}) => {
    const me = await league.callApi<MemberSummary>(ADMIN, 'GET /me');
    const page = await openApp();
    await replaceReplies(page, BOARD_PATH, buildBoard(listEntries(me)));
    await openBoard(await signIn(ADMIN, page));
    await captureScreen(page, name);
  });
}
