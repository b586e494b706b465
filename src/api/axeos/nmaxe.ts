import type { MinerReading } from '../../domain/reading';
import type { MinerConnection, MinerDriver } from '../driver';
import { cacheRead } from '../session';
import { readNmaxeHistory } from './history';
import { nmaxeControl, readMiningSettings } from './nmaxeControl';
import { buildNmaxeReading, checkOnFallbackPool, isVersion3Asic } from './nmaxeInfo';
import { AXEOS_DRIVER_DEFAULTS, createInfoReaders, readInfo } from './systemInfo';

const readCachedMiningSettings = cacheRead(readMiningSettings, Infinity);

/**
 * The system information of 3.x names only the pool in use. Whenever that changes, the configured
 * pools are read to tell a failover from a changed primary pool.
 */
async function readMiner(connection: MinerConnection): Promise<MinerReading> {
  const infoJson = await readInfo(connection, 'nmaxe');
  const reading = buildNmaxeReading(infoJson);
  if (!isVersion3Asic(infoJson)) return reading;
  const poolKey = `${reading.poolUrl} ${reading.poolWorker}`;
  const { primary, fallback } = (await readCachedMiningSettings(connection, poolKey)).stratum;
  return { ...reading, isOnFallbackPool: checkOnFallbackPool(reading, [primary, fallback]) };
}

export const nmaxeDriver: MinerDriver = {
  ...AXEOS_DRIVER_DEFAULTS,
  ...createInfoReaders('nmaxe', buildNmaxeReading),
  id: 'nmaxe',
  name: 'NMAxe',
  readMiner,
  readHistory: readNmaxeHistory,
  control: nmaxeControl,
};
