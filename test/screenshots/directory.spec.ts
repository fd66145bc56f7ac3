import type {Page} from '@playwright/test';
import {expect, getButton, getVisibleText, test} from '../e2e/support/fixtures';
import {ADMIN, DEMO_MEMBER} from '../e2e/support/League';
import {openTab} from '../e2e/support/networking';
import {buildDirectoryEntry} from '../support/factories';
import {captureScreen} from './capture';
import {failRequests, replaceReplies, stallRequests} from './states';
import {declareTabStateTests, LONG_NAME} from './tabStates';

const DIRECTORY_PATH = /^\/members$/;

test.use({initialLeague: 'demo'});

async function openPartner(page: Page) {
  await getButton(page, /Your foursome/).click();
  await getButton(page, new RegExp(DEMO_MEMBER.name)).click();
}

declareTabStateTests('directory', 'Directory', DIRECTORY_PATH);

test('directory and member detail', async ({signIn}) => {
  const page = await signIn(ADMIN);
  await openTab(page, 'Directory');
  await expect(getVisibleText(page, /^\d+ members$/)).toBeVisible();
  await captureScreen(page, 'directory');
  await page.getByRole('searchbox').fill('daniel cho');
  await getButton(page, /Daniel Cho/).click();
  await captureScreen(page, 'member-detail');
  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').fill('maya ortiz');
  await getButton(page, /Maya Ortiz/).click();
  await captureScreen(page, 'member-detail-own');
  await getButton(page, 'Back').click();
  await page.getByRole('radio', {name: 'Accounting'}).click();
  await captureScreen(page, 'directory-no-match');
});

test('very long directory text', async ({openApp, signIn}) => {
  const page = await openApp();
  const entry = buildDirectoryEntry({
    name: LONG_NAME,
    company: 'Rocky Mountain Structural Engineering and Design Partners, LLC',
    title: 'Senior Executive Vice President of Regional Development',
    industry: 'architecture_engineering',
    bio: 'Designs schools, clinics and bridges across the state. '.repeat(9),
    phone: '+13035550199',
    roundsPlayedCount: 1240,
  });
  await replaceReplies(page, DIRECTORY_PATH, [entry, buildDirectoryEntry()]);
  await openTab(await signIn(ADMIN, page), 'Directory');
  await expect(getButton(page, /Maximiliana/)).toBeVisible();
  await captureScreen(page, 'directory-long');
  await getButton(page, /Maximiliana/).click();
  await captureScreen(page, 'member-detail-long');
});

test('empty directory and a member who left', async ({openApp, signIn}) => {
  const page = await openApp();
  await replaceReplies(page, DIRECTORY_PATH, []);
  await openTab(await signIn(ADMIN, page), 'Directory');
  await expect(getVisibleText(page, 'No members yet')).toBeVisible();
  await captureScreen(page, 'directory-empty');
  await openTab(page, 'Rounds');
  await openPartner(page);
  await expect(getButton(page, 'Go back')).toBeVisible();
  await captureScreen(page, 'member-detail-missing');
});

test('member detail loading', async ({openApp, signIn}) => {
  const page = await openApp();
  await stallRequests(page, DIRECTORY_PATH);
  await openPartner(await signIn(ADMIN, page));
  await captureScreen(page, 'member-detail-loading');
});

test('member detail error', async ({openApp, signIn}) => {
  const page = await openApp();
  await failRequests(page, DIRECTORY_PATH);
  await openPartner(await signIn(ADMIN, page));
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'member-detail-error');
});
