export function MinerThresholdsScreen() {
  return null;
}
