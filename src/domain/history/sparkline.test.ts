import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { Series } from './series';
import {
  appendSparklinePoint,
  MAX_SPARKLINE_POINT_COUNT,
  downsampleToSparkline,
} from './sparkline';

function buildSeries(pointCount: number, intervalMs: number, fromAt = 0): Series {
  return Array.from({ length: pointCount }, (_, index) => ({
    at: fromAt + index * intervalMs,
    value: 1,
  }));
}

it('spreads a bounded number of points over the last hour of three', () => {
  const samples = buildSeries(3 * 360 + 1, 10 * SECOND_MS);

  const sparkline = samples.reduce(appendSparklinePoint, []);

  const intervalsMs = sparkline.slice(1).map(({ at }, index) => at - (sparkline[index]?.at ?? 0));
  expect(sparkline).toHaveLength(MAX_SPARKLINE_POINT_COUNT);
  expect(sparkline[0]?.at).toBeGreaterThanOrEqual(2 * HOUR_MS);
  expect(sparkline.at(-1)).toBe(samples.at(-1));
  expect(Math.max(...intervalsMs)).toBeLessThan(8 * MINUTE_MS);
});

it('drops the points that lie in the future after the clock was set back', () => {
  const point = { at: 0, value: 2 };

  expect(appendSparklinePoint(buildSeries(3, MINUTE_MS, HOUR_MS), point)).toEqual([point]);
});

it('downsamples a dense session and keeps the background samples before it', () => {
  const background = buildSeries(2, 15 * MINUTE_MS);
  const session = buildSeries(60, 30 * SECOND_MS, 30 * MINUTE_MS);

  const sparkline = downsampleToSparkline([...background, ...session]);

  expect(sparkline.length).toBeLessThanOrEqual(MAX_SPARKLINE_POINT_COUNT);
  expect(sparkline.slice(0, 2)).toEqual(background);
});
