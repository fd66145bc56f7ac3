export function ReferralFormScreen() {
  return null;
}
