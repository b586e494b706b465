import type { Unsubscribe } from '../../platform/clock';
import { listReplacedIds, type FleetState } from '../../store/fleetStore';
import { runDetached } from '../../utils/runDetached';
import type { CoreServices } from '../createCoreServices';

/** The ids of the miners that are new or have a new address. */
function listNewEndpoints(miners: FleetState['miners'], previous: FleetState['miners']): string[] {
  return [...miners.values()]
    .filter(
      ({ id, host, port }) => previous.get(id)?.host !== host || previous.get(id)?.port !== port,
    )
    .map(({ id }) => id);
}

/** Polls every `pollS` while the app is in the foreground and on a local network. */
export function startForegroundPolling(services: CoreServices): Unsubscribe {
  const { platform, settings, connectivity, miners, polling } = services;
  /** The network that the running period polls on, or null while polling is paused. */
  let activeNetwork: string | null = null;
  let cancelTimer: Unsubscribe | undefined;
  let isStopped = false;

  function runScheduledCycle(): void {
    cancelTimer?.();
    if (activeNetwork === null) return;
    const intervalMs = settings.store.getState().pollS * 1000;
    cancelTimer = platform.clock.startTimer(intervalMs, runScheduledCycle);
    runDetached(polling.runPollCycle());
  }

  function updateSchedule(): void {
    const canPoll =
      !isStopped && platform.lifecycle.isInForeground() && connectivity.canReachMiners();
    const network = canPoll ? (connectivity.store.getState().ipAddress ?? 'unknown') : null;
    if (network === activeNetwork) return;
    activeNetwork = network;
    if (canPoll) polling.beginPeriod('foreground');
    else polling.endPeriod();
    runScheduledCycle();
  }

  function handleLifecycleChange(isInForeground: boolean): void {
    // The refresh updates the connectivity store, whose subscription resumes polling.
    if (isInForeground) runDetached(connectivity.refreshConnectivity());
    else updateSchedule();
  }

  const subscriptions = [
    connectivity.startWatching(),
    connectivity.store.subscribe(updateSchedule),
    platform.lifecycle.onChange(handleLifecycleChange),
    settings.store.subscribe((state, previous) => {
      if (state.pollS !== previous.pollS) runScheduledCycle();
    }),
    miners.store.subscribe((state, previous) => {
      if (state.miners === previous.miners) return;
      const changedIds = new Set([
        ...listNewEndpoints(state.miners, previous.miners),
        ...listReplacedIds(state, previous),
      ]);
      if (changedIds.size > 0) runDetached(polling.pollMiners([...changedIds]));
    }),
  ];
  handleLifecycleChange(platform.lifecycle.isInForeground());

  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    updateSchedule();
  };
}
