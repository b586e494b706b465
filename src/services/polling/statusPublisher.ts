import type { MinerStatus } from '../../domain/status';
import type { Clock, Unsubscribe } from '../../platform/clock';
import { selectStatus, type FleetState, type FleetStore } from '../../store/fleetStore';

/** Each update totals the fleet and renders the totals, so a cycle causes at most 20 a second. */
const MIN_PUBLISH_DELAY_MS = 50;
/** An update's cost grows with the fleet, so a fleet of over 200 miners gets fewer of them. */
const PUBLISH_DELAY_PER_MINER_MS = 0.25;

function getPublishDelayMs({ miners }: FleetState): number {
  return Math.max(MIN_PUBLISH_DELAY_MS, miners.size * PUBLISH_DELAY_PER_MINER_MS);
}

export type StatusPublisher = ReturnType<typeof createStatusPublisher>;

/** Joins the statuses that arrive within the publish delay into one store update. */
export function createStatusPublisher(store: FleetStore, clock: Clock) {
  const unpublished = new Map<string, MinerStatus>();
  let cancelTimer: Unsubscribe | null = null;

  function flushStatuses(): void {
    cancelTimer?.();
    cancelTimer = null;
    if (unpublished.size === 0) return;
    const { miners, statuses: published } = store.getState();
    const statuses = new Map(published);
    for (const [minerId, status] of unpublished) {
      if (miners.has(minerId)) statuses.set(minerId, status);
    }
    unpublished.clear();
    store.setState({ statuses });
  }

  return {
    flushStatuses,
    getStatus: (minerId: string) =>
      unpublished.get(minerId) ?? selectStatus(store.getState(), minerId),
    setStatus(minerId: string, status: MinerStatus): void {
      unpublished.set(minerId, status);
      cancelTimer ??= clock.startTimer(getPublishDelayMs(store.getState()), flushStatuses);
    },
  };
}
