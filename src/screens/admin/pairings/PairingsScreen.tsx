export function PairingsScreen() {
  return null;
}
