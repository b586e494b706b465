import type { HistoryWindow } from './ranges';

/** What a bucket holds. With samples of both origins, it counts as polled. */
export const SOURCE = { none: 0, log: 1, poll: 2 } as const;

/**
 * One miner's buckets within a window, indexed from its `firstBucket`; NaN means no value.
 * Columns, because an object per bucket doubles the time of a large fleet's graph.
 */
export interface Rollups {
  sources: Uint8Array;
  /** The mean of each bucket. */
  hashratesHs: Float64Array;
  /** The peak of each bucket. */
  tempsC: Float64Array;
}

export function createEmptyRollups({ bucketCount }: HistoryWindow): Rollups {
  return {
    sources: new Uint8Array(bucketCount),
    hashratesHs: new Float64Array(bucketCount).fill(NaN),
    tempsC: new Float64Array(bucketCount).fill(NaN),
  };
}
