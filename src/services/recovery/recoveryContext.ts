import { findDriver } from '../../api/registry';
import { defineMinerStateTable } from '../../db/jsonRows';
import type { Miner } from '../../domain/miner';
import { getModelProfile } from '../../domain/modelProfiles';
import { findDisabledReason } from '../../domain/recovery/availability';
import type { RecoveryInput } from '../../domain/recovery/guards';
import { isExpectedToHash, isHashingOutage } from '../../domain/recovery/hashingOutage';
import {
  recoveryStateSchema,
  type RecoveryState,
  type RecoveryTransition,
} from '../../domain/recovery/recoveryState';
import { selectRecoveryState } from '../../store/recoveryStore';
import type { AlertServices } from '../alerts/createAlertServices';
import type { ControlService } from '../control/controlService';
import type { CoreServices } from '../createCoreServices';
import { createMinerStateCache } from '../minerStateCache';
import type { PollOutcome } from '../polling/pollOutcome';

const recoveryStateTable = defineMinerStateTable('recovery_states', recoveryStateSchema);

export type RecoveryDependencies = CoreServices &
  Pick<AlertServices, 'alerts'> & { control: ControlService };

export type RecoveryContext = Awaited<ReturnType<typeof createRecoveryContext>>;

/** The stored states and the current rules, as the parts of the recovery service share them. */
export async function createRecoveryContext(dependencies: RecoveryDependencies) {
  const { database, settings, rules, miners, polling, alerts } = dependencies;
  const cache = await createMinerStateCache(dependencies, recoveryStateTable);
  const getState = (minerId: string) => selectRecoveryState(cache.store.getState(), minerId);
  const getPolicy = (miner: Miner) => rules.store.getState().policies[miner.type];

  function isEnabled(miner: Miner): boolean {
    const { isAutoRecoveryEnabled } = settings.store.getState();
    return findDisabledReason(miner, getPolicy(miner), isAutoRecoveryEnabled) === null;
  }

  function getTiming(miner: Miner) {
    const driver = findDriver(miner.driverId);
    return {
      startupS: getModelProfile(miner).startupS,
      minRestartIntervalS: driver?.minRestartIntervalS ?? 0,
      uptimeResolutionS: driver?.uptimeResolutionS ?? 1,
    };
  }

  /** `findState` lets a transaction pass the states that it has not committed yet. */
  function buildInput(
    { miner, polledAt, reading, status }: Omit<PollOutcome, 'previousStatus'>,
    findState = getState,
  ): RecoveryInput & ReturnType<typeof getTiming> {
    const listStopTimes = () =>
      [...miners.store.getState().miners.values()]
        .filter((member) => isExpectedToHash(member, polling.getStatus(member.id)))
        .map(({ id }) => findState(id).stoppedHashingAt);
    return {
      now: polledAt,
      reading,
      status,
      isEnabled: isEnabled(miner),
      maxTempC: rules.getThreshold(miner).maxTempC,
      isFleetOutage: () => isHashingOutage(findState(miner.id).stoppedHashingAt, listStopTimes()),
      ...getTiming(miner),
    };
  }

  /** Resolves with false when `transition` returns null or the miner has been deleted. */
  function commitTransition(
    minerId: string,
    transition: (state: RecoveryState, miner: Miner) => RecoveryTransition | null,
  ): Promise<boolean> {
    return database.runTransaction(async (transaction) => {
      const states = await cache.readStates(transaction);
      const miner = miners.getMiner(minerId);
      const result = miner && transition(selectRecoveryState({ states }, minerId), miner);
      if (!result) return false;
      await cache.writeStates(transaction, new Map([[minerId, result.state]]));
      for (const details of result.alerts) await alerts.recordAlert(transaction, miner, details);
      return true;
    });
  }

  async function updateState(minerId: string, update: (state: RecoveryState) => RecoveryState) {
    await commitTransition(minerId, (state) => ({ state: update(state), alerts: [] }));
  }

  return {
    ...dependencies,
    cache,
    /** Miners with a control operation of this service under way. */
    busyMinerIds: new Set<string>(),
    getState,
    getPolicy,
    getTiming,
    isEnabled,
    buildInput,
    commitTransition,
    updateState,
  };
}
