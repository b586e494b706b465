import { getBucketTime, type HistoryWindow } from './ranges';

/** The samples of one miner within one bucket. */
export interface Rollup {
  bucket: number;
  /** The mean. */
  hashrateHs: number | null;
  /** The peak. */
  tempC: number | null;
  /** False when every sample is from the miner's own log. */
  isPolled: boolean;
}

export interface SeriesPoint {
  at: number;
  value: number;
}

/** Oldest first. */
export type Series = readonly SeriesPoint[];

export function buildHashrateSeries(rollups: readonly Rollup[], window: HistoryWindow): Series {
  return rollups.flatMap(({ bucket, hashrateHs }) =>
    hashrateHs === null ? [] : { at: getBucketTime(window, bucket), value: hashrateHs },
  );
}

/** Null for an empty series. */
export function summarizeSeries(series: Series) {
  const latest = series.at(-1);
  if (!latest) return null;
  const values = series.map(({ value }) => value);
  return {
    min: Math.min(...values),
    max: Math.max(...values),
    mean: values.reduce((sum, value) => sum + value) / values.length,
    latest: latest.value,
  };
}
