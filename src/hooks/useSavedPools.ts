import { useStore } from 'zustand';

import type { SavedPool } from '../domain/savedPool';
import { useServices } from './useServices';

export function useSavedPools(): readonly SavedPool[] {
  return useStore(useServices().savedPools.store, (state) => state.pools);
}
