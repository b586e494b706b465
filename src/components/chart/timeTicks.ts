import { timeDay, timeHour, timeMinute, timeMonth, type TimeInterval } from 'd3-time';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import type { HistoryWindow, RangeId } from '../../domain/history/ranges';

interface TickUnit {
  interval: TimeInterval;
  /** For a month, the mean of the two shortest consecutive ones. */
  durationMs: number;
  /** A tick is a boundary whose index is a multiple of the step. */
  getIndex: (date: Date) => number;
}

const MINUTES: TickUnit = {
  interval: timeMinute,
  durationMs: MINUTE_MS,
  getIndex: (date) => date.getMinutes(),
};
const HOURS: TickUnit = {
  interval: timeHour,
  durationMs: HOUR_MS,
  getIndex: (date) => date.getHours(),
};
// The day of the month would put two ticks on consecutive days at the end of a month.
const DAYS: TickUnit = {
  interval: timeDay,
  durationMs: DAY_MS,
  getIndex: (date) => timeDay.count(new Date(2000, 0, 1), date),
};
const MONTHS: TickUnit = {
  interval: timeMonth,
  durationMs: 29.5 * DAY_MS,
  getIndex: (date) => date.getMonth(),
};

const TICK_STEPS: Record<RangeId, { unit: TickUnit; steps: number[] }> = {
  '15m': { unit: MINUTES, steps: [2, 3, 5, 10] },
  '1h': { unit: MINUTES, steps: [10, 15, 20, 30] },
  '24h': { unit: HOURS, steps: [3, 4, 6, 8, 12] },
  '7d': { unit: DAYS, steps: [1, 2, 3, 4] },
  '30d': { unit: DAYS, steps: [5, 7, 10, 14] },
  '1y': { unit: MONTHS, steps: [2, 3, 4, 6] },
};

/** Round local times within `window`, at the smallest step that spans `minSpacingMs`. */
export function listTimeTicks(window: HistoryWindow, minSpacingMs: number): number[] {
  const { unit, steps } = TICK_STEPS[window.rangeId];
  const step = steps.find((candidate) => candidate * unit.durationMs >= minSpacingMs);
  if (step === undefined) return [];
  return unit.interval
    .range(new Date(window.fromAt), new Date(window.toAt))
    .filter((date) => unit.getIndex(date) % step === 0)
    .map((date) => date.getTime());
}
