import type {Round, Schemas} from '../../src/services/types';
import {
  buildRosterText,
  chooseWeekCount,
  previewRoster,
} from './support/adminForms';
import {expect, getButton, getVisibleText, test} from './support/fixtures';
import {ADMIN} from './support/League';

const IMPORTED_COUNT = 70;
const WEEK_COUNT = 26;
const PLAYER_COUNT = 50;

test('an empty league gets a roster, a season and its first pairings', async ({
  league,
  signIn,
}) => {
  const page = await signIn(ADMIN);

  await test.step('import the roster', async () => {
    await getButton(page, 'Add your members').click();
    await getButton(page, 'Import a roster').click();
    await previewRoster(page, buildRosterText(IMPORTED_COUNT));
    await getButton(page, `Add ${IMPORTED_COUNT} members`).click();
    await getButton(page, 'Done').click();
    await expect(
      page.getByRole('radio', {name: `Not signed in ${IMPORTED_COUNT}`}),
    ).toBeVisible();
    await getButton(page, 'Back').click();
  });

  const firstRound = await test.step('schedule the season', async () => {
    await getButton(page, 'Schedule the first round').click();
    await page.getByLabel('Course').fill('Willow Creek Golf Club');
    await chooseWeekCount(page, WEEK_COUNT);
    await getButton(page, `Create ${WEEK_COUNT} rounds`).click();
    await expect(getVisibleText(page, 'Pairings not posted yet')).toBeVisible();
    const rounds = await league.callApi<Round[]>(ADMIN, 'GET /rounds');
    expect(rounds).toHaveLength(WEEK_COUNT);
    return rounds[0];
  });

  const members = await league.callApi<Schemas['AdminMember'][]>(
    ADMIN,
    'GET /admin/members',
  );
  await league.setRsvps(firstRound, members.slice(0, PLAYER_COUNT));

  await test.step('post suggested groups for the first week', async () => {
    await getButton(page, 'Open your profile').click();
    await getButton(page, 'Rounds').click();
    await getButton(page, new RegExp(`${PLAYER_COUNT} in · 0 out`)).click();
    await getButton(page, 'Pairings').click();
    await getButton(page, 'Suggest').click();
    await expect(
      getVisibleText(page, `${PLAYER_COUNT} of ${PLAYER_COUNT} placed`),
    ).toBeVisible();
    await getButton(page, 'Post pairings').click();
    await expect(getButton(page, 'Share tee sheet')).toBeVisible();
  });

  const {status, groups} = await league.callApi<Round>(
    ADMIN,
    `GET /rounds/${firstRound.id}`,
  );
  expect(status).toBe('pairings_posted');
  expect(groups.flatMap(group => group.members)).toHaveLength(PLAYER_COUNT);
});
