export function AdminRoundsScreen() {
  return null;
}
