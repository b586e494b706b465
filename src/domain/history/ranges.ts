import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';

export const RANGE_IDS = ['15m', '1h', '24h', '7d', '30d', '1y'] as const;
export type RangeId = (typeof RANGE_IDS)[number];

interface HistoryRange {
  spanMs: number;
  /** One point of a line. Each value is a row of the `rollup_tiers` table. */
  bucketMs: number;
  /** Points further apart are not joined. From '1h' on, this joins background samples. */
  maxGapMs: number;
}

export const HISTORY_RANGES: Record<RangeId, HistoryRange> = {
  '15m': { spanMs: 15 * MINUTE_MS, bucketMs: 10 * SECOND_MS, maxGapMs: 3 * MINUTE_MS },
  '1h': { spanMs: HOUR_MS, bucketMs: 30 * SECOND_MS, maxGapMs: 20 * MINUTE_MS },
  '24h': { spanMs: DAY_MS, bucketMs: 5 * MINUTE_MS, maxGapMs: 2 * HOUR_MS },
  '7d': { spanMs: 7 * DAY_MS, bucketMs: HOUR_MS, maxGapMs: 10 * HOUR_MS },
  '30d': { spanMs: 30 * DAY_MS, bucketMs: 3 * HOUR_MS, maxGapMs: 36 * HOUR_MS },
  '1y': { spanMs: 365 * DAY_MS, bucketMs: DAY_MS, maxGapMs: 7 * DAY_MS },
};

/** The time axis of a chart. */
export interface TimeSpan {
  fromAt: number;
  toAt: number;
  maxGapMs: number;
}

/** Buckets count from the Unix epoch, so time zones and daylight saving do not affect them. */
export interface HistoryWindow extends TimeSpan {
  rangeId: RangeId;
  bucketMs: number;
  /** `maxGapMs` before `fromAt`, for the point from which a line enters the window. */
  firstBucket: number;
  bucketCount: number;
}

export function createHistoryWindow(rangeId: RangeId, now: number): HistoryWindow {
  const { spanMs, bucketMs, maxGapMs } = HISTORY_RANGES[rangeId];
  const fromAt = now - spanMs;
  const firstBucket = Math.floor((fromAt - maxGapMs) / bucketMs);
  return {
    rangeId,
    fromAt,
    toAt: now,
    maxGapMs,
    bucketMs,
    firstBucket,
    bucketCount: Math.floor(now / bucketMs) - firstBucket + 1,
  };
}

/** The centre of the bucket, or the end of the window if that is earlier. */
export function getBucketTime(window: HistoryWindow, bucketIndex: number): number {
  return Math.min((window.firstBucket + bucketIndex + 0.5) * window.bucketMs, window.toAt);
}
