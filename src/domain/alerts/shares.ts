import { z } from 'zod';

import { HOUR_MS } from '../../constants/time';
import type { Coin } from '../miner';
import type { MinerReading } from '../reading';
import type { BlockFind } from './alert';

/** Some firmware reports 2^64 − 1 for "no share yet". */
const MIN_INVALID_SHARE = 2 ** 63;
/** A Scrypt share difficulty is this many times the network difficulty that it meets. */
const SCRYPT_SHARE_SCALE = 65_536;
/** The counter and the best share can come from different requests, and so in different polls. */
const SIGNAL_MATCH_WINDOW_MS = HOUR_MS;

const roundedShareSchema = z.object({ value: z.number(), resolution: z.number() });
type RoundedShare = z.infer<typeof roundedShareSchema>;

export const bestShareStateSchema = z.object({
  highest: roundedShareSchema.nullable(),
  /** The record that `highest` exceeded, while its alert waits for the repeat window. */
  previousBest: z.number().nullable(),
});
export type BestShareState = z.infer<typeof bestShareStateSchema>;
export const INITIAL_BEST_SHARE_STATE: BestShareState = { highest: null, previousBest: null };

/** The last value that the miner reported for each field. */
export const blockStateSchema = z.object({
  blockCount: z.number().nullable(),
  bestShare: roundedShareSchema.nullable(),
  sessionBestShare: z.number().nullable(),
  height: z.number().nullable(),
  difficulty: z.number().nullable(),
  /** The one signal that reported the last find, until the other has followed. */
  unmatchedSignal: z
    .object({ source: z.enum(['counter', 'share']), seenAt: z.number() })
    .nullable(),
});
export type BlockState = z.infer<typeof blockStateSchema>;
export const INITIAL_BLOCK_STATE: BlockState = {
  blockCount: null,
  bestShare: null,
  sessionBestShare: null,
  height: null,
  difficulty: null,
  unmatchedSignal: null,
};

function getValidShare(share: number | null): number | null {
  return share !== null && share < MIN_INVALID_SHARE ? share : null;
}

function getBestShare(reading: MinerReading): RoundedShare | null {
  const value = getValidShare(reading.bestShare);
  return value === null ? null : { value, resolution: reading.bestShareResolution };
}

/** A step of one printed digit can be rounding. The half digit absorbs floating-point error. */
function exceedsRounding(previous: RoundedShare, current: RoundedShare): boolean {
  return current.value - previous.value > 1.5 * Math.max(previous.resolution, current.resolution);
}

export function trackBestShare(state: BestShareState, reading: MinerReading): BestShareState {
  const { highest, previousBest } = state;
  const share = getBestShare(reading);
  if (!share || share.value <= (highest?.value ?? 0)) return state;
  const isRecord = highest !== null && exceedsRounding(highest, share);
  return {
    highest: share,
    previousBest: isRecord ? (previousBest ?? highest.value) : previousBest,
  };
}

/** The highest share that rose since the last reading, or 0. */
function findIncreasedShare(previous: BlockState, current: BlockState): number {
  const allTimeShare =
    previous.bestShare &&
    current.bestShare &&
    exceedsRounding(previous.bestShare, current.bestShare)
      ? current.bestShare.value
      : 0;
  const sessionShare = current.sessionBestShare ?? 0;
  const hasSessionShareIncreased = sessionShare > (previous.sessionBestShare ?? Infinity);
  return Math.max(allTimeShare, hasSessionShareIncreased ? sessionShare : 0);
}

function meetsNetworkDifficulty(
  previous: BlockState,
  current: BlockState,
  coin: Coin | null,
): boolean {
  if (current.difficulty === null) return false;
  // After a switch to a smaller coin, the share may have been found before the switch.
  const difficulty = Math.max(current.difficulty, previous.difficulty ?? 0);
  const shareScale = coin === 'LTC' ? SCRYPT_SHARE_SCALE : 1;
  return findIncreasedShare(previous, current) / shareScale >= difficulty;
}

export function detectBlock(
  previous: BlockState,
  reading: MinerReading,
  { coin, now }: { coin: Coin | null; now: number },
): { state: BlockState; find: BlockFind | null } {
  const { unmatchedSignal } = previous;
  const state: BlockState = {
    blockCount: reading.blockCount ?? previous.blockCount,
    bestShare: getBestShare(reading) ?? previous.bestShare,
    sessionBestShare: getValidShare(reading.sessionBestShare) ?? previous.sessionBestShare,
    height: reading.blockHeight || previous.height,
    difficulty: reading.networkDifficulty || previous.difficulty,
    unmatchedSignal,
  };
  const counterIncrease = Math.max(0, (state.blockCount ?? 0) - (previous.blockCount ?? Infinity));
  const hasShareSignal = meetsNetworkDifficulty(previous, state, reading.coin ?? coin);
  if (counterIncrease === 0 && !hasShareSignal) return { state, find: null };

  const hasBothSignals = counterIncrease > 0 && hasShareSignal;
  const source = hasShareSignal ? 'share' : 'counter';
  const isSameFind =
    !hasBothSignals &&
    unmatchedSignal !== null &&
    unmatchedSignal.source !== source &&
    now - unmatchedSignal.seenAt < SIGNAL_MATCH_WINDOW_MS;
  const blockCount = Math.max(counterIncrease, 1) - (isSameFind ? 1 : 0);
  // After a find, the miner already works on the next height.
  const find = {
    height: previous.height ?? state.height,
    difficulty: state.difficulty,
    blockCount,
  };
  return {
    state: {
      ...state,
      unmatchedSignal: hasBothSignals || isSameFind ? null : { source, seenAt: now },
    },
    find: blockCount > 0 ? find : null,
  };
}
