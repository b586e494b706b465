import { readRollups, writePolledSamples, type MinerSample } from '../../db/historyRepository';
import { getEffectiveHashrateHs } from '../../domain/fleetTotals';
import { buildFleetSeries, sumHashrates } from '../../domain/history/fleetSeries';
import { createHistoryWindow, type HistoryWindow, type RangeId } from '../../domain/history/ranges';
import { createEmptyRollups } from '../../domain/history/rollups';
import { createSeries } from '../../domain/history/series';
import {
  appendSparklinePoint,
  SPARKLINE_RANGE_ID,
  downsampleToSparkline,
} from '../../domain/history/sparkline';
import type { Coin } from '../../domain/miner';
import type { Unsubscribe } from '../../platform/clock';
import type { FleetState } from '../../store/fleetStore';
import { createHistoryStore } from '../../store/historyStore';
import { runDetached } from '../../utils/runDetached';
import type { CoreServices } from '../createCoreServices';
import type { PollOutcome } from '../polling/pollOutcome';
import { createLogBackfill } from './logBackfill';

/** A failed poll says nothing about the miner until it is offline. */
function hasSample({ status }: PollOutcome): boolean {
  return status.consecutiveFailures === 0 || status.state === 'offline';
}

function createSample({ miner, polledAt, reading, status }: PollOutcome): MinerSample {
  return {
    minerId: miner.id,
    sampledAt: polledAt,
    hashrateHs: getEffectiveHashrateHs(status),
    tempC: reading?.tempC ?? null,
    powerW: reading?.powerW ?? null,
  };
}

function hasSameIds(miners: FleetState['miners'], previous: FleetState['miners']): boolean {
  return miners.size === previous.size && [...miners.keys()].every((id) => previous.has(id));
}

export function createHistoryService(services: CoreServices) {
  const { platform, database, miners, polling } = services;
  const store = createHistoryStore();
  const createWindow = (rangeId: RangeId) =>
    createHistoryWindow(rangeId, platform.clock.getTimeMs());

  function publishChange(sparklines = store.getState().sparklines): void {
    store.setState(({ revision }) => ({ revision: revision + 1, sparklines }));
  }

  function publishSamples(samples: MinerSample[]): void {
    const sparklines = new Map(store.getState().sparklines);
    for (const { minerId, sampledAt, hashrateHs } of samples) {
      if (hashrateHs === null) continue;
      const point = { at: sampledAt, value: hashrateHs };
      sparklines.set(minerId, appendSparklinePoint(sparklines.get(minerId) ?? [], point));
    }
    publishChange(sparklines);
  }

  /** Shows samples that were stored outside a poll, for `minerId` or else for every miner. */
  async function reloadHistory(minerId?: string): Promise<void> {
    const window = createWindow(SPARKLINE_RANGE_ID);
    const rollupsByMinerId = await readRollups(database, window, minerId);
    const sparklines = new Map(minerId === undefined ? [] : store.getState().sparklines);
    for (const [id, rollups] of rollupsByMinerId) {
      sparklines.set(id, downsampleToSparkline(createSeries(rollups.hashratesHs, window)));
    }
    publishChange(sparklines);
  }

  async function readFleetRollups(window: HistoryWindow) {
    const rollupsByMinerId = await readRollups(database, window);
    return [...miners.store.getState().miners.values()].map((miner) => ({
      miner,
      rollups: rollupsByMinerId.get(miner.id) ?? createEmptyRollups(window),
    }));
  }

  polling.addBatchWriter(async (transaction, { outcomes }) => {
    const samples = outcomes.filter(hasSample).map(createSample);
    if (samples.length === 0) return;
    await writePolledSamples(transaction, samples);
    transaction.afterCommit(() => publishSamples(samples));
  });
  const backfill = createLogBackfill(services, reloadHistory);

  return Promise.resolve({
    store,
    reloadHistory,
    invalidateQueries: () => publishChange(),

    async readFleetHistory(rangeId: RangeId) {
      const window = createWindow(rangeId);
      return { window, ...buildFleetSeries(await readFleetRollups(window), window) };
    },

    async readFleetHashrate(coin: Coin, rangeId: RangeId) {
      const window = createWindow(rangeId);
      return { window, hashrate: sumHashrates(await readFleetRollups(window), coin, window) };
    },

    async readMinerHashrate(minerId: string, rangeId: RangeId) {
      const window = createWindow(rangeId);
      const rollups =
        (await readRollups(database, window, minerId)).get(minerId) ?? createEmptyRollups(window);
      return { window, hashrate: createSeries(rollups.hashratesHs, window) };
    },

    start(): Unsubscribe {
      runDetached(reloadHistory());
      const subscriptions = [
        backfill.start(),
        miners.store.subscribe((state, previous) => {
          if (state.miners === previous.miners) return;
          if (hasSameIds(state.miners, previous.miners)) publishChange();
          else runDetached(reloadHistory());
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  });
}
