import {
  listReferrals,
  removeReferral,
  upsertReferral,
} from '../../src/utils/helpers/referralPages';
import {buildReferral} from '../support/networkingFactories';

const mayReferral = buildReferral({referredOn: '2027-05-07'});
const marchReferral = buildReferral({referredOn: '2027-03-01'});
const pages = [
  {results: [mayReferral], next: '/referrals?cursor=2', pendingCount: 2},
  {results: [marchReferral], next: null, pendingCount: 2},
];

test('a backdated referral is listed by its date', () => {
  const aprilReferral = buildReferral({referredOn: '2027-04-02'});

  expect(listReferrals(upsertReferral(pages, aprilReferral))).toEqual([
    mayReferral,
    aprilReferral,
    marchReferral,
  ]);
});

test('referrals of one date are listed newest first', () => {
  const newerReferral = buildReferral({createdAt: '2027-05-07T13:00:00-06:00'});
  const updatedPages = upsertReferral(
    upsertReferral(pages, newerReferral),
    mayReferral,
  );

  expect(listReferrals(updatedPages)[0]).toBe(newerReferral);
});

test('an answer applied twice lowers pendingCount once', () => {
  const answeredReferral = {...marchReferral, status: 'confirmed' as const};

  const [firstPage] = upsertReferral(
    upsertReferral(pages, answeredReferral),
    answeredReferral,
  );

  expect(firstPage?.pendingCount).toBe(1);
});

test('a referral is removed from a later page', () => {
  expect(listReferrals(removeReferral(pages, marchReferral.id))).toEqual([
    mayReferral,
  ]);
});
