import type { Coin, Miner } from './miner';
import { getLiveReading, INITIAL_STATUS, isHashing, needsAttention } from './status';
import type { MinerStatus } from './status';

export interface PowerDraw {
  powerW: number;
  /** Shown with `~`: part of the figure is a typed or nameplate value. */
  isEstimated: boolean;
}

export interface AlgorithmTotal {
  coin: Coin;
  /** Null when no miner of this coin has reported a hashrate and none is offline. */
  hashrateHs: number | null;
  powerW: number;
  /** Joules per hash over the hashing miners whose power is known. */
  efficiencyJPerH: number | null;
  /** Part of the power in `efficiencyJPerH` is a typed or nameplate value. */
  isEfficiencyEstimated: boolean;
}

export interface FleetTotals {
  /** One entry per coin in the fleet, led by the one that draws most power. */
  algorithms: AlgorithmTotal[];
  power: PowerDraw | null;
  /** Miners that hash and have neither a reported nor a typed power. */
  unknownPowerCount: number;
  minerCount: number;
  onlineCount: number;
  attentionCount: number;
  hottestTempC: number | null;
  lastSeenAt: number | null;
}

/** An offline, paused or frozen miner counts as 0, whatever its last reading says. */
export function getEffectiveHashrateHs(status: MinerStatus): number | null {
  if (status.state === 'offline' || status.state === 'paused') return 0;
  if (status.stuckReason === 'frozen_reading' || status.stuckReason === 'frozen_uptime') return 0;
  return status.reading?.hashrateHs ?? null;
}

export function getPowerDraw(miner: Miner, status: MinerStatus): PowerDraw | null {
  if (status.state === 'offline') return { powerW: 0, isEstimated: false };
  const reportedPowerW = status.reading?.powerW ?? null;
  if (reportedPowerW !== null) return { powerW: reportedPowerW, isEstimated: false };
  if (miner.estimatedPowerW === null || !isHashing(status)) return null;
  return { powerW: miner.estimatedPowerW, isEstimated: true };
}

/** Null until the user has entered a rate. */
export function calculateDailyCost(powerW: number | null, kwhRate: number | null): number | null {
  if (powerW === null || kwhRate === null) return null;
  return Math.round((powerW / 1000) * 24 * kwhRate * 100) / 100;
}

function pickGreater(first: number | null, second: number | null): number | null {
  return first === null || (second !== null && second > first) ? second : first;
}

export function calculateFleetTotals(
  miners: Iterable<Miner>,
  statuses: ReadonlyMap<string, MinerStatus>,
): FleetTotals {
  const totals: FleetTotals = {
    algorithms: [],
    power: null,
    unknownPowerCount: 0,
    minerCount: 0,
    onlineCount: 0,
    attentionCount: 0,
    hottestTempC: null,
    lastSeenAt: null,
  };
  const coinSums = new Map<Coin, CoinSum>();

  for (const miner of miners) {
    const status = statuses.get(miner.id) ?? INITIAL_STATUS;
    const draw = getPowerDraw(miner, status);
    totals.minerCount += 1;
    if (status.state === 'online') totals.onlineCount += 1;
    if (needsAttention(miner, status)) totals.attentionCount += 1;
    if (!draw && isHashing(status)) totals.unknownPowerCount += 1;
    totals.hottestTempC = pickGreater(totals.hottestTempC, getLiveReading(status)?.tempC ?? null);
    totals.lastSeenAt = pickGreater(totals.lastSeenAt, status.lastSeenAt);
    if (draw) {
      totals.power ??= { powerW: 0, isEstimated: false };
      totals.power.powerW += draw.powerW;
      totals.power.isEstimated ||= draw.isEstimated;
    }
    if (miner.coin) {
      const sum = coinSums.get(miner.coin) ?? { ...EMPTY_COIN_SUM };
      addToCoinSum(sum, getEffectiveHashrateHs(status), draw);
      coinSums.set(miner.coin, sum);
    }
  }

  totals.algorithms = [...coinSums]
    .map(([coin, { hashrateHs, powerW, meteredHashrateHs, meteredPowerW, isEstimated }]) => ({
      coin,
      hashrateHs,
      powerW,
      efficiencyJPerH: meteredHashrateHs > 0 ? meteredPowerW / meteredHashrateHs : null,
      isEfficiencyEstimated: isEstimated,
    }))
    .sort((first, second) => second.powerW - first.powerW || first.coin.localeCompare(second.coin));
  return totals;
}

interface CoinSum {
  hashrateHs: number | null;
  powerW: number;
  meteredHashrateHs: number;
  meteredPowerW: number;
  isEstimated: boolean;
}

const EMPTY_COIN_SUM: CoinSum = {
  hashrateHs: null,
  powerW: 0,
  meteredHashrateHs: 0,
  meteredPowerW: 0,
  isEstimated: false,
};

function addToCoinSum(sum: CoinSum, hashrateHs: number | null, draw: PowerDraw | null): void {
  if (hashrateHs !== null) sum.hashrateHs = (sum.hashrateHs ?? 0) + hashrateHs;
  if (!draw) return;
  sum.powerW += draw.powerW;
  if (!hashrateHs) return;
  sum.meteredHashrateHs += hashrateHs;
  sum.meteredPowerW += draw.powerW;
  sum.isEstimated ||= draw.isEstimated;
}
