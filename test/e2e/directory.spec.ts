import {expect, getVisibleText, test} from './support/fixtures';
import {ADMIN} from './support/League';
import {openTab} from './support/networking';

test('check 9: directory filter', async ({league, signIn}) => {
  await league.addMember({name: 'Dana Brooks', industry: 'legal'});
  await league.addMember({name: 'Priya Nair', industry: 'legal'});
  await league.addMember({name: 'Daniel Cho', industry: 'banking'});
  await league.addMember({name: 'Danielle Fox', industry: 'insurance'});
  const formerMember = await league.addMember({
    name: 'Danny Gone',
    industry: 'legal',
  });
  await league.callApi(ADMIN, `PATCH /admin/members/${formerMember.id}`, {
    status: 'inactive',
  });
  const page = await signIn(ADMIN);
  await openTab(page, 'Directory');

  await page.getByRole('radio', {name: 'Legal'}).click();
  await page.getByRole('searchbox').fill('dan');

  await expect(getVisibleText(page, '1 member')).toBeVisible();
  await expect(getVisibleText(page, /^(Dan|Priya)/)).toHaveText([
    'Dana Brooks',
  ]);
});
