import { EMPTY_READING } from '../../../domain/reading';
import { findMaximum, scaleNullable, sumNonNull } from '../../../utils/numbers';
import type { MinerConnection, MinerDriver } from '../../driver';
import { createInvalidReplyError, readOptional } from '../../invalidReply';
import {
  defineField,
  listField,
  macAddressField,
  nonNegativeField,
  numberField,
  objectField,
  parseNumber,
  parseTemperatureC,
  positiveField,
  textField,
} from '../../replyFields';
import { cacheSlowRead, cacheWhileHashing } from '../../session';
import { HS_PER_GHS, HS_PER_MHS } from '../../units';
import { getPoolValues } from '../poolValues';
import { CONFIG_PATH, DEFAULT_USERNAME, ELPHAPEX_CAPABILITIES, readCgi } from './api';
import { elphapexControl } from './control';

const SLEEP_WORK_MODE = -1000;
/** One client reads this mode as sleep, so it counts as one while the miner is not hashing. */
const UNCONFIRMED_SLEEP_WORK_MODE = 1;
/** The other values of `fc-work-mode` are unconfirmed. */
const WORK_MODE_IDS = new Map<number | null, string>([
  [0, 'Normal'],
  [SLEEP_WORK_MODE, 'Sleep'],
]);

/** Text in thousandths of a degree; empty where no sensor is fitted. */
const chipTemperatureField = defineField((value) =>
  parseTemperatureC((parseNumber(value) ?? 0) / 1000),
);

// `rate_5s` varies by 25 % between polls, and `temp_pcb` and `temp_pic` are constants.
const statsSchema = objectField({
  INFO: objectField({ type: textField, miner_version: textField }),
  STATS: listField(
    objectField({
      elapsed: nonNegativeField,
      rate_unit: textField,
      rate_ideal: positiveField,
      fan: listField(nonNegativeField),
      chain: listField(
        objectField({ hashrate: nonNegativeField, temp_chip: listField(chipTemperatureField) }),
      ),
    }),
  ),
});

const poolsSchema = objectField({
  POOLS: listField(
    objectField({
      url: textField,
      user: textField,
      status: textField,
      priority: numberField,
      accepted: nonNegativeField,
      rejected: nonNegativeField,
    }),
  ),
});

const systemInfoSchema = objectField({ macaddr: macAddressField, hostname: textField });
const workModeSchema = objectField({ 'fc-work-mode': numberField });

const readSystemInfo = cacheSlowRead(async (connection) =>
  systemInfoSchema.parse(await readOptional(readCgi(connection, '/cgi-bin/get_system_info.cgi'))),
);

async function readPoolValues(connection: MinerConnection) {
  const pools = poolsSchema
    .parse(await readOptional(readCgi(connection, '/cgi-bin/pools.cgi')))
    .POOLS.sort((left, right) => (left.priority ?? 0) - (right.priority ?? 0));
  return {
    ...getPoolValues(pools),
    sharesAccepted: sumNonNull(pools.map(({ accepted }) => accepted)),
    sharesRejected: sumNonNull(pools.map(({ rejected }) => rejected)),
  };
}

const readMiningState = cacheWhileHashing(async (connection) => {
  const poolValues = await readPoolValues(connection);
  const config = workModeSchema.parse(await readOptional(readCgi(connection, CONFIG_PATH)));
  return { poolValues, modeNumber: config['fc-work-mode'] };
});

export const elphapexDriver: MinerDriver = {
  id: 'elphapex',
  type: 'json_asic',
  name: 'ElphaPex',
  defaultPort: 80,
  credential: { kind: 'username_password', defaultUsername: DEFAULT_USERNAME },
  uptimeResolutionS: 1,
  minRestartIntervalS: 0,
  control: elphapexControl,

  async matchFingerprint(connection) {
    const { status, headers } = await connection.sendHttpRequest({ path: '/' });
    const isMatch = status === 401 && headers['www-authenticate']?.includes('realm="Daoge');
    return isMatch ? { model: null } : null;
  },

  async readMiner(connection) {
    const reply = statsSchema.parse(await readCgi(connection, '/cgi-bin/stats.cgi'));
    const [stats] = reply.STATS;
    if (!stats) throw createInvalidReplyError(connection, 'STATS');
    const hsPerUnit = stats.rate_unit === 'GH/s' ? HS_PER_GHS : HS_PER_MHS;
    const hashrateHs = scaleNullable(
      sumNonNull(stats.chain.map((chain) => chain.hashrate)),
      hsPerUnit,
    );
    const { poolValues, modeNumber } = await readMiningState(connection, hashrateHs);
    const systemInfo = await readSystemInfo(connection);

    return {
      ...EMPTY_READING,
      ...poolValues,
      hardwareId: systemInfo.macaddr,
      model: reply.INFO.type,
      hostname: systemInfo.hostname,
      firmware: reply.INFO.miner_version,
      coin: 'LTC',
      capabilities: ELPHAPEX_CAPABILITIES,
      hashrateHs,
      expectedHashrateHs: scaleNullable(stats.rate_ideal, hsPerUnit),
      tempC: findMaximum(stats.chain.flatMap((chain) => chain.temp_chip)),
      uptimeS: stats.elapsed,
      isPaused:
        modeNumber === SLEEP_WORK_MODE ||
        (modeNumber === UNCONFIRMED_SLEEP_WORK_MODE && !hashrateHs),
      workMode: WORK_MODE_IDS.get(modeNumber) ?? null,
      fanRpm: findMaximum(stats.fan),
    };
  },
};
