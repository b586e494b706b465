import { calculatePoolPayout, convertToUsd } from '../domain/earnings/estimates';
import { estimateNetworkHashrate, getCurrentPriceUsd } from '../domain/earnings/networkFigures';
import type { NetworkFigures } from '../domain/earnings/networkFigures';
import { calculateFleetTotals, type FleetTotals } from '../domain/fleetTotals';
import { COINS, MINING_MODES, type Coin, type MiningMode } from '../domain/miner';
import { getLiveReading } from '../domain/status';
import { sumNonNull } from '../utils/numbers';
import { selectStatus, type FleetState } from './fleetStore';

/** The miners that mine one coin in one mode. */
export interface EarningsGroup {
  coin: Coin;
  mode: MiningMode;
  totals: FleetTotals;
  hashrateHs: number | null;
}

const groupsByState = new WeakMap<FleetState, EarningsGroup[]>();

/** In the order of `COINS`, so that the cards do not move with the readings. */
export function selectEarningsGroups(state: FleetState): EarningsGroup[] {
  let groups = groupsByState.get(state);
  if (!groups) {
    const fleet = [...state.miners.values()];
    groups = COINS.flatMap((coin) =>
      MINING_MODES.flatMap((mode) => {
        const miners = fleet.filter((miner) => miner.coin === coin && miner.mode === mode);
        const totals = calculateFleetTotals(miners, state.statuses);
        return totals.algorithms.map(({ hashrateHs }) => ({ coin, mode, totals, hashrateHs }));
      }),
    );
    groupsByState.set(state, groups);
  }
  return groups;
}

/** Null without pool miners, or when one coin's payout is unknown: a part would mislead. */
export function sumPayoutUsd(
  groups: EarningsGroup[],
  figures: NetworkFigures,
  now: number,
): number | null {
  const payouts = groups
    .filter(({ mode }) => mode === 'pool')
    .map(({ coin, hashrateHs }) => {
      const payout = calculatePoolPayout(coin, hashrateHs, figures[coin]);
      return convertToUsd(payout, getCurrentPriceUsd(figures[coin], now));
    });
  return payouts.includes(null) ? null : sumNonNull(payouts);
}

/** The network hashrate that the reachable miners of `coin` imply; null when none reports one. */
export function selectReportedHashrate(state: FleetState, coin: Coin): number | null {
  const difficulties = [...state.miners.values()].flatMap((miner) => {
    const difficulty = getLiveReading(selectStatus(state, miner.id))?.networkDifficulty;
    return miner.coin === coin && difficulty ? [difficulty] : [];
  });
  return estimateNetworkHashrate(coin, difficulties);
}

/** The ids of the miners of `coin` that have a best share, highest first. */
export function selectRankedMinerIds(state: FleetState, coin: Coin): string[] {
  const getBestShare = (minerId: string) => selectStatus(state, minerId).reading?.bestShare ?? 0;
  return [...state.miners.values()]
    .filter((miner) => miner.coin === coin)
    .map(({ id }) => ({ id, bestShare: getBestShare(id) }))
    .filter(({ bestShare }) => bestShare > 0)
    .sort((first, second) => second.bestShare - first.bestShare)
    .map(({ id }) => id);
}
