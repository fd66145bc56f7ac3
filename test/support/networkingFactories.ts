import type {RankingRow} from '../../src/services/boardService';
import type {MemberSummary, Referral} from '../../src/services/types';
import {buildMember, createId} from './factories';

/** A pending referral from Priya Nair to Daniel Cho. */
export function buildReferral(fields: Partial<Referral> = {}): Referral {
  return {
    id: createId(),
    giver: buildMember({name: 'Priya Nair'}),
    receiver: buildMember({name: 'Daniel Cho'}),
    contactDescription: 'Couple downsizing in Highlands Ranch',
    note: '',
    estValueUsd: null,
    referredOn: '2027-05-07',
    status: 'pending',
    respondedAt: null,
    createdAt: '2027-05-07T18:00:00Z',
    ...fields,
  };
}

export function buildReferralPage(
  results: Referral[],
  next: string | null = null,
) {
  const pendingCount = results.filter(
    ({status}) => status === 'pending',
  ).length;
  return {results, next, pendingCount};
}

/** Takes members and their counts, highest first. Ties share a rank. */
export function buildBoard(entries: [MemberSummary, number][]): RankingRow[] {
  return entries.map(([member, count]) => ({
    member,
    count,
    rank: entries.findIndex(([, otherCount]) => otherCount === count) + 1,
  }));
}
