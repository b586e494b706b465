import type { SimulatedMiner } from '../../simulatedMiner';
import type { SimulatedPool, SimulatedSettings } from '../../simulatorProfile';
import { answerWithRows, buildPoolRows, type Row } from './commonReplies';
import { denyAccess, type CommandHandlers, type RpcAnswer } from './envelope';
import { applySettings } from './settingsWrites';

const INVALID_POOL_ID: RpcAnswer = { status: 'E', code: 26, message: 'Invalid pool id' };

/**
 * `pools`, `addpool`, `switchpool` and `removepool`. `settings.pools` is in order of priority,
 * while a pool's id stays what it was when the pool was added. A restart undoes every change.
 */
export function createPoolCommands(
  miner: SimulatedMiner,
  getFirmwareFields: (priority: number) => Row,
): CommandHandlers {
  let configuredPools: SimulatedPool[] | null = null;
  let knownPools: SimulatedPool[] = [];

  function listPoolsById(): SimulatedPool[] {
    const { pools } = miner.settings;
    knownPools = [...new Set([...knownPools, ...pools])].filter((pool) => pools.includes(pool));
    return knownPools;
  }

  const listOtherPools = (pool: SimulatedPool) =>
    miner.settings.pools.filter((otherPool) => otherPool !== pool);

  function changePools(settings: Partial<SimulatedSettings>): void {
    configuredPools ??= listPoolsById();
    applySettings(miner, settings);
  }

  miner.onReboot(() => {
    miner.settings.pools = configuredPools ?? miner.settings.pools;
    configuredPools = null;
    knownPools = [];
  });

  return {
    pools() {
      const rows = buildPoolRows(miner, (pool, priority) => ({
        POOL: listPoolsById().indexOf(pool),
        ...getFirmwareFields(priority),
      }));
      rows.sort((first, second) => Number(first.POOL) - Number(second.POOL));
      return answerWithRows(7, 'POOLS', rows);
    },

    addpool(parameter) {
      if (miner.faults.refusesWrites) return denyAccess('addpool');
      const values = parameter.split(/(?<!\\),/).map((value) => value.replace(/\\(.)/g, '$1'));
      const [url, worker, password] = values;
      if (!url || !worker || !password || values.length !== 3) {
        return { status: 'E', code: 53, message: `Invalid addpool details '${parameter}'` };
      }
      const pool = { url, worker, password };
      changePools({ pools: [...miner.settings.pools, pool] });
      return { code: 55, message: `Added pool ${listPoolsById().length - 1}: '${url}'` };
    },

    switchpool(parameter) {
      if (miner.faults.refusesWrites) return denyAccess('switchpool');
      const pool = listPoolsById()[Number(parameter)];
      if (!pool) return INVALID_POOL_ID;
      changePools({ pools: [pool, ...listOtherPools(pool)], activePoolIndex: 0 });
      return { code: 27, message: `Switching to pool ${parameter}:'${pool.url}'` };
    },

    removepool(parameter) {
      if (miner.faults.refusesWrites) return denyAccess('removepool');
      const pool = listPoolsById()[Number(parameter)];
      if (!pool) return INVALID_POOL_ID;
      changePools({ pools: listOtherPools(pool) });
      return { code: 68, message: `Removed pool ${parameter}:'${pool.url}'` };
    },
  };
}
