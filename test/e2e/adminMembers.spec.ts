import {
  buildRosterText,
  openAdminList,
  pressSheetButton,
  previewRoster,
} from './support/adminForms';
import {expect, getButton, getVisibleText, test} from './support/fixtures';
import {ADMIN} from './support/League';

test('an added member is listed and can sign in', async ({signIn}) => {
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Members');
  await getButton(page, 'Add a member').click();
  await page.getByLabel('Mobile number').fill('(720) 555-0128');
  await page.getByLabel('Name', {exact: true}).fill('Beth Lindgren');

  await getButton(page, 'Add member').click();

  await expect(getButton(page, /Beth Lindgren.*Not signed in/)).toBeVisible();
  const memberPage = await signIn({phone: '+17205550128'});
  await expect(getButton(memberPage, 'Open your profile')).toBeVisible();
});

test("deactivating a member signs out the member's open app", async ({
  league,
  signIn,
}) => {
  const memberPage = await signIn(
    await league.addMember({name: 'Beth Lindgren'}),
  );
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Members');
  await getButton(page, /Beth Lindgren/).click();

  await getButton(page, 'Deactivate').click();
  await pressSheetButton(page, 'Deactivate');

  await expect(getButton(page, 'Reactivate')).toBeVisible();
  await expect(getButton(memberPage, 'Send code')).toBeVisible();
});

test('an admin who gives up admin access returns to Profile', async ({
  league,
  signIn,
}) => {
  const {id} = await league.addMember({name: 'Beth Lindgren'});
  await league.callApi(ADMIN, `PATCH /admin/members/${id}`, {isAdmin: true});
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Members');
  await getButton(page, /Maya Ortiz/).click();

  await getButton(page, 'Give up admin access').click();
  await pressSheetButton(page, 'Give up admin access');

  await expect(getButton(page, 'Sign out')).toBeVisible();
  await expect(getButton(page, 'Members')).toBeHidden();
});

test('a preview of 5,000 rows mounts only those near the screen', async ({
  signIn,
}) => {
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Members');
  await getButton(page, 'Import a roster').click();

  await previewRoster(page, buildRosterText(5000));

  await expect(getVisibleText(page, 'Line 2')).toBeVisible();
  expect(await page.getByText(/^Line \d+$/).count()).toBeLessThan(60);
});
