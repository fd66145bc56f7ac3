export function AdminRoundScreen() {
  return null;
}
