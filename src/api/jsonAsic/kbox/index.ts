import { normalizePoolUrl } from '../../../domain/poolUrl';
import { EMPTY_READING } from '../../../domain/reading';
import { scaleNullable } from '../../../utils/numbers';
import type { MinerDriver } from '../../driver';
import { readOptional } from '../../invalidReply';
import {
  flagField,
  getBestShareFields,
  listField,
  nonNegativeField,
  objectField,
  percentField,
  shareDifficultyField,
  temperatureField,
  textField,
} from '../../replyFields';
import { cacheWhileHashing } from '../../session';
import { HS_PER_THS } from '../../units';
import { getPoolValues } from '../poolValues';
import { isKeyRefusal, KBOX_CAPABILITIES, readEndpoint, STATUS_PATH } from './api';
import { kboxControl } from './control';

const MODEL = 'KBox';

// Any field can be null or absent for up to a minute after a start.
const statusSchema = objectField({
  hashrate_1m_ths: nonNegativeField,
  hashrate_ths: nonNegativeField,
  temperature_c: temperatureField,
  best_share: shareDifficultyField,
  uptime_s: nonNegativeField,
  accepted: nonNegativeField,
  rejected: nonNegativeField,
  pool: objectField({ url: textField, user: textField }),
  dual_mining: flagField,
  power_mode: textField,
  fan_percent: percentField,
});

const poolsSchema = objectField({
  pools: listField(
    objectField({ url: textField, user: textField, status: textField, active: flagField }),
  ),
});

const readPoolValues = cacheWhileHashing(async (connection) =>
  getPoolValues(
    poolsSchema.parse(await readOptional(readEndpoint(connection, '/api/v1/pools'))).pools,
  ),
);

export const kboxDriver: MinerDriver = {
  id: 'kbox',
  type: 'json_asic',
  name: 'GekkoScience KBox',
  defaultPort: 80,
  credential: { kind: 'api_key' },
  uptimeResolutionS: 1,
  minRestartIntervalS: 90,
  control: kboxControl,

  async matchFingerprint(connection) {
    const reply = await connection.sendHttpRequest({ path: STATUS_PATH });
    return isKeyRefusal(reply) ? { model: MODEL } : null;
  },

  async readMiner(connection) {
    const status = statusSchema.parse(await readEndpoint(connection, STATUS_PATH));
    const hashrateHs = scaleNullable(status.hashrate_1m_ths ?? status.hashrate_ths, HS_PER_THS);
    const statusPoolUrl = normalizePoolUrl(status.pool.url);
    // Only the list tells a failover from a changed pool, so another pool in use renews it.
    const poolKey = status.dual_mining ? undefined : `${statusPoolUrl} ${status.pool.user}`;
    const poolValues = await readPoolValues(connection, hashrateHs, poolKey);
    // Two pools are active in dual mining. The list's first one does not alternate between polls.
    const usesListedPool = statusPoolUrl === null || (status.dual_mining && poolValues.poolUrl);

    return {
      ...EMPTY_READING,
      ...poolValues,
      ...(!usesListedPool && { poolUrl: statusPoolUrl, poolWorker: status.pool.user }),
      model: MODEL,
      coin: 'BTC',
      capabilities: KBOX_CAPABILITIES,
      hashrateHs,
      tempC: status.temperature_c,
      uptimeS: status.uptime_s,
      ...getBestShareFields(status.best_share),
      sharesAccepted: status.accepted,
      sharesRejected: status.rejected,
      workMode: status.power_mode,
      fanPct: status.fan_percent,
    };
  },
};
