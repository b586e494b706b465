export function ControlScreen() {
  return null;
}
