import { z } from 'zod';

import type { NewAlert } from '../../db/alertRepository';
import type { NewBlockEvent } from '../../db/blockRepository';
import type { Transaction } from '../../db/database';
import { defineMinerStateTable } from '../../db/jsonRows';
import type { PendingNotification } from '../../db/notificationRepository';
import { defineStoredValue } from '../../db/storedValueRepository';
import { isMuted, type AlertDetails } from '../../domain/alerts/alert';
import {
  alertStateSchema,
  evaluateAlertRules,
  INITIAL_ALERT_STATE,
  type AlertState,
} from '../../domain/alerts/alertRules';
import { detectFleetOutage, type FleetOutage } from '../../domain/alerts/fleetOutage';
import type { AlertEffect } from '../../domain/alerts/incident';
import type { Miner } from '../../domain/miner';
import { getModelProfile } from '../../domain/modelProfiles';
import type { CoreServices } from '../createCoreServices';
import { createMinerStateCache } from '../minerStateCache';
import type { PollBatch } from '../polling/pollOutcome';
import type { AlertHistory } from './alertHistory';
import type { BlockService } from './blockService';
import type { NotificationService } from './notificationService';
import type { PoolWatchService } from './poolWatchService';

const alertStateTable = defineMinerStateTable('alert_states', alertStateSchema);
/** The `lastSeenAt` of the last outage that was notified. */
const storedOutageId = defineStoredValue('notifiedFleetOutage', z.number());

interface Dependencies extends CoreServices {
  alertHistory: AlertHistory;
  notifications: NotificationService;
  blocks: BlockService;
  poolWatch: PoolWatchService;
}

type MinerEffect = AlertEffect & { miner: Miner };

/** Runs the alert rules on every poll, and stores their state and results in its transaction. */
export async function createAlertMonitor(dependencies: Dependencies) {
  const { platform, settings, rules, miners, polling } = dependencies;
  const { alertHistory, notifications, blocks, poolWatch } = dependencies;
  const cache = await createMinerStateCache(dependencies, alertStateTable);
  const isMutedNow = () => isMuted(settings.store.getState().muteUntil, platform.clock.getTimeMs());

  async function storeEffects(transaction: Transaction, effects: MinerEffect[]): Promise<void> {
    const alerts: NewAlert[] = [];
    const pending: PendingNotification[] = [];
    const blockEvents: NewBlockEvent[] = [];
    for (const { miner, details, createdAt, shouldRecord, shouldNotify } of effects) {
      const { id: minerId, name: minerName, type: minerType, coin } = miner;
      if (shouldRecord) alerts.push({ minerId, minerName, minerType, createdAt, details });
      if (shouldNotify) pending.push({ minerId, createdAt, details });
      if (details.kind === 'block_found') {
        blockEvents.push({ ...details, minerId, minerName, coin, foundAt: createdAt });
      }
    }
    await alertHistory.appendAlerts(transaction, alerts);
    await notifications.queueNotifications(transaction, pending);
    await blocks.recordBlocks(transaction, blockEvents);
  }

  async function notifyOutageOnce(transaction: Transaction, outage: FleetOutage): Promise<void> {
    if ((await storedOutageId.readValue(transaction)) === outage.lastSeenAt) return;
    await storedOutageId.writeValue(transaction, outage.lastSeenAt);
    const createdAt = platform.clock.getTimeMs();
    await notifications.queueNotifications(transaction, [
      { minerId: null, createdAt, details: { kind: 'fleet_unreachable' } },
    ]);
  }

  async function writeBatch(transaction: Transaction, { outcomes }: PollBatch): Promise<void> {
    const poolDeviations = await poolWatch.observePools(transaction, outcomes);
    const states = await cache.readStates(transaction);
    const outage = detectFleetOutage(miners.store.getState().miners.values(), polling.getStatus);
    const isBatchMuted = isMutedNow();
    const changes = new Map<string, AlertState>();
    const effects: MinerEffect[] = [];

    outcomes.forEach(({ miner, polledAt, reading, status }, index) => {
      const previous = changes.get(miner.id) ?? states.get(miner.id) ?? INITIAL_ALERT_STATE;
      const evaluation = evaluateAlertRules(previous, {
        miner,
        now: polledAt,
        reading,
        status,
        threshold: rules.getThreshold(miner),
        startupS: getModelProfile(miner).startupS,
        poolDeviation: poolDeviations[index] ?? null,
        isMuted: isBatchMuted,
        isFleetUnreachable: outage !== null,
      });
      changes.set(miner.id, evaluation.state);
      for (const effect of evaluation.effects) effects.push({ ...effect, miner });
    });

    await cache.writeStates(transaction, changes);
    await storeEffects(transaction, effects);
    if (!outage || isBatchMuted) return;
    const isSuppressed = ({ offline }: AlertState) => offline && offline.notifyAfterAt !== null;
    if ([...changes.values()].some(isSuppressed)) await notifyOutageOnce(transaction, outage);
  }

  polling.addBatchWriter(writeBatch);
  polling.addBatchListener(notifications.deliverNotifications);

  return {
    stateStore: cache.store,

    /** Stores an alert outside the rules and their repeat window. Deliver it after the commit. */
    recordAlert(transaction: Transaction, miner: Miner, details: AlertDetails): Promise<void> {
      const createdAt = platform.clock.getTimeMs();
      return storeEffects(transaction, [
        { miner, details, createdAt, shouldRecord: true, shouldNotify: !isMutedNow() },
      ]);
    },
  };
}
