import type { MinerDriver } from '../driver';
import { readNmaxeHistory } from './history';
import { nmaxeControl } from './nmaxeControl';
import { buildNmaxeReading } from './nmaxeInfo';
import { AXEOS_DRIVER_DEFAULTS, createInfoReaders } from './systemInfo';

export const nmaxeDriver: MinerDriver = {
  ...AXEOS_DRIVER_DEFAULTS,
  ...createInfoReaders('nmaxe', buildNmaxeReading),
  id: 'nmaxe',
  name: 'NMAxe',
  readHistory: readNmaxeHistory,
  control: nmaxeControl,
};
