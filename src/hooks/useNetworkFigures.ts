import type { CoinNetwork } from '../domain/earnings/networkFigures';
import type { Coin } from '../domain/miner';
import { selectReportedHashrate } from '../store/earningsStore';
import { useFocusedStore } from './useFocusedSubscription';
import { useServices } from './useServices';
import { useFleet } from './useStores';

export function useCoinNetwork(coin: Coin): CoinNetwork {
  return useFocusedStore(useServices().earnings.store, (figures) => figures[coin]);
}

/** Whether a reachable miner reports this coin's network difficulty. */
export function useHasReportedHashrate(coin: Coin): boolean {
  return useFleet((state) => selectReportedHashrate(state, coin) !== null);
}
