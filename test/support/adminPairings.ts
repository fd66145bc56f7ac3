import type {MemberSummary, Round, Schemas} from '../../src/services/types';
import {buildMember, buildProfile} from './factories';
import {api, serveLeague} from './fakeApi';
import type {FakeDevice} from './fakeDevice';
import {launchSignedIn, pressControl} from './renderApp';

export const andre = buildMember({name: 'Andre Walker'});
export const beth = buildMember({name: 'Beth Lindgren'});
export const elena = buildMember({name: 'Elena Ruiz'});
export const grace = buildMember({name: 'Grace Liu'});
export const henry = buildMember({name: 'Henry Adams'});

export function listIds(members: MemberSummary[]): string[] {
  return members.map(member => member.id);
}

export function buildRsvps(
  members: MemberSummary[],
  response: Schemas['MemberRsvp']['response'] = 'in',
): Schemas['MemberRsvp'][] {
  return members.map(member => ({member, response}));
}

/** Posts `groups` on `round`, numbered from 1, all starting at the tee time. */
export function withGroups(round: Round, groups: MemberSummary[][]): Round {
  return {
    ...round,
    status: 'pairings_posted',
    pairingsVersion: round.pairingsVersion + 1,
    groups: groups.map((members, index) => ({
      number: index + 1,
      startTime: null,
      members,
    })),
  };
}

export function serveRound(round: Round, rsvps: Schemas['MemberRsvp'][]): void {
  api.onGet('/rounds').reply(200, [round]);
  api.onGet(`/admin/rounds/${round.id}/rsvps`).reply(200, rsvps);
}

export async function openAdminMenu(rounds: Round[]): Promise<FakeDevice> {
  const device = await launchSignedIn(
    serveLeague({profile: buildProfile({isAdmin: true}), rounds}),
  );
  await pressControl('Open your profile');
  return device;
}

export async function openPairings(
  round: Round,
  players: MemberSummary[],
  history: Schemas['PairHistory'][] = [],
): Promise<FakeDevice> {
  serveRound(round, buildRsvps(players));
  api.onGet(`/admin/rounds/${round.id}/pairings/history`).reply(200, history);
  const device = await openAdminMenu([round]);
  await pressControl(/^Pairings/);
  await pressControl(/Willow Creek/);
  return device;
}

export function pressPlayer({name}: MemberSummary): Promise<void> {
  return pressControl(`${name}, Banking`);
}

export async function startGroup(player: MemberSummary): Promise<void> {
  await pressPlayer(player);
  await pressControl('New group');
}
