import { z } from 'zod';

import { HOUR_MS } from '../../constants/time';
import type { Coin } from '../miner';
import type { NumberRange } from '../numberInput';

interface CoinParameters {
  blocksPerDay: number;
  /** The expected hashes, or Equihash solutions, per block at difficulty 1. */
  hashesPerDifficulty: number;
  /** Below this, a reported difficulty belongs to a smaller chain with the same algorithm. */
  minReportedHashHs: number;
  /** Narrow enough to tell thousands from decimals in "1,050 EH/s" and "2.456 PH/s". */
  networkHashRange: NumberRange;
  priceRange: NumberRange;
  /** Shown as examples, and never used in a calculation. */
  examples: { networkHashHs: number; blockReward: number };
}

export const COIN_PARAMETERS: Record<Coin, CoinParameters> = {
  BTC: {
    blocksPerDay: 144,
    hashesPerDifficulty: 2 ** 32,
    minReportedHashHs: 1e20,
    networkHashRange: { min: 1e19, max: 1e23 },
    priceRange: { min: 1000, max: 10_000_000 },
    examples: { networkHashHs: 7e20, blockReward: 3.125 },
  },
  LTC: {
    blocksPerDay: 576,
    hashesPerDifficulty: 2 ** 32,
    minReportedHashHs: 2e14,
    networkHashRange: { min: 1e13, max: 5e17 },
    priceRange: { min: 1, max: 10_000 },
    examples: { networkHashHs: 2.5e15, blockReward: 6.25 },
  },
  ZEC: {
    blocksPerDay: 1152,
    hashesPerDifficulty: 2 ** 13,
    minReportedHashHs: 1e9,
    networkHashRange: { min: 1e8, max: 9e11 },
    priceRange: { min: 2, max: 20_000 },
    examples: { networkHashHs: 1e10, blockReward: 1.25 },
  },
};

export const BLOCK_REWARD_RANGE = { min: 0.001, max: 100 };

const MAX_PRICE_AGE_MS = HOUR_MS;
const DAY_S = 86_400;

const figureSchema = z.number().positive().nullable().catch(null);
const timeSchema = z.number().nullable().catch(null);

/** The figures of one coin. An absent value takes its default. */
export const coinNetworkSchema = z.object({
  networkHashHs: figureSchema,
  /** When `networkHashHs` was typed, or last reported by a miner. */
  networkHashAt: timeSchema,
  /** Whether polls keep `networkHashHs` current. */
  isFromMiners: z.boolean().catch(false),
  blockReward: figureSchema,
  priceUsd: figureSchema,
  priceAt: timeSchema,
  /** The user's last change to any of these figures. */
  editedAt: timeSchema,
});
export type CoinNetwork = z.infer<typeof coinNetworkSchema>;
export type NetworkFigures = Record<Coin, CoinNetwork>;

/** Null when the price is missing or older than an hour. */
export function getCurrentPriceUsd({ priceUsd, priceAt }: CoinNetwork, now: number): number | null {
  return priceAt !== null && Math.abs(now - priceAt) <= MAX_PRICE_AGE_MS ? priceUsd : null;
}

export function convertDifficultyToHashrate(coin: Coin, difficulty: number): number {
  const { hashesPerDifficulty, blocksPerDay } = COIN_PARAMETERS[coin];
  return (difficulty * hashesPerDifficulty * blocksPerDay) / DAY_S;
}

/** Miners report only an algorithm, so a Bitcoin Cash miner counts as `BTC`. */
export function isOnSmallerChain(coin: Coin, difficulty: number): boolean {
  return convertDifficultyToHashrate(coin, difficulty) < COIN_PARAMETERS[coin].minReportedHashHs;
}

/** The median of the reported difficulties that can be this coin's, as a hashrate; else null. */
export function estimateNetworkHashrate(coin: Coin, difficulties: number[]): number | null {
  const hashrates = difficulties
    .filter((difficulty) => !isOnSmallerChain(coin, difficulty))
    .map((difficulty) => convertDifficultyToHashrate(coin, difficulty))
    .filter((hashrateHs) => hashrateHs <= COIN_PARAMETERS[coin].networkHashRange.max)
    .sort((first, second) => first - second);
  return hashrates[Math.floor(hashrates.length / 2)] ?? null;
}
