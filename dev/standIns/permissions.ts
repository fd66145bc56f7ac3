/** Every permission is granted unless localStorage has, for example, `calendarPermission=denied`. */
export function isPermissionGranted(
  name: 'calendar' | 'notification' | 'photo',
): boolean {
  return localStorage.getItem(`${name}Permission`) !== 'denied';
}
