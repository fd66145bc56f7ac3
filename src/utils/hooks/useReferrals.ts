export function usePendingReferralCount(): number {
  return 0;
}
