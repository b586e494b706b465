export type Unsubscribe = () => void;

export interface Clock {
  /** Wall-clock time, which the user or the network can move in either direction. */
  getTimeMs(): number;
  /** Calls `callback` once after `delayMs`, and returns the function that cancels it. */
  startTimer(delayMs: number, callback: () => void): Unsubscribe;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.startTimer(delayMs, resolve));
}
