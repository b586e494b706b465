import type { SimulatedMiner } from '../../simulatedMiner';
import {
  replyWithJson,
  type SimulatedHttpReply,
  type SimulatedHttpRequest,
  type SimulatorProfile,
} from '../../simulatorProfile';
import { buildBitaxeInfo, type BitaxeBoard, type BitaxeDevice } from './bitaxeInfo';
import { applyBitaxePatch, WRONG_INPUT_REPLY } from './bitaxeWrites';
import { listLogTimes } from './flatInfo';
import {
  handleAction,
  handleRestart,
  handleSettingsWrite,
  serveRoutes,
  type RouteHandler,
  type Routes,
} from './routing';

const IDENTIFY_DURATION_MS = 30_000;
const STATISTICS_ROW_COUNT = 720;

const GAMMA: BitaxeBoard = {
  deviceModel: 'Gamma',
  boardVersion: '601',
  ASICModel: 'BM1370',
  defaultFrequency: 525,
  frequencyOptions: [400, 490, 525, 550, 600, 625],
  defaultVoltage: 1150,
  voltageOptions: [1000, 1060, 1100, 1150, 1200, 1250],
};
const SUPRA: BitaxeBoard = {
  deviceModel: 'Supra',
  boardVersion: '401',
  ASICModel: 'BM1368',
  defaultFrequency: 490,
  frequencyOptions: [400, 425, 450, 475, 485, 490, 500, 525, 550, 575],
  defaultVoltage: 1166,
  voltageOptions: [1100, 1150, 1166, 1200, 1250, 1300],
};
const ULTRA: BitaxeBoard = {
  deviceModel: 'Ultra',
  boardVersion: '204',
  ASICModel: 'BM1366',
  defaultFrequency: 485,
  frequencyOptions: [400, 425, 450, 475, 485, 500, 525, 550, 575],
  defaultVoltage: 1200,
  voltageOptions: [1100, 1150, 1200, 1250, 1300],
};
const BOARDS = [GAMMA, SUPRA, ULTRA, { ...GAMMA, deviceModel: 'GammaTurbo', boardVersion: '801' }];

interface BitaxeProfileOptions {
  id: string;
  minorVersion: number;
  board?: BitaxeBoard;
  nominalHashrateHs?: number;
  nominalPowerW?: number;
  /** 0, the firmware's default, disables the statistics log. */
  statisticsIntervalS?: number;
  secret?: string;
  needsPasswordToRead?: boolean;
}

/** A model outside `BOARDS` is simulated as a fork that names itself in `deviceModel`. */
function findBoard(model: string): BitaxeBoard | undefined {
  return BOARDS.find(({ deviceModel }) => deviceModel === model.replace(/Bitaxe|\s/g, ''));
}

function checkPassword(
  { miner, minorVersion, needsPasswordToRead }: BitaxeDevice,
  { method, headers }: SimulatedHttpRequest,
): SimulatedHttpReply | null {
  const isOpen = minorVersion < 16 || miner.secret === null;
  if (isOpen || (method === 'GET' && !needsPasswordToRead)) return null;
  const encodedLogin = /^Basic (.+)$/.exec(headers.authorization ?? '')?.[1] ?? '';
  const login = Buffer.from(encodedLogin, 'base64').toString();
  if (login.includes(':') && login.slice(login.indexOf(':') + 1) === miner.secret) return null;
  return {
    status: 401,
    headers: { 'www-authenticate': 'Basic realm="Requires password"' },
    body: 'Unauthorized',
  };
}

function buildStatistics({ miner, statisticsIntervalS }: BitaxeDevice) {
  const now = miner.clock.getTimeMs();
  const intervalMs = statisticsIntervalS * 1000;
  const startAt = now - STATISTICS_ROW_COUNT * intervalMs + 1;
  const times = intervalMs > 0 ? listLogTimes(miner, intervalMs, startAt) : [];
  return {
    currentTimestamp: now - miner.bootedAt,
    labels: ['hashrate', 'asicTemp', 'asicTemp2', 'power', 'timestamp'],
    statistics: times.map((timeMs) => {
      const { hashrateHs, tempC, powerW } = miner.getMetrics(timeMs);
      return [hashrateHs / 1e9, tempC, -1, powerW, timeMs - miner.bootedAt];
    }),
  };
}

