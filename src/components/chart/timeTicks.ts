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

const MINUTE_UNIT: TickUnit = {
  interval: timeMinute,
  durationMs: MINUTE_MS,
  getIndex: (date) => date.getMinutes(),
};
const HOUR_UNIT: TickUnit = {
  interval: timeHour,
  durationMs: HOUR_MS,
  getIndex: (date) => date.getHours(),
};
/** Any fixed local date. The day of the month would put ticks on both the 31st and the 1st. */
const DAY_INDEX_ORIGIN = new Date(2000, 0, 1);
const DAY_UNIT: TickUnit = {
  interval: timeDay,
  durationMs: DAY_MS,
  getIndex: (date) => timeDay.count(DAY_INDEX_ORIGIN, date),
};
const MONTH_UNIT: TickUnit = {
  interval: timeMonth,
  durationMs: 29.5 * DAY_MS,
  getIndex: (date) => date.getMonth(),
};

const TICK_STEPS: Record<RangeId, { unit: TickUnit; steps: number[] }> = {
  '15m': { unit: MINUTE_UNIT, steps: [2, 3, 5, 10] },
  '1h': { unit: MINUTE_UNIT, steps: [10, 15, 20, 30] },
  '24h': { unit: HOUR_UNIT, steps: [3, 4, 6, 8, 12] },
  '7d': { unit: DAY_UNIT, steps: [1, 2, 3, 4] },
  '30d': { unit: DAY_UNIT, steps: [5, 7, 10, 14] },
  '1y': { unit: MONTH_UNIT, steps: [2, 3, 4, 6] },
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
