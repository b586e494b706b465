export function CelebrationOverlay() {
  return null;
}
