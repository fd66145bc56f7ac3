import type {ReferralDirection} from '../../src/services/referralService';
import type {Referral} from '../../src/services/types';
import {api} from './fakeApi';
import {buildReferralPage} from './networkingFactories';

export type ReferralLists = Partial<Record<ReferralDirection, Referral[]>>;

/** Answers each direction's list. Call it after `serveLeague`. */
export function serveReferrals(lists: ReferralLists): void {
  api.onGet('/referrals').reply(({params}) => {
    const direction: ReferralDirection = params.direction;
    return [200, buildReferralPage(lists[direction] ?? [])];
  });
}
