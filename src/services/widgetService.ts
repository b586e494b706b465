import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { MINUTE_MS } from '../constants/time';
import { defineStoredValue } from '../db/storedValueRepository';
import type { Unsubscribe } from '../platform/clock';
import { type FleetState, selectFleetTotals } from '../store/fleetStore';
import { findMaximum } from '../utils/numbers';
import { runDetached } from '../utils/runDetached';
import { createSerialQueue } from '../utils/serialQueue';
import { summarizeFleet } from '../widgets/summarizeFleet';
import type { WidgetSnapshot } from '../widgets/widgetSnapshot';
import type { CoreServices } from './createCoreServices';

/** iOS limits how often a widget reloads. */
const MIN_PUBLISH_INTERVAL_MS = MINUTE_MS;

/** The last poll that found every miner offline. No miner's `lastSeenAt` dates that summary. */
const storedAllOfflineAt = defineStoredValue('allOfflineAt', z.number());

const isFleetEmpty = (state: FleetState) => state.miners.size === 0;

export type WidgetService = Awaited<ReturnType<typeof createWidgetService>>;

export async function createWidgetService(services: CoreServices) {
  const { platform, database, miners, settings, locale, polling } = services;
  const { clock, lifecycle } = platform;
  const store = createStore(() => ({ isLiveSummaryActive: false, isChangingLiveSummary: false }));
  // A publication that overlapped a stop would show the ongoing notification again.
  const enqueue = createSerialQueue();
  let allOfflineAt = await storedAllOfflineAt.readValue(database);

  polling.addBatchWriter(async (transaction) => {
    const minerIds = [...miners.store.getState().miners.keys()];
    if (minerIds.some((minerId) => polling.getStatus(minerId).state !== 'offline')) return;
    const now = clock.getTimeMs();
    await storedAllOfflineAt.writeValue(transaction, now);
    transaction.afterCommit(() => (allOfflineAt = now));
  });

  function buildSnapshot(): WidgetSnapshot {
    const totals = selectFleetTotals(miners.store.getState());
    const { t, formatter } = locale.store.getState();
    return summarizeFleet({
      totals,
      kwhRate: settings.store.getState().kwhRate,
      updatedAt: findMaximum([totals.lastSeenAt, allOfflineAt]),
      now: clock.getTimeMs(),
      t,
      formatter,
    });
  }

  function publishSnapshot(): Promise<void> {
    return enqueue(() => platform.widgets.publishSnapshot(buildSnapshot()));
  }

  /** The user or the system can end the live summary outside the app. */
  async function refreshLiveSummaryState(): Promise<void> {
    // Android's permission prompt returns to the foreground before the notification shows.
    if (store.getState().isChangingLiveSummary) return;
    store.setState({ isLiveSummaryActive: await enqueue(platform.widgets.isLiveSummaryActive) });
  }

  /** Rejects when the user has disabled the live summary in the system settings. */
  async function setLiveSummaryActive(isLiveSummaryActive: boolean): Promise<void> {
    const { startLiveSummary, stopLiveSummary } = platform.widgets;
    store.setState({ isChangingLiveSummary: true });
    try {
      await enqueue(
        isLiveSummaryActive ? () => startLiveSummary(buildSnapshot()) : stopLiveSummary,
      );
      store.setState({ isLiveSummaryActive });
    } finally {
      store.setState({ isChangingLiveSummary: false });
    }
  }

  function start(): Unsubscribe {
    let cancelInterval: Unsubscribe | null = null;
    let hasUnpublishedChange = false;

    function publishNow(): void {
      hasUnpublishedChange = false;
      cancelInterval?.();
      cancelInterval = clock.startTimer(MIN_PUBLISH_INTERVAL_MS, () => {
        cancelInterval = null;
        if (hasUnpublishedChange) publishNow();
      });
      runDetached(publishSnapshot());
    }

    function publishThrottled(): void {
      // A background check publishes once, at its end.
      if (!lifecycle.isInForeground()) return;
      if (cancelInterval) hasUnpublishedChange = true;
      else publishNow();
    }

    const subscriptions = [
      miners.store.subscribe((state, previous) => {
        if (isFleetEmpty(state) !== isFleetEmpty(previous)) publishNow();
        else publishThrottled();
      }),
      settings.store.subscribe(publishThrottled),
      locale.store.subscribe(publishThrottled),
      lifecycle.onChange((isInForeground) => {
        if (isInForeground) runDetached(refreshLiveSummaryState());
        else publishNow();
      }),
    ];
    publishThrottled();
    runDetached(refreshLiveSummaryState());

    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      cancelInterval?.();
    };
  }

  return { store, buildSnapshot, publishSnapshot, setLiveSummaryActive, start };
}
