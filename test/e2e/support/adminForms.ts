import type {Page} from '@playwright/test';
import {expect, getButton} from './fixtures';

/** From a tab, opens a row of the Admin menu. */
export async function openAdminList(
  page: Page,
  row: 'Members' | 'Rounds' | 'Pairings' | 'Attendance',
) {
  await getButton(page, 'Open your profile').click();
  await getButton(page, new RegExp(`^${row}`)).click();
}

/** Sets a date and time field. `date` is `YYYY-MM-DD` and `time` is `HH:mm`, in league time. */
export async function pickDateTime(
  page: Page,
  label: string,
  {date, time}: {date?: string; time?: string},
) {
  await getButton(page, new RegExp(`^${label}: `)).click();
  if (date) {
    await page.getByLabel('Picker date').fill(date);
  }
  if (time) {
    await page.getByLabel('Picker time').fill(time);
  }
  await pressSheetButton(page, 'Done');
}

export async function pressSheetButton(page: Page, name: string) {
  await page
    .getByRole('dialog')
    .getByRole('button', {name, exact: true})
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function chooseWeekCount(page: Page, weekCount: number) {
  await getButton(page, /^Repeat: /).click();
  await page
    .getByRole('radio', {name: `Weekly for ${weekCount} weeks`})
    .click();
}

/** Pastes from the clipboard, since `fill` types each line as a separate edit. */
export async function previewRoster(page: Page, rosterText: string) {
  const field = page.getByLabel('Roster', {exact: true});
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await field.clear();
  await page.evaluate(text => navigator.clipboard.writeText(text), rosterText);
  await field.press('ControlOrMeta+V');
  await getButton(page, 'Preview').click();
}

/** Returns tab-separated text with a header and `memberCount` distinct members. */
export function buildRosterText(memberCount: number): string {
  const industries = ['Legal', 'Banking', 'Insurance', 'Real Estate', 'Retail'];
  const rows = Array.from({length: memberCount}, (_, index) => [
    `Player ${index + 1}`,
    `720-555-${2000 + index}`,
    `Company ${index + 1}`,
    industries[index % industries.length],
  ]);
  return [['Name', 'Mobile', 'Company', 'Industry'], ...rows]
    .map(cells => cells.join('\t'))
    .join('\n');
}
