import { isMinerError } from '../../api/minerError';
import { findDriver } from '../../api/registry';
import { REQUEST_TIMEOUT_MS } from '../../api/transport/minerNetwork';
import { statusTable } from '../../db/statusRepository';
import { isDeviceReplaced } from '../../domain/deviceMatch';
import type { Miner } from '../../domain/miner';
import { getModelProfile } from '../../domain/modelProfiles';
import { applyPollResult, type PollResult } from '../../domain/stateTransition';
import type { MinerStatus } from '../../domain/status';
import { logError } from '../../utils/runDetached';
import type { ConnectivityService } from '../connectivityService';
import type { DeviceReply, MinerGateway } from '../minerGateway';
import type { MinerService } from '../minerService';
import type { RuleService } from '../ruleService';
import type { ServiceContext } from '../serviceContext';
import { createPollCommitter } from './pollCommitter';
import type { PollBatch } from './pollOutcome';
import { createStatusPublisher } from './statusPublisher';

/** A poll that takes longer is committed with the next cycle, so that it delays no other miner. */
const CYCLE_DEADLINE_MS = REQUEST_TIMEOUT_MS + 500;

/** One uninterrupted stretch of polling in the foreground, or one background run. */
interface PollingPeriod {
  id: string;
  isBackground: boolean;
  controller: AbortController;
  /** By miner id. */
  runningPolls: Map<string, Promise<void>>;
  runningCycle: Promise<PollBatch | null> | null;
}

interface Dependencies extends ServiceContext {
  miners: MinerService;
  rules: RuleService;
  connectivity: ConnectivityService;
  gateway: MinerGateway;
}

/** Null for an error that says nothing about the miner. */
function classifyPollError(error: unknown): PollResult | null {
  if (isMinerError(error, 'aborted', 'credential_unavailable')) return null;
  if (isMinerError(error, 'timeout', 'unreachable')) return { kind: 'failure', reason: 'no_reply' };
  if (isMinerError(error, 'identity_mismatch')) return { kind: 'failure', reason: 'other_device' };
  if (!isMinerError(error)) logError(error);
  return { kind: 'failure', reason: 'invalid_reply' };
}

export function createPollingService(dependencies: Dependencies) {
  const { platform, database, miners, rules, connectivity, gateway } = dependencies;
  const { clock } = platform;
  const publisher = createStatusPublisher(miners.store, clock);
  const committer = createPollCommitter(dependencies, publisher);
  let currentPeriod: PollingPeriod | null = null;

  async function readAndRecord(polledMiner: Miner, period: PollingPeriod): Promise<void> {
    const priority = publisher.getStatus(polledMiner.id).consecutiveFailures > 0 ? 'retry' : 'poll';
    let reply: DeviceReply | null = null;
    let result: PollResult | null;
    try {
      reply = await gateway.pollDevice(polledMiner, { priority, signal: period.controller.signal });
      result = reply.reading
        ? { kind: 'reading', reading: reply.reading }
        : { kind: 'unauthorized' };
    } catch (error) {
      result = classifyPollError(error);
    }

    // A poll that spans a suspension, a deletion, an address change or a replacement is discarded.
    const miner = miners.getMiner(polledMiner.id);
    const isSameAddress = miner?.host === polledMiner.host && miner.port === polledMiner.port;
    if (!result || period !== currentPeriod || !isSameAddress) return;
    if (isDeviceReplaced(polledMiner, miner)) return;

    const polledAt = clock.getTimeMs();
    const previousStatus = publisher.getStatus(miner.id);
    const status = applyPollResult(previousStatus, result, {
      now: polledAt,
      periodId: period.id,
      isBackground: period.isBackground,
      offlineAfterS: rules.getThreshold(miner).offlineAfterS,
      startupS: getModelProfile(miner).startupS,
      uptimeResolutionS: findDriver(miner.driverId)?.uptimeResolutionS ?? 1,
    });
    publisher.setStatus(miner.id, status);
    const reading = reply?.reading ?? null;
    committer.addFinishedPoll({ miner, polledAt, reading, previousStatus, status, reply });
  }

  /** Joins the miner's running poll if it has one. */
  function startPoll(miner: Miner, period: PollingPeriod): Promise<void> {
    const poll =
      period.runningPolls.get(miner.id) ??
      readAndRecord(miner, period).finally(() => period.runningPolls.delete(miner.id));
    period.runningPolls.set(miner.id, poll);
    return poll;
  }

  async function pollAfterPending(minerId: string, period: PollingPeriod): Promise<void> {
    await period.runningPolls.get(minerId);
    const miner = miners.getMiner(minerId);
    if (!miner) return;
    gateway.resetSession(minerId);
    await startPoll(miner, period);
  }

  async function pollFleet(period: PollingPeriod): Promise<void> {
    const fleet = [...miners.store.getState().miners.values()];
    await Promise.all(fleet.map((miner) => startPoll(miner, period)));
  }

  async function pollAndCommit(period: PollingPeriod): Promise<PollBatch | null> {
    await new Promise<void>((resolve) => {
      const cancelDeadline = clock.startTimer(CYCLE_DEADLINE_MS, resolve);
      void pollFleet(period).catch(logError).then(cancelDeadline).then(resolve);
    });
    const batch = await committer.commitPolls(period.isBackground);
    period.runningCycle = null;
    return batch;
  }

  function endPeriod(): void {
    currentPeriod?.controller.abort();
    currentPeriod = null;
    publisher.flushStatuses();
  }

  return {
    store: committer.store,
    addBatchWriter: committer.addBatchWriter,
    addBatchListener: committer.addBatchListener,
    getStatus: publisher.getStatus,
    endPeriod,

    /** Polls run only within a period. Returns a signal that aborts when this period ends. */
    beginPeriod(kind: 'foreground' | 'background'): AbortSignal {
      endPeriod();
      gateway.resetAllSessions();
      const controller = new AbortController();
      currentPeriod = {
        id: platform.random.createUuid().slice(0, 8),
        isBackground: kind === 'background',
        controller,
        runningPolls: new Map(),
        runningCycle: null,
      };
      return controller.signal;
    },

    /** Polls every miner, commits, and waits for the listeners. Joins a cycle that is running. */
    async runPollCycle(): Promise<void> {
      const period = currentPeriod;
      if (!period || !connectivity.canReachMiners()) return;
      if (period.runningCycle) {
        await period.runningCycle;
        return;
      }
      period.runningCycle = pollAndCommit(period);
      await committer.notifyListeners(await period.runningCycle);
    },

    /** Takes one fresh poll of each miner and commits them, outside the schedule. */
    async pollMiners(minerIds: string[]): Promise<void> {
      const period = currentPeriod;
      if (!period || !connectivity.canReachMiners()) return;
      await Promise.all(minerIds.map((minerId) => pollAfterPending(minerId, period)));
      await committer.notifyListeners(await committer.commitPolls(period.isBackground));
    },

    /** Changes and stores a status outside a poll, such as with `recordReboot`. */
    async updateStatus(minerId: string, update: (status: MinerStatus) => MinerStatus) {
      gateway.resetSession(minerId);
      publisher.setStatus(minerId, update(publisher.getStatus(minerId)));
      publisher.flushStatuses();
      await database.runTransaction((transaction) =>
        statusTable.writeStates(transaction, new Map([[minerId, publisher.getStatus(minerId)]])),
      );
    },
  };
}
