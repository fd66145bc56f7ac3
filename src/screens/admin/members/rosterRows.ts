import type {RosterRow} from '../../../services/adminMemberService';

export function countRows(
  rows: RosterRow[],
  status: RosterRow['status'],
): number {
  return rows.filter(row => row.status === status).length;
}
