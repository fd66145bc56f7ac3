import {apiClient} from './apiClient';
import type {operations} from './schema';
import type {Referral, Schemas} from './types';

type ReferralQuery = NonNullable<
  operations['referralsList']['parameters']['query']
>;

export type ReferralDirection = NonNullable<ReferralQuery['direction']>;
export type ReferralPage = Schemas['ReferralPage'];
export type ReferralInput = Schemas['ReferralCreateRequest'];
export type ReferralAnswer = Exclude<Referral['status'], 'pending'>;

/** `pageUrl` is the previous page's `next`, or null for the first page. */
export async function fetchReferrals(
  direction: ReferralDirection,
  pageUrl: string | null,
): Promise<ReferralPage> {
  const response = pageUrl
    ? await apiClient.get(pageUrl)
    : await apiClient.get('/referrals', {params: {direction}});
  return response.data;
}

/** Idempotent: a repeat with the same `input.id` creates no second referral. */
export async function createReferral(input: ReferralInput): Promise<Referral> {
  return (await apiClient.post('/referrals', input)).data;
}

export async function updateReferral({
  id,
  ...changes
}: ReferralInput): Promise<Referral> {
  return (await apiClient.patch(`/referrals/${id}`, changes)).data;
}

export async function deleteReferral(referralId: string): Promise<void> {
  await apiClient.delete(`/referrals/${referralId}`);
}

export async function answerReferral(
  referralId: string,
  answer: ReferralAnswer,
): Promise<Referral> {
  const action = answer === 'confirmed' ? 'confirm' : 'decline';
  return (await apiClient.post(`/referrals/${referralId}/${action}`)).data;
}
