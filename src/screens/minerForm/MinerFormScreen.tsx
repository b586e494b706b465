export function MinerFormScreen() {
  return null;
}
