export function AdminMembersScreen() {
  return null;
}
