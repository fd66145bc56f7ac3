import {expect, getButton, getVisibleText, test} from './support/fixtures';
import {ADMIN} from './support/League';
import {logReferral, openTab} from './support/networking';

test('check 7: referral lifecycle', async ({league, signIn}) => {
  const daniel = await league.addMember({name: 'Daniel Cho'});
  const giverPage = await signIn(ADMIN);
  await openTab(giverPage, 'Referrals');
  await getButton(giverPage, 'Log a referral').first().click();
  await getButton(giverPage, 'To: Choose a member').click();
  await getButton(giverPage, /Daniel Cho/).click();
  await giverPage.getByLabel('Client or contact').fill('Dentist expanding');
  await giverPage.getByLabel('Est. value (optional)').fill('$25,000');
  await getButton(giverPage, 'Save referral').click();
  await expect(getVisibleText(giverPage, 'Pending')).toBeVisible();
  await openTab(giverPage, 'League Board');
  await expect(giverPage.getByLabel('You, 0 referrals')).toBeVisible();
  expect(await league.callApi(ADMIN, 'GET /board')).toEqual([]);

  const receiverPage = await signIn(daniel);
  await openTab(receiverPage, 'Referrals, 1 pending');
  await expect(getVisibleText(receiverPage, 'Est. $25,000')).toBeVisible();
  await getButton(receiverPage, 'Confirm referral from Maya Ortiz').click();

  await expect(getButton(giverPage, 'Rank 1, You, 1 referral')).toBeVisible();
});

test('check 8: self-referral', async ({league, signIn}) => {
  await league.addMember({name: 'Daniel Cho'});
  const page = await signIn(ADMIN);
  await openTab(page, 'Referrals');
  await getButton(page, 'Log a referral').first().click();

  await getButton(page, 'To: Choose a member').click();

  await expect(getButton(page, /Daniel Cho/)).toBeVisible();
  await expect(getButton(page, /Maya Ortiz/)).toHaveCount(0);
});

test('a deleted referral leaves the Given list', async ({league, signIn}) => {
  const daniel = await league.addMember({name: 'Daniel Cho'});
  await logReferral(league, ADMIN, {receiverId: daniel.id});
  const page = await signIn(ADMIN);
  await openTab(page, 'Referrals');

  await getButton(page, 'Delete referral to Daniel Cho').click();
  await getButton(page, 'Delete referral').click();

  await expect(getVisibleText(page, 'No referrals given yet')).toBeVisible();
});

test.describe('on a phone in Los Angeles', () => {
  test.use({timezoneId: 'America/Los_Angeles'});

  test('a referral of January 1 shows January 1', async ({league, signIn}) => {
    const daniel = await league.addMember({name: 'Daniel Cho'});
    await logReferral(league, ADMIN, {
      receiverId: daniel.id,
      referredOn: '2025-01-01',
    });
    const page = await signIn(ADMIN);

    await openTab(page, 'Referrals');

    await expect(getVisibleText(page, 'Jan 1, 2025')).toBeVisible();
  });
});
