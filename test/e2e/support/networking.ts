import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import type {Referral, Schemas} from '../../../src/services/types';
import {ADMIN, getInstantInHours, type Account, type League} from './League';

/** The tab bar follows the screens, so it wins over a segment with the same name. */
export function openTab(page: Page, name: string) {
  return page
    .getByRole('tab', {name: new RegExp(`^${name}`)})
    .last()
    .click();
}

export function logReferral(
  league: League,
  giver: Account,
  fields: Partial<Schemas['ReferralCreateRequest']> & {receiverId: string},
) {
  return league.callApi<Referral>(giver, 'POST /referrals', {
    id: randomUUID(),
    contactDescription: 'Couple downsizing in Highlands Ranch',
    ...fields,
  });
}

/** Records a round that `players` have just played, so it belongs to this season. */
export async function recordPlayedRound(
  league: League,
  players: {id: string}[],
) {
  const teeTime = getInstantInHours(-0.01);
  const round = await league.createRound({teeTime, rsvpDeadline: teeTime});
  await league.callApi(ADMIN, `PUT /admin/rounds/${round.id}/attendance`, {
    playedMemberIds: players.map(player => player.id),
  });
}
