export function AdminMemberFormScreen() {
  return null;
}
