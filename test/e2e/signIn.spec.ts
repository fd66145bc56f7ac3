import {
  expect,
  getBanners,
  getButton,
  getVisibleText,
  requestCode,
  test,
} from './support/fixtures';
import {ADMIN} from './support/League';

test('check 1: unknown number', async ({openApp, league}) => {
  const page = await openApp();

  await requestCode(page, '(303) 555-0199');

  await expect(
    getVisibleText(
      page,
      "This number isn't on the member list. Membership is by application.",
    ),
  ).toBeVisible();
  expect(await league.listTexts({phone: '+13035550199'})).toEqual([]);
});

test('check 2: first sign-in', async ({signIn, league}) => {
  const page = await signIn(await league.addMember());
  await expect(page.getByRole('heading', {name: 'Welcome'})).toBeVisible();

  await page.getByLabel('Name').fill('Jordan Reyes');
  await getButton(page, 'Save and continue').click();

  await expect(
    page.getByRole('heading', {name: 'Rounds', exact: true}),
  ).toBeVisible();
});

test('the preview shows the text that carries the code', async ({openApp}) => {
  const page = await openApp();

  await requestCode(page, ADMIN.phone);

  await expect(getBanners(page, 'Messages')).toContainText(/code is \d{6}/);
});

test('a member stays signed in after a restart', async ({signIn}) => {
  const page = await signIn(ADMIN);

  await page.reload();

  await expect(getButton(page, 'Open your profile')).toBeVisible();
});

test('signing out revokes the token', async ({signIn, request}) => {
  const page = await signIn(ADMIN);
  const token = await page.evaluate(() => localStorage.getItem('token'));

  await getButton(page, 'Open your profile').click();
  await getButton(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await expect(getButton(page, 'Send code')).toBeVisible();
  const getStatus = async () =>
    (
      await request.get('/me', {headers: {Authorization: `Bearer ${token}`}})
    ).status();
  await expect.poll(getStatus).toBe(401);
});
