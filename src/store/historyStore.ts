import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Series } from '../domain/history/series';

export interface HistoryState {
  /** Increases whenever a history query could give another result. */
  revision: number;
  /** By miner id. An entry keeps its identity until that miner has a new sample. */
  sparklines: ReadonlyMap<string, Series>;
}

const EMPTY_SPARKLINE: Series = [];

export function createHistoryStore(): StoreApi<HistoryState> {
  return createStore<HistoryState>(() => ({ revision: 0, sparklines: new Map() }));
}

export function selectSparkline(state: HistoryState, minerId: string): Series {
  return state.sparklines.get(minerId) ?? EMPTY_SPARKLINE;
}