/** A call during the display message cancels it. */
function handleIdentify(miner: SimulatedMiner): RouteHandler {
  let cancelTimer: (() => void) | undefined;
  return handleAction(miner, replyWithJson({ message: 'The device says "Hi!"' }), () => {
    cancelTimer?.();
    miner.isIdentifying = !miner.isIdentifying;
    if (!miner.isIdentifying) return;
    cancelTimer = miner.clock.startTimer(IDENTIFY_DURATION_MS, () => {
      miner.isIdentifying = false;
    });
  });
}

function createRoutes(device: BitaxeDevice): Routes {
  const { miner, minorVersion, board } = device;
  const forkKeys = findBoard(miner.hardware.model)
    ? {}
    : { boardVersion: 'custom', deviceModel: miner.hardware.model };
  const handlePause = (isPaused: boolean) =>
    handleAction(miner, replyWithJson({ message: isPaused ? 'Paused' : 'Resumed' }), () => {
      miner.settings.isPaused = isPaused;
    });
  return {
    'GET /api/system/info': () => replyWithJson({ ...buildBitaxeInfo(device), ...forkKeys }),
    'PATCH /api/system': handleSettingsWrite(miner, WRONG_INPUT_REPLY, (body) =>
      applyBitaxePatch(device, body),
    ),
    'POST /api/system/restart': handleRestart(miner),
    ...(minorVersion >= 9 && {
      'GET /api/system/asic': () => replyWithJson({ ...board, asicCount: 1 }),
      'GET /api/system/statistics': () => replyWithJson(buildStatistics(device)),
    }),
    ...(minorVersion >= 12 && { 'POST /api/system/identify': handleIdentify(miner) }),
    ...(minorVersion >= 14 && {
      'POST /api/system/pause': handlePause(true),
      'POST /api/system/resume': handlePause(false),
    }),
  };
}

export function createBitaxeProfile(options: BitaxeProfileOptions): SimulatorProfile {
  const { minorVersion, board = GAMMA, nominalHashrateHs = 1.2e12, nominalPowerW = 18 } = options;
  return {
    id: options.id,
    driverId: 'bitaxe',
    hardware: {
      model: `Bitaxe ${board.deviceModel}`,
      coin: 'BTC',
      nominalHashrateHs,
      nominalPowerW,
      normalTempC: 58,
      bootDurationS: 10,
      warmupDurationS: 10,
    },
    settings: { freqMHz: board.defaultFrequency, voltageMv: board.defaultVoltage },
    secret: options.secret,
    createServers(miner) {
      const device: BitaxeDevice = {
        miner,
        minorVersion,
        board: findBoard(miner.hardware.model) ?? board,
        ghsPerMHz: miner.hardware.nominalHashrateHs / 1e9 / miner.settings.freqMHz,
        poolOptions: miner.settings.pools.map(() => ({
          stratumProtocol: 'SV1',
          stratumTLS: 0,
          stratumSuggestedDifficulty: 1000,
          stratumExtranonceSubscribe: true,
        })),
        statisticsIntervalS: options.statisticsIntervalS ?? 0,
        needsPasswordToRead: options.needsPasswordToRead ?? false,
      };
      miner.onReboot(() => {
        miner.settings.activePoolIndex = 0;
      });
      const handleUnknownRoute = () => replyWithJson({ error: 'unknown route' }, 404);
      return serveRoutes(
        createRoutes(device),
        minorVersion >= 9 ? handleUnknownRoute : undefined,
        (request) => checkPassword(device, request),
      );
    },
  };
}

export const BITAXE_PROFILES: SimulatorProfile[] = [
  { id: 'bitaxe', minorVersion: 15, statisticsIntervalS: 120 },
  { id: 'bitaxe-2.4', minorVersion: 4, board: SUPRA, nominalHashrateHs: 625e9, nominalPowerW: 14 },
  {
    id: 'bitaxe-2.12',
    minorVersion: 12,
    board: ULTRA,
    nominalHashrateHs: 435e9,
    nominalPowerW: 12,
  },
  { id: 'bitaxe-2.16', minorVersion: 16, secret: 'bitaxe-password' },
].map(createBitaxeProfile);
