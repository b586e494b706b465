import { z } from 'zod';

import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import type { MinerReading } from '../reading';

const BUCKET_MS = 10 * MINUTE_MS;
const MIN_SPAN_MS = 10 * MINUTE_MS;
/** Autotuning firmware reports a frequency and a voltage that drift by less than this fraction. */
const TUNING_TOLERANCE = 0.02;

const bucketSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
type Bucket = [firstAt: number, lastAt: number, meanHs: number, sampleCount: number];

/**
 * The last hour at one tuning, oldest bucket first. Buckets weigh equally, so the few samples of a
 * background run count as much as ten minutes in the foreground.
 */
export const hashrateAverageSchema = z.object({
  buckets: z.array(bucketSchema),
  workMode: z.string().nullable(),
  freqMHz: z.number().nullable(),
  voltageMv: z.number().nullable(),
});
export type HashrateAverage = z.infer<typeof hashrateAverageSchema>;

export const EMPTY_AVERAGE: HashrateAverage = {
  buckets: [],
  workMode: null,
  freqMHz: null,
  voltageMv: null,
};

function hasValueChanged(previous: number | null, current: number | null): boolean {
  if (previous === null || current === null) return false;
  return Math.abs(current - previous) > previous * TUNING_TOLERANCE;
}

export function hasTuningChanged(average: HashrateAverage, reading: MinerReading): boolean {
  const isWorkModeKnown = average.workMode !== null && reading.workMode !== null;
  return (
    (isWorkModeKnown && average.workMode !== reading.workMode) ||
    hasValueChanged(average.freqMHz, reading.freqMHz) ||
    hasValueChanged(average.voltageMv, reading.voltageMv)
  );
}

/** A bucket lies in the future after the clock was set back. */
function listCurrentBuckets(buckets: Bucket[], now: number): Bucket[] {
  return buckets.filter((bucket) => bucket[1] <= now && now - bucket[1] <= HOUR_MS);
}

/** Null until the samples of the last hour span `MIN_SPAN_MS`. */
export function calculateAverageHs(average: HashrateAverage, now: number): number | null {
  const buckets = listCurrentBuckets(average.buckets, now);
  const spanMs = (buckets.at(-1)?.[1] ?? 0) - (buckets[0]?.[0] ?? 0);
  if (spanMs < MIN_SPAN_MS) return null;
  return buckets.reduce((sumHs, bucket) => sumHs + bucket[2], 0) / buckets.length;
}

export function addHashrateSample(
  average: HashrateAverage,
  reading: MinerReading,
  now: number,
): HashrateAverage {
  if (reading.hashrateHs === null) return average;
  const buckets = listCurrentBuckets(average.buckets, now);
  const lastBucket = buckets.at(-1);
  if (lastBucket && now - lastBucket[0] < BUCKET_MS) {
    const sampleCount = lastBucket[3] + 1;
    const meanHs = lastBucket[2] + (reading.hashrateHs - lastBucket[2]) / sampleCount;
    buckets[buckets.length - 1] = [lastBucket[0], now, meanHs, sampleCount];
  } else {
    buckets.push([now, now, reading.hashrateHs, 1]);
  }
  return {
    buckets,
    workMode: average.workMode ?? reading.workMode,
    freqMHz: average.freqMHz ?? reading.freqMHz,
    voltageMv: average.voltageMv ?? reading.voltageMv,
  };
}
