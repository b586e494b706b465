import { COINS, MINER_TYPES, type Coin, type Miner, type MinerType } from '../miner';
import type { HistoryWindow } from './ranges';
import { createSeries, interpolateValue, type Rollup, type Series } from './series';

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
  // A bucket without a sample stays a hole, which forEach skips.
  const pollFlags = new Array<boolean>(window.lastBucket - window.firstBucket + 1);
  for (const { rollups } of group) {
    rollups.forEach(({ bucket, isPolled }) => {
      pollFlags[bucket - window.firstBucket] ||= isPolled;
    });
  }
  const buckets: GroupBucket[] = [];
  pollFlags.forEach((isPolled, index) => {
    buckets.push({ bucket: window.firstBucket + index, isPolled, isComplete: true, value: null });
  });
  return buckets;
}

/** The miner's log can begin before it was added, and `createdAt` can be from a wrong clock. */
function findFirstFleetBucket({ miner, rollups }: MinerRollups, window: HistoryWindow): number {
  const firstPolledBucket = rollups.find(({ isPolled }) => isPolled)?.bucket ?? Infinity;
  return Math.min(Math.floor(miner.createdAt / window.bucketMs), firstPolledBucket);
}

/** The value on the miner's own line between two rollups, or undefined where it has no line. */
function interpolateRollups(
  bucket: number,
  previous: Rollup | undefined,
  next: Rollup | undefined,
  field: Field,
  { bucketMs, maxGapMs }: HistoryWindow,
): number | null | undefined {
  if (!previous || !next || (next.bucket - previous.bucket) * bucketMs > maxGapMs) return undefined;
  const from = previous[field];
  const to = next[field];
  if (from === null || to === null) return from;
  return interpolateValue(from, to, (bucket - previous.bucket) / (next.bucket - previous.bucket));
}

/**
 * Where the app polled and this miner has no sample, it missed the poll and keeps its value, as in
 * the live totals. Where only other miners' logs have samples, its value may be unknown.
 */
function addMinerValues(
  buckets: GroupBucket[],
  member: MinerRollups,
  field: Field,
  window: HistoryWindow,
): void {
  const firstFleetBucket = findFirstFleetBucket(member, window);
  let previous: Rollup | undefined;
  let nextIndex = 0;
  // forEach, because an interpreter allocates for each step of a for-of loop.
  buckets.forEach((target) => {
    const next = member.rollups[nextIndex];
    const hasRollup = next?.bucket === target.bucket;
    if (hasRollup) {
      previous = next;
      nextIndex += 1;
    }
    if (target.bucket < firstFleetBucket) return;

    const value =
      hasRollup || target.isPolled
        ? ((previous ?? next)?.[field] ?? null)
        : interpolateRollups(target.bucket, previous, next, field, window);
    if (value === null) return;
    if (value === undefined) target.isComplete = false;
    else if (target.value === null) target.value = value;
    else target.value = field === 'tempC' ? Math.max(target.value, value) : target.value + value;
  });
}

function combineMiners(group: readonly MinerRollups[], field: Field, window: HistoryWindow) {
  const buckets = listGroupBuckets(group, window);
  for (const member of group) addMinerValues(buckets, member, field, window);
  const completeBuckets = buckets.filter(({ isComplete }) => isComplete);
  return createSeries(completeBuckets, window);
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
