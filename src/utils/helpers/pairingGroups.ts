import type {Schemas} from '../../services/types';

/** The member ids of each group, in start order. No group is empty. */
export type GroupedIds = string[][];

/** Returns -1 for an unassigned member. */
export function findGroupIndex(groups: GroupedIds, memberId: string): number {
  return groups.findIndex(memberIds => memberIds.includes(memberId));
}

export function filterPlayers(
  groups: GroupedIds,
  predicate: (memberId: string) => boolean,
): GroupedIds {
  return groups
    .map(memberIds => memberIds.filter(predicate))
    .filter(memberIds => memberIds.length > 0);
}

export function unassignPlayer(
  groups: GroupedIds,
  memberId: string,
): GroupedIds {
  return filterPlayers(groups, id => id !== memberId);
}

/** Moves the member to `groupIndex`. An index of `groups.length` appends a group. */
export function assignPlayer(
  groups: GroupedIds,
  memberId: string,
  groupIndex: number,
): GroupedIds {
  return [...groups, []]
    .map((memberIds, index) => {
      const otherIds = memberIds.filter(id => id !== memberId);
      return index === groupIndex ? [...otherIds, memberId] : otherIds;
    })
    .filter(memberIds => memberIds.length > 0);
}

/** If one of the two members is unassigned, the other becomes unassigned. */
export function swapPlayers(
  groups: GroupedIds,
  firstId: string,
  secondId: string,
): GroupedIds {
  const replacements = {[firstId]: secondId, [secondId]: firstId};
  return groups.map(memberIds => memberIds.map(id => replacements[id] ?? id));
}

function getSetKey(memberIds: string[]): string {
  return [...memberIds].sort().join();
}

/** The order of the groups matters; the order within a group does not. */
export function areGroupsEqual(first: GroupedIds, second: GroupedIds): boolean {
  return first.map(getSetKey).join(';') === second.map(getSetKey).join(';');
}

/** Counts the pairs within `groups` that are absent from `history`. */
export function countIntroductions(
  groups: GroupedIds,
  history: Schemas['PairHistory'][],
): number {
  const knownPairKeys = new Set(history.map(pair => getSetKey(pair.memberIds)));
  return groups
    .flatMap(memberIds =>
      memberIds.flatMap((firstId, index) =>
        memberIds
          .slice(index + 1)
          .map(secondId => getSetKey([firstId, secondId])),
      ),
    )
    .filter(pairKey => !knownPairKeys.has(pairKey)).length;
}
