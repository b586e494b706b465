export function ThresholdsScreen() {
  return null;
}
