import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import { createHistoryWindow, RANGE_IDS } from '../../domain/history/ranges';
import { listTimeTicks } from './timeTicks';

function listTickDates(rangeId, now: Date, minSpacingMs: number): Date[] {
  const window = createHistoryWindow(rangeId, now.getTime());
  return listTimeTicks(window, minSpacingMs).map((tickAt) => new Date(tickAt));
}

it('puts ticks on round local times at the smallest step that fits', () => {
  const dates = listTickDates('1h', new Date(2027, 0, 10, 9, 41), 12 * MINUTE_MS);

  expect(dates.map((date) => date.getMinutes())).toEqual([45, 0, 15, 30]);
});

it('keeps the step of days across the end of a month', () => {
  const dates = listTickDates('7d', new Date(2027, 1, 4, 12), 1.5 * DAY_MS);

  expect(dates.map((date) => date.getDate())).toEqual([29, 31, 2, 4]);
});

it('has no tick when no step fits', () => {
  expect(listTickDates('24h', new Date(2027, 0, 10), 13 * HOUR_MS)).toEqual([]);
});

it.each(RANGE_IDS)('keeps the ticks of the %s range inside the window', (rangeId) => {
  const times = fc.integer({ min: Date.UTC(2026, 0, 1), max: Date.UTC(2030, 0, 1) });
  fc.assert(
    fc.property(times, (now) => {
      const window = createHistoryWindow(rangeId, now);

      const ticks = listTimeTicks(window, (window.toAt - window.fromAt) / 5);

      expect(ticks.length).toBeGreaterThanOrEqual(3);
      expect(Math.min(...ticks)).toBeGreaterThanOrEqual(window.fromAt);
      expect(Math.max(...ticks)).toBeLessThan(window.toAt);
    }),
  );
});
