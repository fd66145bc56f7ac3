import type {Page} from '@playwright/test';
import {expect, getButton, getVisibleText, test} from './support/fixtures';
import {ADMIN} from './support/League';

async function openProfileEdit(page: Page) {
  await getButton(page, 'Open your profile').click();
  await getButton(page, 'Edit profile').click();
}

async function choosePhoto(page: Page, buffer: Buffer) {
  await getButton(page, 'Add a photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (
    await fileChooser
  ).setFiles({name: 'photo.png', mimeType: 'image/png', buffer});
}

test('an edited profile is saved and shown on return', async ({
  signIn,
  league,
}) => {
  const page = await signIn(ADMIN);
  await openProfileEdit(page);

  await page.getByLabel('Company').fill('Ortiz Homes');
  await page.getByLabel('Industry: Other').click();
  await page.getByRole('option', {name: 'Banking'}).click();
  await getButton(page, 'Save changes').click();

  await expect(getVisibleText(page, 'Ortiz Homes')).toBeVisible();
  expect(await league.callApi(ADMIN, 'GET /me')).toMatchObject({
    company: 'Ortiz Homes',
    industry: 'banking',
  });
});

test('an uploaded photo is displayed at 512 px', async ({signIn}) => {
  const page = await signIn(ADMIN);
  await openProfileEdit(page);

  await choosePhoto(page, await page.screenshot());

  await expect(
    getButton(page, 'Change your photo').locator('img'),
  ).toHaveJSProperty('naturalWidth', 512);
});

test('a file that is not a photo is refused with a message', async ({
  signIn,
}) => {
  const page = await signIn(ADMIN);
  await openProfileEdit(page);

  await choosePhoto(page, Buffer.from('not an image'));

  await expect(page.getByRole('alert')).toContainText('JPEG');
  await expect(getButton(page, 'Add a photo')).toBeEnabled();
});
