import { COINS, MINER_TYPES, type Coin, type Miner, type MinerType } from '../miner';
import { getBucketTime, type HistoryWindow } from './ranges';
import type { Rollup, Series } from './series';

export interface MinerRollups {
  miner: Pick<Miner, 'coin' | 'type' | 'createdAt'>;
  /** Oldest first. */
  rollups: readonly Rollup[];
}

export interface FleetSeries {
  /** The sum per algorithm, for each coin in the fleet. */
  hashrates: Map<Coin, Series>;
  /** The hottest miner, for each type in the fleet. */
  temperatures: Map<MinerType, Series>;
}

type Field = 'hashrateHs' | 'tempC';

/** One bucket in which at least one miner of a group has a sample. */
interface GroupBucket {
  bucket: number;
  isPolled: boolean;
  /** False when the value of a miner is unknown, so that `value` would be too low. */
  isComplete: boolean;
  value: number | null;
}

function listGroupBuckets(group: readonly MinerRollups[], window: HistoryWindow): GroupBucket[] {
  const pollFlags = new Array<boolean | undefined>(window.lastBucket - window.firstBucket + 1);
  for (const { rollups } of group) {
    for (const { bucket, isPolled } of rollups) pollFlags[bucket - window.firstBucket] ||= isPolled;
  }
  return pollFlags.flatMap((isPolled, index) =>
    isPolled === undefined
      ? []
      : { bucket: window.firstBucket + index, isPolled, isComplete: true, value: null },
  );
}

/** The miner's log can begin before it was added, and `createdAt` can be from a wrong clock. */
function findFirstFleetBucket({ miner, rollups }: MinerRollups, window: HistoryWindow): number {
  const firstPolledBucket = rollups.find(({ isPolled }) => isPolled)?.bucket ?? Infinity;
  return Math.min(Math.floor(miner.createdAt / window.bucketMs), firstPolledBucket);
}

/**
 * Where the app polled and this miner has no sample, it missed the poll and keeps its value, as in
 * the live totals. Where only other miners' logs have samples, its value is known only if its own
 * line would be drawn there.
 */
function addMinerValues(
  buckets: GroupBucket[],
  member: MinerRollups,
  field: Field,
  window: HistoryWindow,
): void {
  const firstFleetBucket = findFirstFleetBucket(member, window);
  const maxGapBucketCount = window.maxGapMs / window.bucketMs;
  let previous: Rollup | undefined;
  let nextIndex = 0;
  for (const target of buckets) {
    const next = member.rollups[nextIndex];
    if (next?.bucket === target.bucket) {
      previous = next;
      nextIndex += 1;
    }
    if (target.bucket < firstFleetBucket) continue;

    if (!target.isPolled && previous?.bucket !== target.bucket) {
      const gapBucketCount = previous && next ? next.bucket - previous.bucket : Infinity;
      if (gapBucketCount > maxGapBucketCount) target.isComplete = false;
    }
    const value = (previous ?? next)?.[field] ?? null;
    if (value === null) continue;
    if (target.value === null) target.value = value;
    else target.value = field === 'tempC' ? Math.max(target.value, value) : target.value + value;
  }
}

function combineMiners(group: readonly MinerRollups[], field: Field, window: HistoryWindow) {
  const buckets = listGroupBuckets(group, window);
  for (const member of group) addMinerValues(buckets, member, field, window);
  return buckets.flatMap(({ bucket, isComplete, value }) =>
    isComplete && value !== null ? { at: getBucketTime(window, bucket), value } : [],
  );
}

export function sumHashrates(fleet: readonly MinerRollups[], coin: Coin, window: HistoryWindow) {
  const group = fleet.filter(({ miner }) => miner.coin === coin);
  return combineMiners(group, 'hashrateHs', window);
}

/** Groups by each miner's present coin and type, so an edit moves its whole history. */
export function buildFleetSeries(
  fleet: readonly MinerRollups[],
  window: HistoryWindow,
): FleetSeries {
  const series: FleetSeries = { hashrates: new Map(), temperatures: new Map() };
  for (const coin of COINS) {
    if (!fleet.some(({ miner }) => miner.coin === coin)) continue;
    series.hashrates.set(coin, sumHashrates(fleet, coin, window));
  }
  for (const type of MINER_TYPES) {
    const group = fleet.filter(({ miner }) => miner.type === type);
    if (group.length > 0) series.temperatures.set(type, combineMiners(group, 'tempC', window));
  }
  return series;
}
