import {
  expect,
  getButton,
  getVisibleText,
  denyPermission,
  test,
} from '../e2e/support/fixtures';
import {ADMIN} from '../e2e/support/League';
import {captureScreen, scrollToEnd} from './capture';

test.use({initialLeague: 'demo'});

test('rounds with posted pairings', async ({signIn}) => {
  const page = await signIn(ADMIN);
  await expect(getButton(page, /Your foursome/)).toBeVisible();
  await captureScreen(page, 'rounds');
  await getButton(page, /Your foursome/).click();
  await expect(getVisibleText(page, 'New to you')).toBeVisible();
  await captureScreen(page, 'round-detail');
  await denyPermission(page, 'calendar');
  await getButton(page, 'Add to calendar').click();
  await captureScreen(page, 'calendar-denied');
  await getButton(page, 'Not now').click();
  await getButton(page, 'Talking points').click();
  await expect(getButton(page, 'Regenerate')).toBeVisible();
  await captureScreen(page, 'talking-points');
  await getButton(page, 'Back').click();
  await getButton(page, 'All groups').click();
  await captureScreen(page, 'all-groups');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await scrollToEnd(page);
  await captureScreen(page, 'rounds-scrolled');
});
