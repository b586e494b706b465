import { useCallback, useSyncExternalStore } from 'react';

import { usePlatform } from './usePlatform';

export function useIsInForeground(): boolean {
  const { lifecycle } = usePlatform();
  const subscribe = useCallback(
    (listener: () => void) => lifecycle.onChange(listener),
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => lifecycle.isInForeground());
}
