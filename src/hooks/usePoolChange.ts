import { useStore } from 'zustand';

import type { PoolDeviation } from '../domain/alerts/alert';
import { useServices } from './useServices';

/** The miner's pool change that the user has not accepted, if any. */
export function usePoolChange(minerId: string): PoolDeviation | null {
  const { store } = useServices().poolWatch;
  return useStore(store, ({ states }) => states.get(minerId)?.deviation ?? null);
}

export function useHasPoolChange(minerId: string): boolean {
  return usePoolChange(minerId) !== null;
}
