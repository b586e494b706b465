import { useStore } from 'zustand';

import { useServices } from './useServices';

/** The miners that have an unacknowledged block. */
export function useBlockMinerIds(): ReadonlySet<string> {
  return useStore(useServices().blocks.store, (state) => state.minerIds);
}
