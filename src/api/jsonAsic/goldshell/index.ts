import type { Capability } from '../../../domain/miner';
import { EMPTY_READING, type MinerReading } from '../../../domain/reading';
import type { MinerConnection, MinerDriver } from '../../driver';
import { probeJson } from '../../httpJson';
import { createInvalidReplyError } from '../../invalidReply';
import { objectField, textField } from '../../replyFields';
import { cacheRead, cacheSlowRead } from '../../session';
import { getCoin } from './algorithm';
import { goldshellControl } from './control';
import { readHttpMetrics, UPTIME_UNIT_S } from './httpMetrics';
import { readRpcMetrics } from './rpcMetrics';
import { readAlgorithmName, readDeviceSetting, readWebPoolValues } from './webState';

const STATUS_REQUEST = { path: '/mcb/status' };
/**
 * The web server tolerates one poll per 10 s, so a sooner poll repeats the last reading. The margin
 * keeps timer jitter from skipping polls at an interval of 10 s.
 */
const MIN_POLL_INTERVAL_MS = 9500;
/** Assumed while the password is missing and the setting cannot be read. */
const COMMON_CAPABILITIES: Capability[] = ['reboot', 'pool', 'workMode', 'identify'];

const statusSchema = objectField({ model: textField, firmware: textField, mcbversion: textField });

function parseStatus(json: unknown) {
  const { model, firmware, mcbversion } = statusSchema.parse(json);
  const isGoldshell = model?.startsWith('Goldshell') === true || mcbversion?.startsWith('MCB_');
  return firmware !== null && isGoldshell ? { model, firmware } : null;
}

const readStatus = cacheSlowRead(async (connection) => {
  const status = parseStatus(await probeJson(connection, STATUS_REQUEST));
  if (!status) throw createInvalidReplyError(connection, 'Goldshell status');
  return status;
});

async function readUncachedMiner(connection: MinerConnection): Promise<MinerReading> {
  const { model, firmware } = await readStatus(connection);
  // Only the web API separates a Byte's cards by algorithm.
  const isByte = model?.toLowerCase().includes('byte');
  const metrics =
    (isByte ? null : await readRpcMetrics(connection)) ?? (await readHttpMetrics(connection));
  const poolValues = metrics.poolUrl ? {} : await readWebPoolValues(connection);
  const setting = await readDeviceSetting(connection, metrics.hashrateHs ?? null);

  return {
    ...EMPTY_READING,
    coin: getCoin(await readAlgorithmName(connection), model),
    ...metrics,
    ...poolValues,
    hardwareId: setting?.macAddress ?? null,
    model,
    firmware,
    capabilities: setting?.capabilities ?? COMMON_CAPABILITIES,
    workMode: setting?.workMode ?? null,
    isPaused: setting?.isPaused ?? false,
  };
}

export const goldshellDriver: MinerDriver = {
  id: 'goldshell',
  type: 'json_asic',
  name: 'Goldshell',
  defaultPort: 80,
  credential: { kind: 'password' },
  uptimeResolutionS: UPTIME_UNIT_S,
  minRestartIntervalS: 0,
  control: goldshellControl,

  async matchFingerprint(connection) {
    const status = parseStatus(await probeJson(connection, STATUS_REQUEST));
    return status && { model: status.model };
  },

  readMiner: cacheRead(readUncachedMiner, MIN_POLL_INTERVAL_MS),
};
