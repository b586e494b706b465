import type { SimulatedMiner } from '../../simulatedMiner';
import { buildExtendedInfo, splitPool } from './flatInfo';
import type { JsonObject } from './routing';

export interface BitaxeBoard {
  deviceModel: string;
  boardVersion: string;
  ASICModel: string;
  defaultFrequency: number;
  frequencyOptions: number[];
  defaultVoltage: number;
  voltageOptions: number[];
}

export interface BitaxeDevice {
  miner: SimulatedMiner;
  /** 15 for firmware 2.15. */
  minorVersion: number;
  board: BitaxeBoard;
  /** Hashrate per MHz, in GH/s. */
  ghsPerMHz: number;
  /** The keys of each `pools[]` entry beyond its address and login. */
  poolOptions: JsonObject[];
  statisticsIntervalS: number;
  needsPasswordToRead: boolean;
}

export const MASKED_PASSWORD = '*****';

/** From 2.14 on, the firmware powers the ASIC off while it is paused or has no pool. */
function buildPowerStateKeys({ miner }: BitaxeDevice) {
  const { isPaused } = miner.settings;
  const isPoweredOff = isPaused || miner.faults.isPoolDown;
  return {
    miningPaused: isPaused,
    // The firmware keeps this text after the connection is lost.
    poolConnectionInfo: 'IPv4',
    ...(isPoweredOff && { temp: -1, expectedHashrate: 0 }),
  };
}

function buildPoolListKeys({ miner, poolOptions }: BitaxeDevice) {
  return {
    primaryPoolIndex: 0,
    secondaryPoolIndex: 1,
    pools: miner.settings.pools.map((pool, id) => ({
      id,
      ...splitPool(pool),
      stratumPassword: MASKED_PASSWORD,
      ...poolOptions[id],
    })),
    ...poolOptions[0],
  };
}

export function buildBitaxeInfo(device: BitaxeDevice) {
  const { miner, minorVersion, board } = device;
  const { settings } = miner;
  const expectedHashrate = settings.freqMHz * device.ghsPerMHz;
  return {
    ...buildExtendedInfo(miner),
    version: `v2.${minorVersion}.0`,
    boardVersion: board.boardVersion,
    ASICModel: board.ASICModel,
    smallCoreCount: Math.round(device.ghsPerMHz * 1000),
    isUsingFallbackStratum: Number(settings.activePoolIndex > 0),
    overheat_mode: 0,
    ...(minorVersion < 9 && { asicCount: 1 }),
    ...(minorVersion >= 11 && {
      expectedHashrate,
      wifiRSSI: -52,
      temp2: -1,
      temptarget: 60,
      statsFrequency: device.statisticsIntervalS,
      bestDiff: miner.bestShare,
      bestSessionDiff: miner.sessionBestShare,
      manualFanSpeed: settings.fanPct,
      blockFound: minorVersion >= 13 ? miner.blockCount : Math.min(1, miner.blockCount),
      blockHeight: miner.blockHeight,
      networkDifficulty: miner.networkDifficulty,
    }),
    ...(minorVersion >= 12 && { hashRate_1m: expectedHashrate, hashRate_10m: expectedHashrate }),
    ...(minorVersion >= 14 && buildPowerStateKeys(device)),
    ...(minorVersion >= 15 && {
      useFallbackStratum: 0,
      ...buildPoolListKeys(device),
    }),
    ...(minorVersion >= 16 && {
      mining_fault: '',
      authEnabled: Number(miner.secret !== null),
      authReadRequired: Number(device.needsPasswordToRead),
    }),
  };
}
