export function AdminRoundFormScreen() {
  return null;
}
