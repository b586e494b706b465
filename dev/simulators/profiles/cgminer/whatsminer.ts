import type { SimulatedMiner } from '../../simulatedMiner';
import type { SimulatorProfile } from '../../simulatorProfile';
import {
  answerWithRows,
  buildPoolRows,
  buildSummaryRow,
  roundToHundredths,
  type Row,
} from './commonReplies';
import { createRpcHandler, type CommandHandlers } from './envelope';

function buildFlatEnvelope(status: string, code: number, message: unknown): string {
  return JSON.stringify({ STATUS: status, When: 0, Code: code, Msg: message, Description: '' });
}

const answerFlat = (row: Row) => buildFlatEnvelope('S', 131, row);

function buildSummary(miner: SimulatedMiner): Row {
  const { hashrateHs, tempC, powerW, fanRpm } = miner.getMetrics();
  return buildSummaryRow(miner, {
    'Found Blocks': undefined,
    'MHS 1m': roundToHundredths((hashrateHs * 1.02) / 1e6),
    'HS RT': roundToHundredths(hashrateHs / 1e6),
    'Factory GHS': Math.round(miner.hardware.nominalHashrateHs / 1e9),
    Temperature: roundToHundredths(tempC * 0.8),
    'Chip Temp Max': roundToHundredths(tempC),
    Power: Math.round(powerW),
    'Power Mode': miner.settings.workMode,
    'Fan Speed In': fanRpm,
    'Fan Speed Out': fanRpm,
    freq_avg: miner.settings.freqMHz,
  });
}

function createCommands(miner: SimulatedMiner): CommandHandlers {
  return {
    // With the trailing comma that the firmware leaves in some objects.
    summary: () => answerFlat(buildSummary(miner)).replace('},"Description"', ',},"Description"'),
    pools: () =>
      answerWithRows(
        7,
        'POOLS',
        buildPoolRows(miner, (_, priority) => ({ POOL: priority + 1 })),
      ),
    devdetails: () => answerWithRows(69, 'DEVDETAILS', [{ Model: miner.hardware.model }]),
    get_version: () => answerFlat({ api_ver: '2.0.5', fw_ver: '20230911.12.Rel' }),
    get_miner_info: () => answerFlat({ mac: miner.macAddress, hostname: miner.hostname }),
    status: () => answerFlat({ mineroff: String(miner.settings.isPaused) }),
  };
}

/** API 2.0.5: `summary` in the flat envelope, no NUL after it, no `version` and no block counter. */
export const WHATSMINER_PROFILE: SimulatorProfile = {
  id: 'whatsminer',
  driverId: 'whatsminer',
  hardware: {
    model: 'M30S+',
    coin: 'BTC',
    nominalHashrateHs: 100e12,
    nominalPowerW: 3400,
    normalTempC: 92,
    bootDurationS: 60,
    warmupDurationS: 180,
  },
  settings: { workMode: 'Normal', freqMHz: 640 },
  createServers: (miner) => ({
    tcp: {
      4028: createRpcHandler(miner, 'btminer', createCommands(miner), () =>
        buildFlatEnvelope('E', 14, 'invalid cmd'),
      ),
    },
  }),
};
