import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { Unsubscribe } from '../../platform/clock';
import { runDetached } from '../../utils/runDetached';
import type { CoreServices } from '../createCoreServices';

/** Joins a burst of edits or change events into one sync. */
const CHANGE_DELAY_MS = SECOND_MS;
const FIRST_RETRY_DELAY_MS = 15 * SECOND_MS;
/** A directory sends no change events, so it is also read at this interval. */
const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Calls `syncNow`, which resolves to false when it is to be retried, whenever a sync is due. */
export function startSyncSchedule(
  { platform, settings, miners, rules }: CoreServices,
  syncNow: () => Promise<boolean>,
): Unsubscribe {
  const { clock, lifecycle, network, syncStore } = platform;
  let cancelTimer: Unsubscribe | null = null;
  let hasPendingChange = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;

  function scheduleSync(delayMs: number): void {
    cancelTimer?.();
    if (isStopped || !settings.store.getState().syncEnabled) return;
    cancelTimer = clock.startTimer(delayMs, () => runDetached(runSync()));
  }

  async function runSync(): Promise<void> {
    cancelTimer?.();
    hasPendingChange = false;
    scheduleNextSync(await syncNow());
  }

  function scheduleNextSync(hasSucceeded: boolean): void {
    if (!hasPendingChange && lifecycle.isInForeground()) {
      scheduleSync(hasSucceeded ? REFRESH_INTERVAL_MS : retryDelayMs);
    }
    retryDelayMs = hasSucceeded
      ? FIRST_RETRY_DELAY_MS
      : Math.min(retryDelayMs * 2, REFRESH_INTERVAL_MS);
  }

  function handleChange(): void {
    if (hasPendingChange) return;
    hasPendingChange = settings.store.getState().syncEnabled;
    scheduleSync(CHANGE_DELAY_MS);
  }

  const subscriptions = [
    syncStore.onRemoteChange(handleChange),
    network.onChange(handleChange),
    rules.store.subscribe(handleChange),
    miners.store.subscribe((state, previous) => {
      if (state.miners !== previous.miners) handleChange();
    }),
    settings.store.subscribe((state, previous) => {
      if (state.syncEnabled !== previous.syncEnabled) runDetached(runSync());
    }),
    // Timers stop in the background, so a pending edit is sent on the way there.
    lifecycle.onChange((isInForeground) => {
      if (isInForeground || hasPendingChange) runDetached(runSync());
      else cancelTimer?.();
    }),
  ];
  scheduleSync(0);

  return () => {
    isStopped = true;
    cancelTimer?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
