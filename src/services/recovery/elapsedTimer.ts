import { SECOND_MS } from '../../constants/time';
import type { Clock, Unsubscribe } from '../../platform/clock';

const TICK_MS = SECOND_MS;

/**
 * Calls `callback` after at least `delayMs` of real time. React Native's iOS timers compare wall
 * clock dates (RCTTiming), so setting the clock forward fires them early. This one counts short
 * ticks, and omits a tick during which the wall clock advanced by more than twice its length.
 */
export function startElapsedTimer(
  clock: Clock,
  delayMs: number,
  callback: () => void,
): Unsubscribe {
  let remainingMs = delayMs;
  let cancelTick = startTick();

  function startTick(): Unsubscribe {
    const startedAt = clock.getTimeMs();
    return clock.startTimer(TICK_MS, () => {
      if (clock.getTimeMs() - startedAt <= 2 * TICK_MS) remainingMs -= TICK_MS;
      if (remainingMs > 0) cancelTick = startTick();
      else callback();
    });
  }

  return () => cancelTick();
}
