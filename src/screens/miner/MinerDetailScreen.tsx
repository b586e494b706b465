export function MinerDetailScreen() {
  return null;
}
