import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { SECOND_MS } from '../constants/time';
import { defineStoredValue } from '../db/storedValueRepository';
import { POLL_INTERVAL_RANGE_S } from '../domain/settings';
import { CONFIRMATION_POLL_COUNT } from '../domain/stateTransition';
import { type Clock, type Unsubscribe, waitForDelay } from '../platform/clock';
import { runDetached } from '../utils/runDetached';
import { selectNetworkProblem } from './connectivityService';
import type { CoreServices } from './createCoreServices';
import type { WidgetService } from './widgetService';

/** Neither system warns before it ends a task, and Android schedules no run until this one settles. */
export const CHECK_DEADLINE_MS = 25 * SECOND_MS;
/** The remaining time is for storing the result and updating the widgets. */
const POLLING_DEADLINE_MS = CHECK_DEADLINE_MS - 3 * SECOND_MS;
const BURST_INTERVAL_MS = POLL_INTERVAL_RANGE_S.min * SECOND_MS;

const backgroundCheckSchema = z.object({
  checkedAt: z.number(),
  /** Why no miner was polled, or null. */
  networkProblem: z.enum(['no_wifi', 'permission_denied']).nullable(),
});
type BackgroundCheck = z.infer<typeof backgroundCheckSchema>;

const storedLastCheck = defineStoredValue('lastBackgroundCheck', backgroundCheckSchema);

interface BackgroundState {
  lastCheck: BackgroundCheck | null;
  isRestricted: boolean;
}

/** Settles with `work`, or resolves after `timeoutMs`, when the signal of `work` aborts. */
function runWithDeadline(
  clock: Clock,
  timeoutMs: number,
  work: (deadline: AbortSignal) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () => {
      controller.abort();
      resolve();
    });
    work(controller.signal).finally(cancelTimer).then(resolve, reject);
  });
}

export async function createBackgroundService(services: CoreServices & { widgets: WidgetService }) {
  const { platform, database, miners, locale, connectivity, polling, widgets } = services;
  const { clock, lifecycle } = platform;
  const lastCheck = (await storedLastCheck.readValue(database)) ?? null;
  const store = createStore<BackgroundState>(() => ({ lastCheck, isRestricted: false }));
  let runningCheck: Promise<void> | null = null;

  /** Takes enough polls for the rules that need consecutive ones to fire within one run. */
  async function runPollBurst(deadline: AbortSignal): Promise<void> {
    await connectivity.refreshConnectivity();
    if (deadline.aborted || lifecycle.isInForeground() || !connectivity.canReachMiners()) return;

    const period = polling.beginPeriod('background');
    const endPeriod = () => {
      // An aborted period was replaced by the foreground's, which must keep running.
      if (!period.aborted) polling.endPeriod();
    };
    deadline.addEventListener('abort', endPeriod);
    try {
      for (let count = 1; count <= CONFIRMATION_POLL_COUNT && !period.aborted; count += 1) {
        const delayMs = count < CONFIRMATION_POLL_COUNT ? BURST_INTERVAL_MS : 0;
        await Promise.all([polling.runPollCycle(), waitForDelay(clock, delayMs)]);
      }
    } finally {
      endPeriod();
    }
  }

  function saveLastCheck(): Promise<void> {
    const networkProblem = selectNetworkProblem(connectivity.store.getState());
    const check = { checkedAt: clock.getTimeMs(), networkProblem };
    return database.runTransaction(async (transaction) => {
      await storedLastCheck.writeValue(transaction, check);
      transaction.afterCommit(() => store.setState({ lastCheck: check }));
    });
  }

  async function checkFleet(): Promise<void> {
    if (lifecycle.isInForeground() || miners.store.getState().miners.size === 0) return;
    locale.refreshLocale();
    await runWithDeadline(clock, POLLING_DEADLINE_MS, runPollBurst);
    try {
      // The database is serial, so this also waits for a commit that the deadline overtook.
      await saveLastCheck();
    } finally {
      await widgets.publishSnapshot();
    }
  }

  async function registerTask(): Promise<void> {
    store.setState({ isRestricted: !(await platform.background.registerTask()) });
  }

  return {
    store,

    /** The body of the background task. It needs no React tree, and joins a check that is running. */
    runBackgroundCheck(): Promise<void> {
      runningCheck ??= runWithDeadline(clock, CHECK_DEADLINE_MS, checkFleet).finally(() => {
        runningCheck = null;
      });
      return runningCheck;
    },

    start(): Unsubscribe {
      runDetached(registerTask());
      // The user can lift a restriction in the system settings.
      return lifecycle.onChange((isInForeground) => {
        if (isInForeground) runDetached(registerTask());
      });
    },
  };
}
