import { MINUTE_MS } from '../../constants/time';

const MAX_BURN_IN_OFFSET = 12;

/** A new position every minute. The axes have different periods, so the path does not repeat soon. */
export function calculateBurnInOffset(nowMs: number): { x: number; y: number } {
  const minuteCount = Math.floor(nowMs / MINUTE_MS);
  return {
    x: Math.round(MAX_BURN_IN_OFFSET * Math.sin(minuteCount / 2)),
    y: Math.round(MAX_BURN_IN_OFFSET * Math.cos(minuteCount / 3)),
  };
}
