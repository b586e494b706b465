import { COINS, MINER_TYPES, type Coin, type Miner, type MinerType } from '../miner';
import type { HistoryWindow } from './ranges';
import { SOURCE, type Rollups } from './rollups';
import { createSeries, interpolateValue, type Series } from './series';

export interface MinerRollups {
  miner: Pick<Miner, 'coin' | 'type' | 'createdAt'>;
  rollups: Rollups;
}

export interface FleetSeries {
  /** The sum per algorithm, for each coin in the fleet. */
  hashrates: Map<Coin, Series>;
  /** The hottest miner, for each type in the fleet. */
  temperatures: Map<MinerType, Series>;
}

type Column = 'hashratesHs' | 'tempsC';

/** The running result for a group of miners, by bucket index. */
interface GroupTotals {
  /** The highest `SOURCE` of any miner. */
  sources: Uint8Array;
  values: Float64Array;
  /** The buckets in which a miner's value is unknown, so that the total would be too low. */
  incompleteIndexes: Set<number>;
}

function mergeSources(group: readonly MinerRollups[], { bucketCount }: HistoryWindow): Uint8Array {
  return new Uint8Array(bucketCount).map((_, index) => {
    let highest: number = SOURCE.none;
    for (const { rollups } of group) {
      highest = Math.max(highest, rollups.sources[index] ?? highest);
      if (highest === SOURCE.poll) break;
    }
    return highest;
  });
}

/** The miner's log can begin before it was added, and `createdAt` can be from a wrong clock. */
function findFirstFleetIndex({ miner, rollups }: MinerRollups, window: HistoryWindow): number {
  const createdIndex = Math.floor(miner.createdAt / window.bucketMs) - window.firstBucket;
  const firstPolledIndex = rollups.sources.indexOf(SOURCE.poll);
  return firstPolledIndex < 0 ? createdIndex : Math.min(createdIndex, firstPolledIndex);
}

/** The first index from `fromIndex` on that has a sample, or Infinity. */
function findSampleIndex(sources: Uint8Array, fromIndex: number): number {
  for (let index = fromIndex; index < sources.length; index += 1) {
    if (sources[index] !== SOURCE.none) return index;
  }
  return Infinity;
}

function addMinerValues(
  totals: GroupTotals,
  member: MinerRollups,
  column: Column,
  window: HistoryWindow,
): void {
  const { sources, [column]: values } = member.rollups;
  const firstFleetIndex = findFirstFleetIndex(member, window);
  const maxGapBucketCount = window.maxGapMs / window.bucketMs;
  let previousIndex = -Infinity;
  let nextIndex = -1;

  /** The value for a bucket without a sample of this miner; NaN adds nothing to the total. */
  function estimateValue(index: number): number {
    if (totals.sources[index] === SOURCE.none) return NaN;
    if (nextIndex < index) nextIndex = findSampleIndex(sources, index);
    // The miner missed a poll, and keeps its value as it does in the live totals.
    if (totals.sources[index] === SOURCE.poll)
      return values[previousIndex] ?? values[nextIndex] ?? NaN;

    // Only other miners' logs cover this bucket. Its value is known where its own line is drawn.
    const gapBucketCount = nextIndex - previousIndex;
    if (gapBucketCount > maxGapBucketCount) totals.incompleteIndexes.add(index);
    const from = values[previousIndex] ?? NaN;
    const to = values[nextIndex] ?? NaN;
    return Number.isNaN(to)
      ? from
      : interpolateValue(from, to, (index - previousIndex) / gapBucketCount);
  }

  const { values: totalValues } = totals;
  const isSum = column === 'hashratesHs';
  for (let index = 0; index < window.bucketCount; index += 1) {
    if (sources[index]) previousIndex = index;
    if (index < firstFleetIndex) continue;
    const value = previousIndex === index ? (values[index] ?? NaN) : estimateValue(index);
    const total = totalValues[index] ?? NaN;
    // No value is negative, so `>= 0` excludes NaN without the call to Number.isNaN.
    if (value >= 0 && total >= 0) {
      if (isSum) totalValues[index] = total + value;
      else if (value > total) totalValues[index] = value;
    } else if (value >= 0) {
      totalValues[index] = value;
    }
  }
}

function combineMiners(group: readonly MinerRollups[], column: Column, window: HistoryWindow) {
  const totals: GroupTotals = {
    sources: mergeSources(group, window),
    values: new Float64Array(window.bucketCount).fill(NaN),
    incompleteIndexes: new Set(),
  };
  for (const member of group) addMinerValues(totals, member, column, window);
  for (const index of totals.incompleteIndexes) totals.values[index] = NaN;
  return createSeries(totals.values, window);
}

export function sumHashrates(fleet: readonly MinerRollups[], coin: Coin, window: HistoryWindow) {
  const group = fleet.filter(({ miner }) => miner.coin === coin);
  return combineMiners(group, 'hashratesHs', window);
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
    if (group.length > 0) series.temperatures.set(type, combineMiners(group, 'tempsC', window));
  }
  return series;
}
