import {
  openAdminList,
  pressSheetButton,
  previewRoster,
} from '../e2e/support/adminForms';
import {expect, getButton, getVisibleText, test} from '../e2e/support/fixtures';
import {ADMIN} from '../e2e/support/League';
import {captureScreen, scrollToEnd} from './capture';
import {failRequests, stallRequests} from './states';

const LONG_NAME =
  'Alexandria Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh de la Cruz III';

const ROSTER_TEXT = [
  'Name,Phone,Company,Title,Industry',
  'Ana Reyes,303-555-0177,Reyes Law,Partner,Legal',
  '"Okafor, Tobi",(720) 555-0178,Okafor Bees,Owner,Beekeeping',
  `${LONG_NAME},720 555 0179,${LONG_NAME},Chair,Banking`,
  ',720 555 0180',
  'Lee Park,555-01,Park Dental',
  'Sam Stone,,Stone Roofing',
  `${ADMIN.name},${ADMIN.phone}`,
].join('\n');

test.describe('with the demo league', () => {
  test.use({initialLeague: 'demo'});

  test('members list', async ({signIn}) => {
    const page = await signIn(ADMIN);
    await openAdminList(page, 'Members');
    await expect(page.getByRole('radio', {name: /^Active/})).toBeVisible();
    await captureScreen(page, 'admin-members');
    await page.getByRole('radio', {name: /^Inactive/}).click();
    await captureScreen(page, 'admin-members-inactive');
    await page.getByRole('searchbox').fill('nobody');
    await page.context().setOffline(true);
    await captureScreen(page, 'admin-members-no-match-offline');
  });

  test('member form', async ({signIn}) => {
    const page = await signIn(ADMIN);
    await openAdminList(page, 'Members');
    await getButton(page, 'Add a member').click();
    await captureScreen(page, 'member-form-new');
    await page.getByLabel('Mobile number').fill(ADMIN.phone);
    await getButton(page, 'Add member').click();
    await expect(
      getVisibleText(page, /already on the member list/),
    ).toBeVisible();
    await captureScreen(page, 'member-form-error');
    await getButton(page, 'Back').click();
    await pressSheetButton(page, 'Discard');
    await page.getByRole('searchbox').fill('555-0142');
    await getButton(page, /Maya Ortiz/).click();
    await page.getByLabel('Mobile number').fill('3035550199');
    await captureScreen(page, 'member-form-edit-self');
  });
});

test('a member with a very long name', async ({league, signIn}) => {
  await league.addMember({name: LONG_NAME});
  await league.addMember();
  await league.addMember({name: 'Beth Lindgren'});
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Members');
  await expect(getButton(page, /Alexandria/)).toBeVisible();
  await captureScreen(page, 'admin-members-long');
  await getButton(page, /Alexandria/).click();
  await expect(getButton(page, 'Deactivate')).toBeVisible();
  await scrollToEnd(page);
  await captureScreen(page, 'member-form-edit');
  await getButton(page, 'Make admin').click();
  await captureScreen(page, 'member-grant-admin');
  await pressSheetButton(page, 'Not now');
  await getButton(page, 'Deactivate').click();
  await captureScreen(page, 'member-deactivate');
});

test('members loading', async ({signIn}) => {
  const page = await signIn(ADMIN);
  await stallRequests(page, /^\/admin\/members$/);
  await openAdminList(page, 'Members');
  await captureScreen(page, 'admin-members-loading');
});

test('members error', async ({signIn}) => {
  const page = await signIn(ADMIN);
  await failRequests(page, /^\/admin\/members$/);
  await openAdminList(page, 'Members');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'admin-members-error');
});

test('roster import', async ({signIn}) => {
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Members');
  await expect(getVisibleText(page, /just you so far/)).toBeVisible();
  await captureScreen(page, 'admin-members-first-run');
  await getButton(page, 'Import a roster').click();
  await captureScreen(page, 'roster-paste');
  await previewRoster(page, 'Ana Reyes\nLee Park');
  await expect(getVisibleText(page, /no mobile numbers/)).toBeVisible();
  await captureScreen(page, 'roster-refused');
  await previewRoster(page, ROSTER_TEXT);
  await expect(getButton(page, 'Add 4 members')).toBeVisible();
  await captureScreen(page, 'roster-preview');
  await page.getByRole('radio', {name: 'To fix 2'}).click();
  await captureScreen(page, 'roster-preview-problems');
  await getButton(page, 'Add 4 members').click();
  await expect(getVisibleText(page, '4 members added')).toBeVisible();
  await captureScreen(page, 'roster-result');
});
