import { createContext, useContext } from 'react';

import type { PlatformAdapters } from '../platform/adapters';

export const PlatformContext = createContext<PlatformAdapters | null>(null);

export function usePlatform(): PlatformAdapters {
  const platform = useContext(PlatformContext);
  if (!platform) throw new Error('usePlatform requires a PlatformContext provider');
  return platform;
}
