export function AttendanceRoundsScreen() {
  return null;
}
