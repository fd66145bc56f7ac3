import type {Page} from '@playwright/test';
import {expect, getButton, test} from './support/fixtures';
import {ADMIN, type League} from './support/League';
import {openTab, recordPlayedRound} from './support/networking';

async function openRoundsPlayed(page: Page) {
  await openTab(page, 'League Board');
  await page.getByRole('tab', {name: 'Rounds Played'}).click();
}

function getPinnedRow(page: Page) {
  return page.getByLabel(/^Your standing/);
}

async function scrollList(page: Page, distance: number) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
}

/** Ties 20 members, so the board lists them as returned. */
async function addTiedMembers(league: League) {
  const names = Array.from({length: 20}, (_, index) => `Player ${index + 10}`);
  const members = await league.addMembers(names);
  await recordPlayedRound(league, members);
  return members;
}

test('check 12: ranking ties', async ({league, signIn}) => {
  const players = await league.addMembers(['Faye', 'Émile', 'Dara']);
  for (const playerCount of [3, 3, 3, 2, 2]) {
    await recordPlayedRound(league, players.slice(0, playerCount));
  }
  const page = await signIn(ADMIN);

  await openRoundsPlayed(page);

  await expect(getButton(page, 'Rank 1, Émile, 5 rounds')).toContainText('1st');
  await expect(getButton(page, 'Rank 1, Faye, 5 rounds')).toContainText('1st');
  await expect(getButton(page, 'Rank 3, Dara, 3 rounds')).toContainText('3rd');
});

test('my row is pinned until it scrolls into view', async ({
  league,
  signIn,
}) => {
  const members = await addTiedMembers(league);
  const page = await signIn(members[19]!);
  await openRoundsPlayed(page);
  await expect(getButton(page, /^Your standing: Rank 1/)).toBeVisible();

  await getPinnedRow(page).click();

  await expect(getButton(page, 'Rank 1, You, 1 round')).toBeInViewport();
  await expect(getPinnedRow(page)).toBeHidden();
});

test('my row is pinned while the tab bar covers it', async ({
  league,
  signIn,
}) => {
  const members = await addTiedMembers(league);
  const page = await signIn(members[9]!);

  await openRoundsPlayed(page);

  await expect(getButton(page, 'Rank 1, You, 1 round')).toBeInViewport();
  await expect(getPinnedRow(page)).toBeVisible();
});

test('my podium step is pinned once it scrolls away', async ({
  league,
  signIn,
}) => {
  const members = await addTiedMembers(league);
  const page = await signIn(members[0]!);
  await openRoundsPlayed(page);
  await expect(getButton(page, 'Rank 1, You, 1 round')).toBeVisible();
  await expect(getPinnedRow(page)).toBeHidden();

  await scrollList(page, 400);

  await expect(getPinnedRow(page)).toBeVisible();
});
