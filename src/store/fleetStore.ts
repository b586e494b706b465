import { createStore, type StoreApi } from 'zustand/vanilla';

import { isDeviceReplaced } from '../domain/deviceMatch';
import { calculateFleetTotals, type FleetTotals } from '../domain/fleetTotals';
import type { Miner } from '../domain/miner';
import { INITIAL_STATUS, type MinerStatus } from '../domain/status';

/** An entry keeps its identity until it changes, so a selector for one miner is stable. */
export interface FleetState {
  miners: ReadonlyMap<string, Miner>;
  statuses: ReadonlyMap<string, MinerStatus>;
}

export type FleetStore = StoreApi<FleetState>;

export function createFleetStore(): FleetStore {
  return createStore<FleetState>(() => ({ miners: new Map(), statuses: new Map() }));
}

export function selectStatus(state: FleetState, minerId: string): MinerStatus {
  return state.statuses.get(minerId) ?? INITIAL_STATUS;
}

const totalsByState = new WeakMap<FleetState, FleetTotals>();

/** Computed once per state, however many components select it. */
export function selectFleetTotals(state: FleetState): FleetTotals {
  const totals =
    totalsByState.get(state) ?? calculateFleetTotals(state.miners.values(), state.statuses);
  totalsByState.set(state, totals);
  return totals;
}

/** The ids of the entries that another device has taken over since `previous`. */
export function listReplacedIds({ miners }: FleetState, previous: FleetState): string[] {
  return [...miners.values()]
    .filter((miner) => isDeviceReplaced(previous.miners.get(miner.id) ?? miner, miner))
    .map(({ id }) => id);
}

/** Calls `listener` when an id leaves the fleet: by a deletion, or when sync renames a miner. */
export function onMinerIdRemoved(fleetStore: FleetStore, listener: () => void): void {
  fleetStore.subscribe(({ miners }, previous) => {
    if (miners === previous.miners) return;
    if ([...previous.miners.keys()].some((minerId) => !miners.has(minerId))) listener();
  });
}
