export function BackgroundSection() {
  return null;
}
