import {openAdminList} from '../e2e/support/adminForms';
import {expect, enterCode, requestCode, test} from '../e2e/support/fixtures';
import {ADMIN} from '../e2e/support/League';
import {captureScreen} from './capture';
import {failRequests, stallRequests} from './states';

const LISTS = [
  {row: 'Pairings', name: 'pairing-rounds'},
  {row: 'Attendance', name: 'attendance-rounds'},
] as const;

const STATES = [
  {
    state: 'loading',
    interceptRequests: stallRequests,
    role: 'progressbar',
    label: 'Loading',
  },
  {
    state: 'error',
    interceptRequests: failRequests,
    role: 'button',
    label: 'Try again',
  },
] as const;

for (const {row, name} of LISTS) {
  for (const {state, interceptRequests, role, label} of STATES) {
    test(`${name}: ${state}`, async ({league, openApp}) => {
      const page = await openApp();
      await interceptRequests(page, /^\/rounds$/);
      await requestCode(page, ADMIN.phone);
      await enterCode(page, league, ADMIN);
      await openAdminList(page, row);
      await expect(page.getByRole(role, {name: label})).toBeVisible();
      await captureScreen(page, `${name}-${state}`);
    });
  }
}
