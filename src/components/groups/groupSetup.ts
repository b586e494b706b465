import type { GroupAction, GroupActionKind } from '../../domain/groupAction';
import type { MinerType, MiningMode } from '../../domain/miner';
import type { WorkModeLevel } from '../../domain/minerSettings';
import type { SavedPool } from '../../domain/savedPool';

/** What the user has chosen on the Groups tab. */
export interface GroupSetup {
  type: MinerType;
  kind: GroupActionKind;
  level: WorkModeLevel;
  mode: MiningMode;
  poolId: string | null;
}

export const INITIAL_SETUP: GroupSetup = {
  type: 'axeos',
  kind: 'workMode',
  level: 'default',
  mode: 'solo',
  poolId: null,
};

export function listOfferedPools({ kind, mode }: GroupSetup, pools: readonly SavedPool[]) {
  return kind === 'mode' ? pools.filter((pool) => pool.mode === mode) : pools;
}

/** Null while a pool switch has no pool. A pool switch also sets the pool's mode. */
export function buildGroupAction(
  setup: GroupSetup,
  pools: readonly SavedPool[],
): GroupAction | null {
  const { kind, level, mode, poolId } = setup;
  const pool = listOfferedPools(setup, pools).find(({ id }) => id === poolId);
  switch (kind) {
    case 'pool':
      return pool ? { kind, pool } : null;
    case 'mode':
      return pool ? { kind: 'pool', pool } : { kind, mode };
    case 'workMode':
      return { kind, level };
    default:
      return { kind };
  }
}
