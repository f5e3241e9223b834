export function createRoutePlanner() {
  return {};
}
