export function RosterImportScreen() {
  return null;
}
