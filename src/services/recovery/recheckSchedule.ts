import { SECOND_MS } from '../../constants/time';
import { ATTEMPT_SPACING_MS } from '../../domain/recovery/recoveryState';
import type { Unsubscribe } from '../../platform/clock';
import { logError, runDetached } from '../../utils/runDetached';
import { startElapsedTimer } from './elapsedTimer';
import type { RecoveryContext } from './recoveryContext';

const FOLLOW_UP_INTERVAL_S = 10;

/**
 * Ends each cooldown and polls for the recheck, whatever `pollS` is. A cooldown that is found at
 * start-up runs in full, since the wall clock cannot prove how long the app was closed.
 */
export function createRecheckSchedule(context: RecoveryContext) {
  const { platform, cache, miners, polling, busyMinerIds, getState } = context;
  const cooldownTimers = new Map<string, Unsubscribe>();
  const followUpTimers = new Map<string, Unsubscribe>();
  let isStarted = false;

  function cancelTimers(minerId: string): void {
    for (const timers of [cooldownTimers, followUpTimers]) {
      timers.get(minerId)?.();
      timers.delete(minerId);
    }
  }

  /** Repeats while the miner may still be booting or within its minimum restart interval. */
  function pollForRecheck(minerId: string, remainingS: number): void {
    followUpTimers.delete(minerId);
    if (!isStarted || getState(minerId).run?.state !== 'waiting') return;
    if (remainingS > 0) {
      const cancelTimer = platform.clock.startTimer(FOLLOW_UP_INTERVAL_S * SECOND_MS, () =>
        pollForRecheck(minerId, remainingS - FOLLOW_UP_INTERVAL_S),
      );
      followUpTimers.set(minerId, cancelTimer);
    }
    runDetached(polling.pollMiners([minerId]));
  }

  async function endCooldown(minerId: string): Promise<void> {
    await context.updateState(minerId, (state) => ({ ...state, cooldown: null })).catch(logError);
    cancelTimers(minerId);
    const miner = miners.getMiner(minerId);
    // The cooldown is still set if the commit failed, and then runs again.
    if (!miner || getState(minerId).cooldown) {
      startCooldownTimers();
      return;
    }
    const { startupS, minRestartIntervalS } = context.getTiming(miner);
    pollForRecheck(minerId, Math.max(startupS, minRestartIntervalS));
  }

  /** Skips a busy miner, so that its cooldown is timed from the end of the reboot call. */
  function startCooldownTimers(): void {
    if (!isStarted) return;
    for (const [minerId, { cooldown }] of cache.store.getState().states) {
      if (!cooldown || cooldownTimers.has(minerId) || busyMinerIds.has(minerId)) continue;
      const handleElapsed = () => runDetached(endCooldown(minerId));
      cooldownTimers.set(
        minerId,
        startElapsedTimer(platform.clock, ATTEMPT_SPACING_MS, handleElapsed),
      );
    }
  }

  return {
    cancelTimers,
    startCooldownTimers,

    start(): Unsubscribe {
      isStarted = true;
      startCooldownTimers();
      // The states are reloaded under new ids when sync renames a miner.
      const unsubscribe = cache.store.subscribe(startCooldownTimers);
      return () => {
        isStarted = false;
        unsubscribe();
        [...cooldownTimers.keys(), ...followUpTimers.keys()].forEach(cancelTimers);
      };
    },
  };
}
