import {openAdminList} from './support/adminForms';
import type {Schemas} from '../../src/services/types';
import {expect, getButton, test} from './support/fixtures';
import {ADMIN, getInstantInHours} from './support/League';
import {PLAYER_NAMES} from './support/pairings';

test('saving attendance completes the round and credits those who played', async ({
  league,
  signIn,
}) => {
  const members = await league.addMembers(PLAYER_NAMES);
  const round = await league.createRound({
    teeTime: getInstantInHours(-30),
    rsvpDeadline: getInstantInHours(-60),
  });
  await league.postPairings(round, [members.slice(0, 3)]);
  const page = await signIn(ADMIN);
  await openAdminList(page, 'Attendance');
  await getButton(page, /Willow Creek.*To save/).click();

  await page.getByRole('checkbox', {name: 'Beth Lindgren'}).click();
  await getButton(page, 'Add someone who played').click();
  await getButton(page, /Sam Okafor/).click();
  await getButton(page, 'Save attendance · 3 played').click();

  await expect(getButton(page, /Willow Creek.*Saved · 3 played/)).toBeVisible();
  const rows = await league.callApi<Schemas['RankingRow'][]>(
    ADMIN,
    'GET /board?metric=rounds&period=all',
  );
  expect(rows.map(row => row.member.name)).toEqual([
    'Andre Walker',
    'Elena Ruiz',
    'Sam Okafor',
  ]);
});
