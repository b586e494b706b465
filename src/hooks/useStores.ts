import { useStore } from 'zustand';

import type { Miner } from '../domain/miner';
import type { Settings } from '../domain/settings';
import type { MinerStatus } from '../domain/status';
import { selectNetworkProblem } from '../services/connectivityService';
import { selectStatus, type FleetState } from '../store/fleetStore';
import type { RuleState } from '../store/ruleStore';
import { useFocusedStore } from './useFocusedSubscription';
import { useServices } from './useServices';

export function useFleet<Slice>(selector: (state: FleetState) => Slice): Slice {
  return useFocusedStore(useServices().miners.store, selector);
}

/** Undefined once the miner has been deleted. */
export function useMiner(minerId: string): Miner | undefined {
  return useFleet((state) => state.miners.get(minerId));
}

export function useMinerStatus(minerId: string): MinerStatus {
  return useFleet((state) => selectStatus(state, minerId));
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settings.store, (settings) => settings[key]);
}

export function useRules<Slice>(selector: (state: RuleState) => Slice): Slice {
  return useStore(useServices().rules.store, selector);
}

export function useNetworkProblem() {
  return useStore(useServices().connectivity.store, selectNetworkProblem);
}
