import {
  createFailure,
  isAccepted,
  type ControlFailure,
  type FieldResult,
} from '../../domain/controlResult';
import {
  findGroupWorkMode,
  isOtherCoin,
  type GroupAction,
  type GroupResult,
  type SkippedResult,
  type SkipReason,
} from '../../domain/groupAction';
import type { MinerType, MiningMode } from '../../domain/miner';
import type { SettingsChange, SettingsField, WorkModeLevel } from '../../domain/minerSettings';
import { isSamePool } from '../../domain/poolInput';
import { keepWorkerSuffix, type SavedPool } from '../../domain/savedPool';
import { isMiningOn } from '../../domain/settingsComparison';
import { logError } from '../../utils/runDetached';
import type { MinerService } from '../minerService';
import type { ControlService } from './controlService';
import type { DeviceSnapshot } from './deviceAccess';
import type { SavedPoolService } from './savedPoolService';

export interface GroupDependencies {
  miners: MinerService;
  control: ControlService;
  savedPools: SavedPoolService;
}

/** Returns the function that applies a group action to one miner. It never rejects. */
export function createGroupStep({ miners, control, savedPools }: GroupDependencies) {
  async function applyField(
    minerId: string,
    field: SettingsField,
    deriveChange: (snapshot: DeviceSnapshot) => SettingsChange | SkipReason,
  ): Promise<FieldResult | ControlFailure | SkippedResult> {
    let skipped: SkippedResult | undefined;
    const result = await control.applySettings(minerId, (snapshot) => {
      const change = deriveChange(snapshot);
      if (typeof change !== 'string') return change;
      skipped = { outcome: 'skipped', reason: change };
      return null;
    });
    if (result.outcome === 'failed') return skipped ?? result;
    return result.fields[field] ?? createFailure('internal');
  }

  async function setMiningMode(minerId: string, mode: MiningMode): Promise<GroupResult> {
    if (miners.getMiner(minerId)?.mode !== mode) await miners.updateMiner(minerId, { mode });
    return { outcome: 'applied' };
  }

  async function switchPool(minerId: string, pool: SavedPool): Promise<GroupResult> {
    const password = await savedPools.readPassword(pool);
    if (password === null) return createFailure('credential_unavailable');

    const result = await applyField(minerId, 'pool', ({ reading, state }) => {
      const minerWorker = state.settings.pool?.worker ?? reading.poolWorker;
      const worker = keepWorkerSuffix(pool.worker, minerWorker);
      const address = { host: pool.host, port: pool.port, worker };
      const isSet = isSamePool(state.settings.pool, address) && isMiningOn(reading, address);
      // A device does not report its password, so a saved one is always sent.
      return isSet && !pool.hasPassword ? 'already_set' : { pool: { ...address, password } };
    });
    const isOnPool =
      result.outcome === 'skipped'
        ? result.reason === 'already_set'
        : result.outcome !== 'failed' && isAccepted(result);
    if (isOnPool) await setMiningMode(minerId, pool.mode).catch(logError);
    return result;
  }

  function setWorkMode(minerId: string, level: WorkModeLevel): Promise<GroupResult> {
    return applyField(minerId, 'workMode', ({ state }) => {
      const workMode = findGroupWorkMode(state, level);
      return typeof workMode === 'string' ? workMode : { workMode: workMode.id };
    });
  }

  function runAction(minerId: string, action: GroupAction): Promise<GroupResult> {
    switch (action.kind) {
      case 'pool':
        return switchPool(minerId, action.pool);
      case 'workMode':
        return setWorkMode(minerId, action.level);
      case 'mode':
        return setMiningMode(minerId, action.mode);
      case 'reboot':
        return control.rebootMiner(minerId);
      case 'pause':
      case 'resume':
        return control.setPaused(minerId, action.kind === 'pause');
    }
  }

  return async function applyToMiner(
    minerId: string,
    type: MinerType,
    action: GroupAction,
  ): Promise<GroupResult> {
    const miner = miners.getMiner(minerId);
    if (!miner) return { outcome: 'skipped', reason: 'deleted' };
    if (miner.type !== type) return { outcome: 'skipped', reason: 'edited' };
    if (isOtherCoin(action, miner)) return { outcome: 'skipped', reason: 'other_coin' };
    try {
      return await runAction(minerId, action);
    } catch (error) {
      logError(error);
      return createFailure('internal');
    }
  };
}
