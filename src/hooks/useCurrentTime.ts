import { useCallback, useEffect, useState } from 'react';

import { SECOND_MS } from '../constants/time';
import { useFocusedSubscription } from './useFocusedSubscription';
import { usePlatform } from './usePlatform';

/** The clock's time, refreshed every `intervalMs`. Use it in the smallest component that needs it. */
export function useCurrentTime(intervalMs = 10 * SECOND_MS): number {
  const { clock } = usePlatform();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());

  const subscribe = useFocusedSubscription(
    useCallback(
      (onTick) => {
        function handleTick() {
          onTick();
          cancelTimer = clock.startTimer(intervalMs, handleTick);
        }
        let cancelTimer = clock.startTimer(intervalMs, handleTick);
        return () => cancelTimer();
      },
      [clock, intervalMs],
    ),
  );
  useEffect(() => subscribe(() => setNowMs(clock.getTimeMs())), [clock, subscribe]);

  return nowMs;
}
