import {expect, getButton, getVisibleText, test} from '../e2e/support/fixtures';
import {ADMIN} from '../e2e/support/League';
import {logReferral, openTab} from '../e2e/support/networking';
import {captureScreen} from './capture';
import {declareTabStateTests, LONG_NAME} from './tabStates';

test.describe('demo league', () => {
  test.use({initialLeague: 'demo'});

  declareTabStateTests('referrals', 'Referrals', /^\/referrals$/);

  test('lists and their sheets', async ({signIn}) => {
    const page = await signIn(ADMIN);
    await openTab(page, 'Referrals, ');
    await captureScreen(page, 'referrals-received');
    await getButton(page, /^Decline referral from/)
      .first()
      .click();
    await captureScreen(page, 'referrals-decline');
    await getButton(page, 'Not now').click();
    await page.getByRole('tab', {name: 'Given'}).click();
    await captureScreen(page, 'referrals-given');
    await getButton(page, /^Delete referral to/)
      .first()
      .click();
    await captureScreen(page, 'referrals-delete');
  });

  test('referral form', async ({signIn}) => {
    const page = await signIn(ADMIN);
    await openTab(page, 'Referrals');
    await getButton(page, 'Log a referral').click();
    await captureScreen(page, 'referral-form');
    await page.getByLabel('Est. value (optional)').fill('250.75');
    await getButton(page, 'Save referral').click();
    await captureScreen(page, 'referral-form-errors');
    await getButton(page, 'To: Choose a member').click();
    await page.getByRole('searchbox').click();
    await captureScreen(page, 'referral-form-picker');
    await page.getByRole('searchbox').fill('daniel cho');
    await getButton(page, /Daniel Cho/).click();
    await page.getByLabel('Client or contact').fill('Dr. Amy Lin, dentist');
    await page.getByLabel('Note').fill('Wants to buy the building she leases.');
    await page.getByLabel('Est. value (optional)').fill('25000');
    await captureScreen(page, 'referral-form-filled');
    await page.context().setOffline(true);
    await getButton(page, 'Save referral').click();
    await captureScreen(page, 'referral-form-offline');
  });
});

test('no referrals', async ({signIn}) => {
  const page = await signIn(ADMIN);
  await openTab(page, 'Referrals');
  await expect(getVisibleText(page, 'No referrals given yet')).toBeVisible();
  await captureScreen(page, 'referrals-given-empty');
  await page.getByRole('tab', {name: 'Received'}).click();
  await captureScreen(page, 'referrals-received-empty');
});

test('a very long referral, answered during an edit', async ({
  league,
  signIn,
}) => {
  const receiver = await league.addMember({name: LONG_NAME});
  const referral = await logReferral(league, ADMIN, {
    receiverId: receiver.id,
    contactDescription: 'Family trust selling four rental buildings. '.repeat(
      4,
    ),
    note: 'Ask for the trustee, who prefers a call before nine. '.repeat(9),
    estValueUsd: 100_000_000,
    referredOn: '2025-12-28',
  });
  const page = await signIn(ADMIN);
  await openTab(page, 'Referrals');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await captureScreen(page, 'referrals-long');
  await getButton(page, /^Edit referral to/).click();
  await captureScreen(page, 'referral-form-long');
  await league.callApi(receiver, `POST /referrals/${referral.id}/confirm`);
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, 'Close')).toBeVisible();
  await captureScreen(page, 'referral-form-answered');
});
