export function ReferralsScreen() {
  return null;
}
