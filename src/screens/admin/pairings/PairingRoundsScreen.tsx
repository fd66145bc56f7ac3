export function PairingRoundsScreen() {
  return null;
}
