export function FleetGraphScreen() {
  return null;
}
