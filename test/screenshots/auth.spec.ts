import {
  enterCode,
  expect,
  getButton,
  requestCode,
  test,
} from '../e2e/support/fixtures';
import {DEMO_NAMELESS_MEMBER} from '../e2e/support/League';
import {captureScreen, scrollToEnd} from './capture';

test.use({initialLeague: 'demo'});

test('first sign-in', async ({openApp, league}) => {
  const page = await openApp();
  await expect(getButton(page, 'Send code')).toBeVisible();
  await captureScreen(page, 'sign-in');
  await requestCode(page, '303555');
  await captureScreen(page, 'sign-in-invalid');
  await requestCode(page, '3035550199');
  await expect(page.getByText('Membership is by application')).toBeVisible();
  await captureScreen(page, 'sign-in-unknown');
  await requestCode(page, DEMO_NAMELESS_MEMBER.phone);
  await page.getByLabel('6-digit code').fill('481');
  await captureScreen(page, 'code-entry');
  const isZeroCode = (await league.readCode(DEMO_NAMELESS_MEMBER)) === '000000';
  await page.getByLabel('6-digit code').fill(isZeroCode ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'code-entry-wrong');
  await enterCode(page, league, DEMO_NAMELESS_MEMBER);
  await page.getByLabel('Name').fill('Jordan Reyes');
  await captureScreen(page, 'profile-setup');
  await scrollToEnd(page);
  await captureScreen(page, 'profile-setup-scrolled');
  await page.getByLabel('Industry: Other').click();
  await captureScreen(page, 'industry-picker');
  await page.getByRole('option', {name: 'Banking'}).click();
  await getButton(page, 'Save and continue').click();
  await expect(getButton(page, /Finish your profile/)).toBeVisible();
  await captureScreen(page, 'rounds-new-member');
  await getButton(page, /Next round/i).click();
  await captureScreen(page, 'round-detail-closed');
});
