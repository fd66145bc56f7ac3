import {
  enterCode,
  expect,
  getButton,
  requestCode,
  test,
} from '../e2e/support/fixtures';
import {ADMIN} from '../e2e/support/League';
import {captureScreen} from './capture';
import {replaceReplies} from './states';

// Uses `page`, since `openApp` fails a test whose app logs an error.
test('the error boundary', async ({page, league}) => {
  await replaceReplies(page, /^\/rounds$/, {});
  await page.goto('/');
  await page.addStyleTag({content: '#banners {display: none !important}'});
  await requestCode(page, ADMIN.phone);
  await enterCode(page, league, ADMIN);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'crash');
});
