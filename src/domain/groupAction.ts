import type { ActionResult, FieldResult } from './controlResult';
import type { Capability, Miner, MiningMode } from './miner';
import type { ControlState, WorkModeLevel, WorkModeOption } from './minerSettings';
import type { SavedPool } from './savedPool';
import type { MinerStatus } from './status';

export type GroupAction =
  | { kind: 'pool'; pool: SavedPool }
  | { kind: 'workMode'; level: WorkModeLevel }
  /** Changes `Miner.mode` only, and sends nothing. */
  | { kind: 'mode'; mode: MiningMode }
  | { kind: 'reboot' | 'pause' | 'resume' };

export type GroupActionKind = GroupAction['kind'];

export type SkipReason =
  | 'unsupported'
  | 'other_coin'
  | 'suspended'
  | 'offline'
  | 'locked'
  | 'already_set'
  | 'already_paused'
  | 'not_paused'
  | 'no_such_mode'
  | 'deleted'
  | 'edited'
  | 'stopped';

export interface SkippedResult {
  outcome: 'skipped';
  reason: SkipReason;
}

export type GroupResult = FieldResult | ActionResult | SkippedResult;

type ResultCategory = 'succeeded' | 'unconfirmed' | 'failed' | 'skipped';

const REQUIRED_CAPABILITIES: Record<Exclude<GroupActionKind, 'mode'>, Capability> = {
  pool: 'pool',
  workMode: 'workMode',
  reboot: 'reboot',
  pause: 'pause',
  resume: 'pause',
};

export function isOtherCoin(action: GroupAction, miner: Miner): boolean {
  return action.kind === 'pool' && action.pool.coin !== miner.coin;
}

/** The device's own mode for `level`, or why there is nothing to write. */
export function findGroupWorkMode(
  state: ControlState,
  level: WorkModeLevel,
): WorkModeOption | SkipReason {
  const workMode = state.workModes.find((option) => option.level === level);
  if (!workMode) return 'no_such_mode';
  return workMode.id === state.settings.workMode ? 'already_set' : workMode;
}

/** Why the preview leaves `miner` out of `action`, or null. `state` is given once it has been read. */
export function findSkipReason(
  action: GroupAction,
  miner: Miner,
  status: MinerStatus,
  state?: ControlState,
): SkipReason | null {
  if (action.kind === 'mode') return miner.mode === action.mode ? 'already_set' : null;
  if (isOtherCoin(action, miner)) return 'other_coin';
  if (miner.isMonitoringSuspended) return 'suspended';
  if (status.state === 'offline') return 'offline';
  if (status.state === 'unauthorized') return 'locked';
  if (!miner.capabilities.includes(REQUIRED_CAPABILITIES[action.kind])) return 'unsupported';

  if (action.kind === 'workMode' && state) {
    const workMode = findGroupWorkMode(state, action.level);
    return typeof workMode === 'string' ? workMode : null;
  }
  const isPaused = status.reading?.isPaused ?? false;
  if (action.kind === 'pause' && isPaused) return 'already_paused';
  return action.kind === 'resume' && !isPaused ? 'not_paused' : null;
}

export function categorizeResult({ outcome }: GroupResult): ResultCategory {
  if (outcome === 'failed' || outcome === 'rejected') return 'failed';
  return outcome === 'skipped' || outcome === 'unconfirmed' ? outcome : 'succeeded';
}

export function isRetryable(result: GroupResult): boolean {
  return ['failed', 'unconfirmed'].includes(categorizeResult(result));
}
