import type {Page} from '@playwright/test';
import {getButton} from './fixtures';

export const PLAYER_NAMES = [
  'Andre Walker',
  'Beth Lindgren',
  'Elena Ruiz',
  'Grace Liu',
  'Henry Adams',
  'Sam Okafor',
];

export function getPlayer(page: Page, name: string) {
  return getButton(page, new RegExp(`^${name}, `));
}

/** Starts group `groupNumber` with the first of `names`, then adds the others. */
export async function buildGroup(
  page: Page,
  groupNumber: number,
  names: string[],
) {
  for (const [index, name] of names.entries()) {
    await getPlayer(page, name).click();
    await getButton(
      page,
      index === 0 ? 'New group' : `Place here, group ${groupNumber}`,
    ).click();
  }
}
