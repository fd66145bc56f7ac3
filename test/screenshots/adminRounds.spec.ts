import type {Page} from '@playwright/test';
import {
  chooseWeekCount,
  openAdminList,
  pickDateTime,
  pressSheetButton,
} from '../e2e/support/adminForms';
import {
  enterCode,
  expect,
  getButton,
  requestCode,
  test,
} from '../e2e/support/fixtures';
import {ADMIN} from '../e2e/support/League';
import {captureScreen, scrollToEnd} from './capture';
import {failRequests, stallRequests} from './states';

test.describe('with the demo league', () => {
  test.use({initialLeague: 'demo'});

  test('rounds list and round', async ({signIn}) => {
    const page = await signIn(ADMIN);
    await openAdminList(page, 'Rounds');
    await captureScreen(page, 'admin-rounds');
    await getButton(page, /no reply.*Pairings posted/).click();
    await expect(page.getByRole('searchbox')).toBeVisible();
    await captureScreen(page, 'admin-round');
    await getButton(page, 'Cancel round').click();
    await captureScreen(page, 'admin-round-cancel');
    await pressSheetButton(page, 'Keep round');
    await page.getByRole('searchbox').pressSequentially('ma');
    await captureScreen(page, 'admin-round-search');
    await getButton(page, /Maya Ortiz/).click();
    await captureScreen(page, 'admin-round-rsvp-grouped');
    await pressSheetButton(page, 'Not now');
    await getButton(page, 'Back').click();
    await page.getByRole('tab', {name: 'Past'}).click();
    await page.context().setOffline(true);
    await captureScreen(page, 'admin-rounds-past-offline');
  });
});

test('new round', async ({signIn}) => {
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Rounds');
  await captureScreen(page, 'admin-rounds-empty');
  await getButton(page, 'New round').click();
  await page.getByLabel('Course').fill('Willow Creek Golf Club');
  await page.getByLabel('Address').fill('4100 Fairway Dr, Littleton');
  await chooseWeekCount(page, 20);
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'round-form');
  await getButton(page, /^Repeat: /).click();
  await captureScreen(page, 'round-form-repeat');
  await page.getByRole('radio', {name: "Doesn't repeat"}).click();
  await page.getByLabel('Course').fill('');
  await pickDateTime(page, 'RSVP deadline', {date: '2098-06-01'});
  await pickDateTime(page, 'Date', {date: '2020-09-30'});
  await getButton(page, 'Create round').click();
  await captureScreen(page, 'round-form-errors');
});

test('a round with very long text', async ({league, signIn}) => {
  const longText =
    'The Championship Links at Upper Cherry Creek Reservoir Golf and Country Club';
  await league.createRound({
    courseName: longText,
    format: 'other',
    formatNote: longText,
    notes: longText.repeat(5),
  });
  await league.addMember({name: longText});
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Rounds');
  await getButton(page, /no reply/).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await scrollToEnd(page);
  await captureScreen(page, 'admin-round-long');
  await getButton(page, /Other\s*No reply$/)
    .last()
    .click();
  await captureScreen(page, 'admin-round-rsvp');
  await pressSheetButton(page, 'Not now');
  await getButton(page, 'Edit round').click();
  await captureScreen(page, 'round-form-edit');
  await getButton(page, 'Back').click();
  await getButton(page, 'Cancel round').click();
  await pressSheetButton(page, 'Cancel round');
  await expect(getButton(page, 'Edit round')).toBeHidden();
  await page.getByRole('radio', {name: 'In 0'}).click();
  await captureScreen(page, 'admin-round-cancelled');
});

const UNLOADED_STATES = [
  {
    state: 'loading',
    interceptRequests: stallRequests,
    getIndicator: (page: Page) => page.getByRole('progressbar'),
  },
  {
    state: 'error',
    interceptRequests: failRequests,
    getIndicator: (page: Page) => getButton(page, 'Try again'),
  },
];

for (const {state, interceptRequests, getIndicator} of UNLOADED_STATES) {
  test(`RSVPs ${state}`, async ({league, signIn}) => {
    await league.createRound();
    const page = await signIn(ADMIN);
    await interceptRequests(page, /\/rsvps$/);
    await openAdminList(page, 'Rounds');
    await getButton(page, /no reply/).click();
    await expect(getIndicator(page)).toBeVisible();
    await captureScreen(page, `admin-round-${state}`);
  });

  test(`past rounds and round form ${state}`, async ({league, openApp}) => {
    const page = await openApp();
    await interceptRequests(page, /^\/rounds\/past$/);
    await requestCode(page, ADMIN.phone);
    await enterCode(page, league, ADMIN);
    await openAdminList(page, 'Rounds');
    await page.getByRole('tab', {name: 'Past'}).click();
    await expect(getIndicator(page)).toBeVisible();
    await captureScreen(page, `admin-rounds-${state}`);
    await getButton(page, 'New round').click();
    await expect(getIndicator(page)).toBeVisible();
    await captureScreen(page, `round-form-${state}`);
  });
}
