import type {ReferralPage} from '../../services/referralService';
import type {Referral} from '../../services/types';

function countPending(referrals: Referral[]): number {
  return referrals.filter(referral => referral.status === 'pending').length;
}

function compareLatestFirst(first: Referral, second: Referral): number {
  return (
    Date.parse(second.referredOn) - Date.parse(first.referredOn) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

/** Returns the referrals of all `pages`, latest first. */
export function listReferrals(pages: ReferralPage[]): Referral[] {
  return pages.flatMap(page => page.results).sort(compareLatestFirst);
}

export function removeReferral(
  pages: ReferralPage[],
  referralId: string,
): ReferralPage[] {
  const removedReferrals = listReferrals(pages).filter(
    ({id}) => id === referralId,
  );
  return pages.map(page => ({
    ...page,
    results: page.results.filter(({id}) => id !== referralId),
    pendingCount: page.pendingCount - countPending(removedReferrals),
  }));
}

/** Adds `referral`, or replaces the one with its id. `listReferrals` restores the order. */
export function upsertReferral(
  pages: ReferralPage[],
  referral: Referral,
): ReferralPage[] {
  return removeReferral(pages, referral.id).map((page, index) => ({
    ...page,
    results: index === 0 ? [referral, ...page.results] : page.results,
    pendingCount: page.pendingCount + countPending([referral]),
  }));
}
