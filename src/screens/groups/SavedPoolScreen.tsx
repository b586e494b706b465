export function SavedPoolScreen() {
  return null;
}
