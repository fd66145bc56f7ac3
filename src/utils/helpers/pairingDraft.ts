import type {Group, MemberSummary, Round, Schemas} from '../../services/types';
import {areGroupsEqual, filterPlayers, type GroupedIds} from './pairingGroups';
import {getStartTime, inferStartInterval, type StartInterval} from './teeSheet';

export interface PairingDraft {
  /** The round's `pairingsVersion` at the first edit. */
  baseVersion: number;
  groups: GroupedIds;
  startInterval: StartInterval;
  /** True while `groups` is an unedited suggestion. */
  isSuggested: boolean;
}

/** The members who can be assigned, by id. */
export type PlayerMap = Map<string, MemberSummary>;

/** Includes the posted members, since one deactivated after the tee time stays in their group. */
export function collectPlayers(
  round: Round,
  rsvps: Schemas['MemberRsvp'][],
): PlayerMap {
  const players = [
    ...rsvps.filter(rsvp => rsvp.response === 'in').map(rsvp => rsvp.member),
    ...round.groups.flatMap(group => group.members),
  ];
  return new Map(players.map(player => [player.id, player]));
}

/** Returns a draft equal to the posted pairings. */
export function createDraft(round: Round): PairingDraft {
  return {
    baseVersion: round.pairingsVersion,
    groups: round.groups.map(group => group.members.map(member => member.id)),
    startInterval: inferStartInterval(round),
    isSuggested: false,
  };
}

export function hasUnpostedChanges(draft: PairingDraft, round: Round): boolean {
  const postedDraft = createDraft(round);
  return (
    draft.startInterval !== postedDraft.startInterval ||
    !areGroupsEqual(draft.groups, postedDraft.groups)
  );
}

/** Returns `storedDraft` without the members who have withdrawn, or else the posted pairings. */
export function resolveDraft(
  storedDraft: PairingDraft | undefined,
  round: Round,
  players: PlayerMap,
): PairingDraft {
  const draft = storedDraft && {
    ...storedDraft,
    groups: filterPlayers(storedDraft.groups, id => players.has(id)),
  };
  return draft && hasUnpostedChanges(draft, round) ? draft : createDraft(round);
}

export function listUnassignedPlayers(
  draft: PairingDraft,
  players: PlayerMap,
): MemberSummary[] {
  const assignedIds = new Set(draft.groups.flat());
  return [...players.values()].filter(player => !assignedIds.has(player.id));
}

/** Returns the groups as they will be once `draft` is posted, numbered without gaps. */
export function buildGroups(
  draft: PairingDraft,
  teeTime: string,
  players: PlayerMap,
): Group[] {
  return draft.groups.map((memberIds, index) => ({
    number: index + 1,
    startTime: getStartTime(teeTime, draft.startInterval, index + 1),
    members: memberIds.flatMap(id => players.get(id) ?? []),
  }));
}

export function buildPairingsRequest(
  groups: Group[],
  pairingsVersion: number,
): Schemas['PairingsRequest'] {
  return {
    pairingsVersion,
    groups: groups.map(({members, startTime}) => ({
      memberIds: members.map(member => member.id),
      startTime,
    })),
  };
}

export function hasNumberingGap({groups}: Round): boolean {
  return groups.some((group, index) => group.number !== index + 1);
}
