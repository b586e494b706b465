import type { SimulatedMiner } from '../../simulatedMiner';
import type { SimulatedHardware, SimulatorProfile } from '../../simulatorProfile';
import {
  createAvalonWriteCommands,
  getAvalonMode,
  OWNER_LED_SETTING,
  type AvalonVariant,
} from './avalonCommands';
import {
  answerCoin,
  answerSummary,
  answerWithRows,
  buildHeightField,
  buildMegahashFields,
  buildPoolRows,
} from './commonReplies';
import { createRpcHandler, type CommandHandlers } from './envelope';

const FIRMWARE_VERSION = '25060301_7c41e2d';

function buildModuleText(miner: SimulatedMiner, variant: AvalonVariant): string {
  const { hashrateHs, tempC, powerW, uptimeS, fanRpm } = miner.getMetrics();
  const { isPaused, fanPct, freqMHz } = miner.settings;
  const [mode, level] = getAvalonMode(miner, variant);
  const isNano3 = variant.series === 'nano3';
  const wattText = powerW.toFixed(0);
  const tokens = {
    Ver: `${miner.hardware.model.replace(/^\S+ /, '')}-${FIRMWARE_VERSION}`,
    ...(!isNano3 && { SYSTEMSTATU: `Work: In ${isPaused ? 'Idle' : 'Work'}, Hash Board: 1` }),
    Elapsed: uptimeS,
    LEDUser: OWNER_LED_SETTING,
    LcdOnoff: 1,
    ITemp: -273,
    HBOTemp: (isPaused ? tempC : tempC * 0.6).toFixed(0),
    TMax: isPaused ? 0 : tempC.toFixed(0),
    Fan1: fanRpm,
    FanR: `${fanPct}%`,
    PS: isNano3 ? `0 0 0 3 2790 ${wattText} 320` : `0 1210 2080 37 0 2085 ${wattText}`,
    GHSspd: (hashrateHs / 1e9).toFixed(2),
    GHSmm: ((miner.hardware.nominalHashrateHs / 1e9) * (freqMHz / 450)).toFixed(2),
    Freq: isNano3 ? 0 : freqMHz,
    PVT_T0: ' 86  92  93  89',
    WORKMODE: mode,
    WORKLEVEL: level,
    ...(variant.series === 'q' && { RSSI: -58 }),
  };
  return Object.entries(tokens)
    .map(([name, value]) => `${name}[${value}]`)
    .join(' ');
}

function createReadCommands(miner: SimulatedMiner, variant: AvalonVariant): CommandHandlers {
  const isQ = variant.series === 'q';
  const versionRow = {
    CGMiner: '4.11.1',
    PROD: miner.hardware.model,
    LVERSION: FIRMWARE_VERSION,
    MAC: miner.macAddress.replaceAll(':', '').toLowerCase(),
  };
  return {
    version: () => answerWithRows(22, 'VERSION', [versionRow]),
    summary: () =>
      answerSummary(miner, buildMegahashFields(miner, variant.series === 'a' ? '30s' : '5s')),
    stats() {
      const text = buildModuleText(miner, variant);
      const block = isQ ? { 'MM ID0:Summary': `'STATS':{${text}}` } : { 'MM ID0': text };
      return answerWithRows(70, 'STATS', [{ ID: 'AVALON0', ...block }, { ID: 'POOL0' }]);
    },
    pools() {
      const rows = buildPoolRows(miner, ({ password }) => ({
        ...buildHeightField(miner),
        ...(isQ && { Password: password }),
      }));
      return answerWithRows(7, 'POOLS', rows);
    },
    coin: () => answerCoin(miner),
  };
}

function defineAvalon(
  workMode: string,
  hardware: Omit<SimulatedHardware, 'coin'>,
  variant: AvalonVariant,
): SimulatorProfile {
  return {
    id: `avalon-${variant.series}`,
    driverId: 'avalon',
    hardware: { ...hardware, coin: 'BTC' },
    settings: { workMode, freqMHz: 450 },
    secret: 'admin',
    createServers(miner) {
      const commands = {
        ...createReadCommands(miner, variant),
        ...createAvalonWriteCommands(miner, variant),
      };
      return { tcp: { 4028: createRpcHandler(miner, 'cgminer 4.11.1', commands) } };
    },
  };
}

export const AVALON_PROFILES: SimulatorProfile[] = [
  defineAvalon(
    'High',
    {
      model: 'Avalonnano',
      nominalHashrateHs: 4e12,
      nominalPowerW: 128,
      normalTempC: 90,
      bootDurationS: 30,
      warmupDurationS: 45,
    },
    {
      series: 'nano3',
      options: ['led', 'worklevel', 'reboot'],
      modes: { Low: [0, 0, 0.5], Medium: [0, 1, 0.75], High: [0, 2, 1] },
    },
  ),
  defineAvalon(
    'High',
    {
      model: 'Avalon Nano3s',
      nominalHashrateHs: 6.4e12,
      nominalPowerW: 132,
      normalTempC: 96,
      bootDurationS: 30,
      warmupDurationS: 45,
    },
    {
      series: 'nano3s',
      options: ['fan-spd', 'ledset', 'workmode', 'reboot'],
      modes: { Low: [0, 0, 0.5], Medium: [1, 0, 0.75], High: [2, 0, 1] },
    },
  ),
  defineAvalon(
    'Mining Super',
    {
      model: 'Avalon Mini3',
      nominalHashrateHs: 37.5e12,
      nominalPowerW: 800,
      normalTempC: 84,
      bootDurationS: 60,
      warmupDurationS: 60,
    },
    {
      series: 'mini3',
      options: ['workmode', 'worklevel', 'reboot', 'softon', 'softoff'],
      modes: {
        'Heater Super': [0, 0, 1],
        'Heater Eco': [0, -1, 0.7],
        'Mining Super': [1, 0, 1],
        'Mining Eco': [1, -1, 0.7],
        Night: [2, 0, 0.5],
      },
    },
  ),
  defineAvalon(
    'Standard',
    {
      model: 'Avalon Q',
      nominalHashrateHs: 80e12,
      nominalPowerW: 1300,
      normalTempC: 82,
      bootDurationS: 210,
      warmupDurationS: 15,
    },
    {
      series: 'q',
      options: ['fan-spd', 'lcd', 'workmode', 'worklevel', 'reboot', 'softon', 'softoff'],
      modes: { Eco: [0, 0, 0.65], Standard: [1, 0, 1], Super: [2, 0, 1.2] },
    },
  ),
  defineAvalon(
    'Normal',
    {
      model: 'AvalonMiner 1246',
      nominalHashrateHs: 90e12,
      nominalPowerW: 3420,
      normalTempC: 80,
      bootDurationS: 45,
      warmupDurationS: 150,
    },
    {
      series: 'a',
      options: ['led', 'workmode', 'reboot', 'hashpower', 'setpool'],
      modes: { Normal: [0, 0, 1], Performance: [1, 0, 1.1] },
    },
  ),
];
