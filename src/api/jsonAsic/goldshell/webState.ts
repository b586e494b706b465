import { normalizePoolUrl } from '../../../domain/poolUrl';
import type { MinerReading } from '../../../domain/reading';
import type { MinerConnection } from '../../driver';
import { readOptional } from '../../invalidReply';
import { isMinerError } from '../../minerError';
import { flagField, isRecord, listField, objectField, textField } from '../../replyFields';
import { cacheSlowRead, cacheWhileHashing } from '../../session';
import { ALGORITHM_PATH, findMonitoredGroup, parseAlgorithmName } from './algorithm';
import { POOLS_PATH, readEndpoint, SETTING_PATH } from './api';
import { parseSetting } from './setting';

const poolShape = { url: textField, user: textField, active: flagField };
/** A Byte groups its pools by algorithm as `{name, pools[]}`. */
const poolsSchema = listField(
  objectField({ ...poolShape, name: textField, pools: listField(objectField(poolShape)) }),
);

/**
 * Undefined when the endpoint fails, or needs a password that is missing or wrong: TCP 4028 has
 * supplied the metrics by then.
 */
async function readDetail(connection: MinerConnection, path: string): Promise<unknown> {
  try {
    return await readOptional(readEndpoint(connection, path));
  } catch (error) {
    if (isMinerError(error, 'unauthorized', 'credential_unavailable')) return undefined;
    throw error;
  }
}

export const readAlgorithmName = cacheSlowRead(async (connection) =>
  parseAlgorithmName(await readDetail(connection, ALGORITHM_PATH)),
);

/** The setting holds both the MAC address and the idle state, which explains a hashrate of 0. */
export const readDeviceSetting = cacheWhileHashing(async (connection) => {
  const json = await readDetail(connection, SETTING_PATH);
  return isRecord(json) ? parseSetting(json, await readAlgorithmName(connection)) : null;
});

/** The web API marks the selected pool, but not whether it is alive. */
export const readWebPoolValues = cacheSlowRead(
  async (connection): Promise<Partial<MinerReading>> => {
    const entries = poolsSchema.parse(await readDetail(connection, POOLS_PATH));
    const group = findMonitoredGroup(entries.filter((entry) => entry.pools.length > 0));
    const pools = group?.pools ?? entries;
    const activePool = pools.find(({ active }) => active);
    const pool = activePool ?? pools[0];
    return {
      poolUrl: normalizePoolUrl(pool?.url ?? null),
      poolWorker: pool?.user ?? null,
      isOnFallbackPool: activePool ? activePool !== pools[0] : null,
    };
  },
);
