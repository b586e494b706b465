export function AlwaysOnScreen() {
  return null;
}
