export function NetworkFiguresSection() {
  return null;
}
