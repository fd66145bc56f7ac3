import {denyPermission, expect, getButton, test} from '../e2e/support/fixtures';
import {ADMIN} from '../e2e/support/League';
import {captureScreen, scrollToEnd} from './capture';
import {failRequests} from './states';

test.use({initialLeague: 'demo'});

test('profile, with notifications denied', async ({openApp, signIn}) => {
  const page = await openApp();
  await denyPermission(page, 'notification');
  await signIn(ADMIN, page);
  await getButton(page, 'Open your profile').click();
  await captureScreen(page, 'profile');
  await scrollToEnd(page);
  await captureScreen(page, 'profile-scrolled');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out');
});

test('editing the profile', async ({signIn}) => {
  const page = await signIn(ADMIN);
  await getButton(page, 'Open your profile').click();
  await getButton(page, 'Edit profile').click();
  await captureScreen(page, 'profile-edit');
  await getButton(page, 'Add a photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (
    await fileChooser
  ).setFiles('android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png');
  await getButton(page, 'Change your photo').click();
  await captureScreen(page, 'photo-actions');
  await getButton(page, 'Remove photo').click();
  await captureScreen(page, 'photo-remove');
  await getButton(page, 'Not now').click();
  await denyPermission(page, 'photo');
  await getButton(page, 'Change your photo').click();
  await getButton(page, 'Take a photo').click();
  await captureScreen(page, 'photo-denied');
  await getButton(page, 'Not now').click();
  await page.getByLabel('Name', {exact: true}).fill('');
  await getButton(page, 'Save changes').click();
  await captureScreen(page, 'profile-edit-invalid');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'discard-changes');
});

test('a first start that cannot reach the league', async ({
  openApp,
  signIn,
}) => {
  const page = await openApp();
  await failRequests(page, /^\/league$/);
  await signIn(ADMIN, page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'start-error');
});
