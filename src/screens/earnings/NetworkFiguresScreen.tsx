export function NetworkFiguresScreen() {
  return null;
}
