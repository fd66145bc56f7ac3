import type {MemberSummary, Round, Schemas} from '../../services/types';

/** The admin's unsaved checkbox values, by member id. */
export type AttendanceEdits = Record<string, boolean>;

export interface AttendanceSection {
  /** Null for the members who are in no group. */
  groupNumber: number | null;
  members: MemberSummary[];
}

export function applyAttendanceEdits(
  savedIds: string[],
  edits: AttendanceEdits,
): Set<string> {
  const candidateIds = [...savedIds, ...Object.keys(edits)];
  return new Set(candidateIds.filter(id => edits[id] ?? true));
}

export function hasAttendanceChanges(
  savedIds: string[],
  edits: AttendanceEdits,
): boolean {
  return Object.entries(edits).some(
    ([id, hasPlayed]) => hasPlayed !== savedIds.includes(id),
  );
}

/** Lists the groups, then the ungrouped members who are "in" or are among `extraIds`. */
export function buildAttendanceSections(
  round: Round,
  rsvps: Schemas['MemberRsvp'][],
  extraIds: string[],
): AttendanceSection[] {
  const assignedIds = new Set(
    round.groups.flatMap(group => group.members.map(member => member.id)),
  );
  const ungroupedMembers = rsvps
    .filter(
      ({member, response}) => response === 'in' || extraIds.includes(member.id),
    )
    .map(({member}) => member)
    .filter(member => !assignedIds.has(member.id));
  return [
    ...round.groups.map(({number, members}) => ({
      groupNumber: number,
      members,
    })),
    {groupNumber: null, members: ungroupedMembers},
  ].filter(section => section.members.length > 0);
}

/** The server keeps the saved attendance of a deactivated member, so it cannot be unchecked. */
export function isAttendanceLocked(
  member: MemberSummary,
  round: Round,
  savedIds: string[],
): boolean {
  return (
    member.status === 'inactive' &&
    round.status === 'completed' &&
    savedIds.includes(member.id)
  );
}
