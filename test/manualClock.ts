import { setImmediate } from 'node:timers';

import type { Clock } from '../src/platform/clock';

export const START_TIME_MS = Date.UTC(2027, 0, 10, 9, 0, 0);

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A clock that moves only when a test advances it. */
export class ManualClock implements Clock {
  /** Resolves when no real I/O is pending, so that no timeout fires before a reply can arrive. */
  waitForIdle: () => Promise<void> = flushPromises;

  private elapsedMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(private wallClockOffsetMs = START_TIME_MS) {}

  get pendingTimerCount(): number {
    return this.timers.size;
  }

  getTimeMs = (): number => Math.floor(this.wallClockOffsetMs + this.elapsedMs);

  startTimer = (delayMs: number, callback: () => void) => {
    const timer = { dueAtMs: this.elapsedMs + delayMs, callback };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  };

  /** Moves the wall clock in either direction without firing a timer. */
  jumpWallClock(offsetMs: number): void {
    this.wallClockOffsetMs += offsetMs;
  }

  /** Fires every timer that falls due within `durationMs`, in order. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.elapsedMs + durationMs;
    do await this.waitForIdle();
    while (this.fireNextTimers(endMs));
    this.elapsedMs = endMs;
  }

  /** Like `advanceTime`, without waiting for the work that the timers start. */
  fireDueTimers(durationMs: number): void {
    const endMs = this.elapsedMs + durationMs;
    while (this.fireNextTimers(endMs));
    this.elapsedMs = endMs;
  }

  /** Advances the time until `promise` settles. */
  async runUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
    const progress = { isSettled: false };
    const markSettled = () => (progress.isSettled = true);
    promise.then(markSettled, markSettled);
    await this.waitForIdle();
    while (!progress.isSettled) {
      if (!this.fireNextTimers(Infinity)) throw new Error('The promise is pending with no timer');
      await this.waitForIdle();
    }
    return promise;
  }

  private fireNextTimers(endMs: number): boolean {
    let dueAtMs = Infinity;
    for (const timer of this.timers) dueAtMs = Math.min(dueAtMs, timer.dueAtMs);
    if (dueAtMs === Infinity || dueAtMs > endMs) return false;
    this.elapsedMs = Math.max(this.elapsedMs, dueAtMs);
    for (const timer of [...this.timers]) {
      if (timer.dueAtMs <= dueAtMs && this.timers.delete(timer)) timer.callback();
    }
    return true;
  }
}
