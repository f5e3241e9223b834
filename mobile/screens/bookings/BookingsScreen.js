export function BookingsScreen() {
  return null;
}
