import type { MinerDriver } from '../driver';
import { bitaxeDriver } from './bitaxe';
import { hammerLegacyDriver } from './hammerLegacy';
import { luckyDriver } from './lucky';
import { nerdDriver } from './nerd';
import { nmaxeDriver } from './nmaxe';

/** In detection order. Their fingerprints share one request and exclude each other. */
export const AXEOS_DRIVERS: MinerDriver[] = [
  bitaxeDriver,
  nerdDriver,
  nmaxeDriver,
  luckyDriver,
  hammerLegacyDriver,
];
