import type { Coin } from '../miner';
import { COIN_PARAMETERS, type CoinNetwork } from './networkFigures';

export const DAYS_PER_YEAR = 365.25;

export interface SoloOdds {
  /** Probabilities of at least one block, from 0 to 1. */
  dailyChance: number;
  yearlyChance: number;
  expectedDays: number;
}

function calculateNetworkShare(hashrateHs: number, networkHashHs: number): number {
  return Math.min(hashrateHs / networkHashHs, 1);
}

export function calculateSoloOdds(coin: Coin, hashrateHs: number, networkHashHs: number): SoloOdds {
  const { blocksPerDay } = COIN_PARAMETERS[coin];
  const blockChance = calculateNetworkShare(hashrateHs, networkHashHs);
  // 1 − (1 − p)^n, which written that way rounds to 0 for the p of a small miner.
  const calculateChance = (dayCount: number) =>
    -Math.expm1(blocksPerDay * dayCount * Math.log1p(-blockChance));
  return {
    dailyChance: calculateChance(1),
    yearlyChance: calculateChance(DAYS_PER_YEAR),
    expectedDays: 1 / (blockChance * blocksPerDay),
  };
}

/** Coins per day, before pool fees and merged mining. Null while a figure is missing. */
export function calculatePoolPayout(
  coin: Coin,
  hashrateHs: number | null,
  { networkHashHs, blockReward }: Pick<CoinNetwork, 'networkHashHs' | 'blockReward'>,
): number | null {
  if (hashrateHs === null || networkHashHs === null || blockReward === null) return null;
  const share = calculateNetworkShare(hashrateHs, networkHashHs);
  return blockReward * COIN_PARAMETERS[coin].blocksPerDay * share;
}

export function convertToUsd(coinAmount: number | null, priceUsd: number | null): number | null {
  return coinAmount === null || priceUsd === null ? null : coinAmount * priceUsd;
}

/** "$" is not enough: it is also the symbol of other dollars. */
export function isUsdLabel(currency: string): boolean {
  return currency.toUpperCase() === 'USD';
}

/** Null unless the cost is in USD too. Rounds the payout first, so that the shown figures add up. */
export function calculateNetUsd(
  payoutUsd: number | null,
  dailyCost: number | null,
  currency: string,
): number | null {
  if (payoutUsd === null || dailyCost === null || !isUsdLabel(currency)) return null;
  return Math.round(payoutUsd * 100) / 100 - dailyCost;
}
