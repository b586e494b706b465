/**
 * Whether `timestamp` is less than `windowMs` from `now`. The distance is absolute, so that a clock
 * that is set back by more than `windowMs` ends the window. False without a `timestamp`.
 */
export function isWithinWindow(
  timestamp: number | null | undefined,
  windowMs: number,
  now: number,
): boolean {
  return typeof timestamp === 'number' && Math.abs(now - timestamp) < windowMs;
}
