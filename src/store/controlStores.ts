import type { GroupAction, GroupResult } from '../domain/groupAction';
import type { MinerType } from '../domain/miner';
import type { SavedPool } from '../domain/savedPool';

export interface SavedPoolState {
  /** Ordered by name. */
  pools: readonly SavedPool[];
}

/** The name is kept, so that a deleted miner's result stays readable. */
export interface GroupMember {
  id: string;
  name: string;
}

export interface GroupRun {
  type: MinerType;
  action: GroupAction;
  members: readonly GroupMember[];
  /** By miner id. A miner that is queued or in progress has no entry. */
  results: ReadonlyMap<string, GroupResult>;
  activeMinerId: string | null;
  phase: 'running' | 'stopping' | 'finished';
}

export interface GroupState {
  run: GroupRun | null;
}

export function listResultIds(run: GroupRun, isMatch: (result: GroupResult) => boolean): string[] {
  return [...run.results].filter(([, result]) => isMatch(result)).map(([minerId]) => minerId);
}

export function listRestartIds(run: GroupRun): string[] {
  return listResultIds(run, ({ outcome }) => outcome === 'needs_restart');
}
