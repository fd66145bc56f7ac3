export function AdminMenu() {
  return null;
}
