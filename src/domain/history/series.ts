import { getBucketTime, type HistoryWindow } from './ranges';

export interface SeriesPoint {
  at: number;
  value: number;
}

/** Oldest first. */
export type Series = readonly SeriesPoint[];

export function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/**
 * `values` has one entry per bucket of `window`, NaN where there is none. A line that enters the
 * window from an earlier bucket starts at its edge.
 */
export function createSeries(values: Float64Array, window: HistoryWindow): Series {
  const { fromAt, maxGapMs } = window;
  const points: SeriesPoint[] = [];
  values.forEach((value, index) => {
    if (!Number.isNaN(value)) points.push({ at: getBucketTime(window, index), value });
  });
  const visiblePoints = points.filter(({ at }) => at >= fromAt);
  const previous = points[points.length - visiblePoints.length - 1];
  const [next] = visiblePoints;
  if (!previous || !next || next.at === fromAt || next.at - previous.at > maxGapMs) {
    return visiblePoints;
  }
  const fraction = (fromAt - previous.at) / (next.at - previous.at);
  const value = interpolateValue(previous.value, next.value, fraction);
  return [{ at: fromAt, value }, ...visiblePoints];
}

/** Null for an empty series. */
export function findExtent(series: Series): { min: number; max: number } | null {
  if (series.length === 0) return null;
  const values = series.map(({ value }) => value);
  return { min: Math.min(...values), max: Math.max(...values) };
}

/**
 * Weights each point by the time that its part of the line covers, so that a few dense minutes do
 * not outweigh hours of background samples. Gaps do not count. Null for an empty series.
 */
export function calculateMean(series: Series, { bucketMs, maxGapMs }: HistoryWindow) {
  if (series.length === 0) return null;
  const getIntervalMs = (from?: SeriesPoint, to?: SeriesPoint) =>
    from && to && to.at - from.at <= maxGapMs ? to.at - from.at : bucketMs;
  let weightedSum = 0;
  let totalWeight = 0;
  series.forEach((point, index) => {
    const weight =
      getIntervalMs(series[index - 1], point) + getIntervalMs(point, series[index + 1]);
    weightedSum += point.value * weight;
    totalWeight += weight;
  });
  return weightedSum / totalWeight;
}
