import { useEffect, useState } from 'react';

import { SECOND_MS } from '../constants/time';
import { usePlatform } from './usePlatform';

/** The clock's time, refreshed every `intervalMs`. Use it in the smallest component that needs it. */
export function useCurrentTime(intervalMs = 10 * SECOND_MS): number {
  const { clock } = usePlatform();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    function refreshTime() {
      setNowMs(clock.getTimeMs());
      cancelTimer = clock.startTimer(intervalMs, refreshTime);
    }
    let cancelTimer = clock.startTimer(intervalMs, refreshTime);
    return () => cancelTimer();
  }, [clock, intervalMs]);

  return nowMs;
}
